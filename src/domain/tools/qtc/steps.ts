import type { FormulaStep } from '@/domain/tool/steps';

import { calculateQtc, type QtcMethod } from './calculation';
import type { QtcValues } from './inputs';
import { METHOD_LABELS } from './strings';

const QTC_FORMULAS: Record<QtcMethod, string> = {
  bazett: 'qtMs / sqrt(rrSeconds)',
  fridericia: 'qtMs / cbrt(rrSeconds)',
  framingham: 'qtMs + 154 * (1 - rrSeconds)',
};

function buildRrFormula(
  heartRateBpm: number | undefined,
  rrSeconds: number,
): Pick<FormulaStep, 'formula' | 'terms'> {
  if (heartRateBpm === undefined) {
    return {
      formula: 'rrMs / 1000',
      terms: { rrMs: { symbol: 'ms', value: rrSeconds * 1000, isInput: true } },
    };
  }
  return {
    formula: '60 / heartRateBpm',
    terms: { heartRateBpm: { symbol: 'FC', value: heartRateBpm, isInput: true } },
  };
}

export function buildQtcSteps(
  { method, qtMs, heartRateBpm }: QtcValues,
  rrSeconds: number,
): FormulaStep[] {
  return [
    {
      kind: 'formula',
      title: 'Intervalo RR em segundos',
      ...buildRrFormula(heartRateBpm, rrSeconds),
      result: { value: rrSeconds, decimals: 3, unit: 's' },
    },
    {
      kind: 'formula',
      title: `Correção de ${METHOD_LABELS[method]}`,
      explanation: 'Estima o QT que haveria a 60\u00A0bpm, quando o RR dura 1\u00A0s.',
      formula: QTC_FORMULAS[method],
      terms: {
        qtMs: { symbol: 'QT', value: qtMs, isInput: true },
        rrSeconds: { symbol: 'RR', value: rrSeconds },
      },
      result: { value: calculateQtc(method, qtMs, rrSeconds), decimals: 0, unit: 'ms' },
    },
  ];
}
