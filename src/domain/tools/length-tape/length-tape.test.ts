import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createSnapshot } from '@/domain/tool/saved-calculation';
import { createForm, findDetailRow, getOutcome, getResult } from '@test/evaluate';
import { normalizeSpaces } from '@test/normalize-spaces';

import { lengthTapeDefinition } from './definition';
import { DOSE_STRINGS } from './dose-strings';
import { lengthTapeTool } from './index';

const getTapeResult = (entries, options?) =>
  normalizeSpaces(getResult(lengthTapeDefinition, entries, options));

describe('zone', () => {
  test.each(['45,9', '143,1', '0,8'])('refuses a length of %s cm', (lengthCm) => {
    expect(getOutcome(lengthTapeDefinition, { lengthCm }).status).toBe('invalid');
  });

  test('doses 46 cm as grey 3 kg', () => {
    expect(getTapeResult({ lengthCm: '46' }).summary).toBe('Doses para 3 kg (peso estimado)');
  });

  test('cautions that 46.7 cm is before the start of the tape', () => {
    const form = createForm(lengthTapeDefinition, { lengthCm: '46,7' });

    expect(evaluateTool(lengthTapeDefinition, form).readings.lengthCm.caution).toMatch(/46,8/);
  });

  test('converts a length in inches', () => {
    expect(getTapeResult({ lengthCm: '31,5' }, { units: { lengthCm: 'in' } }).valueText).toBe(
      'Roxa',
    );
  });

  test('gives the lengths and weights of a tapped colour', () => {
    expect(getTapeResult({ color: 'purple' })).toMatchObject({
      variant: '74,2–83,7 cm',
      secondaryValue: { valueText: '10–11', unit: 'kg' },
    });
  });

  test('asks which weight of the grey zone is meant', () => {
    expect(getOutcome(lengthTapeDefinition, { color: 'grey' })).toEqual({
      status: 'incomplete',
      missingKeys: ['greyZone'],
    });
  });

  test('gives no dose for a weight that has no zone to be checked against', () => {
    expect(getOutcome(lengthTapeDefinition, { weightKg: '105' }).status).toBe('incomplete');
  });
});

describe('measured weight', () => {
  test('drives the doses', () => {
    const result = getTapeResult({ lengthCm: '80', weightKg: '12' });

    expect(findDetailRow(result, 'Adrenalina IV/IO').valueText).toBe('1,2 mL');
  });

  test('leaves the equipment to the zone', () => {
    const result = getTapeResult({ lengthCm: '80', weightKg: '15' });

    expect(findDetailRow(result, 'Tubo com cuff').valueText).toBe('3,5 mm');
  });

  test.each([
    ['5,24', 'Doses para 10,5 kg (peso estimado)'],
    ['5,25', 'Doses para 5,25 kg (peso medido)'],
    ['15,75', 'Doses para 15,75 kg (peso medido)'],
    ['15,76', 'Doses para 10,5 kg (peso estimado)'],
  ])('%s kg in the purple zone reads "%s"', (weightKg, expected) => {
    expect(getTapeResult({ color: 'purple', weightKg }).summary).toBe(expected);
  });

  test('changes no row while it is an unconfirmed outlier', () => {
    expect(getTapeResult({ lengthCm: '80', weightKg: '105' }).details).toEqual(
      getTapeResult({ lengthCm: '80' }).details,
    );
  });

  test('drives the doses once an outlier is confirmed', () => {
    const result = getTapeResult({
      lengthCm: '80',
      weightKg: '17',
      weightConfirmation: 'confirmed',
    });

    expect(findDetailRow(result, 'Adrenalina IV/IO').valueText).toBe('1,7 mL');
  });
});

describe('rows', () => {
  test('start with adrenaline, amiodarone, defibrillation, fluid and the tube', () => {
    const { rows } = getTapeResult({ lengthCm: '80' }).details.find(
      ({ title }) => title === 'Parada',
    );

    expect(rows.map(({ label }) => label)).toEqual([
      'Adrenalina IV/IO',
      'Amiodarona IV/IO',
      'Desfibrilação',
      'Expansão IV/IO',
      'Tubo com cuff',
    ]);
  });

  test('include every dose in the grey zone', () => {
    const result = getTapeResult({ lengthCm: '50' });

    expect(
      Object.values(DOSE_STRINGS).filter(({ label }) => !findDetailRow(result, label)),
    ).toEqual([]);
  });

  test('omit neonatal glucose after the grey zone', () => {
    expect(
      findDetailRow(getTapeResult({ color: 'pink' }), DOSE_STRINGS.glucoseNeonate.label),
    ).toBeUndefined();
  });

  test('flag a dose that reached its maximum', () => {
    expect(findDetailRow(getTapeResult({ color: 'green' }), 'Adrenalina IM')).toMatchObject({
      valueText: '0,3 mL',
      caption: expect.stringContaining('0,01 mg/kg; usar 0,3 mg'),
      status: { label: 'Máximo atingido' },
    });
  });

  test('flag a dose that was raised to its minimum', () => {
    expect(findDetailRow(getTapeResult({ lengthCm: '50' }), 'Atropina IV/IO')).toMatchObject({
      valueText: '0,4 mL',
      status: { label: 'Dose mínima' },
    });
  });
});

test('the steps reach the weight, the adrenaline, the amiodarone and the first shock', () => {
  const { steps } = getTapeResult({ lengthCm: '80' });

  expect(steps.flatMap(({ result }) => result?.value ?? [])).toEqual([
    10.5,
    0.105,
    expect.closeTo(1.05, 6),
    52.5,
    21,
  ]);
});

test('the saved report holds the doses of situations other than arrest', () => {
  const form = createForm(lengthTapeDefinition, { lengthCm: '80' });

  const { report } = createSnapshot(lengthTapeTool, form, evaluateTool(lengthTapeDefinition, form));

  expect(findDetailRow(normalizeSpaces(report), 'Adrenalina IM')).toMatchObject({
    valueText: '0,105 mL',
    unit: 'de 1 mg/mL',
  });
});
