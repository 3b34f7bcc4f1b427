import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '@/ui/use-is-short-screen';

const BEADS_PER_ROD = 7;
/** How many beads of each rod rest at its left end. */
const LEFT_BEAD_COUNTS = [4, 2, 5, 1, 3];
const SHORT_SCREEN_ROD_COUNT = 2;

function Beads({ count, fillClass }: { count: number; fillClass: string }): ReactNode {
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`h-8 w-[22px] rounded-full ${fillClass}`} />
      ))}
    </View>
  );
}

/** A decoration that takes the height that its parent has to spare. */
export function AbacusDrawing(): ReactNode {
  const rodCount = useIsShortScreen() ? SHORT_SCREEN_ROD_COUNT : LEFT_BEAD_COUNTS.length;
  return (
    <View className="grow justify-evenly gap-2 pb-2 pt-4">
      {LEFT_BEAD_COUNTS.slice(0, rodCount).map((leftCount) => (
        <View key={leftCount} className="flex-row items-center justify-between px-5">
          <View className="absolute left-0 right-0 top-[15px] h-0.5 bg-[#FFFFFF29]" />
          <Beads count={leftCount} fillClass="bg-result-text" />
          <Beads count={BEADS_PER_ROD - leftCount} fillClass="bg-primary-tint" />
        </View>
      ))}
    </View>
  );
}
