import path from 'node:path';

import {
  ICD11_URI_PREFIX,
  ICD11_URI_SUFFIXES,
  type IcdTable,
  type IcdVersion,
} from '@/data/lookups/lookup-tables';

import type { IcdEntry } from './icd/icd-entry';
import { readCid10 } from './icd/read-cid10';
import { readCid11 } from './icd/read-cid11';
import { type Mapping, readMappings } from './icd/read-mappings';
import { packIcdIndex, readSynonyms, type Synonym } from './icd/search-names';
import { packDigits, packLists, packTexts } from './lookups/pack-columns';
import { writeTable } from './table-files';

function splitUri(uri: string): number[] {
  const [, entityNumber, suffix] = /^(\d+)(.*)/.exec(uri.replace(ICD11_URI_PREFIX, '')) ?? [];
  return [Number(entityNumber), ...(suffix ? [ICD11_URI_SUFFIXES.indexOf(suffix)] : [])];
}

function collectByRow<Value>(values: readonly (Value | undefined)[]): Record<number, Value> {
  return Object.fromEntries(
    values.flatMap((value, rowIndex) => (value === undefined ? [] : [[rowIndex, value]])),
  );
}

function packTable(
  version: IcdVersion,
  entries: readonly IcdEntry[],
  mapping: Mapping,
  synonyms: readonly Synonym[],
  referenceTexts: readonly string[],
): IcdTable {
  return {
    index: packIcdIndex(version, entries, synonyms, referenceTexts),
    titles: packTexts(entries.map(({ title }) => title)),
    depths: packDigits(entries.map(({ depth }) => depth)),
    sectionLabels: collectByRow(entries.map(({ sectionLabel }) => sectionLabel)),
    notes: collectByRow(entries.map(({ note }) => note)),
    equivalents: packTexts(entries.map(({ code }) => mapping.get(code)?.join(' ') ?? '')),
    uris: packLists(entries.map(({ uri }) => (uri ? splitUri(uri) : []))),
  };
}

export function buildTables(sourceDirectory: string): void {
  const cid11 = readCid11(path.join(sourceDirectory, 'icd/cid11'));
  const cid11Titles = cid11.map(({ title }) => title);
  const cid10 = readCid10(path.join(sourceDirectory, 'icd/cid10'), cid11Titles);
  const cid10Titles = cid10.map(({ title }) => title);
  const mappings = readMappings(path.join(sourceDirectory, 'icd/mapping'), { cid10, cid11 });
  const synonyms = readSynonyms(mappings.cid10);
  writeTable(
    'lookups/cid10.json',
    packTable('cid10', cid10, mappings.cid10, synonyms.cid10, cid11Titles),
  );
  writeTable(
    'lookups/cid11.json',
    packTable('cid11', cid11, mappings.cid11, synonyms.cid11, cid10Titles),
  );
}
