import { once } from 'node:events';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';

import { chromium, expect as baseExpect } from '@playwright/test';
import { afterAll, beforeAll, onTestFinished, test } from 'vitest';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../support/chromium';
import { probeStreams, readDisplayedSpeed } from './support/frames';
import { createWorkspace, LAPS, runFfmpeg, START_EPOCH_MS } from './support/inputs';

const expect = baseExpect.configure({ timeout: 30_000 });
const { directory, getPath, listFfmpegProcesses, runCompanion, writePhoneVideo, writeSrt, writeVideo } =
  createWorkspace();

let browser;
beforeAll(async () => {
  browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  writeSrt('ride.SRT', { durationMs: 40_000, laps: LAPS, flashTimesMs: [3500, 33_500] });
});
afterAll(() => browser.close());

async function startServer(args) {
  const server = runCompanion(args);
  onTestFinished(async () => {
    server.kill();
    expect(await server).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await listFfmpegProcesses()).toEqual([]);
  });
  return /http:\/\/127\.0\.0\.1:\d+\//.exec(String(await Promise.race([once(server.stdout, 'data'), server])))[0];
}

async function openPage(args) {
  const page = await browser.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  onTestFinished(async () => {
    await page.close();
    expect(errors).toEqual([]);
  });
  await page.goto(await startServer(args));
  return {
    page,
    timer: page.getByRole('timer'),
    offsetField: page.getByRole('spinbutton', { name: 'Offset' }),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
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
  await pressButton('card');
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
  expect((await probeStreams(outputPath)).video.nb_frames).toBe('50');
  expect(await readDisplayedSpeed(outputPath, 1000, { speedUnit: 'mph' })).toBe(78);
  await pressButton('Export');
  await expect(page.getByText('Saved as onboard lap 2 with gauges 2.mp4')).toBeVisible();
});

test('an ambiguous flash is left to the user, and playback crosses chapters', async () => {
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

test('10-bit HEVC is previewed, synced by hand, and its export can be cancelled', async () => {
  const clipPath = await writeVideo('clip.mp4', { args: ['-c:v', 'libx265', '-pix_fmt', 'yuv420p10le'] });
  await runFfmpeg('-stream_loop', '300', '-i', clipPath, '-c', 'copy', getPath('hevc.mp4'));
  const { page, timer, offsetField, pressButton } = await openPage(['replay', 'ride.SRT', 'hevc.mp4']);
  await pressButton('Cancel');
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await page.getByRole('slider', { name: 'Position' }).fill('1000');
  await page.getByRole('combobox', { name: 'Moment' }).selectOption('Start of lap 2');
  await pressButton('Sync to this frame');
  await expect(offsetField).toHaveValue('3.000');
  await pressButton('Play');
  await expect(timer).toHaveText(/^0:0[2-9]/);
  await pressButton('Pause');

  const namesBefore = readdirSync(directory);
  await pressButton('Export');
  await expect(page.getByText(/^Exporting \d+ % · [\d:]+ left$/)).toBeVisible();
  await pressButton('Cancel');
  await expect.poll(() => readdirSync(directory)).toEqual(namesBefore);
  expect((await listFfmpegProcesses()).filter((command) => command.includes('libx264'))).toEqual([]);
});

test('the server answers only its own page, and serves only the chosen files', async () => {
  await writeVideo('chosen.mp4');
  await writeVideo('other.mp4');
  writeFileSync(getPath('playlist.mp4'), 'ffconcat version 1.0\nfile other.mp4\n');
  const { port } = new URL(await startServer(['ride.SRT', 'chosen.mp4']));
  async function getStatus(path, headers = {}, body?) {
    const method = body === undefined ? 'GET' : 'POST';
    const options = {
      host: '127.0.0.1',
      port,
      path,
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
    };
    const [response] = await once(request(options).end(JSON.stringify(body)), 'response');
    return response.resume().statusCode;
  }

  expect(await getStatus('/media/chapters/0', { Range: 'bytes=0-99' })).toBe(206);
  for (const headers of [
    { Host: `example.com:${port}` },
    { Origin: 'http://example.com' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'same-site' },
  ]) {
    expect(await getStatus('/', headers)).toBe(403);
    expect(await getStatus('/media/chapters/0', headers)).toBe(403);
    expect(await getStatus('/api/removeFootage', headers, {})).toBe(403);
  }
  for (const path of [
    '/other.mp4',
    getPath('other.mp4'),
    '/media/chapters/1',
    '/media/chapters/..%2Fother.mp4',
    '/media/export',
    '/../package.json',
  ]) {
    expect(await getStatus(path)).toBe(404);
  }
  for (const name of ['ride.SRT', 'playlist.mp4'])
    expect(await getStatus('/api/openFootage', {}, { filePath: getPath(name) })).toBe(400);
});
