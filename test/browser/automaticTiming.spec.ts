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
});
