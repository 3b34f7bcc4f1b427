import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Text } from './text';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tag?: string;
  onPress: () => void;
}

/** A card row that opens another screen. */
export function ListRow({ icon, title, subtitle, tag, onPress }: ListRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2 active:bg-primary-soft"
    >
      <IconTile glyph={icon} />
      <View className="flex-1">
        <Text size="row" font="strong">
          {title}
          {tag ? <Text size="caption" font="strong" color="primary">{`  ·  ${tag}`}</Text> : null}
        </Text>
        {subtitle ? (
          <Text size="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
