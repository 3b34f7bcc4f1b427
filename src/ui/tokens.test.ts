import { calculateContrast } from '@test/contrast';

import { PALETTES } from './tokens';

const TEXT_ON_FILL_PAIRS = [
  ...['background', 'surface', 'surfaceAlt', 'control', 'primarySoft'].flatMap((fill) =>
    ['text', 'muted', 'primary'].map((text) => [text, fill]),
  ),
  ...['normal', 'warning', 'critical', 'neutral'].map((severity) => [
    `${severity}Text`,
    `${severity}Fill`,
  ]),
  ['onPrimary', 'primary'],
  ['text', 'primaryTint'],
  ['resultMuted', 'resultStart'],
  ['tabBarInactive', 'tabBar'],
  ['inverseAccent', 'inverse'],
];

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  test.each(TEXT_ON_FILL_PAIRS)('%s on %s meets WCAG AA', (text, fill) => {
    expect(
      calculateContrast(PALETTES[scheme][text], PALETTES[scheme][fill]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
