import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createFixedUnit } from '@/domain/numbers/units';
import type { NumberInput } from '@/domain/tool/inputs';
import { readNumber } from '@/domain/tool/read-number';
import { FieldMessage } from '@/ui/keypad/field-message';
import { type KeypadInputHandle, KeypadTextInput } from '@/ui/keypad/keypad-text-input';
import { NumericKeypad } from '@/ui/keypad/numeric-keypad';
import { UnitLabel } from '@/ui/keypad/unit-label';
import { RowLabel } from '@/ui/row-label';

interface TypedFractionProps {
  regionName: string;
  onSubmitPercent: (percent: number) => void;
  onCancel: () => void;
}

/** Asks for the burned part of a region as a percentage of that region. */
export function TypedFraction({
  regionName,
  onSubmitPercent,
  onCancel,
}: TypedFractionProps): ReactNode {
  const { t } = useTranslation('burns');
  const inputRef = useRef<KeypadInputHandle>(null);
  const [text, setText] = useState('');
  useEffect(() => inputRef.current?.focus(), []);

  const input: NumberInput = {
    kind: 'number',
    label: t('typedFraction'),
    units: createFixedUnit('%'),
    min: 0,
    max: 100,
  };
  const [unit] = input.units;
  const { value, error } = readNumber(input, text, unit, unit);
  const visibleError = text === '' ? undefined : error;

  function submitText(): void {
    if (value !== undefined) onSubmitPercent(value);
    else if (text === '') onCancel();
  }

  return (
    <>
      <View className="gap-1.5 px-margin pb-2.5">
        <View className="flex-row items-center gap-3">
          <RowLabel label={regionName} caption={input.label} />
          <View className="w-28">
            <KeypadTextInput
              ref={inputRef}
              label={input.label}
              text={text}
              isActive
              hasError={visibleError !== undefined}
              onChangeText={setText}
              onSubmit={submitText}
            >
              <UnitLabel>{unit.label}</UnitLabel>
            </KeypadTextInput>
          </View>
        </View>
        {visibleError ? <FieldMessage kind="error" text={visibleError} /> : null}
      </View>
      <NumericKeypad
        allowsDecimals
        allowsNegative={false}
        hasNextField={false}
        onPressKey={(key) => inputRef.current?.pressKey(key)}
        onSubmit={submitText}
        onHide={value === undefined ? onCancel : submitText}
      />
    </>
  );
}
