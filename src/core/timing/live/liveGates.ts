import { measureDistanceM, wrapAngleDeg } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { MAX_HEADING_ERROR_DEG } from '../gates/passDetector';
import type { TrackDraft, TrackGates } from '../tracks/track';
import { snapToPath } from '../tracks/trackEdits';
import { buildCenterlinePath } from '../tracks/trackPath';

/** Detection is no more accurate than this. A larger difference comes from evidence that was not available live. */
const MAX_GATE_SHIFT_M = 100;

/**
 * Moves a detected track's line to where it was detected during the ride, so that the stored laps are those that the
 * Console and the video showed.
 */
export function adoptLiveGates(draft: TrackDraft, liveGates: TrackGates | null): TrackDraft {
  if (liveGates === null || (liveGates.finishGate === null) !== (draft.finishGate === null)) return draft;
  const moveGate = (gate: GatePlacement, liveGate: GatePlacement): GatePlacement =>
    measureDistanceM(gate, liveGate) <= MAX_GATE_SHIFT_M &&
    Math.abs(wrapAngleDeg(gate.headingDeg - liveGate.headingDeg)) <= MAX_HEADING_ERROR_DEG
      ? snapToPath(buildCenterlinePath(draft), liveGate)
      : gate;
  // A detected run is timed from its launch, so only its finish affects the times.
  return draft.finishGate !== null && liveGates.finishGate !== null
    ? { ...draft, finishGate: moveGate(draft.finishGate, liveGates.finishGate) }
    : { ...draft, gate: moveGate(draft.gate, liveGates.gate) };
}
