import type { RangeBand } from '@/domain/tool/bands';

interface BmiReference {
  name: string;
  bands: readonly RangeBand[];
  /** The lowest and highest displayed BMI of "Eutrofia". */
  normalRangeKgM2: readonly [number, number];
}

export const BMI_REFERENCES: Record<'adult' | 'elderly', BmiReference> = {
  adult: {
    name: 'Adulto, OMS',
    normalRangeKgM2: [18.5, 24.9],
    bands: [
      { min: 0, label: 'Baixo peso', severity: 'warning', rangeText: '< 18,5' },
      { min: 18.5, label: 'Eutrofia', severity: 'normal', rangeText: '18,5 a 24,9' },
      { min: 25, label: 'Sobrepeso', severity: 'warning', rangeText: '25,0 a 29,9' },
      { min: 30, label: 'Obesidade grau I', severity: 'critical', rangeText: '30,0 a 34,9' },
      { min: 35, label: 'Obesidade grau II', severity: 'critical', rangeText: '35,0 a 39,9' },
      { min: 40, label: 'Obesidade grau III', severity: 'critical', rangeText: '≥ 40,0' },
    ],
  },
  elderly: {
    name: 'Idoso, SISVAN',
    normalRangeKgM2: [22.1, 26.9],
    bands: [
      { min: 0, label: 'Baixo peso', severity: 'warning', rangeText: '≤ 22,0' },
      {
        min: 22,
        excludesMin: true,
        label: 'Eutrofia',
        severity: 'normal',
        rangeText: '22,1 a 26,9',
      },
      { min: 27, label: 'Sobrepeso', severity: 'warning', rangeText: '≥ 27,0' },
    ],
  },
};
