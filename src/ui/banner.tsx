import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Severity } from '@/domain/tool/bands';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const APPEARANCES = {
  normal: { glyph: CircleCheck, fillClass: 'bg-normal-fill', color: 'normalText' },
  warning: { glyph: TriangleAlert, fillClass: 'bg-warning-fill', color: 'warningText' },
  critical: { glyph: OctagonAlert, fillClass: 'bg-critical-fill', color: 'criticalText' },
  neutral: { glyph: Info, fillClass: 'bg-primary-soft', color: 'primary' },
} as const;

interface BannerProps {
  severity: Severity;
  title?: string;
  text: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ severity, title, text, icon, action }: BannerProps): ReactNode {
  const { glyph, fillClass, color } = APPEARANCES[severity];
  return (
    <View className={`flex-row gap-2.5 rounded-field p-3 ${fillClass}`}>
      <Icon glyph={icon ?? glyph} size={18} color={color} />
      <View className="flex-1">
        {title ? (
          <Text size="caption" font="strong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text size="caption" color={color}>
          {text}
        </Text>
        {action && <Button {...action} variant="outline" isSmall className="mt-2 self-start" />}
      </View>
    </View>
  );
}
