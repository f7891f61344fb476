import { paintDisplayList } from '../../companion/canvas/canvasPainter';
import { createNodeCanvas } from '../../companion/canvas/nodeCanvas';
import { readFfmpegOutput } from '../../companion/video/ffmpeg';
import type { StreamPublisher } from '../../src/core/broadcast/ports';
import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { Simulator } from '../simulator/createSimulator';
import { blendOverlay } from './blendOverlay';
import { openFfmpegConnection } from './ffmpegConnection';
import { startFfmpegEncoder, type CaptureFrame } from './ffmpegEncoder';
import { loadHeadlessRasterizer } from './headlessSkia';
import { createSimulatedCamera } from './simulatedCamera';
import { createFileRecorder } from './simulatedFile';

/** The fake's camera and encoder state, with real gauges, a real connection and real files. Rejects without ffmpeg. */
export async function createFfmpegBroadcastPorts(simulator: Simulator): Promise<Partial<BroadcastPorts>> {
  const [rasterizer] = await Promise.all([loadHeadlessRasterizer(), readFfmpegOutput(['-version'])]);
  const { port, environment, encoder, getEncoderSettings } = simulator.broadcast.publisher;
  const camera = createSimulatedCamera(simulator);

  function createFrameSource(): CaptureFrame {
    const settings = getEncoderSettings();
    const canvas = createNodeCanvas(settings);
    const context = canvas.getContext('2d');
    return () => {
      const picture = camera.buildPicture(settings, encoder.getState().videoSource);
      const overlays = [...encoder.getState().overlays.values()];
      return () => {
        context.clearRect(0, 0, settings.width, settings.height);
        paintDisplayList(context, picture);
        // Copied, because the pipe still reads this frame while the next is painted.
        const image = { data: Buffer.from(canvas.data()), width: settings.width };
        for (const overlay of overlays) blendOverlay(image, overlay);
        return image.data;
      };
    };
  }

  const streamPublisher: StreamPublisher = {
    ...port,
    publish({ ingestUrl, streamKey }, listener) {
      const captureFrame = createFrameSource();
      const renderFrame = (): Uint8Array => captureFrame()();
      return openFfmpegConnection(
        { settings: getEncoderSettings(), url: `${ingestUrl}/${streamKey}`, renderFrame },
        listener,
      );
    },
    recordFile: createFileRecorder(environment, (output) =>
      startFfmpegEncoder(
        { clock: simulator.clock, settings: getEncoderSettings(), captureFrame: createFrameSource() },
        output,
      ),
    ),
  };
  return { streamPublisher, loadOverlayRasterizer: () => Promise.resolve(rasterizer) };
}
