import type { Page } from '@playwright/test';

interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const DEVICES: readonly Device[] = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
];

export async function emulateDevice(page: Page, { viewport, insets }: Device): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}
