import type { FixColumns, TelemetryLog } from './telemetryLog';

/** The estimated motion, at strictly increasing times. An unknown value is NaN. */
export interface Trajectory extends FixColumns {
  /** One standard deviation per axis, from the residuals and not from the receiver's stated accuracy. */
  positionSigmaM: Float64Array;
}

/**
 * Everything that follows from the measurements alone. `fixes` stay as measured, and `channels` hold the final values.
 * It is cached as a file, so it may contain only JSON values and typed arrays.
 */
export interface EstimatedLog extends TelemetryLog {
  trajectory: Trajectory;
}
