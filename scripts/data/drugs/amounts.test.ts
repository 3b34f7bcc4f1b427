import { compareAmounts, unifyStrengths } from './amounts';

function unifyTexts(form: string, strengths: string[]) {
  const items = strengths.map((strength) => ({ presentation: { form, strength } }));
  return [...new Set(unifyStrengths(items).map(({ presentation }) => presentation.strength))];
}

test.each([
  ['Comprimido', ['1.000 mg', '1 g', '1 g'], '1 g'],
  ['Solução injetável', ['0,9%', '9 g/L', '9 mg/mL', '9 mg/mL'], '9 mg/mL'],
  ['Solução injetável', ['15 g/100 mL', '15 g/100 mL', '150 mg/mL'], '150 mg/mL'],
  ['Solução injetável', ['100 U/mL', '100 UI/mL', '100 UI/mL'], '100 UI/mL'],
  ['Suspensão oral', ['250 mg/5 mL', '50 mg/mL', '50 mg/mL'], '50 mg/mL'],
])('%s of %j is one strength, %s', (form, strengths, expectedStrength) => {
  expect(unifyTexts(form, strengths)).toEqual([expectedStrength]);
});

test.each([
  ['Solução injetável', ['20 mg/0,2 mL', '40 mg/0,4 mL']],
  ['Solução injetável', ['20 mg', '20 mg/mL']],
  ['Comprimido', ['5 mg + 10 mg', '10 mg + 5 mg']],
  ['Comprimido', ['25 mg', '25 mcg']],
])('%s of %j are two strengths', (form, strengths) => {
  expect(unifyTexts(form, strengths)).toEqual(strengths);
});

test('amounts sort by their value in one unit', () => {
  expect(['1 g', '500 mg', '750 mcg'].sort(compareAmounts)).toEqual(['750 mcg', '500 mg', '1 g']);
});
