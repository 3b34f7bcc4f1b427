import type { Locator, Page } from '@playwright/test';

export const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
];
/** Longer than the app's longest animation. */
const SETTLE_MS = 400;
const REPAINT_MS = 120;

/**
 * Saves the current screen as screenshots/<name>.<width>-<scheme>.png, in both themes and sizes.
 * scrollTarget is first scrolled to the top of its scroll view.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of DEVICES.toReversed()) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_MS);
    await scrollTarget?.evaluate((element) => {
      element.style.scrollMarginTop = '26px';
      element.scrollIntoView({ block: 'start' });
    });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_MS);
      await page.screenshot({ path: `screenshots/${name}.${width}-${colorScheme}.png` });
    }
  }
}
