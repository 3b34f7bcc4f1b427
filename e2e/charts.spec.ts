import { expect, test } from '@playwright/test';

import { getChart, plotOneYearOldBoy, touchAndDrag } from './chart-actions';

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
