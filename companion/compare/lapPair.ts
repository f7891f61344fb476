import type { AnalyzedLap } from '../../src/core/analysis/findings';
import { getSampleTimeMs } from '../../src/core/analysis/lapSamples';
import { analyzeLaps, analyzeSession, type SessionAnalysis } from '../../src/core/analysis/sessionAnalysis';
import type { SegmentedGrid, Turn } from '../../src/core/analysis/trackGrid';
import { findFractionalIndex, interpolateAtIndex } from '../../src/core/graphics/pointRange';
import { runToCompletion } from '../../src/core/runtime/computation';
import { measureDistanceM } from '../../src/core/telemetry/geodesy';
import type { Lap } from '../../src/core/telemetry/lap';
import { NO_LAP_EDITS } from '../../src/core/telemetry/lapEdits';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { applyTiming, deriveLaps } from '../../src/core/timing/deriveLaps';
import type { Session } from '../files/readSession';

const MAX_SAME_GATE_DISTANCE_M = 15;

/** Both laps enter a segment at the same moment. Times are each lap's own telemetry times. */
interface PairedSegment {
  /** Null on a track without turns. */
  turn: Turn | null;
  startMs: number;
  referenceStartMs: number;
}

/** `selected` plays without a cut. At each turn, `reference` waits for it or skips ahead. */
export interface LapPair {
  selected: AnalyzedLap;
  reference: AnalyzedLap;
  segments: PairedSegment[];
}

export function analyzeSessionLaps({ log, track }: Session): SessionAnalysis | null {
  return track && runToCompletion(analyzeSession(log, track, log.laps));
}

/** Times `other` at the line of `session`, unless it already is. Two files' detected lines can differ. */
export function timeAtSameGate(other: Session, { log: { gate }, track }: Session): Session {
  if (gate === null || (other.log.gate && measureDistanceM(gate, other.log.gate) <= MAX_SAME_GATE_DISTANCE_M))
    return other;
  const gates = { gate, finishGate: track?.finishGate ?? null };
  const timing = runToCompletion(deriveLaps(other.log, gates, { ...NO_LAP_EDITS, timingMethod: 'gps' }));
  return { ...other, log: applyTiming(other.log, timing) };
}

export function getTimeAtIndexMs({ samples, sampleIndexes }: AnalyzedLap, index: number): number {
  return getSampleTimeMs(samples, interpolateAtIndex(sampleIndexes, index));
}

/** The fractional grid point at a telemetry time, clamped to the lap. */
export function findIndexAtTime(lap: AnalyzedLap, timeMs: number): number {
  const elapsedMs = timeMs - getTimeAtIndexMs(lap, 0);
  return findFractionalIndex(
    lap.elapsedMs,
    elapsedMs < 0 && lap.loopStartM !== 0 ? elapsedMs + lap.durationMs : elapsedMs,
  );
}

export function analyzeLap(grid: SegmentedGrid, log: EstimatedLog, lap: Lap): AnalyzedLap | null {
  return runToCompletion(analyzeLaps(grid, log, [lap])).at(0) ?? null;
}

/** Null unless both laps go around the track from its line. */
export function pairLaps(
  grid: SegmentedGrid,
  selected: AnalyzedLap | null,
  reference: AnalyzedLap | null,
): LapPair | null {
  if (selected?.loopStartM !== 0 || reference?.loopStartM !== 0) return null;
  const segments = (grid.turns.length > 0 ? grid.turns : [null]).map((turn) => {
    const [startMs, referenceStartMs] = [selected, reference].map((lap) =>
      getTimeAtIndexMs(lap, turn?.segment.startIndex ?? 0),
    );
    return { turn, startMs, referenceStartMs };
  });
  return { selected, reference, segments };
}

export function findSegmentIndex({ segments }: LapPair, timeMs: number): number {
  return Math.max(
    0,
    segments.findLastIndex(({ startMs }) => startMs <= timeMs),
  );
}

/** The reference's telemetry time that is shown beside the selected lap's `timeMs`. */
export function getReferenceMs(pair: LapPair, timeMs: number): number {
  const index = findSegmentIndex(pair, timeMs);
  const { startMs, referenceStartMs } = pair.segments[index];
  return Math.min(referenceStartMs + timeMs - startMs, pair.segments.at(index + 1)?.referenceStartMs ?? Infinity);
}
