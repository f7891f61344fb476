import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { FixFeed } from '../gnss/fixFeed';
import type { Clock } from '../runtime/clock';
import type { ReportProgress } from '../runtime/computation';
import { getErrorMessage } from '../runtime/errors';
import type { FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import type { ReadonlyStore, ReferenceCounter } from '../runtime/store';
import { createEmitter, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { Lap, RunningLap } from '../telemetry/lap';
import { NO_LAP_EDITS } from '../telemetry/lapEdits';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS, type GnssFix } from '../telemetry/sample';
import type { Sample, Sampler } from '../telemetry/sampler';
import { createBlockSequencer, type BlockSequencer } from './blockSequencer';
import { FIX_LOG_HEADER, formatFixRow } from './fixLog';
import { assertFreeSpace, MIN_FREE_BYTES_TO_START, RecordingError } from './freeSpace';
import { openRecordingFiles, type RecordingFiles } from './recordingFiles';
import type { Session } from './session';
import { buildSessionDocument, buildSessionId, type SessionDocument, type SessionPatch } from './sessionDocument';
import { RECORDING_FILE_NAME } from './sessionFiles';
import type { SessionStore } from './sessionStore';

/** Ending here leaves space for the session's document and row. */
const MIN_FREE_BYTES_TO_CONTINUE = 1_000_000;
const FREE_SPACE_CHECK_INTERVAL_MS = 10_000;
/** Bounds the loss from a kill. */
const FLUSH_INTERVAL_MS = 500;
/** Bounds the loss from a power failure. */
const SYNC_INTERVAL_MS = 3000;

export interface ActiveRecording {
  /** As it was at REC. */
  session: Session;
  /** The monotonic time of recording time 0. */
  originMs: number;
  startEpochMs: number;
  /** Saves fields of the session's document. A failure is logged, and retried at each flush. */
  updateDocument: (patch: SessionPatch) => void;
}

interface RecorderState {
  recording: ActiveRecording | null;
  flashCount: number;
}

/** Starts work that accompanies a recording, and returns the function that ends it. */
type RecordingHook = (recording: ActiveRecording) => Unsubscribe | void;

/** Laps on the monotonic clock. */
interface LapFeed {
  store: ReadonlyStore<{ runningLap: RunningLap | null }>;
  onLapClosed: Subscribe<Lap>;
}

export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  /** Does nothing while recording. Throws a RecordingError. */
  startRecording: () => void;
  /** Ends the recording immediately, and resolves once it is indexed. Null when nothing was being recorded. */
  stopRecording: (onProgress?: ReportProgress) => Promise<Session | null>;
  /** Logs a sync flash whose onset is now. */
  markFlash: () => void;
  /** A hook's exception is logged and does not affect the recording. */
  addHook: (hook: RecordingHook) => void;
  /** Fires when a full disk or a write error has ended a recording, before its hooks end. */
  onFailure: Subscribe<Session>;
  dispose: Unsubscribe;
}

export interface RecorderDependencies {
  clock: Clock;
  createId: () => string;
  fileStore: FileStore;
  sampler: Sampler;
  fixFeed: Pick<FixFeed, 'onFix' | 'onReplacedFix'>;
  sensorReferences: ReferenceCounter;
  lapFeed: LapFeed;
  sessionStore: Pick<
    SessionStore,
    'openSession' | 'openSessionIds' | 'writeDocument' | 'closeSession' | 'removeSession'
  >;
  indexSession: (sessionId: string, onProgress?: ReportProgress) => Promise<{ session: Session }>;
  getVehicleId: () => string;
  logger: Logger;
}

interface OpenRecording extends Omit<ActiveRecording, 'updateDocument'> {
  document: SessionDocument;
  isDocumentSaved: boolean;
  files: RecordingFiles;
  sequencer: BlockSequencer;
  fixText: string;
  subscriptions: Unsubscribe[];
  lastFlushMs: number;
  lastSyncMs: number;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { clock, fileStore, sampler, fixFeed, sensorReferences, lapFeed, sessionStore, logger } = dependencies;
  const store = createStore<RecorderState>(() => ({ recording: null, flashCount: 0 }));
  const failures = createEmitter<Session>();
  const hooks: RecordingHook[] = [];
  let openRecording: OpenRecording | null = null;
  let latestFix: GnssFix | null = null;

  function logFix(fix: GnssFix, isUsed: boolean): void {
    if (openRecording !== null) openRecording.fixText += formatFixRow(fix, openRecording.originMs, isUsed);
  }
  fixFeed.onFix((fix) => logFix((latestFix = fix), true));
  fixFeed.onReplacedFix((fix) => logFix(fix, false));

  function createFiles(originMs: number): OpenRecording {
    const start = { startEpochMs: Math.floor(clock.getEpochMs()), utcOffsetMin: clock.getUtcOffsetMin() };
    const id = buildSessionId(start, dependencies.createId());
    const document = {
      ...buildSessionDocument(id, start, RECORDING_FILE_NAME),
      vehicleId: dependencies.getVehicleId(),
      lapEdits: NO_LAP_EDITS,
    };
    try {
      return {
        document,
        isDocumentSaved: true,
        session: sessionStore.openSession(document),
        originMs,
        startEpochMs: start.startEpochMs,
        files: openRecordingFiles(fileStore, logger, id),
        sequencer: createBlockSequencer(originMs, start),
        fixText: FIX_LOG_HEADER,
        subscriptions: [],
        lastFlushMs: originMs,
        lastSyncMs: originMs,
      };
    } catch (error) {
      runIsolated(logger, `Removing session ${id}`, () => sessionStore.removeSession(id));
      throw new RecordingError('fileNotCreated', `Creating session ${id} failed: ${getErrorMessage(error)}`);
    }
  }

  function saveDocument(recording: OpenRecording): void {
    const { document } = recording;
    recording.isDocumentSaved = runIsolated(logger, `Saving session ${document.id}`, () =>
      sessionStore.writeDocument(document),
    );
  }

  function updateDocument(recording: OpenRecording, patch: SessionPatch): void {
    const document = { ...recording.document, ...patch };
    if (shallow(document, recording.document)) return;
    recording.document = document;
    saveDocument(recording);
  }

  /** Returns false after a write error. */
  function flushTexts(recording: OpenRecording): boolean {
    if (!recording.isDocumentSaved) saveDocument(recording);
    const { fixText } = recording;
    recording.fixText = '';
    return recording.files.appendBytes(recording.sequencer.takeBytes(), new TextEncoder().encode(fixText));
  }

  function handleSample(recording: OpenRecording, sample: Sample): void {
    recording.sequencer.pushSample(sample, lapFeed.store.getState().runningLap);
    // After a stall, many ticks arrive together: flush at the last of them, and at each space check before it.
    const isSpaceCheckDue = (sample.timeMs - recording.originMs) % FREE_SPACE_CHECK_INTERVAL_MS === 0;
    const isFlushDue =
      sample.timeMs - recording.lastFlushMs >= FLUSH_INTERVAL_MS &&
      clock.getMonotonicMs() - sample.timeMs < SAMPLE_INTERVAL_MS;
    if (sample.timeMs === recording.originMs || !(isFlushDue || isSpaceCheckDue)) return;
    if (isFlushDue) recording.lastFlushMs = sample.timeMs;
    const isIntact = flushTexts(recording);
    const isDiskFull = isSpaceCheckDue && (fileStore.getFreeBytes() ?? Infinity) < MIN_FREE_BYTES_TO_CONTINUE;
    if (!isIntact || isDiskFull) {
      void endRecording(recording, sample.timeMs, 'failed');
    } else if (isFlushDue && sample.timeMs - recording.lastSyncMs >= SYNC_INTERVAL_MS) {
      recording.lastSyncMs = sample.timeMs;
      void recording.files.syncFiles();
    }
  }

  async function endRecording(
    recording: OpenRecording,
    stopMs: number,
    requestedState: 'finished' | 'failed',
    onProgress?: ReportProgress,
  ): Promise<Session> {
    const { session, files } = recording;
    openRecording = null;
    const durationMs = recording.sequencer.finishBlocks(stopMs);
    const isIntact = flushTexts(recording);
    files.closeFiles();
    const state = isIntact ? requestedState : 'failed';
    if (state === 'failed') failures.emit(session);
    for (const release of recording.subscriptions.reverse()) {
      runIsolated(logger, `Closing session ${session.id}`, release);
    }
    store.setState({ recording: null, flashCount: 0 });
    logger.info(`Session ${session.id} ended with state=${state}, durationMs=${durationMs}`);
    await files.syncFiles();
    updateDocument(recording, { state, expectedDurationMs: isIntact ? durationMs : null });
    sessionStore.closeSession(session.id);
    try {
      return (await dependencies.indexSession(session.id, onProgress)).session;
    } catch (error) {
      logger.error(`Indexing session ${session.id} failed; the next launch repeats it`, error);
      return session;
    }
  }

  function startRecording(): void {
    // A due tick can itself start an automatic recording.
    const originMs = sampler.emitDueTicks();
    if (openRecording !== null) return;
    assertFreeSpace(fileStore, MIN_FREE_BYTES_TO_START);
    const recording = createFiles(originMs);
    const { session, startEpochMs, subscriptions } = recording;
    openRecording = recording;
    if (latestFix !== null && originMs - latestFix.timeMs <= MAX_FIX_GAP_MS) logFix(latestFix, true);
    subscriptions.push(
      sensorReferences.acquire(),
      sampler.onSample((sample) => handleSample(recording, sample)),
      lapFeed.onLapClosed(recording.sequencer.pushLap),
    );
    sampler.alignTicks(originMs);
    const activeRecording: ActiveRecording = {
      session,
      originMs,
      startEpochMs,
      updateDocument: (patch) => sessionStore.openSessionIds.has(session.id) && updateDocument(recording, patch),
    };
    for (const startHook of hooks) {
      runIsolated(logger, `Starting a hook of session ${session.id}`, () => {
        const stopHook = startHook(activeRecording);
        if (stopHook) subscriptions.push(stopHook);
      });
    }
    sampler.emitDueTicks();
    store.setState({ recording: activeRecording, flashCount: 0 });
    logger.info(`Session ${session.id} started`);
  }

  async function stopRecording(onProgress?: ReportProgress): Promise<Session | null> {
    const stopMs = sampler.emitDueTicks();
    return openRecording === null ? null : endRecording(openRecording, stopMs, 'finished', onProgress);
  }

  return {
    store,
    startRecording,
    stopRecording,
    markFlash() {
      const onsetMs = sampler.emitDueTicks();
      if (openRecording === null) return;
      openRecording.sequencer.pushFlash(onsetMs);
      store.setState(({ flashCount }) => ({ flashCount: flashCount + 1 }));
    },
    addHook: (hook) => hooks.push(hook),
    onFailure: failures.subscribe,
    dispose: () => void stopRecording(),
  };
}
