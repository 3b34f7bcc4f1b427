import { screen } from '@testing-library/react-native';

import {
  enterText,
  fillFields,
  getResultCard,
  pressButton,
  saveCalculation,
  selectOption,
} from '@test/actions';
import { renderApp, restartApp } from '@test/render-app';
import { createServicesWithRecords } from '@test/saved-records';

async function reopenLdl(overrides = {}) {
  const services = await createServicesWithRecords({ calculations: [overrides] });
  await renderApp('/calculation/ldl', services);
  await pressButton('Reabrir');
  return services;
}

async function reopenAfterRestart(services, rowName: RegExp) {
  await restartApp(services, '/saved');
  await pressButton(rowName);
  await pressButton('Reabrir');
}

test('restores the values in the units that they were typed in', async () => {
  const services = await renderApp('/tool/ldl');
  await selectOption('mmol/L');
  await fillFields({ 'Colesterol total': '5,7', HDL: '1,2', Triglicérides: '2' });
  await saveCalculation('');

  await reopenAfterRestart(services, /^Colesterol LDL/);

  expect(screen.getByLabelText('Colesterol total')).toHaveDisplayValue('5,7');
  expect(screen.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
});

test('recomputes a gestational age for the day that it was saved', async () => {
  const services = await renderApp('/tool/gestational-age');
  await fillFields({ DUM: '28102026' });
  await saveCalculation('');
  services.clock.nowMs = Date.parse('2027-03-01T12:00-03:00');

  await reopenAfterRestart(services, /^Idade gestacional/);

  expect(screen.getByLabelText('Resultado')).toHaveTextContent(/10s 2d/);
});

test('shows the saved date, and no comparison while the result is the same', async () => {
  await reopenLdl();

  expect(screen.getByText('Cálculo salvo em 08/01/2027, às 09:41')).toBeVisible();
  expect(screen.queryByText(/Recalculado/)).toBeNull();
});

test('flags a changed formula and shows both results', async () => {
  await reopenLdl({ formulaVersion: 0, resultLabel: '161 mg/dL', band: 'Alto' });

  expect(screen.getByText('A fórmula mudou desde este cálculo')).toBeVisible();
  expect(
    screen.getByText('Salvo: 161 mg/dL · Alto Recalculado: 139 mg/dL · Limítrofe'),
  ).toBeVisible();
});

test('flags a different result under the same formula version', async () => {
  await reopenLdl({ resultLabel: '140 mg/dL' });

  expect(screen.getByText('O resultado difere do que foi salvo')).toBeVisible();
});

test('does not read a number of an unknown unit in another unit', async () => {
  await reopenLdl({
    units: { totalCholesterolMgDl: 'mg/dL', hdlMgDl: 'g/L', triglyceridesMgDl: 'mg/dL' },
  });

  expect(getResultCard().getByText('Informe: HDL')).toBeVisible();
});

test('leaves the stored row unchanged when the reopened tool is edited and saved', async () => {
  const services = await createServicesWithRecords({ calculations: [{ formulaVersion: 0 }] });
  const listRows = () =>
    services.connection.getAllAsync('SELECT * FROM saved_calculations ORDER BY rowid');
  const [storedRow] = await listRows();
  await renderApp('/tool/ldl?saved=ldl', services);

  await enterText('HDL', '60');
  await saveCalculation('Depois da estatina');

  expect(await listRows()).toEqual([storedRow, expect.objectContaining({ result: 124 })]);
});
