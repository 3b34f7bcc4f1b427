interface BaseStep {
  /** Also shown on an empty form, so it holds no patient value. */
  title: string;
  /** Also shown on an empty form, so it holds no patient value. */
  explanation?: string;
  /** A remark on this patient's values. */
  note?: string;
}

export interface FormulaTerm {
  /** The term's name in the symbolic line, such as "TG". */
  symbol: string;
  value: number;
  /** Fixed decimals. By default the value shows up to three, without trailing zeros. */
  decimals?: number;
  /** Highlights a value that the user entered. */
  isInput?: boolean;
}

export interface StepResult {
  /** Unrounded. */
  value: number;
  decimals: number;
  unit?: string;
}

export interface FormulaStep extends BaseStep {
  kind: 'formula';
  /** Numbers, keys of terms, `+ - * / **`, and sqrt, cbrt, ln, exp, abs, min, max, atan2 (degrees) and normalCdf. */
  formula: string;
  terms: Readonly<Record<string, FormulaTerm>>;
  result: StepResult;
}

/** A table lookup, with the cell used among its neighbours. */
export interface TableStep extends BaseStep {
  kind: 'table';
  cornerLabel: string;
  columnLabels: readonly string[];
  rows: readonly { label: string; cells: readonly string[] }[];
  selectedRowIndex: number;
  /** Omitted when the whole row is used. */
  selectedColumnIndex?: number;
}

export interface Addend {
  label: string;
  /** The answer or arithmetic that gives value. */
  detail?: string;
  value: number;
}

export interface SumStep extends BaseStep {
  kind: 'sum';
  /** What each item can contribute. Shown in place of addends on an empty form. */
  scheme?: readonly { label: string; rangeText: string }[];
  addends: readonly Addend[];
  result: StepResult;
}

export interface TextStep extends BaseStep {
  kind: 'text';
}

export type Step = FormulaStep | TableStep | SumStep | TextStep;
