import { readFile } from 'node:fs/promises';

import { paintDisplayList } from '../../companion/canvas/canvasPainter';
import { createNodeCanvas } from '../../companion/canvas/nodeCanvas';
import { ENCODER_PRESETS } from '../../src/core/capture/captureSettings';
import { createGauges } from '../../src/core/graphics/gauges/gaugeLayout';
import { expect, test, VIEWPORTS } from './support/fixtures';

test.use({ viewport: VIEWPORTS.portrait });

const [LAP_TIMER] = createGauges(ENCODER_PRESETS['480p'], ['lapTimer'], {});

/** Runs in the page. The lap timer's pixels in the frame of `url` at each of `timesS`, which are clamped to its end. */
async function decodeLapTimer({ url, timesS, bounds: { x, y, width, height } }) {
  const video = Object.assign(document.createElement('video'), { src: url });
  // Polls, because a detached video can miss `requestVideoFrameCallback`, and `seeked` can precede the frame.
  async function waitUntil(isReady) {
    while (!isReady()) await scheduler.postTask(() => undefined, { delay: 10 });
  }
  await waitUntil(() => video.readyState >= video.HAVE_CURRENT_DATA);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  const frames = [];
  for (const timeS of timesS) {
    video.currentTime = Math.min(timeS, video.duration - 0.01);
    await waitUntil(() => {
      if (video.seeking || video.readyState < video.HAVE_CURRENT_DATA) return false;
      const frame = new VideoFrame(video);
      const isAtTarget = Math.abs(frame.timestamp / 1e6 - video.currentTime) < 0.2;
      context.drawImage(frame, -x, -y);
      frame.close();
      return isAtTarget;
    });
    frames.push(context.getImageData(0, 0, width, height).data);
  }
  return { frames, durationS: video.duration };
}

/** The candidate whose rendering is nearest to `pixels`. */
function recognizeValue(pixels, candidates, getValues) {
  const errors = candidates.map((candidate) => {
    const canvas = createNodeCanvas(LAP_TIMER.bounds);
    const values = { lastLapMs: null, bestLapMs: null, finishedLap: null, ...getValues(candidate) };
    paintDisplayList(canvas.getContext('2d'), [...LAP_TIMER.staticLayer, ...LAP_TIMER.buildDynamicLayer(values)]);
    return canvas.data().reduce((sum, value, index) => sum + (value - pixels[index]) ** 2, 0);
  });
  return candidates[errors.indexOf(Math.min(...errors))];
}

const listAround = (center, step) => Array.from({ length: 21 }, (_, index) => center + (index - 10) * step);

/** Unlike `fastForward`, it waits for the encoder. */
const rideFor = (app, durationMs) => app.evaluate((timeMs) => devHost.simulator.clock.runFor(timeMs), durationMs);

async function openSessionVideo(app) {
  await app.pressControl('Sessions');
  await app.openSession();
  return app.evaluate(async () => {
    const { sessions, videoLibrary } = devHost.services;
    const [{ id }] = sessions.listSessions(1);
    return { laps: sessions.listLaps(id), part: (await videoLibrary.loadParts(id))[0] };
  });
}

/** The largest error of the running time in the player's frames at `elapsedTimesMs` into the lap. */
async function measureLapTimeErrorMs(app, { lapStartS, lapIndex }, elapsedTimesMs) {
  const { frames } = await app.evaluate(decodeLapTimer, {
    url: await app.screen.locator('video').getAttribute('src'),
    timesS: elapsedTimesMs.map((elapsedMs) => lapStartS + elapsedMs / 1000),
    bounds: LAP_TIMER.bounds,
  });
  const errorsMs = elapsedTimesMs.map((elapsedMs, index) => {
    const candidatesMs = [NaN, ...listAround(Math.round(elapsedMs / 100) * 100, 100).filter((timeMs) => timeMs >= 0)];
    const getValues = (timeMs) => ({ lapIndex, lapElapsedMs: Number.isNaN(timeMs) ? null : timeMs });
    return Math.abs(recognizeValue(frames[index], candidatesMs, getValues) - elapsedMs);
  });
  return Math.max(...errorsMs);
}

test('three laps with video: after a reload the best lap plays and downloads, and its frames show its times', async ({
  app,
  page,
}) => {
  await app.pressControl('Settings');
  await app.screen.getByRole('switch', { name: 'Record video' }).click();
  await app.screen.getByRole('radio', { name: '480p' }).click();
  await app.pressControl('Back');
  await expect(app.getText(/^Video at REC · \d+\+? min free$/)).toBeVisible();
  await app.pressControl('REC');
  await rideFor(app, 1030);
  await expect(app.getText(/^Camera on/)).toBeVisible();
  for (const [buttonName, durationMs] of [
    ['START', 11_240],
    ['LAP', 10_370],
    ['LAP', 10_900],
    ['FINISH', 500],
  ]) {
    await app.pressControl(buttonName);
    await rideFor(app, durationMs);
  }
  await app.shareFile('STOP');
  await app.reloadPage();

  const { laps, part } = await openSessionVideo(app);
  const lapStartS = (laps[1].startMs - part.startMs) / 1000;
  const video = page.locator('video');
  await expect(app.getControl('Play lap 2')).toHaveText('Lap 2 · Best0:10.37');
  expect(await video.evaluate(({ currentTime }) => currentTime)).toBeCloseTo(lapStartS - 3, 2);
  await app.pressControl('Play lap 2');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(lapStartS - 2.8);

  expect(await measureLapTimeErrorMs(app, { lapStartS, lapIndex: 2 }, [310, 2790, 5055, 9930])).toBeLessThanOrEqual(
    100,
  );

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl('Share this lap')]);
  expect(download.suggestedFilename()).toMatch(/ - Lap 2\.mp4$/);
  const url = `data:video/mp4;base64,${await readFile(await download.path(), 'base64')}`;
  const clip = await app.evaluate(decodeLapTimer, { url, timesS: [99], bounds: LAP_TIMER.bounds });
  // The lead-in, the lap, the hold, and up to one keyframe interval.
  expect(Math.abs(clip.durationS - (3 + 10.37 + 4 + 0.55))).toBeLessThanOrEqual(0.6);
  const getValues = (durationMs) => ({
    lapIndex: 3,
    lapElapsedMs: 4000,
    finishedLap: { index: 2, durationMs, isBest: true },
  });
  expect(recognizeValue(clip.frames[0], listAround(10_370, 10), getValues)).toBe(10_370);

  await app.pressControl('Delete video');
  await app.pressControl('Delete all video');
  await expect(video).toHaveCount(0);
  await expect(app.screen.getByRole('row')).toHaveCount(3);
});

test("a GPS lap's time starts at the line in the video, before the phone reports the pass, and saves to photos", async ({
  app,
  page,
}) => {
  await app.pressControl('REC');
  // The built-in ride's first lap ends after 170 s. Only that moment is encoded.
  await app.fastForward(167_000);
  await app.evaluate(() => {
    devHost.services.streamSettings.updateValues({ resolution: '480p' });
    devHost.services.videoSettings.updateValues({ isVideoRecorded: true });
  });
  await rideFor(app, 7000);
  await app.evaluate(() => devHost.services.recorder.stopRecording());

  const { laps, part } = await openSessionVideo(app);
  const lapStartS = (laps[0].startMs + laps[0].durationMs - part.startMs) / 1000;
  // Tenths of a second take up 100 ms, and the stored crossing can differ from the live one.
  expect(await measureLapTimeErrorMs(app, { lapStartS, lapIndex: 2 }, [150, 450, 850, 2350])).toBeLessThanOrEqual(150);

  await Promise.all([page.waitForEvent('download'), app.pressControl('Save to photos')]);
  await app.runFor(100);
  await expect(app.getText('Saved to your photos')).toBeVisible();
});
