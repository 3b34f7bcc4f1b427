import { expect, type Locator, type Page } from '@playwright/test';

import { fillFields, selectOption } from './actions';
import { openApp } from './open-app';

const DRAG_STEP_COUNT = 10;

export function getChart(page: Page): Locator {
  return page.getByRole('img', { name: /^Gráfico/ });
}

/** Fills the growth form with a typed age. */
export async function fillGrowth(
  page: Page,
  sex: 'Menino' | 'Menina',
  textsByField: Record<string, string>,
): Promise<void> {
  await selectOption(page, sex);
  await selectOption(page, 'Digitada');
  await fillFields(page, textsByField);
}

export async function answerQuestion(
  page: Page,
  name: string,
  answer: 'Sim' | 'Não',
): Promise<void> {
  await page.getByRole('radiogroup', { name }).getByRole('radio', { name: answer }).click();
}

/** Describes an untreated baby with no risk factor on the phototherapy form. */
export async function selectWellBaby(page: Page, gestationalAge: string): Promise<void> {
  await selectOption(page, gestationalAge);
  await page.getByRole('checkbox', { name: 'Nenhum destes' }).click();
  await answerQuestion(page, 'Sinais de encefalopatia', 'Não');
  await answerQuestion(page, 'Recebeu fototerapia', 'Não');
}

/** Drags a finger from the centre of the chart by offset, and leaves it on the screen. */
export async function touchAndDrag(page: Page, offset: { x: number; y: number }): Promise<void> {
  // Hovering waits for the form to stop scrolling.
  await getChart(page).hover();
  const start = await getChart(page).evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const devTools = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / DRAG_STEP_COUNT;
    await devTools.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction }],
    });
  }
}

export async function plotOneYearOldBoy(page: Page): Promise<void> {
  await openApp(page, '/tool/growth');
  await fillGrowth(page, 'Menino', { Meses: '12', Peso: '9,6' });
  await expect(getChart(page)).toBeInViewport({ ratio: 1 });
}
