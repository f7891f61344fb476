import { describe, expect, test } from 'vitest';

import { measureDistanceM, wrapAngleDeg } from '../../../src/core/telemetry/geodesy';
import { findBestLap } from '../../../src/core/telemetry/lap';
import { findMaxValue } from '../../../src/core/telemetry/telemetryLog';
import { KMH_PER_MPH } from '../../../src/core/telemetry/units';
import {
  formatAimCsv,
  formatGpx,
  formatNmea,
  formatRaceBoxCsv,
  formatRaceChronoCsv,
  formatTrackAddictCsv,
  formatVbo,
} from '../../support/loggerFiles';
import { findMaxDifference, getLoggedRide, readLog, readTelemetryText } from '../../support/telemetryFiles';

const RIDE = getLoggedRide();
const listValues = (field) => RIDE.rows.map((row) => row[field]);
const LAP_DURATIONS_MS = RIDE.crossingTimesMs.slice(1).map((timeMs, index) => timeMs - RIDE.crossingTimesMs[index]);

const FILES = {
  'RaceBox CSV in km/h': formatRaceBoxCsv(RIDE),
  'RaceBox CSV in mph and feet': formatRaceBoxCsv(RIDE, { kmhPerUnit: KMH_PER_MPH }),
  'RaceBox CSV in m/s': formatRaceBoxCsv(RIDE, { kmhPerUnit: 3.6 }),
  'RaceBox CSV with elapsed time': formatRaceBoxCsv(RIDE, {
    speedLabel: 'MPH',
    kmhPerUnit: KMH_PER_MPH,
    hasElapsedTime: true,
  }),
  'RaceChrono CSV v2': formatRaceChronoCsv(RIDE, 2),
  'RaceChrono CSV v3': formatRaceChronoCsv(RIDE, 3),
  'TrackAddict CSV in mph': formatTrackAddictCsv(RIDE, false),
  'TrackAddict CSV in km/h': formatTrackAddictCsv(RIDE, true),
  'AiM CSV 2': formatAimCsv(RIDE, 2),
  'AiM CSV 3': formatAimCsv(RIDE, 3),
  'RaceBox VBO': formatVbo(RIDE, 'racebox'),
  'Racelogic VBO': formatVbo(RIDE, 'racelogic'),
  NMEA: formatNmea(RIDE),
  GPX: formatGpx(RIDE),
};
const listFileNames = (pattern) => Object.keys(FILES).filter((name) => pattern.test(name));

test.each(Object.keys(FILES))('%s gives every fix, and the start time if it has one', async (name) => {
  const { fixes, startEpochMs, durationMs } = await readLog(FILES[name]);
  expect([...fixes.timeMs]).toEqual(listValues('timeMs'));
  expect(findMaxDifference(fixes.latitudeDeg, listValues('latitudeDeg'))).toBeLessThan(1e-7);
  expect(findMaxDifference(fixes.longitudeDeg, listValues('longitudeDeg'))).toBeLessThan(1e-7);
  expect(findMaxDifference(fixes.altitudeM, listValues('altitudeM'))).toBeLessThan(0.06);
  expect(findMaxDifference(fixes.speedKmh, listValues('speedKmh'))).toBeLessThan(name === 'GPX' ? 5 : 0.02);
  expect(durationMs).toBeCloseTo(RIDE.rows.at(-1).timeMs, -2);
  expect(startEpochMs).toBe(name.includes('elapsed') ? null : RIDE.startEpochMs);
});

test.each(listFileNames(/CSV/))('%s gives its complete laps, without the out lap or the in lap', async (name) => {
  const { laps } = await readLog(FILES[name]);
  const toleranceMs = /AiM|TrackAddict/.test(name) ? 1 : 200;
  expect(
    findMaxDifference(
      laps.map(({ durationMs }) => durationMs),
      LAP_DURATIONS_MS,
    ),
  ).toBeLessThan(toleranceMs);
  expect(Math.abs(laps[0].startMs - RIDE.crossingTimesMs[0])).toBeLessThan(toleranceMs);
  expect(laps.map(({ kind }) => kind)).toEqual(['timed', 'timed', 'timed']);
});

test.each(listFileNames(/AiM|TrackAddict|VBO|GPX/))('%s gives the gate', async (name) => {
  const { gate } = await readLog(FILES[name]);
  expect(measureDistanceM(RIDE.gate, gate)).toBeLessThan(2);
  expect(Math.abs(wrapAngleDeg(gate.headingDeg - RIDE.gate.headingDeg))).toBeLessThan(2);
  expect(gate.halfWidthM).toBeCloseTo(name === 'RaceBox VBO' ? 9 : 12, 1);
});

test.each(listFileNames(/RaceChrono|TrackAddict|AiM|Racelogic/))('%s gives the rpm', async (name) => {
  expect(findMaxValue((await readLog(FILES[name])).channels.rpm)).toBe(Math.max(...listValues('rpm')));
});

test.each(listFileNames(/TrackAddict|Racelogic/))('%s gives the coolant temperature in °C', async (name) => {
  expect((await readLog(FILES[name])).channels.coolantC[0]).toBeCloseTo(90);
});

test.each(listFileNames(/RaceChrono/))('%s separates the speeds by source', async (name) => {
  const { log, name: sessionName } = await readTelemetryText(FILES[name]);
  expect(findMaxValue(log.channels.speedObdKmh)).toBe(36);
  expect(findMaxDifference(log.channels.leanDeg, listValues('leanDeg'))).toBeLessThan(0.001);
  expect(sessionName).toBe('Test Ring');
});

describe('quirks', () => {
  test.each([
    ['VBO', (ride) => formatVbo(ride, 'racebox')],
    ['NMEA', formatNmea],
  ])('%s continues across midnight UTC', async (_name, formatFile) => {
    const startEpochMs = Date.UTC(2026, 11, 31, 23, 59);
    const log = await readLog(formatFile({ ...RIDE, startEpochMs }));
    expect([log.startEpochMs, log.durationMs]).toEqual([startEpochMs, RIDE.rows.at(-1).timeMs]);
  });

  test('a truncated GGA sentence drops no fix', async () => {
    const log = await readLog(FILES.NMEA.replace(/,M,47\.0,M,,\*..\r\n/, ''));
    expect(log.fixes.timeMs).toHaveLength(RIDE.rows.length);
  });

  test('an AiM heading that was interpolated across ±180° is replaced', async () => {
    const rows = [-179, -143, 36, 180, 179].map(
      (headingDeg, index) => `${index / 10},${50 - index * 2e-5},10,${headingDeg}`,
    );
    const { fixes } = await readLog(`Time,GPS Latitude,GPS Longitude,GPS Heading\n${rows.join('\n')}`);
    expect([...fixes.headingDeg]).toEqual([181, 180, 180, 180, 179]);
  });

  test("RaceBox's stated lap times replace those of its lap column", async () => {
    const metadata = LAP_DURATIONS_MS.map(
      (durationMs, index) => `Lap ${index + 1}, ${(durationMs / 1000).toFixed(3)}, sectors, 1.1`,
    );
    const { laps } = await readLog(`Format,RaceBox CSV\n${metadata.join('\n')}\n\n${FILES['RaceBox CSV in km/h']}`);
    expect(laps.map(({ durationMs }) => durationMs)).toEqual(LAP_DURATIONS_MS.map(Math.round));
  });

  test('neither part of a lap that a false trigger split is the best lap', async () => {
    const triggerMs = RIDE.crossingTimesMs[0] + 15_000;
    const rows = RIDE.rows.map((row) => ({ ...row, lapNumber: row.lapNumber + Number(row.timeMs > triggerMs) }));
    const { laps } = await readLog(formatRaceChronoCsv({ ...RIDE, rows }, 3));
    expect(laps.map(({ kind }) => kind)).toEqual(['partial', 'partial', 'timed', 'timed']);
    expect(findBestLap(laps).index).toBeGreaterThan(2);
  });

  test('a time without a zone is local, as is an AiM header', async () => {
    const texts = [
      FILES['RaceBox CSV in km/h'],
      FILES['RaceBox CSV in km/h'].replaceAll('Z,4', ',4'),
      FILES['AiM CSV 3'],
    ];
    const files = await Promise.all(texts.map((text) => readTelemetryText(text)));
    expect(files.map(({ isStartLocal }) => isStartLocal)).toEqual([false, true, true]);
  });

  test('a GPX extension gives the speed in m/s, whatever its prefix', async () => {
    const point =
      '<trkpt lon="2" lat="47"><time>2026-06-04T11:03:00+02:00</time><extensions><x:a><x:speed> 10 </x:speed></x:a></extensions></trkpt>';
    const log = await readLog(`<gpx><trk><trkseg>${point}</trkseg></trk></gpx>`);
    expect([log.startEpochMs, log.fixes.speedKmh[0]]).toEqual([RIDE.startEpochMs, 36]);
  });
});
