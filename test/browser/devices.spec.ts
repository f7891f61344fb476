import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

test.describe(() => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('acceptance 8 and 9: 41 0C 1A F8 shows 1726, and a recording continues after the adapter disconnects', async ({
    app,
  }) => {
    await expect(app.getText('No OBD adapter')).toBeVisible();
    await expect(app.getReadout('RPM')).toHaveCount(0);
    await app.pressControl('Devices');
    const firstDevice = app.screen.getByRole('button', { name: /^Connect / }).first();
    await expect(firstDevice).toContainText('−48 dBm');
    // The next row moves under the second tap.
    await firstDevice.dblclick();
    await app.fastForward(3000);
    await expect(app.getReadout('RPM')).toContainText(/1726\s*rpm\s*\d+ Hz/);
    await app.pressControl('Back');
    await expect(app.getReadout('RPM')).toContainText('1726');
    await expect(app.getText('OBD connected')).toBeVisible();

    await app.pressControl('REC');
    await app.fastForward(2000);
    await app.pressControl('Devices');
    await app.pressControl('Connect OBDII fast CAN');
    await expect(app.getText('Replace OBDII fixed reply?')).toBeVisible();
    await app.pressControl('Cancel');
    await app.pressControl('Back');
    await app.panel.getByRole('checkbox', { name: 'Adapter power' }).uncheck();
    await app.fastForward(3000);
    await expect(app.getText('OBD lost').first()).toBeVisible();
    await expect(app.getReadout('RPM')).toContainText('–');
    await app.pressControl('Devices');
    await app.pressControl('Forget');
    await expect(app.getText('Forget this device?')).toBeVisible();
    await app.pressControl('Cancel');
    await app.pressControl('Back');
    const blocks = (await app.shareFile('STOP')).text.trim().split('\n\n');
    expect(blocks).toHaveLength(50);
    expect(blocks.slice(0, 20).filter((block) => block.includes('[rpm: 1726]'))).toHaveLength(20);
    expect(blocks.slice(21).filter((block) => block.includes('rpm'))).toEqual([]);
  });
});

test('Devices explains each problem, and both devices return after a relaunch until they are forgotten', async ({
  app,
}) => {
  const setBluetoothState = (state) =>
    app.evaluate((value) => devHost.simulator.devices.ble.stateStore.setState(value), state);
  await setBluetoothState('off');
  await app.pressControl('Devices');
  await expect(app.screen.getByRole('alert').filter({ hasText: 'Bluetooth is off' })).toContainText(
    'Turn on Bluetooth',
  );
  await setBluetoothState('denied');
  await app.pressControl('Open phone settings');

  await app.evaluate(() => devHost.simulator.devices.ignition.setState(false));
  await app.pressControl('Connect OBDII fixed reply');
  await app.pressControl('Connect BLE UART');
  await app.pressControl('External GPS');
  await app.fastForward(2000);
  await expect(app.getText('Adapter connected, ignition off')).toBeVisible();
  await expect(app.getReadout('Rate')).toContainText('5 Hz');

  await app.evaluate(() => devHost.services.unitSettings.updateValues({ speedUnit: 'mph', tempUnit: 'fahrenheit' }));
  await app.pressControl('Back');
  await app.settleLayout();
  await app.reloadPage();
  await app.fastForward(2000);
  await expect(app.getText('External GPS 5 Hz ±7 ft')).toBeVisible();
  await expect(app.getReadout('Coolant')).toContainText('181°F');

  await app.pressControl('Devices');
  await app.getControl('Forget').first().click();
  await app.pressControl('Forget');
  await expect(app.screen.getByRole('button', { name: /^Connect / })).toHaveCount(5);
  await app.pressControl('Back');
  await app.fastForward(3000);
  await expect(app.getText('Phone GPS 1 Hz ±11 ft')).toBeVisible();
  await app.evaluate(() => devHost.simulator.location.store.setState({ accuracyM: 24 }));
  await app.fastForward(1500);
  await expect(app.getText('Poor GPS ±79 ft')).toBeVisible();
});
