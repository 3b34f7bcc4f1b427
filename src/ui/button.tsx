import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';
import type { ColorName } from './tokens';

const VARIANTS = {
  primary: { surfaceClasses: 'bg-primary', color: 'onPrimary' },
  outline: { surfaceClasses: 'border border-border bg-surface', color: 'text' },
  soft: { surfaceClasses: 'bg-primary-soft', color: 'primary' },
  light: { surfaceClasses: 'bg-white', color: 'tabBar' },
  destructive: { surfaceClasses: 'bg-critical-fill', color: 'criticalText' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Layout classes, such as `flex-1` or `self-start`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  className,
}: ButtonProps): ReactNode {
  const { surfaceClasses, color } = VARIANTS[variant];
  const sizeClasses = isSmall ? 'min-h-9 px-3.5' : 'min-h-12 px-[18px]';
  return (
    <ScalePressable
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={isSmall ? 4 : 0}
      className={className}
    >
      <View
        className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${sizeClasses} ${surfaceClasses} ${isDisabled ? 'opacity-40' : ''}`}
      >
        {icon && <Icon glyph={icon} size={isSmall ? 16 : 18} color={color} />}
        <Text
          size={isSmall ? 'caption' : 'body'}
          font="strong"
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isOutlined,
  isDisabled,
}: IconButtonProps): ReactNode {
  const surfaceClasses = isOutlined ? 'h-12 w-12 border border-border bg-surface' : 'h-11 w-11';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full active:bg-primary-soft ${surfaceClasses} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon glyph={icon} size={isOutlined ? 20 : 22} color={color} isFilled={isFilled} />
    </Pressable>
  );
}
