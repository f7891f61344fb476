import { getLapEndMs, type GatePlacement, type Lap } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import type { TrackPoint } from './trackPoint';

/** 15 minutes at 10 Hz, which is longer than a lap of any circuit. */
const KEPT_POINT_COUNT = 9000;
const TRIM_BATCH_SIZE = 1000;

/** The latest points of a ride, in bounded memory. */
export interface TrackHistory {
  pushPoint: (point: TrackPoint) => void;
  /** The points after `startMs`, up to `endMs`. */
  listPoints: (startMs: number, endMs?: number) => TrackPoint[];
  /** Null for a lap that began before the oldest point. */
  buildPath: (lap: Lap) => LapPath | null;
  /** A gate at the fastest point since `startMs`, where a position error costs the least time. */
  findFastestPlacement: (startMs: number) => GatePlacement | null;
}

export function createTrackHistory(): TrackHistory {
  const points: TrackPoint[] = [];
  const timesMs: number[] = [];

  function listPoints(startMs: number, endMs = Infinity): TrackPoint[] {
    return points.slice(findFloorIndex(timesMs, startMs) + 1, findFloorIndex(timesMs, endMs) + 1);
  }

  return {
    pushPoint(point) {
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
    findFastestPlacement(startMs) {
      const loopPoints = listPoints(startMs);
      let fastest: TrackPoint | null = null;
      let topSpeedMps = 0;
      for (let index = 1; index < loopPoints.length - 1; index++) {
        const [previous, point, next] = [loopPoints[index - 1], loopPoints[index], loopPoints[index + 1]];
        const isMeasured = next.totalGapMs === previous.totalGapMs && next.jumpCount === previous.jumpCount;
        // The least of three speeds ignores a single wrong one.
        const speedMps = Math.min(previous.speedMps, point.speedMps, next.speedMps);
        if (isMeasured && speedMps > topSpeedMps && !Number.isNaN(point.headingDeg))
          [fastest, topSpeedMps] = [point, speedMps];
      }
      return (
        fastest && {
          latitudeDeg: fastest.latitudeDeg,
          longitudeDeg: fastest.longitudeDeg,
          headingDeg: fastest.headingDeg,
        }
      );
    },
  };
}
