import type { AgeColumn } from '@/data/burns/body-tables';
import type { Notice } from '@/domain/tool/result';

import { isChildColumn } from './area';
import type { FluidPlan, FluidStage } from './fluids';
import { type Burn, getAreaLimitPercent, roundPercent } from './severity';

/** AWMF 2024 advises against starting a child above this rate. */
const CHILD_MAX_START_ML_PER_KG_PER_HOUR = 10;

/** Wide limits that only catch a typing slip or the wrong age column. They are not growth norms. */
const PLAUSIBLE_WEIGHT_KG: Record<AgeColumn, [min: number, max: number]> = {
  0: [1, 15],
  1: [5, 35],
  5: [10, 70],
  10: [18, 130],
  15: [25, 180],
  adult: [30, 200],
};

const MIN_PLAUSIBLE_FLUID_ML = 10;

const STAGE_WARNINGS: Partial<Record<FluidStage, string>> = {
  firstPhaseLate:
    'Resta pouco tempo para a 1ª metade, e a vazão mostrada é a nominal. Não compense o atraso de uma vez: ajuste pela diurese.',
  firstPhaseGiven: 'A 1ª metade já foi infundida. Siga ajustando a vazão pela diurese.',
  secondPhase:
    'As primeiras 8\u00A0h já passaram, e a vazão mostrada é a nominal. Não compense um atraso de uma vez: ajuste pela diurese.',
  expired:
    'A fórmula cobre só as primeiras 24\u00A0h. Guie a reposição pela diurese e pela clínica.',
};

export const MISSING_COEFFICIENT_NOTICE: Notice = {
  severity: 'neutral',
  text: 'O ATLS/ABLS usa 2\u00A0mL a partir de 14\u00A0anos, 3\u00A0mL antes disso e 4\u00A0mL na queimadura elétrica. Responda acima para ver o volume.',
};

export function buildFluidNotices({ ageColumn, area }: Burn, plan: FluidPlan): Notice[] {
  const notices: Notice[] = [];
  const [minWeightKg, maxWeightKg] = PLAUSIBLE_WEIGHT_KG[ageColumn];
  if (plan.weightKg < minWeightKg || plan.weightKg > maxWeightKg) {
    notices.push({
      severity: 'warning',
      text: 'Peso incomum para a faixa etária. Confira o peso e a idade.',
    });
  }

  if (plan.fluidGivenMl > 0 && plan.fluidGivenMl < MIN_PLAUSIBLE_FLUID_ML) {
    notices.push({
      severity: 'warning',
      text: 'O volume já infundido é em mL, não em litros: 2\u00A0L são 2.000\u00A0mL.',
    });
  }

  const isTotalGiven = plan.totalRemainingMl === 0 && plan.stage !== 'expired';
  const stageWarning = isTotalGiven
    ? 'O volume de 24\u00A0h já foi infundido. Guie a reposição pela diurese.'
    : STAGE_WARNINGS[plan.stage];
  if (stageWarning) notices.push({ severity: 'warning', text: stageWarning });

  const showsStartRate = plan.stage === 'firstPhase' || plan.stage === 'firstPhaseLate';
  const startMlPerKgPerHour = plan.firstPhaseMlPerHour / plan.weightKg;
  if (
    showsStartRate &&
    isChildColumn(ageColumn) &&
    startMlPerKgPerHour > CHILD_MAX_START_ML_PER_KG_PER_HOUR
  ) {
    notices.push({
      severity: 'warning',
      text: 'A vazão inicial passa de 10\u00A0mL/kg/h, o que a diretriz pediátrica alemã (AWMF 2024) desaconselha.',
    });
  }

  const thresholdPercent = getAreaLimitPercent(ageColumn);
  if (roundPercent(area.tbsaPercent) < thresholdPercent) {
    notices.push({
      severity: 'neutral',
      text: `Nesta idade, a reposição por fórmula costuma começar com ${thresholdPercent}% de SCQ. O volume serve só de referência.`,
    });
  }
  return notices;
}
