import type { Config } from 'tailwindcss';

import {
  FONT_FAMILIES,
  PALETTES,
  RADII,
  SCREEN_MARGIN,
  TYPE_SCALE,
  toKebabCase,
} from './src/ui/tokens';

function mapTokens<Token, Value>(
  tokens: Record<string, Token>,
  getValue: (token: Token, className: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [
      toKebabCase(name),
      getValue(token, toKebabCase(name)),
    ]),
  );
}

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A phone has no CSS reset. The other plugins are unused, and each adds variables to every element.
  corePlugins: {
    preflight: false,
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(PALETTES.light, (_color, className) => `var(--${className})`),
    },
    fontFamily: mapTokens(FONT_FAMILIES, (family) => [family]),
    fontSize: mapTokens(TYPE_SCALE, ({ size, lineHeight }): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
      spacing: { margin: `${SCREEN_MARGIN}px` },
    },
  },
} satisfies Config;
