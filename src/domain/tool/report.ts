import { appendUnit, formatQuantity } from '@/domain/numbers/format-number';
import { convertFromCanonical } from '@/domain/numbers/units';

import type { Band } from './bands';
import { getTickedOptions } from './checklist';
import type { Tool } from './definition';
import type { Evaluation } from './evaluate-tool';
import { getEntryUnit, type ToolForm } from './form';
import type { Input } from './inputs';
import { listWarnings } from './notices';
import type { DetailGroup, DetailRow, Notice, ToolResult } from './result';
import { TOOL_STRINGS } from './strings';

/** Separates the items of an input that holds several, such as a checklist. */
export const ITEM_SEPARATOR = '; ';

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
  secondaryValue?: ToolResult['secondaryValue'];
  band?: Pick<Band, 'label' | 'shortLabel' | 'severity'>;
  summary?: string;
  cardColors?: ToolResult['cardColors'];
  inputs: ReportLine[];
  details: readonly DetailGroup[];
  /** The warning and critical notices. */
  warnings: Pick<Notice, 'severity' | 'text'>[];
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
          .join(ITEM_SEPARATOR) || TOOL_STRINGS.noneOfThese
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
  return {
    toolTitle: tool.title,
    resultTitle: result.title,
    variant: result.variant,
    valueText: result.valueText,
    unit: result.unit,
    secondaryValue: result.secondaryValue,
    band: band && { label: band.label, shortLabel: band.shortLabel, severity: band.severity },
    summary: result.summary,
    cardColors: result.cardColors,
    inputs: Object.entries(tool.getDefinition().inputs)
      .filter(([key]) => evaluation.values[key] !== undefined)
      .map(([key, input]) => ({
        label: input.label,
        text: describeInputValue(input, form, key, evaluation.values[key]),
      })),
    details: result.details ?? [],
    warnings: listWarnings(evaluation).map(({ severity, text }) => ({ severity, text })),
  };
}

function formatLines(lines: readonly ReportLine[]): string[] {
  return lines.map(({ label, text }) => `${label}: ${text}`);
}

/** Record systems that store Latin-1 drop these signs, which would turn −2 into 2 and 4–8 into 48. */
export function replaceSpecialSigns(text: string): string {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[“”]/g, '"')
    .replaceAll('≥', '>=')
    .replaceAll('≤', '<=')
    .replaceAll('≈', '~')
    .replaceAll('₂', '2')
    .replaceAll('⁹', '^9')
    .replaceAll('\u00A0', ' ');
}

/** Formats report as plain text for the medical record. */
export function formatReport(report: ToolReport): string {
  const { toolTitle, variant, secondaryValue } = report;
  const resultText = [
    appendUnit(report.valueText, report.unit),
    secondaryValue && appendUnit(secondaryValue.valueText, secondaryValue.unit),
    report.band?.label,
  ]
    .filter(Boolean)
    .join(' - ');
  const paragraphs = [
    [
      variant && variant !== toolTitle ? `${toolTitle} (${variant})` : toolTitle,
      ...formatLines(report.inputs),
    ],
    [`${TOOL_STRINGS.result}: ${resultText}`, report.summary],
    ...report.details.map(({ title, rows }) => [
      title,
      ...formatLines(rows.map(describeDetailRow)),
    ]),
    report.warnings.map(({ text }) => text),
  ];
  return replaceSpecialSigns(
    paragraphs
      .map((lines) => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  );
}
