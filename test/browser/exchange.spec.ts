import { generateRide } from '../../dev/ride/generateRide';
import { formatRaceBoxCsv, logRide } from '../support/loggerFiles';
import { formatRcz } from '../support/rczFiles';
import { addTripHome } from '../support/tripHome';
import { expect, test, VIEWPORTS } from './support/fixtures';

const RIDE = logRide(generateRide({ lapCount: 2 }), 5);

test('imports several files with one summary', async ({ app, page }) => {
  const undatedText = formatRaceBoxCsv(logRide(generateRide({ lapCount: 4 }), 5), { hasElapsedTime: true }).replace(
    ',Lap,',
    ',Other,',
  );
  await app.pressControl('Sessions');
  await app.pickFiles('Import', {
    'June.rcz': formatRcz(RIDE),
    'June.csv': formatRaceBoxCsv(RIDE),
    'contacts.csv': 'name,email\n',
    'May.csv': undatedText.slice(0, undatedText.indexOf('\n1500,') + 20),
  });
  await app.pressControl('Start import');
  for (const text of [
    '2 sessions imported',
    '1 ride already in Sessions',
    'Trackside cannot read this file',
    'cut off after 4:59',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await app.pressControl('OK');
  await expect(app.getText('Incomplete')).toBeVisible();
});

test('Cancel during an import stores nothing, and the file can be imported again', async ({ app }) => {
  await app.pressControl('Sessions');
  await app.evaluate(() => {
    const { clock } = devHost.simulator.platform;
    const { yieldToEventLoop } = clock;
    const resumption = new Promise((resolve) => (globalThis.resumeImport = resolve));
    clock.yieldToEventLoop = () => resumption.then(yieldToEventLoop);
  });
  await app.pickFiles('Import', { 'June.rcz': formatRcz(RIDE), 'June.csv': formatRaceBoxCsv(RIDE) });
  await app.pressControl('Start import');
  await expect(app.getText('File 1 of 2')).toBeVisible();
  await app.pressControl('Cancel');
  await app.evaluate(() => globalThis.resumeImport());
  await expect(app.getText('2 files skipped because you cancelled')).toBeVisible();
  await app.pressControl('OK');

  await app.pickFiles('Import', { 'June.rcz': formatRcz(RIDE) });
  await app.pressControl('Start import');
  await expect(app.getText('Me · My motorcycle')).toBeVisible();
});

test('a file that another app opens is imported for a friend, reassigned, and shared without the trip home', async ({
  app,
  page,
}) => {
  await page.evaluate(
    (text) => devHost.simulator.exchange.openDocument('Track day', new TextEncoder().encode(text)),
    formatRaceBoxCsv(addTripHome(RIDE)),
  );
  await page.getByRole('radio', { name: 'A friend' }).click();
  await app.pressControl('Start import');
  await expect(app.getText('Enter a name.')).toBeVisible();
  await page.getByLabel('Friend’s name').fill('Anna');
  await app.pressControl('Start import');
  await expect(app.getText('Anna').first()).toBeVisible();
  await app.settleLayout();
  await app.pressControl('Change rider');
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await app.pressControl('Save');
  await expect(app.getText('Me · My motorcycle')).toBeVisible();

  await app.pressControl('Share file');
  await expect(app.getText('Share only the track?')).toBeVisible();
  const trimmedFile = await app.shareFile('Track only');
  expect(trimmedFile.fileName).toBe('Track day.SRT');

  await app.settleLayout();
  await app.pressControl('Export CSV');
  const wholeFile = await app.shareFile('Whole recording');
  expect(wholeFile.fileName).toBe('Track day.csv');
  const wholeDurationS = Number(wholeFile.text.match(/^[\d.]+/gm).at(-1));
  expect(wholeDurationS - trimmedFile.text.match(/-->/g).length / 10).toBeGreaterThan(100);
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
