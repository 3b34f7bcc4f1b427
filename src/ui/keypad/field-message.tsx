import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

const APPEARANCES = {
  error: { glyph: CircleAlert, color: 'criticalText' },
  caution: { glyph: TriangleAlert, color: 'warningText' },
} as const;

export function FieldMessage({
  kind,
  text,
}: {
  kind: keyof typeof APPEARANCES;
  text: string;
}): ReactNode {
  const { glyph, color } = APPEARANCES[kind];
  return (
    <View
      className={`flex-row gap-2 rounded-tile px-2.5 py-1.5 ${kind === 'error' ? 'bg-critical-fill' : 'bg-warning-fill'}`}
    >
      <Icon glyph={glyph} size={17} color={color} />
      <Text role="alert" size="caption" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
