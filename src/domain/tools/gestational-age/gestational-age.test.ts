import { formatDate } from '@/domain/dates/date-text';
import { findDetailRow, getOutcome, getResult } from '@test/evaluate';

import { gestationalAgeDefinition as definition } from './definition';

const LMP = { lmpDate: '10/03/2025', referenceDate: '20/08/2025' };
const SCAN = { scanDate: '20/05/2025', scanWeeks: '8', scanDays: '3' };

test('a last period of 10/03/2025 is due on 15/12/2025', () => {
  expect(getResult(definition, LMP).summary).toBe('DPP 15/12/2025 · IG em 20/08/2025');
});

test.each([
  [0, 0],
  [23, 59],
])('counts to the local date at %d:%d when no date is chosen', (hours, minutes) => {
  const now = new Date(2025, 7, 20, hours, minutes);

  expect(getResult(definition, { lmpDate: '10/03/2025' }, { now }).valueText).toBe('23s\u00A02d');
});

test('counts whole days across the start of daylight saving', () => {
  expect(
    getResult(definition, { lmpDate: '01/11/2018', referenceDate: '08/11/2018' }).valueText,
  ).toBe('1s\u00A00d');
});

test('calculates for a chosen date in the future', () => {
  expect(getResult(definition, LMP, { now: new Date(2025, 4, 1) }).valueText).toBe('23s\u00A02d');
});

test('a scan of 8w3d on 20/05/2025 is due on 27/12/2025', () => {
  expect(getResult(definition, { ...LMP, ...SCAN, method: 'ultrasound' })).toMatchObject({
    valueText: '21s\u00A04d',
    summary: 'DPP 27/12/2025 · IG em 20/08/2025',
  });
});

test.each([
  ['23/11/2025', '36s\u00A06d', 'Pré-termo'],
  ['24/11/2025', '37s\u00A00d', 'Termo precoce'],
  ['07/12/2025', '38s\u00A06d', 'Termo precoce'],
  ['08/12/2025', '39s\u00A00d', 'Termo completo'],
  ['21/12/2025', '40s\u00A06d', 'Termo completo'],
  ['22/12/2025', '41s\u00A00d', 'Termo tardio'],
  ['28/12/2025', '41s\u00A06d', 'Termo tardio'],
  ['29/12/2025', '42s\u00A00d', 'Pós-termo'],
  ['19/01/2026', '45s\u00A00d', 'Pós-termo'],
])('on %s the age is %s, %s', (referenceDate, valueText, label) => {
  expect(getResult(definition, { ...LMP, referenceDate })).toMatchObject({
    valueText,
    classification: { band: { label } },
  });
});

test.each([
  ['28/12/2025', 0],
  ['29/12/2025', 1],
])('on %s there are %d post-term warnings', (referenceDate, expectedCount) => {
  expect(getResult(definition, { ...LMP, referenceDate }).notices).toHaveLength(expectedCount);
});

test('gives the due date but no age beyond 45 weeks', () => {
  expect(getOutcome(definition, { ...LMP, referenceDate: '20/01/2026' })).toEqual({
    status: 'notApplicable',
    reason: expect.stringContaining('A DPP é 15/12/2025'),
  });
});

test.each([
  [{ lmpDate: '31/02/2025' }, { lmpDate: 'A data 31/02/2025 não existe.' }],
  [{ lmpDate: '09/01/2027' }, { lmpDate: 'A data não pode estar no futuro.' }],
  [
    { method: 'ultrasound', scanDate: '09/01/2027' },
    { scanDate: 'A data não pode estar no futuro.' },
  ],
  [{ method: 'both', scanDate: '10/03/2025' }, { scanDate: 'O exame deve ser posterior à DUM.' }],
  [
    { referenceDate: '09/03/2025' },
    { referenceDate: 'A data é anterior ao início da gestação, em 10/03/2025.' },
  ],
])('refuses %j by name', (entries, expected) => {
  expect(getOutcome(definition, { ...LMP, ...entries }).errors).toEqual(expected);
});

test.each([
  ['8', 'Pelo ultrassom', '21s\u00A04d'],
  ['9', 'Pela DUM', '23s\u00A02d'],
])(
  'with both datings and a scan of %s weeks, the result is "%s"',
  (scanWeeks, variant, valueText) => {
    expect(getResult(definition, { ...LMP, ...SCAN, scanWeeks, method: 'both' })).toMatchObject({
      variant,
      valueText,
    });
  },
);

test('explains why the scan was adopted', () => {
  const result = getResult(definition, { ...LMP, ...SCAN, method: 'both' });

  expect(findDetailRow(result, 'Diferença')).toMatchObject({
    valueText: '12\u00A0dias',
    caption: 'Acima do limite do ACOG, de 7\u00A0dias: vale o ultrassom',
  });
});

test('warns of growth restriction when a third-trimester scan delays the due date', () => {
  const entries = { ...LMP, ...SCAN, method: 'both', scanDate: '20/10/2025', scanWeeks: '28' };

  expect(getResult(definition, entries).notices[0].text).toContain('restrição de crescimento');
});

test('dates each milestone and marks those reached', () => {
  const { milestones } = getResult(definition, LMP).output;

  expect(
    milestones.map(({ weeks, date, isReached }) => [weeks, formatDate(date), isReached]),
  ).toEqual([
    [0, '10/03/2025', true],
    [14, '16/06/2025', true],
    [28, '22/09/2025', false],
    [37, '24/11/2025', false],
    [40, '15/12/2025', false],
    [42, '29/12/2025', false],
  ]);
});

test('refuses a last period in the wrong year instead of redating by the scan', () => {
  const entries = { ...LMP, ...SCAN, method: 'both', lmpDate: '10/03/2024' };

  expect(getOutcome(definition, entries).errors).toEqual({
    lmpDate: 'Da DUM ao exame são mais de 45 semanas. Confira o ano ou use só o ultrassom.',
  });
});
