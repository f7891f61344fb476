import { Option } from 'commander';

import type { Broadcaster } from '../../src/core/broadcast/broadcaster';
import type { StreamDestination } from '../../src/core/broadcast/ports';
import { streamFieldsSchema } from '../../src/core/broadcast/streamFields';
import { RESOLUTIONS, type Resolution } from '../../src/core/broadcast/streamSettings';
import { ERROR_TEXTS } from '../../src/ui/broadcast/broadcastText';
import type { SimulateExtension } from '../simulate/extension';

export interface StreamOptions {
  /** Not parsed by commander, whose error message would quote the key. */
  stream?: string;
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

export const streamExtension: SimulateExtension<StreamOptions> = {
  commandOptions: [
    new Option('--stream <rtmp://HOST/APP/KEY>', 'also publish the ride with its gauges, through ffmpeg, in real time'),
    new Option('--resolution <SIZE>', 'resolution of the stream (default: 720p)').choices(RESOLUTIONS),
  ],
  needsRealTime: ({ stream }) => stream !== undefined,
  async createPorts({ stream }, simulator) {
    if (stream === undefined) return {};
    // Loading Skia and the canvas would slow every other run.
    const { createFfmpegBroadcastPorts } = await import('./ffmpegBroadcastPorts');
    return createFfmpegBroadcastPorts(simulator);
  },
  async prepareRun({ stream, resolution }, { services: { broadcaster, streamSettings } }) {
    if (stream === undefined) return;
    const destination = parseDestination(stream);
    streamSettings.updateValues({ resolution });
    await Promise.all([followStatus(broadcaster), broadcaster.startBroadcast(destination)]);
    assertNoError(broadcaster);
  },
  finishRun: (_options, { services }) => assertNoError(services.broadcaster),
};
