import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, expect, test } from 'vitest';
import which from 'which';

import { probeStreams, readDisplayedSpeed } from './support/frames';
import { createWorkspace, LAPS, runFfmpeg, START_EPOCH_MS } from './support/inputs';

const { directory, getPath, listFfmpegProcesses, runCompanion, writePhoneVideo, writeSrt, writeVideo } =
  createWorkspace();

const startRender = (args, env?) =>
  runCompanion(['render', 'ride.SRT', '--offset-ms', '0', '--output', 'out.mp4', ...args], env);

/** Omits the progress lines, which depend on the machine's speed. */
async function runRender(args, env?) {
  const { exitCode, stderr } = await startRender(args, env);
  return { exitCode, stderr: stderr.replace(/^Rendering.*/gm, '').trim() };
}

beforeAll(async () => {
  writeSrt('ride.SRT', { laps: LAPS });
  await writeVideo('in.mp4', { durationS: 7 });
  await runFfmpeg('-stream_loop', '100', '-i', getPath('in.mp4'), '-c', 'copy', getPath('long.mp4'));
  symlinkSync(getPath('in.mp4'), getPath('link.mp4'));
  writeFileSync(getPath('cut.mp4'), readFileSync(getPath('in.mp4')).subarray(0, 3000));
});

test('without an offset, it aligns the footage itself', async () => {
  await writePhoneVideo('phone.mp4', {
    durationMs: 2000,
    frameRateHz: 25,
    offsetMs: 8000,
    startEpochMs: START_EPOCH_MS,
    backgroundArgs: ['-f', 'lavfi', '-i', 'color=gray'],
  });
  expect(await runCompanion(['render', 'ride.SRT', 'phone.mp4', '--output', 'aligned.mp4'])).toMatchObject({
    exitCode: 0,
  });
  expect(Math.abs((await readDisplayedSpeed(getPath('aligned.mp4'), 1000)) - 225)).toBeLessThanOrEqual(1);
});

test('renders the best lap with the chosen gauges, unit and encoder, with special characters in the file names', async () => {
  const [telemetryName, videoName, outputName] = ['.SRT', '.mp4', ' out.mp4'].map(
    (suffix) => `-Tom's "lap": 100%d${suffix}`,
  );
  symlinkSync(getPath('ride.SRT'), getPath(telemetryName));
  symlinkSync(getPath('in.mp4'), getPath(videoName));
  const options = [
    '--offset-ms=-400',
    '--lap',
    'best',
    '--gauges',
    'speed,map',
    '--units',
    'mph',
    '--encoder',
    'libx265',
  ];
  const result = await runCompanion(['render', ...options, `--output=${outputName}`, '--', telemetryName, videoName]);
  expect(result.exitCode, result.stderr).toBe(0);
  const { video, audio } = await probeStreams(getPath(outputName));
  expect(video).toMatchObject({ codec_name: 'hevc', nb_frames: '140' });
  expect(Number(audio.duration)).toBeCloseTo(5.6, 1);
  expect(await readDisplayedSpeed(getPath(outputName), 3000, { gaugeIds: ['speed'], speedUnit: 'mph' })).toBe(62);
});

test('an encoder that cannot start is replaced, with a warning', async () => {
  // This encoder is in every ffmpeg, and takes no frame of this size.
  const { stderr } = await runRender(['in.mp4', '--lap', '3', '--encoder', 'h261', '--output', 'fallback.mp4']);
  expect(stderr).toContain('warning: h261 cannot start, so libx264 is used');
  expect(stderr).toContain('warning: The footage shows only part of lap 3.');
  expect((await probeStreams(getPath('fallback.mp4'))).video).toMatchObject({ codec_name: 'h264', nb_frames: '100' });
});

test.each([
  [['in.mp4', '--output', 'link.mp4'], 'link.mp4: the output would overwrite the input in.mp4'],
  [['in.mp4', '--output', 'absent/out.mp4'], 'absent/out.mp4: no such file or directory'],
  [['in.mp4', '--preset', 'quick'], "out.mp4: .*invalid preset 'quick'"],
  [['in.mp4', '--overlay-only'], 'out.mp4: a transparent overlay needs one of the extensions .mov'],
  [['in.mp4', '--lap', '4'], 'ride.SRT: there is no lap 4'],
  [['in.mp4', '--lap', '1', '--offset-ms', '5000'], 'in.mp4: lap 1 is outside the footage'],
  [['cut.mp4'], 'cut.mp4: not a readable video'],
  [['ride.SRT'], 'ride.SRT: not a readable video'],
])('%j fails with one line and writes nothing', async (args, expectedPattern) => {
  const namesBefore = readdirSync(directory);
  const { exitCode, stderr } = await runRender(args);
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(new RegExp(`^error: ${expectedPattern}.*$`));
  expect(readdirSync(directory)).toEqual(namesBefore);
});

test('footage that was copied only in part gets a warning, and a lap in the missing part an error', async () => {
  const bytes = readFileSync(await writeVideo('part.mp4', { durationS: 10, args: ['-movflags', 'faststart'] }));
  writeFileSync(getPath('part.mp4'), bytes.subarray(0, bytes.length >> 2));
  expect((await runRender(['part.mp4', '--output', 'short.mp4'])).stderr).toContain(
    'warning: The footage is incomplete',
  );
  expect((await runRender(['part.mp4', '--lap', '3'])).stderr).toContain('lap 3 is outside the footage');
});

test('a damaged last chapter gets a warning, and the chapters before it are rendered', async () => {
  const result = await runRender(['in.mp4', 'cut.mp4', '--output', 'first.mp4']);
  expect(result).toEqual({
    exitCode: 0,
    stderr: expect.stringContaining('cut.mp4 is damaged, so the video ends at 0:07'),
  });
  expect((await probeStreams(getPath('first.mp4'))).video.nb_frames).toBe('175');
});

test('a missing ffmpeg fails with a one-line error', async () => {
  const { stderr } = await runRender(['in.mp4'], { PATH: directory });
  expect(stderr).toMatch(/^error: .* was not found on the PATH; install ffmpeg 5.1 or later$/);
});

test.runIf(process.platform === 'linux')(
  'a full disk fails with a one-line error, and the earlier output is kept',
  async () => {
    // The real ffmpeg runs, with its output file linked to the device that is always full.
    const script = `#!/bin/bash\noutput="\${@: -1}"\nln -s /dev/full "\${output#file:}"\nexec ${which.sync('ffmpeg')} -y "$@"\n`;
    mkdirSync(getPath('full'));
    writeFileSync(getPath('full/ffmpeg'), script, { mode: 0o755 });
    writeFileSync(getPath('full/out.mp4'), 'earlier');
    const { stderr } = await runRender(['in.mp4', '--output', 'full/out.mp4'], {
      PATH: getPath('full') + path.delimiter + process.env.PATH,
    });
    expect(stderr).toBe('error: full/out.mp4: no space left on the disk');
    expect(readdirSync(getPath('full'))).toEqual(['ffmpeg', 'out.mp4']);
    expect(readFileSync(getPath('full/out.mp4'), 'utf8')).toBe('earlier');
  },
);

test.each(['SIGINT', 'SIGTERM'])('it shows the time remaining, and %s leaves no file and no ffmpeg', async (signal) => {
  const namesBefore = readdirSync(directory);
  const render = startRender(['long.mp4', '--preset', 'placebo']);
  let progressText = '';
  render.stderr.on('data', (chunk) => (progressText += chunk));
  await expect.poll(() => progressText, { timeout: 60_000 }).toMatch(/Rendering \[.*\] \d+%, [\d:]+ remaining/);
  expect(await listFfmpegProcesses()).toHaveLength(1);
  render.kill(signal);
  expect((await render).exitCode).toBe(1);
  expect(readdirSync(directory)).toEqual(namesBefore);
  expect(await listFfmpegProcesses()).toEqual([]);
});
