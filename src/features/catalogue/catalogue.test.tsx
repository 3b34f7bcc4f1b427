import { createCatalogueSearch } from '@/domain/search/search-catalogue';
import { loadTools } from '@test/load-tools';

import { CATALOGUE } from './catalogue';

const searchCatalogue = createCatalogueSearch(CATALOGUE);

test('lists every tool directory once', () => {
  const listedIds = CATALOGUE.filter((entry) => !entry.href).map(({ id }) => id);
  const directoryIds = loadTools(require).map(({ id }) => id);

  expect(listedIds.sort()).toEqual(directoryIds.sort());
});

test('gives each of the 40 entries its own icon', () => {
  expect(new Set(CATALOGUE.map(({ icon }) => icon)).size).toBe(40);
});

test.each(['TFG', 'clearance'])('"%s" finds the three kidney equations', (query) => {
  const foundIds = searchCatalogue(query).map(({ id }) => id);

  expect(foundIds.sort()).toEqual(['ckd-epi', 'cockcroft-gault', 'mdrd']);
});

test.each([
  ['DUM', 'gestational-age'],
  ['DPP', 'gestational-age'],
  ['IMC', 'bmi'],
  ['QTc', 'qtc'],
  ['hiato anionico', 'anion-gap'],
  ['TEP', 'wells-pe'],
  ['AVC', 'nihss'],
  ['chads', 'cha2ds2-vasc'],
  ['TDAH', 'snap-iv'],
  ['SNAP-4', 'snap-iv'],
  ['broselow', 'length-tape'],
  ['parkland', 'burns'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchCatalogue(query)[0].id).toBe(expectedId);
});
