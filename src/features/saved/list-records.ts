import { type CodeLogSummary, describeCodeLogSummary } from '@/domain/cpr/log-summary';
import { cprSummary } from '@/domain/cpr/summary';
import { type SavedRecord, sortNewestFirst } from '@/domain/saved/saved-record';
import type { CalculationSummary } from '@/domain/tool/saved-calculation';
import { findEntry } from '@/features/catalogue/catalogue';
import { listCodeLogSummaries } from '@/storage/code-logs';
import type { Database } from '@/storage/database';
import { listCalculationSummaries } from '@/storage/saved-calculations';

export function getToolTitle({ toolId, toolTitle }: CalculationSummary): string {
  return findEntry(toolId)?.title ?? toolTitle ?? toolId;
}

function describeCalculation(summary: CalculationSummary): SavedRecord {
  return {
    href: `/calculation/${encodeURIComponent(summary.id)}`,
    toolId: summary.toolId,
    title: getToolTitle(summary),
    valueText: summary.resultLabel,
    remark: summary.band,
    severity: summary.severity,
    note: summary.note,
    createdAtMs: summary.createdAt,
  };
}

function describeCodeLog(summary: CodeLogSummary): SavedRecord {
  const { title, duration, outcome } = describeCodeLogSummary(summary);
  return {
    href: `/code-log/${encodeURIComponent(summary.id)}`,
    toolId: cprSummary.id,
    title,
    valueText: duration,
    remark: outcome,
    severity: 'neutral',
    note: summary.note,
    createdAtMs: summary.startedAtMs,
  };
}

/** Lists the newest limit calculations and CPR logs, or all of them. */
export async function listRecords(database: Database, limit?: number): Promise<SavedRecord[]> {
  const [calculations, codeLogs] = await Promise.all([
    listCalculationSummaries(database, limit),
    listCodeLogSummaries(database),
  ]);
  const records = [...calculations.map(describeCalculation), ...codeLogs.map(describeCodeLog)];
  return sortNewestFirst(records).slice(0, limit);
}
