import { generateRide } from '../../dev/ride/generateRide';
import { formatRaceBoxCsv, logRide } from '../support/loggerFiles';
import { addTripHome } from '../support/tripHome';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('imports a logger’s file after a refused one, and shares it without the trip home', async ({ app, page }) => {
  async function importFile(name, text) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControl('Import')]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
  }
  await app.pressControl('Sessions');
  await importFile('contacts.csv', 'name,email\n');
  await expect(app.getText('Trackside cannot read this file')).toBeVisible();
  await app.pressControl('OK');
  await expect(app.getText('No sessions yet')).toBeVisible();

  await importFile('Track day.csv', formatRaceBoxCsv(addTripHome(logRide(generateRide({ lapCount: 2 }), 5))));
  await expect(app.getControl('Share file')).toBeVisible();
  await app.pressControl('Share file');
  await expect(app.getText('Share only the track?')).toBeVisible();
  const trimmedFile = await app.shareFile('Track only');
  expect(trimmedFile.fileName).toBe('Track day.SRT');

  await app.settleLayout();
  await app.pressControl('Export CSV');
  const wholeFile = await app.shareFile('Whole recording');
  expect(wholeFile.fileName).toBe('Track day.csv');
  expect(wholeFile.text.match(/^\d/gm).length - trimmedFile.text.match(/-->/g).length).toBeGreaterThan(1000);
});

test('STOP after the trip home offers a trimmed copy, and the offer survives a rotation', async ({ app, page }) => {
  await app.evaluate(() => {
    const { ride } = devHost.builtInRide;
    const getTripOffsetDeg = (row) => Math.max(0, ride.t_ms[row] - 200_000) * 3e-7;
    devHost.simulator.player.loadRide({
      ...ride,
      latitude_deg: ride.latitude_deg.map((latitudeDeg, row) => latitudeDeg + getTripOffsetDeg(row)),
    });
  });
  await app.pressControl('REC');
  await app.fastForward(280_000);
  await app.pressControl('STOP');
  await expect(app.getText('Share only the track?')).toBeVisible();
  await page.setViewportSize(VIEWPORTS.landscape);
  await app.settleLayout();
  const blockCount = (await app.shareFile('Track only')).text.match(/-->/g).length;
  expect(blockCount).toBeGreaterThan(2000);
  expect(blockCount).toBeLessThan(2500);
});
