import type { UnitOptions } from '@/domain/numbers/units';

interface BaseInput {
  label: string;
  /** Names the input in "Falta: …" and "Corrija: …" when label is too long for the result card. */
  shortLabel?: string;
  /** A definition shown under the label. */
  hint?: string;
  /** Starts a new section of the form under this heading. */
  heading?: string;
  isOptional?: boolean;
  /** Shows the input only while each named input holds one of the listed entries. */
  visibleWhen?: Readonly<Record<string, readonly string[]>>;
  /** The keys of the inputs that a change to this input empties, such as its alternative. */
  clearsKeys?: readonly string[];
  /** Whether only a ToolAction sets the input, so that the form draws no field for it. */
  isSetByAction?: boolean;
}

/** Marks a value under `below` or over `above`, in the canonical unit, as borderline. */
interface Caution {
  below?: number;
  above?: number;
  message: string;
}

export interface NumberInput extends BaseInput {
  kind: 'number';
  units: UnitOptions;
  /** Inclusive limits in the canonical unit. */
  min: number;
  max: number;
  isInteger?: boolean;
  cautions?: readonly Caution[];
  /** Appended to the range error of a value under min, to name its likely cause. */
  belowMinHint?: string;
  /** Appended to the range error of a value over max. */
  aboveMaxHint?: string;
  /** Inputs with the same unitGroup change unit together, from a switch beside their heading. */
  unitGroup?: string;
  /** Whether the value is a duration counted back from the moment that it is typed. */
  isRelativeToNow?: boolean;
}

export interface Option {
  /** Part of the stored format. Must not contain a comma. */
  value: string;
  label: string;
  /** Replaces label where the option is drawn as a segment or as a collapsed answer. */
  shortLabel?: string;
  hint?: string;
  points?: number;
  /** Replaces the points in the option's badge, such as "NT". */
  badge?: string;
}

/**
 * - `switch`: a full-width segmented control outside the cards, for a variant.
 * - `heading`: a segmented control beside the input's `heading`.
 * - `inline`: a card row with the segmented control beside the label; two short options.
 * - `stacked`: a card row with the segmented control under the label.
 * - `rows`: one radio row for each option.
 * - `collapsible`: radio rows that collapse to the answer, for score items.
 */
type ChoiceLayout = 'switch' | 'heading' | 'inline' | 'stacked' | 'rows' | 'collapsible';

export interface ChoiceInput extends BaseInput {
  kind: 'choice';
  layout: ChoiceLayout;
  options: readonly Option[];
  /** For variants and methods only: no patient attribute is preselected. */
  defaultValue?: string;
}

/** A checkbox group. It is unanswered until an option or "Nenhum destes" is ticked. */
export interface ChecklistInput extends BaseInput {
  kind: 'checklist';
  options: readonly Option[];
}

/** An on/off option of the calculation. A clinical finding is a choice or a checklist instead. */
export interface BooleanInput extends BaseInput {
  kind: 'boolean';
}

export interface DateInput extends BaseInput {
  kind: 'date';
  allowsFuture?: boolean;
  /** Omits the "Hoje" button, for a date that is hardly ever today. */
  hidesShortcut?: boolean;
}

interface TimeInput extends BaseInput {
  kind: 'time';
}

/** An input that the tool's own component draws and serializes, such as the body diagram. */
export interface CustomInput<Value = unknown> extends BaseInput {
  kind: 'custom';
  /** Returns undefined when entry holds no usable value. */
  parseEntry(entry: string): Value | undefined;
  describeValue(value: Value): string;
}

export type KeypadInput = NumberInput | DateInput | TimeInput;

export type Input = KeypadInput | ChoiceInput | ChecklistInput | BooleanInput | CustomInput;

/** Inputs by key, in display order. Keys are part of the stored format. */
export type Inputs = Readonly<Record<string, Input>>;

interface ValuesByKind<Definition> {
  /** In the canonical unit. */
  number: number;
  choice: OptionValue<Definition>;
  checklist: readonly OptionValue<Definition>[];
  boolean: boolean;
  /** The start of the day in the local time zone. */
  date: Date;
  /** Minutes since midnight. */
  time: number;
  custom: Definition extends CustomInput<infer Value> ? Value : never;
}

type OptionValue<Definition> = Definition extends { options: readonly { value: infer Value }[] }
  ? Value
  : never;

type AbsentValue<Definition> = Definition extends { isOptional: true } | { visibleWhen: object }
  ? undefined
  : never;

/** The parsed value of each input. An optional or conditional input may be undefined. */
export type InputValues<Definitions extends Inputs> = {
  [Key in keyof Definitions]:
    ValuesByKind<Definitions[Key]>[Definitions[Key]['kind']] | AbsentValue<Definitions[Key]>;
};

export function isKeypadInput(input: Input): input is KeypadInput {
  return input.kind === 'number' || input.kind === 'date' || input.kind === 'time';
}
