import { burnsDefinition } from '@/domain/tools/burns/definition';
import { ldlDefinition } from '@/domain/tools/ldl/definition';
import { createForm, getOutcome } from '@test/evaluate';

import { evaluateTool } from './evaluate-tool';

const panel = { totalCholesterolMgDl: '220', hdlMgDl: '45', triglyceridesMgDl: '180' };

test('lists the missing inputs', () => {
  expect(getOutcome(ldlDefinition, { hdlMgDl: '45' })).toEqual({
    status: 'incomplete',
    missingKeys: ['totalCholesterolMgDl', 'triglyceridesMgDl'],
  });
});

test('treats an unfinished value as missing while it is being typed', () => {
  const form = createForm(ldlDefinition, { ...panel, totalCholesterolMgDl: '22' });

  expect(evaluateTool(ldlDefinition, form, 'totalCholesterolMgDl').outcome.status).toBe(
    'incomplete',
  );
});

test('names the range of an out-of-range value', () => {
  expect(getOutcome(ldlDefinition, { ...panel, totalCholesterolMgDl: '22' }).errors).toEqual({
    totalCholesterolMgDl: 'Fora da faixa aceita: 50 a 800\u00A0mg/dL.',
  });
});

test('rounds converted limits inwards', () => {
  const outcome = getOutcome(
    ldlDefinition,
    { totalCholesterolMgDl: '30' },
    { units: { totalCholesterolMgDl: 'mmol/L' } },
  );

  expect(outcome.errors.totalCholesterolMgDl).toContain('1,3 a 20,68');
});

test('suggests the unit in which the value is valid', () => {
  const { readings } = evaluateTool(
    ldlDefinition,
    createForm(ldlDefinition, { totalCholesterolMgDl: '5,2' }),
  );

  expect(readings.totalCholesterolMgDl.suggestedUnitLabel).toBe('mmol/L');
});

test('keeps the result beside a caution', () => {
  const evaluation = evaluateTool(
    ldlDefinition,
    createForm(ldlDefinition, { ...panel, hdlMgDl: '130' }),
  );

  expect(evaluation).toMatchObject({
    outcome: { status: 'complete' },
    readings: { hdlMgDl: { caution: expect.stringContaining('incomum') } },
  });
});

test('refuses decimals in a whole-number field', () => {
  expect(getOutcome(burnsDefinition, { fluidGivenMl: '1,5' }).errors.fluidGivenMl).toContain(
    'número inteiro',
  );
});

test('refuses "2,000" in a whole-number field rather than reading 2', () => {
  expect(getOutcome(burnsDefinition, { fluidGivenMl: '2,000' }).errors.fluidGivenMl).toContain(
    'número inteiro',
  );
});

test('ignores an invalid entry of a hidden input', () => {
  expect(
    getOutcome(burnsDefinition, { ageColumn: 'adult', marks: 'front.head:1:0', tbsaPercent: '500' })
      .status,
  ).toBe('complete');
});
