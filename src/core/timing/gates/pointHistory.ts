import { getLapEndMs, type LapInterval } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import type { TimingPoint } from './timingPoint';

const MIN_INTERVAL_MS = 100;
/** At least 15 minutes, which is longer than a lap of any permanent track. */
const KEPT_POINT_COUNT = 9000;
const TRIM_BATCH_SIZE = 1000;

/** The latest points of a ride, in bounded memory. */
export interface PointHistory {
  pushPoint: (point: TimingPoint) => void;
  /** The points after `startMs`, up to `endMs`. */
  listPoints: (startMs: number, endMs?: number) => TimingPoint[];
  /** Null for a lap that began before the oldest point. */
  buildPath: (lap: LapInterval) => LapPath | null;
}

export function createPointHistory(): PointHistory {
  const points: TimingPoint[] = [];
  const timesMs: number[] = [];

  function listPoints(startMs: number, endMs = Infinity): TimingPoint[] {
    return points.slice(findFloorIndex(timesMs, startMs) + 1, findFloorIndex(timesMs, endMs) + 1);
  }

  return {
    pushPoint(point) {
      // The latest point is always present, but the next replaces it while it is too close to the one before.
      if (timesMs[timesMs.length - 1] - timesMs[timesMs.length - 2] < MIN_INTERVAL_MS) {
        points.pop();
        timesMs.pop();
      }
      timesMs.push(point.timeMs);
      if (points.push(point) < KEPT_POINT_COUNT + TRIM_BATCH_SIZE) return;
      points.splice(0, TRIM_BATCH_SIZE);
      timesMs.splice(0, TRIM_BATCH_SIZE);
    },
    listPoints,
    buildPath(lap) {
      if (!(timesMs[0] <= lap.startMs)) return null;
      // Two fixes beyond each end shape the curve there.
      const lapPoints = listPoints(lap.startMs - 2 * MAX_FIX_GAP_MS, getLapEndMs(lap) + 2 * MAX_FIX_GAP_MS);
      const fixes = {
        timeMs: lapPoints.map(({ timeMs }) => timeMs),
        latitudeDeg: lapPoints.map(({ latitudeDeg }) => latitudeDeg),
        longitudeDeg: lapPoints.map(({ longitudeDeg }) => longitudeDeg),
        speedKmh: lapPoints.map(({ speedMps }) => speedMps * KMH_PER_MPS),
      };
      return buildLapPath(fixes, lap);
    },
  };
}
