import { clampValue } from '@/domain/numbers/arithmetic';
import { DOSE_RULES } from '@/domain/resuscitation/dose-rules';
import { calculateDose, getDoseDecimals } from '@/domain/resuscitation/paediatric-doses';
import type { FormulaStep, Step, TableStep } from '@/domain/tool/steps';

import type { DosingWeight } from './dosing-weight';
import { COLOR_LABELS, formatLengthLimits, formatLimits, formatWeight } from './strings';
import { estimateWeightKg, type Zone, ZONES } from './zones';

const VISIBLE_ZONE_COUNT = 3;

function buildZoneStep(zone: Zone): TableStep {
  const zones = Object.values(ZONES);
  const firstIndex = clampValue(zones.indexOf(zone) - 1, 0, zones.length - VISIBLE_ZONE_COUNT);
  const visibleZones = zones.slice(firstIndex, firstIndex + VISIBLE_ZONE_COUNT);
  return {
    kind: 'table',
    title: 'Faixa da fita',
    explanation: 'O comprimento define a cor, e a cor define o peso e os equipamentos.',
    cornerLabel: 'cm',
    columnLabels: ['Cor', 'kg'],
    rows: visibleZones.map((visibleZone) => ({
      label: formatLengthLimits(visibleZone),
      cells: [COLOR_LABELS[visibleZone.color], formatLimits(visibleZone.weightRangeKg)],
    })),
    selectedRowIndex: visibleZones.indexOf(zone),
  };
}

function buildWeightStep(zone: Zone, { weightKg, source }: DosingWeight): FormulaStep {
  const [minKg, maxKg] = zone.weightRangeKg;
  return {
    kind: 'formula',
    title: 'Peso estimado',
    explanation: 'É o ponto médio da faixa. O peso medido, se informado, tem prioridade.',
    note:
      source === 'measured' ? `As doses usam o peso medido, ${formatWeight(weightKg)}.` : undefined,
    formula: '(minKg + maxKg) / 2',
    terms: { minKg: { symbol: 'menor', value: minKg }, maxKg: { symbol: 'maior', value: maxKg } },
    result: { value: estimateWeightKg(zone), decimals: 1, unit: 'kg' },
  };
}

function buildDoseFormula(
  doseId: 'adrenalineArrest' | 'amiodaroneArrestFirst' | 'defibrillationFirst',
  { weightKg, source }: DosingWeight,
): Omit<FormulaStep, 'title'> {
  const { perKg, maxDose, unit } = DOSE_RULES[doseId];
  const [value] = calculateDose(doseId, weightKg).amount;
  return {
    kind: 'formula',
    formula: `min(${perKg[0]} * weightKg, ${maxDose})`,
    terms: { weightKg: { symbol: 'peso', value: weightKg, isInput: source === 'measured' } },
    result: { value, decimals: getDoseDecimals(value, unit), unit },
  };
}

function buildAdrenalineVolumeStep(doseMg: number): FormulaStep {
  const { concentrationPerMl } = DOSE_RULES.adrenalineArrest;
  const volumeMl = doseMg / concentrationPerMl;
  return {
    kind: 'formula',
    title: 'Volume de adrenalina',
    explanation: 'A dose dividida pela concentração da solução já diluída, em mg/mL.',
    formula: `doseMg / ${concentrationPerMl}`,
    terms: { doseMg: { symbol: 'dose', value: doseMg } },
    result: { value: volumeMl, decimals: getDoseDecimals(volumeMl, 'mL'), unit: 'mL' },
  };
}

export function buildTapeSteps(zone: Zone, weight: DosingWeight): Step[] {
  const adrenalineFormula = buildDoseFormula('adrenalineArrest', weight);
  return [
    buildZoneStep(zone),
    buildWeightStep(zone, weight),
    {
      ...adrenalineFormula,
      title: 'Dose de adrenalina',
      explanation: 'A dose por kg vezes o peso, sem passar da dose máxima.',
    },
    buildAdrenalineVolumeStep(adrenalineFormula.result.value),
    {
      ...buildDoseFormula('amiodaroneArrestFirst', weight),
      title: 'Dose de amiodarona',
      explanation: 'Cada medicamento segue a mesma conta, com seus limites e sua concentração.',
    },
    {
      ...buildDoseFormula('defibrillationFirst', weight),
      title: 'Carga do 1º choque',
      explanation: 'Arredondada para o joule mais próximo.',
    },
  ];
}
