import { formatQuantity, formatTrimmed } from '@/domain/numbers/format-number';
import type { Range } from '@/domain/resuscitation/dose-rules';
import type { ToolGuide } from '@/domain/tool/definition';

import { MAX_LENGTH_CM, type Zone, type ZoneColor, ZONES } from './zones';

export const COLOR_LABELS: Record<ZoneColor, string> = {
  grey: 'Cinza',
  pink: 'Rosa',
  red: 'Vermelha',
  purple: 'Roxa',
  yellow: 'Amarela',
  white: 'Branca',
  blue: 'Azul',
  orange: 'Laranja',
  green: 'Verde',
};

export const WEIGHT_SOURCE_LABELS = { estimated: 'peso estimado', measured: 'peso medido' };

const TAPE_RESOLUTION_CM = 0.1;

export function formatLimits([min, max]: Range): string {
  return min === max ? formatTrimmed(min) : `${formatTrimmed(min)}–${formatTrimmed(max)}`;
}

export function formatWeight(weightKg: number): string {
  return formatQuantity(weightKg, 'kg', 3);
}

/** Formats the lengths of zone in cm, up to the last mark before the next zone. */
export function formatLengthLimits({ minLengthCm }: Zone): string {
  const nextZone = Object.values(ZONES).find((zone) => zone.minLengthCm > minLengthCm);
  const maxLengthCm = nextZone ? nextZone.minLengthCm - TAPE_RESOLUTION_CM : MAX_LENGTH_CM;
  return formatLimits([minLengthCm, maxLengthCm]);
}

export const LENGTH_TAPE_GUIDE: ToolGuide = {
  whenToUse: [
    'Na emergência, quando não há como pesar uma criança de 46 a 143\u00A0cm (cerca de 3 a 36\u00A0kg).',
    'Meça a criança deitada, do topo da cabeça ao calcanhar.',
    'Se o peso for conhecido, informe-o: ele passa a valer para as doses. Os equipamentos seguem sempre a faixa.',
  ],
  limitations: [
    'A fita estima o peso ideal e, por isso, subestima o de crianças obesas.',
    'Não vale para a reanimação na sala de parto.',
    'Cada volume vale só para a concentração indicada. Confira a ampola.',
    'Os limites das faixas mudam entre as edições da fita, e a fita impressa arredonda algumas doses.',
    'As cargas param em 200\u00A0J. Não passe da carga de adulto do seu aparelho.',
  ],
  references: [
    'Fita de Broselow: Lubitz DS et al. Ann Emerg Med 1988;17:576-81.',
    'Oommen JZ et al. Cureus 2021;13:e15807.',
    'PALS, da American Heart Association: Kleinman ME et al. Pediatrics 2010;126:e1361-99.',
    'County of San Diego EMS, protocolo P-117a.',
    'New Hampshire Patient Care Protocols, apêndice A3.',
    'Anvisa. Lista de apresentações da CMED, junho de 2026.',
  ],
};
