import { findIcdDetail } from './icd-detail';
import { listChildren, openIcdRows } from './icd-rows';

test.each([
  ['cid10', 22],
  ['cid11', 28],
])('%s has %i chapters', (version, expectedCount) => {
  expect(listChildren(openIcdRows(version)).rowCount).toBe(expectedCount);
});

test('a subcategory lies under its chapter, block and category', () => {
  const { ancestors } = findIcdDetail('cid10', 'J18.9');

  expect(ancestors.map(({ code, caption }) => code ?? caption)).toEqual(['X', 'J09–J18', 'J18']);
});

test('a later addition outside every block lies under its chapter', () => {
  expect(findIcdDetail('cid10', 'U07.1')).toMatchObject({
    title: 'COVID-19, vírus identificado',
    note: 'laterAddition',
    ancestors: [{ code: 'XXII' }, { code: 'U07' }],
  });
});

test('a later addition has its accents', () => {
  expect(findIcdDetail('cid10', 'I48.0').title).toBe('Fibrilação atrial paroxística');
});

test('a title keeps its quotation marks', () => {
  expect(findIcdDetail('cid10', 'I48').title).toBe('"Flutter" e fibrilação atrial');
});

test.each(['U82.0', 'X59.3', 'R50.0', '', 'J18.99', 'section-99999', '|'])(
  '"%s" has no page',
  (id) => {
    expect(findIcdDetail('cid10', id)).toBeUndefined();
  },
);

test.each([
  ['1A00', 'http://id.who.int/icd/release/11/mms/257068234'],
  ['1H0Z', 'http://id.who.int/icd/release/11/mms/1435254666/unspecified'],
])('%s keeps its URI', (code, expectedUri) => {
  expect(findIcdDetail('cid11', code).uri).toBe(expectedUri);
});

test('the CID-10 text after a stray bar is not part of a title', () => {
  expect(findIcdDetail('cid11', '1C1B.Y').title).toBe('Outras formas especificadas de nocardiose');
});

test('a code without a Portuguese title shows the English one', () => {
  expect(findIcdDetail('cid11', '9C61.Y')).toMatchObject({
    title: 'Other specified glaucoma',
    note: 'untranslated',
  });
});

test.each([
  ['cid10', 'I10', 'BA00.Z'],
  ['cid10', 'J18.9', 'CA40.Z'],
  ['cid11', 'BA00.Z', 'I10'],
])('%s %s has the one equivalent %s', (version, code, cluster) => {
  expect(findIcdDetail(version, code)).toMatchObject({
    isMappingUnambiguous: true,
    equivalents: [{ cluster }],
  });
});

test('a target that maps back to another code is not an equivalent', () => {
  expect(findIcdDetail('cid10', 'B34.9').isMappingUnambiguous).toBe(false);
});

test('a cluster lists each of its codes', () => {
  expect(findIcdDetail('cid10', 'A00.0').equivalents).toMatchObject([
    { rows: [{ code: '1A00' }, { code: 'XN8P1' }] },
  ]);
});

test.each(['H54.1', 'K43.0', 'X34.0', 'X47.0'])(
  '%s changed its meaning and is not mapped',
  (code) => {
    expect(findIcdDetail('cid10', code)).toMatchObject({ note: 'redefined', equivalents: [] });
  },
);
