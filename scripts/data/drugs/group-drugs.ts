import { INGREDIENT_SEPARATOR, type Presentation, type Product } from '@/domain/lookups/drug-rows';
import { groupBy } from '@/domain/lookups/group-by';

import { compareAmounts, unifyStrengths } from './amounts';
import { toSortKey } from './ingredient-names';
import type { Listing } from './read-listings';
import { findMostFrequent } from '../lookups/frequency';
import { foldWords } from '../lookups/spelling';

export interface GroupedDrug {
  name: string;
  drugClass: string;
  listingCount: number;
  products: Product[];
  /** The names of its products that are not brands. */
  descriptiveNames: string[];
  presentations: (Presentation & { productPositions: number[] })[];
}

/** Every product without a brand is one product here. */
function getProductKey({ isBrand, productName }: Listing): string {
  return isBrand ? foldWords(productName).replaceAll(' ', '') : '';
}

function countSold(listings: readonly Listing[]): number {
  return listings.filter(({ isSold }) => isSold).length;
}

function compareBySales(first: readonly Listing[], second: readonly Listing[]): number {
  return countSold(second) - countSold(first) || second.length - first.length;
}

function compareProducts(first: readonly Listing[], second: readonly Listing[]): number {
  const isSoldOriginal = ({ isOriginal, isSold }: Listing): boolean => isOriginal && isSold;
  return (
    Number(second.some(isSoldOriginal)) - Number(first.some(isSoldOriginal)) ||
    compareBySales(first, second)
  );
}

/** A product takes the label of its best-selling registration. */
function describeProduct(listings: [Listing, ...Listing[]]): Product {
  const labelledListings = listings.filter(({ labelSetId }) => labelSetId);
  const registrations = groupBy(labelledListings, ({ labelSetId = '' }) => labelSetId);
  const [bestRegistration = listings] = [...registrations.values()].sort(compareBySales);
  const [{ productName, laboratory, isBrand, labelSetId }] = bestRegistration;
  return { name: isBrand ? productName : `${productName} (${laboratory})`, isBrand, labelSetId };
}

/** Orders forms by sales, and the presentations of a form by strength and volume. */
function listPresentations(
  listings: readonly Listing[],
  productKeys: readonly string[],
): GroupedDrug['presentations'] {
  const sortedListings = [...groupBy(listings, ({ presentation }) => presentation.form).values()]
    .sort(compareBySales)
    .flatMap((formListings) =>
      unifyStrengths(formListings).sort(
        ({ presentation: first }, { presentation: second }) =>
          compareAmounts(first.strength, second.strength) ||
          compareAmounts(first.volume, second.volume),
      ),
    );
  const duplicates = groupBy(sortedListings, ({ presentation }) => JSON.stringify(presentation));
  return [...duplicates.values()].map((group) => ({
    ...group[0].presentation,
    productPositions: [...new Set(group.map(getProductKey))]
      .map((key) => productKeys.indexOf(key))
      .sort((first, second) => first - second),
  }));
}

function describeDrug(name: string, listings: readonly Listing[]): GroupedDrug {
  const productListings = [...groupBy(listings, getProductKey).values()].sort(compareProducts);
  const unbrandedListings = listings.filter(({ isBrand }) => !isBrand);
  return {
    name,
    drugClass: findMostFrequent(listings.map(({ drugClass }) => drugClass)),
    listingCount: listings.length,
    products: productListings.map(describeProduct),
    descriptiveNames: [...new Set(unbrandedListings.map(({ productName }) => productName))],
    presentations: listPresentations(
      listings,
      productListings.map(([listing]) => getProductKey(listing)),
    ),
  };
}

/** Sorts a drug before its combinations: "!" precedes the letters of any longer name. */
export function toDrugSortKey(name: string): string {
  return name.split(INGREDIENT_SEPARATOR).map(toSortKey).join('!');
}

export function groupDrugs(listings: readonly Listing[]): GroupedDrug[] {
  return [...groupBy(listings, ({ drugName }) => toDrugSortKey(drugName))]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) =>
      describeDrug(findMostFrequent(group.map(({ drugName }) => drugName)), group),
    );
}
