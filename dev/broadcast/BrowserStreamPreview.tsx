import type { ReactNode } from 'react';

import type { Unsubscribe } from '../../src/core/runtime/subscription';
import { paintFrame } from './browserEncoder';
import { createSimulatedCamera } from './simulatedCamera';
import { FRAME_INTERVAL_MS } from './simulatedFile';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

function showEncodedPicture(canvas: HTMLCanvasElement): Unsubscribe {
  const { simulator } = globalThis.devHost;
  const camera = createSimulatedCamera(simulator);
  const context = canvas.getContext('2d', { willReadFrequently: true });

  function paintPreview(): void {
    const { settings, videoSource, overlays } = simulator.broadcast.publisher.encoder.getState();
    if (settings === null || context === null) return;
    if (canvas.width !== settings.width) Object.assign(canvas, { width: settings.width, height: settings.height });
    paintFrame(context, camera.buildPicture(settings, videoSource), overlays.values());
  }

  const interval = setInterval(paintPreview, FRAME_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    camera.dispose();
  };
}

/** The simulated camera under the bitmaps that the app sent to the fake encoder. */
export function BrowserStreamPreview(): ReactNode {
  return <canvas ref={showEncodedPicture} style={CANVAS_STYLE} />;
}
