import type { StoreApi } from 'zustand/vanilla';

import type { OverlayRasterizer } from '../../src/core/capture/ports';
import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { SimulationContext } from '../simulator/simulationContext';
import { createFakePublisher, type FakePublisher } from './fakePublisher';
import { createStreamConditions, type StreamConditions } from './streamConditions';

export interface BroadcastFakes {
  ports: BroadcastPorts;
  conditions: StoreApi<StreamConditions>;
  publisher: FakePublisher;
}

/** A headless simulator encodes no pixels. The browser and `simulate` inject real rasterizers. */
const BLANK_RASTERIZER: OverlayRasterizer = {
  createSurface: () => ({ setStaticLayer() {}, renderPixels: () => new Uint8Array(), dispose() {} }),
};

export function createBroadcastFakes({ clock, storage, phone }: SimulationContext): BroadcastFakes {
  const conditions = createStreamConditions();
  const publisher = createFakePublisher({ clock, fileStore: storage.fileStore, conditions });
  // A rider changes a permission in the settings app, and then returns.
  conditions.subscribe(({ isCameraGranted, isMicrophoneGranted }, previous) => {
    const isUnchanged =
      isCameraGranted === previous.isCameraGranted && isMicrophoneGranted === previous.isMicrophoneGranted;
    if (isUnchanged || !phone.lifecycle.getState().isForeground) return;
    for (const isForeground of [false, true]) phone.lifecycle.setState({ isForeground });
  });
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
        readPermissions: () => Promise.resolve(conditions.getState()),
        openSystemSettings: () => conditions.setState({ isCameraGranted: true, isMicrophoneGranted: true }),
      },
      loadOverlayRasterizer: () => Promise.resolve(BLANK_RASTERIZER),
      photoLibrary: {
        async saveVideo(filePath) {
          const { isPhotoLibraryGranted } = conditions.getState();
          if (isPhotoLibraryGranted) await phone.ports.shareSheet.shareFile(filePath, 'video/mp4');
          return isPhotoLibraryGranted;
        },
      },
      getPlaybackUri: (filePath) => filePath,
    },
  };
}
