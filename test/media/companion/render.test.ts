import { rmSync, statSync, truncateSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readSession } from '../../../companion/files/readSession';
import { gaugeSettingsSchema } from '../../../companion/gauges/gaugeLayers';
import { buildGaugeScene } from '../../../companion/render/gaugeScene';
import { renderScene } from '../../../companion/render/renderScene';
import { openFootage } from '../../../companion/video/footage';
import { buildLumaFilter, decodeLumaFrames } from '../../../companion/video/lumaFrames';
import { createGauges } from '../../../src/core/graphics/gauges/gaugeLayout';
import { GAUGE_COLORS } from '../../../src/core/graphics/gauges/gaugeStyle';
import { countDifferentPixels, decodeFrame, probeStreams, readDisplayedSpeed } from './support/frames';
import { copyWithRotation, createWorkspace, getSpeedKmh, getValues, LAPS, runFfmpeg } from './support/inputs';

const { getPath, writeSrt, writeVideo } = createWorkspace();
const srtPath = writeSrt('ride.SRT', { laps: LAPS });

async function renderFile(
  videoPaths,
  { telemetryPath = srtPath, offsetMs = 4000, driftPpm = 0, name = 'out.mp4', ...choices } = {},
) {
  const footage = await openFootage([videoPaths].flat());
  const source = { session: await readSession(telemetryPath), footage, mapping: { offsetMs, driftPpm } };
  const scene = buildGaugeScene(source, choices.lap, { ...choices, gaugeSettings: gaugeSettingsSchema.parse(choices) });
  choices.beforeRender?.();
  const output = { preset: 'ultrafast', crf: 10, outputPath: getPath(name), ...choices };
  await renderScene(scene, output, { onWarning: (message) => expect.fail(message) });
  return output.outputPath;
}

/** The time of the first audible sample. */
async function findSoundOnsetMs(filePath) {
  const { stdout } = await runFfmpeg(
    '-i',
    filePath,
    '-af',
    'aresample=8000:async=1:first_pts=0',
    '-ac',
    '1',
    '-f',
    'u8',
    '-',
  );
  return stdout.findIndex((value) => Math.abs(value - 128) > 4) / 8;
}

function listPixels({ getPixel }, { x, y, width, height }) {
  return Array.from({ length: width * height }, (_, index) =>
    getPixel(x + (index % width), y + Math.floor(index / width)),
  );
}

const getColorDistance = (pixel, color) =>
  Math.max(...color.slice(0, 3).map((component, index) => Math.abs(component - pixel[index])));

describe('values', () => {
  test('every gauge shows what the file has at that time, and the map shows the whole ride', async () => {
    const gaugeIds = ['speed', 'rpm', 'lapTimer', 'lean', 'map'];
    const frame = await decodeFrame(await renderFile(await writeVideo('in.mp4'), { offsetMs: 5000, gaugeIds }), 1440);
    const track = (await readSession(srtPath)).log.trajectory;
    const gauges = createGauges(frame, gaugeIds, { speedUnit: 'kmh', maxRpm: 12_000, redlineRpm: 12_000, track });
    const getGaugeValues = (timeMs) => ({
      ...getValues(timeMs),
      position: getValues(timeMs).fix,
      ...{ lapIndex: 3, lapElapsedMs: timeMs - 6000, lastLapMs: 2000, bestLapMs: 2000 },
      finishedLap: { index: 2, durationMs: 2000, isBest: true },
    });
    for (const gauge of gauges) {
      expect(countDifferentPixels(frame, gauge, getGaugeValues(6440)), gauge.id).toBe(0);
      expect(countDifferentPixels(frame, gauge, getGaugeValues(6740)), gauge.id).toBeGreaterThan(5);
    }
  });

  test('each frame has its own value, from the first to the last, and the audio is copied', async () => {
    const videoPath = await writeVideo('in.mp4');
    const outputPath = await renderFile(videoPath);
    for (const timeMs of [0, 40, 80, 1960])
      expect(await readDisplayedSpeed(outputPath, timeMs)).toBe(getSpeedKmh(4000 + timeMs));
    expect((await probeStreams(outputPath)).video).toMatchObject({ nb_frames: '50', avg_frame_rate: '25/1' });
    const hashAudio = async (filePath) =>
      (await runFfmpeg('-i', filePath, '-vn', '-c', 'copy', '-f', 'md5', '-')).stdout;
    expect(await hashAudio(outputPath)).toEqual(await hashAudio(videoPath));
  });

  test('drift stretches the telemetry time', async () => {
    expect(await readDisplayedSpeed(await renderFile(await writeVideo('in.mp4'), { driftPpm: 100_000 }), 1600)).toBe(
      144,
    );
  });

  test.each([
    [
      'no position for 200 s',
      { readValues: (timeMs) => ({ ...getValues(timeMs), ...(timeMs < 200_000 && { fix: null }) }) },
    ],
    ['wall-clock lines in whole seconds', { editBlock: (text) => text.replace(/\.\d{3}\n\[/, '.000\n[') }],
    ['6 % of its blocks missing', { editBlock: (text, index) => (index % 16 === 9 ? '' : text) }],
  ])('a file with %s stays synchronized', async (_name, options) => {
    const telemetryPath = writeSrt('flawed.SRT', { durationMs: 215_000, ...options });
    const outputPath = await renderFile(await writeVideo('in.mp4'), { telemetryPath, offsetMs: 208_000 });
    expect(await readDisplayedSpeed(outputPath, 880)).toBe(getSpeedKmh(208_880));
  });

  test('a file with only lean and rpm is rendered without the map', async () => {
    const telemetryPath = writeSrt('lean.SRT', {
      readValues: (timeMs) => ({ ...getValues(timeMs), fix: null, speedKmh: null }),
    });
    const frame = await decodeFrame(await renderFile(await writeVideo('in.mp4'), { telemetryPath }), 0);
    expect(countDifferentPixels(frame, createGauges(frame, ['lean'], {})[0], { leanDeg: -20 })).toBe(0);
    const topPixels = listPixels(frame, { x: 0, y: 0, width: 640, height: 120 });
    expect(topPixels.filter((pixel) => getColorDistance(pixel, [128, 128, 128]) > 3)).toHaveLength(0);
  });
});

describe('layout', () => {
  test('a lap has a lead-in, and holds its finished time', async () => {
    const outputPath = await renderFile(await writeVideo('in.mp4', { durationS: 12 }), { offsetMs: 0, lap: LAPS[1] });
    expect((await probeStreams(outputPath)).video.nb_frames).toBe('225');
    const [first, last] = [await decodeFrame(outputPath, 0), await decodeFrame(outputPath, 8960)];
    const [timer] = createGauges(first, ['lapTimer'], {});
    const values = { lapIndex: 2, lapElapsedMs: 0, lastLapMs: null, bestLapMs: null, finishedLap: null };
    expect(countDifferentPixels(first, timer, values)).toBe(0);
    const finishedLap = { index: 2, durationMs: 2000, isBest: true };
    expect(countDifferentPixels(last, timer, { ...values, lapElapsedMs: null, finishedLap })).toBe(0);
  });

  test('a vertical video shows the middle of the picture, undistorted', async () => {
    const videoPath = await writeVideo('in.mp4', { args: ['-vf', 'drawbox=x=302:y=162:w=36:h=36:c=white:t=fill'] });
    const outputPath = await renderFile(videoPath, { isVertical: true });
    const frame = await decodeFrame(outputPath, 0);
    expect(frame).toMatchObject({ width: 360, height: 640 });
    expect(await readDisplayedSpeed(outputPath, 0)).toBe(100);
    for (const line of [
      { x: 130, y: 320, width: 100, height: 1 },
      { x: 180, y: 270, width: 1, height: 100 },
    ]) {
      expect(listPixels(frame, line).filter(([red]) => red > 190).length).toBeCloseTo(64, -0.5);
    }
  });

  test('a gauge is drawn at its placement, also over another gauge', async () => {
    const placements = { landscape: { speed: { x: 0.5, y: 0.5, scale: 1 }, map: { x: 0.5, y: 0.5, scale: 2 } } };
    const videoPath = await writeVideo('in.mp4', { durationS: 0.2 });
    async function listCoveredPixels(gaugeIds) {
      const frame = await decodeFrame(await renderFile(videoPath, { gaugeIds, placements }), 0);
      return listPixels(frame, { x: 200, y: 60, width: 240, height: 240 }).map(
        (pixel) => getColorDistance(pixel, [128, 128, 128]) > 60,
      );
    }
    const [speed, map, both] = [
      await listCoveredPixels(['speed']),
      await listCoveredPixels(['map']),
      await listCoveredPixels(['speed', 'map']),
    ];
    for (const alone of [speed, map]) {
      const coveredCount = alone.filter(Boolean).length;
      expect(coveredCount).toBeGreaterThan(1000);
      expect(alone.filter((isCovered, index) => isCovered && both[index]).length / coveredCount).toBeGreaterThan(0.9);
    }
  });
});

describe('audio', () => {
  test.each([
    ['adpcm_ima_wav', 'in.avi'],
    ['flac', 'in.mkv'],
    ['pcm_s16le', 'in.mov'],
  ])('%s is transcoded', async (codec, name) => {
    const { audio } = await probeStreams(
      await renderFile(await writeVideo(name, { args: ['-c:v', 'libx264', '-c:a', codec] })),
    );
    expect(audio.codec_name).toBe('aac');
    expect(Number(audio.duration)).toBeCloseTo(2, 0.5);
  });

  test('starts with the second part when the first has none', async () => {
    const videoPaths = [await writeVideo('silent.mp4', { args: ['-an'] }), await writeVideo('in.mp4')];
    expect(await findSoundOnsetMs(await renderFile(videoPaths))).toBeCloseTo(2000, -1.5);
    const lap = { ...LAPS[2], startMs: 7400, durationMs: 400 };
    expect(await findSoundOnsetMs(await renderFile(videoPaths, { lap }))).toBeCloseTo(1600, -1.5);
  });
});

describe('footage', () => {
  test.each([4600, 24_600])('a lap at %d ms of MTS footage starts at the exact frame', async (videoMs) => {
    const marker = `drawbox=c=white:t=fill:enable='eq(n,${(videoMs - 3000) / 40})'`;
    const args = ['-vf', marker, '-af', `adelay=${videoMs}`, '-c:v', 'libx264', '-g', '125', '-c:a', 'ac3'];
    const videoPath = await writeVideo('in.MTS', { size: '320x180', durationS: 35, args });
    const outputPath = await renderFile(videoPath, { offsetMs: 4000 - videoMs, lap: LAPS[1] });
    expect((await probeStreams(outputPath)).video.nb_frames).toBe('225');
    expect((await decodeFrame(outputPath, 0)).getPixel(160, 90)[0]).toBeGreaterThan(200);
    expect(await findSoundOnsetMs(outputPath)).toBeCloseTo(3000, -2);
  });

  test("the camera's location tag is removed", async () => {
    const videoPath = await writeVideo('in.mp4', { args: ['-metadata', 'location=+48.1234+017.5678/'] });
    const readTags = async (filePath) =>
      Buffer.from((await runFfmpeg('-i', filePath, '-f', 'ffmetadata', '-')).stdout).toString();
    expect(await readTags(videoPath)).toContain('48.1234');
    expect(await readTags(await renderFile(videoPath))).not.toContain('48.1234');
  });

  test('a deleted input is named in the error', async () => {
    const videoPath = await writeVideo('deleted.mp4');
    await expect(renderFile(videoPath, { beforeRender: () => rmSync(videoPath) })).rejects.toThrow(
      `${videoPath}: no such file`,
    );
  });

  test('an export ends with an error when its footage was truncated after it was opened', async () => {
    const videoPath = await writeVideo('in.mp4', { size: '320x180', durationS: 40, args: ['-movflags', 'faststart'] });
    const beforeRender = () => truncateSync(videoPath, statSync(videoPath).size >> 2);
    await expect(renderFile(videoPath, { offsetMs: -28_000, lap: LAPS[1], beforeRender })).rejects.toThrow(
      /in.mp4: the footage is damaged/,
    );
  });

  test('a variable frame rate keeps its timestamps', async () => {
    const args = ['-vf', "select='not(between(n,10,29))'", '-fps_mode', 'passthrough'];
    const outputPath = await renderFile(await writeVideo('in.mp4', { args }));
    expect((await probeStreams(outputPath)).video.nb_frames).toBe('30');
    expect(await readDisplayedSpeed(outputPath, 1600)).toBe(140);
  });

  test('the offset counts from the first frame when the audio starts earlier', async () => {
    const args = ['-vf', 'setpts=PTS+0.4/TB', '-fps_mode', 'passthrough'];
    expect(await readDisplayedSpeed(await renderFile(await writeVideo('in.mp4', { args })), 0)).toBe(100);
  });

  test('chapters are joined, also within one lap', async () => {
    const chapterPaths = [await writeVideo("part 'one'.mp4"), await writeVideo('part: two.mp4')];
    const wholePath = await renderFile(chapterPaths, { offsetMs: 3000 });
    expect((await probeStreams(wholePath)).video.nb_frames).toBe('100');
    expect(await readDisplayedSpeed(wholePath, 3000)).toBe(150);
    const lapPath = await renderFile(chapterPaths, {
      offsetMs: 3000,
      lap: { ...LAPS[2], startMs: 6400, durationMs: 400 },
    });
    expect((await probeStreams(lapPath)).video.nb_frames).toBe('90');
    expect([await readDisplayedSpeed(lapPath, 0), await readDisplayedSpeed(lapPath, 1600)]).toEqual([85, 125]);
  });

  test.each([4600, 7600])('a range from %d ms of a later chapter does not read the first', async (chapterMs) => {
    const chapterPaths = [
      await writeVideo('early.mp4'),
      await writeVideo('late.mp4', { durationS: 9, args: ['-g', '25'] }),
    ];
    const footage = await openFootage(chapterPaths);
    rmSync(chapterPaths[0]);
    const timesMs = [];
    const size = { width: 2, height: 2 };
    const output = {
      size,
      filters: buildLumaFilter(size, 'area'),
      handleFrame: (_, timeMs) => void timesMs.push(timeMs),
    };
    await decodeLumaFrames(footage, [output], { range: { startMs: 1990 + chapterMs, durationMs: Infinity } });
    expect(timesMs[0]).toBeCloseTo(2000 + chapterMs, 0);
    expect(timesMs).toHaveLength((9000 - chapterMs) / 40);
  });

  test.each([
    [90, { width: 360, height: 640 }],
    [180, { width: 640, height: 360 }],
  ])('a rotation of %d° gives an upright picture with upright gauges', async (rotationDeg, size) => {
    const codedPath = await writeVideo('coded.mp4', { args: ['-vf', 'drawbox=x=280:y=140:w=40:h=40:c=white:t=fill'] });
    await copyWithRotation(codedPath, rotationDeg, getPath('rotated.mp4'));
    const outputPath = await renderFile(getPath('rotated.mp4'));
    expect((await probeStreams(outputPath)).video).toMatchObject(size);
    expect(await readDisplayedSpeed(outputPath, 0)).toBe(100);
    const center = { x: size.width / 2 - 30, y: size.height / 2 - 30, width: 60, height: 60 };
    const listWhitePixels = async (filePath) =>
      listPixels(await decodeFrame(filePath, 0), center).map(([red]) => red > 200);
    expect(await listWhitePixels(outputPath)).toEqual(await listWhitePixels(getPath('rotated.mp4')));
  });

  test.each([
    ['1280x720', 'yuv420p', 'bt709', 'tv'],
    ['1280x720', 'yuv420p', 'smpte170m', 'tv'],
    ['1280x720', 'yuvj420p', 'bt709', 'pc'],
    ['1280x720', 'yuv420p10le', 'bt709', 'pc'],
    ['3840x2160', 'yuv420p10le', 'bt709', 'tv'],
  ])(
    '%s %s %s %s keeps its format and colors, and the gauges keep theirs',
    async (size, pixelFormat, matrix, range) => {
      const args = [
        '-vf',
        `scale=out_color_matrix=${matrix}:out_range=${range}`,
        '-pix_fmt',
        pixelFormat,
        '-colorspace',
        matrix,
        '-color_range',
        range,
      ];
      const videoPath = await writeVideo('in.mp4', { size, durationS: 0.08, color: '0x28C850', args });
      const outputPath = await renderFile(videoPath, { gaugeIds: ['lapTimer'] });
      expect((await probeStreams(outputPath)).video).toMatchObject({
        pix_fmt: pixelFormat,
        color_space: matrix,
        color_range: range,
      });
      const [inputFrame, frame] = [await decodeFrame(videoPath, 0), await decodeFrame(outputPath, 0)];
      expect(getColorDistance(frame.getPixel(640, 600), inputFrame.getPixel(640, 600))).toBeLessThanOrEqual(1);
      const gaugePixels = listPixels(frame, createGauges(frame, ['lapTimer'], {})[0].bounds);
      const accentColor = [...Buffer.from(GAUGE_COLORS.accent.slice(1), 'hex')];
      expect(
        gaugePixels.filter((pixel) => getColorDistance(pixel, accentColor) <= 3).length / gaugePixels.length,
      ).toBeGreaterThan(0.08);
    },
  );

  test.each([
    ['smpte2084', 0.58],
    ['arib-std-b67', 0.75],
  ])('on %s HDR footage, white is the reference white', async (transfer, expectedSignal) => {
    const args = [
      '-vf',
      `format=yuv420p10le,setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transfer}`,
    ];
    const outputPath = await renderFile(await writeVideo('in.mp4', { durationS: 0.08, color: 'black', args }), {
      crf: 0,
    });
    expect((await probeStreams(outputPath)).video).toMatchObject({
      color_transfer: transfer,
      color_primaries: 'bt2020',
    });
    const { stdout } = await runFfmpeg('-i', outputPath, '-vf', 'signalstats,metadata=print:file=-', '-f', 'null', '-');
    const maxLuma = Number(/YMAX=(\d+)/.exec(Buffer.from(stdout).toString())[1]);
    expect((maxLuma - 64) / 876).toBeCloseTo(expectedSignal, 1);
  });
});

test.each(['qtrle', 'prores_ks'])('a %s overlay is transparent outside the gauges', async (encoder) => {
  const choices = { isOverlayOnly: true, name: 'overlay.mov', gaugeIds: ['speed'], encoder };
  const outputPath = await renderFile(await writeVideo('in.mp4', { durationS: 0.4 }), choices);
  expect(await probeStreams(outputPath)).toEqual({ video: expect.objectContaining({ width: 640, nb_frames: '10' }) });
  const topPixels = listPixels(await decodeFrame(outputPath, 0), { x: 0, y: 0, width: 640, height: 280 });
  expect(topPixels.filter(([, , , alpha]) => alpha !== 0)).toHaveLength(0);
  await runFfmpeg('-i', getPath('in.mp4'), '-i', outputPath, '-filter_complex', 'overlay', getPath('edited.mp4'));
  expect(await readDisplayedSpeed(getPath('edited.mp4'), 200, choices)).toBe(105);
});
