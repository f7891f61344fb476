import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PhoneGps } from '../gnss/phoneGps';
import type { AppLifecycle } from '../runtime/devicePorts';
import { runIsolated } from '../runtime/logger';
import { createReferenceCounter, type ReferenceCounter, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import {
  CLOSED_CAMERA_STATE,
  IDLE_BROADCAST_STATE,
  isBroadcasting,
  type BroadcastError,
  type BroadcastState,
  type BroadcastStore,
} from './broadcastState';
import { createCaptureOpener, type CaptureDependencies } from './capture';
import { openConnection } from './connection';
import type { CapturePermissions, EncoderSettings, StreamDestination } from './ports';
import { ENCODER_PRESETS } from './streamSettings';
import { findPowerError, getVideoBudget } from './videoBudget';

/** No function throws or rejects: a failure becomes the `error` status. */
export interface Broadcaster {
  store: ReadonlyStore<BroadcastState>;
  /** Keeps `usbDevices` current until it is released. */
  watchUsbDevices: () => Unsubscribe;
  /** Requests the permissions, then shows the picture without sending it, until the app leaves the foreground. */
  startPreview: () => Promise<void>;
  /** Does nothing during a broadcast. */
  stopPreview: () => void;
  /** Requests the permissions, then connects. After an error, the same destination continues the same broadcast. */
  startBroadcast: (destination: StreamDestination) => Promise<void>;
  /** Also dismisses an error. */
  stopBroadcast: () => void;
  setMuted: (isMuted: boolean) => void;
  openSystemSettings: () => void;
  dispose: Unsubscribe;
}

interface BroadcasterDependencies extends Omit<CaptureDependencies, 'store'> {
  capturePermissions: CapturePermissions;
  sessionModeReferences: ReferenceCounter;
  phoneGps: Pick<PhoneGps, 'acquireBackgroundUpdates'>;
  lifecycle: AppLifecycle;
}

async function findStartError(dependencies: BroadcasterDependencies): Promise<BroadcastError | null> {
  try {
    const { isCameraGranted, isMicrophoneGranted } = await dependencies.capturePermissions.requestPermissions();
    if (!isCameraGranted) return 'cameraDenied';
    return isMicrophoneGranted ? findPowerError(dependencies.powerStore.getState()) : 'microphoneDenied';
  } catch (error) {
    dependencies.logger.error('Requesting the capture permissions failed', error);
    return 'captureFailed';
  }
}

function followUsbDevices({ streamPublisher, logger }: BroadcasterDependencies, store: BroadcastStore): Unsubscribe {
  let unsubscribe: Unsubscribe | undefined;
  runIsolated(logger, 'Watching USB devices', () => {
    unsubscribe = streamPublisher.watchUsbDevices((usbDevices) => {
      if (!shallow(usbDevices, store.getState().usbDevices)) store.setState({ usbDevices });
    });
  });
  return () => unsubscribe?.();
}

export function createBroadcaster(dependencies: BroadcasterDependencies): Broadcaster {
  const { streamPublisher, streamSettings, powerStore, sampler, sessionModeReferences, lifecycle, logger } =
    dependencies;
  const store = createStore<BroadcastState>(() => IDLE_BROADCAST_STATE);
  const openCapture = createCaptureOpener({ ...dependencies, store });
  const usbReferences = createReferenceCounter();
  /** Everything that the current preview or broadcast holds. */
  const disposers: Unsubscribe[] = [];
  /** The start that is waiting for the permissions. */
  let pendingStart: (() => void) | null = null;
  let lastDestination: StreamDestination | null = null;

  function closeCamera(patch: Partial<BroadcastState> = {}): void {
    for (const dispose of disposers.splice(0).reverse()) runIsolated(logger, 'Ending the broadcast', dispose);
    store.setState({ ...CLOSED_CAMERA_STATE, ...patch });
  }

  function failBroadcast(error: BroadcastError): void {
    logger.warn(`Broadcast ended with error ${error}`);
    closeCamera({ status: 'error', error });
  }

  function stopBroadcast(): void {
    pendingStart = null;
    const status = store.getState().liveSinceMs === null ? 'idle' : 'ended';
    closeCamera({ status, error: null, liveSinceMs: null });
  }

  function applyPowerStatus(): void {
    const error = findPowerError(powerStore.getState());
    if (error !== null) return failBroadcast(error);
    store.setState({ videoReducedBy: getVideoBudget(powerStore.getState()).reducedBy });
  }

  function openCamera(patch: Partial<BroadcastState>, onReady?: (settings: EncoderSettings) => void): void {
    const videoReducedBy = getVideoBudget(powerStore.getState()).reducedBy;
    closeCamera({ ...patch, error: null, isCameraOpen: true, videoReducedBy });
    const settings = ENCODER_PRESETS[streamSettings.store.getState().resolution];
    disposers.push(usbReferences.acquire(), powerStore.subscribe(applyPowerStatus));
    disposers.push(
      openCapture({ settings, onReady: () => onReady?.(settings), onFailure: () => failBroadcast('captureFailed') }),
    );
  }

  function openPreview(): void {
    openCamera({ status: 'idle', liveSinceMs: null });
    disposers.push(lifecycle.subscribe(({ isForeground }) => isForeground || closeCamera()));
  }

  function openBroadcast(destination: StreamDestination): void {
    const liveSinceMs = shallow(destination, lastDestination) ? store.getState().liveSinceMs : null;
    lastDestination = destination;
    openCamera({ status: liveSinceMs === null ? 'connecting' : 'reconnecting', liveSinceMs }, (settings) => {
      const request = { destination, presetBitrateBps: settings.videoBitrateBps, onError: failBroadcast };
      disposers.push(openConnection({ ...dependencies, store }, request));
    });
    disposers.push(sessionModeReferences.acquire(), dependencies.phoneGps.acquireBackgroundUpdates());
    runIsolated(logger, 'Background streaming', () => {
      const logFailure = (error: unknown): void => logger.error('Background streaming failed', error);
      disposers.push(streamPublisher.enableBackgroundStreaming(sampler.emitDueTicks, logFailure));
    });
  }

  async function startWhenAllowed(start: () => void): Promise<void> {
    if (isBroadcasting(store.getState())) return;
    pendingStart = start;
    const error = await findStartError(dependencies);
    if (pendingStart !== start) return;
    pendingStart = null;
    if (error === null) start();
    else failBroadcast(error);
  }

  return {
    store,
    watchUsbDevices: usbReferences.acquire,
    startPreview: () => startWhenAllowed(openPreview),
    stopPreview() {
      if (pendingStart === openPreview) pendingStart = null;
      if (!isBroadcasting(store.getState())) closeCamera();
    },
    startBroadcast: ({ ingestUrl, streamKey }) => startWhenAllowed(() => openBroadcast({ ingestUrl, streamKey })),
    stopBroadcast,
    setMuted: (isMuted) => store.setState({ isMuted }),
    openSystemSettings: dependencies.capturePermissions.openSystemSettings,
    dispose: combineSubscriptions(
      stopBroadcast,
      usbReferences.subscribeWhileAcquired(() => followUsbDevices(dependencies, store)),
    ),
  };
}
