import { generateRide } from '../../dev/ride/generateRide';
import { REST_TIMEOUT_MS } from '../../src/core/telemetry/ridingSpeed';
import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

const THIRD_RUN_MS = Math.round(generateRide({ format: 'runs', lapCount: 3 }).crossingTimesMs[4]) + 20_000;

test.describe('a new user who only presses REC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  async function startEvent(app, label) {
    await app.panel.getByLabel('Event').selectOption({ label });
    await app.pressControl('REC');
  }

  test('gets the runs of a hill climb, with a live delta', async ({ app }) => {
    await startEvent(app, 'Hill climb');
    await app.fastForward(THIRD_RUN_MS);
    await expect(app.recentLaps).toHaveCount(2);
    await expect(app.recentLaps.filter({ hasText: 'Best' })).toContainText(/0:4\d\.\d\d/);
    await expect(app.getReadout('Delta')).toHaveText(/[+−]\d\.\d/);
  });

  test('gets the opening lap and the total time of a race', async ({ app }) => {
    await startEvent(app, 'Race');
    await app.fastForward(420_000);
    await app.shareFile('STOP');
    await app.settleLayout();
    await expect(app.getReadout('Race time, 4 laps')).toHaveText(/laps(5:0[56]\.\d\d|~5:0[56]\.\d)$/);
  });
});

test('a new track is named, edited, shared, merged, deleted and imported again', async ({ app, page }) => {
  async function recordAutomatically() {
    await app.evaluate(() => devHost.simulator.player.startRide());
    await app.fastForward(20_000);
    await app.fastForward(170_000);
    await expect(app.getControl('STOP')).toBeVisible();
    await app.parkBike();
    await app.fastForward(REST_TIMEOUT_MS);
  }
  async function importTrack(text) {
    await app.pickFiles('Import', { 'friend.track.json': text });
    await app.pressControl('Import track');
  }

  await test.step('an automatic stop opens the result, and only the first one asks about the track', async () => {
    await app.evaluate(() => devHost.services.timingSettings.updateValues({ isAutomaticRecordingEnabled: true }));
    for (const [title, promptCount] of [
      ['Track 1, session 1', 1],
      ['Track 1, session 2', 0],
    ]) {
      await recordAutomatically();
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await app.settleLayout();
      await expect(app.getControl('Share image')).toBeVisible();
      await expect(app.getText('New track')).toHaveCount(promptCount);
    }
  });

  await test.step('the line is moved, and a turn and the track are named', async () => {
    for (const name of ['Back', 'Sessions']) await app.pressControl(name);
    await app.openSession('Track 1, session 1');
    await app.pressControl('Move line');
    await app.settleLayout();
    await page.getByRole('img', { name: /^Start\/finish line/ }).click();
    await page.getByRole('radio', { name: 'Turns' }).click();
    await page.getByRole('button', { name: /^Turn 1,/ }).click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hairpin');
    await app.pressControl('Save');
    await app.pressControl('Save track');
    await app.pressControl('Yes, name track');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Val de Vienne');
    await app.pressControl('Save');
    await expect(app.getText('New track')).toHaveCount(0);
    expect((await app.shareFile('Share file')).fileName).toBe('2026-06-14 Val de Vienne, session 1.SRT');
  });

  for (const name of ['Back', 'Tracks', 'Options for Val de Vienne']) await app.pressControl(name);
  const { fileName, text } = await app.shareFile('Share track');
  expect(fileName).toBe('Val de Vienne.track.json');
  expect(text).toContain('"Hairpin"');

  await test.step('a file of the same track offers what differs', async () => {
    await importTrack(text.replace('Val de Vienne', 'Le Vigeant'));
    await expect(app.getText('The file has its own name for “Val de Vienne”.')).toBeVisible();
    await app.pressControl('Keep mine');
    await app.pressControl('Back');
  });

  await test.step('the reverse direction is another track, which can be merged', async () => {
    const file = JSON.parse(text);
    Object.assign(file.track, { name: 'Reverse', sectorEnds: null, turns: null });
    for (const point of [file.track.gate, ...file.track.centerline.reverse()])
      point.headingDeg = (point.headingDeg + 180) % 360;
    await importTrack(JSON.stringify(file));
    for (const name of ['Options for Reverse', 'Merge into Val de Vienne']) await app.pressControl(name);
    await expect(app.getText('They look like different layouts')).toBeVisible();
    await app.pressControl('Merge');
    await expect(page.getByRole('link')).toHaveText([/^Val de Vienne.* 2 sessions$/]);
  });

  for (const name of ['Options for Val de Vienne', 'Delete track', 'Delete']) await app.pressControl(name);
  await expect(app.getText(/^No tracks yet/)).toBeVisible();
  await importTrack(text);
  await expect(page.getByRole('heading', { name: 'Val de Vienne' })).toBeVisible();
});
