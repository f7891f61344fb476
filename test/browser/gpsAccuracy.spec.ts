import { expect, test } from './support/fixtures';

for (const phoneModel of ['good', 'poor']) {
  test(`Session detail states the accuracy of a ${phoneModel} phone`, async ({ app }) => {
    await app.evaluate(async (name) => {
      devHost.simulator.location.store.setState({ phoneModel: name });
      await devHost.runDemo();
      devHost.simulator.player.parkBike();
      devHost.simulator.clock.advanceBy(10_000);
      await devHost.services.recorder.stopRecording();
    }, phoneModel);
    await app.pressControl('Sessions');
    await app.openSession();
    await expect(
      app.getText(phoneModel === 'good' ? /is right to ±0\.0\d/ : /is right to ±0\.(0[6-9]|[1-5]\d)/),
    ).toBeVisible();
    await expect(app.getText('GPS was poor in this session')).toHaveCount(phoneModel === 'poor' ? 1 : 0);
    await expect(app.getText(/sees the whole sky/)).toHaveCount(phoneModel === 'poor' ? 1 : 0);
  });
}
