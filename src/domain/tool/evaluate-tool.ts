import { buildInputConversionSteps } from './conversion-steps';
import type { Preview, ToolContext, ToolDefinition } from './definition';
import { isInputVisible, type ToolForm } from './form';
import type { Inputs, InputValues } from './inputs';
import { readInput } from './read-input';
import type { Reading } from './reading';
import type { Outcome } from './result';

export interface Evaluation<Definitions extends Inputs = Inputs, Output = unknown> {
  outcome: Outcome<Output>;
  /** The values of the visible inputs that are valid. */
  values: Partial<InputValues<Definitions>>;
  /** The reading of each visible input, in display order. */
  readings: Readonly<Record<string, Reading>>;
  preview: Preview;
}

interface FormReading {
  readings: Record<string, Reading>;
  values: Record<string, unknown>;
  errors: Record<string, string>;
  missingKeys: string[];
}

function readForm(inputs: Inputs, form: ToolForm, editingKey: string | undefined): FormReading {
  const formReading: FormReading = { readings: {}, values: {}, errors: {}, missingKeys: [] };
  for (const [key, input] of Object.entries(inputs)) {
    if (!isInputVisible(inputs, form.entries, key)) continue;
    const reading = readInput(input, form, key);
    const isBeingTyped = key === editingKey && reading.isUnfinished;
    formReading.readings[key] = isBeingTyped ? {} : reading;

    if (isBeingTyped) formReading.missingKeys.push(key);
    else if (reading.error) formReading.errors[key] = reading.error;
    else if (reading.value !== undefined) formReading.values[key] = reading.value;
    else if (!input.isOptional) formReading.missingKeys.push(key);
  }
  return formReading;
}

/**
 * Parses, converts and validates form, then builds the tool's result.
 * An unfinished entry at editingKey counts as missing rather than invalid.
 */
export function evaluateTool<Definitions extends Inputs, Output>(
  definition: ToolDefinition<Definitions, Output>,
  form: ToolForm,
  editingKey?: string,
): Evaluation<Definitions, Output> {
  const { readings, errors, missingKeys, ...formReading } = readForm(
    definition.inputs,
    form,
    editingKey,
  );
  // readInput returns the type that InputValues maps each kind to, and buildResult runs only when
  // no required key is missing. The compiler cannot follow either fact through a loop over keys.
  // eslint-disable-next-line @typescript-eslint/consistent-type-assertions
  const values = formReading.values as InputValues<Definitions>;
  const context: ToolContext = { now: new Date(form.referenceTimeMs), units: form.units };

  function buildOutcome(): Outcome<Output> {
    const refusal = definition.checkValues?.(values, context);
    if (refusal?.status === 'invalid')
      return { status: 'invalid', errors: { ...errors, ...refusal.errors } };
    if (Object.keys(errors).length > 0) return { status: 'invalid', errors };
    if (refusal) return refusal;
    if (missingKeys.length > 0) return { status: 'incomplete', missingKeys };

    const outcome = definition.buildResult(values, context);
    if (outcome.status !== 'complete') return outcome;
    const steps = [
      ...buildInputConversionSteps(definition.inputs, form, values),
      ...outcome.result.steps,
    ];
    return { status: 'complete', result: { ...outcome.result, steps } };
  }

  return {
    outcome: buildOutcome(),
    values,
    readings,
    preview: definition.buildPreview?.(values, context) ?? {},
  };
}
