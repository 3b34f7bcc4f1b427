import { test } from '@playwright/test';

import { getButton } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

const PATHS_BY_SCENE = {
  chapters: '/lookups',
  code: '/lookups?table=cid10&query=J18',
  equivalents: '/lookups?table=cid11&query=I21',
  typo: '/lookups?table=cid10&query=pnemonia',
  'ignored-words': '/lookups?table=cid10&query=entorse de tornozelo direito',
  'no-words': '/lookups?table=cid10&query=...',
  'drugs-a-z': '/lookups?table=drugs',
  brand: '/lookups?table=drugs&query=busco',
  'drug-typo': '/lookups?table=drugs&query=dipirrona',
  'drug-suggestions': '/lookups?table=drugs&query=prednisoona',
  'no-match': '/lookups?table=drugs&query=nimodipino',
  'cid10-category': '/icd/cid10?id=J18',
  'cid10-code': '/icd/cid10?id=U07.1',
  'cid11-code': '/icd/cid11?id=CA40.07',
  'cid11-chapter': '/icd/cid11?id=section-0',
  drug: '/drug/dipirona',
  combination: '/drug/sulfametoxazol-trimetoprima?brand=Bactrim',
  injectable: '/drug/enoxaparina-sodica',
};

for (const [scene, path] of Object.entries(PATHS_BY_SCENE)) {
  test(`lookups ${scene}`, async ({ page }) => {
    await openApp(page, path);
    await captureScreen(page, `lookups-${scene}`);
  });
}

test('lookups label', async ({ page, context }) => {
  await openApp(page, '/drug/dipirona?brand=Novalgina');
  await context.setOffline(true);
  await captureScreen(page, 'lookups-label-offline');
  await context.setOffline(false);
  const textsByOutcome = {
    page: 'A bula é deste produto',
    null: 'Bula indisponível',
    timeout: 'A bula está demorando',
  };
  for (const [outcome, text] of Object.entries(textsByOutcome)) {
    await page.evaluate(
      (fakeLabelOutcome) => void Object.assign(globalThis, { fakeLabelOutcome }),
      outcome,
    );
    await getButton(page, 'Bula online').click();
    await page.getByText(text).waitFor();
    await captureScreen(page, `lookups-label-${outcome}`);
    await getButton(page, 'Voltar').click();
  }
});
