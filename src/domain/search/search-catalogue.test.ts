import { createCatalogueSearch } from './search-catalogue';

const searchCatalogue = createCatalogueSearch([
  {
    id: 'chads',
    title: 'CHA₂DS₂-VASc',
    shortTitle: 'CHA₂DS₂-VASc',
    subtitle: 'Risco de AVC',
    synonyms: ['chads', 'embolia'],
  },
  {
    id: 'ckd',
    title: 'CKD-EPI 2021',
    shortTitle: 'CKD-EPI',
    subtitle: 'Filtração glomerular',
    synonyms: ['TFG'],
  },
  {
    id: 'nihss',
    title: 'NIHSS',
    shortTitle: 'NIHSS',
    subtitle: 'Déficit neurológico',
    synonyms: ['AVC'],
  },
]);

test.each([
  ['ckdepi', 'ckd'],
  ['  CKD epi ', 'ckd'],
  ['t.f.g.', 'ckd'],
  ['FILTRACAO', 'ckd'],
  ['glomerular filtração', 'ckd'],
  ['cha2ds2', 'chads'],
  ['vasc', 'chads'],
])('%j finds %s', (query, expectedId) => {
  expect(searchCatalogue(query).map(({ id }) => id)).toEqual([expectedId]);
});

test('ranks an exact synonym above a word of a subtitle', () => {
  expect(searchCatalogue('avc').map(({ id }) => id)).toEqual(['nihss', 'chads']);
});

test('ranks the start of a title word above the start of a synonym', () => {
  expect(searchCatalogue('e').map(({ id }) => id)).toEqual(['ckd', 'chads']);
});

test('finds nothing for punctuation alone', () => {
  expect(searchCatalogue('.*(')).toEqual([]);
});
