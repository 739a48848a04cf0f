import type { Locator, Page } from '@playwright/test';

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} is not visible`);
  return box;
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y } = await getCenter(row);
  await page.mouse.down();
  await page.mouse.move(x - 170, y, { steps: 12 });
  await page.mouse.up();
}
