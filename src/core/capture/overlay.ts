import { shallow } from 'zustand/vanilla/shallow';

import { areDisplayListsEqual, type DisplayList } from '../graphics/displayList';
import type { Gauge, GaugeId, GaugeValues } from '../graphics/gauges/gauge';
import type { CaptureDevice, OverlayRasterizer, OverlaySurface } from './ports';

/** Paints each static layer once, and sends a gauge to the encoder only when its picture has changed. */
export interface Overlay {
  /** Every call must lay out the same frame size. */
  setGauges: (gauges: readonly Gauge[]) => void;
  showValues: (values: GaugeValues) => void;
  /** Frees the surfaces. `stopCapture` removes the bitmaps. */
  dispose: () => void;
}

interface Layer {
  gauge: Gauge;
  surface: OverlaySurface;
  /** Null when the encoder's bitmap is missing or out of date. */
  sentDynamicLayer: DisplayList | null;
}

export function createOverlay(
  captureDevice: Pick<CaptureDevice, 'setOverlayBitmap' | 'removeOverlayBitmap'>,
  rasterizer: OverlayRasterizer,
): Overlay {
  const layers = new Map<GaugeId, Layer>();

  function setGauge(gauge: Gauge): void {
    const previous = layers.get(gauge.id);
    const surface = previous?.surface ?? rasterizer.createSurface(gauge.bounds);
    const isPainted = previous !== undefined && areDisplayListsEqual(previous.gauge.staticLayer, gauge.staticLayer);
    const isSent = isPainted && shallow(previous.gauge.bounds, gauge.bounds);
    layers.set(gauge.id, { gauge, surface, sentDynamicLayer: isSent ? previous.sentDynamicLayer : null });
    if (!isPainted) surface.setStaticLayer(gauge.staticLayer);
  }

  return {
    setGauges(gauges) {
      layers.forEach(({ surface }, id) => {
        if (gauges.some((gauge) => gauge.id === id)) return;
        layers.delete(id);
        surface.dispose();
        captureDevice.removeOverlayBitmap(id);
      });
      gauges.forEach(setGauge);
    },
    showValues(values) {
      layers.forEach((layer, id) => {
        const dynamicLayer = layer.gauge.buildDynamicLayer(values);
        if (layer.sentDynamicLayer !== null && areDisplayListsEqual(layer.sentDynamicLayer, dynamicLayer)) return;
        captureDevice.setOverlayBitmap(id, { ...layer.gauge.bounds, pixels: layer.surface.renderPixels(dynamicLayer) });
        layer.sentDynamicLayer = dynamicLayer;
      });
    },
    dispose() {
      layers.forEach(({ surface }) => surface.dispose());
      layers.clear();
    },
  };
}
