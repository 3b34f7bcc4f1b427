import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getDisplayUnit } from '@/domain/tool/form';
import type { NumberInput } from '@/domain/tool/inputs';
import { Icon } from '@/ui/icon';
import { UnitLabel } from '@/ui/keypad/unit-label';
import { Text } from '@/ui/text';

import { useSessionState, useToolSession } from '../session-context';

/** The unit inside a number field. It is a button when the field has its own alternatives. */
export const UnitToggle = memo(function UnitToggle({
  inputKey,
  input,
}: {
  inputKey: string;
  input: NumberInput;
}) {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const unit = useSessionState(({ form }) => getDisplayUnit(input, form, inputKey));
  const nextUnit = input.units[input.units.indexOf(unit) + 1] ?? input.units[0];

  if (nextUnit === unit || input.unitGroup) {
    return <UnitLabel>{unit.label}</UnitLabel>;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('field.switchUnit', {
        label: input.label,
        unit: unit.label,
        nextUnit: nextUnit.label,
      })}
      onPress={() => session.changeUnit(inputKey, nextUnit.label)}
      className="min-w-11 flex-row items-center justify-end gap-0.5 self-stretch px-1.5 active:opacity-50"
    >
      <Text size="caption" font="strong" color="primary" maxFontSizeMultiplier={1}>
        {unit.label}
      </Text>
      <Icon glyph={ChevronsUpDown} size={13} color="primary" />
    </Pressable>
  );
});
