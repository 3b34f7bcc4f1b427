import { formatQuantity } from '@/domain/numbers/format-number';
import type { Addend, FormulaStep, StepResult, SumStep } from '@/domain/tool/steps';

import type { BurnedArea } from './area';
import { getRateDecimals } from './fluid-details';
import {
  calculateMaintenanceMlPerDay,
  type FluidPlan,
  isSmallChild,
  splitMaintenanceWeight,
} from './fluids';
import { type Burn, roundPercent } from './severity';
import { DEPTH_LABELS, describeFraction, describeRegion } from './strings';

function listAreaAddends(area: BurnedArea): Addend[] {
  if (area.parts.length === 0) return [{ label: 'SCQ informada', value: area.tbsaPercent }];
  return area.parts.map(({ region, depth, fraction, regionPercent, burnedPercent }) => ({
    label: describeRegion(region),
    detail: `${DEPTH_LABELS[depth]} · ${describeFraction(fraction)} × ${formatQuantity(regionPercent, '%', 2)}`,
    value: burnedPercent,
  }));
}

export function buildAreaStep(area: BurnedArea): SumStep {
  return {
    kind: 'sum',
    title: 'Superfície corporal queimada',
    explanation:
      'No diagrama, cada região vale a fração queimada × o seu percentual na tabela de Lund-Browder para a idade.',
    addends: listAreaAddends(area),
    result: { value: area.tbsaPercent, decimals: 1, unit: '%' },
    note:
      roundPercent(area.tbsaPercent) === area.tbsaPercent
        ? undefined
        : `A reposição usa o total sem arredondar, ${formatQuantity(area.tbsaPercent, '%', 4)}.`,
  };
}

function createVolumeResult(volumeMl: number): StepResult {
  return { value: volumeMl, decimals: 0, unit: 'mL' };
}

function createRateResult(mlPerHour: number): StepResult {
  return { value: mlPerHour, decimals: getRateDecimals(mlPerHour), unit: 'mL/h' };
}

function buildMaintenanceStep(weightKg: number): FormulaStep {
  const [firstTierKg, secondTierKg, thirdTierKg] = splitMaintenanceWeight(weightKg);
  return {
    kind: 'formula',
    title: 'Soro de manutenção (Holliday-Segar)',
    explanation: 'P1 são os primeiros 10\u00A0kg; P2, os 10\u00A0kg seguintes; P3, o restante.',
    formula: '100 * firstTierKg + 50 * secondTierKg + 20 * thirdTierKg',
    terms: {
      firstTierKg: { symbol: 'P1', value: firstTierKg },
      secondTierKg: { symbol: 'P2', value: secondTierKg },
      thirdTierKg: { symbol: 'P3', value: thirdTierKg },
    },
    result: { value: calculateMaintenanceMlPerDay(weightKg), decimals: 0, unit: 'mL/dia' },
  };
}

export function buildFluidSteps({ ageColumn }: Burn, plan: FluidPlan): FormulaStep[] {
  const terms = {
    coefficient: { symbol: 'coeficiente', value: plan.coefficientMlPerKgPerPercent },
    weightKg: { symbol: 'peso', value: plan.weightKg, isInput: true },
    tbsaPercent: { symbol: 'SCQ', value: plan.tbsaPercent },
    totalMl: { symbol: 'volume', value: plan.totalMl },
    halfMl: { symbol: 'metade', value: plan.halfMl },
    fluidGivenMl: { symbol: 'infundido', value: plan.fluidGivenMl, isInput: true },
    timeSinceBurnHours: { symbol: 'horas', value: plan.timeSinceBurnHours, isInput: true },
  };
  const steps: FormulaStep[] = [];
  function addStep(title: string, formula: string, result: StepResult): void {
    steps.push({ kind: 'formula', title, formula, terms, result });
  }

  addStep(
    'Volume em 24 h',
    'coefficient * weightKg * tbsaPercent',
    createVolumeResult(plan.totalMl),
  );
  addStep('Metade para cada fase', 'totalMl / 2', createVolumeResult(plan.halfMl));
  if (plan.stage === 'firstPhase') {
    addStep(
      'Vazão até 8 h da queimadura',
      '(halfMl - fluidGivenMl) / (8 - timeSinceBurnHours)',
      createRateResult(plan.firstPhaseMlPerHour),
    );
  }
  if (plan.stage === 'firstPhaseLate') {
    addStep('Vazão nominal da 1ª metade', 'halfMl / 8', createRateResult(plan.firstPhaseMlPerHour));
    addStep(
      'Falta da 1ª metade',
      'halfMl - fluidGivenMl',
      createVolumeResult(plan.firstPhaseRemainingMl),
    );
  }
  if (plan.stage !== 'untimed' && plan.stage !== 'expired' && plan.totalRemainingMl > 0) {
    addStep('Vazão de 8 a 24 h', 'halfMl / 16', createRateResult(plan.secondPhaseMlPerHour));
  }
  if (plan.stage === 'firstPhaseGiven' || plan.stage === 'secondPhase') {
    addStep(
      'Falta do volume de 24 h',
      'max(0, totalMl - fluidGivenMl)',
      createVolumeResult(plan.totalRemainingMl),
    );
  }
  if (isSmallChild(ageColumn, plan.weightKg)) steps.push(buildMaintenanceStep(plan.weightKg));
  return steps;
}
