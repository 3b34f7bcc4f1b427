import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { applyDateMask, applyTimeMask, formatDate, formatTime } from '@/domain/dates/date-text';
import { appendUnit } from '@/domain/numbers/format-number';
import type { Evaluation } from '@/domain/tool/evaluate-tool';
import { getDisplayText, getDisplayUnit } from '@/domain/tool/form';
import type { KeypadInput } from '@/domain/tool/inputs';
import { describeRange } from '@/domain/tool/read-number';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { FieldMessage } from '@/ui/keypad/field-message';
import { KeypadTextInput } from '@/ui/keypad/keypad-text-input';
import { RowLabel } from '@/ui/row-label';
import { Text } from '@/ui/text';

import { useEvaluation, useSessionState, useToolSession } from '../session-context';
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
  const previewCaption = useEvaluation(session.definition).preview.captions?.[inputKey];
  const unit = useSessionState(
    ({ form }) => input.kind === 'number' && getDisplayUnit(input, form, inputKey),
  );
  const rangeText = input.kind === 'number' && unit && describeRange(input, unit);
  const caption =
    previewCaption ??
    [input.isOptional && t('field.optional'), rangeText].filter(Boolean).join(' · ');

  if (input.kind === 'number' || 'hidesShortcut' in input)
    return <RowLabel label={input.label} caption={caption} />;
  const { formatMoment, shortcutKey } = MOMENT_FORMATS[input.kind];
  return (
    <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-0.5 self-stretch">
      <Text size="row" font="strong" className="w-full">
        {input.label}
      </Text>
      <Pressable
        role="button"
        hitSlop={{ top: 20, bottom: 6, left: 8, right: 24 }}
        onPress={() => session.answerInput(inputKey, formatMoment(new Date(getNowMs())))}
        className="rounded-full bg-primary-soft px-2.5 py-0.5 active:opacity-60"
      >
        <Text size="caption" font="strong" color="primary">
          {t(shortcutKey)}
        </Text>
      </Pressable>
      {caption ? (
        <Text size="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
});

function findError({ outcome }: Evaluation, inputKey: string): string | undefined {
  return outcome.status === 'invalid' ? outcome.errors[inputKey] : undefined;
}

function FieldInput({ inputKey, input }: KeypadFieldProps): ReactNode {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const text = useSessionState(({ form }) => getDisplayText(input, form, inputKey));
  const isActive = useSessionState(({ activeKey }) => activeKey === inputKey);
  const hasError = useSessionState(({ evaluation }) => Boolean(findError(evaluation, inputKey)));
  const format = input.kind === 'number' ? undefined : MOMENT_FORMATS[input.kind];
  return (
    <KeypadTextInput
      ref={(handle) => session.registerField(inputKey, handle)}
      label={input.label}
      text={text}
      placeholder={format && t(format.placeholderKey)}
      applyMask={format?.applyMask}
      isActive={isActive}
      hasError={hasError}
      onChangeText={(changedText) => session.changeEntries({ [inputKey]: changedText })}
      onFocus={() => session.activateInput(inputKey)}
      onSubmit={session.submitField}
    >
      {input.kind === 'number' && <UnitToggle inputKey={inputKey} input={input} />}
    </KeypadTextInput>
  );
}

function UnitSuggestion({
  inputKey,
  unitLabel,
}: {
  inputKey: string;
  unitLabel: string;
}): ReactNode {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const entry = useSessionState(({ form }) => form.entries[inputKey] ?? '');
  return (
    <Button
      label={t('field.useUnit', { quantity: appendUnit(entry, unitLabel) })}
      variant="soft"
      isSmall
      className="self-end"
      onPress={() => session.reinterpretUnit(inputKey, unitLabel)}
    />
  );
}

function FieldFeedback({ inputKey }: { inputKey: string }): ReactNode {
  const session = useToolSession();
  const evaluation = useEvaluation(session.definition);
  const isActive = useSessionState(({ activeKey }) => activeKey === inputKey);
  const error = findError(evaluation, inputKey);
  const { caution, suggestedUnitLabel } = evaluation.readings[inputKey] ?? {};

  // A message makes the row taller, which can push it under the keypad.
  useEffect(() => {
    if (isActive) session.scrollToInput(inputKey);
  }, [session, inputKey, isActive, error, caution]);

  return (
    <>
      {error ? <FieldMessage kind="error" text={error} /> : null}
      {caution && !error ? <FieldMessage kind="caution" text={caution} /> : null}
      {suggestedUnitLabel ? (
        <UnitSuggestion inputKey={inputKey} unitLabel={suggestedUnitLabel} />
      ) : null}
    </>
  );
}

/** Each part subscribes by itself, so that a key press renders only the text input. */
export function KeypadField(props: KeypadFieldProps): ReactNode {
  return (
    <View className="gap-1.5 px-3.5 py-2">
      <View className="flex-row items-center gap-2">
        <FieldLabel {...props} />
        <View className="h-12 w-[49%]">
          {/* Out of the flow, so that a key press does not lay out the rest of the form. */}
          <View className="absolute w-full">
            <FieldInput {...props} />
          </View>
        </View>
      </View>
      <FieldFeedback inputKey={props.inputKey} />
      {props.input.hint ? (
        <Text size="caption" color="muted">
          {props.input.hint}
        </Text>
      ) : null}
    </View>
  );
}
