import { addDays } from 'date-fns/addDays';

import { createLmpDating, createScanDating } from './calculation';
import { compareDatings } from './redating';

const LMP_DATE = new Date(2025, 2, 10);

function getAdoptedSource(menstrualAgeDays, scanAgeDays) {
  const scan = createScanDating(addDays(LMP_DATE, menstrualAgeDays), 0, scanAgeDays);
  return compareDatings(createLmpDating(LMP_DATE), scan).adopted.source;
}

describe.each([
  [8, 6, 5],
  [9, 0, 7],
  [15, 6, 7],
  [16, 0, 10],
  [21, 6, 10],
  [22, 0, 14],
  [27, 6, 14],
  [28, 0, 21],
])('at a menstrual age of %dw%dd, where the limit is %d days', (weeks, days, limitDays) => {
  const ageDays = weeks * 7 + days;

  test.each([-limitDays, limitDays])(
    'a difference of %d keeps the last period',
    (differenceDays) => {
      expect(getAdoptedSource(ageDays, ageDays + differenceDays)).toBe('lmp');
    },
  );

  test.each([-limitDays - 1, limitDays + 1])(
    'a difference of %d adopts the scan',
    (differenceDays) => {
      expect(getAdoptedSource(ageDays, ageDays + differenceDays)).toBe('ultrasound');
    },
  );
});
