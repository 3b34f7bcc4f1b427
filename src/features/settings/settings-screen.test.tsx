import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressByRole, searchTools, selectOption } from '@test/actions';
import { renderApp, restartApp } from '@test/render-app';

async function openLdl() {
  await openTab('Ferramentas');
  await pressButton(/^Colesterol LDL/);
}

const getFirstGfrTitle = () => screen.getAllByText(/^(CKD-EPI|MDRD|Cockcroft-Gault)/)[0];

test('a tool opens in SI units once they are the default', async () => {
  await renderApp('/settings');
  await selectOption('Internacionais (SI)');

  await openLdl();

  expect(screen.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
});

describe.each(['CKD-EPI', 'MDRD', 'Cockcroft-Gault'])(
  'with %s as the default equation',
  (equation) => {
    const expectedTitle = new RegExp(`^${equation}.*Padrão$`);

    beforeEach(async () => {
      await renderApp('/settings');
      await selectOption(equation);
      await openTab('Ferramentas');
    });

    test('it is first in Renal and marked "Padrão"', async () => {
      await selectOption('Renal');

      expect(getFirstGfrTitle()).toHaveTextContent(expectedTitle);
    });

    test('it is the first match of "TFG"', async () => {
      await searchTools('TFG');

      expect(getFirstGfrTitle()).toHaveTextContent(expectedTitle);
    });
  },
);

test('the dark theme applies at once', async () => {
  await renderApp('/settings');

  await selectOption('Escuro');

  expect(screen.getByText('Tema')).toHaveStyle({ color: '#E2ECE9' });
});

test('haptics play by default', async () => {
  const { playHaptic } = await renderApp('/tool/ldl');

  await pressButton('Adicionar aos favoritos');

  expect(playHaptic).toHaveBeenCalledWith('selection');
});

test('no haptic plays once they are off', async () => {
  const { playHaptic } = await renderApp('/settings');
  await pressByRole('switch', 'Resposta tátil');
  await openLdl();

  await pressButton('Adicionar aos favoritos');

  expect(playHaptic).not.toHaveBeenCalled();
});

test.each([
  ['Internacionais (SI)', 'radio', true],
  ['MDRD', 'radio', true],
  ['Escuro', 'radio', true],
  ['Resposta tátil', 'switch', false],
  ['Estatísticas anônimas', 'switch', true],
])('a change of "%s" survives a restart', async (name, role, checked) => {
  const services = await renderApp('/settings');
  await pressByRole(role, name);

  await restartApp(services, '/settings');

  expect(screen.getByRole(role, { name, checked })).toBeVisible();
});

test('says when a setting could not be stored', async () => {
  const { connection } = await renderApp('/settings');
  connection.failsWrites = true;

  await selectOption('Escuro');

  expect(screen.getByText('Não foi possível gravar a alteração.')).toBeOnTheScreen();
});

describe('"Sobre"', () => {
  test.each([
    ['the disclaimer', /não substitui o julgamento clínico/],
    ['what is never collected', /^Valores digitados, resultados, notas/],
    ['what statistics send', /qual ferramenta foi aberta e quando/],
    ['that iOS backups hold the records', /No iPhone, entram no backup/],
    ['the edition of a source', '2026-01'],
    ['the licence of a source', /CC BY-ND 3\.0 IGO/],
  ])('states %s', async (_description, expectedText) => {
    await renderApp('/about');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
