import { expect, test } from '@playwright/test';

import { showExample } from './actions';
import { openApp } from './open-app';

// Leaves a formula the room that it has on a 360-wide phone at a font scale of 1.3.
test.use({ viewport: { width: 300, height: 640 } });

for (const toolId of ['ckd-epi', 'mdrd', 'cockcroft-gault', 'bsa', 'meld', 'growth']) {
  test(`the formulas of ${toolId} fit a narrow screen`, async ({ page }) => {
    await openApp(page, `/tool/${toolId}`);
    await showExample(page);
    const formulas = page.getByRole('img', { name: /×/ });
    await formulas.filter({ hasText: '≈' }).first().waitFor();

    const overflowingTexts = await formulas.evaluateAll((lines) =>
      lines.flatMap((line) =>
        Array.from(line.querySelectorAll('*'))
          .filter(
            (box) => box.getBoundingClientRect().right > line.getBoundingClientRect().right + 1,
          )
          .map((box) => box.textContent),
      ),
    );

    expect(overflowingTexts).toEqual([]);
  });
}
