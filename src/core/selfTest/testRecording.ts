import { createSrtReader } from '../formats/srt/srtReader';
import { createRecorder, type ActiveRecording, type RecorderDependencies } from '../recording/recorder';
import { buildUnindexedSession } from '../recording/session';
import { readWholeFile } from '../runtime/fileStore';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { TelemetryLog } from '../telemetry/telemetryLog';

const DIRECTORY = 'self-test-recording';

export interface TestRecording {
  /** The monotonic time of recording time 0. */
  originMs: number;
  getSizeBytes: () => number;
  /** Stops the recording, and parses its file. */
  readLog: () => Promise<TelemetryLog>;
  /** Stops the recording, and deletes its files. */
  dispose: Unsubscribe;
}

type TestRecorderDependencies = Omit<RecorderDependencies, 'sessionStore' | 'indexSession' | 'getVehicleId'>;

/**
 * Returns a function that starts a recording, and throws a RecordingError. It runs a second instance of the recorder
 * outside the sessions' directory, so that even a kill leaves no session.
 */
export function createTestRecorder(dependencies: TestRecorderDependencies): () => TestRecording {
  const { fileStore } = dependencies;
  const resolvePath = (filePath: string): string => `${DIRECTORY}/${filePath}`;
  const deleteFiles = (): void => fileStore.deletePath(DIRECTORY);
  let recording: ActiveRecording;
  const recorder = createRecorder({
    ...dependencies,
    fileStore: {
      ...fileStore,
      openWriter: (filePath) => fileStore.openWriter(resolvePath(filePath)),
      syncFileAsync: (filePath) => fileStore.syncFileAsync(resolvePath(filePath)),
      // Free space has a check of its own.
      getFreeBytes: () => null,
    },
    sessionStore: {
      openSession: buildUnindexedSession,
      openSessionIds: new Set(),
      writeDocument() {},
      closeSession() {},
      removeSession: deleteFiles,
    },
    indexSession: () => Promise.resolve(recording),
    getVehicleId: () => '',
  });
  recorder.addHook((activeRecording) => void (recording = activeRecording));

  return () => {
    recorder.startRecording();
    const filePath = resolvePath(recording.session.filePath);
    return {
      originMs: recording.originMs,
      getSizeBytes: () => fileStore.getFileSize(filePath) ?? 0,
      async readLog() {
        await recorder.stopRecording();
        const reader = createSrtReader();
        reader.pushChunk(readWholeFile(fileStore, filePath));
        return reader.finishLog();
      },
      dispose: combineSubscriptions(recorder.dispose, deleteFiles),
    };
  };
}
