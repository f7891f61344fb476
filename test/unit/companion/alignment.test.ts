import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createFlashDetector } from '../../../companion/align/flashDetector';
import { matchObservations } from '../../../companion/align/matchObservations';
import { getTelemetryMs, getVideoMs } from '../../../companion/align/timeMapping';

const START_EPOCH_MS = Date.UTC(2026, 5, 14, 12);
const REGION = { x: 10, y: 10, width: 10, height: 20, cellCount: 200 };

function matchPulses(onsetsMs, flashTimesMs, { isHighConfidence = true, codes = [], ...video } = {}) {
  const pulses = onsetsMs.map((onsetMs) => ({ onsetMs, region: REGION, isHighConfidence }));
  const log = { startEpochMs: START_EPOCH_MS, utcOffsetMin: 60, flashTimesMs };
  return matchObservations({ pulses, codes }, log, { durationMs: 65_000, creationEpochMs: null, ...video });
}

const listOffsets = ({ candidates }) => candidates.map(({ offsetMs }) => offsetMs);
const buildCode = (videoMs, elapsedMs, startEpochMs = START_EPOCH_MS) => ({ videoMs, elapsedMs, startEpochMs });

describe('matching', () => {
  test('flashes at both ends of 20 minutes keep every frame synchronized, whatever the offset and the drift', () => {
    const mappings = fc.record({
      offsetMs: fc.integer({ min: -60_000, max: 29_000 }),
      driftPpm: fc.integer({ min: -300, max: 300 }),
    });
    fc.assert(
      fc.property(mappings, (mapping) => {
        const flashTimesMs = [30_000, 60_000, 90_000, 1_141_234, 1_171_234];
        const onsetsMs = flashTimesMs.map((flashMs) => Math.ceil(getVideoMs(mapping, flashMs) / 40) * 40 - 20);
        const { status, candidates } = matchPulses(onsetsMs, flashTimesMs, { durationMs: 1_260_000 });
        expect(status).toBe('aligned');
        for (const videoMs of [0, 1_260_000]) {
          expect(Math.abs(getTelemetryMs(candidates[0], videoMs) - getTelemetryMs(mapping, videoMs))).toBeLessThan(40);
        }
      }),
    );
  });

  test('a frame of error between two close flashes is not fitted as drift', () => {
    expect(matchPulses([1000, 31_033], [30_000, 60_000]).candidates).toMatchObject([{ driftPpm: 0 }]);
  });

  test.each([
    ['right', 0, 59_000],
    ['in local time', 3_600_000, 59_000],
    ['read at the end of the video', 65_000, 59_000],
    ['40 s fast', 40_000, 29_000],
  ])("a camera's clock that is %s only ranks the candidates", (_name, clockErrorMs, expectedFirstMs) => {
    const video = { creationEpochMs: START_EPOCH_MS + 59_000 + clockErrorMs };
    const alignment = matchPulses([1000], [30_000, 60_000, 90_000], video);
    expect(alignment).toMatchObject({ status: 'ambiguous', candidates: { length: 3 } });
    expect(listOffsets(alignment)[0]).toBe(expectedFirstMs);
    expect(listOffsets(matchPulses([1000, 31_000], [60_000, 90_000], video))).toEqual([59_000]);
  });

  test('a faint pulse counts only with a second one 30 s away, and a single clear one gets a warning', () => {
    expect(matchPulses([1000, 20_000], [30_000, 49_000], { isHighConfidence: false }).status).toBe('noFlashFound');
    expect(matchPulses([1000, 20_000, 31_000], [30_000, 60_000], { isHighConfidence: false }).status).toBe('aligned');
    expect(matchPulses([1000], [30_000])).toMatchObject({
      status: 'aligned',
      warnings: [expect.stringContaining('Only one')],
    });
  });

  test('a flash after lost frames identifies the gap', () => {
    const alignment = matchPulses([1000, 31_000, 60_000], [30_000, 60_000, 90_000]);
    expect(listOffsets(alignment)).toContain(29_000);
    expect(alignment.status).toBe('discontinuous');
    expect(matchPulses([1000, 31_000, 70_000], [30_000, 60_000, 100_000]).warnings).toEqual([
      expect.stringContaining('discontinuity'),
    ]);
  });

  test("footage of two recordings is aligned by this recording's code and flash", () => {
    const codes = [buildCode(3000, 28_000, START_EPOCH_MS - 100_000), buildCode(50_000, 28_000)];
    const alignment = matchPulses([5000, 51_990], [30_000, 60_000], { codes });
    expect(alignment).toMatchObject({
      status: 'aligned',
      candidates: [{ offsetMs: -21_990, method: 'qr+flash' }],
      warnings: [],
    });
  });

  test('codes on each side of a cut give a candidate each', () => {
    const alignment = matchPulses([], [], { codes: [buildCode(1000, 5000), buildCode(40_000, 46_000)] });
    expect(alignment).toMatchObject({ status: 'discontinuous', candidates: { length: 2 } });
  });
});

describe('the flash detector', () => {
  const isOnScreen = (x, y) => x >= 10 && x < 20 && y >= 4 && y < 20;

  function detectPulses(isBright) {
    const detector = createFlashDetector({ width: 48, height: 27 }, 40);
    for (let timeMs = 0; timeMs < 3000; timeMs += 40) {
      const luma = new Uint8Array(48 * 27).map((_, index) =>
        isBright(index % 48, Math.floor(index / 48), timeMs) ? 220 : 40,
      );
      detector.pushFrame({ timeMs, luma });
    }
    return detector.finishPulses();
  }

  test('reports a flash once when a rolling shutter splits it', () => {
    const pulses = detectPulses((x, y, timeMs) => isOnScreen(x, y) && timeMs + y >= 1010 && timeMs + y < 1210);
    expect(pulses).toMatchObject([{ onsetMs: 980, isHighConfidence: true }]);
  });

  test('needs a second flash to accept a small pulse at the border, where near scenery passes', () => {
    const pulses = detectPulses((x, y, timeMs) => isOnScreen(x, y - 14) && timeMs >= 1000 && timeMs < 1200);
    expect(pulses).toMatchObject([{ isHighConfidence: false }]);
  });

  test.each([
    ['a glint', (x, y, timeMs) => isOnScreen(x, y) && timeMs >= 1000 && timeMs < 1080],
    ['a light that stays on', (x, y, timeMs) => isOnScreen(x, y) && timeMs >= 1000 && timeMs < 1600],
    ['dashed road markings', (x, y, timeMs) => isOnScreen(x, y) && timeMs % 480 < 200],
    [
      'a marking that widens as it nears',
      (x, y, timeMs) => y < (x >= 44 ? 4 : 2) && timeMs > 520 + 10 * x && timeMs <= 720 + 10 * x,
    ],
    ['a passing white car', (x, _y, timeMs) => timeMs >= 500 + 20 * x && timeMs < 700 + 20 * x],
  ])('ignores %s', (_name, isBright) => {
    expect(detectPulses(isBright)).toEqual([]);
  });
});
