import type { RangeBand } from '@/domain/tool/bands';
import type { Sex } from '@/domain/tool/common-inputs';

function buildBands(prolongedMs: number): RangeBand[] {
  return [
    { min: -Infinity, label: 'QT curto', severity: 'warning', rangeText: '≤ 360' },
    {
      min: 360,
      excludesMin: true,
      label: 'Normal',
      severity: 'normal',
      rangeText: `361 a ${prolongedMs - 1}`,
    },
    {
      min: prolongedMs,
      label: 'Prolongado',
      severity: 'warning',
      rangeText: `${prolongedMs} a 499`,
      description: 'A partir de 450\u00A0ms no homem e de 460\u00A0ms na mulher.',
    },
    {
      min: 500,
      label: 'Alto risco de torsades',
      severity: 'critical',
      rangeText: '≥ 500',
      description: 'Reveja medicamentos, potássio, magnésio e cálcio.',
    },
  ];
}

/** AHA/ACCF/HRS, 2009. */
export const QTC_BANDS: Record<Sex, RangeBand[]> = {
  male: buildBands(450),
  female: buildBands(460),
};
