import { expect, type Locator, type Page, test } from '@playwright/test';

import { listSeriousViolations } from '../accessibility';
import { DEVICES, emulateDevice } from '../devices';

/** Longer than the app's longest animation. */
const SETTLE_MS = 400;
const REPAINT_MS = 120;
const COLOR_SCHEMES = ['dark', 'light'] as const;

async function applyScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(REPAINT_MS);
}

async function auditScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  for (const colorScheme of COLOR_SCHEMES) {
    await applyScheme(page, colorScheme);
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function saveScreenshots(page: Page, name: string, scrollTarget?: Locator): Promise<void> {
  for (const device of DEVICES.toReversed()) {
    await emulateDevice(page, device);
    await page.waitForTimeout(SETTLE_MS);
    await scrollTarget?.evaluate((element) => {
      element.style.scrollMarginTop = '26px';
      element.scrollIntoView({ block: 'start' });
    });
    for (const colorScheme of COLOR_SCHEMES) {
      await applyScheme(page, colorScheme);
      await page.screenshot({
        path: `screenshots/${name}.${device.viewport.width}-${colorScheme}.png`,
      });
    }
  }
}

/**
 * Saves the current screen as screenshots/<name>.<width>-<scheme>.png, in both themes and sizes,
 * with scrollTarget at the top of its scroll view. The accessibility project runs axe on it instead.
 */
export function captureScreen(page: Page, name: string, scrollTarget?: Locator): Promise<void> {
  return test.info().project.name === 'accessibility'
    ? auditScreen(page, name)
    : saveScreenshots(page, name, scrollTarget);
}
