import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import type { Addend, SumStep } from '@/domain/tool/steps';
import { formatStepResult } from '@/domain/tool/typeset-formula';
import { Text } from '@/ui/text';

export function SumScheme({ step }: { step: SumStep }): ReactNode {
  return step.scheme?.map(({ label, rangeText }, index) => (
    <View key={index} className="flex-row gap-3">
      <Text size="caption" className="flex-1">
        {label}
      </Text>
      <Text size="caption" font="mono" color="muted">
        {rangeText}
      </Text>
    </View>
  ));
}

const AddendRow = memo(function AddendRow({ label, detail, value }: Addend) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text size="caption" font="strong">
          {label}
        </Text>
        {detail ? (
          <Text size="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text
        font="monoStrong"
        color={value === 0 ? 'muted' : 'primary'}
        className={`rounded-md px-1.5 ${value === 0 ? 'bg-surface-alt' : 'bg-primary-soft'}`}
      >
        {formatSignedTrimmed(value, 4)}
      </Text>
    </View>
  );
});

export function SumList({ step }: { step: SumStep }): ReactNode {
  const { t } = useTranslation('tool');
  const { sign, text } = formatStepResult(step.result);
  return (
    <View className="gap-2">
      {step.addends.map((addend, index) => (
        <AddendRow key={index} {...addend} />
      ))}
      <View accessible className="flex-row justify-between border-t border-control-border pt-2">
        <Text font="strong">{t('steps.total')}</Text>
        <Text font="monoStrong" className="pr-1.5">{`${sign} ${text}`}</Text>
      </View>
    </View>
  );
}
