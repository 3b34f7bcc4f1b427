const FIXED_COLORS = {
  white: '#FFFFFF',
  whiteOverlay: '#FFFFFF29',
  controlBorder: '#7C928C',
  tabBar: '#0A5C5A',
  tabBarInactive: '#C8E6E1',
  scrim: '#04100E99',
  normal: '#22C55E',
  warning: '#F59E0B',
  critical: '#EF4444',
  neutral: '#8CA39A',
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: '#F3F6F4',
  surface: '#FFFFFF',
  surfaceAlt: '#F3F7F5',
  control: '#E4EBE8',
  controlSelected: '#FFFFFF',
  key: '#FFFFFF',
  keyAlt: '#D3DEDA',
  border: '#DDE5E1',
  text: '#122A26',
  muted: '#566863',
  primary: '#0A5C5A',
  onPrimary: '#FFFFFF',
  primarySoft: '#E2F0EE',
  primaryTint: '#8FCFC6',
  inverse: '#122A26',
  inverseAccent: '#8FDCD0',
  figure: '#DCE6E2',
  resultStart: '#0D6B67',
  resultEnd: '#063F40',
  resultBorder: '#00000000',
  resultText: '#FFFFFF',
  resultMuted: '#C8E6E1',
  normalFill: '#DCFCE7',
  normalText: '#166534',
  warningFill: '#FEF3C7',
  warningText: '#78350F',
  criticalFill: '#FEE2E2',
  criticalText: '#991B1B',
  neutralFill: '#F3F7F5',
  neutralText: '#566863',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: '#0C1615',
  surface: '#14211F',
  surfaceAlt: '#1A2A28',
  control: '#0C1615',
  controlSelected: '#173330',
  key: '#223432',
  keyAlt: '#14211F',
  border: '#2B3C39',
  text: '#E2ECE9',
  muted: '#93A5A0',
  primary: '#5CC2B5',
  onPrimary: '#00261F',
  primarySoft: '#173330',
  primaryTint: '#245A54',
  inverse: '#2B3C39',
  inverseAccent: '#8FDCD0',
  figure: '#34484A',
  resultStart: '#1A2A28',
  resultEnd: '#1A2A28',
  resultBorder: '#2B3C39',
  resultText: '#E2ECE9',
  resultMuted: '#93A5A0',
  normalFill: '#173D28',
  normalText: '#8FD8AB',
  warningFill: '#4A3814',
  warningText: '#F0CD85',
  criticalFill: '#4A1A1D',
  criticalText: '#F4A9A4',
  neutralFill: '#1A2A28',
  neutralText: '#93A5A0',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type ColorScheme = keyof typeof PALETTES;

/** One family for each weight: Android does not select a bundled font by fontWeight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'Inter_800ExtraBold',
  mono: 'IBMPlexMono_400Regular',
  monoStrong: 'IBMPlexMono_600SemiBold',
};

export const TYPE_SCALE = {
  result: { size: 40, lineHeight: 48 },
  title: { size: 28, lineHeight: 34 },
  large: { size: 22, lineHeight: 28 },
  header: { size: 17, lineHeight: 24 },
  row: { size: 16, lineHeight: 22 },
  body: { size: 15, lineHeight: 22 },
  caption: { size: 13, lineHeight: 18 },
  label: { size: 12, lineHeight: 16 },
};

export const RADII = { badge: 8, tile: 11, field: 14, card: 20, result: 24, sheet: 28 };

/** Values of the boxShadow style. */
export const SHADOWS = {
  card: '0 2px 10px rgba(18, 42, 38, 0.06)',
  control: '0 1px 2px rgba(18, 42, 38, 0.16)',
  raised: '0 6px 16px rgba(6, 32, 32, 0.18)',
  sheet: '0 -4px 16px rgba(18, 42, 38, 0.08)',
};

export const SCREEN_MARGIN = 18;
export const MAX_FONT_SCALE = 1.3;
/** For text in a width so tight that a larger scale would hide or break a word. */
export const MAX_TIGHT_FONT_SCALE = 1.1;
export const DURATIONS_MS = { press: 120, expand: 180, sheet: 260 };

/** Turns a token name into its class name: `surfaceAlt` is `surface-alt`. */
export function toKebabCase(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
