import { memo } from 'react';

import type { Severity } from '@/domain/tool/bands';

import { Text } from './text';
import { useColors } from './theme';
import { MAX_TIGHT_FONT_SCALE } from './tokens';

interface SeverityChipProps {
  label: string;
  /** Without it the chip is translucent, for a status on the result card. */
  severity?: Severity;
  isSmall?: boolean;
}

export const SeverityChip = memo(function SeverityChip({
  label,
  severity,
  isSmall,
}: SeverityChipProps) {
  const colors = useColors();
  return (
    <Text
      size={isSmall ? 'label' : 'caption'}
      font="strong"
      color={severity ? `${severity}Text` : 'resultText'}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
      className={`min-w-0 shrink rounded-field border text-center ${isSmall ? 'px-2 py-px' : 'px-2.5 py-[3px]'}`}
      style={{
        backgroundColor: severity ? colors[`${severity}Fill`] : colors.whiteOverlay,
        borderColor: severity === 'neutral' ? colors.border : 'transparent',
      }}
    >
      {label}
    </Text>
  );
});
