import { screen } from '@testing-library/react-native';

import { getResultCard, pressButton, pressByRole, selectOption } from '@test/actions';
import { renderApp } from '@test/render-app';

const toggleCheckbox = (name: string) => pressByRole('checkbox', name);

describe('graded item', () => {
  beforeEach(() => renderApp('/tool/glasgow'));

  test('collapses to its answer and points', async () => {
    await selectOption('Ao som');

    expect(
      screen.getByRole('button', { name: /Abertura ocular/, expanded: false }),
    ).toHaveTextContent('Abertura ocularAo som3');
  });

  test('opens the next item once it is answered', async () => {
    await selectOption('Ao som');

    expect(screen.getByRole('radio', { name: 'Orientada' })).toBeOnTheScreen();
  });

  test('returns to the skipped items when the last is answered first', async () => {
    await pressButton(/Resposta motora/);

    for (const name of ['Localiza', 'Ao som', 'Confusa']) await selectOption(name);

    expect(getResultCard().getByText('12')).toBeVisible();
  });

  test('reopens with its answer selected', async () => {
    await selectOption('Ao som');

    await pressButton(/Abertura ocular/);

    expect(screen.getByRole('radio', { name: 'Ao som' })).toBeChecked();
  });

  test('withdraws an optional answer on a second tap', async () => {
    await pressButton(/Pupilas/);
    await selectOption('Só uma reage');

    await pressButton(/Pupilas/);
    await selectOption('Só uma reage');

    expect(screen.getByRole('button', { name: /Pupilas/ })).toHaveTextContent('PupilasOpcional');
  });
});

describe('checklist', () => {
  beforeEach(() => renderApp('/tool/wells-pe'));

  test('totals zero after "Nenhum destes"', async () => {
    await toggleCheckbox('Nenhum destes');

    expect(getResultCard().getByText('0')).toBeVisible();
  });

  test('clears its ticks on "Nenhum destes"', async () => {
    await toggleCheckbox('Hemoptise');

    await toggleCheckbox('Nenhum destes');

    expect(screen.getByRole('checkbox', { name: 'Hemoptise' })).not.toBeChecked();
  });

  test('clears "Nenhum destes" on a tick', async () => {
    await toggleCheckbox('Nenhum destes');

    await toggleCheckbox('Hemoptise');

    expect(screen.getByRole('checkbox', { name: 'Nenhum destes' })).not.toBeChecked();
  });

  test.each(['Hemoptise', 'Nenhum destes'])(
    'is unanswered again once "%s" is unticked',
    async (name) => {
      await toggleCheckbox(name);

      await toggleCheckbox(name);

      expect(getResultCard().getByText('Marque os presentes ou “Nenhum destes”')).toBeVisible();
    },
  );

  test('sums its ticks in "Como é calculado"', async () => {
    await toggleCheckbox('Hemoptise');
    await toggleCheckbox('FC > 100 bpm');

    await pressButton('Como é calculado');

    expect(screen.getByText('= 2,5')).toBeOnTheScreen();
  });
});
