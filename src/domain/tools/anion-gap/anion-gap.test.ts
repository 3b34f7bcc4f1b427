import { getResult } from '@test/evaluate';

import { anionGapDefinition } from './definition';

function getGap(entries, options?) {
  return getResult(
    anionGapDefinition,
    { sodiumMeqL: '140', chlorideMeqL: '106', bicarbonateMeqL: '24', ...entries },
    options,
  );
}

test.each([
  ['26,1', '7,9', 'Baixo'],
  ['26', '8', 'Normal'],
  ['22', '12', 'Normal'],
  ['21,9', '12,1', 'Elevado'],
])('bicarbonate %s gives %s, %s', (bicarbonateMeqL, valueText, label) => {
  expect(getGap({ bicarbonateMeqL })).toMatchObject({
    valueText,
    classification: { band: { label } },
  });
});

test('corrects for albumin and keeps the uncorrected gap beside it', () => {
  expect(getGap({ albuminGDl: '2' })).toMatchObject({
    valueText: '15',
    variant: 'Corrigido pela albumina',
    summary: 'Sem correção: 10\u00A0mEq/L',
  });
});

test('converts albumin in g/L', () => {
  expect(getGap({ albuminGDl: '20' }, { units: { albuminGDl: 'g/L' } }).valueText).toBe('15');
});

test('says when low albumin hid a raised gap', () => {
  expect(getGap({ albuminGDl: '2' }).notices[0].text).toContain('a albumina baixa o escondia');
});

test('shows a negative gap with a warning', () => {
  expect(getGap({ chlorideMeqL: '119' })).toMatchObject({
    valueText: '−3',
    notices: [{ severity: 'warning' }],
  });
});
