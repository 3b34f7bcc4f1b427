import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { findNextUnansweredKey } from '@/domain/tool/progress';
import { RATING_OPTIONS, type SnapItem } from '@/domain/tools/snap-iv/items';
import { useUpdateEntry } from '@/features/tool/fields/use-answer';
import { useSessionState, useToolSession } from '@/features/tool/session-context';
import { Text } from '@/ui/text';

interface RatingButtonProps {
  inputKey: string;
  value: string;
  label: string;
}

/** Each button subscribes by itself, so that a tap renders only the buttons that it changes. */
function RatingButton({ inputKey, value, label }: RatingButtonProps): ReactNode {
  const session = useToolSession();
  const updateEntry = useUpdateEntry(inputKey);
  const isSelected = useSessionState(({ form }) => form.entries[inputKey] === value);

  // A first answer brings the next unanswered item into view. A correction does not scroll.
  function selectRating(): void {
    const isCorrection = inputKey in session.store.getState().evaluation.values;
    updateEntry(() => value);
    if (isCorrection) return;
    const { evaluation } = session.store.getState();
    const nextKey = findNextUnansweredKey(session.definition.inputs, evaluation, inputKey);
    if (nextKey) session.scrollToInput(nextKey);
  }

  // At a large font scale, labels of several words wrap, so that a single word never has to break.
  const shrinkClass = label.includes(' ') ? 'shrink' : 'shrink-0';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={selectRating}
      className={`min-h-11 min-w-11 grow items-center justify-center rounded-tile px-0.5 py-1 active:bg-primary-tint ${shrinkClass} ${isSelected ? 'bg-primary' : 'bg-control'}`}
    >
      <Text
        size="label"
        font="strong"
        color={isSelected ? 'onPrimary' : 'text'}
        className="text-center tracking-[-0.2px]"
      >{`${value}\n${label}`}</Text>
    </Pressable>
  );
}

export function RatingItem({ itemNumber, inputKey, text, label }: SnapItem): ReactNode {
  return (
    <>
      <Text className="px-3.5 pb-2 pt-3">
        <Text font="strong" color="primary">{`${itemNumber}. `}</Text>
        {text}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row gap-1 px-3.5 pb-3">
        {RATING_OPTIONS.map((option) => (
          <RatingButton key={option.value} inputKey={inputKey} {...option} />
        ))}
      </View>
    </>
  );
}
