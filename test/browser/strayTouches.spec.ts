import { createRandom } from '../../dev/ride/random';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { findCenter, openTouchscreen } from './support/touchscreen';

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.TOUCH_SEEDS ?? '1').split('-').map(Number);
const GESTURE_COUNT = 24;
/** Two taps on a control and on its confirmation within 3 s are a deliberate press. */
const MIN_GESTURE_INTERVAL_MS = 3100;

const getPhoneState = () => devHost.simulator.phone.store.getState();
const countSessions = () => devHost.services.sessions.listSessions(10).length;

/** Runs in the page. The rectangles of the controls that a finger can reach. */
function listControlBounds() {
  return [...document.querySelectorAll('[role=button], [role=link], [role=radio], [role=switch]')].flatMap(
    (control) => {
      const { x, y, width, height } = control.getBoundingClientRect();
      const isReachable = control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      return isReachable ? [{ name: control.ariaLabel ?? control.textContent, x, y, width, height }] : [];
    },
  );
}

/** Half of the gestures land on a control that could lose something. */
async function performRandomGesture(app, setFingers, { drawUniform }) {
  const drawBetween = (min, max) => Math.round(min + drawUniform() * (max - min));
  const pickItem = (items) => items[Math.floor(drawUniform() * items.length)];
  // A lock would absorb every later gesture.
  const controls = (await app.evaluate(listControlBounds)).filter(({ name }) => !/^(Lock|Blackout)$/.test(name));
  if (controls.length === 0) return 'none, during the sync flash';
  const criticalControls = controls.filter(({ name }) => /^(stop|start|lap|finish|go live|back)$/i.test(name));
  const control = pickItem(drawUniform() < 0.5 && criticalControls.length > 0 ? criticalControls : controls);
  const point = { x: control.x + drawUniform() * control.width, y: control.y + drawUniform() * control.height };
  const drawPointWithin = (rangePx) => ({
    x: point.x + drawBetween(-rangePx, rangePx),
    y: point.y + drawBetween(-rangePx, rangePx),
  });

  async function touchScreen(start, durationMs, end?) {
    await setFingers([start]);
    await app.fastForward(durationMs);
    if (end !== undefined) await setFingers([end]);
    await setFingers([]);
  }

  const gesture = pickItem(['tap', 'tap', 'double tap', 'double tap', 'wipe', 'hold']);
  if (gesture === 'wipe') await touchScreen(point, 300, drawPointWithin(200));
  else await touchScreen(point, gesture === 'hold' ? drawBetween(1100, 4000) : 100);
  if (gesture === 'double tap') {
    await app.fastForward(drawBetween(100, 500));
    await touchScreen(drawPointWithin(20), 100);
  }
  return `${gesture} on ${control.name}`;
}

for (let seed = FIRST_SEED; seed <= LAST_SEED; seed++) {
  test(`the random touches of seed ${seed} lose no GPS lap, end no recording and start no stream`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(seed % 2 === 1 ? VIEWPORTS.smallPortrait : VIEWPORTS.landscape);
    await app.pressControl('Go Live');
    await app.screen.getByLabel('Ingest URL', { exact: true }).fill('rtmps://ingest.example/live');
    await app.screen.getByLabel('Stream key', { exact: true }).fill('abcd-efgh-1234');
    await app.pressControl('Back');
    await app.pressControl('REC');
    await app.fastForward(90_000);

    const random = createRandom(seed);
    const setFingers = await openTouchscreen(page);
    const gestures = [];
    while (gestures.length < GESTURE_COUNT) {
      gestures.push(await performRandomGesture(app, setFingers, random));
      await app.fastForward(MIN_GESTURE_INTERVAL_MS + Math.round(10_000 * random.drawUniform()));
      const state = await app.evaluate(() => [
        devHost.services.recorder.store.getState().recording !== null,
        devHost.services.broadcaster.store.getState().status,
      ]);
      expect(state, gestures.join(', ')).toEqual([true, 'idle']);
    }
    test.info().annotations.push({ type: 'gestures', description: gestures.join(', ') });

    const crossingTimesMs = await app.evaluate(() => devHost.builtInRide.crossingTimesMs);
    const { durationMs, gpsLaps } = await app.evaluate(async () => {
      const { id, durationMs } = await devHost.services.recorder.stopRecording();
      return { durationMs, gpsLaps: (await devHost.services.sessionLibrary.loadSession(id)).timing.lapsByMethod.gps };
    });
    // The detected gate is not at the generator's line, so the laps are counted from the first pass.
    const lapMs = crossingTimesMs[1] - crossingTimesMs[0];
    expect(gpsLaps[0].startMs).toBeLessThan(crossingTimesMs[1]);
    expect(gpsLaps[0].startMs + (gpsLaps.length + 1.05) * lapMs).toBeGreaterThan(durationMs);
    for (const lap of gpsLaps) expect(lap).toMatchObject({ kind: 'timed', durationMs: expect.closeTo(lapMs, -3.5) });
  });
}

test('a double tap on REC, Back or STOP acts once', async ({ app, page }) => {
  await app.getControl('REC').dblclick();
  await expect(app.getControl('STOP')).toBeVisible();
  await app.pressControl('Sessions');
  await app.getControl('Back').dblclick();
  await app.runFor(1000);
  await Promise.all([page.waitForEvent('download'), app.getControl('STOP').dblclick()]);
  await expect(app.getControl('REC')).toBeVisible();
  expect(await app.evaluate(countSessions)).toBe(1);

  await test.step('a touch that was aimed at REC does not stop an automatic recording', async () => {
    await app.runFor(500);
    await app.evaluate(() => devHost.services.recorder.startRecording());
    await app.getControl('STOP').click();
    await expect(app.getControl('STOP')).toBeVisible();
    await app.shareFile('STOP');
  });

  await test.step('an automatic recording hides a dialog that would change the vehicle', async () => {
    await app.pressControl('Settings');
    await app.pressControl('Add vehicle');
    await expect(app.screen.getByRole('dialog')).toBeVisible();
    await app.evaluate(() => devHost.services.recorder.startRecording());
    await expect(app.screen.getByRole('dialog')).toHaveCount(0);
  });
});

test.describe('from an unknown route, which opens the Console', () => {
  test.use({ startPath: '/no/such/screen' });

  test('both locks stay at speed and after a full disk, and open only to a hold, which may drift', async ({
    app,
    page,
  }) => {
    async function holdUnlockButton(durationMs) {
      const { x, y } = await findCenter(app.getControl('Hold to unlock'));
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x - 40, y + 60);
      await app.fastForward(durationMs);
      await page.mouse.up();
    }
    await app.pressControl('REC');
    await app.fastForward(30_000);
    for (const [name, brightness, timeCount] of [
      ['Lock', null, 1],
      ['Blackout', 0, 0],
    ]) {
      await app.pressControl(name);
      await app.evaluate(() => devHost.simulator.storage.store.setState({ level: 'full' }));
      await app.fastForward(12_000);
      await holdUnlockButton(1500);
      await expect(app.getText('Not recording')).toBeVisible();
      await expect(app.screen.getByRole('dialog')).toHaveCount(0);
      await expect(app.getReadout('Lap time')).toHaveCount(timeCount);
      expect(await app.evaluate(getPhoneState)).toMatchObject({ brightness, isInSessionMode: true });
      expect(await app.evaluate(() => devHost.simulator.location.getWatcherCount())).toBe(1);
      await holdUnlockButton(2200);
      await expect(app.getControl('REC')).toBeVisible();
    }
    expect(await app.evaluate(getPhoneState)).toMatchObject({ brightness: null });
  });
});
