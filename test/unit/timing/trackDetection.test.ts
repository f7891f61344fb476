import { describe, expect, test } from 'vitest';

import { generateFaultyRide, scoreFaultyRide } from '../../../bench/harness/faultyRides';
import { timeSession } from '../../../bench/harness/timeSession';
import { listCrossingTimesMs } from '../../../bench/harness/trueCrossings';
import { generateRide } from '../../../dev/ride/generateRide';
import { offsetPositions, removeFixes } from '../../../dev/ride/gpsFaults';
import { applyPhoneModel, PHONE_MODELS } from '../../../dev/ride/phoneModel';
import { extractFixColumns, recordRideLog } from '../../../dev/ride/recordRideLog';
import { addChicane, BUILT_IN_CORNERS } from '../../../dev/ride/track';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { measureDistanceM } from '../../../src/core/telemetry/geodesy';
import { findBestLap, isWholeLap } from '../../../src/core/telemetry/lap';
import { createLapTracker } from '../../../src/core/timing/gates/lapTracker';
import { readSpan } from '../../../src/core/timing/gates/readSpan';
import { timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { getTimingFix } from '../../../src/core/timing/gates/timingPoint';
import { findRace, markSlowDownLap } from '../../../src/core/timing/race';
import { buildTrackDraft } from '../../../src/core/timing/tracks/buildTrackDraft';
import { buildTrackGeometry } from '../../../src/core/timing/tracks/trackGeometry';
import { buildLog, createOval, generateFixes, placeGate } from './syntheticRide';

const PRACTICE = generateRide({ lapCount: 3 });
const PHONE_RIDE = applyPhoneModel(PRACTICE.ride, PHONE_MODELS.good, 1);
const recordWithPhone = ({ ride }, seed = 1) => recordRideLog(applyPhoneModel(ride, PHONE_MODELS.good, seed));
const PRACTICE_GATES = { gate: { ...PRACTICE.gate, halfWidthM: undefined }, finishGate: null };
const buildFixLog = (fixes) => buildLog([], { timeMs: fixes.timeMs, fixes });
const listKinds = ({ laps }) => laps.map(({ kind }) => kind);

/** Each state of the live timing. */
function listLiveTimings(fixes, tracks = []) {
  const tracker = createLapTracker({ listNearbyTracks: () => tracks });
  const timings = new Set();
  fixes.timeMs.forEach((_, index) => {
    tracker.pushFix(getTimingFix(fixes, index));
    timings.add(tracker.getTiming());
  });
  return [...timings].filter(Boolean);
}

describe('a detected loop', () => {
  const session = timeSession(recordRideLog(PHONE_RIDE));

  test('has its gate beside the pit lane, every flying lap, its turns, and sector ends on straights', () => {
    expect(measureDistanceM(session.gate, PRACTICE.gate)).toBeLessThan(70);
    expect(listKinds(session)).toEqual(['timed', 'timed', 'timed']);
    const { turns, sectorEndsM } = buildTrackGeometry(session.track);
    expect(turns.length).toBeGreaterThanOrEqual(BUILT_IN_CORNERS.length - 1);
    expect(
      sectorEndsM.filter((sectorEndM) => turns.every(({ startM, endM }) => sectorEndM < startM || sectorEndM > endM)),
    ).toHaveLength(2);
  });

  test('numbers each live lap as the final result does, at a new and at a saved track', () => {
    for (const tracks of [[], [session.track]]) {
      const liveLaps = listLiveTimings(session.log.fixes, tracks).flatMap(({ laps }) => laps);
      expect(liveLaps.at(-1).index).toBe(3);
      for (const lap of liveLaps)
        expect(Math.abs(lap.startMs - session.laps[lap.index - 1].startMs)).toBeLessThan(1500);
    }
  });

  test('refines a saved track of 32 points, and keeps its gate', () => {
    const { centerline } = session.track;
    const sparseLine = Array.from(
      { length: 32 },
      (_, index) => centerline[Math.floor((index * centerline.length) / 32)],
    );
    const sparse = { ...session.track, gate: sparseLine[16], centerline: sparseLine, turns: null };
    const { track } = timeSession(session.log, [sparse]);
    expect(track).toMatchObject({ id: sparse.id, gate: sparse.gate });
    expect(track.turns).toHaveLength(session.track.turns.length);
  });

  test.each([
    ['a town block at 40 km/h', createOval(250, 15), 11],
    ['a paddock loop at 29 km/h', createOval(120, 15), 8],
  ])('is not %s, unless the rider places a line', (_name, track, speedMps) => {
    const log = buildLog(generateFixes({ track, startM: -50, getSpeedMps: () => speedMps }));
    expect(timeSession(log)).toMatchObject({ track: null, laps: [] });
    const placed = timeSession(log, [], { gate: placeGate(), finishGate: null });
    expect([placed.track.turns.length, placed.laps.length]).toEqual([2, 3]);
  });
});

describe('no false best', () => {
  test('from a shortcut when every lap has a dropout', () => {
    const generated = generateRide({
      lapCount: 3,
      cornersByLap: { 2: BUILT_IN_CORNERS.filter((_, index) => index !== 1) },
    });
    const dropouts = generated.crossingTimesMs.map((timeMs) => ({ startMs: timeMs - 25_000, durationMs: 4000 }));
    const fixes = extractFixColumns(removeFixes(applyPhoneModel(generated.ride, PHONE_MODELS.good, 1), dropouts));
    expect(listKinds(timeLaps(fixes))).toEqual(['timed', 'partial', 'timed']);
  });

  test.each([
    [25, 3000],
    [-30, 20_000],
    [50, 10_000],
  ])('live from an offset of %i m that lasts %i ms across the gate', (eastM, durationMs) => {
    const ride = offsetPositions(
      PHONE_RIDE,
      { startMs: PRACTICE.crossingTimesMs[1] - durationMs / 2, durationMs },
      eastM,
      0,
    );
    expect(listKinds(timeLaps(extractFixColumns(ride), { gate: PRACTICE.gate }))).toEqual([
      'poorGps',
      'poorGps',
      'timed',
    ]);
  });

  test('from an offset that begins in a dropout before the gate, without motion data', () => {
    const [firstMs, passMs] = PRACTICE.crossingTimesMs;
    const offsetRide = offsetPositions(PHONE_RIDE, { startMs: passMs - 6000, durationMs: 9000 }, 30, 15);
    const fixes = extractFixColumns(removeFixes(offsetRide, [{ startMs: passMs - 11_000, durationMs: 6000 }]));
    const { laps } = timeSession(buildFixLog(fixes), [], PRACTICE_GATES);
    expect(listKinds({ laps })).toEqual(['timed', 'timed', 'timed']);
    expect(Math.abs(laps[0].durationMs - passMs + firstMs)).toBeLessThan(laps[0].uncertaintyMs);
  });

  test('from a cut chicane that saves only a few meters', () => {
    const generated = generateRide({ lapCount: 3, corners: addChicane(14), cornersByLap: { 2: BUILT_IN_CORNERS } });
    expect(listKinds(timeSession(recordWithPhone(generated)))).toEqual(['timed', 'partial', 'timed']);
  });

  test('from the same venue without its chicane, which is a track of its own', () => {
    const tracks = [];
    const cornersByLap = Object.fromEntries([0, 1, 2, 3].map((lapIndex) => [lapIndex, BUILT_IN_CORNERS]));
    const mixedLog = recordWithPhone(generateRide({ lapCount: 8, corners: addChicane(40), cornersByLap }));
    const [short, mixed] = [recordRideLog(PHONE_RIDE), mixedLog].map((log) => timeSession(log, tracks));
    expect(tracks).toEqual([short.track, mixed.track]);
    expect(mixed.track.gate).toEqual(short.track.gate);
    const expectedKinds = [...Array(3).fill('otherTrack'), ...Array(5).fill('timed')];
    expect(listKinds(mixed)).toEqual(expectedKinds);
    expect(listKinds(listLiveTimings(mixedLog.fixes, tracks).at(-1))).toEqual(expectedKinds);
  });

  test('and one track in seeded rides with mixed GPS faults', () => {
    const tracks = [];
    for (const ride of [1, 2, 3].map(generateFaultyRide))
      expect(scoreFaultyRide(ride, tracks).falseLapCount, ride.description).toBe(0);
    expect(tracks).toHaveLength(1);
  });
});

test('a receiver that scatters by 20 m has every lap, each within its uncertainty', () => {
  const { ride } = generateRide({ lapCount: 6 });
  const model = { ...PHONE_MODELS.poor, driftM: { sigma: 20, correlationMs: 20_000 }, statedAccuracyM: 16 };
  const fixes = extractFixColumns(applyPhoneModel(ride, model, 1));
  const laps = timeSession(buildFixLog(fixes), [], PRACTICE_GATES).laps.filter(isWholeLap);
  const crossingsMs = listCrossingTimesMs(ride, PRACTICE.gate, 10);
  for (const [index, endMs] of crossingsMs.slice(1).entries()) {
    const lap = laps.find(({ startMs }) => Math.abs(startMs - crossingsMs[index]) < 3000);
    expect(Math.abs(lap.durationMs - endMs + crossingsMs[index])).toBeLessThan(lap.uncertaintyMs);
  }
  expect(crossingsMs).toHaveLength(7);
});

describe('a hill climb', () => {
  const generated = generateRide({ format: 'runs', lapCount: 3 });
  const session = timeSession(recordWithPhone(generated));

  test('is recognized without gates, and each run is timed from its launch', () => {
    expect(session.track.isStandingStart).toBe(true);
    const finishTimesMs = listCrossingTimesMs(generated.ride, session.track.finishGate);
    expect(listKinds(session)).toEqual(['timed', 'timed', 'timed']);
    session.laps.forEach(({ durationMs, uncertaintyMs }, index) => {
      const trueMs = finishTimesMs[index] - generated.crossingTimesMs[2 * index];
      expect(Math.abs(durationMs - trueMs)).toBeLessThan(Math.min(100, uncertaintyMs));
      expect(uncertaintyMs).toBeLessThan(300);
    });
  });

  test('runs the live timer from the second launch, or the first at a saved track, and never on the return', () => {
    const listRunningIndexes = (tracks) =>
      listLiveTimings(session.log.fixes, tracks)
        .map(({ runningLap }) => runningLap?.index ?? 0)
        .join('')
        .replace(/(.)\1+/g, '$1');
    expect(listRunningIndexes([])).toBe('2030');
    expect(listRunningIndexes([session.track])).toBe('102030');
  });
});

describe('a race', () => {
  const generated = generateRide({ format: 'race', lapCount: 3 });
  const session = timeSession(recordWithPhone(generated));

  test('has an opening lap from the launch, which is never the best, and a total time', () => {
    expect(listKinds(session)).toEqual(['standing', 'timed', 'timed']);
    const totalMs = listCrossingTimesMs(generated.ride, session.gate)[3] - generated.crossingTimesMs[0];
    expect(Math.abs(findRace(session.laps).durationMs - totalMs)).toBeLessThan(250);
  });

  test('shows the opening lap live at a saved track', () => {
    const [{ runningLap }] = listLiveTimings(session.log.fixes, [session.track]);
    expect(Math.abs(runningLap.startMs - generated.crossingTimesMs[0])).toBeLessThan(400);
  });

  test('does not count a slow-down lap that ends on the track', () => {
    const last = session.laps.at(-1);
    const laps = markSlowDownLap([
      ...session.laps,
      { ...last, index: 4, startMs: last.startMs + last.durationMs, durationMs: 100_000 },
    ]);
    expect(laps[3].kind).toBe('in');
    expect([findRace(laps), findBestLap(laps)]).toEqual([findRace(session.laps), session.bestLap]);
  });
});

test.each([0, 1e-5, 1e-4])('a lap along a straight line that bends by %d° of longitude gives no loop', (bendDeg) => {
  const buildColumn = (getValue) => Float64Array.from({ length: 41 }, (_, index) => getValue(index));
  const fixes = {
    timeMs: buildColumn((index) => 1000 * index),
    latitudeDeg: buildColumn((index) => 45 + 2e-4 * index),
    longitudeDeg: buildColumn((index) => 9 + bendDeg * Math.sin((Math.PI * index) / 40)),
    speedKmh: buildColumn(() => 80),
    headingDeg: buildColumn(() => 0),
    altitudeM: buildColumn(() => NaN),
    accuracyM: buildColumn(() => NaN),
  };
  const { path } = readSpan(fixes, { startMs: 2000, durationMs: 36_000 });
  expect(runToCompletion(buildTrackDraft([path], PRACTICE_GATES))).toBeNull();
});
