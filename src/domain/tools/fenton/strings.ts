import { formatQuantity } from '@/domain/numbers/format-number';
import type { RangeBand } from '@/domain/tool/bands';
import type { ToolGuide } from '@/domain/tool/definition';

export function formatWeeks(completedWeeks: number, days: number | undefined): string {
  const weeksText = formatQuantity(completedWeeks, 'sem');
  return days === undefined ? weeksText : `${weeksText} ${formatQuantity(days, 'd')}`;
}

export const SIZE_BANDS: RangeBand[] = [
  {
    min: 0,
    label: 'Pequeno para a idade gestacional (PIG)',
    shortLabel: 'PIG',
    severity: 'warning',
    rangeText: '< P10',
  },
  {
    min: 10,
    label: 'Adequado para a idade gestacional (AIG)',
    shortLabel: 'AIG',
    severity: 'normal',
    rangeText: 'P10 a P90',
  },
  {
    min: 90,
    excludesMin: true,
    label: 'Grande para a idade gestacional (GIG)',
    shortLabel: 'GIG',
    severity: 'warning',
    rangeText: '> P90',
  },
];

export const FENTON_STRINGS = {
  resultTitle: 'Percentil do peso',
  percentileUnit: 'percentil',
  ageAxis: 'Idade gestacional (semanas)',
  otherMeasures: 'Outras medidas',
  beyondLastWeek: 'Fora da faixa da referência: as curvas terminam em 50\u00A0semanas exatas.',
  openGrowth: 'Abrir curvas da OMS',
  beforeFirstWeek: 'Esta curva começa em 23\u00A0semanas',
  midWeek: 'Sem os dias, vale o meio da semana completa.',
  ageStep: 'Idade em semanas',
  weeks: 'semanas',
  days: 'dias',
  approximateAtTerm:
    'PIG, AIG e GIG descrevem o peso ao nascer. A partir de 37\u00A0semanas, a classificação é aproximada, pois as curvas foram suavizadas para se unirem às da OMS.',
  describeImplausible: (measure: string): string =>
    `${measure}: um escore z além de ±5 é improvável. Confira a medida e a idade gestacional.`,
  describeScore: (zScoreText: string, medianText: string): string =>
    `Escore z ${zScoreText} · mediana ${medianText}`,
  describeImplausibleScore: (zScoreText: string): string =>
    `Escore z ${zScoreText} · improvável, confira`,
};

export const FENTON_GUIDE: ToolGuide = {
  interpretation:
    'A classificação vale para o peso ao nascer. Depois, acompanhe a trajetória do escore z.',
  whenToUse: [
    'Para classificar o peso ao nascer pela idade gestacional.',
    'Para acompanhar prematuros até 50\u00A0semanas. Nesse caso, digite a idade pós-menstrual: a gestacional somada ao tempo de vida.',
  ],
  limitations: [
    'Um erro na idade gestacional muda o percentil. Informe os dias sempre que os souber.',
    'A tabela é semanal, e os dias são interpolados. O escore z pode diferir em alguns centésimos do da tabela diária dos autores.',
    'As curvas de comprimento e de perímetro cefálico começam em 23\u00A0semanas.',
    'Esta é a edição de 2013. A de 2025 não está incluída.',
  ],
  references: [
    'Fenton TR, Kim JH. BMC Pediatr 2013;13:59.',
    'Fenton 2013 Preterm Growth Chart. University of Calgary.',
  ],
};
