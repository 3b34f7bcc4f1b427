import { expect, type Page, test } from '@playwright/test';

import { getResultCard } from './actions';
import { fillGrowth, getChart, touchAndDrag } from './chart-actions';
import { openApp } from './open-app';

async function plotOneYearOldBoy(page: Page): Promise<void> {
  await openApp(page, '/tool/growth');
  await fillGrowth(page, 'Menino', { Meses: '12', Peso: '9,6' });
  await expect(getChart(page)).toBeInViewport({ ratio: 1 });
}

test('5: a boy of 12 months and 9.6 kg is plotted near z 0 and percentile 50', async ({ page }) => {
  await plotOneYearOldBoy(page);

  await expect(getResultCard(page)).toContainText('−0,04');
  await expect(getResultCard(page)).toContainText('Percentil 48,3');
  await expect(getChart(page)).toContainText('12 meses · 9,6 kg');
  await expect(getChart(page).locator('circle')).toBeInViewport();
});

test('a horizontal drag on the chart reads the curves', async ({ page }) => {
  await plotOneYearOldBoy(page);

  await touchAndDrag(page, { x: -160, y: 0 });

  await expect(getChart(page)).toContainText(/0\sdias.*3,3\skg/);
});

test('a vertical drag on the chart scrolls the form', async ({ page }) => {
  await plotOneYearOldBoy(page);

  await touchAndDrag(page, { x: 0, y: -250 });

  await expect(page.getByText('Como é calculado')).toBeInViewport();
});
