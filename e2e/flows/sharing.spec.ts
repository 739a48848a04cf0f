import { readFileSync } from 'node:fs';

import {
  downloadFile,
  expect,
  getButton,
  openLiveRace,
  openPreview,
  pressButtons,
  test,
} from '../support/preview';
import { buildHeat } from '../support/sampleRaces';

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('shares a PNG of 1080 × 1350', async ({ page }) => {
      await openPreview(page, '/results/race', {
        races: [buildHeat({ runnerCount: 3, lapCount: 4 })],
      });

      const png = readFileSync(await (await downloadFile(page, 'Share card')).path());

      // The IHDR chunk holds the width at byte 16 and the height at byte 20.
      expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
        'PNG',
        1080,
        1350,
      ]);
    });
  });
}

test.describe('a recorded clip', () => {
  test.beforeEach(async ({ page }) => {
    await openLiveRace(page, buildHeat({ runnerCount: 1, lapCount: 1, tapCount: 0 }));
    await pressButtons(page, 'Record video');
    await expect(page.getByText(/^Maya · 0:0[1-9]/)).toBeVisible();
    await pressButtons(page, 'Finish Maya Okafor', 'Export video');
  });

  test('plays through the finish, where the overlay shows the final time', async ({ page }) => {
    await pressButtons(page, 'Play');

    await expect(page.getByText(/^0:0[5-9] \//)).toBeVisible();
    await expect(page.getByTestId('overlay')).toContainText(/(0:\d\d\.\d\d)400 m\1/);
  });

  test('is exported and shared', async ({ page }) => {
    const download = await downloadFile(page, 'Export');

    expect(download.suggestedFilename()).toMatch(/^Maya-Okafor-Girls-400-m-[\d-]+\.mp4$/);
    await expect(getButton(page, 'Export')).toBeVisible();
  });
});
