import { formatQuantity } from '@/domain/numbers/format-number';
import type { Band } from '@/domain/tool/bands';
import type { ToolGuide } from '@/domain/tool/definition';

import type { RiskGroup, Treatment } from './calculation';

interface TreatmentStrings {
  name: string;
  abbreviation: string;
  /** Fits the result card's summary. */
  thresholdName: string;
  advice: string;
}

export const TREATMENT_STRINGS: Record<Treatment, TreatmentStrings> = {
  phototherapy: {
    name: 'Fototerapia',
    abbreviation: 'FT',
    thresholdName: 'limiar de fototerapia',
    advice:
      'Fototerapia intensiva indicada. Repita a bilirrubina sérica em até 12\u00A0h do início.',
  },
  escalation: {
    name: 'Escalonamento',
    abbreviation: 'ESC',
    thresholdName: 'limiar de escalonamento',
    advice:
      'Emergência: fototerapia intensiva, hidratação venosa e UTI neonatal apta à exsanguineotransfusão. Repita a bilirrubina sérica ao menos a cada 2\u00A0h.',
  },
  exchange: {
    name: 'Exsanguineotransfusão',
    abbreviation: 'EXT',
    thresholdName: 'limiar de exsanguíneo',
    advice:
      'Exsanguineotransfusão urgente. Enquanto é preparada, mantenha fototerapia intensiva e hidratação venosa em UTI neonatal.',
  },
};

export const BANDS_BY_LEVEL = {
  belowThreshold: {
    label: 'Abaixo do limiar de fototerapia',
    shortLabel: 'Abaixo do limiar',
    severity: 'normal',
    rangeText: '< FT',
  },
  belowWithCaution: {
    label: 'Abaixo do limiar, com alerta',
    shortLabel: 'Abaixo, com alerta',
    severity: 'warning',
    rangeText: '< FT',
    description:
      'A menos de 2\u00A0mg/dL do limiar, antes de 24\u00A0h de vida, subindo apesar da fototerapia ou à espera da confirmação sérica.',
  },
  phototherapy: {
    label: 'Fototerapia indicada',
    shortLabel: 'Fototerapia',
    severity: 'warning',
    rangeText: '≥ FT',
  },
  escalation: {
    label: 'Escalonamento do cuidado',
    shortLabel: 'Escalonar cuidado',
    severity: 'critical',
    rangeText: '≥ ESC',
    description: 'Começa 2\u00A0mg/dL abaixo do limiar de exsanguineotransfusão.',
  },
  exchange: {
    label: 'Exsanguineotransfusão',
    shortLabel: 'Exsanguíneo',
    severity: 'critical',
    rangeText: '≥ EXT',
    description: 'Também com sinais de encefalopatia, qualquer que seja a bilirrubina.',
  },
} satisfies Record<string, Band>;

export function formatHours(ageHours: number): string {
  return formatQuantity(ageHours, 'h');
}

export function describeRiskGroup(riskGroup: RiskGroup): string {
  const { gestationalAgeWeeks, hasNeurotoxicityRiskFactor, isRisingDespitePhototherapy } =
    riskGroup;
  return [
    `${gestationalAgeWeeks >= 40 ? '≥\u00A0' : ''}${gestationalAgeWeeks}\u00A0semanas`,
    hasNeurotoxicityRiskFactor ? 'com fator de risco' : 'sem fator de risco',
    ...(isRisingDespitePhototherapy ? ['subindo apesar da fototerapia'] : []),
  ].join(' · ');
}

export const PHOTOTHERAPY_STRINGS = {
  bilirubin: 'Bilirrubina',
  threshold: 'Limiar',
  ageAxis: 'Horas de vida',
  hours: 'horas',
  coveredHours: '1 a 336',
  sampleBeforeBirth: 'A coleta é anterior ao nascimento.',
  futureTime: 'A hora não pode estar no futuro.',
  under35Weeks: 'Não há limiar: as curvas da AAP só valem a partir de 35\u00A0semanas.',
  outsideHours: 'Não há limiar: as curvas da AAP vão de 1 a 336\u00A0horas de vida.',
  encephalopathyTitle: 'Sinais de encefalopatia',
  encephalopathyValue: 'Urgência',
  encephalopathySummary: 'Encefalopatia: exsanguineotransfusão urgente',
  encephalopathyIsUrgent: 'Encefalopatia é uma emergência.',
  encephalopathy:
    'Sinais de encefalopatia bilirrubínica aguda indicam exsanguineotransfusão urgente, qualquer que seja a bilirrubina.',
  earlyJaundice:
    'Icterícia antes de 24\u00A0h de vida exige investigação, sobretudo de hemólise, mesmo abaixo do limiar. Nessa idade, os limiares de exsanguineotransfusão são incertos.',
  confirmInSerum:
    'Confirme com a bilirrubina sérica, que decide o tratamento. A transcutânea só basta se for menor que 15\u00A0mg/dL e ficar mais de 3\u00A0mg/dL abaixo do limiar.',
  confirmAfterPhototherapy:
    'Confirme com a bilirrubina sérica: a transcutânea não é confiável durante a fototerapia nem logo depois dela.',
  rising:
    'Bilirrubina subindo apesar da fototerapia sugere hemólise. Vale a curva de exsanguineotransfusão mais baixa, a de quem tem fator de risco.',
  stopCriterion:
    'Estar abaixo do limiar atual não basta para suspender a fototerapia: a bilirrubina deve cair ao menos 2\u00A0mg/dL abaixo do limiar da hora em que ela começou.',
  lookupStep: 'Limiares da tabela',
  lookupExplanation:
    'As semanas e os fatores de risco escolhem as curvas de fototerapia (FT) e de exsanguineotransfusão (EXT). As horas completas escolhem a linha.',
  escalationStep: 'Limiar de escalonamento (ESC)',
  difference: 'Distância do limiar',
  differenceExplanation: 'O tratamento é indicado no limiar ou acima dele.',
  atThreshold: 'Bilirrubina no limiar',
  sides: { below: 'Abaixo do', at: 'No', above: 'Acima do' },
  describeMargin: (marginText: string, isAbove: boolean): string =>
    `A medida está ${marginText} ${isAbove ? 'acima' : 'abaixo'}`,
  describeUnconfirmed: (thresholdText: string): string =>
    `Confirme com a sérica · limiar ${thresholdText}`,
  describeThresholds: (ageText: string): string => `Limiares com ${ageText} (AAP 2022)`,
  describeTable: (riskGroupText: string): string => `Em mg/dL · ${riskGroupText}.`,
};

export const PHOTOTHERAPY_GUIDE: ToolGuide = {
  interpretation: 'Use a bilirrubina total, sem descontar a fração direta.',
  whenToUse: [
    'Em recém-nascidos de 35\u00A0semanas ou mais, da 1ª hora ao 14º dia de vida.',
    'Para indicar o tratamento da icterícia, ou programar a próxima dosagem de quem não foi tratado.',
  ],
  limitations: [
    'Antes de 35\u00A0semanas, use o protocolo de prematuros do seu serviço.',
    'A prematuridade já está na curva de cada semana. Sozinha, ela não seleciona as curvas com fator de risco.',
    'Uma dosagem isolada não mostra a velocidade de subida, que sugere hemólise a partir de 0,3\u00A0mg/dL por hora no primeiro dia e de 0,2 depois.',
    'A bilirrubina transcutânea serve para triagem. O tratamento é decidido pela sérica.',
    'A diretriz foi feita para países de muitos recursos. O protocolo do seu serviço pode tratar mais cedo.',
  ],
  references: ['Kemper AR et al. Pediatrics 2022;150:e2022058859.'],
};
