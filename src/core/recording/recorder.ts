import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import { CodedError, getErrorMessage } from '../runtime/errors';
import { writeText, type FileStore, type FileWriter } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import type { ReferenceCounter, ReadonlyStore } from '../runtime/store';
import { createEmitter, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { Lap, RunningLap } from '../telemetry/lap';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { Sample, Sampler } from '../telemetry/sampler';
import { createBlockSequencer, type BlockSequencer } from './blockSequencer';
import type { Session } from './session';
import { allocateSessionId, buildNewSession } from './sessionFiles';
import { summarizeLog, type FileSummary, type SessionIndexer } from './sessionIndexer';
import type { ReadSessionLog } from './sessionLogReader';

export const MIN_FREE_BYTES_TO_START = 50_000_000;
/** Ending here leaves room for the database to index the session. */
const MIN_FREE_BYTES_TO_CONTINUE = 1_000_000;
const FREE_SPACE_CHECK_INTERVAL_MS = 10_000;
const FLUSH_INTERVAL_MS = 500;

export class RecordingError extends CodedError<'insufficientStorage' | 'fileNotCreated'> {}

export interface ActiveRecording {
  /** As it was at REC. */
  session: Session;
  /** The monotonic time of recording time 0. */
  originMs: number;
  startEpochMs: number;
}

export interface RecorderState {
  recording: ActiveRecording | null;
  flashCount: number;
}

/** Starts work that accompanies a recording, and returns the function that ends it. */
export type RecordingHook = (recording: ActiveRecording) => Unsubscribe | void;

/** Laps on the monotonic clock. */
export interface LapFeed {
  store: ReadonlyStore<{ runningLap: RunningLap | null }>;
  onLapClosed: Subscribe<Lap>;
}

export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  /** Does nothing while recording. Throws a RecordingError. */
  startRecording: () => void;
  /** Ends the recording immediately, and resolves once it is indexed. Null when nothing was being recorded. */
  stopRecording: () => Promise<Session | null>;
  /** Logs a sync flash whose onset is now. */
  markFlash: () => void;
  /** A hook's exception is logged and does not affect the recording. */
  addHook: (hook: RecordingHook) => void;
  /** Fires when a full disk or a write error has ended a recording. */
  onFailure: Subscribe<Session>;
  dispose: Unsubscribe;
}

interface RecorderDependencies {
  clock: Clock;
  fileStore: FileStore;
  sampler: Sampler;
  sensorReferences: ReferenceCounter;
  lapFeed: LapFeed;
  sessionIndexer: SessionIndexer;
  readSessionLog: ReadSessionLog;
  getVehicleId: () => string;
  logger: Logger;
}

interface OpenRecording extends ActiveRecording {
  writer: FileWriter;
  sequencer: BlockSequencer;
  subscriptions: Unsubscribe[];
  lastFlushMs: number;
  hasWriteFailed: boolean;
}

/** Passes when the OS does not report the free space. */
export function assertFreeSpace(fileStore: FileStore, requiredBytes: number): void {
  const freeBytes = fileStore.getFreeBytes() ?? Infinity;
  if (freeBytes < requiredBytes) {
    throw new RecordingError('insufficientStorage', `freeBytes is ${freeBytes}, expected at least ${requiredBytes}`);
  }
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { clock, fileStore, sampler, sensorReferences, lapFeed, sessionIndexer, logger } = dependencies;
  const store = createStore<RecorderState>(() => ({ recording: null, flashCount: 0 }));
  const failures = createEmitter<Session>();
  const hooks: RecordingHook[] = [];
  let openRecording: OpenRecording | null = null;

  function createFile(originMs: number): OpenRecording {
    const start = { startEpochMs: Math.floor(clock.getEpochMs()), utcOffsetMin: clock.getUtcOffsetMin() };
    const session = {
      ...buildNewSession(allocateSessionId(fileStore, start), start),
      vehicleId: dependencies.getVehicleId(),
    };
    try {
      sessionIndexer.openSession(session);
      return {
        session,
        originMs,
        startEpochMs: start.startEpochMs,
        writer: fileStore.openWriter(session.filePath),
        sequencer: createBlockSequencer(originMs, start),
        subscriptions: [],
        lastFlushMs: originMs,
        hasWriteFailed: false,
      };
    } catch (error) {
      runIsolated(logger, `Removing session ${session.id}`, () => sessionIndexer.removeSession(session.id));
      throw new RecordingError('fileNotCreated', `Creating ${session.filePath} failed: ${getErrorMessage(error)}`);
    }
  }

  /** Nothing is written after a failed write, so a cut block can only be the file's last. */
  function flushBlocks(recording: OpenRecording): void {
    try {
      if (!recording.hasWriteFailed) writeText(recording.writer, recording.sequencer.takeText());
    } catch (error) {
      recording.hasWriteFailed = true;
      logger.error(`Writing session ${recording.session.id} failed`, error);
    }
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
    flushBlocks(recording);
    const isDiskFull = isSpaceCheckDue && (fileStore.getFreeBytes() ?? Infinity) < MIN_FREE_BYTES_TO_CONTINUE;
    if (recording.hasWriteFailed || isDiskFull) void endRecording(recording, sample.timeMs, 'failed');
  }

  async function endRecording(
    recording: OpenRecording,
    stopMs: number,
    requestedState: 'finished' | 'failed',
  ): Promise<Session> {
    const { session } = recording;
    openRecording = null;
    let summary: FileSummary = recording.sequencer.finishBlocks(stopMs);
    flushBlocks(recording);
    for (const release of [recording.writer.close, ...recording.subscriptions.reverse()]) {
      runIsolated(logger, `Closing session ${session.id}`, release);
    }
    store.setState({ recording: null, flashCount: 0 });
    const state = recording.hasWriteFailed ? 'failed' : requestedState;
    logger.info(`Session ${session.id} ended with state=${state}, durationMs=${summary.durationMs}`);
    if (state === 'failed') failures.emit(session);
    try {
      if (recording.hasWriteFailed) summary = summarizeLog(await dependencies.readSessionLog(session.filePath));
      await sessionIndexer.closeSession(session, summary, state);
    } catch (error) {
      logger.error(`Indexing session ${session.id} failed; the next launch recovers it`, error);
    }
    return session;
  }

  function startRecording(): void {
    // A due tick can itself start an automatic recording.
    const originMs = sampler.emitDueTicks();
    if (openRecording !== null) return;
    assertFreeSpace(fileStore, MIN_FREE_BYTES_TO_START);
    const recording = createFile(originMs);
    const { session, startEpochMs, subscriptions } = recording;
    openRecording = recording;
    subscriptions.push(
      sensorReferences.acquire(),
      sampler.onSample((sample) => handleSample(recording, sample)),
      lapFeed.onLapClosed(recording.sequencer.pushLap),
    );
    sampler.alignTicks(originMs);
    const activeRecording = { session, originMs, startEpochMs };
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

  async function stopRecording(): Promise<Session | null> {
    const stopMs = sampler.emitDueTicks();
    return openRecording === null ? null : endRecording(openRecording, stopMs, 'finished');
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
