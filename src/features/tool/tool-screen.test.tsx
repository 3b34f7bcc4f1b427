import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ldlDefinition } from '@/domain/tools/ldl/definition';
import {
  enterText,
  fillFields,
  fillLipidPanel,
  getResultCard,
  pressButton,
  saveCalculation,
  selectOption,
  typeOnKeypad,
} from '@test/actions';
import { advanceTime, renderApp, restartApp } from '@test/render-app';

async function renderFilledTool() {
  const services = await renderApp('/tool/ldl');
  await fillLipidPanel();
  return services;
}

describe('result card', () => {
  test('names the missing inputs', async () => {
    await renderApp('/tool/ldl');

    await fillFields({ HDL: '45' });

    expect(getResultCard().getByText('Informe: Colesterol total, Triglicérides')).toBeVisible();
  });

  test('shows the result once the last input is valid', async () => {
    await renderFilledTool();

    expect(screen.getByLabelText('Resultado')).toHaveTextContent(
      /Friedewald139mg\/dLLimítrofeMartin\/Hopkins 143/,
    );
  });

  test('switches to the alternative method that it offers', async () => {
    await renderApp('/tool/ldl');
    await fillFields({ 'Colesterol total': '260', HDL: '40', Triglicérides: '450' });

    await pressButton('Usar Martin/Hopkins');

    expect(getResultCard().getByText('145')).toBeVisible();
  });

  test('announces the result to screen readers', async () => {
    await renderFilledTool();

    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '139 mg/dL Limítrofe Martin/Hopkins 143 · Não-HDL 175',
    );
  });
});

describe('number field', () => {
  test('shows no error while more digits can make the value valid', async () => {
    await renderApp('/tool/ldl');

    await typeOnKeypad('Colesterol total', '22');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows the range once the keypad closes on an unfinished value', async () => {
    await renderApp('/tool/ldl');

    await fillFields({ 'Colesterol total': '22' });

    expect(screen.getByRole('alert')).toHaveTextContent('Fora da faixa aceita: 50 a 800 mg/dL.');
  });

  test('edits at the caret', async () => {
    await renderApp('/tool/ldl');
    await typeOnKeypad('Colesterol total', '20');

    fireEvent(screen.getByLabelText('Colesterol total'), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await pressButton('5');

    expect(screen.getByLabelText('Colesterol total')).toHaveDisplayValue('250');
  });

  test('converts when the unit changes', async () => {
    await renderFilledTool();

    await selectOption('mmol/L');

    expect(screen.getByLabelText('Colesterol total')).toHaveDisplayValue('5,69');
  });

  test('adopts the unit in which the typed value is valid', async () => {
    await renderApp('/tool/ldl');
    await fillFields({ 'Colesterol total': '5,2' });

    await pressButton('Usar 5,2 mmol/L');

    expect(screen.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
    expect(screen.getByLabelText('Colesterol total')).toHaveDisplayValue('5,2');
  });
});

describe('"Como é calculado"', () => {
  test('shows the symbols on an empty form', async () => {
    await renderApp('/tool/ldl');

    await pressButton('Como é calculado');

    expect(screen.getByLabelText('não-HDL − (TG) dividido por (5)')).toBeOnTheScreen();
  });

  test('substitutes the entered values', async () => {
    await renderFilledTool();

    await pressButton('Como é calculado');

    expect(screen.getByLabelText('175 − (180) dividido por (5) = 139 mg/dL')).toBeOnTheScreen();
  });

  test('fills an example that cannot be saved', async () => {
    await renderApp('/tool/ldl');
    await pressButton('Como é calculado');

    await pressButton('Ver exemplo');

    expect(screen.getByLabelText('Resultado')).toHaveTextContent(/EXEMPLO.*139/);
    expect(screen.getByRole('button', { name: 'Salvar cálculo' })).toBeDisabled();
  });
});

describe('action bar', () => {
  test('"Limpar" empties the form', async () => {
    await renderFilledTool();

    await pressButton('Limpar');

    expect(screen.getByLabelText('HDL')).toHaveDisplayValue('');
  });

  test('"Desfazer" restores the form even after "Limpar" was tapped twice', async () => {
    await renderFilledTool();
    await pressButton('Limpar');
    await pressButton('Limpar');

    await pressButton('Desfazer');

    expect(getResultCard().getByText('139')).toBeVisible();
  });

  test('copies plain text for the medical record', async () => {
    const { copyText } = await renderFilledTool();

    await pressButton('Copiar resultado');

    expect(copyText.mock.calls[0][0]).toContain(
      'Colesterol LDL (Friedewald)\nColesterol total: 220 mg/dL\nHDL: 45 mg/dL\nTriglicérides: 180 mg/dL\nMétodo: Friedewald\n\nResultado: 139 mg/dL - Limítrofe',
    );
  });
});

describe('saving', () => {
  test('stores the result with its note', async () => {
    const { connection } = await renderFilledTool();

    await saveCalculation('Repetir em 3 meses');

    expect(
      await connection.getAllAsync('SELECT tool_id, result, band, note FROM saved_calculations'),
    ).toEqual([{ tool_id: 'ldl', result: 139, band: 'Limítrofe', note: 'Repetir em 3 meses' }]);
  });

  test('a link to the note editor does not bring back the last calculation', async () => {
    const services = await renderFilledTool();
    await saveCalculation('Leito 4');

    await restartApp(services, '/note');

    expect(screen.queryByLabelText('Nota')).toBeNull();
  });

  test('keeps the note when the write fails', async () => {
    const { connection } = await renderFilledTool();
    connection.failsWrites = true;

    await saveCalculation('Leito 4');

    expect(screen.getByRole('alert')).toHaveTextContent(/Não foi possível salvar/);
    expect(screen.getByLabelText('Nota')).toHaveDisplayValue('Leito 4');
  });

  test('refuses an oversized note without cutting it', async () => {
    await renderFilledTool();
    await pressButton('Salvar cálculo');

    await enterText('Nota', 'a'.repeat(501));

    expect(screen.getByText('501/500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Salvar' })).toBeDisabled();
  });

  test('asks before discarding a typed note', async () => {
    await renderFilledTool();
    await pressButton('Salvar cálculo');
    await enterText('Nota', 'Leito 4');

    await pressButton('Cancelar');

    expect(screen.getByText('Descartar a nota?')).toBeOnTheScreen();
  });
});

test('an unknown tool id offers the way home', async () => {
  await renderApp('/tool/unknown');

  await pressButton('Ver ferramentas');

  expect(screen.getByText('Favoritos')).toBeVisible();
});

test('a tool that throws shows the error screen with a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const buildPreview = jest.spyOn(ldlDefinition, 'buildPreview').mockImplementation(() => {
    throw new Error('simulated failure');
  });
  await renderApp('/tool/ldl');
  buildPreview.mockRestore();
  consoleError.mockRestore();

  expect(screen.getByText('Algo deu errado')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Voltar' })).toBeVisible();
});

test('the result card flags a warning that may be off screen', async () => {
  await renderApp('/tool/ldl');

  await fillFields({ 'Colesterol total': '180', HDL: '40', Triglicérides: '300' });

  expect(getResultCard().getByRole('button', { name: 'Ver 1 aviso' })).toBeVisible();
});
