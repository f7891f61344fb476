import type { FileLaps } from '../../formats/srt/srtLapRewriter';
import type { Lap } from '../../telemetry/lap';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { fitGate } from '../gates/fitGate';
import { buildLapPath, getPlacementAtDistance, type LapPath } from '../paths/lapPath';
import { getFileLaps, isManualLap } from './lapRevision';

const MIN_LENGTH_FRACTION = 0.9;

/**
 * Keeps another logger's lap times, because its export can begin and end exactly on its own line. Puts the gate where
 * those laps start, and marks the short laps that a false trigger leaves.
 */
export function adoptLoggerLaps(log: TelemetryLog, typicalPath: LapPath): FileLaps {
  const isShort = (lap: Lap): boolean =>
    (buildLapPath(log.fixes, lap)?.lengthM ?? 0) < MIN_LENGTH_FRACTION * typicalPath.lengthM;
  return {
    ...getFileLaps(log),
    gate: log.gate ?? fitGate(getPlacementAtDistance(typicalPath, 0), []),
    laps: log.laps.map((lap) =>
      lap.kind === 'timed' && !isManualLap(lap) && isShort(lap) ? { ...lap, kind: 'partial' } : lap,
    ),
  };
}
