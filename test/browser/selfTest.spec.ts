import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('the phone check passes, and a fault from the panel fails its own line', async ({ app }) => {
  const getLine = (name) => app.screen.getByRole('listitem', { name, exact: true });
  const runUntilText = (text) =>
    expect(async () => {
      await app.fastForward(1000);
      expect(await app.getText(text).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [0], timeout: 30_000 });

  async function followInstructions() {
    await runUntilText(/^Hold the phone in front/);
    await app.pressControl('Ready');
    await runUntilText(/^Tilt it/);
    await app.panel.getByRole('button', { name: '30° left' }).click();
    await runUntilText(/^Did you hear/);
    await expect(app.panel.getByLabel('Last spoken')).toContainText('best lap');
    await app.panel.getByRole('button', { name: 'Level' }).click();
    await app.getControl('Yes').dblclick();
    await runUntilText(/^Did you feel/);
    await app.pressControl('Yes');
    await runUntilText(/^Lock the screen/);
    await app.panel.getByLabel('App in background').check();
    await app.fastForward(15_000);
    await app.panel.getByLabel('App in background').uncheck();
    await runUntilText('Share report');
  }

  await test.step('a working phone is ready', async () => {
    await app.pressControl('Settings');
    await app.pressControl('Check this phone');
    await app.pressControl('Start the check');
    await followInstructions();
    await expect(app.getText('This phone is ready.')).toBeVisible();
    await expect(getLine('GPS')).toContainText('Passed: 1.0 Hz, 0.3 s late');
    await app.pressControl('Share report');
    await runUntilText(/^Shared: Trackside phone check/);
  });

  await test.step('four faults fail four lines, and a fixed line can be checked alone', async () => {
    await app.panel.getByLabel('Sensor fault').selectOption('invertedGyro');
    await app.panel.getByLabel('Failing system service').selectOption('secureStorage');
    await app.panel.getByLabel('Weak signal').check();
    await app.panel.getByLabel('Battery saver pauses the app').check();
    await app.pressControl('Check all again');
    await followInstructions();
    await expect(app.getText('4 checks failed.')).toBeVisible();
    for (const name of ['Lean direction', 'Secure storage', 'GPS', 'Recording with the screen locked']) {
      await expect(getLine(name)).toContainText('Failed');
    }

    await app.panel.getByLabel('Failing system service').selectOption('none');
    await getLine('Secure storage').getByRole('button').click();
    await expect(app.getText('3 checks failed.')).toBeVisible();
  });
});

test("the Console's controls are clear of the camera cutout and the home indicator", async ({ app }) => {
  const listObscuredControls = ({ top, side, bottom }) =>
    [...document.querySelectorAll('[role=button], [role=link]')]
      .filter((control) => {
        const box = control.getBoundingClientRect();
        return box.top < top || box.left < side || box.right > innerWidth - side || box.bottom > innerHeight - bottom;
      })
      .map((control) => control.ariaLabel);

  await expect.poll(() => app.evaluate(listObscuredControls, { top: 47, side: 0, bottom: 34 })).toEqual([]);
  await app.panel.getByRole('button', { name: 'Rotate' }).click();
  await app.settleLayout();
  await expect.poll(() => app.evaluate(listObscuredControls, { top: 0, side: 47, bottom: 21 })).toEqual([]);
});
