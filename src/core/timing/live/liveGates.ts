import { isWholeLap, type GatePlacement } from '../../telemetry/lap';
import { RAD_PER_DEG } from '../../telemetry/units';
import { createGateLine } from '../gates/gateLine';
import type { LapTracker } from '../gates/lapTracker';
import { MAX_HEADING_ERROR_DEG } from '../gates/passDetector';
import type { LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';
import { hasFewWholeLaps } from '../tracks/findOrDetectTrack';
import type { TrackDraft, TrackGates } from '../tracks/track';
import { snapToPath } from '../tracks/trackEdits';
import { buildCenterlinePath } from '../tracks/trackPath';

const MIN_HEADING_COSINE = Math.cos(MAX_HEADING_ERROR_DEG * RAD_PER_DEG);

/** The gates that a new track adopts. Null without a whole lap, or when GPS gaps cost most of them. */
export function selectLiveGates({ getGates, getTiming }: LapTracker): TrackGates | null {
  const laps = getTiming()?.laps.filter((lap) => isWholeLap(lap) || lap.kind === 'gpsGap') ?? [];
  return hasFewWholeLaps(laps) ? null : getGates();
}

/** The point at which `path` crosses the gate's line. Null when `path` does not go through the gate. */
function findCrossing(path: LapPath, gate: GatePlacement): GatePlacement | null {
  if (!(locatePlacement(path, gate).offsetM <= MAX_LINE_OFFSET_M)) return null;
  const nearest = snapToPath(path, gate);
  const cosine = Math.cos((nearest.headingDeg - gate.headingDeg) * RAD_PER_DEG);
  return snapToPath(path, nearest, -createGateLine(gate).getAlongM(nearest) / Math.max(MIN_HEADING_COSINE, cosine));
}

/**
 * Moves a detected track's line to where it was detected during the ride, so that the stored laps are those that the
 * Console and the video showed.
 */
export function adoptLiveGates(draft: TrackDraft, liveGates: TrackGates | null): TrackDraft {
  if (liveGates === null || (liveGates.finishGate === null) !== (draft.finishGate === null)) return draft;
  const crossing = findCrossing(buildCenterlinePath(draft), liveGates.finishGate ?? liveGates.gate);
  if (crossing === null) return draft;
  // A detected run is timed from its launch, so only its finish affects the times.
  return draft.finishGate === null ? { ...draft, gate: crossing } : { ...draft, finishGate: crossing };
}
