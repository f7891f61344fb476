import { readWholeFile } from '../../src/core/runtime/fileStore';
import { loadOverlayRasterizer } from '../../src/rendering/appPainter';
import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { Simulator } from '../simulator/createSimulator';
import { createBrowserEncoder } from './browserEncoder';
import { installPremultipliedSurfaces } from './premultipliedSurfaces';
import { createFileRecorder } from './simulatedFile';

export function createBrowserBroadcastPorts(simulator: Simulator): BroadcastPorts {
  const { port, environment } = simulator.broadcast.publisher;
  const objectUrls = new Map<string, string>();
  installPremultipliedSurfaces(CanvasKit);
  return {
    ...simulator.broadcast.ports,
    streamPublisher: { ...port, recordFile: createFileRecorder(environment, createBrowserEncoder(simulator)) },
    getPlaybackUri(filePath) {
      const readBytes = (): BlobPart => readWholeFile(environment.fileStore, filePath) as Uint8Array<ArrayBuffer>;
      const objectUrl = objectUrls.get(filePath) ?? URL.createObjectURL(new Blob([readBytes()], { type: 'video/mp4' }));
      objectUrls.set(filePath, objectUrl);
      return objectUrl;
    },
    loadOverlayRasterizer,
    // A browser has no keychain. Session storage survives a reload and is erased with the tab.
    secureStorage: {
      readSecret: (name) => Promise.resolve(sessionStorage.getItem(name)),
      writeSecret: (name, value) => Promise.resolve(sessionStorage.setItem(name, value)),
      deleteSecret: (name) => Promise.resolve(sessionStorage.removeItem(name)),
    },
  };
}
