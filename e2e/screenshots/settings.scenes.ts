import { test } from '@playwright/test';

import { getButton } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('first launch', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Entendi, começar').waitFor();
  await captureScreen(page, 'first-launch');
});

test('settings', async ({ page }) => {
  await openApp(page, '/settings?storage=12');
  await captureScreen(page, 'settings-1-top');
  await captureScreen(page, 'settings-2-bottom', getButton(page, /^Sobre o Ábaco/));
  await getButton(page, /^Limpar histórico/).click();
  await captureScreen(page, 'settings-3-clear-history');
  await getButton(page, 'Cancelar').click();
  await getButton(page, /^Sobre o Ábaco/).click();
  await captureScreen(page, 'about-1-top');
  await captureScreen(page, 'about-2-sources', page.getByText('Fontes dos dados'));
});

test('settings on Android', async ({ page }) => {
  await openApp(page, '/settings?exactAlarms=on');
  await captureScreen(
    page,
    'settings-4-exact-alarms',
    page.getByRole('heading', { name: 'Aparelho' }),
  );
});

test('error boundaries', async ({ page }) => {
  for (const [name, path] of Object.entries({ screen: '/vitals', root: '/cpr' })) {
    await openApp(page, `${path}?crash=on`);
    await getButton(page, 'Iniciar').click();
    await getButton(page, 'Tentar de novo').waitFor();
    await captureScreen(page, `crash-${name}`);
  }
});
