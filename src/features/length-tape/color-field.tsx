import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode, useCallback } from 'react';
import { Pressable, View } from 'react-native';

import { ZONE_CARD_COLORS } from '@/domain/tools/length-tape/card-colors';
import { lengthTapeDefinition } from '@/domain/tools/length-tape/definition';
import { lengthTapeInputs } from '@/domain/tools/length-tape/inputs';
import { COLOR_LABELS } from '@/domain/tools/length-tape/strings';
import { findZoneByLength, ZONE_COLORS, type ZoneColor } from '@/domain/tools/length-tape/zones';
import { useAnswer } from '@/features/tool/fields/use-answer';
import { useEvaluation, useToolSession } from '@/features/tool/session-context';
import { Text } from '@/ui/text';

/** Nine swatches in one row would be too narrow for a thumb and for their names. */
const SWATCH_ROWS = [ZONE_COLORS.slice(0, 4), ZONE_COLORS.slice(4)];

interface SwatchProps {
  color: ZoneColor;
  isSelected: boolean;
  onSelect: (color: ZoneColor) => void;
}

const Swatch = memo(function Swatch({ color, isSelected, onSelect }: SwatchProps) {
  const { gradient, text } = ZONE_CARD_COLORS[color];
  const borderClass = color === 'white' ? 'border-control-border' : 'border-transparent';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(color)}
      className={`min-h-11 flex-1 items-center justify-center rounded-tile border active:opacity-70 ${borderClass}`}
      style={{ backgroundColor: gradient[0] }}
    >
      {isSelected && <Check size={16} strokeWidth={3.5} color={text} />}
      <Text
        size="label"
        font="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{ color: text }}
      >
        {COLOR_LABELS[color]}
      </Text>
    </Pressable>
  );
});

/** The colours of the tape. The selected one is that of the typed length, or else the tapped one. */
export function ColorField(): ReactNode {
  const { deactivateInput } = useToolSession();
  const [, updateEntry] = useAnswer('color');
  const selectColor = useCallback((color: ZoneColor) => updateEntry(() => color), [updateEntry]);
  const { lengthCm, color: tappedColor } = useEvaluation(lengthTapeDefinition).values;
  const selectedColor = lengthCm === undefined ? tappedColor : findZoneByLength(lengthCm).color;

  return (
    <View
      role="radiogroup"
      aria-label={lengthTapeInputs.color.label}
      className="gap-1 px-3.5 py-2.5"
    >
      {SWATCH_ROWS.map((colors, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          {colors.map((color) => (
            <Swatch
              key={color}
              color={color}
              isSelected={color === selectedColor}
              // A tap on the selected colour keeps the length and the weight that go with it.
              onSelect={color === selectedColor ? deactivateInput : selectColor}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
