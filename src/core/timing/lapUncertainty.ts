import { getLapEndMs, type Lap } from '../telemetry/lap';
import { findFloorIndex } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';
import { KMH_PER_MPS } from '../telemetry/units';

const Z_95 = 1.96;
const MIN_SPEED_MPS = 8;

/** Sets each lap's uncertainty. */
export function applyUncertainties(log: EstimatedLog, laps: readonly Lap[]): Lap[] {
  const { trajectory } = log;
  const getSigmaMs = (timeMs: number): number => {
    const index = Math.max(0, findFloorIndex(trajectory.timeMs, timeMs));
    return (
      (1000 * trajectory.positionSigmaM[index]) / Math.max(MIN_SPEED_MPS, trajectory.speedKmh[index] / KMH_PER_MPS)
    );
  };
  return laps.map((lap) => ({
    ...lap,
    uncertaintyMs: Math.ceil(Z_95 * Math.hypot(getSigmaMs(lap.startMs), getSigmaMs(getLapEndMs(lap)))) || null,
  }));
}
