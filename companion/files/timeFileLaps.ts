import { runToCompletion } from '../../src/core/runtime/computation';
import type { Gate, GatePlacement, Lap } from '../../src/core/telemetry/lap';
import { NO_LAP_EDITS } from '../../src/core/telemetry/lapEdits';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { deriveLaps } from '../../src/core/timing/deriveLaps';
import { findRace } from '../../src/core/timing/race';
import { findOrDetectTrack } from '../../src/core/timing/tracks/findOrDetectTrack';
import { findFileGates } from '../../src/core/timing/tracks/loggerLaps';
import type { TrackGates } from '../../src/core/timing/tracks/track';
import { estimateLog } from '../../src/core/trajectory/estimateLog';
import { readTelemetryFile } from './readTelemetryFile';

export interface LapReport {
  gate: Gate | null;
  finishGate: GatePlacement | null;
  laps: readonly Lap[];
  race: ReturnType<typeof findRace>;
}

/** Null selects the file's own gate. */
function findGates(log: EstimatedLog): TrackGates | null {
  const fileGates = findFileGates(log.trajectory, log);
  if (log.gate !== null) return fileGates?.finishGate ? fileGates : null;
  const detection = runToCompletion(findOrDetectTrack(log, []));
  return detection !== null && 'draft' in detection ? detection.draft : null;
}

/** Times a file's positions, whatever laps it records. */
export async function timeFileLaps(filePath: string, givenGates?: TrackGates): Promise<LapReport> {
  const log = runToCompletion(estimateLog(await readTelemetryFile(filePath)));
  const gates = givenGates ?? findGates(log);
  const { gate, laps } = runToCompletion(deriveLaps({ ...log, laps: [] }, gates, NO_LAP_EDITS));
  return { gate, finishGate: gates?.finishGate ?? null, laps, race: findRace(laps) };
}
