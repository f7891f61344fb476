import { DESKTOP_VIEWPORT, expect, test, VIEWPORTS } from './support/fixtures';

async function holdDial(app, page, durationMs = 1100) {
  await app.getControl('Lean indicator').hover();
  await page.mouse.down();
  await app.runFor(200);
  await expect(app.screen.getByRole('progressbar', { name: 'Setting zero' })).toBeVisible();
  await app.fastForward(durationMs - 200);
  await page.mouse.up();
  await app.runFor(100);
}

test.describe('with the simulator panel', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('acceptance 3 and 4: a long-press zeroes lean in every mount, unless the phone is moving', async ({
    app,
    page,
  }) => {
    async function tiltBike(tiltDeg) {
      await app.panel.getByLabel('Tilt', { exact: true }).fill(String(tiltDeg));
      await app.fastForward(3000);
    }
    const readZero = () => app.evaluate(() => devHost.services.vehicles.getActiveVehicle().leanZero);
    await app.settleLayout();
    await holdDial(app, page, 400);
    await expect(app.getText(/^Hold for 1 s to set zero/)).toBeVisible();
    await expect(app.getText('Not calibrated')).toBeVisible();

    for (const mount of ['flat', 'upright', 'landscape']) {
      await app.panel.getByLabel('Mount').selectOption(mount);
      await app.settleLayout();
      await tiltBike(3);
      await holdDial(app, page);
      await expect(app.getText('Zero set').last()).toBeVisible();
      await expect(app.getReadout('Lean angle')).toHaveText('0.0°');
      await tiltBike(-27);
      await expect(app.getReadout('Lean angle')).toHaveText(/^-(29\.[5-9]|30\.[0-5])°$/);

      const zero = await readZero();
      await app.panel.getByLabel('Shake the phone').check();
      await holdDial(app, page);
      await expect(app.getText('Hold still')).toBeVisible();
      expect(await readZero()).toEqual(zero);
      await app.panel.getByLabel('Shake the phone').uncheck();
      await app.fastForward(6000);
      await app.runFor(500);
      await expect(app.getText('Hold still')).toBeHidden();
    }

    await tiltBike(80);
    await expect(app.getReadout('Lean angle')).toHaveText('+70.0°');
    await expect(app.getText('check mount')).toBeVisible();
  });
});

test.describe('in a landscape phone window', () => {
  test.use({ viewport: VIEWPORTS.landscape });

  test('a ride shows peak lean and shares its raw log, and a kart has no dial', async ({ app, page }) => {
    await app.settleLayout();
    await holdDial(app, page);
    await app.fastForward(5000);
    await app.pressControl('Settings');
    await app.screen.getByRole('switch', { name: 'Save raw sensor log' }).click();
    await app.pressControl('Back');
    await app.pressControl('REC');
    await app.pressControl('START');
    await app.fastForward(70_000);
    await app.pressControl('FINISH');
    await expect(app.getControl('Lean indicator')).toHaveText(/L [34]\d°.*R [34]\d°/);
    await app.shareFile('STOP');

    await app.pressControl('Settings');
    await app.pressControl('Add vehicle');
    await app.screen.getByRole('radio', { name: 'Kart' }).click();
    await app.pressControl('Save');
    await expect(app.getText('Enter a name.')).toBeVisible();
    await app.screen.getByRole('textbox', { name: 'Name' }).fill('Rotax');
    await app.pressControl('Save');
    await expect(app.screen.getByRole('radio', { name: 'Rotax' })).toBeChecked();
    await app.pressControl('Back');
    await expect(app.getControl('REC')).toBeVisible();
    await expect(app.getControl('Lean indicator')).toBeHidden();

    await app.pressControl('Sessions');
    await app.openSession();
    await expect(app.screen.getByRole('group', { name: /^Peak lean: left [34]\d°, right [34]\d°$/ })).toBeVisible();
    const { fileName, text } = await app.shareFile('Share raw sensor log');
    expect(fileName).toMatch(/\.up_.*\.csv$/);
    expect(text).toMatch(/^t_ms,accel_x_mps2/);
  });
});
