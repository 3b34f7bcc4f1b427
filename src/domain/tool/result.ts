import { formatNumber } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';

import { type Classification, classifyValue, type RangeBand, type Severity } from './bands';
import type { Step } from './steps';

export interface DetailRow {
  label: string;
  caption?: string;
  valueText: string;
  unit?: string;
  status?: { label: string; severity: Severity };
}

export interface DetailGroup {
  title: string;
  rows: readonly DetailRow[];
  footnote?: string;
}

/** Changes entries of the open tool, or opens another tool. */
export type ToolAction =
  { label: string; entries: Readonly<Record<string, string>> } | { label: string; toolId: string };

export interface Notice {
  severity: Severity;
  text: string;
  action?: ToolAction;
}

export interface CardColors {
  gradient: readonly [string, string];
  text: string;
  textMuted: string;
}

export interface ToolResult<Output = unknown> {
  /** What was calculated. The card sets it in upper case, so it holds no unit. */
  title: string;
  /** The variant, method or protocol used. */
  variant?: string;
  /** The displayed number, or null when the result is not one number. */
  value: number | null;
  valueText: string;
  unit?: string;
  classification?: Classification;
  /** A second figure at the card's right edge, for a result with no classification. */
  secondaryValue?: { valueText: string; unit: string };
  /** One line under the value: about 46 characters, or two lines without a classification. */
  summary?: string;
  /** Replaces the card's theme colours when the colour is itself the result. */
  cardColors?: CardColors;
  notices?: readonly Notice[];
  /** Secondary results. They are also copied and saved. */
  details?: readonly DetailGroup[];
  steps: readonly Step[];
  /** Data for the tool's own output component. */
  output?: Output;
}

interface CompleteOutcome<Output = unknown> {
  status: 'complete';
  result: ToolResult<Output>;
}

export interface NotApplicableOutcome {
  status: 'notApplicable';
  /** Fits the result card: about 85 characters with an alternative, 160 without. */
  reason: string;
  alternative?: ToolAction;
  notices?: readonly Notice[];
  details?: readonly DetailGroup[];
}

export interface InvalidOutcome {
  status: 'invalid';
  /** The message to show under each input, by input key. */
  errors: Readonly<Record<string, string>>;
}

interface IncompleteOutcome {
  status: 'incomplete';
  missingKeys: readonly string[];
}

export type Outcome<Output = unknown> =
  CompleteOutcome<Output> | NotApplicableOutcome | InvalidOutcome | IncompleteOutcome;

export function findResult<Output>(outcome: Outcome<Output>): ToolResult<Output> | undefined {
  return outcome.status === 'complete' ? outcome.result : undefined;
}

/** Rounds value once and takes its text and band from that rounded value. */
export function presentValue(
  unroundedValue: number,
  decimals: number,
  bands?: readonly RangeBand[],
): { value: number; valueText: string; classification?: Classification } {
  const value = roundTo(unroundedValue, decimals);
  return {
    value,
    valueText: formatNumber(value, decimals),
    classification: bands && classifyValue(bands, value),
  };
}
