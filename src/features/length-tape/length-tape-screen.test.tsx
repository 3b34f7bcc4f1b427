import { screen } from '@testing-library/react-native';

import { enterText, fillFields, getResultCard, pressButton, selectOption } from '@test/actions';
import { renderApp } from '@test/render-app';

async function renderTape(textsByField: Record<string, string>) {
  const services = await renderApp('/tool/length-tape');
  await fillFields(textsByField);
  return services;
}

async function renderConfirmedOutlier() {
  await renderTape({ Comprimento: '80', 'Peso medido': '17' });
  await pressButton('Confirmar 17 kg');
}

async function copyResult({ copyText }) {
  await pressButton('Copiar resultado');
  return copyText.mock.lastCall[0];
}

test('one tap on a colour shows its doses', async () => {
  await renderApp('/tool/length-tape');

  await selectOption('Amarela');

  expect(screen.getByText('0,01 mg/kg = 0,13 mg')).toBeVisible();
});

test('a length selects its colour', async () => {
  await renderTape({ Comprimento: '80' });

  expect(screen.getByRole('radio', { name: 'Roxa' })).toBeChecked();
});

test('a colour replaces an earlier length', async () => {
  await renderTape({ Comprimento: '80' });

  await selectOption('Azul');

  expect(getResultCard().getByText('Azul')).toBeVisible();
});

test('a length leaves no earlier colour in the copied text', async () => {
  const services = await renderApp('/tool/length-tape');
  await selectOption('Azul');

  await fillFields({ Comprimento: '80' });

  expect(await copyResult(services)).not.toContain('Azul');
});

test('a tap on the colour of the length keeps the length', async () => {
  await renderTape({ Comprimento: '53' });

  await selectOption('Cinza');

  expect(screen.getByLabelText('Comprimento')).toHaveDisplayValue('53');
});

test('grey is dosed for the weight that is tapped next', async () => {
  await renderApp('/tool/length-tape');
  await selectOption('Cinza');

  await selectOption('4 kg');

  expect(getResultCard().getByText('Doses para 4 kg (peso estimado)')).toBeVisible();
});

test('adrenaline shows its dilution', async () => {
  await renderTape({ Comprimento: '80' });

  expect(
    screen.getByText('Diluir antes: 1 mL da ampola de 1 mg/mL + 9 mL de SF 0,9%.'),
  ).toBeVisible();
});

test('anaphylaxis shows the intramuscular volume and no other', async () => {
  await renderTape({ Comprimento: '80' });

  await selectOption('Anafilaxia');

  expect(screen.getByText(/^[\d,]+ mL$/)).toHaveTextContent('0,105 mL');
});

test('confirming an outlying weight puts it in use', async () => {
  await renderConfirmedOutlier();

  expect(getResultCard().getByText('Doses para 17 kg (peso medido)')).toBeVisible();
});

test('another weight needs another confirmation', async () => {
  await renderConfirmedOutlier();

  await enterText('Peso medido', '105');

  expect(getResultCard().getByText('Doses para 10,5 kg (peso estimado)')).toBeVisible();
});

test('another colour needs another confirmation', async () => {
  await renderConfirmedOutlier();

  await selectOption('Rosa');

  expect(getResultCard().getByText('Doses para 6,5 kg (peso estimado)')).toBeVisible();
});

test('another length needs another confirmation', async () => {
  await renderConfirmedOutlier();

  await enterText('Comprimento', '60');

  expect(getResultCard().getByText('Doses para 6,5 kg (peso estimado)')).toBeVisible();
});

test('the copied text gives a volume with its concentration, dose and dilution', async () => {
  const services = await renderTape({ Comprimento: '80' });

  expect(await copyResult(services)).toContain(
    'Adrenalina IV/IO: 1,05 mL de 0,1 mg/mL (0,01 mg/kg = 0,105 mg. Diluir antes: 1 mL da ampola',
  );
});
