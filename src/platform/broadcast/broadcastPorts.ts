import { NativeStreamPublisher } from '../../../modules/stream-publisher';
import { loadOverlayRasterizer } from '../../rendering/appPainter';
import type { BroadcastPorts } from '../../services/broadcastServices';
import { capturePermissions } from './capturePermissions';
import { secureStorage } from './secureStorage';
import { createStreamPublisher } from './streamPublisher';

export function createBroadcastPorts(): BroadcastPorts {
  return {
    streamPublisher: createStreamPublisher(NativeStreamPublisher),
    secureStorage,
    capturePermissions,
    loadOverlayRasterizer,
  };
}
