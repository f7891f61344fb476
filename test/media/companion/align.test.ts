import { describe, expect, test } from 'vitest';

import { buildSyncOnlyLog } from '../../../bench/footage/renderPhoneVideo';
import { alignFootage } from '../../../companion/align/alignFootage';
import { openFootage } from '../../../companion/video/footage';
import { createWorkspace, runFfmpeg, START_EPOCH_MS } from './support/inputs';

const { getPath, runCompanion, writePhoneVideo, writeSrt } = createWorkspace();

const FRAME_MS = 1000 / 30;
const SMALL_FRAME = { width: 192, height: 108 };
const TWO_FLASHES = { ...SMALL_FRAME, durationMs: 34_000, offsetMs: 39_123, flashTimesMs: [41_237, 71_239] };
const CODE = { durationMs: 4000, offsetMs: 5432, startEpochMs: START_EPOCH_MS };

async function alignVideos(videoPaths, flashTimesMs = []) {
  const log = buildSyncOnlyLog({ startEpochMs: START_EPOCH_MS, utcOffsetMin: 60, flashTimesMs });
  const alignment = await alignFootage(log, await openFootage([videoPaths].flat()));
  return { ...alignment, ...alignment.candidates[0] };
}

async function renderAndAlign(options) {
  return alignVideos(await writePhoneVideo('phone.mp4', options), options.flashTimesMs);
}

function expectOffset(result, expectedOffsetMs, toleranceMs) {
  expect(result.status).toBe('aligned');
  expect(Math.abs(result.offsetMs - expectedOffsetMs)).toBeLessThanOrEqual(toleranceMs);
}

describe('the command', () => {
  test('prints the offset, or lists the candidates when the filmed flashes could be other ones', async () => {
    const videoPath = await writePhoneVideo('flashes.mp4', TWO_FLASHES);
    const { flashTimesMs } = TWO_FLASHES;
    const unique = await runCompanion([
      'align',
      writeSrt('two.SRT', { durationMs: 80_000, flashTimesMs }),
      videoPath,
      '--json',
    ]);
    expect(unique).toMatchObject({ exitCode: 0, stderr: '' });
    expect(JSON.parse(unique.stdout)).toMatchObject({ driftPpm: 0, method: 'flash' });
    expectOffset(JSON.parse(unique.stdout), 39_123, FRAME_MS);

    const srtPath = writeSrt('three.SRT', { durationMs: 110_000, flashTimesMs: [...flashTimesMs, 101_238] });
    const ambiguous = await runCompanion(['align', srtPath, videoPath, '--json']);
    expect(ambiguous.exitCode).toBe(1);
    expect(ambiguous.stderr).toMatch(/^error: \S+flashes.mp4: .*several offsets fit.*: 391\d\d, 691\d\d$/);
    expect(JSON.parse(ambiguous.stdout)).toMatchObject({
      offsetMs: null,
      status: 'ambiguous',
      candidates: { length: 2 },
    });
  });

  test('reports "no flash found" for footage without the phone', async () => {
    await writePhoneVideo('plain.mp4', { ...SMALL_FRAME, durationMs: 20_000, isInView: () => false });
    const result = await runCompanion(['align', writeSrt('one.SRT', { flashTimesMs: [5000] }), 'plain.mp4']);
    expect(result).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/^error: plain.mp4: no flash found, and no sync code.*$/),
    });
  });
});

describe('flashes', () => {
  test.each([24, 29.97, 60])('give the offset within a frame at %d fps', async (frameRateHz) => {
    expectOffset(await renderAndAlign({ ...TWO_FLASHES, frameRateHz }), 39_123, 1000 / frameRateHz);
  });

  test('are timed by their timestamps when a fifth of the frames is missing', async () => {
    const options = { ...TWO_FLASHES, filters: "select='lt(t,5)+mod(n,5)'", outputArgs: ['-fps_mode', 'passthrough'] };
    const result = await renderAndAlign(options);
    expectOffset(result, 39_123, FRAME_MS);
    expect(result.evidence).toHaveLength(2);
  });

  test('identify a cut in the footage', async () => {
    const getTelemetryMs = (videoMs) => videoMs + (videoMs < 10_000 ? 39_123 : 41_123);
    const { status, candidates } = await renderAndAlign({ ...TWO_FLASHES, getTelemetryMs });
    expect(status).toBe('discontinuous');
    expect(candidates.map(({ offsetMs }) => Math.round(offsetMs / 1000))).toEqual([39, 41]);
  });

  test('are found across the boundary of chapters, given in any order and without the first', async () => {
    const wholePath = await writePhoneVideo('whole.mp4', TWO_FLASHES);
    const chapters = { 'GX030042.MP4': 'start_frame=66', 'GX020042.MP4': 'end_frame=66' };
    for (const [name, trim] of Object.entries(chapters)) {
      const inputArgs = ['-i', wholePath, '-f', 'lavfi', '-i', 'sine=duration=2.25'];
      const outputArgs = ['-preset', 'ultrafast', '-metadata', 'creation_time=2026-06-14T11:00:00Z', getPath(name)];
      await runFfmpeg(inputArgs, '-vf', `trim=${trim},setpts=PTS-STARTPTS`, outputArgs);
    }
    const chapterPaths = Object.keys(chapters).map(getPath);
    const result = await alignVideos(chapterPaths, TWO_FLASHES.flashTimesMs);
    expectOffset(result, (await alignVideos(wholePath, TWO_FLASHES.flashTimesMs)).offsetMs, 1);
    expect(result.evidence).toHaveLength(2);
    expect((await openFootage(chapterPaths)).warnings).toEqual([expect.stringContaining('first chapter is missing')]);
  });
});

describe('the code', () => {
  test.each([
    ['upright', 'null'],
    ['tilted and out of focus', 'rotate=0.5,gblur=sigma=0.8'],
    ['mirrored', 'hflip'],
  ])('gives the offset from two seconds, %s', async (_name, filters) => {
    const isInView = (videoMs) => videoMs >= 1100 && videoMs < 3100;
    const result = await renderAndAlign({ ...CODE, width: 960, height: 540, isInView, filters });
    expectOffset(result, 5432, 50);
    expect(result.method).toBe('qr');
  });

  test.each([600, 1000, 1400])(
    'identifies the filmed flash, in two seconds that start %d ms before it',
    async (leadMs) => {
      const isInView = (videoMs) => videoMs >= 2000 - leadMs && videoMs < 4000 - leadMs;
      const result = await renderAndAlign({
        ...CODE,
        offsetMs: 58_010,
        flashTimesMs: [30_010, 60_010, 90_010],
        isInView,
      });
      expectOffset(result, 58_010, FRAME_MS);
      expect(result.method).toBe('qr+flash');
    },
  );

  test('rejects footage of another recording, although its flash fits', async () => {
    const result = await renderAndAlign({ ...CODE, flashTimesMs: [8000], startEpochMs: START_EPOCH_MS + 1000 });
    expect(result).toEqual({ status: 'otherRecording', candidates: [], warnings: [] });
  });

  test.each([10, 0.25])('rejects footage at %d times the speed', async (speed) => {
    const result = await renderAndAlign({ ...CODE, getTelemetryMs: (videoMs) => videoMs * speed });
    expect(result.status).toBe('speedChanged');
  });

  test('corrects drift when the phone is shown at both ends of a long video', async () => {
    const getTelemetryMs = (videoMs) => (videoMs < 6000 || videoMs > 144_000 ? 27_000 + videoMs * 1.0004 : null);
    const result = await renderAndAlign({
      ...CODE,
      ...SMALL_FRAME,
      screenWidthPx: 860,
      durationMs: 150_000,
      frameRateHz: 60,
      flashTimesMs: [30_000, 60_000, 174_444],
      getTelemetryMs,
      outputArgs: ['-g', '60'],
    });
    expectOffset(result, 27_000, 17);
    expect(Math.abs(result.driftPpm - 400)).toBeLessThan(120);
    expect(result.method).toBe('qr+flash');
    expect(result.evidence.flatMap(({ flashNumber }) => flashNumber ?? [])).toEqual([1, 3]);
  });
});
