import { calculateContrast } from '@test/contrast';
import { findDetailRow, getResult } from '@test/evaluate';
import { normalizeSpaces } from '@test/normalize-spaces';

import { ZONE_CARD_COLORS } from './card-colors';
import { lengthTapeDefinition } from './definition';
import { ZONE_COLORS } from './zones';

const getTapeResult = (lengthCm: string) =>
  normalizeSpaces(getResult(lengthTapeDefinition, { lengthCm }));
const getAirwayRows = (lengthCm: string) =>
  getTapeResult(lengthCm).details.find(({ title }) => title === 'Via aérea').rows;

test.each([
  ['46,8', '51,89', 'Cinza', '3'],
  ['51,9', '54,99', 'Cinza', '4'],
  ['55,0', '59,19', 'Cinza', '5'],
  ['59,2', '66,89', 'Rosa', '6,5'],
  ['66,9', '74,19', 'Vermelha', '8,5'],
  ['74,2', '83,79', 'Roxa', '10,5'],
  ['83,8', '95,39', 'Amarela', '13'],
  ['95,4', '108,29', 'Branca', '16,5'],
  ['108,3', '121,49', 'Azul', '21'],
  ['121,5', '130,69', 'Laranja', '26,5'],
  ['130,7', '143,00', 'Verde', '33'],
])('%s to %s cm is %s, dosed for %s kg', (firstLengthCm, lastLengthCm, valueText, weightKg) => {
  const expected = { valueText, summary: `Doses para ${weightKg} kg (peso estimado)` };

  expect([firstLengthCm, lastLengthCm].map(getTapeResult)).toMatchObject([expected, expected]);
});

test.each([
  ['46,8', '0,03', '0,3', '15', '0,3', '30–60'],
  ['51,9', '0,04', '0,4', '20', '0,4', '40–80'],
  ['55,0', '0,05', '0,5', '25', '0,5', '50–100'],
  ['59,2', '0,065', '0,65', '32,5', '0,65', '65–130'],
  ['66,9', '0,085', '0,85', '42,5', '0,85', '85–170'],
  ['74,2', '0,105', '1,05', '52,5', '1,05', '105–210'],
  ['83,8', '0,13', '1,3', '65', '1,3', '130–260'],
  ['95,4', '0,165', '1,65', '82,5', '1,65', '165–330'],
  ['108,3', '0,21', '2,1', '105', '2,1', '210–420'],
  ['121,5', '0,265', '2,65', '132,5', '2,65', '265–530'],
  ['130,7', '0,33', '3,3', '165', '3,3', '330–660'],
])(
  '%s cm takes adrenaline %s mg (%s mL), amiodarone %s mg (%s mL) and %s mL of fluid',
  (lengthCm, adrenalineMg, adrenalineMl, amiodaroneMg, amiodaroneMl, fluidMl) => {
    const result = getTapeResult(lengthCm);
    const labels = ['Adrenalina IV/IO', 'Amiodarona IV/IO', 'Expansão IV/IO'];

    expect(labels.map((label) => findDetailRow(result, label))).toMatchObject([
      { valueText: `${adrenalineMl} mL`, caption: expect.stringContaining(`= ${adrenalineMg} mg`) },
      { valueText: `${amiodaroneMl} mL`, caption: expect.stringContaining(`= ${amiodaroneMg} mg`) },
      { valueText: `${fluidMl} mL` },
    ]);
  },
);

test.each([
  ['46,8', '6 J', '12 J', '12–30 J', '2–3 J', '6 J'],
  ['51,9', '8 J', '16 J', '16–40 J', '2–4 J', '8 J'],
  ['55,0', '10 J', '20 J', '20–50 J', '3–5 J', '10 J'],
  ['59,2', '13 J', '26 J', '26–65 J', '3–7 J', '13 J'],
  ['66,9', '17 J', '34 J', '34–85 J', '4–9 J', '17 J'],
  ['74,2', '21 J', '42 J', '42–105 J', '5–11 J', '21 J'],
  ['83,8', '26 J', '52 J', '52–130 J', '7–13 J', '26 J'],
  ['95,4', '33 J', '66 J', '66–165 J', '8–17 J', '33 J'],
  ['108,3', '42 J', '84 J', '84–200 J', '11–21 J', '42 J'],
  ['121,5', '53 J', '106 J', '106–200 J', '13–27 J', '53 J'],
  ['130,7', '66 J', '132 J', '132–200 J', '17–33 J', '66 J'],
])('%s cm is defibrillated at %s, %s, %s and cardioverted at %s, %s', (lengthCm, ...expected) => {
  const rows = getTapeResult(lengthCm).details.flatMap((group) => group.rows);
  const figuresText = rows.flatMap(({ valueText, unit }) => [valueText, unit]).join(' ');

  expect(figuresText.match(/[\d–]+ J/g)).toEqual(expected);
});

test.each([
  ['46,8', '3,0 mm', '3,5 mm', '9–9,5 cm', 'nº 1', 'nº 1'],
  ['51,9', '3,0 mm', '3,5 mm', '9,5–10 cm', 'nº 1', 'nº 1'],
  ['55,0', '3,0 mm', '3,5 mm', '10–10,5 cm', 'nº 1', 'nº 1'],
  ['59,2', '3,0 mm', '3,5 mm', '10,5–11 cm', 'nº 1', 'nº 1,5'],
  ['66,9', '3,0 mm', '3,5 mm', '10,5–11 cm', 'nº 1', 'nº 1,5'],
  ['74,2', '3,5 mm', '4,0 mm', '11–12 cm', 'nº 1', 'nº 2'],
  ['83,8', '4,0 mm', '4,5 mm', '12,5–13,5 cm', 'nº 2', 'nº 2'],
  ['95,4', '4,5 mm', '5,0 mm', '14–15 cm', 'nº 2', 'nº 2'],
  ['108,3', '5,0 mm', '5,5 mm', '15,5–16,5 cm', 'nº 2', 'nº 2,5'],
  ['121,5', '5,5 mm', '6,0 mm', '17–18 cm', 'nº 2', 'nº 2,5'],
  ['130,7', '6,0 mm', '6,5 mm', '18,5–19,5 cm', 'nº 3', 'nº 3'],
])(
  '%s cm takes a tube of %s (%s uncuffed) at %s, blade %s and mask %s',
  (lengthCm, ...expected) => {
    expect(getAirwayRows(lengthCm).map(({ valueText }) => valueText)).toEqual(expected);
  },
);

test.each([
  ['108,2', 'Lâmina reta'],
  ['108,3', 'Lâmina reta ou curva'],
])('%s cm takes the blade "%s"', (lengthCm, label) => {
  expect(findDetailRow(getTapeResult(lengthCm), label).valueText).toBe('nº 2');
});

test.each([
  ['110', /^Separe também/],
  ['125', /^Algumas tabelas indicam 6,0 mm/],
  ['140', /^Algumas tabelas indicam 6,5 mm/],
])('the caption of the cuffed tube at %s cm matches %s', (lengthCm, expected) => {
  expect(getAirwayRows(lengthCm)[0].caption).toMatch(expected);
});

test.each(ZONE_COLORS)('all text on the %s card meets AA contrast', (color) => {
  const { gradient, text, textMuted } = ZONE_CARD_COLORS[color];
  const ratios = gradient.flatMap((fill) => [
    calculateContrast(text, fill),
    calculateContrast(textMuted, fill),
  ]);

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
