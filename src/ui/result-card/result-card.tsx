import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { BandScale, Severity } from '@/domain/tool/bands';
import type { CardColors } from '@/domain/tool/result';
import { Button } from '@/ui/button';
import { SeverityChip } from '@/ui/severity-chip';
import { Text, type TextProps, type TextSize } from '@/ui/text';

import { CardFrame, useCardColors, useExtraLineCount } from './card-frame';
import { CardScale, type Progress } from './card-scale';

export interface ResultCardProps {
  title: string;
  /** Follows the title, in its own case. */
  subtitle?: string;
  /** Absent while there is no result. */
  valueText?: string;
  unit?: string;
  secondaryValue?: { valueText: string; unit: string };
  /** Without a severity, the chip states progress rather than a clinical meaning. */
  chip?: { label: string; severity?: Severity };
  summary?: string;
  scale?: BandScale;
  progress?: Progress;
  colors?: CardColors;
  /** A small control at the end of the title line. */
  accessory?: ReactNode;
  isCompact?: boolean;
}

const MAX_LENGTH_BY_SIZE = { result: 7, title: 11 };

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

interface QuantityProps {
  valueText: string;
  unit?: string;
  size: TextSize;
  colors: CardColors;
}

function Quantity({ valueText, unit, size, colors }: QuantityProps): ReactNode {
  return (
    <View className="flex-row items-baseline gap-1.5">
      <CardText size={size} font="display" maxFontSizeMultiplier={1} colorValue={colors.text}>
        {valueText}
      </CardText>
      {unit ? (
        <CardText size="caption" colorValue={colors.textMuted}>
          {unit}
        </CardText>
      ) : null}
    </View>
  );
}

function CardTitle({
  title,
  subtitle,
  colors,
}: {
  title: string;
  subtitle?: string;
  colors: CardColors;
}): ReactNode {
  return (
    <CardText
      size="label"
      font="strong"
      numberOfLines={1}
      className="shrink tracking-[0.4px]"
      colorValue={colors.textMuted}
    >
      {[title.toUpperCase(), subtitle].filter(Boolean).join(' · ')}
    </CardText>
  );
}

export function ResultCard(props: ResultCardProps): ReactNode {
  const {
    title,
    subtitle,
    valueText,
    unit,
    secondaryValue,
    chip,
    summary,
    scale,
    progress,
    isCompact,
  } = props;
  const colors = useCardColors(props.colors);
  const hasScale = Boolean(scale ?? progress) && !isCompact;
  const summaryLineCount = (hasScale ? 1 : 2) + useExtraLineCount(isCompact);
  const summaryText = (
    <CardText
      size="caption"
      numberOfLines={summaryLineCount}
      className="shrink"
      colorValue={colors.textMuted}
    >
      {summary}
    </CardText>
  );
  const status = (
    <View className="shrink grow flex-row justify-end">
      {chip && <SeverityChip {...chip} isSmall={isCompact} />}
      {secondaryValue && (
        <Quantity {...secondaryValue} size={isCompact ? 'header' : 'large'} colors={colors} />
      )}
    </View>
  );

  if (isCompact) {
    return (
      <CardFrame colors={colors} isCompact>
        {valueText ? (
          <Quantity valueText={valueText} unit={unit} size="large" colors={colors} />
        ) : (
          summaryText
        )}
        {valueText ? status : null}
        {props.accessory}
      </CardFrame>
    );
  }
  return (
    <CardFrame colors={colors}>
      <View className="z-10 -my-3 flex-row items-center justify-between gap-2 py-3">
        <CardTitle title={title} subtitle={subtitle} colors={colors} />
        {props.accessory}
      </View>
      <View className="grow flex-row items-center gap-3">
        <Quantity
          valueText={valueText ?? '—'}
          unit={unit}
          size={getValueSize(valueText ?? '')}
          colors={colors}
        />
        {status}
      </View>
      {summary ? summaryText : null}
      <CardScale scale={scale} progress={progress} />
    </CardFrame>
  );
}

interface NotApplicableCardProps {
  title: string;
  reason: string;
  action?: { label: string; onPress: () => void };
  isCompact?: boolean;
}

/** Takes the place of ResultCard, at the same height, when the tool does not apply. */
export function NotApplicableCard({
  title,
  reason,
  action,
  isCompact,
}: NotApplicableCardProps): ReactNode {
  const colors = useCardColors();
  const reasonLineCount = (isCompact || action ? 2 : 4) + useExtraLineCount(isCompact);
  return (
    <CardFrame colors={colors} isCompact={isCompact}>
      {!isCompact && <CardTitle title={title} colors={colors} />}
      <View className="flex-1 justify-center">
        <Text
          size={isCompact || action ? 'caption' : 'body'}
          font="strong"
          color="resultText"
          numberOfLines={reasonLineCount}
        >
          {reason}
        </Text>
      </View>
      {action && !isCompact && <Button {...action} variant="soft" isSmall className="self-start" />}
    </CardFrame>
  );
}
