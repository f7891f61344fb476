import { expect, test } from './support/fixtures';

test('a new user who only presses REC sees laps, a best lap and a delta, and can then edit them', async ({ app }) => {
  await expect(app.screen.getByRole('status', { name: 'Not ready' })).toContainText('Lean not zeroed');
  await app.pressControl('REC');
  await app.fastForward(265_000);

  await expect(app.recentLaps).toHaveCount(2);
  await expect(app.recentLaps.filter({ hasText: 'Best' })).toHaveCount(1);
  await expect(app.getReadout('Delta')).toHaveText(/^[+−]\d\.\d\d$/);
  await expect(app.getText(/^Predicted 1:\d\d\.\d$/)).toBeVisible();

  await app.shareFile('STOP');
  await app.pressControl('Sessions');
  await app.openSession();
  await app.pressControl('Exclude or count lap 2');
  await app.pressControl('Exclude lap');
  const lapRows = app.screen.getByRole('row');
  await expect(lapRows.filter({ hasText: 'Excluded' })).toContainText('Lap 2');

  await app.pressControl('Name track');
  await app.screen.getByRole('textbox', { name: 'Name', exact: true }).fill('Val de Vienne');
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(app.getText(/^Val de Vienne$/)).toBeVisible();

  const firstLapText = await lapRows.first().textContent();
  await app.pressControl('Move start/finish');
  await expect(app.getControl('Save and retime')).toBeVisible();
  await app.settleLayout();
  await app.screen.getByRole('img', { name: /^Start\/finish line/ }).click();
  await app.pressControl('Save and retime');
  await expect(lapRows.first()).toContainText('Lap 1');
  await expect(lapRows.first()).not.toHaveText(firstLapText);
});
