import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { CardHeading } from './card-heading';
import { Text } from './text';

interface BulletCardProps {
  icon: LucideIcon;
  title: string;
  items: readonly string[];
  isSmall?: boolean;
}

export function BulletCard({ icon, title, items, isSmall }: BulletCardProps): ReactNode {
  return (
    <Card className="gap-2.5 p-4">
      <CardHeading icon={icon} title={title} />
      {items.map((item) => (
        <View key={item} className="flex-row">
          <View className="ml-[9px] mr-[18px] mt-2 h-[5px] w-[5px] rounded-full bg-neutral" />
          <Text selectable size={isSmall ? 'caption' : 'body'} color="muted" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </Card>
  );
}
