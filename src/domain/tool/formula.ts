import jsep from 'jsep';

const OPERATORS = ['+', '-', '*', '/', '**'] as const;
const FUNCTION_NAMES = [
  'sqrt',
  'cbrt',
  'ln',
  'exp',
  'abs',
  'min',
  'max',
  'atan2',
  'normalCdf',
] as const;

export type Operator = (typeof OPERATORS)[number];
export type FunctionName = (typeof FUNCTION_NAMES)[number];

/** The subset of jsep's parse tree that a display formula may use. */
export type FormulaNode =
  | { type: 'number'; value: number; source: string }
  | { type: 'term'; name: string }
  | { type: 'negation'; operand: FormulaNode }
  | { type: 'operation'; operator: Operator; left: FormulaNode; right: FormulaNode }
  | { type: 'call'; name: FunctionName; operands: FormulaNode[] };

function hasType<Type extends jsep.CoreExpression['type']>(
  expression: jsep.Expression,
  type: Type,
): expression is Extract<jsep.CoreExpression, { type: Type }> {
  return expression.type === type;
}

function convertExpression(expression: jsep.Expression): FormulaNode {
  if (hasType(expression, 'Literal') && typeof expression.value === 'number') {
    return { type: 'number', value: expression.value, source: expression.raw };
  }
  if (hasType(expression, 'Identifier')) return { type: 'term', name: expression.name };
  if (hasType(expression, 'UnaryExpression') && expression.operator === '-') {
    return { type: 'negation', operand: convertExpression(expression.argument) };
  }
  if (hasType(expression, 'BinaryExpression')) {
    const operator = OPERATORS.find((candidate) => candidate === expression.operator);
    const [left, right] = [convertExpression(expression.left), convertExpression(expression.right)];
    if (operator) return { type: 'operation', operator, left, right };
  }
  if (hasType(expression, 'CallExpression')) {
    const name = FUNCTION_NAMES.find((candidate) => candidate === expression.callee.name);
    if (name) return { type: 'call', name, operands: expression.arguments.map(convertExpression) };
  }
  throw new SyntaxError(
    `formula contains an unsupported expression: ${JSON.stringify(expression)}`,
  );
}

export function parseFormula(formula: string): FormulaNode {
  return convertExpression(jsep(formula));
}
