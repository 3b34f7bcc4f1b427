import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { type ColorName, MAX_FONT_SCALE } from './tokens';

const SIZE_CLASSES = {
  result: 'text-result tracking-[-1px]',
  title: 'text-title tracking-[-0.6px]',
  large: 'text-large',
  header: 'text-header',
  row: 'text-row',
  body: 'text-body',
  caption: 'text-caption',
  label: 'text-label',
};

const FONT_CLASSES = {
  regular: 'font-regular',
  strong: 'font-strong',
  display: 'font-display',
  mono: 'font-mono',
  monoStrong: 'font-mono-strong',
};

export type TextSize = keyof typeof SIZE_CLASSES;

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  font?: keyof typeof FONT_CLASSES;
  color?: ColorName;
}

export function Text({
  size = 'body',
  font = 'regular',
  color = 'text',
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${FONT_CLASSES[font]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
