import assert from 'node:assert';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { timeSession } from '../../../../bench/harness/timeSession';
import { runInTemporaryDirectory } from '../../../../bench/harness/temporaryDirectory';
import { readTelemetryFile } from '../../../../companion/files/readTelemetryFile';
import { generateRide } from '../../../../dev/ride/generateRide';
import { trimToTrack } from '../../../../src/core/exchange/trackTrim';
import { FormatError } from '../../../../src/core/formats/formatError';
import { RIDE_COLUMNS } from '../../../../src/core/formats/ride';
import { parseRideCsv } from '../../../../src/core/formats/rideCsvReader';
import * as loggerFiles from '../../../support/loggerFiles';
import { formatLog, readLog } from '../../../support/telemetryFiles';
import { assertClearError, assertPlausible, assertValidLog } from './invariants';

const CROSSING_TIMES_MS = [1000, 2600, 4400];
const GENERATED_RIDE = generateRide({ lapCount: 1 });

/** Six seconds with laps and a gate, so that a mutation hits the header about as often as the data. */
function buildShortRide() {
  const ride = loggerFiles.logRide(GENERATED_RIDE, 5);
  const rows = ride.rows.slice(200, 230).map((row, index) => ({
    ...row,
    timeMs: index * 200,
    lapNumber: CROSSING_TIMES_MS.filter((crossingMs) => crossingMs <= index * 200).length,
  }));
  return { ...ride, rows, crossingTimesMs: CROSSING_TIMES_MS, gate: { ...ride.gate, ...rows[5] } };
}

/** Reads a file and then does what an import, `laps` and `convert` do with it. */
export async function checkTelemetryFile(bytes) {
  const log = await readLog(bytes).catch((error) => assertClearError(error, FormatError));
  if (log === undefined) return;
  assertValidLog(log);
  const { log: estimatedLog, gate, laps, lapsByMethod, track } = timeSession(log);
  for (const methodLaps of Object.values(lapsByMethod)) assertValidLog({ ...log, gate, laps: methodLaps });
  assertValidLog(trimToTrack({ ...estimatedLog, laps }, track === null ? [] : [track])?.log ?? log);
  for (const format of log.fixes.timeMs.length > 0 ? ['srt', 'csv', 'gpx', 'vbo'] : ['srt', 'csv']) {
    const text = formatLog(log, format);
    assert.equal(
      (format === 'vbo' ? /Infinity|undefined|\de/ : /NaN|Infinity|undefined|\de/).exec(text)?.[0],
      undefined,
    );
    if (format === 'srt') assertValidLog(await readLog(text));
  }
}

export function checkGzipExpansion() {
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'log.csv.gz');
    const members = [gzipSync('Time,RPM\n'), ...Array(1000).fill(gzipSync(Buffer.alloc(4e6, '1')))];
    writeFileSync(filePath, Buffer.concat(members));
    await assert.rejects(readTelemetryFile(filePath), /log\.csv\.gz: .* a line is longer/);
  });
}

function checkRideCsv(text) {
  let ride;
  try {
    ride = parseRideCsv(text);
  } catch (error) {
    return assertClearError(error, FormatError);
  }
  assert(ride.t_ms.every((timeMs, index) => timeMs >= (ride.t_ms[index - 1] ?? 0) && timeMs <= 86_400_000));
  for (const name of RIDE_COLUMNS.slice(1)) assert(!ride[name].some((value) => Math.abs(value) > 30_000), name);
  assertPlausible({ latitudeDeg: ride.latitude_deg, rpm: ride.rpm, throttlePct: ride.throttle_pct });
}

function formatRideCsv({ ride }) {
  const formatRow = (_, index) => RIDE_COLUMNS.map((name) => ride[name][index].toFixed(6).replace('NaN', '')).join();
  return [RIDE_COLUMNS.join(), ...Array.from({ length: 20 }, formatRow)].join('\n');
}

function createFileTarget(...texts) {
  return {
    samples: texts.map((text) => Buffer.from(text).toString('latin1')),
    checkInput: (text) => checkTelemetryFile(Buffer.from(text, 'latin1')),
  };
}

const RIDE = buildShortRide();
const LOG = { ...(await readLog(loggerFiles.formatTrackAddictCsv(RIDE, true))), flashTimesMs: [20], utcOffsetMin: 60 };
const SRT_BLOCKS = formatLog(LOG, 'srt').split(/(?<=\n\n)/);
const SRT_EVENT_TEXT = SRT_BLOCKS.filter((block) => /gate_|last_lap/.test(block)).join('');

export const FILE_TARGETS = {
  SRT: createFileTarget(SRT_BLOCKS.join(''), SRT_BLOCKS.join('').replace(/\[\w+_ms: \d+\] /g, '')),
  'SRT laps, flash and gate': createFileTarget(SRT_EVENT_TEXT),
  'Trackside CSV': createFileTarget(formatLog(LOG, 'csv')),
  'RaceBox CSV': createFileTarget(
    ...[true, false].map((hasElapsedTime) => loggerFiles.formatRaceBoxCsv(RIDE, { hasElapsedTime })),
  ),
  'RaceChrono CSV': createFileTarget(...[2, 3].map((version) => loggerFiles.formatRaceChronoCsv(RIDE, version))),
  'TrackAddict CSV': createFileTarget(
    ...[true, false].map((isMetric) => loggerFiles.formatTrackAddictCsv(RIDE, isMetric)),
  ),
  'AiM CSV': createFileTarget(...[2, 3].map((version) => loggerFiles.formatAimCsv(RIDE, version))),
  VBO: createFileTarget(
    formatLog(LOG, 'vbo'),
    ...['racebox', 'racelogic'].map((vendor) => loggerFiles.formatVbo(RIDE, vendor)),
  ),
  GPX: createFileTarget(formatLog(LOG, 'gpx'), loggerFiles.formatGpx(RIDE)),
  NMEA: createFileTarget(loggerFiles.formatNmea(RIDE)),
  'ride CSV': { samples: [formatRideCsv(GENERATED_RIDE)], checkInput: checkRideCsv },
};
