import { test } from '@playwright/test';

import { loadTools } from '@test/load-tools';

import { getButton, showExample } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

for (const { id } of loadTools(require)) {
  test(`tool ${id}`, async ({ page }) => {
    await openApp(page, `/tool/${id}`);
    await captureScreen(page, `tool-${id}-1-empty`);
    await showExample(page);
    await captureScreen(page, `tool-${id}-2-example`, page.getByText('Exemplo', { exact: true }));
    await captureScreen(page, `tool-${id}-3-steps`, getButton(page, 'Como é calculado'));
  });
}
