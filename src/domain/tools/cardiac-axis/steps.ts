import type { Step } from '@/domain/tool/steps';

import { type AngleRange, type Polarity, scaleAvf } from './calculation';
import { formatAngleRange } from './strings';

const LEAD_I_NOTES: Record<Polarity, string> = {
  positive: 'Positivo: o eixo aponta para a esquerda.',
  isoelectric: 'Isoelétrico: o eixo é perpendicular a DI.',
  negative: 'Negativo: o eixo aponta para a direita.',
};

const LEAD_AVF_NOTES: Record<Polarity, string> = {
  positive: 'Positivo: o eixo aponta para baixo.',
  isoelectric: 'Isoelétrico: o eixo é perpendicular a aVF.',
  negative: 'Negativo: o eixo aponta para cima.',
};

export function buildQuadrantSteps(leadI: Polarity, leadAvf: Polarity, range: AngleRange): Step[] {
  return [
    {
      kind: 'text',
      title: 'DI: esquerda ou direita',
      explanation:
        'O QRS é positivo quando o eixo aponta para a derivação. DI fica em 0°, à esquerda do paciente.',
      note: LEAD_I_NOTES[leadI],
    },
    {
      kind: 'text',
      title: 'aVF: para baixo ou para cima',
      explanation: 'aVF fica em +90°, na direção dos pés.',
      note: LEAD_AVF_NOTES[leadAvf],
    },
    {
      kind: 'text',
      title: 'Onde as direções se encontram',
      explanation:
        'Entre 0° e −90°, DII decide: só é negativo além de −30°, no desvio para a esquerda.',
      note: `Eixo: ${formatAngleRange(range)}.`,
    },
  ];
}

export function buildDegreeSteps(
  leadINetMm: number,
  leadAvfNetMm: number,
  axisDegrees: number,
): Step[] {
  const verticalMm = scaleAvf(leadAvfNetMm);
  return [
    {
      kind: 'formula',
      title: 'Componente vertical (y)',
      explanation:
        'aVF registra o mesmo vetor com amplitude menor que DI. O fator iguala as escalas.',
      formula: '2 / sqrt(3) * leadAvfNetMm',
      terms: { leadAvfNetMm: { symbol: 'aVF', value: leadAvfNetMm, isInput: true } },
      result: { value: verticalMm, decimals: 3, unit: 'mm' },
    },
    {
      kind: 'formula',
      title: 'Ângulo do vetor',
      explanation: 'atan2 é o arco tangente de y/DI, no quadrante que os dois sinais indicam.',
      formula: 'atan2(verticalMm, leadINetMm)',
      terms: {
        verticalMm: { symbol: 'y', value: verticalMm },
        leadINetMm: { symbol: 'DI', value: leadINetMm, isInput: true },
      },
      result: { value: axisDegrees, decimals: 0, unit: '°' },
    },
  ];
}

export function buildWrapStep(axisDegrees: number): Step {
  return {
    kind: 'formula',
    title: 'Ângulo equivalente',
    explanation: '−180° e +180° são a mesma direção, que se escreve +180°.',
    formula: 'axisDegrees + 360',
    terms: { axisDegrees: { symbol: 'ângulo', value: axisDegrees } },
    result: { value: axisDegrees + 360, decimals: 0, unit: '°' },
  };
}
