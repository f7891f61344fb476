import type { Computation } from '../../runtime/computation';
import { measureDistanceM } from '../../telemetry/geodesy';
import type { EstimatedLog } from '../../telemetry/trajectory';
import { timeLogLaps } from '../gates/timeLaps';
import { getPlacementAtDistance } from '../paths/lapPath';
import { buildTrackShape, isLapOfTrack, type Track, type TrackDraft, type TrackGates } from './track';
import { buildTypicalLapPath } from './trackRecognition';

/** Returns the saved track that the log was ridden on, or a new one, at `gates` if given. Null when there is none. */
export function* findOrDetectTrack(
  log: EstimatedLog,
  tracks: readonly Track[],
  gates?: TrackGates,
): Computation<{ track: Track } | { draft: TrackDraft } | null> {
  yield 0;
  const timing = timeLogLaps(
    { ...log, fixes: log.trajectory },
    {
      gate: gates?.gate,
      listNearbyTracks: (point, rangeM) => tracks.filter(({ gate }) => measureDistanceM(point, gate) <= rangeM),
    },
  );
  const path = buildTypicalLapPath(log.trajectory, log.laps) ?? buildTypicalLapPath(log.trajectory, timing?.laps ?? []);
  if (path === null) return null;
  const gate = gates?.gate ?? getPlacementAtDistance(path, 0);
  const track = tracks.find((saved) => measureDistanceM(gate, saved.gate) < path.lengthM && isLapOfTrack(path, saved));
  if (track !== undefined) return { track };
  return {
    draft: { gate, finishGate: null, ...buildTrackShape(path), sectorEnds: null, turns: null, isConfirmed: false },
  };
}
