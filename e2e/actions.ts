import type { Locator, Page } from '@playwright/test';

import { DRAWING_SIZE, type Point } from '@/data/burns/body-tables';

const KEY_LABELS: Record<string, string> = { ',': 'Vírgula', '-': 'Sinal de menos' };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getResultCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Resultado', exact: true });
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Focuses the field and types text on the app's keypad, which stays open. */
export async function typeOnKeypad(page: Page, fieldName: string, text: string): Promise<void> {
  await getField(page, fieldName).focus();
  for (const character of text) await getButton(page, KEY_LABELS[character] ?? character).click();
}

/** Pastes each text into the field that its key names, then closes the keypad. */
export async function fillFields(page: Page, textsByField: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByField)) await getField(page, name).fill(text);
  await getButton(page, 'Fechar teclado').click();
}

export async function showExample(page: Page): Promise<void> {
  await getButton(page, 'Como é calculado').click();
  await getButton(page, 'Ver exemplo').click();
}

export async function saveCalculation(page: Page, note: string): Promise<void> {
  await getButton(page, 'Salvar cálculo').click();
  await getField(page, 'Nota').fill(note);
  await getButton(page, 'Salvar').click();
  await getField(page, 'Nota').waitFor({ state: 'detached' });
}

/** Taps the body diagram at point, in drawing units. */
export async function tapBody(
  page: Page,
  view: 'Frente' | 'Costas',
  point: Point,
  delayMs = 0,
): Promise<void> {
  const figure = page.getByRole('img', { name: `Diagrama: ${view}` });
  const scale = (await figure.evaluate((element) => element.clientWidth)) / DRAWING_SIZE.width;
  await figure.click({ position: { x: point.x * scale, y: point.y * scale }, delay: delayMs });
}
