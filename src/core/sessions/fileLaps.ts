import type { SessionDocument } from '../recording/sessionDocument';
import { getLapEndMs, type Lap } from '../telemetry/lap';
import { NO_LAP_EDITS, type LapEdits, type LapPress } from '../telemetry/lapEdits';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';
import { getTimingVersion, type Track } from '../timing/tracks/track';

/** The presses and exclusions that a file's lap records imply. */
function extractLapEdits({ laps, replacedLaps = [] }: TelemetryLog): LapEdits {
  const presses: LapPress[] = [];
  for (const lap of [...replacedLaps, ...laps.filter(({ source }) => source === 'manual')]) {
    const lastPress = presses.at(-1);
    if (lastPress?.timeMs === lap.startMs) lastPress.button = 'lap';
    else presses.push({ button: 'start', timeMs: lap.startMs });
    presses.push({ button: 'finish', timeMs: getLapEndMs(lap) });
  }
  const excludedIntervals = laps
    .filter(({ kind }) => kind === 'excluded')
    .map(({ startMs, durationMs }) => ({ startMs, durationMs }));
  return { ...NO_LAP_EDITS, presses, excludedIntervals };
}

export function getTrackVersion(track: Track | null): string {
  return track === null ? '' : getTimingVersion(track);
}

/** A recording's lap records are what the Console showed, and no input, unless it is of format 1. */
function hasFinalLaps({ origin, fileLapsVersion }: SessionDocument, track: Track | null): boolean {
  return origin === 'imported' || fileLapsVersion === getTrackVersion(track);
}

/** The log and the edits from which a session's laps are derived. */
export function selectLapInputs(
  log: EstimatedLog,
  document: SessionDocument,
  track: Track | null,
): { log: EstimatedLog; edits: LapEdits } {
  const edits = document.lapEdits ?? extractLapEdits(log);
  if (hasFinalLaps(document, track)) {
    // The edits hold the exclusions, so that the rider can reverse them.
    const laps = log.laps.map((lap): Lap => (lap.kind === 'excluded' ? { ...lap, kind: 'timed' } : lap));
    return { log: { ...log, laps }, edits };
  }
  // In format 1, selecting GPS timing marked the pressed laps as replaced.
  const timingMethod = edits.timingMethod ?? (log.replacedLaps?.length ? 'gps' : null);
  const liveLaps = log.laps.filter(({ source }) => source === 'automatic');
  return {
    log: { ...log, laps: [], liveLaps, replacedLaps: [], runningLaps: [], gate: null },
    edits: { ...edits, timingMethod },
  };
}
