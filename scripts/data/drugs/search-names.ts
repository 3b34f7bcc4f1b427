import type { PackedIndex } from '@/data/lookups/lookup-tables';
import { INGREDIENT_SEPARATOR } from '@/domain/lookups/drug-rows';
import { extractKeywords } from '@/domain/search/normalize-text';

import { type GroupedDrug, toDrugSortKey } from './group-drugs';
import { normalizeIngredient } from './ingredient-names';
import type { SynonymRow } from './read-listings';
import { type IndexedAlias, packIndex } from '../lookups/pack-index';
import { foldWords } from '../lookups/spelling';

/** A drug with this many listings is in wide use. */
const COMMON_LISTING_COUNT = 15;

function isCombination({ name }: GroupedDrug): boolean {
  return name.includes(INGREDIENT_SEPARATOR);
}

/** In order of weight: single ingredients first, generic names first, common drugs first. */
function findGroup(drug: GroupedDrug, isAlias: boolean): number {
  const isRare = drug.listingCount < COMMON_LISTING_COUNT;
  return (isCombination(drug) ? 4 : 0) + (isAlias ? 2 : 0) + (isRare ? 1 : 0);
}

/** Matches whole words, so that "epinefrina" is not found in "norepinefrina". */
function containsWords(text: string, words: string): boolean {
  return ` ${foldWords(text)} `.includes(` ${foldWords(words)} `);
}

function listAliases(
  drug: GroupedDrug,
  synonyms: readonly SynonymRow[],
): Pick<IndexedAlias, 'kind' | 'text'>[] {
  const addsWords = (text: string): boolean =>
    extractKeywords(normalizeIngredient(text)).some((word) => !containsWords(drug.name, word));
  return [
    ...synonyms
      .filter((synonym) => containsWords(drug.name, synonym.substance_term))
      // Not every mixture with sodium chloride is related to "soro fisiológico".
      .filter(({ relation }) => relation !== 'related_term' || !isCombination(drug))
      .map((synonym) => {
        const kind = synonym.relation === 'related_term' ? 'related' : 'synonym';
        return { kind, text: synonym.search_term } as const;
      }),
    ...drug.products
      .filter(({ isBrand }) => isBrand)
      .map(({ name }) => ({ kind: 'brand', text: name }) as const),
    ...drug.descriptiveNames.filter(addsWords).map((text) => ({ kind: 'product', text }) as const),
  ];
}

export function packDrugIndex(
  drugs: readonly GroupedDrug[],
  synonyms: readonly SynonymRow[],
  referenceTexts: readonly string[],
): PackedIndex {
  const rowNames = drugs.map((drug) => ({
    text: toDrugSortKey(drug.name),
    group: findGroup(drug, false),
  }));
  const aliases = drugs.flatMap((drug, rowIndex) =>
    listAliases(drug, synonyms).map((alias) => ({
      ...alias,
      rowIndex,
      context: drug.name,
      group: findGroup(drug, true),
    })),
  );
  return packIndex({ rowNames, aliases }, referenceTexts);
}
