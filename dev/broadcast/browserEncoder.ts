import { AppendOnlyStreamTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';
import { shallow } from 'zustand/vanilla/shallow';

import { paintDisplayList } from '../../companion/canvas/canvasPainter';
import type { OverlayBitmap } from '../../src/core/capture/ports';
import type { DisplayList } from '../../src/core/graphics/displayList';
import { setRepeatingTimer } from '../../src/core/runtime/clock';
import type { Simulator } from '../simulator/createSimulator';
import { blendOverlay } from './blendOverlay';
import { createSimulatedCamera } from './simulatedCamera';
import { FRAME_INTERVAL_MS, type StartFileEncoder } from './simulatedFile';

/** A queued frame retains its gauges' bitmaps. Only a synchronous jump of the clock reaches this limit. */
const MAX_QUEUED_FRAME_COUNT = 1000;
/** Above this, virtual time waits for the encoder. */
const BACKPRESSURE_FRAME_COUNT = 20;

export function paintFrame(
  context: CanvasRenderingContext2D,
  picture: DisplayList,
  overlays: Iterable<OverlayBitmap>,
): void {
  paintDisplayList(context, picture);
  for (const overlay of overlays) {
    const image = context.getImageData(overlay.x, overlay.y, overlay.width, overlay.height);
    blendOverlay(image, { ...overlay, x: 0, y: 0 });
    context.putImageData(image, overlay.x, overlay.y);
  }
}

/** Encodes the simulated camera and the gauges with WebCodecs, in virtual time and without audio. */
export function createBrowserEncoder(simulator: Simulator): StartFileEncoder {
  const { clock } = simulator;
  const { encoder, getEncoderSettings } = simulator.broadcast.publisher;
  return ({ writeBytes, reportFailure }) => {
    const settings = getEncoderSettings();
    const canvas = Object.assign(document.createElement('canvas'), { width: settings.width, height: settings.height });
    const context = canvas.getContext('2d', { willReadFrequently: true, alpha: false }) as CanvasRenderingContext2D;
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'fragmented', minimumFragmentDuration: 0 }),
      target: new AppendOnlyStreamTarget(new WritableStream({ write: writeBytes })),
    });
    const { fileBitrateBps: bitrate, fileKeyframeIntervalS: keyFrameInterval } = settings;
    const source = new CanvasSource(canvas, { codec: 'avc', bitrate, keyFrameInterval });
    output.addVideoTrack(source);
    const camera = createSimulatedCamera(simulator);
    const startMs = clock.getMonotonicMs();
    let lastFrame = { timeMs: -Infinity, overlays: [] as OverlayBitmap[] };
    let queuedFrameCount = 0;
    let queue = output.start();

    function enqueueFrame(): void {
      const { videoSource, overlays } = encoder.getState();
      const frame = { timeMs: clock.getMonotonicMs(), overlays: [...overlays.values()] };
      // When the encoder is behind, one frame per update of the gauges is enough.
      const isRedundant =
        frame.timeMs - lastFrame.timeMs <= FRAME_INTERVAL_MS && shallow(frame.overlays, lastFrame.overlays);
      if (queuedFrameCount > (isRedundant ? BACKPRESSURE_FRAME_COUNT : MAX_QUEUED_FRAME_COUNT)) return;
      lastFrame = frame;
      const picture = camera.buildPicture(settings, videoSource);
      queue = queue
        .then(() => {
          paintFrame(context, picture, frame.overlays);
          return source.add((frame.timeMs - startMs) / 1000, FRAME_INTERVAL_MS / 1000);
        })
        .catch(reportFailure)
        .finally(() => queuedFrameCount--);
      if (++queuedFrameCount > BACKPRESSURE_FRAME_COUNT) clock.suspendUntil(queue);
    }

    enqueueFrame();
    const cancelTimer = setRepeatingTimer(clock, enqueueFrame, FRAME_INTERVAL_MS);
    return () => {
      cancelTimer();
      camera.dispose();
      return queue.then(() => output.finalize());
    };
  };
}
