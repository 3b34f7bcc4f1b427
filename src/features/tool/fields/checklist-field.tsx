import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import { isValueTicked, NONE_ENTRY, toggleChecklistValue } from '@/domain/tool/checklist';
import type { ChecklistInput, Option } from '@/domain/tool/inputs';
import { TOOL_STRINGS } from '@/domain/tool/strings';
import { CardList } from '@/ui/card';
import { OptionRow } from '@/ui/option-row';
import { RowLabel } from '@/ui/row-label';

import { useSessionState } from '../session-context';
import { useUpdateEntry } from './use-answer';

interface ChecklistProps {
  inputKey: string;
  input: ChecklistInput;
}

const NONE_OPTION: Option = { value: NONE_ENTRY, label: TOOL_STRINGS.noneOfThese };

/** Each row subscribes by itself, so that a tap renders only the rows that it changes. */
function ChecklistRow({ inputKey, input, option }: ChecklistProps & { option: Option }): ReactNode {
  const updateEntry = useUpdateEntry(inputKey);
  const isTicked = useSessionState(({ form }) =>
    isValueTicked(form.entries[inputKey] ?? '', option.value),
  );
  const hasPoints = input.options.some(({ points }) => points !== undefined);
  return (
    <OptionRow
      role="checkbox"
      value={option.value}
      label={option.label}
      hint={option.hint}
      badge={option.badge ?? (hasPoints ? formatSignedTrimmed(option.points ?? 0) : undefined)}
      isSelected={isTicked}
      onSelect={(value) => updateEntry((entry) => toggleChecklistValue(input, entry, value))}
    />
  );
}

export function ChecklistField({ inputKey, input }: ChecklistProps): ReactNode {
  return (
    <CardList role="group" aria-label={input.label}>
      <View className="px-3.5 py-3">
        <RowLabel label={input.label} caption={input.hint} />
      </View>
      {[...input.options, NONE_OPTION].map((option) => (
        <ChecklistRow key={option.value} inputKey={inputKey} input={input} option={option} />
      ))}
    </CardList>
  );
}
