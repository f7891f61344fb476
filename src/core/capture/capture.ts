import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppLifecycle } from '../runtime/devicePorts';
import { runIsolated } from '../runtime/logger';
import { createReferenceCounter, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, startIsolated, type Unsubscribe } from '../runtime/subscription';
import { createPipelineOpener, type PipelineDependencies } from './capturePipeline';
import { ENCODER_PRESETS } from './captureSettings';
import { CLOSED_CAMERA_STATE, type CaptureError, type CaptureState } from './captureState';
import { createLiveMap } from './liveMap';
import type { CapturePermissions, CapturePermissionStatus, EncoderSettings } from './ports';
import { findPowerError, getVideoBudget } from './videoBudget';

/** A preview, a stream or a video. No callback is called synchronously, or after the consumer's release. */
interface CaptureConsumer {
  onReady?: (settings: EncoderSettings) => void;
  /** The consumer must then release the capture. */
  onFailure: (error: CaptureError) => void;
  /** Continues the map of the previous capture. */
  isResuming?: boolean;
}

/** The camera, the microphone and the gauges. They run while any consumer holds them, at the first one's resolution. */
export interface Capture {
  store: ReadonlyStore<CaptureState>;
  /** Prompts for missing permissions, and resolves to the reason that the camera cannot run, or null. */
  requestAccess: () => Promise<CaptureError | null>;
  /** Like `requestAccess`, without a prompt. */
  checkAccess: () => Promise<CaptureError | null>;
  acquire: (consumer: CaptureConsumer) => Unsubscribe;
  /** Keeps the capture and the sampler running in Android's background. */
  acquireBackgroundCapture: () => Unsubscribe;
  /** Keeps `usbDevices` current until it is released. */
  watchUsbDevices: () => Unsubscribe;
  openSystemSettings: () => void;
  dispose: Unsubscribe;
}

interface CaptureDependencies extends Omit<PipelineDependencies, 'store'> {
  capturePermissions: CapturePermissions;
  lifecycle: AppLifecycle;
}

export function createCapture(dependencies: CaptureDependencies): Capture {
  const { captureDevice, capturePermissions, settingsStore, powerStore, sampler, lifecycle, logger } = dependencies;
  const store = createStore<CaptureState>(() => ({
    ...CLOSED_CAMERA_STATE,
    usbDevices: { hasCamera: false, hasMicrophone: false },
    permissionError: null,
  }));
  const openPipeline = createPipelineOpener({ ...dependencies, store });
  const cameraReferences = createReferenceCounter();
  const usbReferences = createReferenceCounter();
  const backgroundReferences = createReferenceCounter();
  const consumers = new Set<CaptureConsumer>();
  let updateMap = createLiveMap();
  let readySettings: Promise<EncoderSettings>;

  async function findAccessError(getStatus: () => Promise<CapturePermissionStatus>): Promise<CaptureError | null> {
    try {
      const { isCameraGranted, isMicrophoneGranted } = await getStatus();
      const microphoneError = isMicrophoneGranted ? null : 'microphoneDenied';
      store.setState({ permissionError: isCameraGranted ? microphoneError : 'cameraDenied' });
      return store.getState().permissionError ?? findPowerError(powerStore.getState());
    } catch (error) {
      logger.error('Reading the capture permissions failed', error);
      return 'captureFailed';
    }
  }

  const checkAccess = (): Promise<CaptureError | null> => findAccessError(capturePermissions.readPermissions);

  function failConsumers(error: CaptureError): void {
    for (const { onFailure } of [...consumers])
      runIsolated(logger, 'Ending a capture consumer', () => onFailure(error));
  }

  function applyPowerStatus(): void {
    const error = findPowerError(powerStore.getState());
    if (error !== null) return failConsumers(error);
    store.setState({ videoReducedBy: getVideoBudget(powerStore.getState()).reducedBy });
  }

  function openCamera(): Unsubscribe {
    const settings = ENCODER_PRESETS[settingsStore.getState().resolution];
    const disposers = [usbReferences.acquire(), powerStore.subscribe(applyPowerStatus)];
    readySettings = new Promise((resolve) => {
      const onFailure = (): void => failConsumers('captureFailed');
      disposers.unshift(openPipeline({ settings, updateMap, onReady: () => resolve(settings), onFailure }));
    });
    store.setState({ encoderSettings: settings, videoReducedBy: getVideoBudget(powerStore.getState()).reducedBy });
    return combineSubscriptions(...disposers, () => store.setState(CLOSED_CAMERA_STATE));
  }

  function followUsbDevices(): Unsubscribe {
    return captureDevice.watchUsbDevices((usbDevices) => {
      if (!shallow(usbDevices, store.getState().usbDevices)) store.setState({ usbDevices });
    });
  }

  function enableBackgroundCapture(): Unsubscribe {
    const logFailure = (error: unknown): void => logger.error('Background capture failed', error);
    return captureDevice.enableBackgroundCapture(sampler.emitDueTicks, logFailure);
  }

  return {
    store,
    requestAccess: () => findAccessError(capturePermissions.requestPermissions),
    checkAccess,
    acquire(consumer) {
      if (consumers.size === 0 && !consumer.isResuming) updateMap = createLiveMap();
      consumers.add(consumer);
      const releaseCamera = cameraReferences.acquire();
      void readySettings.then((settings) => {
        if (consumers.has(consumer))
          runIsolated(logger, 'Starting a capture consumer', () => consumer.onReady?.(settings));
      });
      return combineSubscriptions(() => consumers.delete(consumer), releaseCamera);
    },
    acquireBackgroundCapture: backgroundReferences.acquire,
    watchUsbDevices: usbReferences.acquire,
    openSystemSettings: capturePermissions.openSystemSettings,
    dispose: combineSubscriptions(
      cameraReferences.subscribeWhileAcquired(openCamera),
      usbReferences.subscribeWhileAcquired(() =>
        startIsolated(followUsbDevices, (error) => logger.error('Watching USB devices failed', error)),
      ),
      backgroundReferences.subscribeWhileAcquired(() =>
        startIsolated(enableBackgroundCapture, (error) => logger.error('Background capture failed', error)),
      ),
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground && store.getState().permissionError !== null) void checkAccess();
      }),
    ),
  };
}
