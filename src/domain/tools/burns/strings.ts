import type { BodyRegion } from '@/data/burns/body-tables';
import { formatQuantity } from '@/domain/numbers/format-number';
import type { ToolGuide } from '@/domain/tool/definition';

import { BURN_DEPTHS, type BurnMarks, listMarkedRegions, type RegionMark } from './marks';

export const DEPTH_LABELS = { partialThickness: '2º grau', fullThickness: '3º grau' };
export const PROTOCOL_LABELS = { parkland: 'Parkland', atls: 'ATLS/ABLS' };

const VIEW_SUFFIXES = { front: 'frente', back: 'costas' };
const SINGLE_VIEW_PART = /Trunk$|Buttock$|^genitalia$/;
const FRACTION_LABELS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾', 1: '100%' };

export function describeRegion({ label, partId, view }: BodyRegion): string {
  return SINGLE_VIEW_PART.test(partId) ? label : `${label}, ${VIEW_SUFFIXES[view]}`;
}

export function describeFraction(fraction: number): string {
  return FRACTION_LABELS[fraction] ?? formatQuantity(fraction * 100, '%', 2);
}

export function describeMark(mark: RegionMark): string {
  return BURN_DEPTHS.filter((depth) => mark[depth] > 0)
    .map((depth) => `${describeFraction(mark[depth])} em ${DEPTH_LABELS[depth]}`)
    .join(' e ');
}

export function describeMarks(marks: BurnMarks): string {
  return listMarkedRegions(marks)
    .map(({ region, mark }) => `${describeRegion(region)} (${describeMark(mark)})`)
    .join('; ');
}

export const BURNS_GUIDE: ToolGuide = {
  interpretation:
    'As faixas são as do SIGTAP (Ministério da Saúde), somadas aos limites clínicos por idade e profundidade. Os critérios de encaminhamento valem em qualquer faixa.',
  whenToUse: [
    'Para medir a superfície corporal queimada (SCQ) de 2º e 3º graus, em qualquer idade.',
    'Para iniciar a reposição volêmica, em geral a partir de 20% no adulto e de 10% na criança.',
    'Em lesões esparsas, a palma do paciente, com os dedos, vale cerca de 1%.',
    'Antes de medir a SCQ, o ABLS indica 125\u00A0mL/h até 5\u00A0anos, 250\u00A0mL/h de 6 a 13 e 500\u00A0mL/h a partir de 14.',
  ],
  limitations: [
    'O 1º grau não entra na conta. Incluí-lo superestima o volume.',
    'Parkland dá o dobro do volume do ATLS/ABLS no adulto. A diretriz de 2024 da American Burn Association começa com 2\u00A0mL.',
    'A 11ª edição do ATLS mantém os coeficientes, mas indica só a vazão inicial (volume ÷ 16), ajustada a cada hora.',
    'A regra dos nove usa outros percentuais. Não misture os dois métodos.',
    'O soro de manutenção e a diurese de 1\u00A0mL/kg/h são aplicados a crianças de até 30\u00A0kg.',
  ],
  references: [
    'Lund CC, Browder NC. Surg Gynecol Obstet 1944;79:352-8.',
    'Lundin K, Alsbjørn B. Burns 2013;39:819-20.',
    'Baxter CR, Shires T. Ann N Y Acad Sci 1968;150:874-94.',
    'Holliday MA, Segar WE. Pediatrics 1957;19:823-32.',
    'American College of Surgeons. ATLS, 10ª e 11ª edições.',
    'American Burn Association. ABLS.',
    'Ministério da Saúde. SIGTAP, 2025.',
    'Ministério da Saúde. Cartilha para tratamento de emergência das queimaduras, 2012.',
  ],
};
