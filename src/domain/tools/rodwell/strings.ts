import { formatQuantity } from '@/domain/numbers/format-number';
import type { ToolGuide } from '@/domain/tool/definition';

import type { RodwellScore } from './calculation';
import { REFERENCE_ROWS, type ReferenceRow } from './reference-table';

export const CELL_COUNT_UNIT = '/mm³';

const WEIGHT_GROUP_LABELS = {
  under1500G: '<\u00A01.500\u00A0g',
  from1500G: '≥\u00A01.500\u00A0g',
};

export function describeRowAge(row: ReferenceRow): string {
  if (row.ageHours === 0) return 'ao nascer';
  return row === REFERENCE_ROWS.at(-1) ? '5–28\u00A0dias' : formatQuantity(row.ageHours, 'h');
}

export function describeReference({ row, weightGroup }: RodwellScore): string {
  return `Referência: ${describeRowAge(row)}, peso ${WEIGHT_GROUP_LABELS[weightGroup]}`;
}

export const RODWELL_STRINGS = {
  criteriaTitle: 'Critérios e limites usados',
  underestimated: 'Sem neutrófilos: o total subestima o risco',
  noNeutrophils:
    'Sem neutrófilos, as relações I/T e I/M não pontuam e o escore subestima o risco. Confira o hemograma: neutropenia absoluta é grave com qualquer total.',
  noMatureNeutrophils:
    'Sem segmentados, a tabela original dá 2 pontos aos neutrófilos totais e vai até 8. Aqui vale a forma brasileira, de 0 a 7.',
  describeExcess: (percentText: string): string =>
    `Segmentados e imaturos somam ${percentText}. A soma não pode passar de 100%.`,
};

export const RODWELL_GUIDE: ToolGuide = {
  interpretation:
    'Em 298 avaliações de recém-nascidos (Rodwell, 1988), chegaram a 3 pontos 96% dos que tinham sepse e 14% dos não infectados.',
  whenToUse: [
    'Na triagem de sepse em recém-nascidos de até 28 dias, com fatores de risco ou sinais clínicos.',
    'É mais útil para afastar a sepse do que para confirmá-la.',
  ],
  limitations: [
    'Não substitui a avaliação clínica nem a hemocultura. Um hemograma colhido nas primeiras horas pode ser normal na sepse.',
    'Hipertensão materna, asfixia e doença hemolítica também alteram os neutrófilos.',
    'Os limites variam entre as tabelas publicadas. Entre duas idades da tabela, vale a mais próxima.',
    'A tabela original dá 2 pontos quando não há neutrófilos maduros. Aqui cada critério vale 1, como é usual no Brasil.',
  ],
  references: [
    'Rodwell RL et al. J Pediatr 1988;112:761-7.',
    'Manroe BL et al. J Pediatr 1979;95:89-98.',
    'Mouzinho A et al. Pediatrics 1994;94:76-82.',
    'Sociedade Brasileira de Pediatria. Sepse neonatal precoce. Documento Científico 11, 2022.',
  ],
};
