import { findDetailRow, getOutcome, getResult } from '@test/evaluate';

import { rodwellDefinition } from './definition';

const NORMAL_ENTRIES = {
  ageHours: '24',
  birthWeightG: '3.000',
  leukocytesPerMm3: '20.000',
  segmentedPercent: '50',
  bandPercent: '2',
  plateletsPerMm3: '250.000',
  degenerativeChanges: 'no',
};

function getRodwell(entries, options?) {
  return getResult(rodwellDefinition, { ...NORMAL_ENTRIES, ...entries }, options);
}

test.each([
  [0, 'Sepse improvável', {}],
  [2, 'Sepse improvável', { leukocytesPerMm3: '4000' }],
  [3, 'Triagem positiva', { leukocytesPerMm3: '4000', degenerativeChanges: 'yes' }],
  [
    7,
    'Triagem positiva',
    {
      leukocytesPerMm3: '35000',
      bandPercent: '20',
      plateletsPerMm3: '90000',
      degenerativeChanges: 'yes',
    },
  ],
])('a total of %d is "%s"', (value, label, entries) => {
  expect(getRodwell(entries)).toMatchObject({ value, classification: { band: { label } } });
});

test('counts every immature form', () => {
  const result = getRodwell({
    metamyelocytePercent: '3',
    myelocytePercent: '2',
    promyelocytePercent: '1',
  });

  expect(findDetailRow(result, 'Neutrófilos imaturos').valueText).toBe('1.600');
});

test('names the reference row and weight group', () => {
  expect(getRodwell({ ageHours: '31', birthWeightG: '1200' }).summary).toMatch(
    /^Referência: 36\sh, peso <\s1\.500\sg$/,
  );
});

test('marks the reference row among its neighbours', () => {
  const step = getRodwell({ ageHours: '2' }).steps.find(({ kind }) => kind === 'table');

  expect(step.rows[step.selectedRowIndex]).toEqual({
    label: 'ao nascer',
    cells: ['1.800', '5.400'],
  });
});

test('takes the age in days', () => {
  expect(getRodwell({ ageHours: '28' }, { units: { ageHours: 'dias' } }).summary).toMatch(
    /5–28\sdias/,
  );
});

test('refuses an age over 28 days', () => {
  const outcome = getOutcome(rodwellDefinition, { ...NORMAL_ENTRIES, ageHours: '673' });

  expect(outcome.errors.ageHours).toContain('O escore vale até os 28 dias de vida.');
});

test('refuses neutrophils that add up to more than 100%', () => {
  const outcome = getOutcome(rodwellDefinition, { segmentedPercent: '80', bandPercent: '21' });

  expect(outcome.errors.bandPercent).toContain('somam 101%');
});

test('does not display a ratio just over its limit as the limit itself', () => {
  const result = getRodwell({ segmentedPercent: '68', bandPercent: '13' });

  expect(findDetailRow(result, 'Relação I/T')).toMatchObject({
    valueText: '0,1605',
    status: { label: '+1' },
  });
});

test('mentions the original 8-point form when no neutrophil is mature', () => {
  expect(getRodwell({ segmentedPercent: '0' }).notices[0].text).toContain('vai até 8');
});

describe('without neutrophils', () => {
  const entries = { segmentedPercent: '0', bandPercent: '0' };

  test('warns that the ratios do not score', () => {
    expect(getRodwell(entries).notices[0].text).toContain('I/T e I/M não pontuam');
  });

  test('gives a low total no reassuring band', () => {
    expect(getRodwell(entries)).toMatchObject({ value: 1, classification: undefined });
  });
});
