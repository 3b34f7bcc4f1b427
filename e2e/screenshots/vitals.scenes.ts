import { expect, type Page, test } from '@playwright/test';

import { getButton, getResultCard, selectOption } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

const TAP_AREA_NAME = /Toque a cada/;
/** The longest step of the clock that does not interrupt a count. */
const CLOCK_STEP_SECONDS = 3;

// An animation never finishes under a fixed clock.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Starts a count at time 0 of a fixed clock, and taps tapCount times. */
async function countBeats(page: Page, tapCount: number): Promise<void> {
  await page.clock.setFixedTime(0);
  await getButton(page, 'Iniciar').click();
  // The preview delays a pointer's press-in with a timer, and that of Enter not at all.
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++)
    await getButton(page, TAP_AREA_NAME).press('Enter');
}

/** Moves the clock of a count one step at a time, from startSeconds to endSeconds. */
async function advanceCount(page: Page, startSeconds: number, endSeconds: number): Promise<void> {
  const tapArea = getButton(page, TAP_AREA_NAME);
  for (let seconds = startSeconds; seconds < endSeconds; seconds += CLOCK_STEP_SECONDS) {
    const previousTexts = await tapArea.allTextContents();
    await page.clock.setFixedTime((seconds + CLOCK_STEP_SECONDS) * 1000);
    await expect(tapArea).not.toHaveText(previousTexts);
  }
}

test('vitals', async ({ page }) => {
  await page.clock.setFixedTime(0);
  await openApp(page, '/vitals');
  await captureScreen(page, 'vitals-1-idle');

  await selectOption(page, '6 a 11 anos');
  await countBeats(page, 24);
  await advanceCount(page, 0, 12);
  await getButton(page, TAP_AREA_NAME).blur();
  await captureScreen(page, 'vitals-2-counting');
  await advanceCount(page, 12, 18);
  await expect(getResultCard(page)).toContainText('96bpm');
  await captureScreen(page, 'vitals-3-normal');

  await selectOption(page, 'Frequência respiratória');
  await selectOption(page, '30 segundos');
  await countBeats(page, 17);
  await advanceCount(page, 0, 33);
  await captureScreen(page, 'vitals-4-high');

  await selectOption(page, 'Frequência cardíaca');
  await countBeats(page, 0);
  await getButton(page, 'Parar').click();
  await captureScreen(page, 'vitals-5-stopped');

  await getButton(page, 'Nova contagem').click();
  await countBeats(page, 0);
  await advanceCount(page, 0, 18);
  await captureScreen(page, 'vitals-6-empty');

  await getButton(page, 'Nova contagem').click();
  await countBeats(page, 0);
  await page.clock.setFixedTime(10_000);
  await getButton(page, 'Nova contagem').waitFor();
  await captureScreen(page, 'vitals-7-interrupted');
});
