import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import type { ChoiceInput, Option } from '@/domain/tool/inputs';
import { RowLabel } from '@/ui/row-label';
import { type Segment, SegmentedControl } from '@/ui/segmented-control';
import { useFontScale } from '@/ui/use-font-scale';

import { ChoiceRows, CollapsibleChoice } from './choice-rows';
import { HeadingRow } from './section-heading';
import { useAnswer } from './use-answer';

function createSegment({ value, label, shortLabel, points }: Option): Segment<string> {
  const pointsText = points ? ` (${formatSignedTrimmed(points)})` : '';
  return { value, label: `${shortLabel ?? label}${pointsText}`, accessibilityLabel: label };
}

export function ChoiceField({
  inputKey,
  input,
}: {
  inputKey: string;
  input: ChoiceInput;
}): ReactNode {
  const { t } = useTranslation('tool');
  const [entry, updateEntry] = useAnswer(inputKey);
  // A second tap on the answer of an optional choice withdraws it.
  const selectValue = useCallback(
    (value: string) =>
      updateEntry((currentEntry) => (input.isOptional && currentEntry === value ? '' : value)),
    [input, updateEntry],
  );

  const rowsProps = { inputKey, input, entry, onSelect: selectValue };
  const rowLabel = (
    <RowLabel
      label={input.label}
      caption={input.hint ?? (input.isOptional ? t('field.optional') : undefined)}
    />
  );
  const control = (
    <SegmentedControl
      label={input.label}
      segments={input.options.map(createSegment)}
      selectedValue={entry}
      onSelect={selectValue}
    />
  );

  // Enlarged text leaves no room for a label beside the control.
  const layout = useFontScale() > 1 && input.layout === 'inline' ? 'stacked' : input.layout;
  switch (layout) {
    case 'switch':
      return control;
    case 'heading':
      return <HeadingRow heading={input.heading ?? input.label}>{control}</HeadingRow>;
    case 'inline':
      return (
        <View className="min-h-16 flex-row items-center gap-3 px-3.5 py-2">
          {rowLabel}
          {control}
        </View>
      );
    case 'stacked':
      return (
        <View className="gap-2 px-3.5 py-3">
          {rowLabel}
          {control}
        </View>
      );
    case 'rows':
      return <ChoiceRows {...rowsProps} />;
    case 'collapsible':
      return <CollapsibleChoice {...rowsProps} />;
  }
}
