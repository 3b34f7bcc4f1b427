import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1.5 px-8 py-6">
      <View className="mb-2.5 h-[72px] w-[72px] items-center justify-center rounded-result bg-primary-soft">
        <Icon glyph={icon} size={32} color="primary" />
      </View>
      <Text role="heading" size="header" font="strong" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      <Button {...action} className="mt-3.5" />
    </View>
  );
}
