import { presentValue } from '@/domain/tool/result';

import { KDIGO_BANDS } from './kdigo-bands';

test.each([
  [14.4, 'G5 · Falência renal'],
  [14.5, 'G4 · Gravemente diminuída'],
  [29.4, 'G4 · Gravemente diminuída'],
  [29.5, 'G3b · Moderada a gravemente diminuída'],
  [44.4, 'G3b · Moderada a gravemente diminuída'],
  [44.5, 'G3a · Leve a moderadamente diminuída'],
  [59.4, 'G3a · Leve a moderadamente diminuída'],
  [59.5, 'G2 · Levemente diminuída'],
  [89.4, 'G2 · Levemente diminuída'],
  [89.5, 'G1 · Normal ou alta'],
])('a GFR of %d, displayed as an integer, is %s', (gfrMlMin173M2, expected) => {
  expect(presentValue(gfrMlMin173M2, 0, KDIGO_BANDS).classification.band.label).toBe(expected);
});
