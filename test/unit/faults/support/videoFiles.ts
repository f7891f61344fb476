import { expect } from 'vitest';

import { createFileRecorder, createTimestampEncoder, FRAME_INTERVAL_MS } from '../../../../dev/broadcast/simulatedFile';
import { readFrameTimesMs } from '../../../support/videoFrames';

const MAX_LOST_MS = 3000;

/** The encoder writes through the process's failing storage. `scenario.videoFiles` gets the time that each file ran. */
export function createProcessPublisher({ simulator, videoFiles }, appProcess, fileStore) {
  const { clock, broadcast } = simulator;
  const { port, environment } = broadcast.publisher;
  const recordFile = createFileRecorder({ ...environment, fileStore }, createTimestampEncoder(clock));
  return {
    ...port,
    recordFile(filePath, listener) {
      const startMs = clock.getMonotonicMs();
      const closeFile = recordFile(filePath, listener);
      return () => {
        const endMs = appProcess.killedAtMs ?? clock.getMonotonicMs();
        videoFiles.set(filePath, { durationMs: endMs - startMs });
        return closeFile();
      };
    },
  };
}

/** Every part is playable, each frame is at its own time, and at most MAX_LOST_MS are missing at its end. */
export async function assertVideosAreKept({ simulator, appProcess, recordings, videoFiles }) {
  for (const [sessionId, { originMs, isVideoDeleted }] of recordings) {
    const parts = await appProcess.services.videoLibrary.loadParts(sessionId);
    for (const { filePath, startMs } of parts) {
      const timesMs = readFrameTimesMs(simulator.platform, filePath);
      expect(timesMs).toEqual(timesMs.map((_, index) => originMs + startMs + index * FRAME_INTERVAL_MS));
    }
    for (const [filePath, { durationMs }] of videoFiles) {
      if (isVideoDeleted || !filePath.includes(`/${sessionId}/`)) continue;
      const { startMs = 0, endMs = 0 } = parts.find((part) => part.filePath === filePath) ?? {};
      expect(durationMs - (endMs - startMs), `lostMs of ${filePath}`).toBeLessThanOrEqual(MAX_LOST_MS);
    }
  }
}
