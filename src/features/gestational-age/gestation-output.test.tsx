import { screen } from '@testing-library/react-native';

import { fillFields } from '@test/actions';
import { renderApp } from '@test/render-app';

async function renderPregnancy(referenceDigits) {
  await renderApp('/tool/gestational-age');
  await fillFields({ DUM: '10032025', 'IG em': referenceDigits });
}

test.each([
  ['15062025', '13s 6d de gestação, no 1º trimestre'],
  ['16062025', '14s 0d de gestação, no 2º trimestre'],
  ['22092025', '28s 0d de gestação, no 3º trimestre'],
])('on %s the timeline reads "%s"', async (referenceDigits, expected) => {
  await renderPregnancy(referenceDigits);

  expect(screen.getByLabelText(expected)).toBeVisible();
});

test.each([
  ['14122025', 'Falta 1 dia para a DPP'],
  ['15122025', 'É o dia da DPP'],
  ['18122025', '3 dias após a DPP'],
])('on %s the countdown reads "%s"', async (referenceDigits, expected) => {
  await renderPregnancy(referenceDigits);

  expect(screen.getByText(expected)).toBeVisible();
});
