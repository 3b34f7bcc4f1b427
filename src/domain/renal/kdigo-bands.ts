import type { RangeBand } from '@/domain/tool/bands';

interface KdigoBand extends RangeBand {
  category: string;
}

const CATEGORIES = [
  {
    category: 'G5',
    min: 0,
    rangeText: '< 15',
    name: 'Falência renal',
    shortName: 'Falência',
    severity: 'critical',
  },
  {
    category: 'G4',
    min: 15,
    rangeText: '15 a 29',
    name: 'Gravemente diminuída',
    shortName: 'Grave',
    severity: 'critical',
  },
  {
    category: 'G3b',
    min: 30,
    rangeText: '30 a 44',
    name: 'Moderada a gravemente diminuída',
    shortName: 'Moderada a grave',
    severity: 'warning',
  },
  {
    category: 'G3a',
    min: 45,
    rangeText: '45 a 59',
    name: 'Leve a moderadamente diminuída',
    shortName: 'Leve a moderada',
    severity: 'warning',
  },
  {
    category: 'G2',
    min: 60,
    rangeText: '60 a 89',
    name: 'Levemente diminuída',
    shortName: 'Leve',
    severity: 'normal',
  },
  {
    category: 'G1',
    min: 90,
    rangeText: '≥ 90',
    name: 'Normal ou alta',
    shortName: 'Normal',
    severity: 'normal',
  },
] as const;

export const KDIGO_BANDS: readonly KdigoBand[] = CATEGORIES.map(({ name, shortName, ...band }) => ({
  ...band,
  label: `${band.category} · ${name}`,
  shortLabel: `${band.category} · ${shortName}`,
}));
