import { formatDate } from '@/domain/dates/date-text';
import type { Step, StepResult } from '@/domain/tool/steps';

import {
  calculateAgeDays,
  calculateDueDate,
  type Dating,
  DUE_AGE_DAYS,
  splitAge,
} from './calculation';
import { type DatingComparison, REDATING_LIMITS } from './redating';
import { formatAge, formatDays, getDayUnit } from './strings';

const DUE_DATE_EXPLANATIONS = {
  lmp: 'A DUM mais 280 dias. A regra de Naegele feita à mão (somar 7 dias e voltar 3 meses) pode diferir em até 3 dias.',
  ultrasound: 'A data do exame mais os dias que faltavam para completar 280.',
};

function createDayResult(dayCount: number): StepResult {
  return { value: dayCount, decimals: 0, unit: getDayUnit(dayCount) };
}

export function buildScanAgeStep(scan: Dating): Step {
  const { completedWeeks, remainderDays } = splitAge(scan.ageDays);
  return {
    kind: 'formula',
    title: 'Idade no ultrassom (USG)',
    formula: '7 * completedWeeks + remainderDays',
    terms: {
      completedWeeks: { symbol: 'semanas', value: completedWeeks, isInput: true },
      remainderDays: { symbol: 'dias', value: remainderDays, isInput: true },
    },
    result: createDayResult(scan.ageDays),
  };
}

export function buildRedatingSteps({
  scan,
  menstrualAgeDays,
  differenceDays,
  limit,
  adopted,
}: DatingComparison): Step[] {
  return [
    {
      kind: 'formula',
      title: 'Diferença entre as datações',
      explanation: 'As duas idades no dia do exame, em dias.',
      formula: 'abs(menstrualAgeDays - scanAgeDays)',
      terms: {
        menstrualAgeDays: { symbol: 'DUM', value: menstrualAgeDays },
        scanAgeDays: { symbol: 'USG', value: scan.ageDays },
      },
      result: createDayResult(differenceDays),
    },
    {
      kind: 'table',
      title: 'Limite do ACOG',
      explanation: 'O ultrassom só substitui a DUM quando a diferença passa do limite.',
      cornerLabel: 'IG pela DUM no exame',
      columnLabels: ['Limite'],
      rows: REDATING_LIMITS.map(({ rangeText, limitDays }) => ({
        label: rangeText,
        cells: [formatDays(limitDays)],
      })),
      selectedRowIndex: REDATING_LIMITS.indexOf(limit),
      note:
        adopted === scan
          ? 'A diferença passa do limite: vale o ultrassom.'
          : 'A diferença não passa do limite: vale a DUM.',
    },
  ];
}

function buildDayCountStep(dating: Dating, referenceDate: Date, ageDays: number): Step {
  const title = 'Dias de gestação';
  const elapsedDays = ageDays - dating.ageDays;
  const note = `De ${formatDate(dating.date)} a ${formatDate(referenceDate)}: ${formatDays(elapsedDays)}.`;
  if (dating.source === 'lmp') {
    return { kind: 'text', title, explanation: 'Os dias corridos desde a DUM.', note };
  }
  return {
    kind: 'formula',
    title,
    explanation: 'A idade no exame mais os dias corridos desde então.',
    formula: 'scanAgeDays + elapsedDays',
    terms: {
      scanAgeDays: { symbol: 'USG', value: dating.ageDays },
      elapsedDays: { symbol: 'corridos', value: elapsedDays },
    },
    result: createDayResult(ageDays),
    note,
  };
}

export function buildAgeSteps(dating: Dating, referenceDate: Date): Step[] {
  const ageDays = calculateAgeDays(dating, referenceDate);
  const { completedWeeks, remainderDays } = splitAge(ageDays);
  return [
    buildDayCountStep(dating, referenceDate, ageDays),
    {
      kind: 'formula',
      title: 'Semanas completas',
      explanation: 'O resto da divisão por 7 fica em dias. Nunca se arredonda para cima.',
      formula: '(ageDays - remainderDays) / 7',
      terms: {
        ageDays: { symbol: 'dias', value: ageDays },
        remainderDays: { symbol: 'resto', value: remainderDays },
      },
      result: { value: completedWeeks, decimals: 0 },
      note: `Idade gestacional: ${formatAge(ageDays)}.`,
    },
    {
      kind: 'text',
      title: 'Data provável do parto',
      explanation: DUE_DATE_EXPLANATIONS[dating.source],
      note: `${formatDate(dating.date)} + ${formatDays(DUE_AGE_DAYS - dating.ageDays)} = ${formatDate(calculateDueDate(dating))}.`,
    },
  ];
}
