import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from './badge';
import { Text } from './text';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  value: string;
  label: string;
  hint?: string;
  badge?: string;
  isSelected: boolean;
  /** Makes the row as low as a touch target may be. */
  isDense?: boolean;
  hasTopBorder?: boolean;
  onSelect: (value: string) => void;
}

/** The tick is two rotated borders, which render faster than an SVG icon. */
const TICK_STYLE = { transform: [{ rotate: '-45deg' }] };

const OptionLabel = memo(function OptionLabel({
  label,
  hint,
  isDense,
}: Pick<OptionRowProps, 'label' | 'hint' | 'isDense'>) {
  if (!hint) return <Text className="flex-1">{label}</Text>;
  return (
    <View className="flex-1">
      <Text>{label}</Text>
      <Text size={isDense ? 'label' : 'caption'} color="muted" className={isDense ? '-mt-0.5' : ''}>
        {hint}
      </Text>
    </View>
  );
});

export const OptionRow = memo(function OptionRow({
  role,
  value,
  label,
  hint,
  badge,
  isSelected,
  isDense,
  hasTopBorder,
  onSelect,
}: OptionRowProps) {
  const shapeClass = role === 'radio' ? 'rounded-full' : 'rounded-[7px]';
  const markClasses = isSelected ? 'border-primary bg-primary' : 'border-control-border';
  const heightClasses = isDense ? 'min-h-11 py-px' : 'min-h-14 py-2';
  const borderClasses = hasTopBorder ? 'border-t border-border' : '';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={[badge, hint].filter(Boolean).join('. ')}
      onPress={() => onSelect(value)}
      className={`flex-row items-center gap-3 px-3.5 active:bg-control ${heightClasses} ${borderClasses} ${isSelected ? 'bg-primary-soft' : 'bg-surface'}`}
    >
      <View className={`h-6 w-6 items-center justify-center border-2 ${shapeClass} ${markClasses}`}>
        <View
          className={`-mt-0.5 h-1.5 w-[11px] border-b-2 border-l-2 ${isSelected ? 'border-on-primary' : 'border-transparent'}`}
          style={TICK_STYLE}
        />
      </View>
      <OptionLabel label={label} hint={hint} isDense={isDense} />
      {badge ? <Badge text={badge} isSelected={isSelected} /> : null}
    </Pressable>
  );
});
