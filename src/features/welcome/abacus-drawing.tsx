import type { ReactNode } from 'react';
import { View } from 'react-native';

const BEADS_PER_ROD = 7;
/** How many beads of each rod rest at its left end. */
const LEFT_BEAD_COUNTS = [4, 2, 5, 1, 3];

function Beads({ count, fillClass }: { count: number; fillClass: string }): ReactNode {
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`h-8 w-[22px] rounded-full ${fillClass}`} />
      ))}
    </View>
  );
}

/** A decoration that fills its parent's spare height. Rods that do not fit wrap out of view. */
export function AbacusDrawing(): ReactNode {
  return (
    <View className="mb-2 mt-4 min-h-8 grow overflow-hidden">
      <View className="absolute h-full w-full flex-wrap justify-evenly gap-2">
        {LEFT_BEAD_COUNTS.map((leftCount) => (
          <View key={leftCount} className="w-full flex-row items-center justify-between px-5">
            <View className="absolute left-0 right-0 top-[15px] h-0.5 bg-white-overlay" />
            <Beads count={leftCount} fillClass="bg-result-text" />
            <Beads count={BEADS_PER_ROD - leftCount} fillClass="bg-primary-tint" />
          </View>
        ))}
      </View>
    </View>
  );
}
