import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import { getTickedOptions, NONE_ENTRY, toggleChecklistValue } from '@/domain/tool/checklist';
import type { ChecklistInput } from '@/domain/tool/inputs';
import { TOOL_STRINGS } from '@/domain/tool/strings';
import { CardList } from '@/ui/card';
import { OptionRow } from '@/ui/option-row';
import { RowLabel } from '@/ui/row-label';

import { useAnswer } from './use-answer';

export function ChecklistField({
  inputKey,
  input,
}: {
  inputKey: string;
  input: ChecklistInput;
}): ReactNode {
  const [entry, updateEntry] = useAnswer(inputKey);
  const toggleValue = useCallback(
    (value: string) =>
      updateEntry((currentEntry) => toggleChecklistValue(input, currentEntry, value)),
    [input, updateEntry],
  );
  const tickedOptions = getTickedOptions(input, entry);
  const hasPoints = input.options.some(({ points }) => points !== undefined);

  return (
    <CardList role="group" aria-label={input.label}>
      <View className="px-3.5 py-3">
        <RowLabel label={input.label} caption={input.hint} />
      </View>
      {input.options.map((option) => (
        <OptionRow
          key={option.value}
          role="checkbox"
          value={option.value}
          label={option.label}
          hint={option.hint}
          badge={option.badge ?? (hasPoints ? formatSignedTrimmed(option.points ?? 0) : undefined)}
          isSelected={tickedOptions.includes(option)}
          onSelect={toggleValue}
        />
      ))}
      <OptionRow
        role="checkbox"
        value={NONE_ENTRY}
        label={TOOL_STRINGS.noneOfThese}
        badge={hasPoints ? '0' : undefined}
        isSelected={entry === NONE_ENTRY}
        onSelect={toggleValue}
      />
    </CardList>
  );
}
