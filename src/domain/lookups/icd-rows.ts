import { type IcdTable, type IcdVersion, loadIcdTable } from '@/data/lookups/lookup-tables';
import { findRowByCode, readCode } from '@/domain/search/code-column';
import { type Column, openLists, openTexts, readDigit } from '@/domain/search/packed-columns';
import { openSearchIndex } from '@/domain/search/search-index';
import type { SearchableTable } from '@/domain/search/search-table';

import type { LookupRow, RowList } from './lookup-row';

interface IcdRows extends SearchableTable, Pick<IcdTable, 'depths' | 'sectionLabels' | 'notes'> {
  version: IcdVersion;
  readEquivalents: Column<string[]>;
  readUri: Column<number[]>;
}

const CATEGORY_LENGTHS = { cid10: 3, cid11: 4 };
/** Chapters and blocks have no code, so their id is this prefix and their row. */
const SECTION_ID_PREFIX = 'section-';

const openedRows: Partial<Record<IcdVersion, IcdRows>> = {};

function createIcdRows(version: IcdVersion): IcdRows {
  const { index, titles, equivalents, uris, ...table } = loadIcdTable(version);
  const readTargets = openTexts(equivalents);
  return {
    ...table,
    version,
    index: openSearchIndex(index, table.depths.length),
    onAmbiguousTypo: 'useMostFrequent',
    readName: openTexts(titles),
    readEquivalents: (rowIndex) => readTargets(rowIndex).split(' ').filter(Boolean),
    readUri: openLists(uris),
  };
}

export function openIcdRows(version: IcdVersion): IcdRows {
  return (openedRows[version] ??= createIcdRows(version));
}

export function isExtensionCode(version: IcdVersion, code: string): boolean {
  return version === 'cid11' && code.startsWith('X');
}

/** Splits a CID-11 cluster, such as 1A00&XN8P1, into its codes. The first is its main code. */
export function splitCluster(cluster: string): string[] {
  return cluster.split(/[&/]/);
}

/** Returns the row's code with its dot, or an empty text for a chapter or a block. */
export function formatCode({ version, index }: IcdRows, rowIndex: number): string {
  const code = readCode(index.codes, rowIndex);
  const dotOffset = CATEGORY_LENGTHS[version];
  if (code.length <= dotOffset || isExtensionCode(version, code)) return code;
  return `${code.slice(0, dotOffset)}.${code.slice(dotOffset)}`;
}

export function readIcdRow(rows: IcdRows, rowIndex: number): LookupRow {
  const row = { lookupId: rows.version, title: rows.readName(rowIndex) };
  const code = formatCode(rows, rowIndex);
  if (code) return { ...row, id: code, code };
  const id = SECTION_ID_PREFIX + rowIndex;
  const label = rows.sectionLabels[rowIndex];
  const isChapter = readDigit(rows.depths, rowIndex) === 0;
  return isChapter ? { ...row, id, code: label } : { ...row, id, caption: label };
}

export function findIcdRowIndex({ index }: IcdRows, id: string): number | undefined {
  if (!new RegExp(`^${SECTION_ID_PREFIX}\\d+$`).test(id)) return findRowByCode(index.codes, id);
  const rowIndex = Number(id.slice(SECTION_ID_PREFIX.length));
  return rowIndex < index.rowCount ? rowIndex : undefined;
}

/** Lists the children of the row at parentIndex or, without it, the chapters. */
export function listChildren(rows: IcdRows, parentIndex = -1): RowList {
  const childDepth = parentIndex < 0 ? 0 : readDigit(rows.depths, parentIndex) + 1;
  const childIndexes: number[] = [];
  for (let rowIndex = parentIndex + 1; rowIndex < rows.depths.length; rowIndex++) {
    const depth = readDigit(rows.depths, rowIndex);
    if (depth < childDepth) break;
    if (depth === childDepth) childIndexes.push(rowIndex);
  }
  return {
    rowCount: childIndexes.length,
    readRow: (position) => readIcdRow(rows, childIndexes[position] ?? 0),
  };
}

/** Lists the rows that contain the row at childIndex, from its chapter down to its parent. */
export function listAncestors(rows: IcdRows, childIndex: number): LookupRow[] {
  const ancestors: LookupRow[] = [];
  let depth = readDigit(rows.depths, childIndex);
  for (let rowIndex = childIndex - 1; depth > 0; rowIndex--) {
    if (readDigit(rows.depths, rowIndex) >= depth) continue;
    ancestors.unshift(readIcdRow(rows, rowIndex));
    depth--;
  }
  return ancestors;
}
