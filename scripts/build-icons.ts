import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const glyph = logo.replace(/<rect width="36"[^>]*>/, '');

const ICONS = [
  // iOS rounds the corners itself and rejects an alpha channel.
  { fileName: 'icon.png', sizePx: 1024, isOpaque: true, svg: logo.replace('rx="10"', '') },
  // Android masks an adaptive icon to the central two thirds.
  { fileName: 'adaptive-icon.png', sizePx: 1024, svg: glyph.replace('0 0 36 36', '-10 -10 56 56') },
  { fileName: 'splash-icon.png', sizePx: 512, svg: logo },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    svg: glyph.replace('0 0 36 36', '5 5 26 26').replace('#7CC7BD', '#fff'),
  },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const { fileName, sizePx, isOpaque, svg } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: !isOpaque,
    });
  }
  await browser.close();
}

void buildIcons();
