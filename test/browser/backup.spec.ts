import { readFileSync } from 'node:fs';

import { formatTrackFile } from '../../src/core/timing/tracks/trackFile';
import { expect, test } from './support/fixtures';

test('a backup restores the session, its track and its best lap on a fresh install', async ({ app, page }) => {
  const readLibrary = () =>
    app.evaluate(() => {
      const { sessions, tracks } = devHost.services;
      const [session] = sessions.listSessions(1);
      return {
        sessions: sessions.listSessions(9),
        tracks: tracks.listTracks(),
        best: sessions.findPersonalBest(session.trackId, session.vehicleId),
      };
    });
  await app.pressControl('REC');
  await app.fastForward(330_000);
  await app.evaluate(() => devHost.services.recorder.stopRecording().then(devHost.simulator.player.parkBike));
  await app.fastForward(10_000);
  const library = await readLibrary();
  expect(library.best).not.toBeNull();
  await app.pressControl('Settings');
  await expect(app.getText('1 session not backed up yet')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl('Back up')]);
  expect(download.suggestedFilename()).toBe('Trackside backup 2026-06-14.zip');
  await expect(app.getText('not backed up yet')).toBeHidden();

  await app.evaluate(() => devHost.eraseStorage());
  await page.goto(`${process.env.DEV_HOST_URL}/settings`);
  await app.waitUntilLoaded();
  await app.pickFiles('Restore', { 'backup.zip': 'PK' });
  await expect(app.getText('This file is not a whole backup')).toBeVisible();
  await app.pressControl('OK');
  await app.pickFiles('Restore', { 'backup.zip': readFileSync(await download.path()) });
  await expect(app.getText('1 session added.')).toBeVisible();
  await app.pressControl('OK');

  await test.step('from another app, a track and a backup each need a confirmation', async () => {
    await page.evaluate(
      (files) => files.forEach((bytes) => devHost.simulator.exchange.openDocument('attachment', bytes)),
      [
        new TextEncoder().encode(formatTrackFile(library.tracks[0])),
        new Uint8Array(readFileSync(await download.path())),
      ],
    );
    await expect(app.getText('Import this track?')).toBeVisible();
    await app.pressControl('Cancel');
    await expect(app.getText('Restore this backup?')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
    await expect(app.getText('This phone already had 1 session.')).toBeVisible();
    expect(await app.evaluate(() => devHost.simulator.exchange.getCopyCount())).toBe(0);
  });
  expect(await readLibrary()).toEqual(library);
  await expect(app.getText('not backed up yet')).toBeHidden();
});
