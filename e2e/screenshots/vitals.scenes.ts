import { type Page, test } from '@playwright/test';

import { getButton, selectOption } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

async function countBeats(page: Page, tapCount: number): Promise<void> {
  await getButton(page, 'Iniciar').click();
  await getButton(page, /Toque a cada/).click({ clickCount: tapCount, delay: 70 });
}

test('vitals', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/vitals');
  await captureScreen(page, 'vitals-1-idle');

  await selectOption(page, '3 a 5 anos');
  await selectOption(page, '30 segundos');
  await countBeats(page, 48);
  await captureScreen(page, 'vitals-2-counting');
  await page.clock.runFor(30_000);
  await captureScreen(page, 'vitals-3-normal');

  await selectOption(page, 'Frequência respiratória');
  await selectOption(page, 'Recém-nascido');
  await countBeats(page, 68);
  await page.clock.runFor(60_000);
  await captureScreen(page, 'vitals-4-high');

  await selectOption(page, 'Frequência cardíaca');
  await getButton(page, 'Iniciar').click();
  await getButton(page, 'Parar').click();
  await captureScreen(page, 'vitals-5-stopped');

  await getButton(page, 'Nova contagem').click();
  await getButton(page, 'Iniciar').click();
  await page.clock.runFor(16_000);
  await captureScreen(page, 'vitals-6-empty');

  await getButton(page, 'Nova contagem').click();
  await getButton(page, 'Iniciar').click();
  await page.clock.fastForward(10_000);
  await captureScreen(page, 'vitals-7-interrupted');
});
