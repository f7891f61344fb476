import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import { runFfmpeg, type FfmpegPipes } from '../../companion/video/ffmpeg';
import type { ConnectionEvent } from '../../src/core/broadcast/ports';
import type { EncoderSettings } from '../../src/core/capture/ports';
import { getErrorMessage } from '../../src/core/runtime/errors';
import type { Unsubscribe } from '../../src/core/runtime/subscription';
import { listEncoderArguments } from './ffmpegEncoder';

/** ffmpeg's RTMP client prints this after any DNS, TCP or TLS failure. */
const UNREACHABLE_PATTERN = /Cannot open connection/;

function listArguments(settings: EncoderSettings, url: string): string[] {
  return [
    ['-progress', 'pipe:1', '-stats_period', 1],
    listEncoderArguments(settings, settings.videoBitrateBps, settings.keyframeIntervalS),
    url.startsWith('rtmps:') ? ['-tls_verify', 1] : [],
    // A small socket buffer lets a stalled server show as a backlog of frames.
    ['-send_buffer_size', 65_536, '-f', 'flv', '-flvflags', 'no_duration_filesize', url],
  ]
    .flat()
    .map(String);
}

/** Publishes `renderFrame`'s RGBA frames in real time. ffmpeg cannot change its bitrate until the next connection. */
export function openFfmpegConnection(
  { settings, url, renderFrame }: { settings: EncoderSettings; url: string; renderFrame: () => Uint8Array },
  listener: (event: ConnectionEvent) => void,
): Unsubscribe {
  const abortController = new AbortController();
  const { signal } = abortController;
  // ffmpeg derives timestamps from the frame count, so each frame is due at an absolute time.
  let nextFrameMs = performance.now();
  let previousReport: { timeMs: number; byteCount: number } | null = null;

  async function* generateFrames(): AsyncGenerator<Uint8Array> {
    for (; ; nextFrameMs += 1000 / settings.framesPerSecond) {
      await setTimeout(Math.max(0, nextFrameMs - performance.now()), undefined, { signal });
      yield renderFrame();
    }
  }

  function handleProgressLine(line: string): void {
    const [name, value] = line.split('=');
    if (name !== 'total_size' || signal.aborted) return;
    const previous = previousReport;
    const report = (previousReport = { timeMs: performance.now(), byteCount: Number(value) });
    if (previous === null) return listener({ kind: 'published' });
    listener({
      kind: 'statistics',
      bufferSeconds: Math.max(0, report.timeMs - nextFrameMs) / 1000,
      sentBitrateBps: ((report.byteCount - previous.byteCount) * 8000) / (report.timeMs - previous.timeMs),
    });
  }

  async function transferData({ stdin, stdout }: FfmpegPipes): Promise<void> {
    createInterface(stdout).on('line', handleProgressLine);
    // A broken pipe means that ffmpeg has exited. Its stderr has the cause.
    await pipeline(generateFrames, stdin).catch(() => undefined);
  }

  runFfmpeg(listArguments(settings, url), { signal }, transferData).catch((error: unknown) => {
    if (signal.aborted) return;
    const detail = getErrorMessage(error);
    const connectFailure = UNREACHABLE_PATTERN.test(detail) ? 'unreachable' : 'refused';
    listener({ kind: 'failed', failure: previousReport === null ? connectFailure : 'dropped', detail });
  });
  return () => abortController.abort();
}
