import { readFile } from 'node:fs/promises';

import { test as base, expect, type Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS, REACTION_TIME_MS } from '../../../src/ui/hooks/touchGuard';

export { expect };

export const VIEWPORTS = {
  smallPortrait: { width: 360, height: 640 },
  smallLandscape: { width: 640, height: 360 },
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tabletPortrait: { width: 768, height: 1024 },
  tabletLandscape: { width: 1024, height: 768 },
};

/** Wide enough for the simulator panel. The app is then in a frame. */
export const DESKTOP_VIEWPORT = { width: 1320, height: 900 };

/** Chromium's notes on software rendering, and errors that a test injects. */
const EXPECTED_MESSAGE_PATTERN = /GL Driver Message|software WebGL|Injected failure/;

const START_TIME_MS = Date.parse('2026-06-14T12:00:00Z');

/** Runs in the page. The paused clock holds requestAnimationFrame, but not a ResizeObserver. */
function waitForRenderedFrame() {
  return new Promise((resolve) => {
    const observer = new ResizeObserver(() => resolve(observer.disconnect()));
    observer.observe(document.body);
  });
}

/**
 * Runs in the page. On the paused clock, any two clicks would be a double tap, so each adds `intervalMs` to the events'
 * timestamps. The second click of `dblclick` and touch input add nothing.
 */
function separateClicks(intervalMs) {
  let offsetMs = 0;
  function shiftTimestamp(event) {
    if (event.type === 'mousedown' && event.detail < 2 && !event.sourceCapabilities?.firesTouchEvents)
      offsetMs += intervalMs;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
  }
  for (const type of ['mousedown', 'mouseup', 'click', 'touchstart', 'touchend'])
    addEventListener(type, shiftTimestamp, true);
}

/** Runs in the page. Sets `changedAtMs` on each dialog that opens and each element whose label changes. */
function recordChangeTimes() {
  new MutationObserver((records) => {
    for (const { type, target, addedNodes } of records) {
      const element = type === 'attributes' ? target : [...addedNodes].find(({ role }) => role === 'dialog');
      if (element) element.changedAtMs = performance.now();
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
}

/** Runs in the page. The time since the control's label changed, or since the notice around it opened. */
function measureControlAgeMs(control) {
  const notice = control.closest('[role=alertdialog]')?.closest('[role=dialog]');
  return performance.now() - ((notice ?? control).changedAtMs ?? -Infinity);
}

function createApp(page: Page) {
  const isDesktop = page.viewportSize().width === DESKTOP_VIEWPORT.width;
  const screen = isDesktop ? page.frameLocator('iframe') : page;
  const getControl = (name) =>
    screen.getByRole('button', { name, exact: true }).or(screen.getByRole('link', { name, exact: true }));
  /** Advances the page's clock, which is otherwise paused. */
  const runFor = (durationMs) => page.clock.runFor(durationMs);

  /** Much faster than `runFor`: the services receive every event, but the page renders only at the end. */
  async function fastForward(durationMs) {
    await page.clock.fastForward(durationMs - 100);
    await runFor(100);
  }

  /** Runs a function in the app's window, where `devHost` is a global. */
  const evaluate = (pageFunction, argument?) => page.frames().at(-1).evaluate(pageFunction, argument);

  /** Each layout event needs a rendered frame and then a timer, so this advances the clock by 200 ms. */
  async function settleLayout() {
    for (let round = 0; round < 4; round++) {
      await evaluate(waitForRenderedFrame);
      await runFor(50);
    }
  }

  /** Advances the clock by up to REACTION_TIME_MS, but only if the control has just changed. Confirms STOP at speed. */
  async function pressControl(name) {
    const ageMs = await getControl(name).evaluate(measureControlAgeMs);
    if (ageMs < REACTION_TIME_MS) await runFor(Math.ceil(REACTION_TIME_MS - ageMs));
    await getControl(name).click();
    if (name === 'STOP' && (await getControl('Confirm STOP').isVisible())) await getControl('Confirm STOP').click();
  }

  async function waitUntilLoaded() {
    await expect(async () => {
      await runFor(50);
      expect(await screen.getByRole('button').count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100], timeout: 60_000 });
    await runFor(100);
  }

  return {
    screen,
    /** Only in DESKTOP_VIEWPORT. */
    panel: page.getByRole('complementary', { name: 'Simulator' }),
    getControl,
    /** Skips the screens that stay mounted under the current one. */
    getText: (text) => screen.getByText(text).filter({ visible: true }),
    getReadout: (name) => screen.getByRole('group', { name, exact: true }),
    recentLaps: screen.getByRole('list', { name: 'Last laps' }).getByRole('listitem'),
    pressControl,
    runFor,
    fastForward,
    async parkBike() {
      await evaluate(() => devHost.simulator.player.parkBike());
      await fastForward(10_000);
    },
    evaluate,
    /** Presses a control that opens the share sheet, and returns the file. */
    async shareFile(controlName) {
      const [download] = await Promise.all([page.waitForEvent('download'), pressControl(controlName)]);
      return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    },
    /** Presses a control that opens the document picker, and picks files with this content. */
    async pickFiles(controlName, contentByName) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(controlName)]);
      await chooser.setFiles(
        Object.entries(contentByName).map(([name, content]) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
      );
    },
    settleLayout,
    /** From the Sessions screen. */
    async openSession(name: string | RegExp = /^Session 2026|, session \d/) {
      await settleLayout();
      await screen.getByRole('link', { name }).click();
      await expect(screen.getByRole('heading', { name })).toBeVisible();
      await settleLayout();
    },
    async reloadPage() {
      await evaluate(() => devHost.waitForStorageWrites());
      await page.reload();
      await waitUntilLoaded();
    },
    waitUntilLoaded,
  };
}

/** `app` is a fresh install on the Console. An error, a warning or a request to another host fails the test. */
export const test = base.extend<{ app: ReturnType<typeof createApp>; startPath: string }>({
  startPath: ['/', { option: true }],
  async app({ page, startPath }, provideFixture) {
    const devHostUrl = process.env.DEV_HOST_URL;
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE_PATTERN.test(message.text()))
        problems.push(message.text());
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== devHostUrl && protocol !== 'data:') problems.push(`Request to ${request.url()}`);
    });
    await page.clock.install({ time: START_TIME_MS - 60_000 });
    await page.clock.pauseAt(START_TIME_MS);
    await page.addInitScript(separateClicks, DOUBLE_TAP_INTERVAL_MS);
    await page.addInitScript(recordChangeTimes);
    await page.goto(devHostUrl + startPath);
    const app = createApp(page);
    await app.waitUntilLoaded();
    await provideFixture(app);
    expect(problems).toEqual([]);
  },
});
