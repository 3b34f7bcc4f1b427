import { getOutcome, getResult } from '@test/evaluate';

import { qtcDefinition } from './definition';

const TRACING = { sex: 'male', qtMs: '400', heartRateBpm: '75' };

function getQtc(entries, options?) {
  return getResult(qtcDefinition, { ...TRACING, ...entries }, options);
}

test('gives Bazett, with Fridericia and Framingham beside it', () => {
  expect(getQtc({})).toMatchObject({
    variant: 'Bazett',
    valueText: '447',
    summary: 'Fridericia: 431 · Framingham: 431',
  });
});

test.each([
  ['bazett', '424'],
  ['fridericia', '378'],
  ['framingham', '377'],
])('300 ms at 120 bpm by %s gives %s', (method, expected) => {
  expect(getQtc({ method, qtMs: '300', heartRateBpm: '120' }).valueText).toBe(expected);
});

test('uses the RR interval in place of the hidden heart rate', () => {
  expect(getQtc({ rateSource: 'rrInterval', rrMs: '640' }).valueText).toBe('500');
});

test('converts intervals in millimetres', () => {
  const entries = { rateSource: 'rrInterval', qtMs: '10', rrMs: '16' };

  expect(getQtc(entries, { units: { qtMs: 'mm', rrMs: 'mm' } }).valueText).toBe('500');
});

test.each([
  ['male', '360', 'QT curto'],
  ['male', '361', 'Normal'],
  ['male', '449', 'Normal'],
  ['male', '450', 'Prolongado'],
  ['male', '499', 'Prolongado'],
  ['male', '500', 'Alto risco de torsades'],
  ['female', '360', 'QT curto'],
  ['female', '361', 'Normal'],
  ['female', '459', 'Normal'],
  ['female', '460', 'Prolongado'],
  ['female', '499', 'Prolongado'],
  ['female', '500', 'Alto risco de torsades'],
])('%s, QTc %s is %s', (sex, qtMs, expected) => {
  expect(getQtc({ sex, qtMs, heartRateBpm: '60' }).classification.band.label).toBe(expected);
});

test.each(['59', '101'])('offers Fridericia at %s bpm', (heartRateBpm) => {
  expect(getQtc({ heartRateBpm }).notices[0].action.entries).toEqual({ method: 'fridericia' });
});

test.each(['60', '100'])('accepts Bazett at %s bpm', (heartRateBpm) => {
  expect(getQtc({ heartRateBpm }).notices).toEqual([]);
});

test('refuses a QT as long as the RR interval', () => {
  expect(getOutcome(qtcDefinition, { ...TRACING, heartRateBpm: '150' }).errors).toEqual({
    qtMs: 'O QT deve ser menor que o intervalo RR, de 400\u00A0ms.',
  });
});

test('names seconds as the cause of a QT of 0,40', () => {
  expect(getOutcome(qtcDefinition, { qtMs: '0,40' }).errors.qtMs).toContain('Não use segundos');
});
