import path from 'node:path';

import type { IcdVersion } from '@/data/lookups/lookup-tables';
import { groupBy } from '@/domain/lookups/group-by';
import { splitCluster } from '@/domain/lookups/icd-rows';

import type { IcdEntry } from './icd-entry';
import { readCsv } from '../table-files';

/** The targets of each code in the other version, WHO's single best target first. */
export type Mapping = Map<string, string[]>;

type MappingRow = Record<'icd10Code' | 'icd11Code', string>;

function listMappableCodes(entries: readonly IcdEntry[]): Set<string> {
  return new Set(
    entries.filter(({ code, note }) => code && note !== 'redefined').map(({ code }) => code),
  );
}

export function readMappings(
  directory: string,
  entries: Record<IcdVersion, IcdEntry[]>,
): Record<IcdVersion, Mapping> {
  const cid10Codes = listMappableCodes(entries.cid10);
  const cid11Codes = listMappableCodes(entries.cid11);
  /** Drops the rows of chapters, blocks and ranges, and those without a target. */
  const readRows = (name: string): MappingRow[] =>
    readCsv<keyof MappingRow>(path.join(directory, `${name}.txt`), {
      delimiter: '\t',
      quote: false,
      relax_column_count: true,
    }).filter(
      ({ icd10Code, icd11Code }) =>
        cid10Codes.has(icd10Code) && splitCluster(icd11Code).every((code) => cid11Codes.has(code)),
    );

  const bestRows = groupBy(readRows('10To11MapToOneCategory'), (row) => row.icd10Code);
  const allRows = groupBy(readRows('10To11MapToMultipleCategories'), (row) => row.icd10Code);
  function listTargets(code: string): string[] {
    const candidates = new Set(allRows.get(code)?.map((row) => row.icd11Code));
    const bestTarget = bestRows.get(code)?.[0].icd11Code;
    if (!bestTarget) return [...candidates];
    return candidates.size > 1 ? [...new Set([bestTarget, ...candidates])] : [bestTarget];
  }
  return {
    cid10: new Map([...cid10Codes].map((code) => [code, listTargets(code)])),
    cid11: new Map(
      readRows('11To10MapToOneCategory').map((row) => [row.icd11Code, [row.icd10Code]]),
    ),
  };
}
