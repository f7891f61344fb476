import { vi } from 'vitest';

import { createTestApp } from '../../support/testApp';

export const DESTINATION = { ingestUrl: 'rtmps://ingest.example/live', streamKey: 'abcd-efgh-1234' };

/** A rasterizer whose pixels are the gauge's display lists as JSON. */
function createRecordingRasterizer(onStaticLayer) {
  return {
    createSurface() {
      let staticLayer = [];
      return {
        setStaticLayer: (displayList) => onStaticLayer((staticLayer = displayList)),
        renderPixels: (dynamicLayer) => new TextEncoder().encode(JSON.stringify([...staticLayer, ...dynamicLayer])),
        dispose() {},
      };
    },
  };
}

/** `app.publisher` has a spy on each of the port's functions. */
export async function createStreamingApp(replacePorts = (platform) => platform, options = {}) {
  const onStaticLayer = vi.fn();
  const publisher = {};
  const app = await createTestApp(options, (platform) => {
    for (const [name, call] of Object.entries(platform.streamPublisher)) publisher[name] = vi.fn(call);
    const loadOverlayRasterizer = async () => createRecordingRasterizer(onStaticLayer);
    return replacePorts({ ...platform, streamPublisher: publisher, loadOverlayRasterizer });
  });
  const { broadcaster, capture } = app.services;
  const { conditions, publisher: fake } = app.simulator.broadcast;
  const readGauge = (gaugeId) =>
    JSON.parse(new TextDecoder().decode(fake.encoder.getState().overlays.get(gaugeId).pixels));

  return {
    ...app,
    broadcaster,
    publisher,
    onStaticLayer,
    getState: () => ({ ...broadcaster.store.getState(), ...capture.store.getState() }),
    getEncoder: fake.encoder.getState,
    readGauge,
    readGaugeTexts: (gaugeId) => readGauge(gaugeId).flatMap(({ text }) => text ?? []),
    /** Changes the simulated conditions, then lets `durationMs` pass. */
    async runWith(patch, durationMs) {
      conditions.setState(patch);
      await app.clock.runFor(durationMs);
    },
    async startBroadcast(destination = DESTINATION) {
      await broadcaster.startBroadcast(destination);
      await app.clock.runFor(1000);
    },
  };
}
