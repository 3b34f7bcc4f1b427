import { ransonDefinition } from '@/domain/tools/ranson/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry } from '@test/scores';

const VARIANTS = { 'non-biliary': 'nonBiliary', biliary: 'biliary' };

function createGroupEntry(inputKey: string, inputs): string {
  const { options } = ransonDefinition.inputs[inputKey];
  return createChecklistEntry(
    Object.fromEntries(options.map(({ value }) => [value, inputs[`${value}CriterionMet`]])),
  );
}

export function calculateCase(inputs) {
  const variant = VARIANTS[inputs.variant];
  const entries = {
    variant,
    [`${variant}Admission`]: createGroupEntry(`${variant}Admission`, inputs),
    [`${variant}FollowUp`]: createGroupEntry(`${variant}FollowUp`, inputs),
  };
  return { totalPoints: getResult(ransonDefinition, entries).value };
}
