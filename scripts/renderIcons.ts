import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ICONS = [
  {
    path: 'assets/icon.png',
    scale: 0.94,
    background: 'radial-gradient(circle at 20% 0%, #3D1305, #0C0906 75%)',
  },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { path: 'assets/adaptive-icon.png', scale: 0.66, background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { path, scale, background } of ICONS) {
    await page.setContent(
      `<body style="margin: 0; background: ${background}"><div style="display: grid; scale: ${scale}">${logo}</div></body>`,
    );
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
