import { formatProductName } from './product-names';

/**
 * Products that CMED lists under one substance but that are not interchangeable. The pattern is
 * matched against "ingredients | product | presentation", and the first match applies.
 * Model-labelled.
 */
const FORMULATIONS: [RegExp, string][] = [
  [/^insulina humana \| AFREZZA/, 'inalável'],
  [/^insulina humana \|.* (N|NPH) \|/, 'NPH'],
  [/^insulina humana \|.* R \|/, 'regular'],
  [/^insulina (lispro|asparte) \|.*MIX/, 'bifásica'],
  [/^insulina asparte \| FIASP/, 'com nicotinamida'],
  [/^anfotericina B \| AMBISOME/, 'lipossomal'],
  [/^anfotericina B \| ANFORICIN B/, 'desoxicolato'],
  [/^anfotericina B \|/, 'formulação não informada'],
  [/^cloridrato de bupivacaína \|.*\|.* 80 MG/, 'hiperbárica'],
  [/^cloridrato de doxorrubicina \| (DOXOPEG|REPEGOXA)/, 'lipossomal peguilada'],
  [/^cloridrato de irinotecano \| ONIVYDE/, 'lipossomal'],
  [/^paclitaxel \|.*\|.* SUS /, 'ligado à albumina'],
];

/** Its units differ from brand to brand, so each product is an entry of its own. */
const BRAND_SPECIFIC_SUBSTANCE = 'toxina botulínica A';

/** Returns what sets a product apart from the others of its substance, if anything does. */
export function findFormulation(
  substance: string,
  product: string,
  presentation: string,
): string | undefined {
  if (substance === BRAND_SPECIFIC_SUBSTANCE) return formatProductName(product);
  const text = [substance, product, presentation].join(' | ');
  return FORMULATIONS.find(([pattern]) => pattern.test(text))?.[1];
}
