import { mkdirSync, writeFileSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { createAligner } from '../../../companion/align/alignFootage';
import { openFootage } from '../../../companion/video/footage';
import { createChannelInterpolator, interpolatePosition } from '../../../src/core/telemetry/logInterpolation';
import { decodeFrame, probeStreams } from './support/frames';
import { writeGoProVideo } from './support/goPro';
import { copyWithRotation, createWorkspace, runFfmpeg } from './support/inputs';

const { getPath, runCompanion, writeFilmedRide, writePhoneVideo } = createWorkspace();
const OFFSET_MS = 70_000;

let log, otherLog;
beforeAll(async () => {
  mkdirSync(getPath('card'));
  ({ log } = await writeFilmedRide('first.SRT', 'card/b.mp4', { seed: 1, durationMs: 310_000 }));
  ({ log: otherLog } = await writeFilmedRide('second.SRT', 'card/a.mp4', { seed: 2, durationMs: 110_000 }));
});

async function alignVideo(name, sessionLog = log, isExhaustive = true) {
  const alignment = await createAligner(await openFootage([getPath(name)]))(sessionLog, isExhaustive);
  return { status: alignment.status, ...alignment.candidates[0] };
}

function expectAligned(result, method, offsetMs, toleranceMs = 70) {
  expect(result).toMatchObject({ status: 'aligned', method });
  expect(Math.abs(result.offsetMs - offsetMs)).toBeLessThanOrEqual(toleranceMs);
}

async function runJsonCommand(...args) {
  const { exitCode, stdout, stderr } = await runCompanion([...args, '--json']);
  expect(exitCode, stderr).toBe(0);
  return JSON.parse(stdout);
}

describe('the picture', () => {
  test('aligns long footage from samples of it, but not with another session on that track', async () => {
    expectAligned(await alignVideo('card/b.mp4', log, false), 'motion', OFFSET_MS);
    expect((await alignVideo('card/b.mp4', otherLog)).status).not.toBe('aligned');
  });

  test.each([
    [90, 'transpose=clock'],
    [180, 'hflip,vflip'],
  ])('aligns footage with a rotation tag of %d°', async (rotationDeg, filters) => {
    await runFfmpeg('-i', getPath('card/a.mp4'), '-vf', filters, '-preset', 'ultrafast', getPath('coded.mp4'));
    await copyWithRotation(getPath('coded.mp4'), rotationDeg, getPath('rotated.mp4'));
    expectAligned(await alignVideo('rotated.mp4', otherLog), 'motion', OFFSET_MS);
  });

  test('only proposes an offset for a short clip, which render does not apply', async () => {
    await runFfmpeg(
      '-ss',
      '110',
      '-t',
      '30',
      '-i',
      getPath('card/b.mp4'),
      '-preset',
      'ultrafast',
      getPath('short.mp4'),
    );
    const { exitCode, stderr } = await runCompanion(['render', 'first.SRT', 'short.mp4', '--output', 'out.mp4']);
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/doubtful: .* --offset-ms: (179|180)\d{3}$/);
  });

  test('identifies the filmed flash, which then gives the offset', async () => {
    const flashTimesMs = [60_000, 90_000, 120_000, 150_000];
    await writePhoneVideo('flash.mp4', {
      ...{ width: 192, height: 108, durationMs: 100_000, offsetMs: OFFSET_MS + 400, flashTimesMs },
      backgroundArgs: ['-i', getPath('card/a.mp4')],
      isInView: (videoMs) => videoMs > 18_000 && videoMs < 21_000,
    });
    expectAligned(await alignVideo('flash.mp4', { ...otherLog, flashTimesMs }), 'flash', OFFSET_MS + 400, 34);
  });
});

test.each(['GPS5', 'GPS9'])("a GoPro's %s track aligns it, and is a session of its own", async (streamKey) => {
  const interpolateSpeed = createChannelInterpolator(log, 'speedKmh');
  const getFix = (videoMs) =>
    videoMs < 3000
      ? null
      : {
          ...interpolatePosition(log.trajectory, OFFSET_MS + videoMs),
          speedKmh: interpolateSpeed(OFFSET_MS + videoMs),
        };
  // The phone's clock is 1.5 s behind GPS time.
  const startEpochMs = log.startEpochMs + OFFSET_MS + 1500;
  await writeGoProVideo(getPath('GX010001.MP4'), { durationS: 280, startEpochMs, getFix, streamKey });
  expectAligned(await runJsonCommand('align', 'first.SRT', 'GX010001.MP4'), 'gps', OFFSET_MS, 20);
  expectAligned(await alignVideo('GX010001.MP4', { ...log, startEpochMs: null }), 'gps', OFFSET_MS, 20);
  expect((await alignVideo('GX010001.MP4', { ...otherLog, startEpochMs: startEpochMs + 3_600_000 })).status).not.toBe(
    'aligned',
  );

  const inspection = await runJsonCommand('inspect', 'GX010001.MP4');
  expect(Date.parse(inspection.startedAt)).toBeCloseTo(startEpochMs, -1);
  expect(inspection.firstFix.lat).toBeCloseTo(getFix(3000).latitudeDeg, 6);
  expect((await runJsonCommand('laps', 'GX010001.MP4')).laps.length).toBeGreaterThanOrEqual(2);
});

test('day pairs sessions with videos, reports the other files, and exports each best lap', async () => {
  writeFileSync(getPath('card/broken.mp4'), 'not a video');
  const { pairs, warnings, outputPaths } = await runJsonCommand(
    'day',
    'first.SRT',
    'second.SRT',
    'card',
    '--export-best',
    'best',
  );
  expect(pairs).toMatchObject([
    { sessionPath: getPath('second.SRT'), videoPaths: [getPath('card/a.mp4')], method: 'motion' },
    { sessionPath: getPath('first.SRT'), videoPaths: [getPath('card/b.mp4')], method: 'motion' },
  ]);
  expect(warnings).toContainEqual(expect.stringContaining('broken.mp4: not a readable video'));
  expect(outputPaths).toHaveLength(2);
  expect(1000 * (await probeStreams(outputPaths[1])).video.duration).toBeCloseTo(
    pairs[1].bestLap.durationMs + 7000,
    -2.5,
  );
});

test.each([
  [2, 3],
  [3, 2],
])('compare shows laps %d and %d at one position at both ends of the lap', async (...lapIndexes) => {
  // The luma counts the frames, so it identifies the instant that a pane shows.
  const source = "color=size=32x18:rate=10:duration=340,geq=lum='20+2*mod(N,100)':cb=128:cr=128,scale=320:180";
  await runFfmpeg('-f', 'lavfi', '-i', source, '-preset', 'ultrafast', '-crf', '0', getPath('counter.mp4'));
  const lapArgs = ['--lap', String(lapIndexes[0]), '--against-lap', String(lapIndexes[1])];
  const result = await runCompanion([
    'compare',
    'first.SRT',
    'counter.mp4',
    ...lapArgs,
    '--offset-ms',
    '0',
    '--crf',
    '0',
    '--output',
    'pair.mp4',
  ]);
  expect(result.exitCode, result.stderr).toBe(0);
  const laps = lapIndexes.map((index) => log.laps[index - 1]);
  expect(Math.abs(laps[0].durationMs - laps[1].durationMs)).toBeGreaterThan(1000);
  for (const fraction of [0, 1]) {
    const frame = await decodeFrame(getPath('pair.mp4'), 3000 + fraction * laps[0].durationMs);
    laps.forEach((lap, side) => {
      const shownMs = (((frame.getPixel(80 + 160 * side, 80)[1] * 219) / 255 - 4) / 2) * 100;
      const errorMs = ((lap.startMs + fraction * lap.durationMs - shownMs + 5000) % 10_000) - 5000;
      expect(Math.abs(errorMs)).toBeLessThan(fraction === 0 ? 200 : 500);
    });
  }
});
