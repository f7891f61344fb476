import { describe, expect, test } from 'vitest';

import { timeSession } from '../../../bench/harness/timeSession';
import { measureDistanceM } from '../../../src/core/telemetry/geodesy';
import { createLapTracker } from '../../../src/core/timing/gates/lapTracker';
import { createGpsLapFeed } from '../../../src/core/timing/live/gpsLaps';
import { adoptLiveGates, selectLiveGates } from '../../../src/core/timing/live/liveGates';
import { createPassPredictor } from '../../../src/core/timing/live/passPredictor';
import { createOvalApp, getStoredLaps, TRACK } from './ovalApp';
import { buildLog, generateFixes, OVAL, placeGate } from './syntheticRide';

function trackFixes(fixes, options?) {
  const tracker = createLapTracker(options);
  const lapFeed = createGpsLapFeed(tracker, () => undefined);
  fixes.forEach(lapFeed.pushFix);
  return { tracker, lapFeed };
}

describe('a new track', () => {
  const { track } = timeSession(buildLog(generateFixes()), [], { gate: placeGate(), finishGate: null });

  test('keeps the laps of the Console when the pit lane appears only at the end of the ride', async () => {
    const app = await createOvalApp();
    const pitEntryM = 3.5 * TRACK.lengthM - 70;
    const getPitFraction = (distanceM) => Math.min(1, Math.max(0, (distanceM - pitEntryM) / 60));
    await app.rideWhileRecording({
      endM: pitEntryM + 140,
      getSpeedMps: (distanceM) =>
        30 + 5 * Math.cos((2 * Math.PI * distanceM) / TRACK.lengthM) - 17 * getPitFraction(distanceM),
      getErrorM: (distanceM) => [0, 15 * getPitFraction(distanceM)],
    });
    const { lapTimer, recorder } = app.services;
    const [{ laps }, { originMs }] = [lapTimer.store.getState(), recorder.store.getState().recording];
    const { id } = await recorder.stopRecording();
    expect(laps).toHaveLength(3);
    expect(getStoredLaps(app, id)).toMatchObject(
      laps.map(({ index, kind, startMs }) => ({ index, kind, startMs: expect.closeTo(startMs - originMs, -2) })),
    );
  });

  test('has its gate where the centerline crosses an oblique live gate that lies beside it', () => {
    const { gate } = adoptLiveGates(track, { gate: placeGate(0, 110, 300), finishGate: null });
    expect(measureDistanceM(gate, placeGate(-10 * Math.tan(Math.PI / 6), 100))).toBeLessThan(0.5);
    expect(gate.headingDeg).toBeCloseTo(270, 0);
  });

  test.each([
    ['far from it', placeGate(0, 300, 270)],
    ['against its direction', placeGate(0, 100, 90)],
  ])('ignores a live gate %s', (_name, gate) => {
    expect(adoptLiveGates(track, { gate, finishGate: null })).toBe(track);
  });

  test('adopts no live gate that lies in a dropout on most laps', () => {
    const fixes = generateFixes({ lapCount: 4 });
    const isReceived = ({ distanceM }) => distanceM < 1.5 * OVAL.lengthM || (distanceM + 60) % OVAL.lengthM > 120;
    const [complete, interrupted] = [fixes, fixes.filter(isReceived)].map(
      (rideFixes) => trackFixes(rideFixes, { gate: placeGate() }).tracker,
    );
    expect(selectLiveGates(complete).gate).toEqual(placeGate());
    expect(selectLiveGates(interrupted)).toBeNull();
  });
});

describe('at 1 Hz', () => {
  test('a detected gate moves from a fastest point in a tight corner to a straight', () => {
    const getSpeedMps = (distanceM) => 15 + Math.sin((2 * Math.PI * distanceM) / TRACK.lengthM);
    const { gate } = trackFixes(generateFixes({ track: TRACK, getSpeedMps })).tracker.getGates();
    expect(measureDistanceM(gate, placeGate(100, 25))).toBeGreaterThan(35);
  });

  test('a detected gate is square to the track although the fixes scatter', () => {
    const fixes = generateFixes({
      getSpeedMps: (distanceM) => 20 + Math.cos((2 * Math.PI * distanceM) / OVAL.lengthM),
      getErrorM: (_, timeMs) => [0, timeMs % 4000 < 2000 ? 5 : -5],
    });
    const { gate } = trackFixes(fixes.map((fix) => ({ ...fix, accuracyM: 8 }))).tracker.getGates();
    expect(gate.headingDeg).toBeCloseTo(90, -1);
  });

  test('the path of a lap omits the noise of scattered fixes', () => {
    const fixes = generateFixes({ getErrorM: (_, timeMs) => [0, timeMs % 2000 === 0 ? 5 : -5] });
    const { tracker } = trackFixes(
      fixes.map((fix) => ({ ...fix, accuracyM: 8 })),
      { gate: placeGate() },
    );
    const path = tracker.history.buildPath(tracker.getTiming().laps[1]);
    const straightNorthM = path.northM.filter((_, index) => path.distanceM[index] > 30 && path.distanceM[index] < 150);
    expect(Math.max(...straightNorthM) - Math.min(...straightNorthM)).toBeCloseTo(0, 0);
  });

  test.each([
    [undefined, 'poorGps'],
    [7, 'timed'],
  ])('with a calibrated sigma of %s, a lap that ends 24 m beside the gate is %s', (positionSigmaM, expectedKind) => {
    const getErrorM = (distanceM) => [0, -24 * Math.min(1, Math.max(0, distanceM / OVAL.lengthM - 2))];
    const fixes = generateFixes({ getErrorM }).map((fix) => ({ ...fix, positionSigmaM }));
    expect(trackFixes(fixes, { gate: placeGate() }).tracker.getTiming().laps[2].kind).toBe(expectedKind);
  });

  test('a scattered pass on a neighboring part of the track splits no lap', () => {
    const spiralM = 2 * Math.PI * 30;
    /** After the gate, the third lap spirals back across the line 30 m to the left, and then rejoins the oval. */
    function getPosition(distanceM) {
      const fromGateM = distanceM - 2 * OVAL.lengthM;
      if (fromGateM < 0) return OVAL.getPosition(distanceM);
      if (fromGateM < spiralM)
        return [30 * Math.sin(fromGateM / 30), 30 * (1 - Math.cos(fromGateM / 30) + fromGateM / spiralM)];
      const [eastM, northM] = OVAL.getPosition(fromGateM - spiralM);
      return [eastM, northM + 30 * Math.max(0, 2 - fromGateM / spiralM)];
    }
    const fixes = generateFixes({
      track: { ...OVAL, getPosition },
      endM: 3 * OVAL.lengthM + spiralM + 100,
      getSpeedMps: () => 15,
    });
    const { tracker } = trackFixes(
      fixes.map((fix) => ({ ...fix, positionSigmaM: 9 })),
      { gate: placeGate() },
    );
    expect(tracker.getTiming().laps).toHaveLength(3);
  });

  test('the step across a dropped fix in a corner is no shift, although the headings lag', () => {
    const fixes = generateFixes({ track: TRACK, startM: 0, endM: 300, getSpeedMps: () => 18 });
    const laggingFixes = fixes.map((fix, index) => ({
      ...fix,
      headingDeg: fixes[Math.max(0, index - 2)].headingDeg,
      speedKmh: index === 6 ? 2 * fix.speedKmh : fix.speedKmh,
    }));
    expect(trackFixes(laggingFixes).lapFeed.getLatestPoint().shiftCount).toBe(0);
  });

  test.each([
    [0.2, undefined],
    [0.99, 3],
  ])('an estimate on the line after %d of a lap predicts lap %s', (lapFraction, expectedIndex) => {
    const gates = { gate: placeGate(), finishGate: null };
    const fixes = generateFixes({ endM: (1 + lapFraction) * OVAL.lengthM });
    const predictor = createPassPredictor(trackFixes(fixes, gates).lapFeed, () => [gates]);
    const { timeMs, speedKmh } = fixes.at(-1);
    predictor.pushEstimate({ ...placeGate(), timeMs: timeMs + 1000, speedKmh }, timeMs);
    expect(predictor.getLap()?.index).toBe(expectedIndex);
  });
});
