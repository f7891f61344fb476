import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Capture } from '../capture/capture';
import { isPermissionError, type CaptureError, type CaptureState } from '../capture/captureState';
import type { EncoderSettings } from '../capture/ports';
import type { PhoneGps } from '../gnss/phoneGps';
import type { AppLifecycle } from '../runtime/devicePorts';
import { runIsolated } from '../runtime/logger';
import { subscribeWhile, type ReferenceCounter, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import { IDLE_BROADCAST_STATE, isBroadcasting, type BroadcastError, type BroadcastState } from './broadcastState';
import { openConnection, type ConnectionDependencies } from './connection';
import type { StreamDestination } from './ports';

/** No function throws or rejects: a failure becomes `error` or `previewError`. */
export interface Broadcaster {
  store: ReadonlyStore<BroadcastState>;
  /** Requests the permissions, then shows the picture without sending it, until the app leaves the foreground. */
  startPreview: () => Promise<void>;
  /** Also dismisses `previewError`. Does nothing during a broadcast. */
  stopPreview: () => void;
  /** Requests the permissions, then connects. After an error, the same destination continues the same broadcast. */
  startBroadcast: (destination: StreamDestination) => Promise<void>;
  /** Also dismisses an error. */
  stopBroadcast: () => void;
  setMuted: (isMuted: boolean) => void;
  dispose: Unsubscribe;
}

interface BroadcasterDependencies extends ConnectionDependencies {
  capture: Capture;
  sessionModeReferences: ReferenceCounter;
  acquireLapTiming: () => Unsubscribe;
  phoneGps: Pick<PhoneGps, 'requestPermission' | 'acquireBackgroundUpdates'>;
  lifecycle: AppLifecycle;
}

export function createBroadcaster(dependencies: BroadcasterDependencies): Broadcaster {
  const { capture, streamPublisher, streamSettings, sessionModeReferences, phoneGps, lifecycle, logger } = dependencies;
  const store = createStore<BroadcastState>(() => IDLE_BROADCAST_STATE);
  /** Everything that the current preview or broadcast holds. */
  const disposers: Unsubscribe[] = [];
  /** The start that is waiting for the permissions. */
  let pendingStart: { isPreview: boolean } | null = null;
  let lastDestination: StreamDestination | null = null;

  /** Fields that `state` omits return to their idle values. */
  function releaseResources(state: Partial<BroadcastState>): void {
    for (const dispose of disposers.splice(0).reverse()) runIsolated(logger, 'Ending the broadcast', dispose);
    store.setState({ ...IDLE_BROADCAST_STATE, ...state });
  }

  function failBroadcast(error: BroadcastError): void {
    logger.warn(`Broadcast ended with error ${error}`);
    const { liveSinceMs, isMuted } = store.getState();
    releaseResources({ status: 'error', error, liveSinceMs, isMuted });
  }

  function stopBroadcast(): void {
    pendingStart = null;
    releaseResources({ status: store.getState().liveSinceMs === null ? 'idle' : 'ended' });
  }

  const failPreview = (previewError: CaptureError): void => releaseResources({ previewError });

  function stopPreview(): void {
    if (pendingStart?.isPreview) pendingStart = null;
    const { isPreviewOpen, previewError } = store.getState();
    if (isPreviewOpen || previewError !== null) releaseResources({});
  }

  function openPreview(): void {
    releaseResources({ isPreviewOpen: true });
    disposers.push(
      capture.acquire({ onFailure: failPreview }),
      lifecycle.subscribe(({ isForeground }) => isForeground || stopPreview()),
    );
  }

  function muteMicrophone(): Unsubscribe {
    const setMuted = (isMuted: boolean): unknown =>
      runIsolated(logger, 'Muting', () => streamPublisher.setMuted(isMuted));
    setMuted(true);
    return () => setMuted(false);
  }

  function openBroadcast(destination: StreamDestination): void {
    const isResuming = store.getState().status === 'error' && shallow(destination, lastDestination);
    const { liveSinceMs, isMuted } = isResuming ? store.getState() : IDLE_BROADCAST_STATE;
    lastDestination = destination;
    releaseResources({ status: liveSinceMs === null ? 'connecting' : 'reconnecting', liveSinceMs, isMuted });

    // Disposers run in reverse, so the connection closes before the microphone is unmuted.
    function publishCapture({ videoBitrateBps }: EncoderSettings): void {
      disposers.push(subscribeWhile(store, (state) => state.isMuted, muteMicrophone));
      const request = { store, destination, presetBitrateBps: videoBitrateBps, onError: failBroadcast };
      disposers.push(openConnection(dependencies, request));
    }

    disposers.push(
      capture.acquire({ onReady: publishCapture, onFailure: failBroadcast, isResuming }),
      capture.acquireBackgroundCapture(),
      sessionModeReferences.acquire(),
      phoneGps.acquireBackgroundUpdates(),
      dependencies.acquireLapTiming(),
    );
  }

  /** A null `destination` starts the preview. */
  async function startWhenAllowed(destination: StreamDestination | null): Promise<void> {
    if (isBroadcasting(store.getState())) return;
    const start = (pendingStart = { isPreview: destination === null });
    const error = await capture.requestAccess();
    // The stream continues after a denial, without the gauges that need a position.
    if (error === null && destination !== null && pendingStart === start) await phoneGps.requestPermission();
    if (pendingStart !== start) return;
    pendingStart = null;
    if (destination === null) return error === null ? openPreview() : failPreview(error);
    return error === null ? openBroadcast(destination) : failBroadcast(error);
  }

  function updatePermissionError({ permissionError }: CaptureState): void {
    const { error, previewError } = store.getState();
    if (isPermissionError(previewError)) store.setState({ previewError: permissionError });
    if (isPermissionError(error))
      store.setState({ error: permissionError, status: permissionError === null ? 'idle' : 'error' });
  }

  return {
    store,
    startPreview: () => startWhenAllowed(null),
    stopPreview,
    startBroadcast: ({ ingestUrl, streamKey }) => startWhenAllowed({ ingestUrl, streamKey }),
    stopBroadcast,
    setMuted: (isMuted) => store.setState({ isMuted }),
    dispose: combineSubscriptions(
      stopBroadcast,
      capture.store.subscribe(updatePermissionError),
      streamSettings.store.subscribe(({ resolution }, previous) => {
        if (resolution !== previous.resolution && store.getState().isPreviewOpen) openPreview();
      }),
    ),
  };
}
