import type { SessionRepository } from '../../recording/session';
import { sessionNameSchema } from '../../recording/sessionFiles';
import type { Logger } from '../../runtime/logger';
import { createTaskQueue } from '../../runtime/taskQueue';
import type { GatePlacement } from '../../telemetry/lap';
import type { TrackRepository } from './track';
import type { SessionTiming } from './sessionTiming';

export const trackNameSchema = sessionNameSchema;

type ReportProgress = (fraction: number) => void;

/** The rider's actions on a saved track. */
export interface TrackEditor {
  renameTrack: (trackId: string, name: string) => void;
  /** Saves the gate and retimes the track's sessions. Rejects when one failed; that one stays in the queue. */
  moveGate: (trackId: string, gate: GatePlacement, onProgress?: ReportProgress) => Promise<void>;
  /** Retimes the sessions that a kill or an error left in the queue. Call at launch. Never rejects. */
  resumeRetiming: () => Promise<void>;
}

interface TrackEditorDependencies {
  sessions: SessionRepository;
  tracks: TrackRepository;
  sessionTiming: SessionTiming;
  logger: Logger;
}

export function createTrackEditor({ sessions, tracks, sessionTiming, logger }: TrackEditorDependencies): TrackEditor {
  // One run at a time, so that an earlier run cannot dequeue a session that a later gate has queued again.
  const enqueueTask = createTaskQueue();

  async function retimeQueuedSessions(onProgress?: ReportProgress): Promise<void> {
    const sessionIds = tracks.listRetimingQueue();
    const failedIds: string[] = [];
    for (const [index, sessionId] of sessionIds.entries()) {
      onProgress?.(index / sessionIds.length);
      try {
        const track = tracks.findTrack(sessions.findSession(sessionId)?.trackId ?? '');
        if (track !== null) await sessionTiming.retimeSession(sessionId, track.gate);
        tracks.removeFromRetimingQueue(sessionId);
      } catch (error) {
        failedIds.push(sessionId);
        logger.error(`Retiming session ${sessionId} failed`, error);
      }
    }
    if (failedIds.length > 0) throw new Error(`Sessions ${failedIds.join(', ')} were not retimed`);
  }

  return {
    renameTrack: (trackId, name) => tracks.renameTrack(trackId, trackNameSchema.parse(name)),
    moveGate: (trackId, gate, onProgress) =>
      enqueueTask('retiming', () => {
        tracks.updateGate(trackId, gate);
        return retimeQueuedSessions(onProgress);
      }),
    resumeRetiming: () =>
      enqueueTask('retiming', () => retimeQueuedSessions()).catch((error: unknown) =>
        logger.error('Resuming the retiming queue failed', error),
      ),
  };
}
