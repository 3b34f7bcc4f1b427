import erf from '@stdlib/math-base-special-erf';

import { type FormulaNode, parseFormula } from '@/domain/tool/formula';

const OPERATIONS = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '**': (left, right) => left ** right,
};

const FUNCTIONS = {
  sqrt: Math.sqrt,
  cbrt: Math.cbrt,
  ln: Math.log,
  exp: Math.exp,
  abs: Math.abs,
  min: Math.min,
  max: Math.max,
  atan2: (y, x) => (Math.atan2(y, x) * 180) / Math.PI,
  normalCdf: (z) => (1 + erf(z / Math.SQRT2)) / 2,
};

/** Evaluates the formula that a step displays, on the values of its terms. */
export function evaluateFormula({ formula, terms }) {
  function evaluateNode(node: FormulaNode) {
    switch (node.type) {
      case 'number':
        return node.value;
      case 'term':
        return terms[node.name].value;
      case 'negation':
        return -evaluateNode(node.operand);
      case 'operation':
        return OPERATIONS[node.operator](evaluateNode(node.left), evaluateNode(node.right));
      case 'call':
        return FUNCTIONS[node.name](...node.operands.map(evaluateNode));
    }
  }
  return evaluateNode(parseFormula(formula));
}
