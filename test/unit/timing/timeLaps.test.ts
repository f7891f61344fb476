import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRandom } from '../../../dev/ride/random';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { findBestLap } from '../../../src/core/telemetry/lap';
import { createGateLine } from '../../../src/core/timing/gates/gateLine';
import { replayLog, timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { formatLapDuration } from '../../../src/core/timing/lapText';
import {
  convertToColumns,
  createFigureOfEight,
  createOval,
  generateFixes,
  LAP_MS,
  OVAL,
  placeGate,
  SPEED_MPS,
} from './syntheticRide';

const LAP_M = OVAL.lengthM;
const listLaps = (fixes, gate = placeGate()) => timeLaps(convertToColumns(fixes), { gate }).laps;
const listKinds = (fixes, gate?) => listLaps(fixes, gate).map(({ kind }) => kind);
const isNear = (distanceM, centerM, rangeM) => Math.abs(distanceM - centerM) < rangeM;

function expectWholeLaps(laps, lapCount, expectedMs = LAP_MS, toleranceMs = 5) {
  expect(laps.map(({ kind }) => kind)).toEqual(Array(lapCount).fill('timed'));
  for (const { durationMs } of laps) expect(Math.abs(durationMs - expectedMs)).toBeLessThanOrEqual(toleranceMs);
}

/** 30 km/h, `offsetM` beside the line, around each of `distancesM`. */
function describePitLane(offsetM, ...distancesM) {
  const isInPitLane = (distanceM) => distancesM.some((centerM) => isNear(distanceM, centerM, 110));
  return {
    getSpeedMps: (distanceM) => (isInPitLane(distanceM) ? 30 / 3.6 : SPEED_MPS),
    getErrorM: (distanceM) => [0, isInPitLane(distanceM) ? offsetM : 0],
  };
}

describe('at a placed gate', () => {
  test('any GPS phase and rate, with the gate up to 20 m beside the line, gives the true laps', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -130, max: -1 }),
        fc.constantFrom(100, 200, 1000),
        fc.integer({ min: -20, max: 20 }),
        (startM, intervalMs, offsetM) => {
          const { gate, laps } = timeLaps(convertToColumns(generateFixes({ startM, intervalMs })), {
            gate: placeGate(0, offsetM),
          });
          expectWholeLaps(laps, 3);
          expect(Math.abs(createGateLine(placeGate()).getOffsetM(gate))).toBeLessThan(0.2);
        },
      ),
      { numRuns: 30 },
    );
  });

  test('20 laps are numbered and timed', () => {
    const laps = listLaps(generateFixes({ lapCount: 20 }));
    expectWholeLaps(laps, 20);
    expect(laps.at(-1).index).toBe(20);
  });

  test('a gate that is oblique in a corner is timed on the curve, not the chord', () => {
    expectWholeLaps(listLaps(generateFixes({ lapCount: 6 }), placeGate(250, 50, 35)), 5, LAP_MS, 20);
  });

  test('missing speeds and wrong headings do not change the times', () => {
    const fixes = generateFixes().map((fix, index) => ({ ...fix, speedKmh: NaN, headingDeg: (index * 47) % 360 }));
    expectWholeLaps(listLaps(fixes), 3);
  });

  test('a backward pass, and one beside a gate of a given width, start no lap', () => {
    expect(listLaps(generateFixes(), placeGate(0, 0, 270))).toEqual([]);
    expect(listLaps(generateFixes(), { ...placeGate(0, 15), halfWidthM: 12 })).toEqual([]);
  });

  test('the opposite straight inside a wide gate is ignored', () => {
    const track = createOval(400, 11.5);
    expectWholeLaps(
      listLaps(generateFixes({ track }), { ...placeGate(), halfWidthM: 30 }),
      3,
      (1000 * track.lengthM) / SPEED_MPS,
    );
  });

  test('the pit lane starts and ends no lap; inside a wide gate, it gives an out and an in lap', () => {
    const fixes = generateFixes({ lapCount: 4, ...describePitLane(17, 0, 4 * LAP_M) });
    expectWholeLaps(listLaps(fixes, placeGate(0, 17)), 2);
    expect(listKinds(fixes, { ...placeGate(), halfWidthM: 25 })).toEqual(['out', 'timed', 'timed', 'in']);
  });

  test('a file’s narrow gate stays narrow when the default width would include a neighboring lane', () => {
    const fixes = convertToColumns(generateFixes({ lapCount: 4, ...describePitLane(9, 0, 4 * LAP_M) }));
    const log = { format: 'vbo', trajectory: fixes, laps: [], gate: { ...placeGate(), halfWidthM: 5 } };
    expectWholeLaps(runToCompletion(replayLog(log)).getTiming().laps, 2);
  });

  test('one lap from the pit lane back to it is not timed', () => {
    expect(findBestLap(listLaps(generateFixes({ lapCount: 1, ...describePitLane(17, 0, LAP_M) })))).toBeNull();
  });

  test.each([
    ['a 90 s stop', 18, [[2 * LAP_M + 20, 90_000]]],
    ['no stop', 18, []],
    ['a lane far from the gate', 40, []],
  ])('a pit lap with %s is marked, and the next lap is timed', (_name, offsetM, stops) => {
    expect(listKinds(generateFixes({ lapCount: 4, stops, ...describePitLane(offsetM, 2 * LAP_M) }))).toEqual([
      'timed',
      'pit',
      'timed',
    ]);
  });

  test.each([-20, -1, 0, 1])(
    'waiting on the grid %i m from the line, with drifting GPS, gives no false best',
    (gridM) => {
      const stopM = LAP_M + gridM;
      const fixes = generateFixes({
        lapCount: 4,
        stops: [[stopM, 20_000]],
        getSpeedMps: (distanceM) => Math.min(SPEED_MPS, 0.5 + Math.sqrt(12 * Math.abs(distanceM - stopM))),
        getErrorM: (distanceM, timeMs) => [isNear(distanceM, stopM, 0.1) ? 3 * Math.sin(timeMs / 700) : 0, 0],
      });
      for (const variant of [fixes, fixes.map((fix) => ({ ...fix, speedKmh: NaN }))]) {
        const laps = listLaps(variant);
        expect(laps.length).toBeLessThanOrEqual(4);
        expect(findBestLap(laps).durationMs).toBeCloseTo(LAP_MS, -1);
      }
    },
  );

  test('a red-flag stop is marked, and a spin is not', () => {
    expect(
      listKinds(
        generateFixes({
          stops: [
            [0.5 * LAP_M, 5000],
            [1.5 * LAP_M, 300_000],
          ],
        }),
      ),
    ).toEqual(['timed', 'pit', 'timed']);
  });

  test('a shortcut across the infield is never the best', () => {
    const shortcut = createOval(200);
    const getPosition = (distanceM) =>
      distanceM < LAP_M ? OVAL.getPosition(distanceM) : shortcut.getPosition(distanceM - LAP_M);
    expect(
      listKinds(generateFixes({ track: { getPosition, lengthM: LAP_M + shortcut.lengthM }, lapCount: 1 })),
    ).toEqual(['timed', 'partial']);
  });

  test('a gate 20 m beside the slowest part of the track is centered', () => {
    const getSpeedMps = (distanceM) => 35 - 22 * Math.cos((2 * Math.PI * distanceM) / LAP_M);
    expect(listKinds(generateFixes({ getSpeedMps }), placeGate(0, -20))).toEqual(['timed', 'timed', 'timed']);
  });

  test('two laps with a fast pass beside the gate are not one timed lap', () => {
    const getErrorM = (distanceM) => [0, Math.max(0, 9 - Math.abs(distanceM - LAP_M) / 20)];
    expect(listKinds(generateFixes({ lapCount: 2, getErrorM }), { ...placeGate(), halfWidthM: 5 })).toEqual(['pit']);
  });
});

describe.each([100, 1000])('away from the gate, with a fix every %i ms', (intervalMs) => {
  const track = createOval(1200);
  const listExpectedKinds = (lapCount, kind) =>
    Array.from({ length: lapCount }, (_, index) => (index === 1 ? kind : 'timed'));

  /** Lap 2 slows to 50 km/h on the back straight, `offsetM` beside the line. */
  function generateSlowLap(lapCount, offsetM) {
    const getWeight = (distanceM) => Math.max(0, Math.min(1, 3 - Math.abs(distanceM - 1.5 * track.lengthM) / 60));
    const getSpeedMps = (distanceM) => SPEED_MPS - 16 * getWeight(distanceM);
    return generateFixes({
      track,
      lapCount,
      intervalMs,
      getSpeedMps,
      getErrorM: (distanceM) => [0, offsetM * getWeight(distanceM)],
    });
  }

  test.each([2, 3, 10])('a drive through the pit lane is marked among %i laps, and a slow lap is not', (lapCount) => {
    expect(listKinds(generateSlowLap(lapCount, 17))).toEqual(listExpectedKinds(lapCount, 'pit'));
    expect(listKinds(generateSlowLap(lapCount, 7))).toEqual(listExpectedKinds(lapCount, 'timed'));
  });

  test.each([2, 3, 10])('a shortcut of a twentieth of the lap is not the best among %i laps', (lapCount) => {
    const shortcut = createOval(1060);
    function getPosition(distanceM) {
      const fromLineM = distanceM - track.lengthM;
      if (fromLineM >= shortcut.lengthM / 2) return track.getPosition(distanceM + 140);
      return (fromLineM < 0 ? track : shortcut).getPosition(fromLineM);
    }
    const fixes = generateFixes({ track: { ...track, getPosition }, lapCount, intervalMs });
    expect(listKinds(fixes)).toEqual(listExpectedKinds(lapCount, 'partial'));
  });
});

describe('with faulty GPS', () => {
  const removeFixes = (centerM, durationS) =>
    generateFixes({ lapCount: 4 }).filter(({ distanceM }) => !isNear(distanceM, centerM, (durationS * SPEED_MPS) / 2));

  test('a gap at the gate marks the laps that it affects, and timing recovers', () => {
    expect(listKinds(removeFixes(2 * LAP_M, 4))).toEqual(['timed', 'gpsGap', 'gpsGap', 'timed']);
    expect(listKinds(removeFixes(2 * LAP_M, 20))).toEqual(['timed', 'gpsGap', 'gpsGap', 'timed']);
  });

  test('a gap away from the gate changes nothing', () => {
    expectWholeLaps(listLaps(removeFixes(1.5 * LAP_M, 12)), 4);
  });

  test.each([65_536, -5000])('a step of %i ms in the timestamps marks its lap', (stepMs) => {
    const fixes = generateFixes()
      .filter(({ timeMs }) => timeMs <= 60_000 || timeMs + stepMs > 60_000)
      .map((fix) => ({ ...fix, timeMs: fix.timeMs + (fix.timeMs > 60_000 ? stepMs : 0) }));
    expect(listKinds(fixes)).toEqual(['timed', 'gpsGap', 'timed']);
  });

  test('one displaced, stale or wrong-speed fix near the gate changes no lap', () => {
    const faultArbitrary = fc.oneof(
      fc
        .constantFrom(-300, -40, -15, 15, 40, 300)
        .map((errorM) => (fix) => placeGate(fix.distanceM - 2 * LAP_M + errorM)),
      fc.constantFrom(0, 400).map((speedKmh) => () => ({ speedKmh })),
      fc.constant(({ timeMs }, previousFix) => ({ ...previousFix, timeMs })),
    );
    const rides = [100, 1000].map((intervalMs) => generateFixes({ intervalMs }));
    fc.assert(
      fc.property(fc.nat(1), fc.integer({ min: -3, max: 2 }), faultArbitrary, (rideIndex, offset, getFault) => {
        const fixes = [...rides[rideIndex]];
        const index = fixes.findIndex(({ distanceM }) => distanceM > 2 * LAP_M) + offset;
        fixes[index] = { ...fixes[index], ...getFault(fixes[index], fixes[index - 1]) };
        expectWholeLaps(listLaps(fixes), 3);
      }),
    );
  });

  test('a persistent position shift at the gate gives no precise time', () => {
    const fixes = generateFixes({ getErrorM: (distanceM) => [distanceM > LAP_M - 25 ? 25 : 0, 0] });
    expect(listKinds(fixes)).toEqual(['poorGps', 'poorGps', 'timed']);
  });

  test('position noise at 10 Hz, without speeds, makes no pass a slow one', () => {
    const { drawUniform } = createRandom(3);
    const getErrorM = () => [2 * drawUniform(), 2 * drawUniform()];
    const fixes = generateFixes({ lapCount: 10, intervalMs: 100, getSpeedMps: () => 15, getErrorM });
    expectWholeLaps(listLaps(fixes.map((fix) => ({ ...fix, speedKmh: NaN }))), 10, 2 * LAP_MS, 150);
  });

  test('the gate follows lateral drift', () => {
    const getErrorM = (distanceM) => [0, Math.max(0, 5 * (distanceM / LAP_M - 9))];
    expectWholeLaps(listLaps(generateFixes({ lapCount: 12, getErrorM })), 12);
  });

  test('a pass that a position error puts 80 m beside the gate ends a lap, which is never the best', () => {
    const getErrorM = (distanceM) => [0, -Math.max(0, 80 - Math.abs(distanceM - 3 * LAP_M) / 4)];
    const kinds = listKinds(generateFixes({ lapCount: 5, getErrorM }));
    expect(kinds.map((kind) => kind === 'timed')).toEqual([true, true, false, false, true]);
  });

  test('poor accuracy at the gate gives an approximate time that is never the best', () => {
    const laps = listLaps(generateFixes().map((fix) => ({ ...fix, accuracyM: fix.distanceM < 200 ? 40 : 3 })));
    expect(laps.map(formatLapDuration)).toEqual(['~0:37', '0:37.14', '0:37.14']);
    expect(laps[0].kind).toBe('poorGps');
  });

  test('any fixes give numbered laps with positive durations and no overlap', () => {
    const offsetArbitrary = fc.integer({ min: -80, max: 80 });
    const stepArbitrary = fc.tuple(
      fc.integer({ min: 1, max: 5000 }),
      offsetArbitrary,
      offsetArbitrary,
      fc.constantFrom(NaN, 0, 50, 300),
    );
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 200, size: 'max' }), fc.boolean(), (steps, hasGate) => {
        let timeMs = 0;
        const fixes = steps.map(([intervalMs, eastM, northM, speedKmh]) => ({
          ...placeGate(eastM, northM / 4),
          timeMs: (timeMs += intervalMs),
          speedKmh,
        }));
        const laps = timeLaps(convertToColumns(fixes), { gate: hasGate ? placeGate() : undefined })?.laps ?? [];
        laps.forEach((lap, index) => {
          expect(lap.index).toBe(index + 1);
          expect(lap.durationMs).toBeGreaterThan(0);
          expect(lap.startMs + lap.durationMs).toBeLessThanOrEqual(laps[index + 1]?.startMs ?? timeMs);
        });
      }),
    );
  });
});

describe('without a gate', () => {
  const detectLaps = (fixes) => timeLaps(convertToColumns(fixes));

  test('the gate goes at the fastest point, and the lap before its discovery is timed', () => {
    const getSpeedMps = (distanceM) => 30 + 10 * Math.cos((2 * Math.PI * (distanceM - 120)) / LAP_M);
    const { gate, laps } = detectLaps(generateFixes({ getSpeedMps, lapCount: 3.2 }));
    expect(Math.abs(createGateLine(placeGate(120)).getAlongM(gate))).toBeLessThan(40);
    expect(laps.map(({ kind }) => kind)).toEqual(['timed', 'timed', 'timed']);
  });

  test('a figure of eight is one track, even when it is fastest at the crossover', () => {
    const track = createFigureOfEight();
    const getSpeedMps = (distanceM) => 30 + 0.01 * Math.cos((4 * Math.PI * distanceM) / track.lengthM);
    expectWholeLaps(
      detectLaps(generateFixes({ track, getSpeedMps, lapCount: 4 })).laps.slice(0, 3),
      3,
      (1000 * track.lengthM) / 30,
      20,
    );
  });

  test('a ride out and back has no track', () => {
    expect(detectLaps(generateFixes({ track: createOval(5000, 4), startM: -2400, endM: 7400 }))).toBeNull();
  });

  test.each([2, 5])('the track is detected after %i loops around the paddock', (loopCount) => {
    const paddock = createOval(150, 20);
    const paddockM = loopCount * paddock.lengthM;
    function getPosition(distanceM) {
      if (distanceM >= paddockM + 1000) return OVAL.getPosition(distanceM - paddockM - 1000);
      const [eastM, northM] = distanceM < paddockM ? paddock.getPosition(distanceM) : [distanceM - paddockM, 0];
      return [eastM - 1000, northM];
    }
    const getSpeedMps = (distanceM) => (distanceM < paddockM ? 7 : SPEED_MPS);
    const { laps } = detectLaps(
      generateFixes({ track: { getPosition, lengthM: 0 }, getSpeedMps, endM: paddockM + 1000 + 3.5 * LAP_M }),
    );
    expectWholeLaps(laps, 3);
  });
});
