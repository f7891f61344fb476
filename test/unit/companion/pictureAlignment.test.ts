import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildPyramid, computePixelWeights, estimateFrameMotion } from '../../../companion/align/frameMotion';
import { buildCameraMotion, matchPicture } from '../../../companion/align/matchPicture';
import { buildSessionMotion, interpolateSignal, smoothSignal } from '../../../companion/align/signals';
import { generateRide } from '../../../dev/ride/generateRide';
import { createRandom } from '../../../dev/ride/random';
import { sampleRideLog } from '../../../dev/ride/sampleRideLog';

const drawBetween = (min, max) => fc.double({ min, max, noNaN: true });

describe('the motion between two frames', () => {
  const SIZE = { width: 160, height: 90 };
  const getLuma = (x, y) => 128 + 40 * Math.sin(x / 9 + 2 * Math.sin(y / 13)) + 40 * Math.sin(y / 7 + Math.sin(x / 11));

  /** A strip in the middle is fixed to the camera. */
  function renderFrame([shiftX, shiftY, rotationRad]) {
    return Uint8Array.from({ length: SIZE.width * SIZE.height }, (_, index) => {
      const [x, y] = [(index % SIZE.width) - 79.5, Math.floor(index / SIZE.width) - 44.5];
      if (Math.abs(x) < 20) return getLuma(3 * x, 3 * y);
      return getLuma(x - shiftX + rotationRad * (y - shiftY), y - shiftY - rotationRad * (x - shiftX));
    });
  }

  test('is the shift and the rotation of the scenery', () => {
    const frames = Array.from({ length: 40 }, (_, index) => renderFrame([37 * index, 23 * index, 0]));
    const [previous, weights] = [buildPyramid(frames[0], SIZE), computePixelWeights(frames, SIZE)];
    fc.assert(
      fc.property(drawBetween(-5, 5), drawBetween(-2, 2), drawBetween(-0.04, 0.04), (...motion) => {
        const next = buildPyramid(renderFrame(motion), SIZE);
        const [shiftX, , rotationRad] = estimateFrameMotion(previous, next, weights, [0, 0, 0]);
        expect(Math.abs(shiftX - motion[0])).toBeLessThan(0.2);
        expect(rotationRad).toBeCloseTo(motion[2], 2);
      }),
      { numRuns: 20 },
    );
  });

  test('is zero without texture', () => {
    const frame = new Uint8Array(SIZE.width * SIZE.height);
    const pyramid = buildPyramid(frame, SIZE);
    expect(estimateFrameMotion(pyramid, pyramid, computePixelWeights([frame], SIZE), [0, 0, 0])).toEqual([0, 0, 0]);
  });
});

describe('the match with a session', () => {
  const getCornerPace = (lapIndex) => 1 - 0.1 * lapIndex;
  const motion = buildSessionMotion(sampleRideLog(generateRide({ lapCount: 2, getCornerPace }).ride, 200));
  const session = Object.fromEntries(
    Object.entries(motion).map(([name, signal]) => [name, smoothSignal(smoothSignal(signal))]),
  );

  /** `getDelayMs` is by how much the filmed lap is behind the session's at a time of the video. */
  function matchClip({ offsetMs, durationMs = 90_000, focalLength = 0.5, rollGain = 1, getDelayMs = () => 0 }) {
    const { drawUniform } = createRandom(1);
    const steps = Array.from({ length: durationMs / 100 }, (_, index) => {
      const startMs = 100 * index;
      const measureStep = (rates, gain) =>
        0.1 * gain * interpolateSignal(rates, (offsetMs + startMs + 50 - getDelayMs(startMs)) / 100) +
        0.004 * (drawUniform() - 0.5);
      return {
        startMs,
        endMs: startMs + 100,
        pan: measureStep(motion.yawRateRad, focalLength),
        rollRad: measureStep(motion.rollRateRad, rollGain),
      };
    });
    return matchPicture(buildCameraMotion(steps), session, {}, { durationMs });
  }

  test('has the offset for any lens, and for a camera that rolls, stays level or faces back', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 60_000, max: 120_000 }),
        drawBetween(0.3, 1.2),
        fc.constantFrom(1, 0, -1),
        (offsetMs, focalLength, rollGain) => {
          const { status, candidates } = matchClip({ offsetMs, focalLength, rollGain });
          expect(status).toBe('aligned');
          expect(Math.abs(candidates[0].offsetMs - offsetMs)).toBeLessThan(30);
        },
      ),
      { numRuns: 8 },
    );
  });

  test.each([
    ['a lap that stays within a tenth of a second', { getDelayMs: (videoMs) => 100 * Math.sin(videoMs / 10_000) }],
    ['half a minute of footage', { durationMs: 30_000 }],
    ['a mirrored level picture', { focalLength: -0.5, rollGain: 0 }],
    ['a camera at rest', { focalLength: 0, rollGain: 0 }],
  ])('is not certain for %s', (_, options) => {
    expect(matchClip({ offsetMs: 80_000, ...options })?.status).not.toBe('aligned');
  });
});
