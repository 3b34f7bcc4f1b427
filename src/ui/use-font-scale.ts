import { useWindowDimensions } from 'react-native';

import { clampValue } from '@/domain/numbers/arithmetic';

import { MAX_FONT_SCALE } from './tokens';

/** The factor by which the user's text size setting enlarges text, from 1 to MAX_FONT_SCALE. */
export function useFontScale(): number {
  return clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
