import { formatReport } from './report';

const REPORT = {
  toolTitle: 'Ferramenta',
  resultTitle: 'Valor',
  valueText: '1',
  inputs: [],
  details: [],
  warnings: [],
};

test.each([
  ['−2', '-2'],
  ['42–105', '42-105'],
  ['≥ 75', '>= 75'],
  ['≤ 8', '<= 8'],
  ['88 ×10⁹/L', '88 ×10^9/L'],
  ['≈ 2%', '~ 2%'],
  ['PaO₂', 'PaO2'],
])('writes %s as %s, which Latin-1 can store', (valueText, expectedText) => {
  expect(formatReport({ ...REPORT, valueText })).toBe(`Ferramenta\n\nResultado: ${expectedText}`);
});

test("includes the result's secondary value", () => {
  const report = { ...REPORT, valueText: 'Roxa', secondaryValue: { valueText: '10', unit: 'kg' } };

  expect(formatReport(report)).toBe('Ferramenta\n\nResultado: Roxa - 10 kg');
});

test("omits a variant that repeats the tool's title", () => {
  expect(formatReport({ ...REPORT, variant: 'Ferramenta' })).toBe('Ferramenta\n\nResultado: 1');
});
