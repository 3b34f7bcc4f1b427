import {
  ICD11_URI_PREFIX,
  ICD11_URI_SUFFIXES,
  type IcdNote,
  type IcdVersion,
} from '@/data/lookups/lookup-tables';

import {
  findIcdRowIndex,
  formatCode,
  isExtensionCode,
  listAncestors,
  listChildren,
  openIcdRows,
  readIcdRow,
  splitCluster,
} from './icd-rows';
import type { LookupRow, RowList } from './lookup-row';

/** One of WHO's targets in the other version: a code, or a cluster of codes used together. */
interface IcdEquivalent {
  cluster: string;
  rows: LookupRow[];
}

export interface IcdDetail extends LookupRow {
  kind: 'chapter' | 'block' | 'code';
  ancestors: LookupRow[];
  children: RowList;
  equivalents: IcdEquivalent[];
  /** Whether there is one equivalent, which WHO does not map back to a different code. */
  isMappingUnambiguous: boolean;
  note?: IcdNote | 'extension';
  uri?: string;
}

export const OTHER_VERSIONS = { cid10: 'cid11', cid11: 'cid10' } as const;

function readEquivalent(version: IcdVersion, cluster: string): IcdEquivalent {
  const rows = openIcdRows(version);
  const rowIndexes = splitCluster(cluster).flatMap((code) => findIcdRowIndex(rows, code) ?? []);
  return { cluster, rows: rowIndexes.map((rowIndex) => readIcdRow(rows, rowIndex)) };
}

/** A category and its "unspecified" subcategory record the same diagnosis. */
function dropUnspecifiedSuffix(version: IcdVersion, code: string): string {
  return code.replace(version === 'cid10' ? /\.9$/ : /\.?Z$/, '');
}

function mapsBackElsewhere(version: IcdVersion, code: string, target: string): boolean {
  const targetRows = openIcdRows(OTHER_VERSIONS[version]);
  const targetIndex = findIcdRowIndex(targetRows, target);
  const [source = code] = targetIndex === undefined ? [] : targetRows.readEquivalents(targetIndex);
  return dropUnspecifiedSuffix(version, source) !== dropUnspecifiedSuffix(version, code);
}

export function findIcdDetail(version: IcdVersion, id: string): IcdDetail | undefined {
  const rows = openIcdRows(version);
  const rowIndex = findIcdRowIndex(rows, id);
  if (rowIndex === undefined) return undefined;

  const code = formatCode(rows, rowIndex);
  const ancestors = listAncestors(rows, rowIndex);
  const sectionKind = ancestors.length === 0 ? 'chapter' : 'block';
  const targets = rows.readEquivalents(rowIndex);
  const [entityNumber, suffixIndex = 0] = rows.readUri(rowIndex);
  return {
    ...readIcdRow(rows, rowIndex),
    kind: code ? 'code' : sectionKind,
    ancestors,
    children: listChildren(rows, rowIndex),
    equivalents: targets.map((cluster) => readEquivalent(OTHER_VERSIONS[version], cluster)),
    isMappingUnambiguous: targets.length === 1 && !mapsBackElsewhere(version, code, targets.join()),
    note: isExtensionCode(version, code) ? 'extension' : rows.notes[rowIndex],
    uri: entityNumber
      ? `${ICD11_URI_PREFIX}${entityNumber}${ICD11_URI_SUFFIXES[suffixIndex]}`
      : undefined,
  };
}
