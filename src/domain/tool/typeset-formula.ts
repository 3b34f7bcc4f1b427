import { appendUnit, formatNumber, formatTrimmed } from '@/domain/numbers/format-number';
import { removeFloatError, roundTo } from '@/domain/numbers/rounding';

import { countExtraDecimals, formatTerm, getTerm } from './format-terms';
import { type FormulaNode, type FunctionName, type Operator, parseFormula } from './formula';
import type { FormulaStep, StepResult } from './steps';

export const DELIMITER_SIGNS = {
  parentheses: { opening: '(', closing: ')' },
  bars: { opening: '|', closing: '|' },
} as const;

type Delimiter = keyof typeof DELIMITER_SIGNS;

/**
 * One horizontal element of a typeset formula. A separator stands between a function's arguments.
 * A group holds a fraction between delimiters that stretch to its height.
 */
export type FormulaBox =
  | { type: 'text'; text: string; isInput?: boolean }
  | { type: 'operator'; text: string }
  | { type: 'separator'; text: string }
  | { type: 'group'; delimiter: Delimiter; content: FormulaBox[] }
  | { type: 'fraction'; numerator: FormulaBox[]; denominator: FormulaBox[] }
  | { type: 'exponent'; content: FormulaBox[] }
  | { type: 'radical'; index?: string; content: FormulaBox[] };

type FormulaMode = 'symbols' | 'values';

interface Scope {
  terms: FormulaStep['terms'];
  mode: FormulaMode;
  extraDecimals: number;
  /** Exponents write a division with a slash rather than as a stacked fraction. */
  isExponent: boolean;
}

type OperationNode = Extract<FormulaNode, { type: 'operation' }>;

const PRECEDENCE: Record<Operator, number> = { '+': 1, '-': 1, '*': 2, '/': 2, '**': 3 };
const OPERATOR_SIGNS = { '+': '+', '-': '−', '*': '×', '/': '/' };
const FUNCTION_SIGNS: Partial<Record<FunctionName, string>> = {
  min: 'mín',
  max: 'máx',
  normalCdf: 'Φ',
};

/** Formats the right-hand side of a step: "= 175" when exact, "≈ 143 mg/dL" when rounded. */
export function formatStepResult({ value, decimals, unit }: StepResult): {
  sign: string;
  text: string;
} {
  const isExact = removeFloatError(value) === roundTo(value, decimals);
  const numberText = isExact ? formatTrimmed(value, decimals) : formatNumber(value, decimals);
  return { sign: isExact ? '=' : '≈', text: appendUnit(numberText, unit) };
}

function isTall(box: FormulaBox): boolean {
  if (box.type === 'radical') return box.content.some(isTall);
  return box.type === 'fraction' || box.type === 'group';
}

function enclose(content: FormulaBox[], delimiter: Delimiter = 'parentheses'): FormulaBox[] {
  if (content.some(isTall)) return [{ type: 'group', delimiter, content }];
  const { opening, closing } = DELIMITER_SIGNS[delimiter];
  return [{ type: 'text', text: opening }, ...content, { type: 'text', text: closing }];
}

function startsWithMinus([firstBox]: FormulaBox[]): boolean {
  return firstBox?.type === 'text' && firstBox.text.startsWith('−');
}

function getPrecedence(node: FormulaNode): number {
  return node.type === 'operation' ? PRECEDENCE[node.operator] : Infinity;
}

function typesetOperation({ operator, left, right }: OperationNode, scope: Scope): FormulaBox[] {
  const leftBoxes = typesetNode(left, scope);
  if (operator === '**') {
    const needsParentheses = left.type === 'operation' || startsWithMinus(leftBoxes);
    const content = typesetNode(right, { ...scope, isExponent: true });
    return [...(needsParentheses ? enclose(leftBoxes) : leftBoxes), { type: 'exponent', content }];
  }
  const rightBoxes = typesetNode(right, scope);
  if (operator === '/' && !scope.isExponent) {
    return [{ type: 'fraction', numerator: leftBoxes, denominator: rightBoxes }];
  }
  const precedence = PRECEDENCE[operator];
  const isAssociative = operator === '+' || operator === '*';
  const enclosesRight =
    getPrecedence(right) < precedence + (isAssociative ? 0 : 1) || startsWithMinus(rightBoxes);
  return [
    ...(getPrecedence(left) < precedence ? enclose(leftBoxes) : leftBoxes),
    { type: 'operator', text: OPERATOR_SIGNS[operator] },
    ...(enclosesRight ? enclose(rightBoxes) : rightBoxes),
  ];
}

function typesetCall(name: FunctionName, operands: FormulaNode[], scope: Scope): FormulaBox[] {
  const content = operands.flatMap((operand, index): FormulaBox[] => [
    ...(index > 0 ? [{ type: 'separator', text: ';' } as const] : []),
    ...typesetNode(operand, scope),
  ]);
  if (name === 'sqrt') return [{ type: 'radical', content }];
  if (name === 'cbrt') return [{ type: 'radical', index: '3', content }];
  if (name === 'abs') return enclose(content, 'bars');
  return [{ type: 'text', text: FUNCTION_SIGNS[name] ?? name }, ...enclose(content)];
}

function typesetTerm(name: string, { terms, mode, extraDecimals }: Scope): FormulaBox {
  const term = getTerm(terms, name);
  if (mode === 'symbols') return { type: 'text', text: term.symbol };
  return { type: 'text', text: formatTerm(term, extraDecimals), isInput: term.isInput };
}

function typesetNode(node: FormulaNode, scope: Scope): FormulaBox[] {
  switch (node.type) {
    case 'number':
      return [{ type: 'text', text: node.source.replace('.', ',') }];
    case 'term':
      return [typesetTerm(node.name, scope)];
    case 'negation': {
      const boxes = typesetNode(node.operand, scope);
      const needsParentheses =
        getPrecedence(node.operand) === PRECEDENCE['+'] || startsWithMinus(boxes);
      return [{ type: 'text', text: '−' }, ...(needsParentheses ? enclose(boxes) : boxes)];
    }
    case 'operation':
      return typesetOperation(node, scope);
    case 'call':
      return typesetCall(node.name, node.operands, scope);
  }
}

export function typesetFormula(
  { formula, terms, result }: Pick<FormulaStep, 'formula' | 'terms'> & { result?: StepResult },
  mode: FormulaMode,
): FormulaBox[] {
  const node = parseFormula(formula);
  const extraDecimals = result && mode === 'values' ? countExtraDecimals(node, terms, result) : 0;
  return typesetNode(node, { terms, mode, extraDecimals, isExponent: false });
}

/** At one depth of parentheses, a line prefers the break of lowest cost. */
const BREAK_COSTS = { separator: 0, sum: 1, product: 2, parentheses: 3 };

function getBreakCost(previousBox: FormulaBox | undefined, box: FormulaBox): number {
  if (previousBox?.type === 'separator') return BREAK_COSTS.separator;
  if (!previousBox || box.type !== 'operator') return Infinity;
  return box.text === OPERATOR_SIGNS['*'] ? BREAK_COSTS.product : BREAK_COSTS.sum;
}

/** Splits boxes at the line breaks of lowest cost. Boxes that cannot break stay in one group. */
export function splitAtLineBreaks(boxes: readonly FormulaBox[]): FormulaBox[][] {
  const { opening, closing } = DELIMITER_SIGNS.parentheses;
  let depth = 0;
  const costs = boxes.map((box, index) => {
    const cost = getBreakCost(boxes[index - 1], box) + depth * BREAK_COSTS.parentheses;
    if (box.type === 'text' && box.text === opening) depth++;
    if (box.type === 'text' && box.text === closing) depth--;
    return cost;
  });
  const minCost = Math.min(...costs);
  const breakIndexes = costs.flatMap((cost, index) =>
    cost === minCost && cost < Infinity ? index : [],
  );
  return [0, ...breakIndexes].map((startIndex, index) =>
    boxes.slice(startIndex, breakIndexes[index]),
  );
}
