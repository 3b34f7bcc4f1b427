import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Severity } from '@/domain/tool/bands';

import { Text } from './text';
import { useColors } from './theme';

interface SeverityChipProps {
  label: string;
  severity: Severity;
  isSmall?: boolean;
}

export function SeverityChip({ label, severity, isSmall }: SeverityChipProps): ReactNode {
  const colors = useColors();
  return (
    <View
      className={`shrink rounded-field border ${isSmall ? 'px-2 py-px' : 'px-2.5 py-[3px]'}`}
      style={{
        backgroundColor: colors[`${severity}Fill`],
        borderColor: severity === 'neutral' ? colors.border : 'transparent',
      }}
    >
      <Text
        size={isSmall ? 'label' : 'caption'}
        font="strong"
        color={`${severity}Text`}
        numberOfLines={2}
        className="text-center"
      >
        {label}
      </Text>
    </View>
  );
}
