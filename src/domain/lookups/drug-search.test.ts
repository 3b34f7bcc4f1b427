import { searchIds, searchRows } from '@test/lookup-search';

import { searchLookup } from './search-lookup';

test('a brand puts its ingredient first and is named', () => {
  expect(searchRows('drugs', 'novalgina')[0]).toMatchObject({
    title: 'Dipirona',
    alias: { kind: 'brand', text: 'Novalgina' },
  });
});

test('single ingredients precede combinations', () => {
  const kinds = searchRows('drugs', 'diclofenaco').map(({ title }) =>
    title.includes(' + ') ? 'c' : 's',
  );

  expect(kinds.join('')).toMatch(/^s+c+$/);
});

test('"adrenalina" finds epinefrina and not norepinefrina', () => {
  const ids = searchIds('drugs', 'adrenalina');

  expect(ids[0]).toBe('epinefrina');
  expect(ids).not.toContain('hemitartarato-de-norepinefrina');
});

test('a term that is not an equivalent is labelled as related', () => {
  expect(searchRows('drugs', 'ketamina')[0]).toMatchObject({
    title: 'Cloridrato de escetamina',
    alias: { kind: 'related' },
  });
});

test.each([
  'losartana 50mg',
  'Losartana 12,5 mg comprimido',
  'losartana monoidratada',
  'losartana compri',
  'losartana 50mg 1x ao dia',
  'losartana 12/12h',
  'losartana VO de 12 em 12 horas por 30 dias',
  'losartana à noite',
  'losartana s/n',
  'losartana se PA alta',
  '1) Tomar 1 cp de losartana, uso contínuo',
  'losartna 50mg 1x/dia',
])('"%s" is searched by its name alone', (query) => {
  expect(searchLookup('drugs', query).queryWords).toEqual(['losartana']);
});

test.each([
  ['amoxicilina com clavulanato', 'amoxicilina-clavulanato-de-potassio'],
  ['amoxicilina e clavulanato susp', 'amoxicilina-clavulanato-de-potassio'],
  ['losartana 50 mg + hidroclorotiazida 12,5 mg 1x/dia', 'hidroclorotiazida-losartana-potassica'],
  ['paracetamol gts', 'paracetamol'],
  ['dipirona 6/6h se dor ou febre', 'dipirona'],
  ['vitamina A 1x ao dia', 'palmitato-de-retinol'],
  ['vit C 1 g', 'acido-ascorbico'],
  ['vitamina E 400 UI', 'acetato-de-racealfatocoferol'],
  ['SMX-TMP', 'sulfametoxazol-trimetoprima'],
  ['vitamina B 1', 'cloridrato-de-tiamina'],
  ['KCl 19,1%', 'cloreto-de-potassio'],
  ['nora', 'hemitartarato-de-norepinefrina'],
  ['tiroxina', 'levotiroxina-sodica'],
])('"%s" puts %s first', (query, expectedId) => {
  expect(searchIds('drugs', query, 1)).toEqual([expectedId]);
});

test.each([
  ['ceftriaxona', 'ceftriaxona-sodica'],
  ['insulina NPH', 'insulina-humana-nph'],
  ['piperacilina', 'piperacilina-sodica-tazobactam-sodico'],
])('the published names of %s are one entry', (query, expectedId) => {
  expect(searchIds('drugs', query)).toEqual([expectedId]);
});

test('a wrong letter is forgiven, and the word that was used is reported', () => {
  expect(searchLookup('drugs', 'dipirrona').correctedWord).toBe('dipirona');
});

test('a typo between two look-alike names lists neither and suggests both', () => {
  const { rowCount, suggestions } = searchLookup('drugs', 'prednisoona');

  expect([rowCount, suggestions.sort()]).toEqual([0, ['prednisolona', 'prednisona']]);
});

test('a drug that the list lacks finds no look-alike', () => {
  expect(searchIds('drugs', 'nimodipino')).toEqual([]);
});
