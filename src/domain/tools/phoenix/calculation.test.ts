import { calculatePhoenix } from './calculation';

function getPoints(measurements) {
  return calculatePhoenix({ ageGroup: 'from2Years', hasSuspectedInfection: true, ...measurements })
    .systemPoints;
}

describe('respiratory', () => {
  const ventilation = { respiratorySupport: 'invasive', fio2Percent: 25 };

  test.each([
    [400, 0],
    [399, 1],
    [200, 1],
    [199, 2],
    [100, 2],
    [99, 3],
  ])('a PaO₂/FiO₂ of %d on invasive ventilation gives %d', (ratio, expected) => {
    expect(getPoints({ ...ventilation, pao2MmHg: ratio / 4 }).respiratory).toBe(expected);
  });

  test.each([
    [292, 0],
    [291, 1],
    [220, 1],
    [219, 2],
    [148, 2],
    [147, 3],
  ])('an SpO₂/FiO₂ of %d on invasive ventilation gives %d', (ratio, expected) => {
    expect(getPoints({ ...ventilation, spo2Percent: ratio / 4 }).respiratory).toBe(expected);
  });

  test.each([
    ['none', 0],
    ['non-invasive', 1],
  ])('support "%s" limits the subscore to %d', (respiratorySupport, expected) => {
    expect(getPoints({ respiratorySupport, fio2Percent: 100, pao2MmHg: 50 }).respiratory).toBe(
      expected,
    );
  });

  test.each([
    [97, 3],
    [98, 0],
  ])('an SpO₂ of %d on pure oxygen gives %d', (spo2Percent, expected) => {
    expect(getPoints({ ...ventilation, fio2Percent: 100, spo2Percent }).respiratory).toBe(expected);
  });

  test('takes the worse of the two ratios', () => {
    expect(
      getPoints({ ...ventilation, fio2Percent: 50, pao2MmHg: 110, spo2Percent: 96 }).respiratory,
    ).toBe(2);
  });

  test('55 mmHg on 55% oxygen is a ratio of exactly 100', () => {
    expect(getPoints({ ...ventilation, fio2Percent: 55, pao2MmHg: 55 }).respiratory).toBe(2);
  });
});

describe('cardiovascular', () => {
  test.each([
    [0, 0],
    [1, 1],
    [2, 2],
    [4, 2],
  ])('%d vasoactive drugs give %d', (vasoactiveDrugCount, expected) => {
    expect(getPoints({ vasoactiveDrugCount }).cardiovascular).toBe(expected);
  });

  test.each([
    [4.99, 0],
    [5, 1],
    [10.99, 1],
    [11, 2],
  ])('a lactate of %d mmol/L gives %d', (lactateMmolL, expected) => {
    expect(getPoints({ lactateMmolL }).cardiovascular).toBe(expected);
  });

  test.each([
    ['under1Month', 31, 17],
    ['from1Month', 39, 25],
    ['from1Year', 44, 31],
    ['from2Years', 45, 32],
    ['from5Years', 49, 36],
    ['from12Years', 52, 38],
  ])(
    'in the group %s, a mean pressure under %d gives 1 and under %d gives 2',
    (ageGroup, upperMmHg, lowerMmHg) => {
      const points = [upperMmHg, upperMmHg - 0.1, lowerMmHg, lowerMmHg - 0.1].map(
        (meanArterialMmHg) => getPoints({ ageGroup, meanArterialMmHg }).cardiovascular,
      );

      expect(points).toEqual([0, 1, 1, 2]);
    },
  );

  test('does not round an estimated mean pressure of 44.67 up to its limit', () => {
    expect(getPoints({ systolicMmHg: 70, diastolicMmHg: 32 }).cardiovascular).toBe(1);
  });

  test('prefers a measured mean pressure to the estimate', () => {
    expect(
      getPoints({ systolicMmHg: 70, diastolicMmHg: 32, meanArterialMmHg: 46 }).cardiovascular,
    ).toBe(0);
  });

  test('adds its three parts', () => {
    expect(
      getPoints({ vasoactiveDrugCount: 2, lactateMmolL: 12, meanArterialMmHg: 20 }).cardiovascular,
    ).toBe(6);
  });
});

test.each([
  [{ plateletsPerMm3: 100000 }, 0],
  [{ plateletsPerMm3: 99999 }, 1],
  [{ inr: 1.3 }, 0],
  [{ inr: 1.31 }, 1],
  [{ dDimerMgLFeu: 2 }, 0],
  [{ dDimerMgLFeu: 2.01 }, 1],
  [{ fibrinogenMgDl: 100 }, 0],
  [{ fibrinogenMgDl: 99 }, 1],
  [{ plateletsPerMm3: 20000, inr: 3, dDimerMgLFeu: 9, fibrinogenMgDl: 50 }, 2],
])('coagulation with %j gives %d', (measurements, expected) => {
  expect(getPoints(measurements).coagulation).toBe(expected);
});

test.each([
  [{ glasgowPoints: 11 }, 0],
  [{ glasgowPoints: 10 }, 1],
  [{ glasgowPoints: 15, hasFixedPupils: true }, 2],
  [{ glasgowPoints: 3, hasFixedPupils: true }, 2],
])('neurologic with %j gives %d', (measurements, expected) => {
  expect(getPoints(measurements).neurologic).toBe(expected);
});
