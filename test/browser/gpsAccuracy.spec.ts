import { expect, test } from './support/fixtures';

test('Session detail states the accuracy of a good and of a poor phone', async ({ app }) => {
  for (const [phoneModel, accuracyPattern, warningCount] of [
    ['good', /is right to ±0\.0\d/, 0],
    ['poor', /is right to ±0\.(0[6-9]|[1-5]\d)/, 1],
  ]) {
    await app.evaluate((name) => devHost.simulator.location.store.setState({ phoneModel: name }), phoneModel);
    await app.pressControl('REC');
    await app.fastForward(330_000);
    await app.parkBike();
    await app.evaluate(() => devHost.services.recorder.stopRecording());
    await app.settleLayout();
    await expect(app.getText('is right to')).toHaveText(accuracyPattern);
    await expect(app.getControl('Export CSV')).toBeVisible();
    await expect(app.getText('GPS was poor in this session')).toHaveCount(warningCount);
    await expect(app.getText(/sees the whole sky/)).toHaveCount(warningCount);
    await app.pressControl('Back');
  }
});
