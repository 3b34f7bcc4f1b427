import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

/** A scroll animation that is still running cancels a press, which would make a test flaky. */
const WITHOUT_MOTION = { contextOptions: { reducedMotion: 'reduce' } } as const;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: getChromiumOptions(),
  },
  webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', use: WITHOUT_MOTION },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5 },
    },
    {
      name: 'accessibility',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
      use: WITHOUT_MOTION,
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
});
