import type { Evaluation } from './evaluate-tool';
import { type Input, type Inputs, isKeypadInput } from './inputs';

function needsAnswer(input: Input): boolean {
  const hasDefault =
    input.kind === 'boolean' || (input.kind === 'choice' && input.defaultValue !== undefined);
  return !input.isOptional && !hasDefault;
}

function filterVisibleKeys(
  inputs: Inputs,
  evaluation: Evaluation,
  accepts: (input: Input) => boolean,
): string[] {
  return Object.entries(inputs)
    .filter(([key, input]) => key in evaluation.readings && accepts(input))
    .map(([key]) => key);
}

function findKeyAfter(
  inputs: Inputs,
  candidateKeys: string[],
  currentKey: string | undefined,
): string | undefined {
  const allKeys = Object.keys(inputs);
  const currentIndex = currentKey === undefined ? -1 : allKeys.indexOf(currentKey);
  return candidateKeys.find((key) => allKeys.indexOf(key) > currentIndex);
}

/** Lists the visible inputs that the user must answer. */
export function listRequiredKeys(inputs: Inputs, evaluation: Evaluation): string[] {
  return filterVisibleKeys(inputs, evaluation, needsAnswer);
}

/** Finds the first unanswered required input after currentKey, wrapping to the top of the form. */
export function findNextUnansweredKey(
  inputs: Inputs,
  evaluation: Evaluation,
  currentKey?: string,
  acceptsKey: (key: string) => boolean = () => true,
): string | undefined {
  const unansweredKeys = listRequiredKeys(inputs, evaluation).filter(
    (key) => evaluation.values[key] === undefined && acceptsKey(key),
  );
  return findKeyAfter(inputs, unansweredKeys, currentKey) ?? unansweredKeys[0];
}

export function findNextKeypadKey(
  inputs: Inputs,
  evaluation: Evaluation,
  currentKey: string | undefined,
): string | undefined {
  return findKeyAfter(inputs, filterVisibleKeys(inputs, evaluation, isKeypadInput), currentKey);
}
