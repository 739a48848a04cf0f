import { readFileSync } from 'node:fs';

import {
  expect,
  fillField,
  getButton,
  openTab,
  pickFile,
  pressButtons,
  selectOption,
  test,
} from '../support/preview';
import { swipeLeft } from '../support/touch';

test('goes from an Excel roster to a template that starts in two taps', async ({ page }) => {
  await page.goto('/roster');
  await pickFile(
    page,
    'Import CSV',
    'roster.txt',
    readFileSync('test/fixtures/rosters/excel-unicode-text.txt'),
  );
  await pressButtons(page, 'Import 3 athletes');
  await openTab(page, 'Race');
  await pressButtons(page, 'New race', 'Add runners');
  await page.getByRole('checkbox', { name: 'Zoë O’Neil' }).click();
  await pressButtons(page, 'Done', 'Save as template', 'Save template');
  await expect(page.getByText('Saved 1600 m to the Race tab')).toBeVisible();

  await page.goto('/');
  await pressButtons(page, '1600 m', 'Start');

  await expect(getButton(page, 'Split Zoë O’Neil')).toBeVisible();
});

test('lists an athlete’s races down to the oldest', async ({ page }) => {
  await page.goto('/athlete/athlete-maya-okafor?seed=season');

  await getButton(page, 'Lakeside 5K').scrollIntoViewIfNeeded();

  await expect(getButton(page, 'Lakeside 5K')).toBeInViewport();
});

test('takes a coach through a meet of five events', async ({ page }) => {
  await page.goto('/?seed=season');
  await pressButtons(page, 'Indoor 3000');

  for (const eventName of ['3000 m', '400 m', 'Mile', '800 m', '1000 m']) {
    await selectOption(page, eventName);
    await fillField(page, 'Event name', `League ${eventName}`);
    await pressButtons(page, 'Start', 'Start clock');
    await expect(page.getByRole('timer')).toHaveText(/^0:(0[1-9]|[1-5])/);
    await pressButtons(page, 'Finish Maya Okafor', 'Stop', 'Stop race', 'Race again');
  }
  await pressButtons(page, 'Back');
  await openTab(page, 'History');

  await expect(getButton(page, /^League/)).toHaveCount(5);
});

test.describe('a refused Start on a small screen', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('moves to Runner name when there is no runner', async ({ page }) => {
    await page.goto('/setup');
    await selectOption(page, 'Cross Country');

    await pressButtons(page, 'Start');

    await expect(page.getByRole('textbox', { name: 'Runner name' })).toBeFocused();
  });

  test('scrolls back to an invalid lap length', async ({ page }) => {
    await page.goto('/setup?seed=season&templateId=template-xc');
    await fillField(page, 'Lap length', '20');
    await page.getByRole('switch', { name: 'Coach mode' }).click();

    await pressButtons(page, 'Start');

    await expect(page.getByText('Use 50 to 10,000 m.')).toBeInViewport();
  });
});

test('archives a race with a swipe', async ({ page }) => {
  await page.goto('/history?seed=season');

  await swipeLeft(page, getButton(page, 'Dual Meet'));
  await pressButtons(page, 'Archive');

  await expect(getButton(page, 'Dual Meet')).toBeHidden();
});

for (const path of [
  '/',
  '/history',
  '/roster',
  '/settings',
  '/setup',
  '/results/meet-0',
  '/athlete/athlete-maya-okafor',
]) {
  test(`has no control under 44 pt on ${path} at 360 × 640`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await page.goto(`${path}?seed=season&templateId=template-xc`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    const smallLabels = await page
      .locator('[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input')
      .filter({ visible: true })
      .evaluateAll((controls: HTMLElement[]) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
          .map((control) => control.ariaLabel),
      );

    expect(smallLabels).toEqual([]);
  });
}
