import type { ReactNode } from 'react';

import { paintDisplayList } from '../../companion/canvas/canvasPainter';
import type { Unsubscribe } from '../../src/core/runtime/subscription';
import { blendOverlay } from './blendOverlay';
import { createSimulatedCamera } from './simulatedCamera';

/** The step of the simulator's clock. */
const FRAME_INTERVAL_MS = 50;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

function showEncodedPicture(canvas: HTMLCanvasElement): Unsubscribe {
  const { simulator } = globalThis.devHost;
  const camera = createSimulatedCamera(simulator);
  const context = canvas.getContext('2d', { willReadFrequently: true });

  function paintFrame(): void {
    const { settings, videoSource, overlays } = simulator.broadcast.publisher.encoder.getState();
    if (settings === null || context === null) return;
    if (canvas.width !== settings.width) Object.assign(canvas, { width: settings.width, height: settings.height });
    paintDisplayList(context, camera.buildPicture(settings, videoSource));
    for (const overlay of overlays.values()) {
      const image = context.getImageData(overlay.x, overlay.y, overlay.width, overlay.height);
      blendOverlay(image, { ...overlay, x: 0, y: 0 });
      context.putImageData(image, overlay.x, overlay.y);
    }
  }

  const interval = setInterval(paintFrame, FRAME_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    camera.dispose();
  };
}

/** The simulated camera under the bitmaps that the app sent to the fake encoder. */
export function BrowserStreamPreview(): ReactNode {
  return <canvas ref={showEncodedPicture} style={CANVAS_STYLE} />;
}
