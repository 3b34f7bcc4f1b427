import { expect, test } from '@playwright/test';

import { getButton } from './actions';
import { setElapsedSeconds, startCode } from './cpr-actions';
import { openApp } from './open-app';
import { waitForWrites } from './wait-for-writes';

test('a code survives a reload and ends in Salvos', async ({ page }) => {
  await startCode(page);
  await getButton(page, /^Choque/).click();
  await getButton(page, 'Minimizar').click();
  await waitForWrites(page);

  await setElapsedSeconds(page, 860);
  await openApp(page, '/saved');
  await getButton(page, /^PCR em andamento/).click();
  await getButton(page, /^RCE/).click();
  await getButton(page, 'Encerrar e salvar registro').click();
  await getButton(page, 'Encerrar e salvar').click();
  await getButton(page, 'Voltar').click();

  await expect(getButton(page, /Registro de PCR/)).toContainText('14:20 · 1 choque · RCE');
});
