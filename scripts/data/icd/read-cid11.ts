import path from 'node:path';

import type { IcdEntry } from './icd-entry';
import { readCsv } from '../table-files';

type Column = 'Linearization URI' | 'Code' | 'Title' | 'TitleEN' | 'ClassKind' | 'ChapterNo';

/** One "- " for each level of depth. */
const INDENT = /^(- )*/;

/** Removes the indent, invisible characters, stray bars and the CID-10 text after one of them. */
function cleanTitle(title: string): string {
  return title
    .replace(INDENT, '')
    .replace(/[\u200b\u00ad]|\|[A-Z]\d\d\.\d .*/g, '')
    .replace(/[\s|]+/g, ' ')
    .normalize('NFC')
    .trim();
}

export function readCid11(directory: string): IcdEntry[] {
  return ['stem', 'extension']
    .flatMap((part) =>
      readCsv<Column>(path.join(directory, `SimpleTabulation-ICD-11-MMS-pt.${part}.csv`)),
    )
    .map((row) => {
      const title = cleanTitle(row.Title);
      return {
        code: row.Code,
        // The licence forbids translating a title that WHO has left in English.
        title: title || cleanTitle(row.TitleEN),
        note: title ? undefined : 'untranslated',
        depth: (INDENT.exec(row.TitleEN)?.[0].length ?? 0) / 2,
        sectionLabel: row.ClassKind === 'chapter' ? row.ChapterNo : undefined,
        uri: row['Linearization URI'],
      };
    });
}
