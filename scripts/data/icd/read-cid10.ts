import path from 'node:path';

import { readLaterTitles } from './cid10-additions';
import type { IcdEntry } from './icd-entry';
import { createAccentRestorer } from '../lookups/spelling';
import { readCsv } from '../table-files';

/** Codes to which WHO has given another meaning since V2008, so that its mapping misleads. */
const REDEFINED_CODE =
  /^(C83\.1|H54\.[12356]|I98\.2|K43\.[01]|K51\.5|W26\.\d|X34\.\d|X47\.\d|X59\.0|X67\.\d|X88\.\d|Y17\.\d)$/;

/** An entry and the range of codes that it covers. */
interface RangedEntry extends Omit<IcdEntry, 'depth'> {
  firstCode: string;
  lastCode: string;
}

function readDatasusFile<Column extends string>(
  directory: string,
  name: string,
): Record<Column | 'DESCRICAO', string>[] {
  return readCsv(path.join(directory, `CID-10-${name}.CSV`), { delimiter: ';', quote: false });
}

/** Sorts after every subcategory of a category, and leaves a subcategory as it is. */
function toLastCode(code: string): string {
  return code.length === 3 ? `${code}.~` : code;
}

function readSections(directory: string): RangedEntry[] {
  return ['CAPITULOS', 'GRUPOS']
    .flatMap((name) => readDatasusFile<'CATINIC' | 'CATFIM'>(directory, name))
    .map(({ CATINIC, CATFIM, DESCRICAO }) => {
      const [, chapterNumber, chapterTitle] = /^Capítulo (\w+) +- (.*)/.exec(DESCRICAO) ?? [];
      return {
        code: '',
        title: chapterTitle ?? DESCRICAO,
        sectionLabel: chapterNumber ?? [...new Set([CATINIC, CATFIM])].join('–'),
        firstCode: CATINIC,
        lastCode: toLastCode(CATFIM),
      };
    });
}

function readTitles(directory: string): Map<string, string> {
  const categories = readDatasusFile<'CAT'>(directory, 'CATEGORIAS');
  const subcategories = readDatasusFile<'SUBCAT'>(directory, 'SUBCATEGORIAS');
  return new Map([
    ...subcategories.map(
      (row) => [row.SUBCAT.replace(/(?<=^...)(?=.)/, '.'), row.DESCRICAO] as const,
    ),
    ...categories.map((row) => [row.CAT, row.DESCRICAO] as const),
  ]);
}

function compareCodes(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Nests entries by their ranges. Of two equal ranges, the earlier entry contains the later. */
function nestEntries(entries: readonly RangedEntry[]): IcdEntry[] {
  let openLastCodes: string[] = [];
  return entries
    .toSorted(
      (first, second) =>
        compareCodes(first.firstCode, second.firstCode) ||
        compareCodes(second.lastCode, first.lastCode),
    )
    .map(({ firstCode, lastCode, ...entry }) => {
      openLastCodes = [...openLastCodes.filter((openCode) => openCode >= firstCode), lastCode];
      return {
        ...entry,
        title: entry.title.replace(/\s+/g, ' ').trim(),
        depth: openLastCodes.length - 1,
      };
    });
}

/** accentedTexts add to the vocabulary from which later titles regain their accents. */
export function readCid10(directory: string, accentedTexts: readonly string[]): IcdEntry[] {
  const titles = readTitles(directory);
  const restoreAccents = createAccentRestorer([...titles.values(), ...accentedTexts]);
  const laterTitles = readLaterTitles(directory, (code) => !titles.has(code), restoreAccents);
  const codeEntries = [...titles, ...laterTitles].map(([code, title]): RangedEntry => {
    const entry = { code, title, firstCode: code, lastCode: toLastCode(code) };
    if (laterTitles.has(code)) return { ...entry, note: 'laterAddition' };
    return REDEFINED_CODE.test(code) ? { ...entry, note: 'redefined' } : entry;
  });
  return nestEntries([...readSections(directory), ...codeEntries]);
}
