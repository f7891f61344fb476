import { readFile } from 'node:fs/promises';

import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('a generated season: history, result image, debrief, charts, search and selection', async ({ app, page }) => {
  test.slow();
  const { screen } = app;
  const selectOption = (name) => screen.getByRole('radio', { name, exact: true }).click();
  const getHabit = () => screen.getByRole('button', { name: /^Turn \d .* per lap You / }).first();
  await app.panel.getByRole('button', { name: 'Load a season' }).click();
  await expect(screen.getByRole('searchbox')).toBeVisible({ timeout: 60_000 });
  await app.settleLayout();
  // Each canvas holds a WebGL context, of which Chromium keeps 16.
  await expect(screen.getByRole('link').locator('canvas')).toHaveCount(0);
  await expect(screen.getByRole('link').locator('img').first()).toHaveJSProperty('naturalWidth', 192);
  await app.openSession('Val de Sologne, session 3');

  await test.step('the note appears in the track’s history', async () => {
    await app.pressControl('Add a note');
    await screen.getByRole('textbox').fill('Rear 1.7 bar');
    await app.pressControl('Save');
    await screen.getByRole('link', { name: 'Personal best' }).click();
    await app.settleLayout();
    await expect(screen.getByRole('link', { name: /^14:00 Rear 1.7 bar Best 1:\d\d/ })).toBeVisible();
    await expect(app.getReadout('Days')).toContainText('4');
    await app.pressControl('Back');
  });

  await test.step('the result image is a PNG of the chosen shape', async () => {
    await app.pressControl('Share image');
    await selectOption('Portrait');
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl('Share')]);
    const bytes = await readFile(await download.path());
    expect([bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([
      'PNG',
      1080,
      1920,
    ]);
  });

  await test.step('a double tap on Share opens one share sheet', async () => {
    await app.evaluate(() => {
      globalThis.shareCount = 0;
      // As on a phone, the promise is pending while the sheet is open.
      devHost.simulator.platform.shareSheet.shareFile = () => new Promise(() => globalThis.shareCount++);
    });
    await app.getControl('Share').dblclick();
    await app.pressControl('Close');
    await app.settleLayout();
    expect(await app.evaluate(() => globalThis.shareCount)).toBe(1);
  });

  await test.step('the first finding opens the debrief, which has the change since the last session', async () => {
    await getHabit().click();
    await expect(screen.getByRole('button', { name: /^Turn 4 −0\.\d s .* on none of 6 laps now/ })).toBeVisible();
  });

  await test.step('against a friend, the time to find is the difference between the laps', async () => {
    await screen.getByRole('button', { name: /^Against/ }).click();
    await selectOption(/^Faster friend/);
    const gapS = /\d+\.\d+/.exec(await app.getText('Over the whole lap').innerText())[0];
    expect(Math.abs(parseFloat(await app.getText('to find in').innerText()) - gapS)).toBeLessThan(0.4);
  });

  await test.step('a finding opens its turn with the same loss', async () => {
    const finding = screen.getByRole('button', { name: /^Turn \d \+\d\.\d s You (?!.*last time)/ }).first();
    const [turnName, lossText] = (await finding.innerText()).split('\n');
    await finding.click();
    const [shownName, shownLoss] = (await screen.getByRole('status').filter({ hasText: 'Turn' }).innerText()).split(
      '\n',
    );
    expect(shownName).toBe(turnName);
    expect(Math.abs(shownLoss - parseFloat(lossText))).toBeLessThan(0.06);
  });

  const chart = screen.getByRole('slider', { name: 'Cursor' });
  const getCursorM = async () => parseInt(await chart.getAttribute('aria-valuetext'));
  await test.step('dragging moves the cursor and recomputes no series', async () => {
    await app.pressControl('Show the whole lap');
    await app.settleLayout();
    await app.evaluate(() => {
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
    expect(await app.evaluate(() => globalThis.seriesCount)).toBe(0);
  });

  await test.step('playback continues from the cursor', async () => {
    const startM = await getCursorM();
    await app.pressControl('Play');
    await app.fastForward(2000);
    await app.pressControl('Pause');
    expect(await getCursorM()).toBeGreaterThan(startM + 40);
  });

  await test.step('the tables list every turn and every lap, and a lap becomes the delta’s reference', async () => {
    await selectOption('Turns');
    await expect(screen.getByRole('button', { name: /^Turn \d, / })).toHaveCount(9);
    await selectOption('Laps');
    await app.settleLayout();
    await selectOption(/^2 1:/);
    expect(await app.evaluate(() => globalThis.seriesCount)).toBeGreaterThan(0);
    await app.pressControl('Chase lap 2 on the Console');
    await expect(app.getControl('Chasing lap 2 on the Console')).toBeVisible();
  });

  await test.step('a filtered day is selected, shared and deleted', async () => {
    await app.pressControl('Back');
    await app.pressControl('Back');
    await app.pressControl('Filter');
    await screen.getByRole('button', { name: /^Track\b/ }).click();
    await selectOption('Kestrel Park');
    await app.pressControl('Select');
    await app.settleLayout();
    await screen.getByRole('checkbox', { name: /2026 Kestrel Park/ }).click();
    const fileNames = [];
    page.on('download', (download) => fileNames.push(download.suggestedFilename()));
    await app.pressControl('Share files');
    await expect.poll(() => fileNames).toHaveLength(2);
    await app.pressControl('Delete');
    await screen.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getText('No session matches.')).toBeVisible();
    expect(await app.evaluate(() => devHost.services.sessions.listSessions(99).length)).toBe(7);
  });
});

test('on a hill climb with poor GPS, the typical and the optimal lap are marked as uncertain', async ({ app }) => {
  await app.panel.getByLabel('GPS errors').selectOption('poor');
  await app.panel.getByLabel('Event').selectOption('runs');
  await app.fastForward(5000);
  await app.pressControl('REC');
  await app.fastForward(560_000);
  await app.shareFile('STOP');
  await expect(app.getReadout('Typical lap')).toHaveText(/~0:4\d\.\d$/);
  await app.pressControl('Analysis');
  await app.screen.getByRole('radio', { name: 'Laps', exact: true }).click();
  await expect(app.getReadout('Optimal lap')).toHaveText(/~0:4\d\.\d$/);
});
