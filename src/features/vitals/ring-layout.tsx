import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/text';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

/** In a lower window the large ring and its text do not fit under every option. */
const LARGE_RING_MIN_HEIGHT = 820;

export function useHasLargeRing(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= LARGE_RING_MIN_HEIGHT;
}

export function useRingDimensions(): { size: number; strokeWidth: number } {
  return useHasLargeRing() ? { size: 208, strokeWidth: 12 } : { size: 128, strokeWidth: 8 };
}

interface RingLayoutProps {
  title: string;
  message: string;
  /** The ring. */
  children: ReactNode;
}

/** Fills the counter's card with a ring and its text: under the ring or, on a short screen, beside it. */
export function RingLayout({ title, message, children }: RingLayoutProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const alignmentClass = isShortScreen ? '' : 'text-center';
  return (
    <View
      className={`grow items-center justify-center gap-4 px-4 py-3 ${isShortScreen ? 'flex-row' : ''}`}
    >
      {children}
      <View className={`gap-0.5 ${isShortScreen ? 'flex-1' : ''}`}>
        <Text size={isShortScreen ? 'header' : 'large'} font="strong" className={alignmentClass}>
          {title}
        </Text>
        <Text size={isShortScreen ? 'caption' : 'body'} color="muted" className={alignmentClass}>
          {message}
        </Text>
      </View>
    </View>
  );
}
