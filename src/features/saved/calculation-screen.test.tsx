import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@test/actions';
import { renderApp } from '@test/render-app';
import { createServicesWithRecords } from '@test/saved-records';

async function openCalculation(overrides = {}) {
  const services = await createServicesWithRecords({
    calculations: [{ note: 'Leito 4', ...overrides }],
  });
  await renderApp('/saved', services);
  await pressButton(/^Colesterol LDL/);
  return services;
}

const listNotes = ({ connection }) => connection.getAllAsync('SELECT note FROM saved_calculations');

test('shows the stored result, date and inputs', async () => {
  await openCalculation();

  expect(screen.getByLabelText('Resultado')).toHaveTextContent(/Friedewald139mg\/dLLimítrofe/);
  expect(screen.getByText('Cálculo salvo em 08/01/2027, às 09:41')).toBeVisible();
  expect(screen.getByText('220 mg/dL')).toBeVisible();
});

test.each([
  ['Copiar registro', 'copyText'],
  ['Compartilhar', 'shareText'],
])('"%s" passes on the report with its date and note', async (buttonLabel, serviceName) => {
  const services = await openCalculation();

  await pressButton(buttonLabel);

  expect(services[serviceName].mock.calls[0][0]).toMatch(
    /^Colesterol LDL \(Friedewald\).*Resultado: 139 mg\/dL.*\nCálculo salvo em 08\/01\/2027, às 09:41\nNota: Leito 4$/s,
  );
});

test('says when the share sheet fails', async () => {
  const { shareText } = await openCalculation();
  shareText.mockRejectedValue(new Error('no activity'));

  await pressButton('Compartilhar');

  expect(screen.getByText('Não foi possível compartilhar.')).toBeOnTheScreen();
});

describe('note', () => {
  test('shows the edited note', async () => {
    await openCalculation();
    await pressButton(/^Editar nota/);
    await enterText('Nota', 'Leito 7');

    await pressButton('Salvar');

    expect(screen.getByRole('button', { name: 'Editar nota: Leito 7' })).toBeVisible();
  });

  test('holds 500 emoji', async () => {
    const services = await openCalculation();
    await pressButton(/^Editar nota/);
    await enterText('Nota', '🙂'.repeat(500));

    await pressButton('Salvar');

    expect(await listNotes(services)).toEqual([{ note: '🙂'.repeat(500) }]);
  });

  test('stays unchanged when an edit is discarded', async () => {
    await openCalculation();
    await pressButton(/^Editar nota/);
    await enterText('Nota', 'Leito 7');
    await pressButton('Cancelar');

    await pressButton('Descartar');

    expect(screen.getByRole('button', { name: 'Editar nota: Leito 4' })).toBeVisible();
  });
});

describe('deletion', () => {
  test('returns to a list without the record once confirmed', async () => {
    await openCalculation();
    await pressButton('Excluir registro');

    await pressButton('Excluir');

    expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
  });

  test('keeps the record when cancelled', async () => {
    const services = await openCalculation();
    await pressButton('Excluir registro');

    await pressButton('Cancelar');

    expect(await listNotes(services)).toEqual([{ note: 'Leito 4' }]);
  });

  test('says when the write fails', async () => {
    const { connection } = await openCalculation();
    connection.failsWrites = true;
    await pressButton('Excluir registro');

    await pressButton('Excluir');

    expect(screen.getByText('Não foi possível excluir o registro.')).toBeOnTheScreen();
  });
});

test('flags a result of an earlier formula', async () => {
  await openCalculation({ formulaVersion: 0 });

  expect(screen.getByText('A fórmula mudou desde este cálculo')).toBeVisible();
});

test('shows the inputs of an unknown tool without offering to reopen it', async () => {
  await openCalculation({ toolId: 'removed' });

  expect(screen.getByText('220 mg/dL')).toBeVisible();
  expect(screen.queryByText('Reabrir')).toBeNull();
});

test('shows the result of a row whose report is corrupt', async () => {
  await openCalculation({ report: { inputs: 7 } });

  expect(screen.getByLabelText('Resultado')).toHaveTextContent(/139 mg\/dLLimítrofe/);
  expect(screen.getByText(/^Parte deste registro está danificada/)).toBeVisible();
});

test('does not offer to reopen a row whose inputs are corrupt', async () => {
  await openCalculation({ inputs: [220] });

  expect(screen.getByText(/^Parte deste registro está danificada/)).toBeVisible();
  expect(screen.queryByText('Reabrir')).toBeNull();
});

test('a link to a deleted record leads to the list', async () => {
  await renderApp('/calculation/deleted');

  await pressButton('Ver todos os registros');

  expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
});
