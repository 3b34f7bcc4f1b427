import { screen } from '@testing-library/react-native';

import { enterText, fillLipidPanel, openTab, pressButton, saveCalculation } from '@test/actions';
import { renderApp } from '@test/render-app';
import { createServicesWithRecords } from '@test/saved-records';

const SEARCH_FIELD = 'Buscar por nota ou ferramenta';

const getList = () => screen.getByLabelText('Registros salvos');

async function renderList(records) {
  return renderApp('/saved', await createServicesWithRecords(records));
}

test('says that nothing is saved', async () => {
  await renderApp('/saved');

  expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
});

test('lists calculations and CPR logs newest first, under their local day', async () => {
  await renderList({
    calculations: [
      { id: 'old', createdAt: Date.parse('2026-12-31T08:15-03:00') },
      { id: 'new', createdAt: Date.parse('2027-01-08T00:00-03:00') },
    ],
    codeLogs: [{ startedAtMs: Date.parse('2027-01-07T23:59-03:00') }],
  });

  expect(getList()).toHaveTextContent(
    /^HojeColesterol LDL00:00.*OntemRegistro de PCR23:59.*31 de dezembro de 2026Colesterol LDL08:15/,
  );
});

test('shows a calculation that was saved after the list was first opened', async () => {
  await renderApp('/saved');
  await openTab('Ferramentas');
  await pressButton(/^Colesterol LDL/);
  await fillLipidPanel();
  await saveCalculation('Leito 4');
  await pressButton('Voltar');

  await openTab('Salvos');

  expect(getList()).toHaveTextContent('HojeColesterol LDL09:41139 mg/dL · LimítrofeLeito 4');
});

test('a CPR log opens its own page', async () => {
  await renderList({ codeLogs: [{ id: 'first' }] });

  await pressButton(/^Registro de PCR/);

  expect(screen).toHavePathname('/code-log/first');
});

test('searches the records beyond the first page', async () => {
  const newerRows = Array.from({ length: 60 }, (_, index) => ({ id: String(index) }));
  await renderList({ calculations: [...newerRows, { createdAt: 0, note: 'Leito 4' }] });

  await enterText(SEARCH_FIELD, 'leito');

  expect(screen.getByText('Leito 4')).toBeOnTheScreen();
});

test('offers every record when the search finds none', async () => {
  await renderList({ calculations: [{ note: 'Leito 4' }] });
  await enterText(SEARCH_FIELD, 'leito 9');

  await pressButton('Ver todos os registros');

  expect(screen.getByText('Leito 4')).toBeOnTheScreen();
});

test.each([
  [`Sr. D'Ávila disse "dor"`, '"dor"'],
  ['Alta amanhã 👩🏽‍⚕️🙂', '🙂'],
  ['SpO₂ de 92%', '%'],
  ["'); DROP TABLE saved_calculations; --", "'); drop"],
])('stores the note %s unchanged and finds only it by %s', async (note, query) => {
  await renderList({ calculations: [{ id: 'other', note: 'Outra' }, { note: 'Rascunho' }] });
  await pressButton(/Rascunho/);
  await pressButton(/^Editar nota/);
  await enterText('Nota', note);
  await pressButton('Salvar');
  await pressButton('Voltar');

  await enterText(SEARCH_FIELD, query);

  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(screen.queryByText('Outra')).toBeNull();
});

test.each([
  "inputs = '{'",
  "report = '{'",
  "report = x'00ff'",
  "severity = 'purple'",
  "created_at = 'ontem'",
  'created_at = 9e18',
  "note = x'41'",
  "tool_id = 'removed'",
])('lists a row with %s beside the others', async (assignment) => {
  const services = await createServicesWithRecords({
    calculations: [{ id: 'corrupt' }, { id: 'intact' }],
  });
  await services.connection.execAsync(
    `UPDATE saved_calculations SET ${assignment} WHERE id = 'corrupt'`,
  );

  await renderApp('/saved', services);

  expect(screen.getAllByText('Colesterol LDL')).toHaveLength(2);
});

test('lists and finds what is readable of a corrupt CPR log', async () => {
  const services = await createServicesWithRecords({ codeLogs: [{}] });
  await services.connection.execAsync("UPDATE code_logs SET started_at = 'ontem', note = x''");
  await renderApp('/saved', services);

  await enterText(SEARCH_FIELD, 'pcr');

  expect(getList()).toHaveTextContent('Data desconhecidaRegistro de PCR— · 3 choques · RCE');
});

test('a failed read can be retried', async () => {
  const services = await createServicesWithRecords({ calculations: [{ note: 'Leito 4' }] });
  await renderApp('/settings', services);
  jest.spyOn(services.connection, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await openTab('Salvos');

  await pressButton('Tentar de novo');

  expect(screen.getByText('Leito 4')).toBeOnTheScreen();
});
