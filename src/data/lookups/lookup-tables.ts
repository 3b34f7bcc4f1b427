/*
 * The tables are a few long ASCII strings, which cost start-up almost nothing to parse and which
 * Hermes stores at one byte a character. src/domain/search/packed-columns.ts reads them.
 */

/** One list of integers for each row. */
export type PackedLists = string;

/** One small integer for each row, a character each. */
export type PackedDigits = string;

/** One text for each row, as indexes into a dictionary of URI-encoded words. */
export interface PackedTexts {
  words: string;
  rows: PackedLists;
}

export const ALIAS_KINDS = ['synonym', 'related', 'brand', 'product'] as const;

/** Indexes names: first the name of each row, in row order, then the aliases. */
export interface PackedIndex {
  /** The code of each row at a fixed width; empty for a table without codes. */
  codes: string;
  /** Sorted and separated by spaces. */
  words: string;
  /** For each word, the names that have it and its role in them. */
  postings: PackedLists;
  groups: PackedDigits;
  wordCounts: PackedDigits;
  aliasTexts: PackedTexts;
  /** For each alias, its row and its index in ALIAS_KINDS. */
  aliasLinks: PackedLists;
  /** The one-word queries with so many matches that the build ranks them, separated by spaces. */
  broadPrefixes: string;
  /** For each broad prefix, its match count and then its first page of names. */
  firstPages: PackedLists;
}

export type IcdVersion = 'cid10' | 'cid11';
export type IcdNote = 'laterAddition' | 'redefined' | 'untranslated';

export const ICD11_URI_PREFIX = 'http://id.who.int/icd/release/11/mms/';
export const ICD11_URI_SUFFIXES = ['', '/other', '/unspecified'];

/** Rows are chapters, blocks and codes, each followed by its descendants. */
export interface IcdTable {
  index: PackedIndex;
  titles: PackedTexts;
  depths: PackedDigits;
  /** The number of a chapter or the code range of a block, by row. */
  sectionLabels: Record<number, string>;
  notes: Record<number, IcdNote>;
  /** WHO's targets in the other version: codes or clusters, separated by spaces. */
  equivalents: PackedTexts;
  /** The entity number and the index in ICD11_URI_SUFFIXES; empty in CID-10. */
  uris: PackedLists;
}

/** Rows are in alphabetical order of the name without its salt prefix. */
export interface DrugTable {
  index: PackedIndex;
  /** Separated by spaces. */
  ids: string;
  names: PackedTexts;
  saltPrefixLengths: PackedDigits;
  /** The first row and the row count of each initial. */
  initials: Record<string, { startIndex: number; count: number }>;
  classes: PackedTexts;
  productRows: PackedLists;
  presentationRows: PackedLists;
  products: { names: PackedTexts; isBrand: PackedDigits; labelSetIds: PackedLists };
  presentations: Record<'forms' | 'strengths' | 'routes' | 'volumes', PackedTexts> & {
    /** Positions in the drug's productRows. */
    productPositions: PackedLists;
  };
}

export function loadIcdTable(version: IcdVersion): IcdTable {
  return version === 'cid10' ? require('./cid10.json') : require('./cid11.json');
}

export function loadDrugTable(): DrugTable {
  return require('./drugs.json');
}
