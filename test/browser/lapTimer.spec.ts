import { expect, test } from './support/fixtures';
import { findCenter, openTouchscreen } from './support/touchscreen';

const isInSessionMode = () => devHost.simulator.phone.store.getState().isInSessionMode;

test('acceptance 5: laps of 15, 12 and 13 s, with lap 2 as the best', async ({ app }) => {
  await app.pressControl('START');
  expect(await app.evaluate(isInSessionMode)).toBe(true);
  for (const [durationMs, button] of [
    [15_000, 'LAP'],
    [12_000, 'LAP'],
    [13_000, 'FINISH'],
  ]) {
    await app.fastForward(durationMs);
    await app.pressControl(button);
  }
  await expect(app.recentLaps).toHaveText([/^3\s*0:13\.00$/, /^2 Best\s*0:12\.00$/, /^1\s*0:15\.00$/]);
  expect(await app.evaluate(isInSessionMode)).toBe(false);
});

test('acceptance 6: a double tap is one lap; LAP acts on touch-down, and REC on release', async ({ app, page }) => {
  await app.pressControl('START');
  await app.fastForward(11_000);
  await app.getControl('LAP').hover();
  await page.mouse.down();
  await expect(app.recentLaps).toHaveText([/0:11\.00/]);
  await app.fastForward(11_000);
  await page.mouse.up();
  await expect(app.recentLaps).toHaveCount(1);

  await app.pressControl('LAP');
  await app.fastForward(1500);
  await app.pressControl('LAP');
  await expect(app.recentLaps).toHaveCount(2);
  expect(await app.evaluate(() => devHost.simulator.phone.store.getState().hapticCount)).toBe(3);

  await app.getControl('REC').hover();
  await page.mouse.down();
  await app.fastForward(1500);
  await expect(app.getControl('STOP')).toHaveCount(0);
  await page.mouse.up();
  await expect(app.getControl('STOP')).toBeVisible();
});

test('LAP works under another finger, and no dialog covers it', async ({ app, page }) => {
  const setFingers = await openTouchscreen(page);
  await app.pressControl('REC');
  await app.pressControl('START');
  await app.fastForward(11_000);
  const [palm, finger] = [await findCenter(app.getReadout('Lap time')), await findCenter(app.getControl('LAP'))];
  for (const fingers of [[palm], [palm, finger], []]) await setFingers(fingers);
  await expect(app.recentLaps).toHaveText([/0:11\.00/]);

  await app.evaluate(() => devHost.simulator.storage.store.setState({ level: 'full' }));
  await app.fastForward(11_000);
  await expect(app.screen.getByRole('alert')).toContainText('Recording stopped');
  await app.pressControl('REC');
  await app.pressControl('LAP');
  await expect(app.recentLaps).toHaveCount(2);

  await app.pressControl('FINISH');
  await expect(app.screen.getByRole('dialog')).toHaveCount(0);
  await app.evaluate(() => devHost.simulator.player.parkBike());
  await app.fastForward(4000);
  await expect(app.screen.getByRole('dialog', { name: 'Recording stopped' })).toBeVisible();
});
