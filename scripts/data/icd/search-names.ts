import path from 'node:path';

import type { IcdVersion, PackedIndex } from '@/data/lookups/lookup-tables';
import { isExtensionCode, splitCluster } from '@/domain/lookups/icd-rows';
import { LAST_GROUP } from '@/domain/search/search-index';

import type { IcdEntry } from './icd-entry';
import type { Mapping } from './read-mappings';
import { type IndexedAlias, type IndexedName, packIndex } from '../lookups/pack-index';
import { foldWords } from '../lookups/spelling';
import { readCsv } from '../table-files';

export interface Synonym {
  term: string;
  code: string;
}

/** Synonyms name common conditions, so their matches precede those of titles. */
const SYNONYM_GROUP = 0;
const TITLE_GROUP = 1;
/** CID-11's supplementary chapter 26, whose codes start with S. */
const TRADITIONAL_MEDICINE_GROUP = 2;
/** A name of one or two words, followed by a mark of the code for when nothing more is known. */
const UNSPECIFIED_TITLE =
  /^([^\s,]+(?: [^\s,]+)?),? (?:não especificad[oa]s?|sem (?:outra )?especificação)$/;

/** Everyday words that find every title with the formal wording. Model-labelled. */
const TITLE_PATTERNS_BY_WORD = {
  câncer: /neoplasias? malignas?|carcinoma/i,
  tumor: /neoplasia/i,
  sepse: /septicemia/i,
  septicemia: /sepse/i,
  gestação: /gravidez/i,
  pedra: /calculose|cálculo|litíase/i,
  rim: /\brena(l|is)\b/i,
  renal: /\b(rim|rins|renais)\b/i,
  coração: /cardíac/i,
  fígado: /hepátic/i,
  pulmão: /pulmonar|pulmões/i,
  cesárea: /cesariana/i,
  abortamento: /aborto/i,
  neonatal: /recém-nascido/i,
  RN: /recém-nascido|neonatal/i,
  sangramento: /hemorragia/i,
  hemorragia: /sangramento/i,
  mordida: /mordedura/i,
  cachorro: / cão\b/i,
  corte: /^ferimento/i,
  tonsilite: /\bamigdalite/i,
  rinossinusite: /\bsinusite/i,
  sinusite: /rinossinusite/i,
  estágio: /estádio/i,
  dores: /\bdor\b/i,
};

/**
 * Reads the model-labelled everyday terms and abbreviations. In CID-11 a term finds WHO's best
 * target for its CID-10 code, unless the file names a code that suits the term better.
 */
export function readSynonyms(cid10Mapping: Mapping): Record<IcdVersion, Synonym[]> {
  const synonyms = readCsv<'cid10_code' | 'cid11_code' | 'terms'>(
    path.join(__dirname, 'synonyms.csv'),
  ).flatMap((row) => row.terms.split(';').map((term) => ({ ...row, term })));
  return {
    cid10: synonyms.map((row) => ({ term: row.term, code: row.cid10_code })),
    cid11: synonyms.map((row) => {
      const [bestTarget = ''] = splitCluster(cid10Mapping.get(row.cid10_code)?.[0] ?? '');
      return { term: row.term, code: row.cid11_code || bestTarget };
    }),
  };
}

/** Lets "gastrite" equal "Gastrite não especificada", unless another title is that name alone. */
function listUnspecifiedAliases(rowNames: readonly IndexedName[]): IndexedAlias[] {
  const titles = new Set(rowNames.map(({ text }) => foldWords(text)));
  return rowNames.flatMap(({ text: title, group }, rowIndex) => {
    const text = UNSPECIFIED_TITLE.exec(title)?.[1];
    return text && !titles.has(foldWords(text)) ? { kind: 'synonym', text, group, rowIndex } : [];
  });
}

export function packIcdIndex(
  version: IcdVersion,
  entries: readonly IcdEntry[],
  synonyms: readonly Synonym[],
  referenceTexts: readonly string[],
): PackedIndex {
  const codes = entries.map(({ code }) => code);
  const rowNames = entries.map(({ code, title }): IndexedName => {
    // Chapters and blocks are browsed, not searched.
    if (!code) return { text: '', group: TITLE_GROUP };
    if (isExtensionCode(version, code)) return { text: title, group: LAST_GROUP };
    if (version === 'cid11' && code.startsWith('S'))
      return { text: title, group: TRADITIONAL_MEDICINE_GROUP };
    const inheritedTerms = synonyms.filter((synonym) => code.startsWith(synonym.code));
    const everydayWords = Object.entries(TITLE_PATTERNS_BY_WORD)
      .filter(([, pattern]) => pattern.test(title))
      .map(([word]) => word);
    const context = [...inheritedTerms.map(({ term }) => term), ...everydayWords].join(' ');
    return { text: title, context, group: TITLE_GROUP };
  });
  const aliases = synonyms.map(({ term, code }) => {
    const rowIndex = codes.indexOf(code);
    if (!code || rowIndex < 0)
      throw new Error(`The ${version} synonym "${term}" has the unknown code "${code}"`);
    return { kind: 'synonym' as const, text: term, group: SYNONYM_GROUP, rowIndex };
  });
  return packIndex(
    { rowNames, aliases: [...aliases, ...listUnspecifiedAliases(rowNames)], codes },
    referenceTexts,
  );
}
