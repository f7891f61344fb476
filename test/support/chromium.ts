import which from 'which';

/** The headless shell opens a page with a third less CPU time. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Uses CHROMIUM_PATH, else a browser on the PATH, else Playwright's own. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null),
};
