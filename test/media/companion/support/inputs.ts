import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { afterAll } from 'vitest';

import { renderOnboardVideo } from '../../../../bench/footage/renderOnboardVideo';
import { renderPhoneVideo } from '../../../../bench/footage/renderPhoneVideo';
import { readSession } from '../../../../companion/files/readSession';
import { generateRide } from '../../../../dev/ride/generateRide';
import { simulateRide } from '../../../../dev/simulate/simulateRide';
import { createSrtFormatter } from '../../../support/srtBlocks';

export const START_EPOCH_MS = Date.UTC(2026, 5, 14, 12, 0, 0, 321);

export const LAPS = [
  { index: 1, startMs: 1000, durationMs: 3000, kind: 'timed', source: 'manual' },
  { index: 2, startMs: 4000, durationMs: 2000, kind: 'timed', source: 'manual' },
  { index: 3, startMs: 6000, durationMs: 2500, kind: 'timed', source: 'manual' },
];

/** Rises by 1 km/h with each frame of 25 fps, so the speed in a frame identifies its instant. */
export const getSpeedKmh = (timeMs) => (timeMs % 12_000) / 40;

export function getValues(timeMs) {
  const angleRad = timeMs / 3000;
  const speedKmh = getSpeedKmh(timeMs);
  const position = { latitudeDeg: 47 + 0.001 * Math.sin(angleRad), longitudeDeg: 2 + 0.002 * Math.cos(angleRad) };
  return {
    fix: { ...position, speedKmh, altitudeM: null, headingDeg: null, accuracyM: null },
    speedKmh,
    rpm: 3000 + 30 * speedKmh,
    leanDeg: speedKmh / 2.5 - 60,
    speedObdKmh: null,
    throttlePct: null,
    coolantC: null,
    intakeC: null,
  };
}

export function runFfmpeg(...args) {
  return execa('ffmpeg', ['-loglevel', 'error', '-y', ...args.flat()], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
}

/** ffmpeg 6 replaced the `rotate` tag with an input option. */
export async function copyWithRotation(inputPath, rotationDeg, outputPath) {
  await runFfmpeg('-display_rotation', String(rotationDeg), '-i', inputPath, '-c', 'copy', outputPath).catch(() =>
    runFfmpeg('-i', inputPath, '-c', 'copy', '-metadata:s:v', `rotate=${rotationDeg}`, outputPath),
  );
}

/** Its directory is deleted after the test file's last test. */
export function createWorkspace() {
  const directory = mkdtempSync(path.join(tmpdir(), 'trackside-companion-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const getPath = (name) => path.join(directory, name);
  mkdirSync(getPath('.home'));

  return {
    directory,
    getPath,
    /** Runs the real command line in the workspace. */
    runCompanion: (args, env = {}) =>
      execa(process.execPath, ['--import', 'tsx', 'companion/main.ts', ...args], {
        reject: false,
        env: { INIT_CWD: directory, HOME: getPath('.home'), XDG_CONFIG_HOME: getPath('.home'), ...env },
      }),
    async listFfmpegProcesses() {
      const { stdout } = await execa('ps', ['-A', '-ww', '-o', 'args']);
      return stdout.split('\n').filter((line) => line.startsWith('ffmpeg') && line.includes(directory));
    },
    writeSrt(
      name,
      { durationMs = 12_000, flashTimesMs = [], laps = [], readValues = getValues, editBlock = (text) => text } = {},
    ) {
      const formatBlock = createSrtFormatter({ startEpochMs: START_EPOCH_MS, utcOffsetMin: 60 });
      const blocks = Array.from({ length: durationMs / 100 }, (_, index) => {
        const timeMs = index * 100;
        return formatBlock({
          index,
          values: readValues(timeMs),
          fixAgeMs: 0,
          flashMs: flashTimesMs.find((flashMs) => Math.round(flashMs / 100) === index) ?? null,
          runningLap: laps.find((lap) => timeMs >= lap.startMs && timeMs < lap.startMs + lap.durationMs) ?? null,
          closedLap: laps.find((lap) => timeMs === lap.startMs + lap.durationMs) ?? null,
        });
      });
      writeFileSync(getPath(name), blocks.map(editBlock).join(''));
      return getPath(name);
    },
    /** Plain gray at 25 fps, with a tone. */
    async writeVideo(name, { size = '640x360', durationS = 2, color = 'gray', args = [] } = {}) {
      const sources = [`color=${color}:size=${size}:rate=25`, 'sine'].flatMap((source) => [
        '-f',
        'lavfi',
        '-i',
        source,
      ]);
      await runFfmpeg(sources, '-t', String(durationS), '-preset', 'ultrafast', args, `file:${getPath(name)}`);
      return getPath(name);
    },
    /** Three laps through the app, whose second is slow in the third corner, and an onboard video from `offsetMs`. */
    async writeFilmedRide(srtName, videoName, { seed = 1, offsetMs = 70_000, ...options } = {}) {
      const getCornerPace = (lapIndex, cornerIndex) =>
        lapIndex === 2 && cornerIndex === 2 ? 0.75 : 0.96 + 0.04 * Math.sin(seed * (1 + lapIndex) * (2 + cornerIndex));
      const { ride } = generateRide({ seed, lapCount: 3, getCornerPace });
      await simulateRide({ ride, output: getPath(srtName), upVector: [0, 0, 1] });
      const session = await readSession(getPath(srtName));
      const defaults = { fixes: session.log.fixes, frameRateHz: 10, durationMs: 250_000 };
      await renderOnboardVideo({ outputPath: getPath(videoName), offsetMs, ...defaults, ...options });
      return session;
    },
    /** The Sync screen over a moving pattern. Telemetry time is video time plus `offsetMs`. */
    async writePhoneVideo(name, { offsetMs = 0, isInView = () => true, ...options }) {
      await renderPhoneVideo({
        outputPath: getPath(name),
        backgroundArgs: ['-f', 'lavfi', '-i', 'testsrc2=size=160x90'],
        width: 640,
        height: 360,
        frameRateHz: 30,
        flashTimesMs: [],
        getTelemetryMs: (videoMs) => (isInView(videoMs) ? videoMs + offsetMs : null),
        ...options,
      });
      return getPath(name);
    },
  };
}
