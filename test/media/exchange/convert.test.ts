import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { execa } from 'execa';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { runInTemporaryDirectory } from '../../../bench/harness/temporaryDirectory';
import { formatRaceChronoCsv } from '../../support/loggerFiles';
import { findMaxDifference, formatLog, getLoggedRide, readLog } from '../../support/telemetryFiles';

const RIDE = getLoggedRide();
const listValues = (field) => RIDE.rows.map((row) => row[field]);
const runCompanion = (...args) => execa('npm', ['run', '-s', 'companion', '--', ...args], { reject: false });

async function runGpsBabel(outputFormat) {
  const input = formatLog(await readLog(formatRaceChronoCsv(RIDE, 3)), 'gpx', 'Tom & <Jerry> 🏍');
  return (await execa('gpsbabel', ['-t', '-i', 'gpx', '-f', '-', '-o', outputFormat, '-F', '-'], { input })).stdout;
}

test('GPSBabel reads every point of our GPX, with its time and speed', async () => {
  const points = Papa.parse(await runGpsBabel('unicsv,utc=0'), { header: true, dynamicTyping: true }).data;
  const timesMs = points.map(
    (point) => Date.parse(`${point.Date.replaceAll('/', '-')}T${point.Time}Z`) - RIDE.startEpochMs,
  );
  expect(timesMs).toEqual(listValues('timeMs'));
  expect(
    findMaxDifference(
      points.map((point) => point.Latitude),
      listValues('latitudeDeg'),
    ),
  ).toBeLessThan(1e-6);
  expect(
    findMaxDifference(
      points.map((point) => point.Longitude),
      listValues('longitudeDeg'),
    ),
  ).toBeLessThan(1e-6);
  expect(
    findMaxDifference(
      points.map((point) => point.Speed * 3.6),
      listValues('speedKmh'),
    ),
  ).toBeLessThan(0.03);
});

test('the GPX 1.1 that GPSBabel converts from our export is read, with its name', async () => {
  const text = await runGpsBabel('gpx,gpxver=1.1');
  const log = await readLog(text);
  expect(text).toContain('<name>Tom &amp; &lt;Jerry&gt; 🏍</name>');
  expect([...log.fixes.timeMs]).toEqual(listValues('timeMs'));
  expect(log.laps).toHaveLength(3);
});

test('companion convert takes a gzipped file, and inspect gives the same laps for its output', () =>
  runInTemporaryDirectory(async (directory) => {
    const [inputPath, outputPath] = ['in.csv.gz', 'out.VBO'].map((name) => path.join(directory, name));
    writeFileSync(inputPath, gzipSync(formatRaceChronoCsv(RIDE, 2)));
    await runCompanion('convert', inputPath, outputPath);
    const inspectFile = async (filePath) => JSON.parse((await runCompanion('inspect', filePath, '--json')).stdout);
    const { laps, durationMs, channels } = await inspectFile(inputPath);
    expect(laps).toHaveLength(3);
    expect(await inspectFile(outputPath)).toMatchObject({ format: 'vbo', laps, durationMs, channels });
  }));

test.each([
  ['old.gpx', 'needs GPS positions'],
  ['in.csv', 'would overwrite the input'],
  ['missing/out.csv', 'no such file or directory'],
  ['out.kml', 'unknown output format'],
])('companion convert refuses to write %s, and changes no file', (outputName, cause) =>
  runInTemporaryDirectory(async (directory) => {
    const contents = { 'in.csv': 'Time,RPM\n0,1400\n', 'old.gpx': 'old' };
    for (const [name, text] of Object.entries(contents)) writeFileSync(path.join(directory, name), text);
    const { exitCode, stderr } = await runCompanion(
      'convert',
      path.join(directory, 'in.csv'),
      path.join(directory, outputName),
    );
    expect([exitCode, stderr]).toEqual([1, expect.stringMatching(`^error: .*${outputName}: .*${cause}.*$`)]);
    const entries = readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]);
    expect(Object.fromEntries(entries)).toEqual(contents);
  }),
);
