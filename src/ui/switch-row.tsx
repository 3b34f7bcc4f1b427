import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RowLabel } from './row-label';

interface SwitchRowProps {
  label: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A card row whose whole width toggles a switch. */
export function SwitchRow({ label, caption, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={caption}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2 active:bg-primary-soft"
    >
      <RowLabel label={label} caption={caption} />
      <View
        className={`w-[50px] rounded-full p-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-control-border'}`}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
