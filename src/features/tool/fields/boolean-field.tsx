import type { ReactNode } from 'react';

import type { BooleanInput } from '@/domain/tool/inputs';
import { TRUE_ENTRY } from '@/domain/tool/read-input';
import { SwitchRow } from '@/ui/switch-row';

import { useAnswer } from './use-answer';

export function BooleanField({
  inputKey,
  input,
}: {
  inputKey: string;
  input: BooleanInput;
}): ReactNode {
  const [entry, updateEntry] = useAnswer(inputKey);
  return (
    <SwitchRow
      label={input.label}
      caption={input.hint}
      isOn={entry === TRUE_ENTRY}
      onChange={(isOn) => updateEntry(() => (isOn ? TRUE_ENTRY : ''))}
    />
  );
}
