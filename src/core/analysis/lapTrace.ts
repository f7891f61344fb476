import { findFractionalIndex, interpolateAtIndex } from '../graphics/pointRange';
import { clampValue } from '../runtime/clampValue';
import { computeMean } from '../runtime/statistics';
import type { Lap } from '../telemetry/lap';
import type { EstimatedLog } from '../telemetry/trajectory';
import { getSampleTimeMs, sampleLap, type LapSamples } from './lapSamples';
import type { TrackGrid } from './trackGrid';

/** A lap that starts this close to the track's line is measured from that line. */
const MAX_GATE_DISTANCE_M = 25;
const MAX_PRESS_DISTANCE_M = 100;
/** A logger's lap time that is further from its positions' was rounded to its rows, and is not spread over the turns. */
const MAX_LOGGER_ERROR_MS = 300;

/** A lap by grid point. */
export interface LapTrace {
  log: EstimatedLog;
  lap: Lap;
  samples: LapSamples;
  /**
   * Where the loop starts in `samples.distanceM`. It is not 0 for a lap from another gate: the part that it rode
   * before the track's line is then moved to the end.
   */
  loopStartM: number;
  /** The fractional sample index at each grid point. */
  sampleIndexes: Float64Array;
  /** At each grid point, from 0 to `durationMs`. Never decreases. */
  elapsedMs: Float64Array;
  /** The lap time. It is without the error of a manual lap's presses, or of a logger's rounding. */
  durationMs: number;
}

/** The value of `samples.distanceM` at which the loop passes a grid point. */
export function getLoopDistanceM(grid: TrackGrid, loopStartM: number, pointIndex: number): number {
  const { lengthM } = grid.path;
  const distanceM = (pointIndex / grid.stepCount) * lengthM;
  if (distanceM < loopStartM) return distanceM + lengthM;
  return distanceM > loopStartM + lengthM ? distanceM - lengthM : distanceM;
}

/** Returns null for a lap that does not cover the whole track in its direction. */
export function traceLap(grid: TrackGrid, log: EstimatedLog, lap: Lap): LapTrace | null {
  const samples = sampleLap(grid, log.trajectory, lap);
  if (samples === null) return null;
  const { distanceM, lapStartDistanceM } = samples;
  const { stepCount, isLoop, path } = grid;
  const isAutomatic = lap.source === 'automatic';
  const isNearLine = Math.abs(lapStartDistanceM) <= (isAutomatic ? MAX_GATE_DISTANCE_M : MAX_PRESS_DISTANCE_M);
  // A run and a race's first lap can start from rest, where a position does not determine a time.
  const isFlyingLap = isLoop && lap.kind !== 'standing';
  const loopStartM = !isFlyingLap || (isNearLine && distanceM[0] <= 0) ? 0 : lapStartDistanceM;
  if (isLoop && distanceM[distanceM.length - 1] < loopStartM + path.lengthM) return null;

  const [startMs, endMs] = isFlyingLap
    ? [0, path.lengthM].map((alongM) => getSampleTimeMs(samples, findFractionalIndex(distanceM, loopStartM + alongM)))
    : [lap.startMs, lap.startMs + lap.durationMs];
  const isRounded = lap.uncertaintyMs === null && Math.abs(endMs - startMs - lap.durationMs) > MAX_LOGGER_ERROR_MS;
  const durationMs = isAutomatic && !isRounded ? lap.durationMs : endMs - startMs;
  // The drift in a gate's lap time is spread over the lap, so that the turns add up to the time on screen.
  const timeScale = durationMs / (endMs - startMs);
  const sampleIndexes = new Float64Array(stepCount + 1).map((_, index) =>
    findFractionalIndex(distanceM, getLoopDistanceM(grid, loopStartM, index)),
  );
  const lineMs = isFlyingLap ? getSampleTimeMs(samples, sampleIndexes[0]) : startMs;
  const elapsedMs = new Float64Array(stepCount + 1);
  for (let index = 1; index < stepCount; index++) {
    const sinceLineMs = (getSampleTimeMs(samples, sampleIndexes[index]) - lineMs) * timeScale;
    const isBeforeLine = isFlyingLap && sinceLineMs < 0;
    elapsedMs[index] = clampValue(sinceLineMs + (isBeforeLine ? durationMs : 0), elapsedMs[index - 1], durationMs);
  }
  elapsedMs[stepCount] = durationMs;
  return { log, lap, samples, loopStartM, sampleIndexes, elapsedMs, durationMs };
}

/** At each grid point. NaN where no trace has a value. */
export function computeMeanSpeeds(traces: readonly LapTrace[]): Float64Array {
  return traces[0].sampleIndexes.map((_, index) =>
    computeMean(traces.map(({ samples, sampleIndexes }) => interpolateAtIndex(samples.speedKmh, sampleIndexes[index]))),
  );
}
