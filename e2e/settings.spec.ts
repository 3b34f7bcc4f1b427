import { expect, test } from '@playwright/test';

import { getButton } from './actions';
import { openApp } from './open-app';
import appConfig from '../app.json';

test('"Sobre" shows the version of app.json', async ({ page }) => {
  await openApp(page, '/settings');

  await getButton(page, /^Sobre o Ábaco/).click();

  await expect(page.getByText(`Versão ${appConfig.expo.version}`)).toBeVisible();
});
