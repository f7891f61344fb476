import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { runFfmpeg } from '../../companion/video/ffmpeg';
import type { EncoderSettings } from '../../src/core/capture/ports';
import { setRepeatingTimer, type Clock } from '../../src/core/runtime/clock';
import type { EncoderOutput } from './simulatedFile';

/** Captures the current picture and gauges, and returns the function that renders them as RGBA. */
export type CaptureFrame = () => () => Uint8Array;

/** Reads RGBA frames from stdin, adds silence, and encodes at a constant bitrate. */
export function listEncoderArguments(
  settings: EncoderSettings,
  bitrateBps: number,
  keyframeIntervalS: number,
): string[] {
  const { width, height, framesPerSecond, audioBitrateBps } = settings;
  return [
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${width}x${height}`, '-framerate', framesPerSecond],
    ['-i', 'pipe:0', '-f', 'lavfi', '-i', 'anullsrc=r=48000'],
    ['-vf', 'scale=out_color_matrix=bt709:flags=area,format=yuv420p', '-colorspace', 'bt709'],
    ['-c:v', 'libx264', '-preset', 'ultrafast', '-tune', 'zerolatency', '-g', framesPerSecond * keyframeIntervalS],
    ['-b:v', bitrateBps, '-maxrate', bitrateBps, '-bufsize', bitrateBps, '-nal-hrd', 'cbr'],
    ['-c:a', 'aac', '-b:a', audioBitrateBps],
  ]
    .flat()
    .map(String);
}

/** Captures frames on `clock` and queues them, so that a slow ffmpeg changes neither their count nor their content. */
export function startFfmpegEncoder(
  { clock, settings, captureFrame }: { clock: Clock; settings: EncoderSettings; captureFrame: CaptureFrame },
  { writeBytes, reportFailure }: EncoderOutput,
): () => Promise<void> {
  const ffmpegArguments = [
    listEncoderArguments(settings, settings.fileBitrateBps, settings.fileKeyframeIntervalS),
    [
      '-shortest',
      '-f',
      'mp4',
      '-movflags',
      'frag_keyframe+delay_moov+default_base_moof',
      '-flush_packets',
      '1',
      'pipe:1',
    ],
  ].flat();
  const frames = new PassThrough({ objectMode: true });
  const startMs = clock.getMonotonicMs();
  let frameCount = 0;

  function captureDueFrames(): void {
    const dueCount = ((clock.getMonotonicMs() - startMs) * settings.framesPerSecond) / 1000;
    for (; frameCount <= dueCount; frameCount++) frames.write(captureFrame());
  }

  async function* renderFrames(): AsyncGenerator<Uint8Array> {
    for await (const renderFrame of frames as AsyncIterable<() => Uint8Array>) yield renderFrame();
  }

  const exit = runFfmpeg(ffmpegArguments, {}, async ({ stdin, stdout }) => {
    await Promise.all([pipeline(renderFrames, stdin), once(stdout.on('data', writeBytes), 'end')]);
  }).catch(reportFailure);
  const cancelTimer = setRepeatingTimer(clock, captureDueFrames, 1);
  return async () => {
    cancelTimer();
    frames.end();
    await exit;
  };
}
