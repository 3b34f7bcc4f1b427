import { appendUnit, formatQuantity } from '@/domain/numbers/format-number';
import { convertFromCanonical } from '@/domain/numbers/units';

import type { Severity } from './bands';
import { getTickedOptions } from './checklist';
import type { Tool } from './definition';
import type { Evaluation } from './evaluate-tool';
import { getEntryUnit, type ToolForm } from './form';
import type { Input } from './inputs';
import type { DetailRow, ToolResult } from './result';
import { TOOL_STRINGS } from './strings';

export interface ReportLine {
  label: string;
  text: string;
}

/** A result in words. It is stored with a saved calculation, which stays readable without its tool. */
export interface ToolReport {
  toolTitle: string;
  resultTitle: string;
  variant?: string;
  valueText: string;
  unit?: string;
  band?: { label: string; severity: Severity };
  summary?: string;
  inputs: ReportLine[];
  details: { title: string; lines: ReportLine[] }[];
  /** The text of each warning or critical notice. */
  warnings: string[];
}

function describeInputValue(input: Input, form: ToolForm, key: string, value: unknown): string {
  const entry = (form.entries[key] ?? '').trim();
  switch (input.kind) {
    case 'number': {
      const unit = getEntryUnit(input, form, key);
      return formatQuantity(convertFromCanonical(Number(value), unit), unit.label, 4);
    }
    case 'choice':
      return input.options.find((option) => option.value === entry)?.label ?? entry;
    case 'checklist':
      return (
        getTickedOptions(input, entry)
          .map(({ label }) => label)
          .join('; ') || TOOL_STRINGS.noneOfThese
      );
    case 'boolean':
      return value ? TOOL_STRINGS.yes : TOOL_STRINGS.no;
    case 'custom':
      return input.describeValue(value);
    case 'date':
    case 'time':
      return entry;
  }
}

function describeDetailRow({ label, caption, valueText, unit, status }: DetailRow): ReportLine {
  const remarks = [status?.label, caption].filter(Boolean).join('; ');
  const quantityText = appendUnit(valueText, unit);
  return {
    label,
    text: quantityText && remarks ? `${quantityText} (${remarks})` : quantityText || remarks,
  };
}

export function buildReport(
  tool: Tool,
  form: ToolForm,
  evaluation: Evaluation,
  result: ToolResult,
): ToolReport {
  const band = result.classification?.band;
  const notices = [...(evaluation.preview.notices ?? []), ...(result.notices ?? [])];
  return {
    toolTitle: tool.title,
    resultTitle: result.title,
    variant: result.variant,
    valueText: result.valueText,
    unit: result.unit,
    band: band && { label: band.label, severity: band.severity },
    summary: result.summary,
    inputs: Object.entries(tool.getDefinition().inputs)
      .filter(([key]) => evaluation.values[key] !== undefined)
      .map(([key, input]) => ({
        label: input.label,
        text: describeInputValue(input, form, key, evaluation.values[key]),
      })),
    details: (result.details ?? []).map(({ title, rows }) => ({
      title,
      lines: rows.map(describeDetailRow),
    })),
    warnings: notices
      .filter(({ severity }) => severity === 'warning' || severity === 'critical')
      .map(({ text }) => text),
  };
}

function formatLines(lines: readonly ReportLine[]): string[] {
  return lines.map(({ label, text }) => `${label}: ${text}`);
}

/** Formats report as plain text for the medical record. */
export function formatReport(report: ToolReport): string {
  const resultText = [appendUnit(report.valueText, report.unit), report.band?.label]
    .filter(Boolean)
    .join(' - ');
  const paragraphs = [
    [
      report.variant ? `${report.toolTitle} (${report.variant})` : report.toolTitle,
      ...formatLines(report.inputs),
    ],
    [`${TOOL_STRINGS.result}: ${resultText}`, report.summary],
    ...report.details.map(({ title, lines }) => [title, ...formatLines(lines)]),
    report.warnings,
  ];
  // Record systems that store Latin-1 drop U+2212, which would turn a negative value positive.
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')
    .replaceAll('−', '-')
    .replaceAll('\u00A0', ' ');
}
