import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('REC explains what is missing, and loses nothing', async ({ app }) => {
  await test.step('a missing location permission is explained, and recording proceeds without GPS after confirmation', async () => {
    await app.panel.getByLabel('Location permission').selectOption('approximate');
    await app.pressControl('REC');
    await expect(app.getText('Precise location is off')).toBeVisible();
    await app.pressControl('Cancel');

    await app.panel.getByLabel('Location permission').selectOption('denied');
    await app.fastForward(3000);
    await expect(app.getText(/^No GPS fix$/).first()).toBeVisible();
    await app.pressControl('REC');
    await expect(app.getText('Location is not allowed')).toBeVisible();
    await app.pressControl('Record without GPS');
    await app.fastForward(1000);
    const { text } = await app.shareFile('STOP');
    expect(text).toContain('FrameCnt: 10,');
    expect(text).not.toContain('latitude');
  });

  await test.step('low storage refuses REC, and a full disk ends the recording and keeps its file', async () => {
    await app.panel.getByLabel('Location permission').selectOption('granted');
    await app.panel.getByLabel('Storage').selectOption('low');
    await app.pressControl('REC');
    await expect(app.getText('Not enough storage')).toBeVisible();
    await app.pressControl('OK');

    await app.panel.getByLabel('Storage').selectOption('ample');
    await app.pressControl('REC');
    await app.fastForward(3000);
    await app.panel.getByLabel('Storage').selectOption('full');
    await app.fastForward(1000);
    await expect(app.getText('Recording stopped')).toBeVisible();
    await app.panel.getByLabel('Storage').selectOption('ample');
    await app.parkBike();
    await app.pressControl('Open session');
    await app.settleLayout();
    const { text } = await app.shareFile('Share file');
    expect(text).toContain('FrameCnt: 30,');
    expect(text).toMatch(/<\/font>\n\n$/);
  });
});

test('the panel plays a ride file, and the demo', async ({ app }) => {
  await test.step('the panel loads a ride CSV and names the cause when it cannot', async () => {
    const loadCsv = (text) =>
      app.panel
        .getByLabel('Load ride CSV')
        .setInputFiles({ name: 'ride.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await loadCsv('a,b\n1,2\n');
    await expect(app.panel.getByRole('alert')).toHaveText(/^ride\.csv: .*t_ms/);
    await loadCsv('t_ms,latitude_deg,longitude_deg,speed_mps\n0,10,20,10\n1000,10.0001,20,11\n2000,10.0002,20,12\n');
    await expect(app.panel.getByText('ride.csv, 0:02: parked')).toBeVisible();
    await app.pressControl('REC');
    await app.fastForward(2000);
    const block = (await app.shareFile('STOP')).text.split('\n\n')[10];
    const [, ...values] = /\[latitude: (\S+)\] \[longitude: (\S+)\] \[speed: (\S+)\]/.exec(block).map(Number);
    expect(values).toEqual([expect.closeTo(10.0001, 5), expect.closeTo(20, 5), 39.6]);
  });

  await test.step('Demo records and fast-forwards three laps', async () => {
    await app.panel.getByRole('button', { name: 'Demo' }).click();

    await expect(app.recentLaps).toHaveCount(3, { timeout: 60_000 });
    await expect(app.recentLaps.filter({ hasText: 'Best' })).toHaveCount(1);
    await expect(app.getControl('STOP')).toBeVisible();
  });
});
