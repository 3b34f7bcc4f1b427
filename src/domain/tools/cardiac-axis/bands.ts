import type { RangeBand } from '@/domain/tool/bands';

export const AXIS_BANDS: readonly RangeBand[] = [
  {
    min: -180,
    label: 'Desvio extremo',
    severity: 'critical',
    rangeText: '−179° a −91°',
    description: 'Ritmo ventricular, marca-passo, hipercalemia ou troca de eletrodos.',
  },
  {
    min: -90,
    label: 'Desvio para a esquerda',
    shortLabel: 'Desvio à esquerda',
    severity: 'warning',
    rangeText: '−90° a −31°',
    description: 'Bloqueio divisional anterossuperior, infarto inferior ou sobrecarga de VE.',
  },
  { min: -30, label: 'Normal', severity: 'normal', rangeText: '−30° a +90°' },
  {
    min: 90,
    excludesMin: true,
    label: 'Desvio para a direita',
    shortLabel: 'Desvio à direita',
    severity: 'warning',
    rangeText: '+91° a +180°',
    description: 'Sobrecarga de VD, TEP, infarto lateral ou bloqueio divisional posteroinferior.',
  },
];
