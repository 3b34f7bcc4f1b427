import { presentValue } from '@/domain/tool/result';

import { KDIGO_BANDS } from './kdigo-bands';

test.each([
  [14.4, 'KDIGO G5'],
  [14.5, 'KDIGO G4'],
  [29.4, 'KDIGO G4'],
  [29.5, 'KDIGO G3b'],
  [44.4, 'KDIGO G3b'],
  [44.5, 'KDIGO G3a'],
  [59.4, 'KDIGO G3a'],
  [59.5, 'KDIGO G2'],
  [89.4, 'KDIGO G2'],
  [89.5, 'KDIGO G1'],
])('a GFR of %d, displayed as an integer, is %s', (gfrMlMin173M2, expected) => {
  expect(presentValue(gfrMlMin173M2, 0, KDIGO_BANDS).classification.band.label).toBe(expected);
});
