import type { Page } from '@playwright/test';

/** Opens the app at path and waits for its first screen. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}
