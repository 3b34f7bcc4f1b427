import { formatQuantity } from '@/domain/numbers/format-number';
import type { ToolGuide } from '@/domain/tool/definition';

import { splitAge } from './calculation';

export const SOURCE_LABELS = { lmp: 'Pela DUM', ultrasound: 'Pelo ultrassom' };

export const GESTATION_STRINGS = {
  title: 'Idade gestacional',
  scanBeforeLmp: 'O exame deve ser posterior à DUM.',
  lmpLongBeforeScan: 'Da DUM ao exame são mais de 45 semanas. Confira o ano ou use só o ultrassom.',
  postTerm:
    'São 42 semanas ou mais. Confira as datas: se estiverem certas, a gestação é pós-termo.',
  describeEarlyReference: (startText: string): string =>
    `A data é anterior ao início da gestação, em ${startText}.`,
  describeExcessiveAge: (referenceText: string, dueText: string): string =>
    `A DPP é ${dueText}, e em ${referenceText} seriam mais de 45\u00A0semanas. Confira as datas.`,
  describeDates: (referenceText: string, dueText: string): string =>
    `DPP ${dueText} · IG em ${referenceText}`,
};

export function getDayUnit(dayCount: number): string {
  return Math.abs(dayCount) === 1 ? 'dia' : 'dias';
}

export function formatDays(dayCount: number): string {
  return formatQuantity(dayCount, getDayUnit(dayCount));
}

/** Formats 163 as "23s 2d". */
export function formatAge(ageDays: number): string {
  const { completedWeeks, remainderDays } = splitAge(ageDays);
  return `${completedWeeks}s\u00A0${remainderDays}d`;
}

export const GESTATION_GUIDE: ToolGuide = {
  interpretation:
    'As faixas do ACOG classificam o parto que ocorresse nesta idade gestacional, em semanas (s) e dias (d).',
  whenToUse: [
    'Para datar a gestação, estimar a data provável do parto (DPP) e programar o pré-natal.',
    'Com a DUM e o ultrassom, para decidir qual das duas datações vale.',
  ],
  limitations: [
    'A DUM pressupõe data certa e ciclos regulares de 28 dias.',
    'Use o ultrassom mais precoce com medida do embrião. Exames posteriores não mudam a DPP.',
    'Na fertilização in vitro, vale a data da transferência do embrião, e o ultrassom não a corrige.',
  ],
  references: [
    'ACOG. Committee Opinion 700. Obstet Gynecol 2017;129:e150-4.',
    'ACOG. Committee Opinion 579. Obstet Gynecol 2013;122:1139-40.',
  ],
};
