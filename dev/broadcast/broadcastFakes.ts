import type { StoreApi } from 'zustand/vanilla';

import type { OverlayRasterizer } from '../../src/core/broadcast/ports';
import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { SimulationContext } from '../simulator/simulationContext';
import { createFakePublisher, type FakePublisher } from './fakePublisher';
import { createStreamConditions, type StreamConditions } from './streamConditions';

export interface BroadcastFakes {
  ports: BroadcastPorts;
  conditions: StoreApi<StreamConditions>;
  publisher: FakePublisher;
}

/** Nothing looks at a headless simulator's picture. The browser and `simulate --stream` inject real rasterizers. */
const BLANK_RASTERIZER: OverlayRasterizer = {
  createSurface: () => ({ setStaticLayer() {}, renderPixels: () => new Uint8Array(), dispose() {} }),
};

export function createBroadcastFakes({ clock }: SimulationContext): BroadcastFakes {
  const conditions = createStreamConditions();
  const publisher = createFakePublisher(clock, conditions);
  const secrets = new Map<string, string>();
  return {
    conditions,
    publisher,
    ports: {
      streamPublisher: publisher.port,
      secureStorage: {
        readSecret: (name) => Promise.resolve(secrets.get(name) ?? null),
        writeSecret: (name, value) => Promise.resolve(void secrets.set(name, value)),
        deleteSecret: (name) => Promise.resolve(void secrets.delete(name)),
      },
      capturePermissions: {
        requestPermissions: () => Promise.resolve(conditions.getState()),
        openSystemSettings: () => conditions.setState({ isCameraGranted: true, isMicrophoneGranted: true }),
      },
      loadOverlayRasterizer: () => Promise.resolve(BLANK_RASTERIZER),
    },
  };
}
