import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench', timeout: 1_800_000 },
  ],
});
