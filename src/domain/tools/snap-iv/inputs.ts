import type { ChoiceInput } from '@/domain/tool/inputs';

import { ITEM_RANGES, SUBSCALES } from './calculation';
import { RATING_OPTIONS, SNAP_ITEMS, type SnapItem } from './items';
import { RATER_LABELS, SCALE_LABELS } from './strings';

const RATER_INPUT = {
  kind: 'choice',
  layout: 'stacked',
  label: 'Quem responde',
  hint: 'Marque o quanto cada frase descreve a criança. A redação dos itens é adaptada.',
  defaultValue: 'parent',
  options: [
    { value: 'parent', label: RATER_LABELS.parent },
    { value: 'teacher', label: RATER_LABELS.teacher },
  ],
} as const satisfies ChoiceInput;

export interface SnapInputs {
  rater: typeof RATER_INPUT;
  [itemKey: string]: ChoiceInput;
}

function createItemInput({ itemNumber, label }: SnapItem): ChoiceInput {
  const startedSubscale = SUBSCALES.find(
    (subscale) => ITEM_RANGES[subscale].firstNumber === itemNumber,
  );
  return {
    kind: 'choice',
    layout: 'stacked',
    heading: startedSubscale && SCALE_LABELS[startedSubscale],
    label,
    options: RATING_OPTIONS,
  };
}

export const snapInputs: SnapInputs = {
  rater: RATER_INPUT,
  ...Object.fromEntries(SNAP_ITEMS.map((item) => [item.inputKey, createItemInput(item)])),
};
