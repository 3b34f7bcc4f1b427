import type { RangeBand } from '@/domain/tool/bands';

interface KdigoBand extends RangeBand {
  category: string;
}

const CATEGORIES = [
  {
    category: 'G5',
    min: 0,
    rangeText: '< 15',
    description: 'Falência renal',
    severity: 'critical',
  },
  {
    category: 'G4',
    min: 15,
    rangeText: '15 a 29',
    description: 'Gravemente diminuída',
    severity: 'critical',
  },
  {
    category: 'G3b',
    min: 30,
    rangeText: '30 a 44',
    description: 'Moderada a gravemente diminuída',
    severity: 'warning',
  },
  {
    category: 'G3a',
    min: 45,
    rangeText: '45 a 59',
    description: 'Leve a moderadamente diminuída',
    severity: 'warning',
  },
  {
    category: 'G2',
    min: 60,
    rangeText: '60 a 89',
    description: 'Levemente diminuída',
    severity: 'normal',
  },
  { category: 'G1', min: 90, rangeText: '≥ 90', description: 'Normal ou alta', severity: 'normal' },
] as const;

export const KDIGO_BANDS: readonly KdigoBand[] = CATEGORIES.map((band) => ({
  ...band,
  label: `KDIGO ${band.category}`,
}));
