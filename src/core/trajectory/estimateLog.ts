import type { Computation } from '../runtime/computation';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';

/** Depends on no track, gate or edit. The trajectory is the measured fixes, with an unknown uncertainty. */
export function* estimateLog(log: TelemetryLog): Computation<EstimatedLog> {
  yield 0;
  return { ...log, trajectory: { ...log.fixes, positionSigmaM: log.fixes.timeMs.map(() => NaN) } };
}
