import type { Session } from '../recording/session';
import { PUBLIC_CHANNELS } from '../telemetry/channels';
import { measureDistanceM } from '../telemetry/geodesy';
import { createChannelInterpolator, interpolatePosition } from '../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';

const PROBE_COUNT = 25;
const MIN_MATCHING_PROBE_COUNT = 20;
/** Two exports of one recording agree to this. Two receivers do not, even on one motorcycle. */
const MAX_POSITION_DIFFERENCE_M = 0.7;
const MAX_ROUNDING_DIFFERENCE = 0.6;

/**
 * The times in `session` at which `log` can start if it is that ride or a part of it: by the clock, and at 0 for an equal
 * duration, because one format has no date and another a local time.
 */
export function listCandidateOffsetsMs(
  log: TelemetryLog,
  startEpochMs: number,
  session: Pick<Session, 'startedAt' | 'durationMs'>,
): number[] {
  const offsetMs = startEpochMs - Date.parse(session.startedAt);
  const isContained = offsetMs >= -MAX_FIX_GAP_MS && offsetMs + log.durationMs <= session.durationMs + MAX_FIX_GAP_MS;
  return [
    ...(isContained ? [offsetMs] : []),
    ...(Math.abs(log.durationMs - session.durationMs) <= MAX_FIX_GAP_MS ? [0] : []),
  ];
}

function matchProbes(rowCount: number, isMatch: (rowIndex: number) => boolean): boolean {
  const rowIndexes = Array.from({ length: PROBE_COUNT }, (_, index) =>
    Math.floor(((index + 0.5) * rowCount) / PROBE_COUNT),
  );
  return rowIndexes.filter(isMatch).length >= MIN_MATCHING_PROBE_COUNT;
}

/** True when `part` repeats `whole` from `offsetMs` on: its measured or its estimated positions, or else its channels. */
export function isPartOfRide(
  part: TelemetryLog,
  whole: TelemetryLog & Partial<EstimatedLog>,
  offsetMs: number,
): boolean {
  const { timeMs, latitudeDeg, longitudeDeg } = part.fixes;
  if (timeMs.length > 0) {
    return [whole.fixes, whole.trajectory ?? whole.fixes].some((fixes) =>
      matchProbes(timeMs.length, (index) => {
        const position = interpolatePosition(fixes, offsetMs + timeMs[index]);
        const point = { latitudeDeg: latitudeDeg[index], longitudeDeg: longitudeDeg[index] };
        return position !== null && measureDistanceM(position, point) <= MAX_POSITION_DIFFERENCE_M;
      }),
    );
  }
  return PUBLIC_CHANNELS.every((channel) => {
    const [interpolatePart, interpolateWhole] = [part, whole].map((log) => createChannelInterpolator(log, channel));
    return matchProbes(part.timeMs.length, (index) => {
      const [value, otherValue] = [
        interpolatePart(part.timeMs[index]),
        interpolateWhole(offsetMs + part.timeMs[index]),
      ];
      return value === otherValue || Math.abs((value ?? NaN) - (otherValue ?? NaN)) <= MAX_ROUNDING_DIFFERENCE;
    });
  });
}
