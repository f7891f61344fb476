import { expect, test } from './support/fixtures';

/** Records the start of the built-in ride, moved north by `shiftDeg`, without rendering it. */
function recordSession(app, options) {
  return app.evaluate(async ({ name, durationMs, shiftDeg = 0 }) => {
    const { services, simulator, builtInRide } = devHost;
    const { ride } = builtInRide;
    simulator.player.loadRide({
      ...ride,
      latitude_deg: ride.latitude_deg.map((latitudeDeg) => latitudeDeg + shiftDeg),
    });
    services.recorder.startRecording();
    simulator.clock.advanceBy(durationMs);
    await services.sessionLibrary.editSession((await services.recorder.stopRecording()).id, { name });
  }, options);
}

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function compareWithSession(page, name) {
  await selectOption(page, 'Others');
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('radio').last().click();
}

test('a debrief leads to the corner’s charts, and on to the laps of other sessions', async ({ app, page }) => {
  await app.pressControl('Sessions');
  await recordSession(app, { name: 'Elsewhere', durationMs: 200_000, shiftDeg: 1 });
  await recordSession(app, { name: 'Morning', durationMs: 200_000 });
  await recordSession(app, { name: 'Afternoon', durationMs: 420_000 });
  await app.openSession('Afternoon');

  await test.step('the note appears in the track’s history', async () => {
    await app.pressControl('Add tires and settings');
    await page.getByRole('textbox').fill('Rear 1.7 bar');
    await app.pressControl('Save');
    await expect(page.getByRole('link', { name: 'This session' })).toContainText('Rear 1.7 bar');
    await expect(page.getByRole('group', { name: 'Personal best' })).toContainText(/1:\d\d\.\d\d/);
  });

  await test.step('a finding opens its corner with the same loss', async () => {
    await app.pressControl('Analysis');
    const finding = page.getByRole('button', { name: /^Turn \d: \d\.\d s\. You / }).first();
    const [, turnName, lossText] = /^(Turn \d): (\S+)/.exec(await finding.getAttribute('aria-label'));
    await finding.click();
    const [shownName, shownLoss] = (await page.getByRole('status').filter({ hasText: 'Turn' }).innerText()).split('\n');
    expect(shownName).toBe(turnName);
    expect(Math.abs(shownLoss - lossText)).toBeLessThan(0.06);
  });

  const chart = page.getByRole('slider', { name: 'Cursor' });
  const getCursorM = async () => parseInt(await chart.getAttribute('aria-valuetext'));
  await test.step('dragging moves the cursor and recomputes no series', async () => {
    await app.pressControl('Show the whole lap');
    await app.settleLayout();
    await page.evaluate(() => {
      // Every series, and the map's projection, is built with this method.
      const { map } = Float64Array.prototype;
      globalThis.seriesCount = 0;
      Object.defineProperty(Object.getPrototypeOf(new Float64Array()), 'map', {
        value(mapValue) {
          globalThis.seriesCount++;
          return map.call(this, mapValue);
        },
      });
    });
    await chart.dragTo(chart, { sourcePosition: { x: 20, y: 50 }, targetPosition: { x: 150, y: 60 }, steps: 3 });
    expect(await getCursorM()).toBeGreaterThan(1000);
    expect(await page.evaluate(() => globalThis.seriesCount)).toBe(0);
  });

  await test.step('playback continues from the cursor', async () => {
    const startM = await getCursorM();
    await app.pressControl('Play');
    await app.fastForward(2000);
    await app.pressControl('Pause');
    expect(await getCursorM()).toBeGreaterThan(startM + 40);
  });

  await test.step('a lap of another session is compared, unless it is from another track', async () => {
    await page.getByRole('button', { name: 'Against lap' }).click();
    await compareWithSession(page, 'Elsewhere');
    await expect(page.getByRole('alert')).toContainText('not a whole lap of this track');
    await expect(page.getByRole('group', { name: 'Delta' })).toBeHidden();
    await page.getByRole('button', { name: 'Elsewhere' }).click();
    await compareWithSession(page, 'Morning');
    await expect(page.getByRole('group', { name: 'Delta' })).toBeVisible();
    expect(await page.evaluate(() => globalThis.seriesCount)).toBeGreaterThan(0);
  });

  await test.step('the tables list every turn and every lap', async () => {
    await selectOption(page, 'Turns');
    await expect(page.getByRole('button', { name: /^Turn \d, / })).toHaveCount(9);
    await selectOption(page, 'Laps');
    await app.settleLayout();
    await page.getByRole('radio', { name: /^2 1:/ }).click();
    await expect(page.getByRole('button', { name: /^Lap 2/ })).toBeVisible();
  });
});
