import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import type { ToolGuide } from '@/domain/tool/definition';

import type { AngleRange } from './calculation';

export const METHOD_LABELS = { degrees: 'Em graus', quadrant: 'Por quadrante' };

export const AXIS_STRINGS = {
  title: 'Eixo do QRS',
  indeterminate: 'Indeterminado',
  indeterminateReason:
    'Com DI e aVF isoelétricos, o QRS não tem direção dominante no plano frontal.',
  normalRange: 'Normal no adulto: −30° a +90°',
};

export function formatDegrees(degrees: number): string {
  return `${formatSignedTrimmed(degrees, 0)}°`;
}

export function formatAngleRange([startDegrees, endDegrees]: AngleRange): string {
  if (startDegrees === endDegrees) return formatDegrees(startDegrees);
  return `${formatDegrees(startDegrees)} a ${formatDegrees(endDegrees)}`;
}

export const AXIS_GUIDE: ToolGuide = {
  interpretation:
    'Faixas de adultos. As causas listadas são exemplos: interprete o eixo com o restante do traçado.',
  whenToUse: [
    'Na leitura do ECG, para achar a direção média da despolarização ventricular no plano frontal.',
    'O quadrante basta para classificar. Os graus servem para comparar traçados.',
  ],
  limitations: [
    'As faixas não valem para crianças, cujo eixo normal fica mais à direita.',
    'A amplitude só aproxima a área do QRS: o erro cresce com QRS largo ou de baixa voltagem.',
    'Diante de um desvio inesperado, confira a posição dos eletrodos dos membros.',
  ],
  references: [
    'Novosel D et al. Croat Med J 1999;40:77-9.',
    'Surawicz B et al. J Am Coll Cardiol 2009;53:976-81.',
  ],
};
