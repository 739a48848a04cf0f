import type { Page } from '@playwright/test';

import { expect, openLiveRace, test } from '../support/preview';
import { buildHeat } from '../support/sampleRaces';

/** What phones and a tablet leave inside their system bars. */
const VIEWPORTS = [
  { width: 360, height: 592 },
  { width: 360, height: 640 },
  { width: 375, height: 647 },
  { width: 390, height: 771 },
  { width: 430, height: 847 },
  { width: 820, height: 1144 },
  // Android 16 and iPadOS 26 can rotate an app on a tablet although it asks for portrait.
  { width: 1180, height: 776 },
];

/** Returns the texts of a card that reach outside its figures or buttons. */
function listOverflowingTexts(page: Page) {
  return page.locator('[data-testid^="card-"] [role]').evaluateAll((areas) =>
    areas.flatMap((area) => {
      const bounds = area.getBoundingClientRect();
      return [...area.querySelectorAll('[dir]')]
        .filter((text) => {
          const { top, right, bottom } = text.getBoundingClientRect();
          return Math.max(bounds.top - top, right - bounds.right, bottom - bounds.bottom) > 2;
        })
        .map((text) => text.textContent);
    }),
  );
}

for (const layout of ['standard', 'coach']) {
  for (let runnerCount = 1; runnerCount <= 10; runnerCount += 1) {
    test(`keeps every text inside ${runnerCount} ${layout} cards`, async ({ page }) => {
      await openLiveRace(
        page,
        buildHeat({
          runnerCount,
          lapCount: 25,
          tapCount: 24,
          hasGoals: true,
          coachMode: layout === 'coach',
        }),
      );

      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(200);
        await expect(page.getByTestId(`card-${runnerCount}`)).toBeInViewport({ ratio: 0.99 });
        await expect.poll(() => listOverflowingTexts(page), JSON.stringify(viewport)).toEqual([]);
      }
    });
  }
}
