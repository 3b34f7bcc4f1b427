import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NumberInput } from '@/domain/tool/inputs';
import { SectionLabel } from '@/ui/section-label';
import { SegmentedControl } from '@/ui/segmented-control';

import type { KeyedInput } from '../form-blocks';
import { useSessionState, useToolSession } from '../session-context';

/** A section label with a control at its right. */
export function HeadingRow({
  heading,
  children,
}: {
  heading: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <SectionLabel>{heading}</SectionLabel>
      {children}
    </View>
  );
}

function UnitGroupSwitch({ inputKey, input }: { inputKey: string; input: NumberInput }): ReactNode {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  return (
    <SegmentedControl
      label={t('field.unit')}
      segments={input.units.map(({ label }) => ({ value: label, label }))}
      selectedValue={useSessionState(({ form }) => form.units[inputKey])}
      onSelect={(unitLabel) => session.changeUnit(inputKey, unitLabel)}
    />
  );
}

export function SectionHeading({ inputKey, input }: KeyedInput): ReactNode {
  // A choice with the `heading` layout draws its own heading.
  if (!input.heading || (input.kind === 'choice' && input.layout === 'heading')) return null;
  if (input.kind === 'number' && input.unitGroup) {
    return (
      <HeadingRow heading={input.heading}>
        <UnitGroupSwitch inputKey={inputKey} input={input} />
      </HeadingRow>
    );
  }
  return <SectionLabel className="mt-1">{input.heading}</SectionLabel>;
}
