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
    const isOutside = left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
    return {
      text: element.textContent,
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      isClipped: isOutside || element.scrollWidth > element.clientWidth + 1,
    };
  });
}

test.beforeEach(({ page }) => page.addInitScript(installRenderObserver));

test('a full Console fits every size, and a tick renders only visible instruments', async ({ app, page }) => {
  await app.evaluate(() => devHost.runDemo());
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await app.settleLayout();
    const texts = await app.evaluate(measureTexts);
    expect(
      texts.filter(({ isClipped }) => isClipped),
      JSON.stringify(viewport),
    ).toEqual([]);
    const [largestText] = texts.sort((first, second) => second.fontSize - first.fontSize);
    await expect(app.screen.getByRole('group', { name: 'Lap time', exact: true })).toHaveText(largestText.text);
    for (const name of ['START', 'LAP', 'FINISH']) {
      expect((await app.getControl(name).boundingBox()).height).toBeGreaterThanOrEqual(viewport.height * 0.2);
    }
  }

  await page.setViewportSize(VIEWPORTS.smallPortrait);
  await app.settleLayout();
  const consoleNames = await listRenderedNames(app, 2000);
  expect(consoleNames).toContain('SpeedReadout');
  expect(consoleNames.filter((name) => /Screen|Layout|^App$|RecentLaps|LapButtons/.test(name))).toEqual([]);
  await app.pressControl('Sessions');
  await app.settleLayout();
  expect(await listRenderedNames(app, 2000)).toEqual([]);
});

test('a screen that crashes leaves the recording running, and an idle app releases its sensors', async ({ app }) => {
  await app.pressControl('REC');
  await app.evaluate(() => {
    devHost.services.sessions.listSessions = () => JSON.parse('a failing query');
  });
  await app.pressControl('Sessions');
  await expect(app.getText('Your recording is still running')).toBeVisible();
  await app.runFor(1000);
  await app.pressControl('Back');
  expect((await app.shareFile('STOP')).text).toContain('FrameCnt: 10,');

  const countWatchers = () =>
    [devHost.simulator.location, devHost.simulator.motion].map((standIn) => standIn.getWatcherCount());
  expect((await app.evaluate(countWatchers))[0]).toBe(1);
  await app.pressControl('Settings');
  await expect.poll(() => app.evaluate(countWatchers)).toEqual([0, 0]);
});
