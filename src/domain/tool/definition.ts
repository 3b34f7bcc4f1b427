import type { Band } from './bands';
import type { Inputs, InputValues } from './inputs';
import type { InvalidOutcome, NotApplicableOutcome, Notice, Outcome } from './result';
import type { ToolSummary } from './summary';

export interface ToolContext {
  /** The moment that "today" and "now" refer to. A reopened calculation keeps its own. */
  now: Date;
  /** The label of the unit that each number input displays, by input key. */
  units: Readonly<Record<string, string>>;
}

/** What a tool can already say from the valid inputs, whether or not the form is complete. */
export interface Preview {
  /** Follows the dash on an incomplete card, such as "de 15". */
  unit?: string;
  /** Replaces the list of missing inputs on an incomplete card, such as "O4 · V– · M–". */
  summary?: string;
  /** The bands of the selected variant, when they differ from the definition's. */
  bands?: readonly Band[];
  /** Text for the badge of an option, by input key and option value. */
  optionBadges?: Readonly<Record<string, Readonly<Record<string, string>>>>;
  /** Replaces the caption under a keypad field's label, by input key. */
  captions?: Readonly<Record<string, string>>;
  /** Shown in every state, for a finding that must not wait for the rest of the form. */
  notices?: readonly Notice[];
}

export interface ToolGuide {
  /** Shown under the bands in "Interpretação". */
  interpretation?: string;
  whenToUse: readonly string[];
  limitations: readonly string[];
  references: readonly string[];
}

export interface ToolDefinition<Definitions extends Inputs = Inputs, Output = unknown> {
  /** Increment when the same inputs give another result. */
  formulaVersion: number;
  /** The result card's title until there is a result. */
  resultTitle: string;
  inputs: Definitions;
  /** Shown in "Interpretação" until the result brings its own. Empty for a tool without bands. */
  bands: readonly Band[];
  guide: ToolGuide;
  /** Entries, as typed in canonical units, that complete the form under every variant. */
  exampleInputs: Readonly<Record<string, string>>;
  /** Rules between inputs. Runs on the valid inputs before the form is complete. */
  checkValues?(
    values: Partial<InputValues<Definitions>>,
    context: ToolContext,
  ): InvalidOutcome | NotApplicableOutcome | undefined;
  buildPreview?(values: Partial<InputValues<Definitions>>, context: ToolContext): Preview;
  buildResult(values: InputValues<Definitions>, context: ToolContext): Outcome<Output>;
}

export interface Tool extends ToolSummary {
  /** A function, so that the bundler's inline requires load the definition on first use. */
  getDefinition(): ToolDefinition;
}
