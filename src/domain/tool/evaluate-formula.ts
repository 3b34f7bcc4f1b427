import { calculateNormalCdf } from '@/domain/numbers/normal-distribution';

import type { FormulaNode, FunctionName, Operator } from './formula';

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '**': (left, right) => left ** right,
};

const FUNCTIONS: Record<FunctionName, (...operands: number[]) => number> = {
  sqrt: Math.sqrt,
  cbrt: Math.cbrt,
  ln: Math.log,
  exp: Math.exp,
  abs: Math.abs,
  min: Math.min,
  max: Math.max,
  atan2: (y, x) => (Math.atan2(y, x) * 180) / Math.PI,
  normalCdf: calculateNormalCdf,
};

export function evaluateFormula(node: FormulaNode, getTermValue: (name: string) => number): number {
  const evaluateOperand = (operand: FormulaNode): number => evaluateFormula(operand, getTermValue);
  switch (node.type) {
    case 'number':
      return node.value;
    case 'term':
      return getTermValue(node.name);
    case 'negation':
      return -evaluateOperand(node.operand);
    case 'operation':
      return OPERATIONS[node.operator](evaluateOperand(node.left), evaluateOperand(node.right));
    case 'call':
      return FUNCTIONS[node.name](...node.operands.map(evaluateOperand));
  }
}
