import { describe, expect, test } from 'vitest';

import { readSession } from '../../../companion/files/readSession';
import { renderVideo } from '../../../companion/render/renderVideo';
import { openFootage } from '../../../companion/video/footage';
import { GAUGE_IDS } from '../../../src/core/graphics/gauges/gauge';
import { createGauges } from '../../../src/core/graphics/gauges/gaugeLayout';
import { GAUGE_COLORS } from '../../../src/core/graphics/gauges/gaugeStyle';
import { countDifferentPixels, decodeFrame, probeStreams, readDisplayedSpeed } from './support/frames';
import { createWorkspace, getSpeedKmh, getValues, LAPS, runFfmpeg } from './support/inputs';

const { getPath, writeSrt, writeVideo } = createWorkspace();
const srtPath = writeSrt('ride.SRT', { laps: LAPS });

async function renderFile(
  videoPaths,
  { telemetryPath = srtPath, offsetMs = 4000, driftPpm = 0, name = 'out.mp4', ...choices } = {},
) {
  const inputs = {
    telemetryPath,
    log: (await readSession(telemetryPath)).log,
    footage: await openFootage([videoPaths].flat()),
  };
  const defaults = { gaugeIds: GAUGE_IDS, speedUnit: 'kmh', isOverlayOnly: false, preset: 'ultrafast', crf: 10 };
  const job = { ...inputs, ...defaults, mapping: { offsetMs, driftPpm }, outputPath: getPath(name), ...choices };
  await renderVideo(job, { onWarning: (message) => expect.fail(message) });
  return job.outputPath;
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
    const frame = await decodeFrame(await renderFile(await writeVideo('in.mp4'), { offsetMs: 5000 }), 1440);
    const track = (await readSession(srtPath)).log.trajectory;
    const gauges = createGauges(frame, GAUGE_IDS, { speedUnit: 'kmh', maxRpm: 12_000, redlineRpm: 12_000, track });
    const getGaugeValues = (timeMs) => ({
      ...getValues(timeMs),
      position: getValues(timeMs).fix,
      ...{ lapIndex: 3, lapElapsedMs: timeMs - 6000, lastLapMs: 2000, bestLapMs: 2000 },
    });
    for (const gauge of gauges.filter(({ id }) => id !== 'delta')) {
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
  ])('a file with %s stays in time', async (_name, options) => {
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

describe('footage', () => {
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
    const lapPath = await renderFile(chapterPaths, { offsetMs: 3000, lap: LAPS[1] });
    expect((await probeStreams(lapPath)).video.nb_frames).toBe('50');
    expect([await readDisplayedSpeed(lapPath, 0), await readDisplayedSpeed(lapPath, 1600)]).toEqual([100, 140]);
  });

  test.each([
    [90, { width: 360, height: 640 }],
    [180, { width: 640, height: 360 }],
  ])('a rotation of %d° gives an upright picture with upright gauges', async (rotationDeg, size) => {
    const codedPath = await writeVideo('coded.mp4', { args: ['-vf', 'drawbox=x=280:y=140:w=40:h=40:c=white:t=fill'] });
    await runFfmpeg('-i', codedPath, '-c', 'copy', '-metadata:s:v', `rotate=${rotationDeg}`, getPath('rotated.mp4'));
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
      '-pix_fmt',
      'yuv420p10le',
      '-colorspace',
      'bt2020nc',
      '-color_primaries',
      'bt2020',
      '-color_trc',
      transfer,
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
