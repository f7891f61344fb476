import { createSrtLapRewriter, type FileLaps } from '../../formats/srt/srtLapRewriter';
import { assertFreeSpace } from '../../recording/recorder';
import type { Session, SessionRepository } from '../../recording/session';
import type { SessionIndexer, SessionProcessor } from '../../recording/sessionIndexer';
import type { ReadSessionLog } from '../../recording/sessionLogReader';
import type { Clock } from '../../runtime/clock';
import { readChunks, replaceFile, writeText, type FileStore } from '../../runtime/fileStore';
import { isWholeLap, type GatePlacement } from '../../telemetry/lap';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { startsAtGate } from '../gates/gateLine';
import type { GateTiming } from '../gates/gateTimer';
import { timeLogLaps } from '../gates/timeLaps';
import type { LiveResult } from '../live/automaticTiming';
import { getPlacementAtDistance } from '../paths/lapPath';
import type { TrackRepository } from './track';
import { buildTypicalLapPath, findOrInsertTrack } from './trackRecognition';
import {
  applyGateTiming,
  getFileLaps,
  isManualLap,
  replaceManualLaps,
  restoreManualLaps,
  setLapExclusion,
} from './lapRevision';
import { adoptLoggerLaps } from './loggerLaps';

/** A rewrite's temporary file leaves this much for a recording in progress. */
const RESERVED_BYTES = 5_000_000;

/** Changes the laps of stored sessions: first in the file, then in the database. */
export interface SessionTiming {
  /** Writes a closed file's final automatic laps and gate, and links the session to its track. */
  processSession: SessionProcessor;
  /** Leaves manual laps as they are. */
  retimeSession: (sessionId: string, gate: GatePlacement) => Promise<void>;
  /** Sets the manual laps aside. Resolves to false, and changes nothing, when the positions hold no lap. */
  timeFromPositions: (sessionId: string, gate?: GatePlacement) => Promise<boolean>;
  restoreManualLaps: (sessionId: string) => Promise<void>;
  setLapExclusion: (sessionId: string, lapIndex: number, isExcluded: boolean) => Promise<void>;
}

interface SessionTimingDependencies {
  clock: Clock;
  fileStore: FileStore;
  sessions: SessionRepository;
  tracks: TrackRepository;
  sessionIndexer: SessionIndexer;
  readSessionLog: ReadSessionLog;
  takeLiveResult: (sessionId: string) => LiveResult | undefined;
}

export function createSessionTiming(dependencies: SessionTimingDependencies): SessionTiming {
  const { clock, fileStore, sessions, tracks, sessionIndexer, readSessionLog } = dependencies;

  async function storeLaps({ id, filePath }: Session, log: TelemetryLog, fileLaps: FileLaps): Promise<void> {
    assertFreeSpace(fileStore, (fileStore.getFileSize(filePath) ?? 0) + RESERVED_BYTES);
    await replaceFile(fileStore, filePath, async (writer) => {
      const rewriter = createSrtLapRewriter(log.timeMs, fileLaps, (text) => writeText(writer, text));
      await readChunks(fileStore.openReader(filePath), clock, rewriter.pushChunk);
      rewriter.finishRewrite();
    });
    sessions.replaceLaps(id, fileLaps.laps, { fileSizeBytes: fileStore.getFileSize(filePath) ?? 0 });
  }

  function linkTrack(session: Session, log: TelemetryLog, { gate, laps }: Pick<FileLaps, 'gate' | 'laps'>): void {
    const path = session.trackId === null ? buildTypicalLapPath(log.fixes, laps) : null;
    if (path !== null)
      sessions.updateSession(session.id, { trackId: findOrInsertTrack(tracks, path, gate ?? undefined).id });
  }

  function timeSession({ trackId }: Session, log: TelemetryLog, gate?: GatePlacement): GateTiming | null {
    const trackGate = trackId === null ? undefined : tracks.findTrack(trackId)?.gate;
    return timeLogLaps(log, { gate: gate ?? trackGate, listNearbyTracks: tracks.listNearbyTracks });
  }

  /** A killed recording has its live laps but no gate, and detection on the file's fewer fixes can choose another. */
  function recoverTiming(session: Session, log: TelemetryLog): GateTiming | null {
    const timing = timeSession(session, log);
    const livePath = buildTypicalLapPath(
      log.fixes,
      log.laps.filter((lap) => !isManualLap(lap) && isWholeLap(lap)).slice(-1),
    );
    if (livePath === null || (timing !== null && startsAtGate(livePath, timing.gate))) return timing;
    return timeSession(session, log, getPlacementAtDistance(livePath, 0));
  }

  async function processSession(session: Session): Promise<void> {
    // Live timing saw every fix, and the file has at most ten a second.
    const liveResult = dependencies.takeLiveResult(session.id);
    if (liveResult?.timing === null) return;
    const log = await readSessionLog(session.filePath);
    const hasAutomaticLaps = !log.laps.every(isManualLap);
    if (hasAutomaticLaps && session.origin === 'imported') {
      const fileLaps = adoptLoggerLaps(log);
      if (fileLaps === null) return;
      await storeLaps(session, log, { ...getFileLaps(log), ...fileLaps });
      return linkTrack(session, log, fileLaps);
    }
    const isFinal = log.gate !== null && session.origin === 'recorded';
    // At launch, a resumed retiming can change the file after recovery has read it.
    if (isFinal) sessions.replaceLaps(session.id, log.laps);
    if (isFinal && hasAutomaticLaps) return linkTrack(session, log, log);
    const timing = liveResult?.timing ?? recoverTiming(session, log);
    if (timing === null) return;
    if (!isFinal) await storeLaps(session, log, applyGateTiming(getFileLaps(log), timing, liveResult?.manualStartMs));
    linkTrack(session, log, timing);
  }

  /** `reviseLaps` returns null to leave the session as it is. */
  function changeLaps(
    sessionId: string,
    reviseLaps: (log: TelemetryLog, session: Session) => FileLaps | null,
  ): Promise<void> {
    return sessionIndexer.changeSessionFile(sessionId, async (session) => {
      const log = await readSessionLog(session.filePath);
      const fileLaps = reviseLaps(log, session);
      if (fileLaps === null) return;
      await storeLaps(session, log, fileLaps);
      linkTrack(session, log, fileLaps);
    });
  }

  return {
    processSession,
    retimeSession: (sessionId, gate) =>
      changeLaps(sessionId, (log, session) => {
        const timing = timeSession(session, log, gate);
        // An export of a single lap has no whole lap at any other gate.
        const isLost = session.origin === 'imported' && !timing?.laps.some(isWholeLap);
        return timing === null || isLost ? null : applyGateTiming(getFileLaps(log), timing);
      }),
    async timeFromPositions(sessionId, gate) {
      let hasLaps = false;
      await changeLaps(sessionId, (log, session) => {
        const timing = timeSession(session, log, gate);
        if (timing === null || timing.laps.length === 0) return null;
        hasLaps = true;
        return replaceManualLaps(getFileLaps(log), timing);
      });
      return hasLaps;
    },
    restoreManualLaps: (sessionId) => changeLaps(sessionId, (log) => restoreManualLaps(getFileLaps(log))),
    setLapExclusion: (sessionId, lapIndex, isExcluded) =>
      changeLaps(sessionId, (log) => setLapExclusion(getFileLaps(log), lapIndex, isExcluded)),
  };
}
