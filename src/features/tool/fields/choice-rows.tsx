import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatTrimmed } from '@/domain/numbers/format-number';
import type { ChoiceInput, Option } from '@/domain/tool/inputs';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { FadeIn } from '@/ui/fade-in';
import { Icon } from '@/ui/icon';
import { OptionRow } from '@/ui/option-row';
import { RowLabel } from '@/ui/row-label';
import { Text } from '@/ui/text';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

import { useSessionState, useToolSession } from '../session-context';

interface ChoiceRowsProps {
  inputKey: string;
  input: ChoiceInput;
  entry: string;
  onSelect: (value: string) => void;
}

interface RadioListProps extends ChoiceRowsProps {
  isDense?: boolean;
}

/** From this count, a required item needs dense rows to fit a short screen without scrolling. */
const MIN_DENSE_OPTION_COUNT = 5;

const FRAME_CLASSES = {
  expanded: 'border-solid border-primary bg-surface',
  answered: 'border-solid border-surface bg-surface',
  unanswered: 'border-dashed border-control-border bg-background',
};

function useOptionBadges(inputKey: string): (option: Option) => string | undefined {
  const badges = useDeferredValue(
    useSessionState(({ evaluation }) => evaluation.preview.optionBadges?.[inputKey]),
  );
  return ({ value, badge, points }) =>
    badges?.[value] ?? badge ?? (points === undefined ? undefined : formatTrimmed(points));
}

function RadioList({ inputKey, input, entry, onSelect, isDense }: RadioListProps): ReactNode {
  const getBadge = useOptionBadges(inputKey);
  return (
    <View role="radiogroup" aria-label={input.label}>
      {input.options.map((option, index) => (
        <OptionRow
          key={option.value}
          role="radio"
          value={option.value}
          label={option.label}
          hint={option.hint}
          badge={getBadge(option)}
          isSelected={option.value === entry}
          isDense={isDense}
          hasTopBorder={index > 0 || input.layout === 'collapsible'}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

export function ChoiceRows(props: ChoiceRowsProps): ReactNode {
  return (
    <Card>
      <RadioList {...props} />
    </Card>
  );
}

function AnswerSummary({
  inputKey,
  label,
  answer,
}: {
  inputKey: string;
  label: string;
  answer: Option;
}): ReactNode {
  const badge = useOptionBadges(inputKey)(answer);
  return (
    <>
      <Icon glyph={CircleCheck} size={24} color="primary" />
      <View className="flex-1">
        <Text size="caption" color="muted">
          {label}
        </Text>
        <Text font="strong">{answer.shortLabel ?? answer.label}</Text>
      </View>
      {badge ? <Badge text={badge} /> : null}
    </>
  );
}

const CollapsibleItem = memo(function CollapsibleItem({
  isExpanded,
  ...props
}: ChoiceRowsProps & { isExpanded: boolean }) {
  const { inputKey, input, entry } = props;
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const needsDenseRows = !input.isOptional && input.options.length >= MIN_DENSE_OPTION_COUNT;
  const isDense = useIsShortScreen() && isExpanded && needsDenseRows;
  const answer = input.options.find(({ value }) => value === entry);
  const collapsedState = answer ? 'answered' : 'unanswered';

  return (
    <View
      className={`overflow-hidden rounded-card border ${FRAME_CLASSES[isExpanded ? 'expanded' : collapsedState]}`}
    >
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => session.expandInput(isExpanded ? undefined : inputKey)}
        className={`flex-row items-center gap-3 px-3.5 active:opacity-70 ${isDense ? 'min-h-11 py-1.5' : 'min-h-14 py-2'}`}
      >
        {isExpanded && <RowLabel label={input.label} caption={input.hint} />}
        {!isExpanded && answer && (
          <AnswerSummary inputKey={inputKey} label={input.label} answer={answer} />
        )}
        {!isExpanded && !answer && (
          <>
            <Text color="muted" className="flex-1">
              {input.label}
            </Text>
            {input.isOptional && (
              <Text size="caption" color="muted">
                {t('field.optional')}
              </Text>
            )}
          </>
        )}
        {(isExpanded || !answer) && (
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
        )}
      </Pressable>
      {isExpanded && (
        <FadeIn>
          <RadioList {...props} isDense={isDense} />
        </FadeIn>
      )}
    </View>
  );
});

/**
 * A score item: its options while it is expanded, and its answer afterwards.
 * It changes one frame after the result card, so that a tap paints its result first.
 */
export function CollapsibleChoice({ entry, ...props }: ChoiceRowsProps): ReactNode {
  const isExpanded = useSessionState(({ expandedKey }) => expandedKey === props.inputKey);
  return (
    <CollapsibleItem
      {...props}
      entry={useDeferredValue(entry)}
      isExpanded={useDeferredValue(isExpanded)}
    />
  );
}
