import { createBroadcaster, type Broadcaster } from '../core/broadcast/broadcaster';
import type { SecureStorage, StreamPublisher } from '../core/broadcast/ports';
import { createStreamProfile, type StreamProfile } from '../core/broadcast/streamProfile';
import { streamSettingsSchema, type StreamSettings } from '../core/broadcast/streamSettings';
import { createCapture, type Capture } from '../core/capture/capture';
import type { CapturePermissions, OverlayRasterizer } from '../core/capture/ports';
import type { SettingsGroup } from '../core/runtime/settings';
import { createVideoLibrary, type PhotoLibrary, type VideoLibrary } from '../core/video/videoLibrary';
import {
  createVideoRecorder,
  videoSettingsSchema,
  type VideoRecorder,
  type VideoSettings,
} from '../core/video/videoRecorder';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';
import type { TimingServices } from './timingServices';

export interface BroadcastPorts {
  streamPublisher: StreamPublisher;
  secureStorage: SecureStorage;
  capturePermissions: CapturePermissions;
  loadOverlayRasterizer: () => Promise<OverlayRasterizer>;
  photoLibrary: PhotoLibrary;
  /** Maps a FileStore path to a URI that the video player can open. */
  getPlaybackUri: (filePath: string) => string;
}

/** The capture, and its two consumers: the stream and the video. */
export interface BroadcastServices extends Pick<BroadcastPorts, 'getPlaybackUri'> {
  capture: Capture;
  streamSettings: SettingsGroup<StreamSettings>;
  streamProfile: StreamProfile;
  broadcaster: Broadcaster;
  videoSettings: SettingsGroup<VideoSettings>;
  videoLibrary: VideoLibrary;
  videoRecorder: VideoRecorder;
}

type Dependencies = Pick<
  SharedServices & TimingServices,
  | 'clock'
  | 'lifecycle'
  | 'logger'
  | 'sampler'
  | 'powerStore'
  | 'openSettings'
  | 'sensorReferences'
  | 'unitSettings'
  | 'vehicles'
  | 'lapTimer'
  | 'liveDeltaStore'
  | 'phoneGps'
  | 'sessionModeReferences'
  | 'automaticTiming'
  | 'recorder'
  | 'addDisposers'
>;

export function createBroadcastServices(
  ports: BasePorts & BroadcastPorts,
  services: Dependencies,
  recoveredSessionIds: Promise<string[]>,
): BroadcastServices {
  const { streamPublisher, secureStorage, shareSheet, photoLibrary, fileStore, getPlaybackUri } = ports;
  const { clock, lifecycle, logger, sampler, powerStore } = services;
  const streamSettings = services.openSettings('stream', streamSettingsSchema);
  const videoSettings = services.openSettings('video', videoSettingsSchema);
  const capture = createCapture({
    captureDevice: streamPublisher,
    capturePermissions: ports.capturePermissions,
    loadOverlayRasterizer: ports.loadOverlayRasterizer,
    settingsStore: streamSettings.store,
    clock,
    lifecycle,
    logger,
    sampler,
    powerStore,
    sensorReferences: services.sensorReferences,
    unitSettings: services.unitSettings,
    vehicles: services.vehicles,
    lapTimer: services.lapTimer,
    getDeltaMs: () => services.liveDeltaStore.getState().deltaMs,
    getPredictedLap: services.automaticTiming.getPredictedLap,
  });
  const broadcaster = createBroadcaster({
    capture,
    streamPublisher,
    streamSettings,
    clock,
    lifecycle,
    logger,
    sampler,
    powerStore,
    phoneGps: services.phoneGps,
    sessionModeReferences: services.sessionModeReferences,
    acquireLapTiming: services.automaticTiming.acquire,
  });
  const videoLibrary = createVideoLibrary({ fileStore, clock, shareSheet, photoLibrary, logger });
  const videoRecorder = createVideoRecorder({
    capture,
    captureDevice: streamPublisher,
    videoLibrary,
    recorder: services.recorder,
    captureSettingsStore: streamSettings.store,
    videoSettingsStore: videoSettings.store,
    broadcastStore: broadcaster.store,
    fileStore,
    sampler,
    clock,
    logger,
  });
  void recoveredSessionIds.then((sessionIds) => Promise.all(sessionIds.map(videoLibrary.loadParts)));
  services.addDisposers(capture.dispose, broadcaster.dispose, videoRecorder.dispose);
  const streamProfile = createStreamProfile({ secureStorage, streamSettings, shareSheet, logger });
  return {
    capture,
    streamSettings,
    streamProfile,
    broadcaster,
    videoSettings,
    videoLibrary,
    videoRecorder,
    getPlaybackUri,
  };
}
