import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the Chromium on PATH, or the browser that CHROMIUM_PATH names. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: ['--disable-gpu', '--font-render-hinting=none'],
  };
}
