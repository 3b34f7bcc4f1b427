import { createCatalogueSearch } from '@/domain/search/search-catalogue';

import { FORMULA_ENTRIES } from './formula-entries';

test.each([
  ['TFG', ['ckd-epi', 'mdrd', 'cockcroft-gault']],
  ['clearance', ['ckd-epi', 'mdrd', 'cockcroft-gault']],
  ['DUM', ['gestational-age']],
  ['DPP', ['gestational-age']],
  ['IMC', ['bmi']],
  ['QTc', ['qtc']],
  ['hiato anionico', ['anion-gap']],
])('"%s" finds %j', (query, expectedIds) => {
  const searchFormulas = createCatalogueSearch(FORMULA_ENTRIES);

  expect(searchFormulas(query).map(({ id }) => id)).toEqual(expectedIds);
});
