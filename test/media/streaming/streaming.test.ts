import { readFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import { expect, test } from 'vitest';

import { paintDisplayList } from '../../../companion/canvas/canvasPainter';
import { createNodeCanvas } from '../../../companion/canvas/nodeCanvas';
import { createGauges } from '../../../src/core/graphics/gauges/gaugeLayout';
import { startIngestServer, STREAM_KEY } from './ingestServer';

function runSimulate({ directory, ingestUrl }, { streamKey = STREAM_KEY, resolution = '480p', durationS = 8 } = {}) {
  const args = ['--output', path.join(directory, 'ride.SRT'), '--duration-s', durationS, '--resolution', resolution];
  return execa({ reject: false, all: true })`npm run -s simulate -- ${args} --stream ${`${ingestUrl}/${streamKey}`}`;
}

async function probeRecording(filePath) {
  const entries = 'stream=codec_name,width,height:packet=codec_type,pts_time,size,flags';
  const { streams, packets } = JSON.parse((await execa`ffprobe -show_entries ${entries} -of json ${filePath}`).stdout);
  const frames = packets.filter(({ codec_type }) => codec_type === 'video');
  const durationS = frames.at(-1).pts_time - frames[0].pts_time;
  return {
    streams,
    durationS,
    framesPerSecond: (frames.length - 1) / durationS,
    bitrateBps: (frames.reduce((sum, { size }) => sum + Number(size), 0) * 8) / durationS,
    keyframeIndexes: frames.flatMap(({ flags }, index) => (flags.startsWith('K') ? index : [])),
  };
}

/** The mean difference, from 0 to 255, between a decoded RGBA frame and the almost opaque pixels of `gauge`. */
function measureGaugeError(framePixels, frameWidth, { bounds, staticLayer, buildDynamicLayer }, values) {
  const canvas = createNodeCanvas(bounds);
  paintDisplayList(canvas.getContext('2d'), [...staticLayer, ...buildDynamicLayer(values)]);
  const expectedPixels = canvas.data();
  const differences = [];
  for (let index = 0; index < bounds.width * bounds.height; index++) {
    if (expectedPixels[index * 4 + 3] < 200) continue;
    const frameIndex = (bounds.y + Math.floor(index / bounds.width)) * frameWidth + bounds.x + (index % bounds.width);
    for (const channel of [0, 1, 2]) {
      differences.push(Math.abs(framePixels[frameIndex * 4 + channel] - expectedPixels[index * 4 + channel]));
    }
  }
  return differences.reduce((sum, difference) => sum + difference) / differences.length;
}

test.each([
  ['480p', 854, 480, 1_500_000],
  ['720p', 1280, 720, 3_000_000],
  ['1080p', 1920, 1080, 6_000_000],
])('%s arrives as H.264 and AAC at 30 fps, with the gauges', async (resolution, width, height, bitrateBps) => {
  const server = await startIngestServer();
  const { exitCode, all } = await runSimulate(server, { resolution });
  expect(exitCode, all).toBe(0);
  expect(all).not.toContain(STREAM_KEY);

  const recording = await probeRecording(server.recordingPath);
  expect(recording.streams).toEqual(
    expect.arrayContaining([{ codec_name: 'h264', width, height }, { codec_name: 'aac' }]),
  );
  expect(recording.framesPerSecond).toBeCloseTo(30, 1);
  expect(Math.abs(recording.bitrateBps / bitrateBps - 1)).toBeLessThan(0.1);
  expect(recording.keyframeIndexes.slice(0, 2)).toEqual([0, 60]);

  // The ride starts once the stream is live, and stands still for 2 s.
  const { stdout: pixels } = await execa({
    encoding: 'buffer',
  })`ffmpeg -i ${server.recordingPath} -t 4 -vf fps=2 -pix_fmt rgba -f rawvideo -`;
  const frameBytes = 4 * width * height;
  const frames = Array.from({ length: pixels.length / frameBytes }, (_, index) => pixels.subarray(index * frameBytes));
  const options = { speedUnit: 'kmh', maxRpm: 14_000, redlineRpm: 12_500 };
  const lapValues = { lapIndex: null, lapElapsedMs: null, lastLapMs: null, bestLapMs: null, finishedLap: null };
  const valuesAtRest = { ...lapValues, speedKmh: 0, rpm: 1400, throttlePct: 0, longitudinalG: 0, leanDeg: 0 };
  for (const gauge of createGauges(
    { width, height },
    ['speed', 'rpm', 'throttle', 'lapTimer', 'lean', 'acceleration'],
    options,
  )) {
    const errors = frames.map((framePixels) => measureGaugeError(framePixels, width, gauge, valuesAtRest));
    expect.soft(Math.min(...errors), gauge.id).toBeLessThan(35);
  }
});

test('a wrong key is rejected, an absent server is unreachable, and no output has the key', async () => {
  const server = await startIngestServer();
  const refusedRun = await runSimulate(server, { streamKey: 'wrong-key-5678' });
  expect(refusedRun).toMatchObject({ exitCode: 1, all: 'Stream connecting\nerror: --stream: Stream key rejected' });
  await server.killNginx();
  const unreachableRun = await runSimulate(server);
  expect(unreachableRun).toMatchObject({
    exitCode: 1,
    all: 'Stream connecting\nerror: --stream: Cannot reach the server',
  });
});

test('after a server restart the stream is live again, and the SRT file has no gap', async () => {
  const server = await startIngestServer();
  const simulation = runSimulate(server, { durationS: 12 });
  const statuses = [];
  for await (const line of simulation.iterable({ from: 'stderr' })) {
    if (!line.startsWith('Stream ')) continue;
    statuses.push(line.slice('Stream '.length));
    if (statuses.length === 2) await server.killNginx();
    if (statuses.length === 3) await server.startNginx();
  }
  expect(statuses).toEqual(['connecting', 'live', 'reconnecting', 'live', 'ended']);
  expect((await simulation).exitCode).toBe(0);
  expect((await probeRecording(server.recordingPath)).durationS).toBeGreaterThan(2);

  const srtText = readFileSync(path.join(server.directory, 'ride.SRT'), 'utf8');
  const startTimesMs = [...srtText.matchAll(/^00:00:(\d\d),(\d{3}) -->/gm)].map(([, s, ms]) => Number(s + ms));
  expect(startTimesMs).toEqual(Array.from({ length: 120 }, (_, index) => index * 100));
});
