import type { Locator, Page } from '@playwright/test';

import { parseTime } from '@/domain/time/parseTime';
import { buildReadyRace, SAMPLE_NAMES } from '@dev/sampleData/builders';

import {
  expect,
  getButton,
  openLiveRace,
  pressButtons,
  selectOption,
  test,
} from '../support/preview';
import { buildHeat } from '../support/sampleRaces';
import { getBox, getCenter } from '../support/touch';

/** Longer than the double-tap guard. */
const LAP_MS = 400;

async function setUpRace(page: Page) {
  await page.goto('/');
  await pressButtons(page, 'New race');
  await selectOption(page, '800 m');
  await page.getByRole('textbox', { name: 'Runner name' }).click();
  await page.keyboard.type('Maya\nElena\n', { delay: 30 });
  await pressButtons(page, 'Start');
}

const INPUT_METHODS = {
  touch: (target: Locator) => target.tap(),
  mouse: (target: Locator) => target.click(),
};

for (const [inputName, pressTarget] of Object.entries(INPUT_METHODS)) {
  test(`times a whole race by ${inputName}`, async ({ page }) => {
    await setUpRace(page);

    for (const name of ['Start clock', 'Split Maya', 'Split Elena', 'Finish Maya', 'Split Elena']) {
      await pressTarget(getButton(page, name));
      await page.waitForTimeout(LAP_MS);
    }

    await expect(page.getByRole('group', { name: /^(400|800) m, / })).toHaveCount(4);
  });
}

test('keeps the split and the clock through a reload', async ({ page }) => {
  await setUpRace(page);
  await pressButtons(page, 'Start clock');
  await page.waitForTimeout(LAP_MS);
  await pressButtons(page, 'Split Maya');
  await page.waitForTimeout(1000);
  const clockBeforeMs = parseTime(await page.getByRole('timer').innerText());

  await page.reload();

  await expect(page.getByTestId('card-1')).toContainText('1/2');
  expect(parseTime(await page.getByRole('timer').innerText())).toBeGreaterThan(
    Number(clockBeforeMs),
  );
});

test('records three overlapping fingers', async ({ page, context }) => {
  await openLiveRace(page, buildHeat({ runnerCount: 4, lapCount: 4, tapCount: 0 }));
  const session = await context.newCDPSession(page);

  const touchPoints = [];
  for (const [id, name] of SAMPLE_NAMES.slice(0, 3).entries()) {
    touchPoints.push({ id, ...(await getCenter(getButton(page, `Split ${name}`))) });
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  await expect(page.getByText('1/4')).toHaveCount(3);
});

test('records no split for a touch on the Stop sheet', async ({ page }) => {
  await openLiveRace(
    page,
    buildHeat({ runnerCount: 10, lapCount: 4, tapCount: 0, coachMode: true }),
  );

  await pressButtons(page, 'Stop', 'Keep timing');

  await expect(page.getByText('0/4')).toHaveCount(10);
});

test('starts while a toast is showing', async ({ page }) => {
  await openLiveRace(page, buildReadyRace(), { path: '/live?fault=camera-denied' });
  const { x, y } = await getCenter(getButton(page, 'Start clock'));
  await pressButtons(page, 'Record video');
  await getButton(page, 'Open Settings').hover();

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('timer')).toBeVisible();
});

test.describe('the screen', () => {
  test.beforeEach(async ({ page }) => {
    // Headless Chromium refuses wake locks. This one shows its state on the document's body.
    await page.addInitScript(() => {
      const setState = (state: string) => document.body.setAttribute('data-wake-lock', state);
      navigator.wakeLock.request = async () => {
        setState('held');
        return { release: async () => setState('released') } as WakeLockSentinel;
      };
    });
    await openLiveRace(page, buildHeat({ runnerCount: 1, lapCount: 4, tapCount: 0 }));
  });

  test('stays awake on Live Race', async ({ page }) => {
    await expect(page.locator('body')).toHaveAttribute('data-wake-lock', 'held');
  });

  test('may sleep after leaving Live Race', async ({ page }) => {
    await pressButtons(page, 'Back');

    await expect(page.locator('body')).toHaveAttribute('data-wake-lock', 'released');
  });
});

test('records a touch that just misses the edge of SPLIT', async ({ page }) => {
  await openLiveRace(page, buildHeat({ runnerCount: 10, lapCount: 4, tapCount: 0 }));
  await getButton(page, 'Split Elena Ruiz').hover();
  const { x, y, width } = await getBox(getButton(page, 'Split Elena Ruiz'));

  await page.mouse.click(x + width + 3, y - 3);

  await expect(page.getByTestId('card-2')).toContainText('1/4');
});

test('measures the targets again when the camera opens', async ({ page }) => {
  await openLiveRace(page, buildHeat({ runnerCount: 2, lapCount: 4, tapCount: 0 }));
  await pressButtons(page, 'Record video', 'Elena Ruiz');
  await expect(page.getByText('Elena · 0:01')).toBeVisible();

  await getButton(page, 'Split Maya Okafor').tap();

  await expect(page.getByTestId('card-1')).toContainText('1/4');
});

for (const [layout, minTargetHeight] of [
  ['standard', 44],
  ['coach', 88],
] as const) {
  test(`fits 10 ${layout} cards with goals at 360 × 640, with targets of ${minTargetHeight} pt`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openLiveRace(
      page,
      buildHeat({
        runnerCount: 10,
        lapCount: 8,
        tapCount: 4,
        hasGoals: true,
        coachMode: layout === 'coach',
      }),
    );

    for (const name of SAMPLE_NAMES.flatMap((runnerName) => [
      `Split ${runnerName}`,
      `Finish ${runnerName}`,
    ])) {
      const box = await getBox(getButton(page, name));
      await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
      expect(box.height).toBeGreaterThanOrEqual(minTargetHeight);
      expect(box.width).toBeGreaterThanOrEqual(44);
    }
  });
}
