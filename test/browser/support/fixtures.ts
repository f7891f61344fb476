import { readFile } from 'node:fs/promises';

import { test as base, expect, type Page } from '@playwright/test';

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

const START_TIME_MS = Date.parse('2026-06-14T12:00:00Z');

function createApp(page: Page) {
  const isDesktop = page.viewportSize().width === DESKTOP_VIEWPORT.width;
  const screen = isDesktop ? page.frameLocator('iframe') : page;
  const getControl = (name) =>
    screen.getByRole('button', { name, exact: true }).or(screen.getByRole('link', { name, exact: true }));
  /** Advances the page's clock, which is otherwise paused. */
  const runFor = (durationMs) => page.clock.runFor(durationMs);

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
    pressControl: (name) => getControl(name).click(),
    runFor,
    /** Much quicker than `runFor`: the services see every event, but the page renders only at the end. */
    async fastForward(durationMs) {
      await page.clock.fastForward(durationMs - 100);
      await runFor(100);
    },
    /** Runs a function in the app's window, where `devHost` is a global. */
    evaluate: (pageFunction, argument?) => page.frames().at(-1).evaluate(pageFunction, argument),
    /** Presses a control that opens the share sheet, and returns the file. */
    async shareFile(controlName) {
      const [download] = await Promise.all([page.waitForEvent('download'), getControl(controlName).click()]);
      return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    },
    /** Layout events and Skia frames wait for the paused clock, so this advances it by 200 ms. */
    async settleLayout() {
      for (let round = 0; round < 4; round++) {
        await page.waitForTimeout(50);
        await runFor(50);
      }
    },
    async reloadPage() {
      await page.reload();
      await waitUntilLoaded();
    },
    waitUntilLoaded,
  };
}

/** `app` is a fresh install on the Console. An uncaught error or a request to another host fails the test. */
export const test = base.extend<{ app: ReturnType<typeof createApp> }>({
  async app({ page }, provideFixture) {
    const devHostUrl = process.env.DEV_HOST_URL;
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== devHostUrl && protocol !== 'data:') problems.push(`Request to ${request.url()}`);
    });
    await page.clock.install({ time: START_TIME_MS - 60_000 });
    await page.clock.pauseAt(START_TIME_MS);
    await page.goto(devHostUrl);
    const app = createApp(page);
    await app.waitUntilLoaded();
    await provideFixture(app);
    expect(problems).toEqual([]);
  },
});
