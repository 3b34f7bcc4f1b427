import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export const CardHeading = memo(function CardHeading({
  icon,
  title,
}: {
  icon: LucideIcon;
  title: string;
}) {
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      <Icon glyph={icon} size={22} color="primary" />
      <Text role="heading" size="row" font="strong" className="shrink">
        {title}
      </Text>
    </View>
  );
});

interface DisclosureHeadingProps {
  icon: LucideIcon;
  title: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** A card heading that expands or collapses the content under it. */
export function DisclosureHeading({
  icon,
  title,
  isExpanded,
  onPress,
}: DisclosureHeadingProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-14 flex-row items-center px-4 active:opacity-70"
    >
      <CardHeading icon={icon} title={title} />
      <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
    </Pressable>
  );
}
