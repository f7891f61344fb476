import { expect, test, VIEWPORTS } from './support/fixtures';

/** Collects the names of the components that render, through the hook that React offers to its DevTools. */
function installRenderObserver() {
  const PERFORMED_WORK_FLAG = 1;
  globalThis.renderedNames = new Set();
  function visitFiber(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG && fiber.type?.name) globalThis.renderedNames.add(fiber.type.name);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child !== null; child = child.sibling) visitFiber(child);
  }
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
}

async function listRenderedNames(app, durationMs) {
  await app.evaluate(() => globalThis.renderedNames.clear());
  await app.runFor(durationMs);
  return app.evaluate(() => [...globalThis.renderedNames]);
}

function measureTexts() {
  const elements = [...document.querySelectorAll('#root div[dir]')].filter(
    (element) => element.textContent.trim() !== '',
  );
  return elements.map((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    // A number has no descender, so the bottom 0.2 em of its line box is empty.
    const inkBottom = /[a-z]/.test(element.textContent) ? bottom : bottom - 0.2 * fontSize;
    const isOutside = left < 0 || top < 0 || right > innerWidth || inkBottom > innerHeight;
    return {
      text: element.textContent,
      fontSize,
      isClipped: isOutside || element.scrollWidth > element.clientWidth + 1,
    };
  });
}

test.beforeEach(({ page }) => page.addInitScript(installRenderObserver));

/** Exactly `largeTextCount` texts have the largest size, and the lap time is one of them. */
async function checkLayouts(app, page, viewports, largeTextCount = 1) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await app.settleLayout();
    const texts = await app.evaluate(measureTexts);
    expect(
      texts.filter(({ isClipped }) => isClipped),
      JSON.stringify(viewport),
    ).toEqual([]);
    const [largestText] = texts.sort((first, second) => second.fontSize - first.fontSize);
    expect(texts[largeTextCount - 1].fontSize / largestText.fontSize).toBeGreaterThan(0.97);
    await expect(app.getReadout('Lap time')).toHaveText(largestText.text);
    expect(largestText.fontSize / texts[largeTextCount].fontSize, JSON.stringify(viewport)).toBeGreaterThan(1.5);
    for (const name of ['START', 'LAP', 'FINISH']) {
      if (largeTextCount > 1) await expect(app.getControl(name)).toHaveCount(0);
      else expect((await app.getControl(name).boundingBox()).height).toBeGreaterThanOrEqual(viewport.height * 0.2);
    }
  }
}

test('the lap time dominates the Console, and nothing is clipped, in every size and state', async ({ app, page }) => {
  const smallViewports = [VIEWPORTS.smallLandscape, VIEWPORTS.smallPortrait];
  await test.step('before the ride, with every warning', async () => {
    await app.evaluate(() => {
      const { location, phone, storage } = devHost.simulator;
      location.store.setState({ hasFix: false });
      phone.power.setState({ batteryLevel: 0.15 });
      storage.store.setState({ level: 'low' });
    });
    await app.fastForward(4000);
    await expect(app.screen.getByRole('status', { name: 'Not ready' })).toContainText(/GPS.*Lean.*battery.*storage/);
    await checkLayouts(app, page, smallViewports);
  });

  await test.step('at speed, with laps, a delta, engine data and a warning', async () => {
    await app.evaluate(() => {
      devHost.simulator.location.store.setState({ hasFix: true });
      devHost.simulator.storage.store.setState({ level: 'ample' });
      return devHost.runDemo();
    });
    await app.fastForward(1000);
    await expect(app.screen.getByRole('alert')).toHaveText('Low battery');
    await checkLayouts(app, page, Object.values(VIEWPORTS), 3);
  });

  await test.step('in manual timing, with the longest status texts', async () => {
    await app.evaluate(() => devHost.simulator.player.parkBike());
    await app.fastForward(4000);
    await app.runFor(500);
    await app.pressControl('START');
    await expect(app.getText('Manual timing')).toBeVisible();
    await app.pressControl('Devices');
    await app.screen.getByRole('button', { name: 'Connect RaceBox' }).click();
    await app.pressControl('Back');
    await app.evaluate(() => devHost.simulator.devices.ignition.setState(false));
    await app.fastForward(20_000);
    await expect(app.getText('Adapter connected, ignition off')).toBeVisible();
    await expect(app.getText('External GPS 25 Hz')).toBeVisible();
    await checkLayouts(app, page, smallViewports);
  });
});

test('at speed, a hold or a swipe presses nothing, a tick renders only visible instruments, and other screens close', async ({
  app,
  page,
}) => {
  async function touchControl(name, { durationMs, travelPx }) {
    await app.getControl(name).hover({ position: { x: 10, y: 20 } });
    await page.mouse.down();
    await app.fastForward(durationMs);
    await app.getControl(name).hover({ position: { x: 10 + travelPx, y: 20 } });
    await page.mouse.up();
  }
  await app.pressControl('REC');
  await app.fastForward(30_000);
  for (const name of ['STOP', 'Sync', 'Lean indicator']) await touchControl(name, { durationMs: 1500, travelPx: 0 });
  await touchControl('STOP', { durationMs: 300, travelPx: 100 });
  await expect(app.getControl('STOP')).toBeVisible();
  await expect(app.getText('Not calibrated')).toBeVisible();

  const consoleNames = await listRenderedNames(app, 1200);
  expect(consoleNames).toContain('SpeedReadout');
  expect(consoleNames.filter((name) => /Screen|Layout|^App$|RecentLaps|LapButtons/.test(name))).toEqual([]);
  await app.pressControl('Sessions');
  await app.settleLayout();
  expect(await listRenderedNames(app, 1200)).toEqual([]);
  await app.fastForward(8000);
  await expect(app.getControl('Back')).toBeVisible();
  await app.fastForward(1000);
  await expect(app.getControl('STOP')).toBeVisible();
});

test('a screen that crashes leaves the recording running, and an idle app releases its sensors', async ({ app }) => {
  await app.pressControl('REC');
  await app.evaluate(() => {
    devHost.services.sessions.listSessions = () => {
      throw new Error('Injected failure');
    };
  });
  await app.pressControl('Sessions');
  await expect(app.getText('Your recording is still running')).toBeVisible();
  await app.runFor(1000);
  await app.pressControl('Back');
  expect((await app.shareFile('STOP')).text).toContain('FrameCnt: 10,');

  const countWatchers = () =>
    [devHost.simulator.location, devHost.simulator.motion].map((fake) => fake.getWatcherCount());
  expect((await app.evaluate(countWatchers))[0]).toBe(1);
  await app.pressControl('Settings');
  await expect.poll(() => app.evaluate(countWatchers)).toEqual([0, 0]);
});
