import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createForm, findDetailRow, getResult } from '@test/evaluate';

import { phototherapyDefinition } from './definition';

/** The thresholds of this baby are 16.6, 22.0 and 24.0 mg/dL. */
const BABY = {
  gestationalWeeks: '39',
  riskFactors: 'none',
  hasEncephalopathy: 'no',
  hasHadPhototherapy: 'no',
  ageHours: '48',
  bilirubinMgDl: '12',
};
const TREATED = { hasHadPhototherapy: 'yes', isRising: 'no' };
const RISING = { hasHadPhototherapy: 'yes', isRising: 'yes' };
const TIMED = {
  ageSource: 'times',
  birthDate: '05/01/2027',
  birthTime: '22:30',
  sampleDate: '07/01/2027',
  sampleTime: '23:29',
};

const evaluateBaby = (entries) =>
  evaluateTool(phototherapyDefinition, createForm(phototherapyDefinition, { ...BABY, ...entries }));
const assessBaby = (entries, options?) =>
  getResult(phototherapyDefinition, { ...BABY, ...entries }, options);
const getBandLabel = (entries, options?) => assessBaby(entries, options).classification.band.label;
const getFollowUp = (entries) =>
  assessBaby(entries).details.find(({ title }) => title === 'Seguimento')?.rows[0];

describe('thresholds', () => {
  test.each([
    ['14,6', 'Abaixo do limiar de fototerapia'],
    ['14,7', 'Abaixo do limiar, com alerta'],
    ['16,6', 'Fototerapia indicada'],
    ['21,9', 'Fototerapia indicada'],
    ['22', 'Escalonamento do cuidado'],
    ['24', 'Exsanguineotransfusão'],
  ])('classifies %s mg/dL as "%s"', (bilirubinMgDl, expected) => {
    expect(getBandLabel({ bilirubinMgDl })).toBe(expected);
  });

  test.each([
    ['12', '−4,6', /^Abaixo do limiar de fototerapia \(16,6/],
    ['18', '+1,4', /^Acima do limiar de fototerapia \(16,6/],
    ['22', '0,0', /^No limiar de escalonamento \(22,0/],
  ])('gives the distance of %s mg/dL from its threshold', (bilirubinMgDl, valueText, summary) => {
    expect(assessBaby({ bilirubinMgDl })).toMatchObject({
      valueText,
      summary: expect.stringMatching(summary),
    });
  });

  test('treats at the displayed threshold in µmol/L', () => {
    expect(getBandLabel({ bilirubinMgDl: '284' }, { units: { bilirubinMgDl: 'µmol/L' } })).toBe(
      'Fototerapia indicada',
    );
  });

  test('selects the lower phototherapy curve for a risk factor', () => {
    expect(findDetailRow(assessBaby({ riskFactors: 'sepsis' }), 'Fototerapia').valueText).toBe(
      '14,0',
    );
  });

  test('lowers only escalation and exchange when bilirubin rises despite phototherapy', () => {
    expect(assessBaby(RISING).details[0].rows.map(({ valueText }) => valueText)).toEqual([
      '16,6',
      '18,1',
      '20,1',
    ]);
  });

  test('escalates where the lowered escalation curve runs under the phototherapy curve', () => {
    expect(getBandLabel({ ...RISING, ageHours: '96', bilirubinMgDl: '21,5' })).toBe(
      'Escalonamento do cuidado',
    );
  });

  test.each([
    [{ gestationalWeeks: 'under35' }, /35\ssemanas/],
    [{ ageHours: '0,9' }, /1 a 336/],
    [{ ageHours: '337' }, /1 a 336/],
  ])('gives a reason and no threshold for %j', (entries, reason) => {
    expect(evaluateBaby(entries).outcome).toEqual({
      status: 'notApplicable',
      reason: expect.stringMatching(reason),
    });
  });
});

describe('birth and sample times', () => {
  test('uses the completed hours', () => {
    expect(assessBaby(TIMED).variant).toMatch(/^48\sh/);
  });

  test.each([
    [{ sampleDate: '04/01/2027' }, { sampleDate: 'A coleta é anterior ao nascimento.' }],
    [
      { sampleDate: '05/01/2027', sampleTime: '22:29' },
      { sampleTime: 'A coleta é anterior ao nascimento.' },
    ],
    [{ sampleDate: '08/01/2027' }, { sampleTime: 'A hora não pode estar no futuro.' }],
  ])('rejects %j', (entries, errors) => {
    expect(evaluateBaby({ ...TIMED, ...entries }).outcome.errors).toEqual(errors);
  });
});

describe('transcutaneous bilirubin', () => {
  const getSummary = (entries) => assessBaby({ method: 'transcutaneous', ...entries }).summary;

  test.each([
    { bilirubinMgDl: '13,6' },
    { ageHours: '336', bilirubinMgDl: '15' },
    { ...TREATED, bilirubinMgDl: '5' },
  ])('asks for a serum value with %j', (entries) => {
    expect(getSummary(entries)).toMatch('Confirme com a sérica');
  });

  test('stands alone more than 3 mg/dL under the threshold', () => {
    expect(getSummary({ bilirubinMgDl: '13,5' })).toMatch(/^Abaixo do limiar/);
  });
});

describe('follow-up', () => {
  test.each([
    ['12', '10,5', '4 a 8'],
    ['24', '12,7', '4 a 24'],
    ['48', '13,2', '4 a 24'],
    ['48', '13,1', '1 a 2'],
    ['48', '11,2', '1 a 2'],
    ['48', '11,1', 'até 2'],
    ['48', '9,7', 'até 2'],
    ['48', '9,6', 'até 3'],
  ])('at %s h and %s mg/dL is in "%s"', (ageHours, bilirubinMgDl, expected) => {
    expect(getFollowUp({ ageHours, bilirubinMgDl }).valueText).toBe(expected);
  });

  test('is left to clinical judgement for a wide margin from 72 h', () => {
    expect(getFollowUp({ ageHours: '72' }).caption).toBe('A critério clínico');
  });

  test.each([
    { ageHours: '11', bilirubinMgDl: '3' },
    TREATED,
    { bilirubinMgDl: '16,6' },
    { hasEncephalopathy: 'yes' },
  ])('is not given with %j', (entries) => {
    expect(getFollowUp(entries)).toBeUndefined();
  });
});

describe('signs of encephalopathy', () => {
  test('override a bilirubin under every threshold', () => {
    expect(getBandLabel({ hasEncephalopathy: 'yes' })).toBe('Exsanguineotransfusão');
  });

  test('reach the result card before the bilirubin is entered', () => {
    expect(evaluateBaby({ hasEncephalopathy: 'yes', bilirubinMgDl: '' }).preview.summary).toMatch(
      'urgente',
    );
  });

  test('reach the result card when the curves do not apply', () => {
    expect(
      evaluateBaby({ hasEncephalopathy: 'yes', gestationalWeeks: 'under35' }).outcome.reason,
    ).toMatch('emergência');
  });
});

describe('jaundice before 24 h', () => {
  test.each([
    { ageHours: '23', bilirubinMgDl: '2' },
    { ageHours: '0' },
    { ageHours: '10', gestationalWeeks: 'under35' },
  ])('gets a caution with %j', (entries) => {
    expect(evaluateBaby(entries).preview.notices[0].text).toMatch(/^Icterícia antes de 24/);
  });

  test('is never classified as reassuring', () => {
    expect(getBandLabel({ ageHours: '23', bilirubinMgDl: '2' })).toBe(
      'Abaixo do limiar, com alerta',
    );
  });
});

test('questions a bilirubin of 22 mg/dL that is typed as µmol/L', () => {
  const form = createForm(
    phototherapyDefinition,
    { ...BABY, bilirubinMgDl: '22' },
    { units: { bilirubinMgDl: 'µmol/L' } },
  );

  expect(evaluateTool(phototherapyDefinition, form).readings.bilirubinMgDl?.caution).toBe(
    'Valor incomum. Confira o laudo e a unidade.',
  );
});
