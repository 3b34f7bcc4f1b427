import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, selectOption, searchTools } from '@test/actions';
import { renderApp } from '@test/render-app';

const ICD_FIELD = 'Buscar código, doença ou sigla';

test('switching to CID-11 keeps the query and labels the equivalents', async () => {
  await renderApp('/lookups');
  await enterText(ICD_FIELD, 'J18');

  await selectOption('CID-11');

  expect(screen.getByText('CA40.Z')).toBeOnTheScreen();
  expect(screen.getByText(/equivalentes na CID-11/)).toBeOnTheScreen();
});

test('the highlight of a row that stays listed follows the query', async () => {
  await renderApp('/lookups?table=cid10&query=erisipela');

  await enterText(ICD_FIELD, 'a46 erisi');

  expect(screen.getByText('Erisi')).toBeOnTheScreen();
});

test('a chapter opens its blocks', async () => {
  await renderApp('/lookups');

  await pressButton(/Algumas doenças infecciosas e parasitárias/);

  expect(screen.getByText('Doenças infecciosas intestinais')).toBeOnTheScreen();
});

test('a letter lists its drugs', async () => {
  await renderApp('/lookups?table=drugs');

  await selectOption('Z');

  expect(screen.getByText('Zidovudina')).toBeOnTheScreen();
});

test.each([
  ['pnemonia', /resultados para “pneumonia”/],
  ['lombalgia mecânica', /resultados sem “mecânica”/],
  ['?!', 'Digite letras ou números'],
  ['a'.repeat(101), 'Busca longa demais'],
  ['xyzzy', 'Nenhum resultado'],
])('"%s" shows %s', async (query, expectedText) => {
  await renderApp('/lookups');

  await enterText(ICD_FIELD, query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('choosing one of two look-alike drug names searches for it', async () => {
  await renderApp('/lookups?table=drugs&query=prednisoona');

  await pressButton('prednisona');

  expect(screen.getByLabelText('Buscar genérico ou marca')).toHaveDisplayValue('prednisona');
});

test('a home search without a match continues in a lookup', async () => {
  await renderApp();
  await searchTools('novalgina & ?');

  await pressButton(/^Medicamentos/);

  expect(screen.getByText('Marca: Novalgina')).toBeOnTheScreen();
});

test('a catalogue entry selects its table each time that it is opened', async () => {
  await renderApp();
  await searchTools('cid 11');
  await pressButton(/11ª revisão/);
  await selectOption('Medicamentos');
  await openTab('Ferramentas');

  await pressButton(/11ª revisão/);

  expect(screen.getByRole('radio', { name: 'CID-11' })).toBeChecked();
});

test('copying a code is confirmed', async () => {
  const services = await renderApp('/icd/cid10?id=J18.9');

  await pressButton('Copiar código');

  expect(services.copyText).toHaveBeenCalledWith('J18.9');
  expect(screen.getByText('Copiado')).toBeOnTheScreen();
});

test('an equivalent opens in its own version, with its URI', async () => {
  await renderApp('/icd/cid10?id=A00.9');

  await pressButton(/^1A00/);

  expect(screen.getByText('http://id.who.int/icd/release/11/mms/257068234')).toBeOnTheScreen();
});

test('a combination says that its strengths may not follow the order of its names', async () => {
  await renderApp('/drug/sulfametoxazol-trimetoprima');

  expect(screen.getByText(/ordem do fabricante/)).toBeOnTheScreen();
});

test('a strength names its brands apart from its unbranded products', async () => {
  await renderApp('/drug/dipirona');

  expect(screen.getByText('Sem marca · Novalgina, Anador e mais 14')).toBeOnTheScreen();
});

test.each(['/icd/cid10?id=J18.7', '/icd/cid12?id=J18', '/drug/unknown', '/label/1?drug=dipirona'])(
  '%s is not found',
  async (url) => {
    await renderApp(url);

    expect(screen.getByText('Página não encontrada')).toBeOnTheScreen();
  },
);
