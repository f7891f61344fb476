import type { SessionPatch } from '../../recording/sessionDocument';
import { sessionNameSchema } from '../../recording/sessionFiles';
import type { Clock } from '../../runtime/clock';
import { runInSteps } from '../../runtime/computation';
import type { GatePlacement } from '../../telemetry/lap';
import type { EstimatedLog } from '../../telemetry/trajectory';
import { findOrDetectTrack } from './findOrDetectTrack';
import type { Track, TrackRepository } from './track';

export const trackNameSchema = sessionNameSchema;

/** The rider's actions on a track. The indexer then derives the track's other sessions in the background. */
export interface TrackEditor {
  renameTrack: (trackId: string, name: string) => void;
  /** Moves the gate of the session's track, or saves a track with it. `noLap` changes nothing. */
  placeGate: (
    sessionId: string,
    gate: GatePlacement,
    finishGate?: GatePlacement,
  ) => Promise<'lapsChanged' | 'lapsUnchanged' | 'noLap'>;
  /** Moves the sessions of a track to another one, and deletes it. After a failure, it can be repeated. */
  mergeTrack: (trackId: string, targetTrackId: string) => Promise<void>;
}

interface TrackEditorDependencies {
  clock: Clock;
  tracks: TrackRepository;
  listSessionIds: (trackId: string) => string[];
  loadSession: (sessionId: string) => Promise<{ log: EstimatedLog; track: Track | null }>;
  editSession: (sessionId: string, patch: SessionPatch) => Promise<{ log: EstimatedLog }>;
}

const formatLapTimes = ({ laps }: EstimatedLog): string => laps.map(({ durationMs }) => durationMs).join();

export function createTrackEditor({
  clock,
  tracks,
  listSessionIds,
  loadSession,
  editSession,
}: TrackEditorDependencies): TrackEditor {
  return {
    renameTrack: (trackId, name) =>
      tracks.updateTrack(trackId, { name: trackNameSchema.parse(name), isConfirmed: true }),
    async placeGate(sessionId, gate, finishGate) {
      const gates = { gate, finishGate: finishGate ?? null, isStandingStart: false };
      const { log, track } = await loadSession(sessionId);
      const found =
        (await runInSteps(findOrDetectTrack(log, tracks.listTracks(), gates), clock)) ?? (track && { track });
      if (found === null) return 'noLap';
      const trackId = ('track' in found ? found.track : tracks.insertTrack(found.draft)).id;
      tracks.updateTrack(trackId, gates);
      const edited = await editSession(sessionId, { trackId });
      return formatLapTimes(edited.log) === formatLapTimes(log) ? 'lapsUnchanged' : 'lapsChanged';
    },
    async mergeTrack(trackId, targetTrackId) {
      for (const sessionId of listSessionIds(trackId)) await editSession(sessionId, { trackId: targetTrackId });
      tracks.deleteTrack(trackId);
    },
  };
}
