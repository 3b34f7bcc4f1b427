import { formatStepResult, splitAtLineBreaks, typesetFormula } from './typeset-formula';

const terms = {
  a: { symbol: 'A', value: 2 },
  b: { symbol: 'B', value: -3 },
  c: { symbol: 'C', value: 1.5 },
};

function flattenBoxes(boxes) {
  return boxes
    .map((box) => {
      if (box.type === 'fraction')
        return `[${flattenBoxes(box.numerator)}|${flattenBoxes(box.denominator)}]`;
      return box.text ?? `${box.type}{${flattenBoxes(box.content)}}`;
    })
    .join('');
}

test.each([
  ['a - (c + 1)', '2−(1,5+1)'],
  ['(a + c) * 0.8', '(2+1,5)×0,8'],
  ['(a + c) / (a * c)', '[2+1,5|2×1,5]'],
  ['a * b', '2×(−3)'],
  ['b ** 2', '(−3)exponent{2}'],
  ['(a / c) ** (1 / b)', 'group{[2|1,5]}exponent{1/(−3)}'],
  ['min(a, 1) ** -1.200', 'mín(2;1)exponent{−1,200}'],
  ['sqrt(a * c)', 'radical{2×1,5}'],
])('typesets %s', (formula, expected) => {
  expect(flattenBoxes(typesetFormula({ formula, terms }, 'values'))).toBe(expected);
});

test.each([
  ['a * (a / c - 1)', '2×group{[2|1,5]−1}'],
  ['max(a / c, 1)', 'máxgroup{[2|1,5];1}'],
  ['ln(sqrt(a / c))', 'lngroup{radical{[2|1,5]}}'],
  ['ln(abs(b / c))', 'lngroup{group{[−3|1,5]}}'],
])('stretches the delimiters around the fraction in %s', (formula, expected) => {
  expect(flattenBoxes(typesetFormula({ formula, terms }, 'values'))).toBe(expected);
});

test.each([
  ['between the terms of a sum', 'a - 0.24 * b * c + 6', ['A', '−0,24×B×C', '+6']],
  ['outside parentheses', 'a * (1 + b * c) ** 2', ['A', '×(1+B×C)exponent{2}']],
  ['between arguments', 'min(a + b, c)', ['mín(A+B;', 'C)']],
  ['nowhere in a power', 'a ** 2', ['Aexponent{2}']],
])('breaks a line %s', (_, formula, expected) => {
  const boxes = typesetFormula({ formula, terms }, 'symbols');

  expect(splitAtLineBreaks(boxes).map(flattenBoxes)).toEqual(expected);
});

test('typesets symbols in place of values', () => {
  expect(flattenBoxes(typesetFormula({ formula: 'a * b', terms }, 'symbols'))).toBe('A×B');
});

test('refuses a formula with an unknown function', () => {
  expect(() => typesetFormula({ formula: 'sin(a)', terms }, 'values')).toThrow(SyntaxError);
});

test.each([
  [175, '='],
  [143.4, '≈'],
])('marks the result %d with %s', (value, expectedSign) => {
  expect(formatStepResult({ value, decimals: 0 }).sign).toBe(expectedSign);
});

test.each([
  [{ value: 0.0325 }, 3, '0,0325×10'],
  [{ value: 0.0325 }, 1, '0,033×10'],
  [{ value: 56.94, decimals: 1 }, 1, '56,94×10'],
  [{ value: 56.94, decimals: 1 }, 0, '56,9×10'],
])('shows the digits of %j that a result with %d decimals needs', (term, decimals, expected) => {
  const step = {
    formula: 'a * 10',
    terms: { a: { symbol: 'A', ...term } },
    result: { value: term.value * 10, decimals },
  };

  expect(flattenBoxes(typesetFormula(step, 'values'))).toBe(expected);
});
