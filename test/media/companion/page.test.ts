import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';

import { chromium, expect as baseExpect } from '@playwright/test';
import { afterAll, beforeAll, beforeEach, onTestFinished, test } from 'vitest';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../support/chromium';
import { probeStreams, readDisplayedSpeed } from './support/frames';
import { createWorkspace, LAPS, runFfmpeg, START_EPOCH_MS } from './support/inputs';

const expect = baseExpect.configure({ timeout: 30_000 });
const {
  directory,
  getPath,
  listFfmpegProcesses,
  runCompanion,
  writeFilmedRide,
  writePhoneVideo,
  writeSrt,
  writeVideo,
} = createWorkspace();

let browser;
beforeAll(async () => {
  browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  writeSrt('ride.SRT', { durationMs: 40_000, laps: LAPS, flashTimesMs: [3500, 33_500] });
});
afterAll(() => browser.close());
beforeEach(() =>
  readdirSync(getPath('.home')).forEach((name) => rmSync(getPath(`.home/${name}`), { recursive: true })),
);

async function startServer(args) {
  const server = runCompanion(args);
  onTestFinished(async () => {
    server.kill();
    expect(await server).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await listFfmpegProcesses()).toEqual([]);
  });
  return /http:\/\/127\.0\.0\.1:\d+\/\w+\//.exec(String(await Promise.race([once(server.stdout, 'data'), server])))[0];
}

async function openPage(args) {
  const page = await (await browser.newContext({ viewport: { width: 1366, height: 650 } })).newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  onTestFinished(async () => {
    await page.context().close();
    expect(errors).toEqual([]);
  });
  await page.goto(await startServer(args));
  return {
    page,
    timer: page.getByRole('timer'),
    offsetField: page.getByRole('spinbutton', { name: 'Offset' }),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
    async typePath(path) {
      await expect(page.getByRole('textbox', { name: 'Folder' })).not.toBeEmpty();
      await page.getByRole('textbox', { name: 'Folder' }).fill(path);
    },
    captureGauges: () => page.getByRole('img', { name: /gauges/i }).evaluate((canvas) => canvas.toDataURL()),
  };
}

test('from choosing the files to the exported best lap', async () => {
  mkdirSync(getPath('card'));
  writeFileSync(getPath('card/broken.mp4'), 'not a video');
  const backgroundArgs = ['-f', 'lavfi', '-i', 'color=gray'];
  await writePhoneVideo('card/onboard.mp4', {
    durationMs: 5000,
    frameRateHz: 25,
    offsetMs: 2000,
    flashTimesMs: [3500],
    startEpochMs: START_EPOCH_MS,
    backgroundArgs,
  });
  const { page, timer, offsetField, pressButton, captureGauges } = await openPage([]);
  await pressButton('Choose session');
  await pressButton(/^ride.SRT/);

  await expect(page.getByRole('img', { name: 'Map and gauges' })).toBeVisible();
  const mapAtStart = await captureGauges();
  await pressButton(/^Lap 3/);
  await expect(timer).toHaveText('0:06.00');
  expect(await captureGauges()).not.toBe(mapAtStart);
  await pressButton('Play');
  await expect(timer).not.toHaveText('0:06.00');

  await pressButton('Choose video');
  await page.getByRole('button', { name: 'card' }).dblclick({ delay: 150 });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressButton(/^broken.mp4/);
  await expect(page.getByRole('alert')).toContainText('not a readable video');
  await pressButton(/^onboard.mp4/);
  await expect(page.getByText('In sync, by the sync code and the flash')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Flash at 0:01.50' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await expect(offsetField).toHaveValue('2.000');
  await pressButton(/^Lap 2 · Best/);
  await expect(timer).toHaveText('0:02.00');

  const gaugesBeforeStep = await captureGauges();
  await pressButton('+1 frame');
  await expect(offsetField).toHaveValue('2.040');
  await expect.poll(captureGauges).not.toBe(gaugesBeforeStep);
  await pressButton('Previous frame');
  await expect.poll(captureGauges).toBe(gaugesBeforeStep);
  await page.reload();
  await expect(offsetField).toHaveValue('2.040');

  await page.getByRole('radio', { name: 'mph' }).check();
  await page.getByRole('combobox', { name: 'Part to export' }).selectOption('Lap 2 · 0:02.00 · Best');
  await pressButton('Export');
  const outputPath = getPath('card/onboard lap 2 with gauges.mp4');
  await expect(page.getByText('Saved as onboard lap 2 with gauges.mp4')).toBeVisible();
  expect((await probeStreams(outputPath)).video.nb_frames).toBe('125');
  expect(await readDisplayedSpeed(outputPath, 3000, { speedUnit: 'mph' })).toBe(78);
  await pressButton('Export');
  await expect(page.getByText('Saved as onboard lap 2 with gauges 2.mp4')).toBeVisible();

  await page.getByText('onboard.mp4').click();
  await pressButton('Close video');
  await expect(page.getByText('Saved as')).toBeHidden();
});

test('an ambiguous flash requires the user to choose, and playback crosses chapters', async () => {
  await writePhoneVideo('GX010007.MP4', { durationMs: 2000, frameRateHz: 25, offsetMs: 2480, flashTimesMs: [3500] });
  await writePhoneVideo('GX020007.MP4', { durationMs: 1000, frameRateHz: 25 });
  const { page, timer, offsetField, pressButton } = await openPage(['replay', 'ride.SRT']);
  await pressButton('Choose video');
  await pressButton(/^GX020007/);
  await expect(page.getByRole('alert')).toContainText('Which flash is this?');
  await expect(page.getByRole('button', { name: 'Sync the video first' })).toBeDisabled();
  await page.getByRole('radio', { name: /^Flash 2/ }).click();
  await expect(offsetField).toHaveValue('32.480');
  await expect(page.getByText('Synced by hand')).toBeVisible();
  await pressButton('Play');
  await expect(timer).toHaveText('0:02.96');
});

test('10-bit HEVC is previewed, synced manually, and its export can be cancelled', async () => {
  const clipPath = await writeVideo('clip.mp4', { args: ['-c:v', 'libx265', '-pix_fmt', 'yuv420p10le'] });
  await runFfmpeg('-stream_loop', '300', '-i', clipPath, '-c', 'copy', getPath('hevc.mp4'));
  const { page, timer, offsetField, pressButton } = await openPage(['replay', 'ride.SRT', 'hevc.mp4']);
  await pressButton('Cancel');
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await page.getByRole('slider', { name: 'Position' }).fill('1000');
  await page.getByRole('combobox', { name: 'Moment' }).selectOption('Start of lap 2');
  await pressButton('Sync to this frame');
  await expect(offsetField).toHaveValue('3.000');
  await page.keyboard.press('Space');
  await expect(timer).toHaveText(/^0:0[2-9]/);
  await pressButton('Pause');

  const namesBefore = readdirSync(directory);
  await pressButton('Export');
  await expect(page.getByText(/^Exporting \d+ % · [\d:]+ left$/)).toBeVisible();
  const data = {
    sourceIndex: 0,
    outputDirectory: directory,
    lapIndex: 1,
    reference: null,
    isOverlayOnly: false,
    isVertical: false,
    gaugeSettings: {},
  };
  expect(await (await page.request.post(`${page.url()}api/startExport`, { data })).text()).toContain(
    'Another export is running',
  );
  await page.getByText('hevc.mp4').click();
  await pressButton('Close video');
  await expect(page.getByRole('button', { name: 'Choose video' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).dblclick({ delay: 150 });
  await expect.poll(() => readdirSync(directory)).toEqual(namesBefore);
  expect((await listFfmpegProcesses()).filter((command) => command.includes('libx264'))).toEqual([]);
});

test('a manual sync and the gauge settings survive another part and a restart, and the offset can be undone', async () => {
  await writeVideo('one.mp4');
  await writeVideo('two.mp4');
  mkdirSync(getPath('typed'));
  const { page, offsetField, pressButton, typePath } = await openPage(['ride.SRT', 'one.mp4']);
  await expect(page.getByRole('alert')).toContainText('Nothing in this video matches');
  await pressButton('Sync to this frame');
  await expect(offsetField).toHaveValue('1.000');
  // The ride is furthest north after a quarter turn, at 4.712 s.
  const map = page.getByRole('img', { name: 'Map for the sync' });
  await page.getByRole('combobox', { name: 'Moment' }).selectOption('Start of lap 2');
  await map.click({ position: { x: (await map.boundingBox()).width / 2, y: 18 } });
  await pressButton('Sync to this frame');
  await expect(offsetField).toHaveValue(/^4\.(6[6-9]|7[0-6])/);
  await pressButton('Undo');
  await expect(offsetField).toHaveValue('1.000');

  await page.getByText('one.mp4').click();
  await pressButton('Add next part');
  await typePath(`"${getPath('two.mp4')}"`);
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 parts')).toBeVisible();
  await expect(offsetField).toHaveValue('1.000');

  await page.getByRole('radio', { name: 'mph' }).check();
  await page.getByRole('checkbox', { name: 'RPM' }).uncheck();
  const getSpeedBox = (shownPage) => shownPage.getByRole('group', { name: 'Speed gauge' }).boundingBox();
  async function dragSpeedGauge(insetPx, shiftPx) {
    const { x, y, width, height } = await getSpeedBox(page);
    await page.mouse.move(x + width - insetPx, y + height - insetPx, { steps: 2 });
    await page.mouse.down();
    await page.mouse.move(x + width - insetPx + shiftPx, y + height - insetPx);
    await page.mouse.up();
  }
  const boxBefore = await getSpeedBox(page);
  await dragSpeedGauge(20, -200);
  await dragSpeedGauge(2, 20);
  await expect.poll(async () => (await getSpeedBox(page)).width).toBeCloseTo(boxBefore.width + 40, -1);
  expect((await getSpeedBox(page)).x).toBeCloseTo(boxBefore.x - 220, -1);

  const restarted = await openPage(['ride.SRT', 'one.mp4']);
  await expect(restarted.offsetField).toHaveValue('1.000');
  await expect(restarted.page.getByRole('radio', { name: 'mph' })).toBeChecked();
  await expect(restarted.page.getByRole('checkbox', { name: 'RPM' })).not.toBeChecked();
  expect(await getSpeedBox(restarted.page)).toEqual(await getSpeedBox(page));
  await restarted.pressButton('Change folder');
  await restarted.typePath(getPath('typed'));
  await restarted.pressButton('Save here');
  await restarted.page.getByRole('combobox', { name: 'Shape' }).selectOption('Vertical, 9:16');
  await restarted.pressButton('Export');
  await expect(restarted.page.getByText('Saved as')).toBeVisible();
  expect((await probeStreams(getPath('typed/one with gauges.mp4'))).video).toMatchObject({ width: 360, height: 640 });
});

test('laps of two sessions are aligned by the picture, compared, and exported side by side', async () => {
  const { log } = await writeFilmedRide('morning.SRT', 'morning.mp4', { seed: 1, durationMs: 200_000 });
  await writeFilmedRide('noon.SRT', 'noon.mp4', { seed: 2, durationMs: 120_000 });
  const { page, timer, pressButton } = await openPage(['morning.SRT', 'morning.mp4']);
  await page.getByRole('radio', { name: 'Second session' }).check();
  for (const name of ['Choose session', /^noon.SRT/, 'Choose video', /^noon.mp4/]) await pressButton(name);
  await expect(page.getByText(/In sync, by the motion in the picture. 99.\d % match/)).toBeVisible();
  await page.getByRole('radio', { name: 'Session', exact: true }).check();
  await expect(page.getByRole('img', { name: 'Turning in the video and in the session' })).toBeVisible();

  await pressButton(/^Lap 2/);
  const speedReadout = page.locator('.lanes p').first();
  const [timeAtLine, speedAtLine] = [await timer.textContent(), await speedReadout.textContent()];
  await pressButton(/^Turn 3 · \d.\d s. You .* slower/);
  await expect(timer).not.toHaveText(timeAtLine);
  await expect(speedReadout).not.toHaveText(speedAtLine);
  const timeAtTurn = await timer.textContent();
  await page.getByRole('img', { name: 'Charts' }).click({ position: { x: 500, y: 30 } });
  await expect(timer).not.toHaveText(timeAtTurn);

  const otherLap = page.locator('optgroup[label="noon.SRT"] option').first();
  await page.getByRole('combobox', { name: 'Compare with' }).selectOption(await otherLap.getAttribute('value'));
  await page.getByRole('checkbox', { name: 'Side by side' }).check();
  await expect(page.locator('video').nth(1)).toHaveJSProperty('videoWidth', 192);
  await pressButton('Export');
  const outputName = 'morning lap 2 and lap 1 side by side.mp4';
  await expect(page.getByText(`Saved as ${outputName}`)).toBeVisible();
  expect(1000 * (await probeStreams(getPath(outputName))).video.duration).toBeCloseTo(
    log.laps[1].durationMs + 7000,
    -2.5,
  );
});

test('eight tabs load', async () => {
  await writeVideo('tabs.mp4');
  const { page } = await openPage(['ride.SRT', 'tabs.mp4']);
  for (let tabCount = 1; tabCount < 8; tabCount++) {
    const tab = await page.context().newPage();
    await tab.goto(page.url());
    await expect(tab.locator('video')).toHaveJSProperty('videoWidth', 640);
  }
});

test('the server requires its token, accepts only same-origin requests, and serves only the chosen files', async () => {
  await writeVideo('chosen.mp4');
  await writeVideo('other.mp4');
  writeFileSync(getPath('playlist.mp4'), 'ffconcat version 1.0\nfile other.mp4\n');
  const url = new URL(await startServer(['ride.SRT', 'chosen.mp4']));
  const { port } = url;
  const chaptersPath = `media/${(await (await fetch(`${url}api/state`)).json()).project.sources[0].footage.id}/chapters`;
  async function getStatus(path, headers = {}, body?) {
    const method = body === undefined ? 'GET' : 'POST';
    const options = {
      host: '127.0.0.1',
      port,
      path: path.startsWith('/') ? path : url.pathname + path,
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
    };
    const [response] = await once(request(options).end(JSON.stringify(body)), 'response');
    return response.resume().statusCode;
  }

  expect(await getStatus(`${chaptersPath}/0`, { Range: 'bytes=0-99' })).toBe(206);
  for (const headers of [
    { Host: `example.com:${port}` },
    { Origin: 'http://example.com' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'same-site' },
  ]) {
    expect(await getStatus('', headers)).toBe(403);
    expect(await getStatus(`${chaptersPath}/0`, headers)).toBe(403);
    expect(await getStatus('api/removeFootage', headers, { sourceIndex: 0 })).toBe(403);
  }
  for (const prefix of ['/', `/${'0'.repeat(32)}/`, `${url.pathname.slice(0, -2)}/`]) {
    for (const path of ['', 'main.js', 'api/state', 'api/directory?kind=video', `${chaptersPath}/0`])
      expect(await getStatus(prefix + path)).toBe(403);
    expect(await getStatus(`${prefix}api/removeFootage`, {}, { sourceIndex: 0 })).toBe(403);
  }
  for (const path of [
    'other.mp4',
    `${chaptersPath}/1`,
    `${chaptersPath}/..%2Fother.mp4`,
    'media/export',
    '../package.json',
  ]) {
    expect(await getStatus(path)).toBe(404);
  }
  for (const name of ['ride.SRT', 'playlist.mp4'])
    expect(await getStatus('api/openFootage', {}, { sourceIndex: 0, filePath: getPath(name) })).toBe(400);
});
