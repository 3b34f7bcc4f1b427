import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors, useScheme } from './theme';
import { MAX_FONT_SCALE } from './tokens';

/** A TextInput in the theme's colours. Its parent draws the border and the focus ring. */
export function TextField({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={`${colors.primary}80`}
      style={[{ color: colors.text, outlineStyle: 'solid', outlineWidth: 0 }, style]}
      {...props}
    />
  );
}
