import { formatClassName } from './class-names';
import { dropRepeatedBases, normalizeIngredient } from './ingredient-names';
import { formatProductName, isNamedAfterSubstance } from './product-names';

test.each([
  ['AMOXICILINA TRI-HIDRATADA', 'amoxicilina'],
  ['CLORETO DE CÁLCIO 2H2O', 'cloreto de cálcio'],
  ['RIBAVIRINA (PORT. 344/98 LISTA C 1)', 'ribavirina'],
  ['PANTOPRAZOL SÓDICO SESQUI-HIDRATADO', 'pantoprazol sódico'],
  ['GINKGO BILOBA L.', 'ginkgo biloba'],
])('%s is grouped as %s', (publishedName, expectedName) => {
  expect(normalizeIngredient(publishedName)).toBe(expectedName);
});

test('a base listed beside its salt is one ingredient', () => {
  expect(dropRepeatedBases(['lidocaína', 'cloridrato de lidocaína'])).toEqual([
    'cloridrato de lidocaína',
  ]);
});

test('two salts of one base are two ingredients', () => {
  expect(
    dropRepeatedBases(['dipropionato de betametasona', 'fosfato dissódico de betametasona']),
  ).toHaveLength(2);
});

test('a brand loses its trademark sign and keeps its abbreviation', () => {
  expect(formatProductName('GLIFAGE® XR')).toBe('Glifage XR');
});

test.each([
  ['FURP-AMOXICILINA', 'AMOXICILINA', true],
  ['GLICOSE', 'GLICOSE MONOIDRATADA', true],
  ['NEO FÓLICO', 'ÁCIDO FÓLICO', false],
])('%s is named after %s: %s', (productName, ingredient, expectedAnswer) => {
  expect(isNamedAfterSubstance(productName, [ingredient])).toBe(expectedAnswer);
});

test('a class loses its codes and keeps its acronyms', () => {
  expect(formatClassName('C9B3 - INIBIDORES DA ECA ASSOCIADOS A ANTAGONISTAS DO CÁLCIO (C8)')).toBe(
    'Inibidores da ECA associados a antagonistas do cálcio',
  );
});
