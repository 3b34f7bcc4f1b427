import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type ColorScheme, type Palette, PALETTES, toKebabCase } from './tokens';

function createVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [`--${toKebabCase(name)}`, color]),
    ),
  );
}

const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) };

const SchemeContext = createContext<ColorScheme>('light');

/** Fills its parent and applies scheme to the colour classes and to useColors below it. */
export function ThemeScope({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}
