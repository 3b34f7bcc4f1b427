import { formatQuantity } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import type { ToolGuide } from '@/domain/tool/definition';
import { formatDays } from '@/domain/tools/gestational-age/strings';

import { MONTHS_PER_YEAR } from './age';
import { DAYS_PER_MONTH, type Indicator } from './calculation';

export const INDICATOR_LABELS: Record<Indicator, string> = {
  weightForAge: 'Peso para a idade',
  lengthHeightForAge: 'Estatura para a idade',
  bmiForAge: 'IMC para a idade',
  weightForLengthHeight: 'Peso para a estatura',
  headCircumferenceForAge: 'PC para a idade',
};

export const MEASUREMENT_LABELS: Record<Indicator, string> = {
  weightForAge: 'Peso',
  lengthHeightForAge: 'Estatura',
  bmiForAge: 'IMC',
  weightForLengthHeight: 'Peso',
  headCircumferenceForAge: 'PC',
};

/** Formats an age in days up to 3 months, in months up to 2 years, then in years and months. */
export function formatAge(ageDays: number): string {
  const months = roundTo(ageDays / DAYS_PER_MONTH, 1);
  if (months < 3) return formatDays(Math.round(ageDays));
  if (months < 2 * MONTHS_PER_YEAR) return formatQuantity(months, 'meses', 1);
  const years = Math.floor(months / MONTHS_PER_YEAR);
  const extraMonths = Math.floor(months % MONTHS_PER_YEAR);
  if (extraMonths === 0) return formatQuantity(years, 'anos');
  // With spaces before the units, "3 a 4 m" would read as "3 to 4 months".
  return `${years}a\u00A0${extraMonths}m`;
}

const OUT_OF_RANGE = 'Fora da faixa da referência';

export const GROWTH_STRINGS = {
  resultTitle: 'Crescimento',
  zScoreUnit: 'escore z',
  length: 'Comprimento',
  height: 'Altura',
  ageInMonths: 'Idade (meses)',
  ageInYears: 'Idade (anos)',
  otherIndicators: 'Com as mesmas medidas',
  measuredBeforeBirth: 'A data da medição é anterior à do nascimento.',
  tooManyMonths: 'Com os anos preenchidos, os meses vão de 0 a 11.',
  tooManyDays: 'Com anos ou meses preenchidos, os dias vão de 0 a 30.',
  totalMonths: 'Meses completos',
  extraMonths: 'Além dos anos: 0 a 11',
  daysRequired: 'Obrigatório no 1º\u00A0ano',
  daysMissing: 'Antes de 12\u00A0meses, informe também os dias',
  beforeTerm:
    'A idade corrigida ainda não chegou a 40\u00A0semanas, onde começam as curvas da OMS.',
  openFenton: 'Abrir curvas de Fenton',
  useBmi: 'Usar IMC para a idade',
  beyondFiveYears: `${OUT_OF_RANGE}: este indicador vai até os 5\u00A0anos.`,
  beyondNineteenYears: `${OUT_OF_RANGE}: as curvas da OMS vão até os 19\u00A0anos.`,
  beyondLengthRange: `${OUT_OF_RANGE}: antes dos 2\u00A0anos, a tabela vai de 45 a 110\u00A0cm.`,
  beyondHeightRange: `${OUT_OF_RANGE}: dos 2 aos 5\u00A0anos, a tabela vai de 65 a 120\u00A0cm.`,
  implausibleSummary: 'Valor improvável: confira medidas e idade',
  implausiblePosition:
    'Uma medida em pé antes dos 9\u00A0meses é improvável. A estatura foi usada sem o ajuste de 0,7\u00A0cm.',
  correctionExpired:
    'A idade não foi corrigida: a correção vale até os 2\u00A0anos, ou até os 3 para quem nasceu antes de 28\u00A0semanas.',
  describeImplausible: (indicator: string, minText: string, maxText: string): string =>
    `${indicator}: a OMS considera improvável um escore z fora de ${minText} a ${maxText}. Confira as medidas, as unidades e a idade.`,
  describeSummary: (percentileText: string, medianText: string): string =>
    `Percentil ${percentileText} · mediana ${medianText}`,
  describeBmiSummary: (percentileText: string, bmiText: string): string =>
    `Percentil ${percentileText} · IMC ${bmiText}`,
  describeDetail: (measurementText: string, percentileText: string): string =>
    `${measurementText} · percentil ${percentileText}`,
  describeCorrectedAge: (ageText: string): string => `Corrigida: ${ageText}`,
  describeCorrectedVariant: (ageText: string): string => `${ageText} corrig.`,
};

export const STEP_STRINGS = {
  age: 'Idade em dias',
  typedAgeExplanation: 'Para a OMS, um mês tem 30,4375\u00A0dias.',
  datedAgeExplanation: 'Dias corridos do nascimento à medição.',
  months: 'Idade em meses',
  monthsExplanation: 'A partir dos 5\u00A0anos, vale a referência da OMS de 2007, que é mensal.',
  correctedAge: 'Idade corrigida',
  correctedAgeExplanation: 'Desconta os dias que faltaram para 40\u00A0semanas.',
  position: 'Ajuste da posição',
  positionExplanation:
    'As tabelas supõem a criança deitada antes dos 2\u00A0anos e em pé depois. Deitada, ela mede 0,7\u00A0cm a mais.',
  symbols: { years: 'anos', months: 'meses', weeks: 'semanas', days: 'dias', age: 'idade' },
  describeInterval: (birthText: string, measurementText: string, daysText: string): string =>
    `De ${birthText} a ${measurementText}: ${daysText}.`,
};

export const GROWTH_GUIDE: ToolGuide = {
  interpretation:
    'Classificação do Ministério da Saúde. Aos 5\u00A0anos, as faixas de IMC acima de +1 mudam de nome.',
  whenToUse: [
    'Para situar peso, estatura, IMC e perímetro cefálico (PC) entre crianças do mesmo sexo e idade.',
    'Estatura e IMC vão até os 19\u00A0anos. Peso, peso para a estatura e PC vão até os 5.',
    'Em prematuros, use a idade corrigida. Antes de 40\u00A0semanas, use as curvas de Fenton.',
  ],
  limitations: [
    'Um ponto isolado diz menos que a trajetória de medidas sucessivas.',
    'Sem a posição informada, supõe-se a criança deitada antes dos 2\u00A0anos e em pé depois.',
    'Com edema, os indicadores que usam o peso não são válidos.',
    'A Caderneta classifica o PC até os 2\u00A0anos. Aqui, os mesmos limites seguem até os 5.',
  ],
  references: [
    'Organização Mundial da Saúde. WHO Child Growth Standards: methods and development, 2006 e 2007.',
    'de Onis M et al. Bull World Health Organ 2007;85:660-7.',
    'Ministério da Saúde. Norma Técnica do SISVAN, 2011.',
    'Ministério da Saúde. Caderneta da Criança, 2ª ed., 2020.',
  ],
};
