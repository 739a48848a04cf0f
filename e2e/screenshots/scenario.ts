import type { Page } from '@playwright/test';

import type { Settings } from '@/domain/settings';

import { test } from '../support/preview';

const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24 } },
  iphone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
const ANIMATION_SETTLE_MS = 450;

interface ScenarioContext {
  page: Page;
  /** Selects the theme. Pass it to `openPreview`. */
  settings: Partial<Settings>;
  saveScreenshot(name: string): Promise<void>;
}

/** Runs `runScenario` on each device in each theme, into `screenshots/<device>-<theme>/`. */
export function defineScenario(
  title: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
) {
  for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
    for (const themeName of ['dark', 'daylight'] as const) {
      const variant = `${deviceName}-${themeName}`;
      test(`${title} (${variant})`, async ({ page, context }) => {
        await page.setViewportSize(viewport);
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        async function saveScreenshot(name: string) {
          await page.waitForTimeout(ANIMATION_SETTLE_MS);
          // A phone draws no focus ring around the first control of a sheet.
          await page.screenshot({
            path: `screenshots/${variant}/${name}.png`,
            style: '* { outline: none }',
          });
        }
        await runScenario({ page, settings: { themeName }, saveScreenshot });
      });
    }
  }
}
