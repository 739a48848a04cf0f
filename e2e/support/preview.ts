import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Backup } from '@/domain/backup/backup';
import { getLatestEventMs } from '@/domain/race/lifecycle';
import type { Race } from '@/domain/race/types';
import type { PreviewFaults } from '@dev/browser/faults';
import { buildData } from '@dev/sampleData/builders';

export { expect };

/** Fails any test in which the app logs an error or a warning, or contacts another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(`${baseURL}/`)) {
        problems.push(`Request to ${url}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens `path` in a preview whose database holds `data`. */
export async function openPreview(page: Page, path = '/', data: Partial<Backup> = {}) {
  await page.addInitScript((seed) => Object.assign(window, { previewSeed: seed }), buildData(data));
  await page.goto(path);
}

/** Opens Live Race on `race`, whose clock then stands `sinceLastTapMs` after its last tap. */
export async function openLiveRace(
  page: Page,
  race: Race,
  { path = '/live', settings = {}, sinceLastTapMs = 9000 } = {},
) {
  const startEpochMs =
    race.state === 'ready' ? null : Date.now() - getLatestEventMs(race) - sinceLastTapMs;
  await openPreview(page, path, { races: [{ ...race, startEpochMs }], settings });
  await expect(page.getByTestId('card-1')).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses each named button in turn. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Presses a button that shares a file, which the preview downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return download;
}

export async function setFaults(page: Page, faults: Partial<PreviewFaults>) {
  await page.evaluate((changes) => Object.assign(window.previewFaults ?? {}, changes), faults);
}
