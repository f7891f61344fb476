import assert from 'node:assert';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { timeSession } from '../../../../bench/harness/timeSession';
import { zipSync } from 'fflate';

import { runInTemporaryDirectory } from '../../../../bench/harness/temporaryDirectory';
import { readTelemetryFile } from '../../../../companion/files/readTelemetryFile';
import { parseGpmfPackets } from '../../../../companion/video/gpmf';
import { generateRide } from '../../../../dev/ride/generateRide';
import { trimToTrack } from '../../../../src/core/exchange/trackTrim';
import { FormatError } from '../../../../src/core/formats/formatError';
import { MAX_DURATION_MS } from '../../../../src/core/formats/limits';
import { RIDE_COLUMNS } from '../../../../src/core/formats/ride';
import { parseRideCsv } from '../../../../src/core/formats/rideCsvReader';
import { sessionDocumentSchema } from '../../../../src/core/recording/sessionDocument';
import { encodeGpmfPackets } from '../../../support/gpmfPackets';
import * as loggerFiles from '../../../support/loggerFiles';
import { buildRczEntries } from '../../../support/rczFiles';
import { formatLog, readLog, readTelemetryText } from '../../../support/telemetryFiles';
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
  const file = await readTelemetryText(bytes).catch((error) => assertClearError(error, FormatError));
  if (file === undefined) return;
  const { log, missingParts } = file;
  sessionDocumentSchema.shape.missingParts.parse(missingParts);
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
  assert(ride.t_ms.every((timeMs, index) => timeMs >= (ride.t_ms[index - 1] ?? 0) && timeMs <= MAX_DURATION_MS));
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

const RCZ_ENTRIES = buildRczEntries(RIDE);
const RCZ_OPTIONS = { mtime: RIDE.startEpochMs };

/** The entry is mutated before it is archived, so that the damage passes the checksum. */
function createRczEntryTarget(entryPath) {
  return {
    ...createFileTarget(RCZ_ENTRIES[entryPath]),
    checkInput: (text) =>
      checkTelemetryFile(zipSync({ ...RCZ_ENTRIES, [entryPath]: Buffer.from(text, 'latin1') }, RCZ_OPTIONS)),
  };
}

function formatIrregularCsv(header, formatCells) {
  const lines = RIDE.rows.map(
    (row, index) => `${formatCells(row, String(index).padStart(2, '0'))},${row.latitudeDeg},${row.longitudeDeg}`,
  );
  return [`${header},Lat,Lon`, ...lines].join('\n');
}

/** The second of three packets is mutated. */
function createGpmfTarget(streamKey) {
  const getFix = (videoMs) => RIDE.rows[Math.floor(videoMs / 200)];
  const [first, second, third] = encodeGpmfPackets({
    durationS: 3,
    startEpochMs: RIDE.startEpochMs,
    getFix,
    streamKey,
  });
  return {
    ...createFileTarget(second),
    async checkInput(text) {
      const packets = [first, Buffer.from(text, 'latin1'), third].map((data, index) => ({
        data,
        startMs: 1000 * index,
        durationMs: 1000,
      }));
      assertValidLog((await parseGpmfPackets(packets)).log);
    },
  };
}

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
  'CSV with dates, lap times and a summary': createFileTarget(
    formatIrregularCsv(
      'LAPINDEX,DATE,TIME,TIME_LAP,GEAR,LATERALG',
      (row, second) => `${1 + Math.floor(second / 10)},09-MAY-26,10:00:${second}.00,${second % 10},N,0.2`,
    ),
    formatIrregularCsv(
      'datetime,course\n2026-05-09,Full\nDuration,90\nGPS Time',
      (_, second) => `Sat May 09 11:00:${second} GMT+01:00 2026`,
    ),
    formatIrregularCsv(
      '"Interval"|"ms"|0|0|1,"Lap"|""|0|0|1,Time Lap',
      (row, second) => `${row.timeMs},${second % 10 ? ',' : `${1 + second / 10},2`}`,
    ),
  ),
  gzip: createFileTarget(gzipSync(formatLog(LOG, 'csv')), gzipSync(formatLog(LOG, 'vbo'), { level: 0 })),
  RCZ: createFileTarget(zipSync(RCZ_ENTRIES, RCZ_OPTIONS)),
  ...Object.fromEntries(
    ['session.json', 'trackId.json', 'channel_1_100_0_1_1', 'channel_1_100_0_3_1', 'channel2_5_200_10024_10024_3'].map(
      (entryPath) => [`RCZ ${entryPath}`, createRczEntryTarget(entryPath)],
    ),
  ),
  'GoPro GPS5': createGpmfTarget('GPS5'),
  'GoPro GPS9': createGpmfTarget('GPS9'),
  'ride CSV': { samples: [formatRideCsv(GENERATED_RIDE)], checkInput: checkRideCsv },
};
