import { getOutcome, getResult } from '@test/evaluate';

import { meldDefinition } from './definition';

const NORMAL_ENTRIES = {
  bilirubinMgDl: '1',
  inr: '1',
  creatinineMgDl: '1',
  sodiumMeqL: '137',
  albuminGDl: '3,5',
  dialysis: 'no',
  ageGroup: 'adult',
  sex: 'male',
};
const CIRRHOSIS_ENTRIES = {
  bilirubinMgDl: '2',
  inr: '1,5',
  creatinineMgDl: '2',
  sodiumMeqL: '130',
  albuminGDl: '2,5',
};

function getMeld(entries, options?) {
  return getResult(meldDefinition, { ...NORMAL_ENTRIES, ...entries }, options);
}

describe.each(['original', 'meld-na', 'meld-3'])('%s', (variant) => {
  test('caps bilirubin 30, INR 4 and creatinine 4 at 40', () => {
    expect(getMeld({ variant, bilirubinMgDl: '30', inr: '4', creatinineMgDl: '4' }).value).toBe(40);
  });

  test('raises values under 1 to 1', () => {
    expect(
      getMeld({ variant, bilirubinMgDl: '0,3', inr: '0,8', creatinineMgDl: '0,4' }).value,
    ).toBe(6);
  });
});

test.each([
  ['original', 20, 'MELD original'],
  ['meld-na', 25, 'MELD-Na'],
  ['meld-3', 26, 'MELD 3.0'],
])('%s gives %d under the name %s', (variant, value, name) => {
  expect(getMeld({ ...CIRRHOSIS_ENTRIES, variant })).toMatchObject({ value, variant: name });
});

test('SI units give the same total', () => {
  const entries = {
    ...CIRRHOSIS_ENTRIES,
    variant: 'meld-3',
    bilirubinMgDl: '34,2',
    creatinineMgDl: '176,8',
    albuminGDl: '25',
  };
  const units = { bilirubinMgDl: 'µmol/L', creatinineMgDl: 'µmol/L', albuminGDl: 'g/L' };

  expect(getMeld(entries, { units }).value).toBe(26);
});

describe.each([
  ['original', 20],
  ['meld-na', 20],
  ['meld-3', 18],
])('the creatinine cap of %s', (variant, expected) => {
  test('limits a higher value', () => {
    expect(getMeld({ variant, creatinineMgDl: '9' }).value).toBe(expected);
  });

  test('replaces a normal value on dialysis', () => {
    expect(getMeld({ variant, dialysis: 'yes' }).value).toBe(expected);
  });
});

test('has no total until dialysis is answered', () => {
  expect(getOutcome(meldDefinition, { ...NORMAL_ENTRIES, dialysis: '' })).toEqual({
    status: 'incomplete',
    missingKeys: ['dialysis'],
  });
});

test('shows each limit as a step', () => {
  const { steps } = getMeld({
    variant: 'meld-3',
    bilirubinMgDl: '0,5',
    inr: '0,9',
    creatinineMgDl: '5',
    sodiumMeqL: '120',
    albuminGDl: '1',
  });

  expect(steps.slice(0, 5).map(({ title, result }) => [title, result.value])).toEqual([
    ['Bilirrubina de no mínimo 1', 1],
    ['INR de no mínimo 1', 1],
    ['Creatinina entre 1 e 3', 3],
    ['Déficit de sódio (N)', 12],
    ['Déficit de albumina (A)', 2],
  ]);
});

describe('MELD-Na', () => {
  test('ignores sodium when the original score is 11', () => {
    expect(getMeld({ variant: 'meld-na', inr: '1,5', sodiumMeqL: '125' }).value).toBe(11);
  });

  test('counts sodium when the original score rounds to 12', () => {
    expect(getMeld({ variant: 'meld-na', inr: '1,6', sodiumMeqL: '125' }).value).toBe(23);
  });

  test.each([
    ['110', 23],
    ['150', 12],
  ])('limits a sodium of %s to the range 125 to 137', (sodiumMeqL, expected) => {
    expect(getMeld({ variant: 'meld-na', inr: '1,6', sodiumMeqL }).value).toBe(expected);
  });
});

describe('MELD 3.0', () => {
  const entries = { ...CIRRHOSIS_ENTRIES, variant: 'meld-3' };

  test('adds 1.33 for a woman', () => {
    expect(getMeld({ ...entries, sex: 'female' }).value).toBe(27);
  });

  test('adds 1.33 for a boy of 12 to 17', () => {
    expect(getMeld({ ...entries, ageGroup: 'adolescent' }).value).toBe(27);
  });

  test('takes nothing off for albumin over 3.5', () => {
    expect(getMeld({ variant: 'meld-3', albuminGDl: '5' }).value).toBe(6);
  });

  test('shows the earlier variants on the same values', () => {
    expect(getMeld(entries).summary).toBe('MELD original 20 · MELD-Na 25');
  });

  test('does not claim the mortality of the original score', () => {
    expect(getMeld(entries).classification.band.description).toBeUndefined();
  });
});

test.each([
  ['1,3', 9, 'Baixo risco', '1,9%'],
  ['1,35', 10, 'Risco moderado', '6,0%'],
  ['3,1', 19, 'Risco moderado', '6,0%'],
  ['3,3', 20, 'Alto risco', '19,6%'],
  ['7,7', 29, 'Alto risco', '19,6%'],
  ['8', 30, 'Risco muito alto', '52,6%'],
  ['18,5', 39, 'Risco muito alto', '52,6%'],
  ['19,5', 40, 'Risco extremo', '71,3%'],
])('INR %s gives %d, "%s", with a mortality of %s', (inr, value, label, mortalityText) => {
  expect(getMeld({ inr })).toMatchObject({
    value,
    classification: { band: { label } },
    summary: `Óbito em 3 meses: ${mortalityText}`,
  });
});
