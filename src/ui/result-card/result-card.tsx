import { type ComponentType, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CardColors } from '@/domain/tool/result';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { type CardContent, CardContentContext } from './card-content';
import { CardFrame, useExtraLineCount } from './card-frame';
import { CardStatus, CardSummary, CardTitle, CardValue } from './card-parts';
import { CardScale } from './card-scale';

interface LayoutProps {
  colors?: CardColors;
  /** A small control at the end of the title line. */
  Accessory?: ComponentType;
}

const FullLayout = memo(function FullLayout({ colors, Accessory }: LayoutProps) {
  return (
    <CardFrame colors={colors}>
      <View className="z-10 -my-3 flex-row items-center justify-between gap-2 py-3">
        <CardTitle />
        {Accessory && <Accessory />}
      </View>
      <View className="grow flex-row items-center justify-between gap-3">
        <CardValue />
        <CardStatus />
      </View>
      <CardSummary />
      <CardScale />
    </CardFrame>
  );
});

const CompactLayout = memo(function CompactLayout({
  colors,
  Accessory,
  hasValue,
}: LayoutProps & { hasValue: boolean }) {
  return (
    <CardFrame colors={colors} isCompact>
      <View className="flex-1 flex-row items-center justify-between gap-2">
        {hasValue ? <CardValue /> : <CardSummary />}
        {hasValue && <CardStatus />}
      </View>
      {Accessory && <Accessory />}
    </CardFrame>
  );
});

export function ResultCard({ Accessory, ...content }: CardContent & LayoutProps): ReactNode {
  const { colors, valueText, isCompact } = content;
  return (
    <CardContentContext value={content}>
      {isCompact ? (
        <CompactLayout colors={colors} Accessory={Accessory} hasValue={Boolean(valueText)} />
      ) : (
        <FullLayout colors={colors} Accessory={Accessory} />
      )}
    </CardContentContext>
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
  const reasonLineCount = (isCompact || action ? 2 : 4) + useExtraLineCount(isCompact);
  return (
    <CardFrame isCompact={isCompact}>
      {!isCompact && (
        <CardContentContext value={{ title }}>
          <CardTitle />
        </CardContentContext>
      )}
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
      {action && !isCompact && (
        <Button {...action} variant="light" isSmall className="self-start" />
      )}
    </CardFrame>
  );
}
