import type { Ride } from '../../src/core/formats/ride';
import { computeRms } from '../../src/core/runtime/statistics';
import { measureDistanceM } from '../../src/core/telemetry/geodesy';
import { resampleColumn } from '../../src/core/telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../src/core/telemetry/sample';
import type { FixColumns, TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../src/core/telemetry/units';
import { extractFixColumns } from './recordRideLog';

export const MIN_SCORED_SPEED_KMH = 18;
/** The true acceleration is a central difference over twice this. */
const HALF_SPAN_MS = 250;
/** The reference is the balance angle, and lean is chassis roll. */
const ROLL_PER_BALANCE_ANGLE = 1.1;

export type TrajectoryErrors = Record<'speedKmh' | 'positionM' | 'longitudinalG' | 'leanDeg', number>;

/** Returns a function that gives the RMS errors of a log's channels and of `fixes` against a 10 to 25 Hz `trueRide`. */
export function createErrorMeter(
  trueRide: Ride,
): (log: Pick<TelemetryLog, 'timeMs' | 'channels'>, fixes: FixColumns) => TrajectoryErrors {
  const truth = extractFixColumns(trueRide);
  return ({ timeMs, channels }, fixes) => {
    const resampleFixes = (columns: FixColumns, name: keyof FixColumns, shiftMs = 0): Float64Array =>
      resampleColumn(
        columns.timeMs,
        columns[name],
        timeMs.map((sampleMs) => sampleMs + shiftMs),
        MAX_FIX_GAP_MS,
      );
    const [beforeKmh, trueKmh, afterKmh] = [-HALF_SPAN_MS, 0, HALF_SPAN_MS].map((shiftMs) =>
      resampleFixes(truth, 'speedKmh', shiftMs),
    );
    const [getTruePoint, getPoint] = [truth, fixes].map((columns) => {
      const [latitudeDeg, longitudeDeg] = [
        resampleFixes(columns, 'latitudeDeg'),
        resampleFixes(columns, 'longitudeDeg'),
      ];
      return (index: number) => ({ latitudeDeg: latitudeDeg[index], longitudeDeg: longitudeDeg[index] });
    });
    const trueLeanDeg = resampleColumn(trueRide.t_ms, trueRide.reference_lean_deg, timeMs, 1100);
    const gPerKmh = 1000 / (2 * HALF_SPAN_MS) / KMH_PER_MPS / GRAVITY_MPS2;
    const measureRms = (getError: (index: number) => number): number =>
      computeRms(trueKmh.map((speedKmh, index) => (speedKmh > MIN_SCORED_SPEED_KMH ? getError(index) : NaN)));
    return {
      speedKmh: measureRms((index) => (channels.speedKmh?.[index] ?? NaN) - trueKmh[index]),
      positionM: measureRms((index) => measureDistanceM(getTruePoint(index), getPoint(index))),
      longitudinalG: measureRms(
        (index) => (channels.longitudinalG?.[index] ?? NaN) - (afterKmh[index] - beforeKmh[index]) * gPerKmh,
      ),
      leanDeg: measureRms((index) => (channels.leanDeg?.[index] ?? NaN) / ROLL_PER_BALANCE_ANGLE - trueLeanDeg[index]),
    };
  };
}
