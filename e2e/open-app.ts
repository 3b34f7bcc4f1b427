import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Opens the app at path, accepts the disclaimer of a first launch, and waits for the screen. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  const firstHeading = page.getByRole('heading').first();
  const acceptButton = getButton(page, 'Entendi, começar');
  await firstHeading.waitFor();
  if (await acceptButton.isVisible()) {
    await acceptButton.click();
    await acceptButton.waitFor({ state: 'detached' });
    await firstHeading.waitFor();
  }
  // A tool mounts its later inputs and the sections under them after its first frame.
  if (await getButton(page, 'Limpar').isVisible())
    await getButton(page, 'Como é calculado').waitFor();
}
