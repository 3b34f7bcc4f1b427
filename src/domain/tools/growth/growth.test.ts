import { findBand } from '@/domain/tool/bands';
import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createForm, findDetailRow, getOutcome, getResult } from '@test/evaluate';

import { getBands } from './bands';
import { growthDefinition } from './definition';

const BOY = {
  sex: 'male',
  ageSource: 'typed',
  ageMonths: '12',
  weightKg: '9,6',
  lengthHeightCm: '75',
  headCircumferenceCm: '46',
};
const DATED = { ageSource: 'dates', birthDate: '01/01/2020' };
const PRETERM = { correctsPrematurity: 'true', gestationalWeeks: '30' };

const evaluateBoy = (entries) => getOutcome(growthDefinition, { ...BOY, ...entries });
const scoreBoy = (entries, options?) =>
  getResult(growthDefinition, { ...BOY, ...entries }, options);

describe('age', () => {
  test('counts the days between birth and measurement', () => {
    expect(scoreBoy({ ...DATED, measurementDate: '28/02/2020', weightKg: '4' }).value).toBe(-2.45);
  });

  test('rejects a measurement date before birth', () => {
    expect(evaluateBoy({ ...DATED, measurementDate: '31/12/2019' }).errors).toEqual({
      measurementDate: 'A data da medição é anterior à do nascimento.',
    });
  });

  test('requires the days of a typed age under 12 months', () => {
    expect(evaluateBoy({ ageMonths: '11' })).toEqual({
      status: 'incomplete',
      missingKeys: ['ageDays'],
    });
  });

  test('requires the days when only the corrected age is under 12 months', () => {
    expect(evaluateBoy({ ...PRETERM, ageMonths: '13' }).missingKeys).toEqual(['ageDays']);
  });

  test.each([
    { ageMonths: '1', ageDays: '28' },
    { ageMonths: '0', ageDays: '58' },
  ])('reads %j as 58 days', (age) => {
    expect(scoreBoy({ ...age, weightKg: '4' }).value).toBe(-2.45);
  });

  test.each([
    [{ ageYears: '1', ageMonths: '12' }, 'ageMonths'],
    [{ ageMonths: '1', ageDays: '58' }, 'ageDays'],
  ])('rejects %j, which states the same age twice', (age, key) => {
    expect(Object.keys(evaluateBoy(age).errors)).toEqual([key]);
  });
});

describe('prematurity', () => {
  test('subtracts the weeks short of 40', () => {
    const entries = { ...DATED, ...PRETERM, measurementDate: '02/07/2020', weightKg: '6,8365' };

    expect(scoreBoy(entries).value).toBe(0);
  });

  test('offers the Fenton chart before the due date', () => {
    expect(evaluateBoy({ ...PRETERM, ageMonths: '1', ageDays: '0' }).alternative.toolId).toBe(
      'fenton',
    );
  });

  test('says that the age is no longer corrected after 2 years', () => {
    const form = createForm(growthDefinition, { ...BOY, ...PRETERM, ageMonths: '30' });

    expect(evaluateTool(growthDefinition, form).preview.notices[0].text).toMatch(
      'não foi corrigida',
    );
  });

  test('corrects up to 3 years after a birth before 28 weeks', () => {
    expect(scoreBoy({ ...PRETERM, gestationalWeeks: '27', ageMonths: '30' }).variant).toMatch(
      /^2a\s3m corrig/,
    );
  });
});

describe('WHO method', () => {
  test('restricts the z-score of weight beyond −3', () => {
    expect(scoreBoy({ weightKg: '6' }).value).toBe(-4.14);
  });

  test('adds 0.7 cm to a standing measurement under 2 years', () => {
    expect(
      scoreBoy({ indicator: 'lengthHeightForAge', measurementPosition: 'standing' }).value,
    ).toBe(-0.02);
  });

  test('subtracts 0.7 cm from a recumbent measurement from 2 years', () => {
    const entries = {
      indicator: 'lengthHeightForAge',
      ageMonths: '36',
      lengthHeightCm: '96,8',
      measurementPosition: 'recumbent',
    };

    expect(scoreBoy(entries).value).toBe(0);
  });

  test('states on the result card that a z-score is implausible', () => {
    expect(scoreBoy({ weightKg: '96' }).summary).toMatch('improvável');
  });

  test('does not call an implausible height adequate', () => {
    const entries = { indicator: 'lengthHeightForAge', lengthHeightCm: '175' };

    expect(scoreBoy(entries).classification).toBeUndefined();
  });

  test('keeps the critical band of an implausibly low weight', () => {
    expect(scoreBoy({ weightKg: '4' }).classification.band.label).toBe(
      'Muito baixo peso para a idade',
    );
  });

  test('warns of an implausible height behind a plausible BMI', () => {
    const { notices } = scoreBoy({ indicator: 'bmiForAge', weightKg: '13', lengthHeightCm: '95' });

    expect(notices.map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Estatura para a idade/),
    ]);
  });

  test('scores pounds like kilograms', () => {
    expect(scoreBoy({ weightKg: '21,164' }, { units: { weightKg: 'lb' } }).value).toBe(-0.04);
  });

  test('scores the other indicators from the same measurements', () => {
    expect(findDetailRow(scoreBoy({ indicator: 'bmiForAge' }), 'Peso para a idade').valueText).toBe(
      '−0,04',
    );
  });

  test('shows the table row of the age in the steps', () => {
    const { rows, selectedRowIndex } = scoreBoy({}).steps.find(({ kind }) => kind === 'table');

    expect(rows[selectedRowIndex]).toEqual({
      label: '365',
      cells: ['0,0645', '9,6460', '0,10925'],
    });
  });
});

describe('range of the reference', () => {
  const DAY_1856 = { ...DATED, measurementDate: '30/01/2025' };
  const DAY_1857 = { ...DATED, measurementDate: '31/01/2025' };

  test.each([
    { indicator: 'weightForAge', ...DAY_1856 },
    { indicator: 'headCircumferenceForAge', ...DAY_1856 },
    { indicator: 'lengthHeightForAge', ageMonths: '228', ageDays: '30' },
    { indicator: 'weightForLengthHeight', lengthHeightCm: '110' },
  ])('scores %j', (entries) => {
    expect(evaluateBoy(entries).status).toBe('complete');
  });

  test.each([
    { indicator: 'weightForAge', ...DAY_1857 },
    { indicator: 'headCircumferenceForAge', ...DAY_1857 },
    { indicator: 'lengthHeightForAge', ageMonths: '229' },
    { indicator: 'bmiForAge', ageMonths: '229' },
    { indicator: 'weightForLengthHeight', ageMonths: '60' },
    { indicator: 'weightForLengthHeight', lengthHeightCm: '110,1' },
  ])('refuses %j', (entries) => {
    expect(evaluateBoy(entries).reason).toMatch(/^Fora da faixa da referência/);
  });
});

test.each([
  ['weightForAge', 365, -3.01, 'Muito baixo peso para a idade'],
  ['weightForAge', 365, -3, 'Baixo peso para a idade'],
  ['weightForAge', 365, -2, 'Peso adequado para a idade'],
  ['weightForAge', 365, 2, 'Peso adequado para a idade'],
  ['weightForAge', 365, 2.01, 'Peso elevado para a idade'],
  ['lengthHeightForAge', 365, -2.01, 'Baixa estatura para a idade'],
  ['lengthHeightForAge', 365, 3.5, 'Estatura adequada para a idade'],
  ['weightForLengthHeight', 365, 1, 'Eutrofia'],
  ['bmiForAge', 1826, 1.01, 'Risco de sobrepeso'],
  ['bmiForAge', 1827, 1.01, 'Sobrepeso'],
  ['bmiForAge', 2500, 3, 'Obesidade'],
  ['bmiForAge', 2500, 3.01, 'Obesidade grave'],
  ['headCircumferenceForAge', 1096, -2.01, 'PC abaixo do esperado para a idade'],
])('classifies %s on day %d at z %d as "%s"', (indicator, ageDays, zScore, label) => {
  expect(findBand(getBands(indicator, ageDays), zScore).label).toBe(label);
});
