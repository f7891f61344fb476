import { Option } from 'commander';

import type { Broadcaster } from '../../src/core/broadcast/broadcaster';
import type { StreamDestination } from '../../src/core/broadcast/ports';
import { streamFieldsSchema } from '../../src/core/broadcast/streamFields';
import { RESOLUTIONS, type Resolution } from '../../src/core/capture/captureSettings';
import type { Services } from '../../src/services/createServices';
import { ERROR_TEXTS } from '../../src/ui/broadcast/broadcastText';
import { VIDEO_ERROR_TEXTS } from '../../src/ui/video/videoText';
import type { SimulateExtension } from '../simulate/extension';

export interface StreamOptions {
  /** Not parsed by commander, whose error message would quote the key. */
  stream?: string;
  video?: boolean;
  resolution?: Resolution;
}

function parseDestination(url: string): StreamDestination {
  const { data } = streamFieldsSchema.safeParse({ ingestUrl: url, streamKey: '', watchLink: '' });
  if (data === undefined) throw new Error('--stream: expected rtmp://HOST/APP/KEY or rtmps://HOST/APP/KEY');
  return data;
}

function assertNoError({ store }: Broadcaster): void {
  const { error } = store.getState();
  if (error !== null) throw new Error(`--stream: ${ERROR_TEXTS[error].title}`);
}

/** Prints each status until an error, and resolves at the first `live` or `error`. */
function followStatus({ store }: Broadcaster): Promise<void> {
  return new Promise((resolve) => {
    store.subscribe(({ status }, previous) => {
      if (status === previous.status || previous.status === 'error') return;
      if (status !== 'error') console.error(`Stream ${status}`);
      if (status === 'live' || status === 'error') resolve();
    });
  });
}

/** Returns a function that waits for the recording's video, prints its paths, and throws if it has failed. */
function followVideo({ recorder, videoRecorder, videoLibrary }: Services): () => Promise<void> {
  let sessionId = '';
  let errorText: string | undefined;
  recorder.store.subscribe(({ recording }) => (sessionId = recording?.session.id ?? sessionId));
  videoRecorder.store.subscribe(({ error }) => error !== null && (errorText = VIDEO_ERROR_TEXTS[error]));
  return async () => {
    for (const filePath of await videoLibrary.listVideoPaths(sessionId)) console.error(`Video ${filePath}`);
    if (errorText !== undefined) throw new Error(`--video: ${errorText}`);
  };
}

let waitForVideo: (() => Promise<void>) | undefined;

export const streamExtension: SimulateExtension<StreamOptions> = {
  commandOptions: [
    new Option('--stream <rtmp://HOST/APP/KEY>', 'also publish the ride with its gauges, through ffmpeg, in real time'),
    new Option(
      '--video',
      'also record video with gauges into the session, through ffmpeg, in real time; keep it with --storage',
    ),
    new Option('--resolution <SIZE>', 'resolution of the stream and the video (default: 720p)').choices(RESOLUTIONS),
  ],
  needsRealTime: ({ stream, video = false }) => stream !== undefined || video,
  async createPorts({ stream, video }, simulator) {
    if (stream === undefined && !video) return {};
    // Loading Skia and the canvas would slow every other run.
    const { createFfmpegBroadcastPorts } = await import('./ffmpegBroadcastPorts');
    return createFfmpegBroadcastPorts(simulator);
  },
  async prepareRun({ stream, video = false, resolution }, { services }) {
    const { broadcaster, streamSettings, videoSettings } = services;
    videoSettings.updateValues({ isVideoRecorded: video });
    waitForVideo = video ? followVideo(services) : undefined;
    if (stream !== undefined || video) streamSettings.updateValues({ resolution });
    if (stream === undefined) return;
    await Promise.all([followStatus(broadcaster), broadcaster.startBroadcast(parseDestination(stream))]);
    // A video is recorded without a server too. The stream's error then fails the command at its end.
    if (!video) assertNoError(broadcaster);
  },
  async finishRun(_options, { services }) {
    await waitForVideo?.();
    assertNoError(services.broadcaster);
  },
};
