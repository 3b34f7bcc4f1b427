import path from 'node:path';

import type { DrugTable } from '@/data/lookups/lookup-tables';

import { type GroupedDrug, groupDrugs, toDrugSortKey } from './drugs/group-drugs';
import { measureSaltPrefix } from './drugs/ingredient-names';
import { readListings, type SynonymRow } from './drugs/read-listings';
import { packDrugIndex } from './drugs/search-names';
import { readCid11 } from './icd/read-cid11';
import { packDigits, packLists, packTexts } from './lookups/pack-columns';
import { foldWords } from './lookups/spelling';
import { readCsv, writeTable } from './table-files';

const MAX_SLUG_LENGTH = 48;

/** A slug that is cut short ends with the row, to stay unique. */
function createId({ name }: GroupedDrug, rowIndex: number): string {
  const slug = foldWords(name).replaceAll(' ', '-');
  return slug.length > MAX_SLUG_LENGTH ? `${slug.slice(0, MAX_SLUG_LENGTH)}-${rowIndex}` : slug;
}

function indexInitials(drugs: readonly GroupedDrug[]): DrugTable['initials'] {
  const initials: DrugTable['initials'] = {};
  drugs.forEach(({ name }, startIndex) => {
    const initial = toDrugSortKey(name).charAt(0).toUpperCase();
    (initials[initial] ??= { startIndex, count: 0 }).count++;
  });
  return initials;
}

/** Replaces each item of lists with its index in their concatenation. */
function numberItems(lists: readonly (readonly unknown[])[]): number[][] {
  let nextIndex = 0;
  return lists.map((items) => items.map(() => nextIndex++));
}

function packTable(
  drugs: readonly GroupedDrug[],
  synonyms: readonly SynonymRow[],
  referenceTexts: readonly string[],
): DrugTable {
  const products = drugs.flatMap((drug) => drug.products);
  const presentations = drugs.flatMap((drug) => drug.presentations);
  return {
    index: packDrugIndex(drugs, synonyms, referenceTexts),
    ids: drugs.map(createId).join(' '),
    names: packTexts(drugs.map(({ name }) => name)),
    saltPrefixLengths: packDigits(drugs.map(({ name }) => measureSaltPrefix(name))),
    initials: indexInitials(drugs),
    classes: packTexts(drugs.map(({ drugClass }) => drugClass)),
    productRows: packLists(numberItems(drugs.map((drug) => drug.products))),
    presentationRows: packLists(numberItems(drugs.map((drug) => drug.presentations))),
    products: {
      names: packTexts(products.map(({ name }) => name)),
      isBrand: packDigits(products.map(({ isBrand }) => Number(isBrand))),
      labelSetIds: packLists(
        products.map(({ labelSetId }) => (labelSetId ? [Number(labelSetId)] : [])),
      ),
    },
    presentations: {
      forms: packTexts(presentations.map(({ form }) => form)),
      strengths: packTexts(presentations.map(({ strength }) => strength)),
      routes: packTexts(presentations.map(({ route }) => route)),
      volumes: packTexts(presentations.map(({ volume }) => volume)),
      productPositions: packLists(presentations.map(({ productPositions }) => productPositions)),
    },
  };
}

export function buildTables(sourceDirectory: string): void {
  const directory = path.join(sourceDirectory, 'drugs');
  const synonyms = [
    path.join(directory, 'substance_synonyms.csv'),
    path.join(__dirname, 'drugs/synonyms.csv'),
  ].flatMap((filePath) => readCsv<keyof SynonymRow>(filePath));
  const drugs = groupDrugs(readListings(directory, synonyms));
  // CID-11 names many substances that the drug list lacks.
  const cid11Titles = readCid11(path.join(sourceDirectory, 'icd/cid11')).map(({ title }) => title);
  writeTable('lookups/drugs.json', packTable(drugs, synonyms, cid11Titles));
}
