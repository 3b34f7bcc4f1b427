import { expect, type Page, test } from '@playwright/test';

import { formatDuration } from '@/domain/cpr/duration';

import { getButton, getField, selectOption, typeOnKeypad } from '../actions';
import { setElapsedSeconds, startCode } from '../cpr-actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

// An animation never finishes under a fixed clock.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function logEventAt(page: Page, elapsedSeconds: number, name: RegExp): Promise<void> {
  await setElapsedSeconds(page, elapsedSeconds);
  await getButton(page, name).click();
}

async function captureAt(page: Page, elapsedSeconds: number, name: string): Promise<void> {
  await setElapsedSeconds(page, elapsedSeconds);
  await expect(page.getByRole('timer')).toHaveText([formatDuration(elapsedSeconds * 1000)]);
  await captureScreen(page, name);
}

test('cpr start', async ({ page }) => {
  await openApp(page, '/cpr');
  await captureScreen(page, 'cpr-01-start');
  await openApp(page, '/cpr?notifications=askable');
  await selectOption(page, 'Criança');
  await captureScreen(page, 'cpr-02-start-askable');
  await openApp(page, '/cpr?exactAlarms=on');
  await captureScreen(page, 'cpr-start-exact-alarms');
  await openApp(page, '/cpr?exactAlarms=on&notifications=refused');
  await captureScreen(page, 'cpr-start-refused');
});

test('cpr adult', async ({ page }) => {
  await startCode(page);
  await captureAt(page, 6, 'cpr-03-started');
  await selectOption(page, 'Adulto');
  await logEventAt(page, 10, /^Choque/);
  await logEventAt(page, 135, /^Choque/);
  await logEventAt(page, 210, /^Adrenalina/);
  await captureAt(page, 258, 'cpr-04-rhythm-check');
  await logEventAt(page, 370, /^Choque/);
  await captureAt(page, 408, 'cpr-05-adrenaline-due');
  await getButton(page, 'Minimizar').click();
  await captureScreen(page, 'cpr-06-bar');
  await getButton(page, /^PCR em andamento/).click();
  await logEventAt(page, 495, /^RCE/);
  await captureAt(page, 860, 'cpr-07-rosc');
  await getButton(page, 'Ver linha do tempo').click();
  await captureScreen(page, 'cpr-timeline');
  await getButton(page, 'Voltar').click();
  await getButton(page, 'Encerrar e salvar registro').click();
  await captureScreen(page, 'cpr-08-end');
  await getButton(page, 'Encerrar e salvar').click();
  await getButton(page, 'Compartilhar').waitFor();
  await page.getByText('Registro salvo').waitFor({ state: 'detached' });
  await captureScreen(page, 'cpr-09-log');
  await captureScreen(page, 'cpr-10-log-timeline', page.getByText('Linha do tempo'));
});

test('cpr note', async ({ page }) => {
  await startCode(page);
  await getButton(page, 'Anotar').click();
  await getField(page, 'Nota').fill(
    'Intubação com tubo 7,5, fixado em 22 cm e confirmado por capnografia',
  );
  await captureScreen(page, 'cpr-note-1-editing');
  await getButton(page, 'Cancelar').click();
  await captureScreen(page, 'cpr-note-2-discard');
  await getButton(page, 'Continuar editando').click();
  await getButton(page, 'Salvar').click();
  await page.getByRole('switch').click();
  await captureScreen(page, 'cpr-note-3-logged');
});

test('cpr patient', async ({ page }) => {
  await openApp(page, '/cpr/patient');
  await captureScreen(page, 'cpr-patient-1-unknown');
  await selectOption(page, 'Adulto');
  await captureScreen(page, 'cpr-patient-2-adult');
  await selectOption(page, 'Criança');
  await typeOnKeypad(page, 'Peso', '62');
  await captureScreen(page, 'cpr-patient-3-caution');
  await getButton(page, '0').click();
  await captureScreen(page, 'cpr-patient-4-error');
});

test('cpr child', async ({ page }) => {
  await startCode(page, '/?notifications=refused');
  await selectOption(page, 'Criança');
  await captureAt(page, 20, 'cpr-11-child-refused');
  await getButton(page, 'Informar peso').click();
  await typeOnKeypad(page, 'Peso', '10,5');
  await captureScreen(page, 'cpr-12-weight');
  await getButton(page, 'Fechar teclado').click();
  await captureScreen(page, 'cpr-13-doses');
  await getButton(page, 'Voltar').click();
  await captureAt(page, 320, 'cpr-14-child-overdue');
  await getButton(page, '5 Hs e 5 Ts').click();
  await captureAt(page, 5400, 'cpr-15-causes');
  await getButton(page, 'Voltar').click();
  await captureScreen(page, 'cpr-16-idle');
});

test('cpr left open', async ({ page }) => {
  await startCode(page, '/saved');
  await selectOption(page, 'Adulto');
  await logEventAt(page, 75, /^Choque/);
  await captureAt(page, 1900, 'cpr-idle-1-banner');
  await getButton(page, 'Nova PCR').click();
  await getButton(page, 'Minimizar').click();
  await getButton(page, /^Registro de PCR/).click();
  await getButton(page, 'Compartilhar').waitFor();
  await captureScreen(page, 'cpr-idle-2-abandoned-log');
});

test('cpr failures', async ({ page }) => {
  await startCode(page, '/?storage=readonly');
  await selectOption(page, 'Adulto');
  await logEventAt(page, 10, /^Choque/);
  await captureAt(page, 45, 'cpr-failure-1-write');
  await getButton(page, 'Encerrar e salvar registro').click();
  await getButton(page, 'Encerrar e salvar').click();
  await getButton(page, 'Copiar registro').waitFor();
  await captureScreen(page, 'cpr-failure-2-ended-write');
  await startCode(page, '/?notifications=failing');
  await captureAt(page, 6, 'cpr-failure-3-notifications');
});
