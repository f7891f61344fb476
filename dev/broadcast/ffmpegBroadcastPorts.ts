import { paintDisplayList } from '../../companion/canvas/canvasPainter';
import { createNodeCanvas } from '../../companion/canvas/nodeCanvas';
import { readFfmpegOutput } from '../../companion/video/ffmpeg';
import type { StreamPublisher } from '../../src/core/broadcast/ports';
import { combineSubscriptions } from '../../src/core/runtime/subscription';
import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { Simulator } from '../simulator/createSimulator';
import { blendOverlay } from './blendOverlay';
import { openFfmpegConnection } from './ffmpegConnection';
import { loadHeadlessRasterizer } from './headlessSkia';
import { createSimulatedCamera } from './simulatedCamera';

/** The fake's camera and encoder state, with real gauges and a real connection. Rejects without ffmpeg. */
export async function createFfmpegBroadcastPorts(simulator: Simulator): Promise<Partial<BroadcastPorts>> {
  const [rasterizer] = await Promise.all([loadHeadlessRasterizer(), readFfmpegOutput(['-version'])]);
  const { port, encoder, getEncoderSettings } = simulator.broadcast.publisher;

  const publish: StreamPublisher['publish'] = ({ ingestUrl, streamKey }, listener) => {
    const settings = getEncoderSettings();
    const camera = createSimulatedCamera(simulator);
    const canvas = createNodeCanvas(settings);
    const context = canvas.getContext('2d');

    function renderFrame(): Uint8Array {
      const { videoSource, overlays } = encoder.getState();
      context.clearRect(0, 0, settings.width, settings.height);
      paintDisplayList(context, camera.buildPicture(settings, videoSource));
      // Copied, because the pipe still reads this frame while the next is painted.
      const image = { data: Buffer.from(canvas.data()), width: settings.width };
      for (const overlay of overlays.values()) blendOverlay(image, overlay);
      return image.data;
    }

    const url = `${ingestUrl}/${streamKey}`;
    return combineSubscriptions(openFfmpegConnection({ settings, url, renderFrame }, listener), camera.dispose);
  };

  return { streamPublisher: { ...port, publish }, loadOverlayRasterizer: () => Promise.resolve(rasterizer) };
}
