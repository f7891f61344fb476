import { runInSteps } from '../../src/core/runtime/computation';
import { NO_LAP_EDITS } from '../../src/core/telemetry/lapEdits';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { applyTiming, deriveLaps } from '../../src/core/timing/deriveLaps';
import { findOrDetectTrack } from '../../src/core/timing/tracks/findOrDetectTrack';
import type { Track, TrackDraft } from '../../src/core/timing/tracks/track';
import { estimateLog } from '../../src/core/trajectory/estimateLog';
import { NODE_CLOCK, readTelemetryFile } from './readTelemetryFile';

export interface Session {
  filePath: string;
  /** `laps` and `gate` are the derived ones. */
  log: EstimatedLog;
  track: TrackDraft | null;
}

/** Reads a file as the app imports it on a phone whose saved tracks are `tracks`. */
export async function readSession(filePath: string, tracks: readonly Track[] = []): Promise<Session> {
  const log = await runInSteps(estimateLog(await readTelemetryFile(filePath)), NODE_CLOCK);
  const detection = await runInSteps(findOrDetectTrack(log, tracks), NODE_CLOCK);
  const track = detection && ('draft' in detection ? detection.draft : detection.track);
  const timing = await runInSteps(deriveLaps(log, track, NO_LAP_EDITS), NODE_CLOCK);
  return { filePath, track, log: applyTiming(log, timing) };
}
