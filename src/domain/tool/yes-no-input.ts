import type { ChoiceInput } from './inputs';
import { TOOL_STRINGS } from './strings';

/** A clinical finding. Unlike a boolean input, it stays unanswered until it is tapped. */
export const YES_NO_INPUT = {
  kind: 'choice',
  layout: 'inline',
  options: [
    { value: 'no', label: TOOL_STRINGS.no },
    { value: 'yes', label: TOOL_STRINGS.yes },
  ],
} as const satisfies Omit<ChoiceInput, 'label'>;
