import { readFileSync } from 'node:fs';

import { expect, getButton, openTab, pickFile, pressButtons, test } from '../support/preview';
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
