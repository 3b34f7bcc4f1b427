import { createCatalogueSearch } from '@/domain/search/search-catalogue';
import { loadTools } from '@test/load-tools';

const searchTools = createCatalogueSearch(loadTools(require));

test.each([
  ['clearance', 'cockcroft-gault'],
  ['clearance de creatinina', 'cockcroft-gault'],
  ['TEP', 'wells-pe'],
  ['DUM', 'gestational-age'],
  ['DPP', 'gestational-age'],
  ['chads', 'cha2ds2-vasc'],
  ['chads2vasc', 'cha2ds2-vasc'],
  ['TDAH', 'snap-iv'],
  ['SNAP-4', 'snap-iv'],
  ['Broselow', 'length-tape'],
  ['IOT', 'length-tape'],
  ['ictericia', 'phototherapy'],
  ['IMC', 'bmi'],
  ['PC', 'growth'],
  ['QTc', 'qtc'],
  ['hiato anionico', 'anion-gap'],
  ['sepse', 'qsofa'],
  ['sepse neonatal', 'rodwell'],
  ['Parkland', 'burns'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(searchTools(query)[0]?.id).toBe(expectedId);
});

test.each([
  ['TFG', ['ckd-epi', 'cockcroft-gault', 'mdrd']],
  ['clearance', ['ckd-epi', 'cockcroft-gault', 'mdrd']],
  ['AVC', ['cha2ds2-vasc', 'nihss']],
  ['ECG', ['cardiac-axis', 'glasgow', 'qtc']],
])('"%s" finds %j', (query, expectedIds) => {
  expect(
    searchTools(query)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(expectedIds);
});
