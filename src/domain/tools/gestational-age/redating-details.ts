import { formatDate } from '@/domain/dates/date-text';
import type { DetailGroup, Notice } from '@/domain/tool/result';

import { calculateDueDate, DAYS_PER_WEEK } from './calculation';
import type { DatingComparison } from './redating';
import { formatDays, SOURCE_LABELS } from './strings';
import { MILESTONE_WEEKS } from './timeline';

export function buildComparisonGroup({
  lmp,
  scan,
  adopted,
  differenceDays,
  limit,
}: DatingComparison): DetailGroup {
  const limitText = formatDays(limit.limitDays);
  return {
    title: 'Data provável do parto',
    rows: [
      ...[lmp, scan].map((dating) => ({
        label: SOURCE_LABELS[dating.source],
        valueText: formatDate(calculateDueDate(dating)),
        status:
          dating === adopted ? ({ label: 'Adotada', severity: 'neutral' } as const) : undefined,
      })),
      {
        label: 'Diferença',
        caption:
          adopted === scan
            ? `Acima do limite do ACOG, de ${limitText}: vale o ultrassom`
            : `Dentro do limite do ACOG, de ${limitText}: vale a DUM`,
        valueText: formatDays(differenceDays),
      },
    ],
  };
}

export function buildRedatingNotices({
  scan,
  adopted,
  menstrualAgeDays,
}: DatingComparison): Notice[] {
  const isThirdTrimester = menstrualAgeDays >= MILESTONE_WEEKS.thirdTrimester * DAYS_PER_WEEK;
  const isRedatedToYounger = adopted === scan && scan.ageDays < menstrualAgeDays;
  if (!isThirdTrimester || !isRedatedToYounger) return [];
  return [
    {
      severity: 'warning',
      text: 'No 3º trimestre, um feto menor que o esperado pode ter restrição de crescimento. Avalie o quadro antes de mudar a data.',
    },
  ];
}
