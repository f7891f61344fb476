import { createBroadcaster, type Broadcaster } from '../core/broadcast/broadcaster';
import type { CapturePermissions, OverlayRasterizer, SecureStorage, StreamPublisher } from '../core/broadcast/ports';
import { createStreamProfile, type StreamProfile } from '../core/broadcast/streamProfile';
import { streamSettingsSchema, type StreamSettings } from '../core/broadcast/streamSettings';
import type { SettingsGroup } from '../core/runtime/settings';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';
import type { TimingServices } from './timingServices';

export interface BroadcastPorts {
  streamPublisher: StreamPublisher;
  secureStorage: SecureStorage;
  capturePermissions: CapturePermissions;
  loadOverlayRasterizer: () => Promise<OverlayRasterizer>;
}

export interface BroadcastServices {
  streamSettings: SettingsGroup<StreamSettings>;
  streamProfile: StreamProfile;
  broadcaster: Broadcaster;
}

export function createBroadcastServices(
  ports: BasePorts & BroadcastPorts,
  services: SharedServices & TimingServices,
): BroadcastServices {
  const streamSettings = services.openSettings('stream', streamSettingsSchema);
  const { streamPublisher, capturePermissions, loadOverlayRasterizer, secureStorage, shareSheet } = ports;
  const { clock, lifecycle, logger, sampler, phoneGps, powerStore, sensorReferences, sessionModeReferences } = services;
  const broadcaster = createBroadcaster({
    streamPublisher,
    capturePermissions,
    loadOverlayRasterizer,
    streamSettings,
    clock,
    lifecycle,
    logger,
    sampler,
    phoneGps,
    powerStore,
    sensorReferences,
    sessionModeReferences,
    unitSettings: services.unitSettings,
    vehicles: services.vehicles,
    lapTimer: services.lapTimer,
    getDeltaMs: () => services.liveDeltaStore.getState().deltaMs,
  });
  services.addDisposers(broadcaster.dispose);
  const streamProfile = createStreamProfile({ secureStorage, streamSettings, shareSheet, logger });
  return { streamSettings, streamProfile, broadcaster };
}
