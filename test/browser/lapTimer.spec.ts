import { expect, test } from './support/fixtures';

const getLapRows = (app) => app.screen.getByRole('list', { name: 'Last laps' }).getByRole('listitem');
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
  await expect(getLapRows(app)).toHaveText([/^3\s*0:13\.00$/, /^2 Best\s*0:12\.00$/, /^1\s*0:15\.00$/]);
  expect(await app.evaluate(isInSessionMode)).toBe(false);
});

test('acceptance 6: a second LAP within 2 s is ignored', async ({ app }) => {
  await app.pressControl('START');
  await app.fastForward(15_000);
  await app.pressControl('LAP');
  await app.runFor(1500);
  await app.pressControl('LAP');
  await expect(getLapRows(app)).toHaveCount(1);
});

test('LAP acts on touch-down with a haptic, and REC acts on release', async ({ app, page }) => {
  await app.pressControl('START');
  await app.fastForward(11_000);
  await app.getControl('LAP').hover();
  await page.mouse.down();
  await expect(getLapRows(app)).toHaveText([/0:11\.00/]);
  await app.fastForward(11_000);
  await page.mouse.up();
  await expect(getLapRows(app)).toHaveCount(1);
  expect(await app.evaluate(() => devHost.simulator.phone.store.getState().hapticCount)).toBe(2);

  await app.getControl('REC').hover();
  await page.mouse.down();
  await app.runFor(1500);
  await expect(app.getControl('STOP')).toHaveCount(0);
  await page.mouse.up();
  await expect(app.getControl('STOP')).toBeVisible();
});
