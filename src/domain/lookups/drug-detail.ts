import type { Drug, Product } from './drug-rows';
import { groupBy } from './group-by';

/** The products that offer a strength by one route, and the volumes in which they do. */
export interface StrengthVariant {
  route: string;
  volumes: string[];
  products: Product[];
}

export interface FormGroup {
  form: string;
  strengths: { strength: string; variants: StrengthVariant[] }[];
}

function listVariants(drug: Drug, presentations: Drug['presentations']): StrengthVariant[] {
  return [...groupBy(presentations, ({ route }) => route)].map(([route, group]) => ({
    route,
    volumes: group.map(({ volume }) => volume).filter(Boolean),
    products: drug.products.filter((product) =>
      group.some(({ products }) => products.includes(product)),
    ),
  }));
}

/** Groups by form and strength the presentations of brand or, without it, of every product. */
export function groupPresentations(drug: Drug, brand?: Product): FormGroup[] {
  const presentations = drug.presentations.filter(
    ({ products }) => !brand || products.includes(brand),
  );
  return [...groupBy(presentations, ({ form }) => form)].map(([form, formPresentations]) => ({
    form,
    strengths: [...groupBy(formPresentations, ({ strength }) => strength)]
      .map(([strength, group]) => ({ strength, variants: listVariants(drug, group) }))
      // Beside a known strength, a row without one adds nothing.
      .filter(({ strength }, _index, strengths) => strength !== '' || strengths.length === 1),
  }));
}

/** Prefers the label of brand to that of the drug's first product that has one. */
export function findLabelledProduct(drug: Drug, brand?: Product): Product | undefined {
  return brand?.labelSetId ? brand : drug.products.find(({ labelSetId }) => labelSetId);
}
