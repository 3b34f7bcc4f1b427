import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { applyDateMask, applyTimeMask, formatDate, formatTime } from '@/domain/dates/date-text';
import { appendUnit } from '@/domain/numbers/format-number';
import { getDisplayText, getDisplayUnit } from '@/domain/tool/form';
import type { KeypadInput } from '@/domain/tool/inputs';
import { describeRange } from '@/domain/tool/read-number';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { KeypadTextInput } from '@/ui/keypad/keypad-text-input';
import { RowLabel } from '@/ui/row-label';
import { Text } from '@/ui/text';

import { useSessionState, useToolSession } from '../session-context';
import { FieldMessage } from './field-message';
import { UnitToggle } from './unit-toggle';

interface KeypadFieldProps {
  inputKey: string;
  input: KeypadInput;
}

const MOMENT_FORMATS = {
  date: {
    applyMask: applyDateMask,
    formatMoment: formatDate,
    placeholderKey: 'field.datePlaceholder',
    shortcutKey: 'field.today',
  },
  time: {
    applyMask: applyTimeMask,
    formatMoment: formatTime,
    placeholderKey: 'field.timePlaceholder',
    shortcutKey: 'field.now',
  },
} as const;

const FieldLabel = memo(function FieldLabel({ inputKey, input }: KeypadFieldProps) {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const { getNowMs } = useServices();
  const previewCaption = useSessionState(
    ({ evaluation }) => evaluation.preview.captions?.[inputKey],
  );
  const unit = useSessionState(
    ({ form }) => input.kind === 'number' && getDisplayUnit(input, form, inputKey),
  );
  const rangeText = input.kind === 'number' && unit && describeRange(input, unit);
  const caption =
    previewCaption ??
    [input.isOptional && t('field.optional'), rangeText].filter(Boolean).join(' · ');
  const format = input.kind === 'number' ? undefined : MOMENT_FORMATS[input.kind];

  return (
    <View className="flex-1 items-start justify-center self-stretch">
      <View>
        <RowLabel label={input.label} caption={caption} />
      </View>
      {format && !('hidesShortcut' in input) && (
        <Pressable
          role="button"
          hitSlop={{ top: 20, bottom: 6, left: 8, right: 24 }}
          onPress={() => session.answerInput(inputKey, format.formatMoment(new Date(getNowMs())))}
          className="mt-0.5 rounded-full bg-primary-soft px-2.5 py-0.5 active:opacity-60"
        >
          <Text size="caption" font="strong" color="primary">
            {t(format.shortcutKey)}
          </Text>
        </Pressable>
      )}
    </View>
  );
});

export function KeypadField({ inputKey, input }: KeypadFieldProps): ReactNode {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const { entry, text, isActive, error, caution, suggestedUnitLabel } = useSessionState(
    ({ form, evaluation, activeKey }) => ({
      entry: form.entries[inputKey] ?? '',
      text: getDisplayText(input, form, inputKey),
      isActive: activeKey === inputKey,
      error:
        evaluation.outcome.status === 'invalid' ? evaluation.outcome.errors[inputKey] : undefined,
      caution: evaluation.readings[inputKey]?.caution,
      suggestedUnitLabel: evaluation.readings[inputKey]?.suggestedUnitLabel,
    }),
  );
  const format = input.kind === 'number' ? undefined : MOMENT_FORMATS[input.kind];

  // A message makes the row taller, which can push it under the keypad.
  useEffect(() => {
    if (isActive) session.scrollToInput(inputKey);
  }, [session, inputKey, isActive, error, caution]);

  return (
    <View className="gap-1.5 px-3.5 py-2">
      <View className="flex-row items-center gap-2">
        <FieldLabel inputKey={inputKey} input={input} />
        <View className="w-[49%]">
          <KeypadTextInput
            ref={(handle) => session.registerField(inputKey, handle)}
            label={input.label}
            text={text}
            placeholder={format && t(format.placeholderKey)}
            applyMask={format?.applyMask}
            isActive={isActive}
            hasError={error !== undefined}
            onChangeText={(changedText) => session.changeEntries({ [inputKey]: changedText })}
            onFocus={() => session.activateInput(inputKey)}
            onSubmit={session.submitField}
          >
            {input.kind === 'number' && <UnitToggle inputKey={inputKey} input={input} />}
          </KeypadTextInput>
        </View>
      </View>
      {error ? <FieldMessage kind="error" text={error} /> : null}
      {caution && !error ? <FieldMessage kind="caution" text={caution} /> : null}
      {suggestedUnitLabel ? (
        <Button
          label={t('field.useUnit', { quantity: appendUnit(entry, suggestedUnitLabel) })}
          variant="soft"
          isSmall
          className="self-end"
          onPress={() => session.reinterpretUnit(inputKey, suggestedUnitLabel)}
        />
      ) : null}
      {input.hint ? (
        <Text size="caption" color="muted">
          {input.hint}
        </Text>
      ) : null}
    </View>
  );
}
