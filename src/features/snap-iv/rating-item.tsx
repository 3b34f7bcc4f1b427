import { memo, type ReactNode, useCallback } from 'react';
import { Pressable, View } from 'react-native';

import { findNextUnansweredKey } from '@/domain/tool/progress';
import { RATING_OPTIONS, type SnapItem } from '@/domain/tools/snap-iv/items';
import { useAnswer } from '@/features/tool/fields/use-answer';
import { useToolSession } from '@/features/tool/session-context';
import { Text } from '@/ui/text';

interface RatingButtonProps {
  value: string;
  label: string;
  isSelected: boolean;
  onSelect: (value: string) => void;
}

const RatingButton = memo(function RatingButton({
  value,
  label,
  isSelected,
  onSelect,
}: RatingButtonProps) {
  // At a large font scale, labels of several words wrap, so that a single word never has to break.
  const shrinkClass = label.includes(' ') ? 'shrink' : 'shrink-0';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(value)}
      className={`min-h-11 min-w-11 grow items-center justify-center rounded-tile px-0.5 py-1 active:bg-primary-tint ${shrinkClass} ${isSelected ? 'bg-primary' : 'bg-control'}`}
    >
      <Text size="caption" font="monoStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {value}
      </Text>
      <Text size="label" color={isSelected ? 'onPrimary' : 'muted'} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
});

function RatingButtons({ inputKey, label }: Pick<SnapItem, 'inputKey' | 'label'>): ReactNode {
  const session = useToolSession();
  const [entry, updateEntry] = useAnswer(inputKey);

  // A first answer brings the next unanswered item into view. A correction does not scroll.
  const selectRating = useCallback(
    (value: string) => {
      const isCorrection = inputKey in session.store.getState().evaluation.values;
      updateEntry(() => value);
      const { evaluation } = session.store.getState();
      const nextKey = findNextUnansweredKey(session.definition.inputs, evaluation, inputKey);
      if (nextKey && !isCorrection) session.scrollToInput(nextKey);
    },
    [inputKey, session, updateEntry],
  );

  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1">
      {RATING_OPTIONS.map((option) => (
        <RatingButton
          key={option.value}
          value={option.value}
          label={option.label}
          isSelected={option.value === entry}
          onSelect={selectRating}
        />
      ))}
    </View>
  );
}

export function RatingItem({ itemNumber, inputKey, text, label }: SnapItem): ReactNode {
  return (
    <View className="gap-2 px-3.5 py-3">
      <View accessible className="flex-row gap-2">
        <Text font="monoStrong" color="primary" className="min-w-5">
          {itemNumber}
        </Text>
        <Text className="flex-1">{text}</Text>
      </View>
      <RatingButtons inputKey={inputKey} label={label} />
    </View>
  );
}
