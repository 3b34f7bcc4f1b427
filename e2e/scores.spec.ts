import { expect, type Locator, type Page, test } from '@playwright/test';

import { getButton, getResultCard } from './actions';
import { DEVICES, emulateDevice } from './devices';
import { openApp } from './open-app';

const GLASGOW_ITEMS = ['Abertura ocular', 'Resposta verbal', 'Resposta motora'];
const NIHSS_ITEM_NUMBERS = '1a 1b 1c 2 3 4 5a 5b 6a 6b 7 8 9 10 11'.split(' ');
/** Allows a row to lose a pixel or two at the edge of the scroll view. */
const FULLY_VISIBLE = { ratio: 0.95 };

/** Playwright scrolls before it clicks, so visibility is asserted first. */
async function tapWithoutScrolling(target: Locator): Promise<void> {
  await expect(target).toBeInViewport(FULLY_VISIBLE);
  await target.click();
}

async function answerNihss(page: Page): Promise<void> {
  for (const itemNumber of NIHSS_ITEM_NUMBERS) {
    const options = page.getByRole('radiogroup', { name: new RegExp(`^${itemNumber}[.] `) });
    await tapWithoutScrolling(options.getByRole('radio').nth(2));
  }
}

for (const device of DEVICES) {
  test.describe(`${device.viewport.width}×${device.viewport.height}`, () => {
    test.beforeEach(({ page }) => emulateDevice(page, device));

    for (const { answers, expectedText } of [
      { answers: ['Espontânea', 'Orientada', 'Obedece a comandos'], expectedText: '15de 15' },
      { answers: ['Ausente', 'Ausente', 'Ausente'], expectedText: '3de 15' },
      { answers: ['Não testável', 'Não testável', 'Não testável'], expectedText: 'Não há total' },
    ]) {
      test(`Glasgow takes three taps and no scrolling: ${answers.join(', ')}`, async ({ page }) => {
        await openApp(page, '/tool/glasgow');

        for (const [index, name] of GLASGOW_ITEMS.entries()) {
          const options = page.getByRole('radiogroup', { name });
          await tapWithoutScrolling(options.getByRole('radio', { name: answers[index] }));
        }

        await expect(getResultCard(page)).toContainText(expectedText);
      });
    }

    test('NIHSS takes fifteen taps and no scrolling', async ({ page }) => {
      await openApp(page, '/tool/nihss');

      await answerNihss(page);

      await expect(getResultCard(page)).toContainText('30de 42');
    });

    test('"Limpar" scrolls back to the first item', async ({ page }) => {
      await openApp(page, '/tool/nihss');
      await answerNihss(page);

      await getButton(page, 'Limpar').click();

      await expect(page.getByRole('radio', { name: 'Alerta' })).toBeInViewport(FULLY_VISIBLE);
    });
  });
}
