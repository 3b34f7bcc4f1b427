import { memo, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { SeverityChip } from '@/ui/severity-chip';
import { Text, type TextProps, type TextSize } from '@/ui/text';
import { MAX_TIGHT_FONT_SCALE } from '@/ui/tokens';

import { CardContentContext } from './card-content';
import { useCardColors, useExtraLineCount } from './card-frame';

const MAX_LENGTH_BY_SIZE = { result: 7, title: 10 };

function getValueSize(valueText: string): TextSize {
  if (valueText.length <= MAX_LENGTH_BY_SIZE.result) return 'result';
  return valueText.length <= MAX_LENGTH_BY_SIZE.title ? 'title' : 'large';
}

const CardText = memo(function CardText({
  colorValue,
  ...props
}: Omit<TextProps, 'color' | 'style'> & { colorValue: string }) {
  return <Text style={{ color: colorValue }} {...props} />;
});

export function CardTitle(): ReactNode {
  const { title, subtitle, colors } = use(CardContentContext);
  return (
    <CardText
      size="label"
      font="strong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
      className="shrink tracking-[0.4px]"
      colorValue={useCardColors(colors).textMuted}
    >
      {[title.toUpperCase(), subtitle].filter(Boolean).join(' · ')}
    </CardText>
  );
}

interface QuantityProps {
  valueText: string;
  unit?: string;
  size: TextSize;
}

function Quantity({ valueText, unit, size }: QuantityProps): ReactNode {
  const colors = useCardColors(use(CardContentContext).colors);
  return (
    <>
      <CardText size={size} font="display" maxFontSizeMultiplier={1} colorValue={colors.text}>
        {valueText}
      </CardText>
      {unit ? (
        <CardText size="caption" maxFontSizeMultiplier={1} colorValue={colors.textMuted}>
          {unit}
        </CardText>
      ) : null}
    </>
  );
}

function QuantityRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row items-baseline gap-1.5">{children}</View>;
}

function MainQuantity(): ReactNode {
  const { valueText = '—', unit, isCompact } = use(CardContentContext);
  return (
    <Quantity
      valueText={valueText}
      unit={unit}
      size={isCompact ? 'large' : getValueSize(valueText)}
    />
  );
}

export function CardValue(): ReactNode {
  return (
    <QuantityRow>
      <MainQuantity />
    </QuantityRow>
  );
}

export function CardStatus(): ReactNode {
  const { chip, secondaryValue, isCompact } = use(CardContentContext);
  if (chip) return <SeverityChip {...chip} isSmall={isCompact} />;
  if (!secondaryValue) return null;
  return (
    <QuantityRow>
      <Quantity {...secondaryValue} size={isCompact ? 'header' : 'large'} />
    </QuantityRow>
  );
}

export function CardSummary(): ReactNode {
  const { summary, scale, progress, colors, isCompact } = use(CardContentContext);
  const { textMuted } = useCardColors(colors);
  const hasScale = Boolean(scale ?? progress) && !isCompact;
  const lineCount = (hasScale ? 1 : 2) + useExtraLineCount(isCompact);
  if (!summary) return null;
  return (
    <CardText size="caption" numberOfLines={lineCount} className="shrink" colorValue={textMuted}>
      {summary}
    </CardText>
  );
}
