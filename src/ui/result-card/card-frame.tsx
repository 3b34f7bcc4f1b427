import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardColors } from '@/domain/tool/result';
import { GradientFill } from '@/ui/gradient-fill';
import { useColors } from '@/ui/theme';
import { SHADOWS, TYPE_SCALE } from '@/ui/tokens';
import { useFontScale } from '@/ui/use-font-scale';

/** The heights of the text, which follows the font scale, and of the rest of the card. */
const HEIGHTS = { full: { text: 82, fixed: 48 }, compact: { text: 36, fixed: 16 } };

export function useCardColors(overrides?: CardColors): CardColors {
  const colors = useColors();
  return (
    overrides ?? {
      gradient: [colors.resultStart, colors.resultEnd],
      text: colors.resultText,
      textMuted: colors.resultMuted,
    }
  );
}

/** Enlarged text wraps sooner, so the full card then has room for one more line. */
export function useExtraLineCount(isCompact?: boolean): number {
  return useFontScale() > 1 && !isCompact ? 1 : 0;
}

interface CardFrameProps {
  colors?: CardColors;
  isCompact?: boolean;
  children: ReactNode;
}

/** The result card's surface. Its height does not depend on its content. */
export function CardFrame({ colors, isCompact, children }: CardFrameProps): ReactNode {
  const { t } = useTranslation('tool');
  const fontScale = useFontScale();
  const { text, fixed } = HEIGHTS[isCompact ? 'compact' : 'full'];
  const extraLineHeight = useExtraLineCount(isCompact) * TYPE_SCALE.caption.lineHeight;
  const [startColor, endColor] = useCardColors(colors).gradient;
  const layoutClasses = isCompact
    ? 'flex-row items-center gap-2 px-3.5'
    : 'justify-between px-[17px] pb-2.5 pt-3';
  return (
    <View
      role="summary"
      aria-label={t('card.label')}
      className={`overflow-hidden border border-result-border ${isCompact ? 'rounded-field' : 'rounded-result'}`}
      style={{
        height: (text + extraLineHeight) * fontScale + fixed,
        backgroundColor: endColor,
        boxShadow: SHADOWS.raised,
      }}
    >
      <GradientFill startColor={startColor} endColor={endColor} />
      {/* Out of the flow, so that a new result lays out only the card. */}
      <View className={`absolute bottom-0 left-0 right-0 top-0 ${layoutClasses}`}>{children}</View>
    </View>
  );
}
