import { type ComponentType, memo, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { type CardContent, CardContentContext } from './card-content';
import { CardFrame, useExtraLineCount } from './card-frame';
import { CardStatus, CardSummary, CardTitle, CardValue } from './card-parts';
import { CardScale } from './card-scale';

interface AccessoryProps {
  /** A small control at the end of the title line. */
  Accessory?: ComponentType;
}

const FullLayout = memo(function FullLayout({ Accessory }: AccessoryProps) {
  return (
    <>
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
    </>
  );
});

function CompactLayout({ Accessory }: AccessoryProps): ReactNode {
  const { valueText } = use(CardContentContext);
  return (
    <>
      <View className="flex-1 flex-row items-center justify-between gap-2">
        {valueText ? <CardValue /> : <CardSummary />}
        {valueText ? <CardStatus /> : null}
      </View>
      {Accessory && <Accessory />}
    </>
  );
}

const FramedLayout = memo(function FramedLayout({
  colors,
  isCompact,
  Accessory,
}: AccessoryProps & Pick<CardContent, 'colors' | 'isCompact'>) {
  const Layout = isCompact ? CompactLayout : FullLayout;
  return (
    <CardFrame colors={colors} isCompact={isCompact}>
      <Layout Accessory={Accessory} />
    </CardFrame>
  );
});

export function ResultCard({ Accessory, ...content }: CardContent & AccessoryProps): ReactNode {
  return (
    <CardContentContext value={content}>
      <FramedLayout colors={content.colors} isCompact={content.isCompact} Accessory={Accessory} />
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
