import type { Range } from '@/domain/resuscitation/dose-rules';
import { type Classification, classifyValue } from '@/domain/tool/bands';

export const VITAL_SIGNS = ['heart', 'breathing'] as const;

export type VitalSign = (typeof VITAL_SIGNS)[number];

/** From the oldest to the youngest. */
export const AGE_GROUPS = [
  'adult',
  'adolescent',
  'schoolAge',
  'preschool',
  'toddler',
  'infant',
  'neonate',
] as const;

export type AgeGroup = (typeof AGE_GROUPS)[number];

interface NormalRanges {
  heartAwake: Range;
  heartAsleep?: Range;
  breathing: Range;
}

/** Per minute, at rest. Sources: docs/clinical/paediatric-emergency.md. */
const NORMAL_RANGES: Record<AgeGroup, NormalRanges> = {
  neonate: { heartAwake: [100, 205], heartAsleep: [90, 160], breathing: [30, 60] },
  infant: { heartAwake: [100, 190], heartAsleep: [90, 160], breathing: [30, 53] },
  toddler: { heartAwake: [98, 140], heartAsleep: [80, 120], breathing: [22, 37] },
  preschool: { heartAwake: [80, 120], heartAsleep: [65, 100], breathing: [20, 28] },
  schoolAge: { heartAwake: [75, 118], heartAsleep: [58, 90], breathing: [18, 25] },
  adolescent: { heartAwake: [60, 100], heartAsleep: [50, 90], breathing: [12, 20] },
  adult: { heartAwake: [60, 100], breathing: [12, 20] },
};

export function hasSleepRange(sign: VitalSign, ageGroup: AgeGroup): boolean {
  return sign === 'heart' && NORMAL_RANGES[ageGroup].heartAsleep !== undefined;
}

export function getNormalRange(sign: VitalSign, ageGroup: AgeGroup, isAsleep: boolean): Range {
  const { heartAwake, heartAsleep, breathing } = NORMAL_RANGES[ageGroup];
  if (sign === 'breathing') return breathing;
  return isAsleep && heartAsleep ? heartAsleep : heartAwake;
}

export function classifyRate(ratePerMinute: number, [min, max]: Range): Classification {
  return classifyValue(
    [
      { min: 0, label: 'Abaixo do normal', severity: 'warning', rangeText: `< ${min}` },
      { min, label: 'Normal', severity: 'normal', rangeText: `${min} a ${max}` },
      {
        min: max,
        excludesMin: true,
        label: 'Acima do normal',
        severity: 'warning',
        rangeText: `> ${max}`,
      },
    ],
    ratePerMinute,
  );
}
