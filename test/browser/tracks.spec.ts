import { generateRide } from '../../dev/ride/generateRide';
import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

const THIRD_RUN_MS = Math.round(generateRide({ format: 'runs', lapCount: 3 }).crossingTimesMs[4]) + 20_000;

const pressInDialog = (app, name) => app.screen.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test.describe('a new user who only presses REC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  async function startEvent(app, label) {
    await app.panel.getByLabel('Event').selectOption({ label });
    await app.pressControl('REC');
  }

  test('gets the runs of a hill climb, with a live delta', async ({ app }) => {
    await startEvent(app, 'Hill climb');
    await app.fastForward(THIRD_RUN_MS);
    await expect(app.recentLaps).toHaveCount(2);
    await expect(app.recentLaps.filter({ hasText: 'Best' })).toContainText(/0:4\d\.\d\d/);
    await expect(app.getReadout('Delta')).toHaveText(/[+−]\d\.\d/);
  });

  test('gets the opening lap and the total time of a race', async ({ app }) => {
    await startEvent(app, 'Race');
    await app.fastForward(420_000);
    await app.shareFile('STOP');
    await app.settleLayout();
    await expect(app.getText('Race time')).toHaveText(/^Race time (5:0[56]\.\d\d|~5:0[56]\.\d), 4 laps$/);
  });
});

test('a new track is named, edited, shared, deleted and imported again', async ({ app, page }) => {
  await app.pressControl('REC');
  await app.fastForward(190_000);
  await app.parkBike();
  await app.shareFile('STOP');
  await app.settleLayout();
  await app.pressControl('Move line');
  await app.settleLayout();
  await app.screen.getByRole('img', { name: /^Start\/finish line/ }).click();
  await app.screen.getByRole('radio', { name: 'Turns' }).click();
  await app.screen.getByRole('button', { name: /^Turn 1,/ }).click();
  await app.screen.getByRole('textbox', { name: 'Name', exact: true }).fill('Hairpin');
  await pressInDialog(app, 'Save');
  await app.pressControl('Save track');
  await app.pressControl('Yes, name track');
  await app.screen.getByRole('textbox', { name: 'Name', exact: true }).fill('Val de Vienne');
  await pressInDialog(app, 'Save');
  await expect(app.getText('New track')).toHaveCount(0);

  await app.settleLayout();
  for (const name of ['Back', 'Sessions', 'Tracks']) await app.pressControl(name);
  await app.pressControl('Options for Val de Vienne');
  const { fileName, text } = await app.shareFile('Share track');
  expect(fileName).toMatch(/^Val.de.Vienne\.track\.json$/);
  expect(text).toContain('"Hairpin"');
  await app.pressControl('Options for Val de Vienne');
  await app.pressControl('Delete track');
  await app.pressControl('Delete');
  await expect(app.getText(/^No tracks yet/)).toBeVisible();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControl('Import')]);
  await chooser.setFiles({ name: fileName, mimeType: 'application/json', buffer: Buffer.from(text) });
  await expect(app.getText('Val de Vienne').first()).toBeVisible();
});
