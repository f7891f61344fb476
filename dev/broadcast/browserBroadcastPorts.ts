import { loadOverlayRasterizer } from '../../src/rendering/appPainter';
import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { Simulator } from '../simulator/createSimulator';
import { installPremultipliedSurfaces } from './premultipliedSurfaces';

export function createBrowserBroadcastPorts({ broadcast }: Simulator): BroadcastPorts {
  installPremultipliedSurfaces(CanvasKit);
  return {
    ...broadcast.ports,
    loadOverlayRasterizer,
    // A browser has no keychain. Session storage survives a reload and is erased with the tab.
    secureStorage: {
      readSecret: (name) => Promise.resolve(sessionStorage.getItem(name)),
      writeSecret: (name, value) => Promise.resolve(sessionStorage.setItem(name, value)),
      deleteSecret: (name) => Promise.resolve(sessionStorage.removeItem(name)),
    },
  };
}
