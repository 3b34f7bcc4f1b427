import { formatDate, formatTime, padTwoDigits } from '@/domain/dates/date-text';
import { formatQuantity } from '@/domain/numbers/format-number';
import { replaceSpecialSigns } from '@/domain/tool/report';
import type { DetailRow } from '@/domain/tool/result';

import {
  type CodeEvent,
  countEvents,
  type EndedCodeLog,
  hasRosc,
  isAbandoned,
  type Patient,
} from './code-log';
import { TREATMENTS } from './doses';
import { formatDuration } from './duration';
import { CPR_STRINGS } from './strings';
import { buildTimeline } from './timeline';

/** Formats the local clock time as hh:mm:ss. */
export function formatClockTime(timeMs: number): string {
  const date = new Date(timeMs);
  return `${formatTime(date)}:${padTwoDigits(date.getSeconds())}`;
}

function formatMoment(timeMs: number): string {
  return `${formatDate(new Date(timeMs))} ${formatClockTime(timeMs)}`;
}

/** For example "criança, 10,5 kg". Undefined until a group is chosen. */
export function describePatient({ group, weightKg }: Patient): string | undefined {
  if (group === null) return undefined;
  const groupText = CPR_STRINGS.groups[group];
  return weightKg === null ? groupText : `${groupText}, ${formatQuantity(weightKg, 'kg', 3)}`;
}

export function describeOutcome(events: readonly CodeEvent[]): string {
  if (hasRosc(events)) return CPR_STRINGS.rosc;
  return countEvents(events, 'rosc') > 0 ? CPR_STRINGS.arrestAfterRosc : CPR_STRINGS.roscNotLogged;
}

/** Lists how many times each treatment was logged, and when first. */
export function listTreatmentTotals(events: readonly CodeEvent[]): DetailRow[] {
  return TREATMENTS.map((treatment) => {
    const firstEvent = events.find(({ type }) => type === treatment);
    return {
      label: CPR_STRINGS.totals[treatment],
      caption: firstEvent && CPR_STRINGS.describeFirstTime(formatDuration(firstEvent.elapsedMs)),
      valueText: String(countEvents(events, treatment)),
    };
  });
}

/** Formats log as plain text for the medical record. */
export function formatCodeReport(log: EndedCodeLog): string {
  const { startedAtMs, endedAtMs, patient, events, note } = log;
  const labels = CPR_STRINGS.report;
  const endLines = isAbandoned(events)
    ? [`${labels.end}: ${labels.unknown}`]
    : [
        `${labels.end}: ${formatMoment(endedAtMs)}`,
        `${labels.duration}: ${formatDuration(endedAtMs - startedAtMs)}`,
      ];
  const lines = [
    CPR_STRINGS.logTitle,
    `${labels.patient}: ${describePatient(patient) ?? labels.unknown}`,
    `${labels.start}: ${formatMoment(startedAtMs)}`,
    ...endLines,
    ...listTreatmentTotals(events).map(({ label, valueText }) => `${label}: ${valueText}`),
    `${labels.outcome}: ${describeOutcome(events)}`,
    '',
    ...buildTimeline(events).map(
      ({ elapsedMs, label }) =>
        `${formatClockTime(startedAtMs + elapsedMs)} (${formatDuration(elapsedMs)}) ${label}`,
    ),
    ...(note ? ['', CPR_STRINGS.describeNote(note)] : []),
  ];
  return replaceSpecialSigns(lines.join('\n'));
}
