import { findFractionalIndex, interpolateAtIndex } from '../graphics/pointRange';
import type { Lap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { Course } from './course';
import { sampleLap, type LapSamples } from './lapSamples';

/** A lap that starts this close to the course's line is measured from that line. */
const MAX_GATE_DISTANCE_M = 10;
const MAX_PRESS_DISTANCE_M = 100;
/** A gate's lap time that is this close to the duration of one loop replaces it, so that the two agree on screen. */
const MAX_LAP_TIME_ERROR_MS = 150;

/** A lap by course point. */
export interface LapTrace {
  log: TelemetryLog;
  lap: Lap;
  samples: LapSamples;
  /**
   * Where the loop starts in `samples.distanceM`. It is not 0 for a lap from another gate: the part that it rode
   * before the course's line is then moved to the end.
   */
  loopStartM: number;
  /** The fractional sample index at each course point. */
  sampleIndexes: Float64Array;
  /** At each course point, from 0 to `durationMs`. Never decreases. */
  elapsedMs: Float64Array;
  /** Of exactly one loop. It differs from a manual lap's time by the error of the two presses. */
  durationMs: number;
}

/** The value of `samples.distanceM` at which the loop passes a course point. */
export function getLoopDistanceM(course: Course, loopStartM: number, pointIndex: number): number {
  const { lengthM } = course.path;
  const distanceM = (pointIndex / course.stepCount) * lengthM;
  if (distanceM < loopStartM) return distanceM + lengthM;
  return distanceM > loopStartM + lengthM ? distanceM - lengthM : distanceM;
}

/** Returns null for a lap that is not a whole lap of the course in its direction. */
export function traceLap(course: Course, log: TelemetryLog, lap: Lap): LapTrace | null {
  const samples = sampleLap(course, log.fixes, lap);
  if (samples === null) return null;
  const { distanceM, lapStartDistanceM, intervalMs } = samples;
  const { lengthM } = course.path;
  const isAutomatic = lap.source === 'automatic';
  const isNearLine = Math.abs(lapStartDistanceM) <= (isAutomatic ? MAX_GATE_DISTANCE_M : MAX_PRESS_DISTANCE_M);
  const loopStartM = isNearLine && distanceM[0] <= 0 ? 0 : lapStartDistanceM;
  if (distanceM[distanceM.length - 1] < loopStartM + lengthM) return null;

  const loopMs =
    (findFractionalIndex(distanceM, loopStartM + lengthM) - findFractionalIndex(distanceM, loopStartM)) * intervalMs;
  const durationMs =
    isAutomatic && Math.abs(loopMs - lap.durationMs) <= MAX_LAP_TIME_ERROR_MS ? lap.durationMs : loopMs;
  const sampleIndexes = new Float64Array(course.stepCount + 1);
  const elapsedMs = new Float64Array(course.stepCount + 1);
  for (let index = 0, previousMs = 0; index <= course.stepCount; previousMs = elapsedMs[index++]) {
    sampleIndexes[index] = findFractionalIndex(distanceM, getLoopDistanceM(course, loopStartM, index));
    const sinceLineMs = (sampleIndexes[index] - sampleIndexes[0]) * intervalMs;
    elapsedMs[index] = Math.min(durationMs, Math.max(previousMs, sinceLineMs + (sinceLineMs < 0 ? durationMs : 0)));
  }
  elapsedMs[course.stepCount] = durationMs;
  return { log, lap, samples, loopStartM, sampleIndexes, elapsedMs, durationMs };
}

/** The mean of a sample column over `traces`, at each course point. NaN where no trace has a value. */
export function averageByPoint(traces: readonly LapTrace[], column: 'eastM' | 'northM' | 'speedKmh'): Float64Array {
  const means = new Float64Array(traces[0].sampleIndexes.length);
  const valueCounts = new Uint16Array(means.length);
  for (const { samples, sampleIndexes } of traces) {
    const values = samples[column];
    for (let index = 0; index < means.length; index++) {
      const value = interpolateAtIndex(values, sampleIndexes[index]);
      if (Number.isNaN(value)) continue;
      means[index] += value;
      valueCounts[index]++;
    }
  }
  for (let index = 0; index < means.length; index++) means[index] /= valueCounts[index];
  return means;
}
