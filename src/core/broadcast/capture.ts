import { runIsolated } from '../runtime/logger';
import type { ReferenceCounter } from '../runtime/store';
import type { Unsubscribe } from '../runtime/subscription';
import { createTaskQueue } from '../runtime/taskQueue';
import { showLiveGauges, type GaugeDependencies } from './liveGauges';
import { createOverlay } from './overlay';
import type { EncoderSettings, OverlayRasterizer } from './ports';
import { createSourceSelector, type SourceDependencies, type SourceSelector } from './sourceSelector';

/** Long enough for the rider to answer Android's USB permission dialog. */
const START_TIMEOUT_MS = 30_000;

export interface CaptureDependencies extends SourceDependencies, GaugeDependencies {
  loadOverlayRasterizer: () => Promise<OverlayRasterizer>;
  sensorReferences: ReferenceCounter;
}

interface CaptureRequest {
  settings: EncoderSettings;
  /** At most one of the two is called, and neither after the capture is closed. */
  onReady: () => void;
  onFailure: () => void;
}

/** Runs the camera, the microphone and the gauges. Close one capture before opening the next. */
type OpenCapture = (request: CaptureRequest) => Unsubscribe;

function followMute({ store, streamPublisher, logger }: CaptureDependencies): Unsubscribe {
  streamPublisher.setMuted(store.getState().isMuted);
  return store.subscribe(({ isMuted }, previous) => {
    if (isMuted !== previous.isMuted) runIsolated(logger, 'Muting the stream', () => streamPublisher.setMuted(isMuted));
  });
}

export function createCaptureOpener(dependencies: CaptureDependencies): OpenCapture {
  const { streamPublisher, loadOverlayRasterizer, sensorReferences, clock, logger } = dependencies;
  const enqueueTask = createTaskQueue();

  return ({ settings, onReady, onFailure }) => {
    const cancelTimeout = clock.setTimer(() => handleFailure(`no answer in ${START_TIMEOUT_MS} ms`), START_TIMEOUT_MS);
    const disposers = [cancelTimeout, sensorReferences.acquire()];
    let sources: SourceSelector | undefined;
    let isClosed = false;

    async function startCapture(): Promise<void> {
      await enqueueTask('capture', () =>
        streamPublisher.startCapture(settings, (event) => sources?.handleEvent(event)),
      );
      const rasterizer = await loadOverlayRasterizer();
      if (isClosed) return;
      sources = createSourceSelector(dependencies);
      disposers.push(sources.dispose);
      disposers.push(followMute(dependencies));
      disposers.push(showLiveGauges(dependencies, createOverlay(streamPublisher, rasterizer), settings));
      await sources.openSources();
      cancelTimeout();
      if (!isClosed) onReady();
    }

    function handleFailure(error: unknown): void {
      if (isClosed) return;
      logger.error('Starting the capture failed', error);
      onFailure();
    }

    startCapture().catch(handleFailure);
    return () => {
      isClosed = true;
      for (const dispose of disposers) runIsolated(logger, 'Closing the capture', dispose);
      enqueueTask('capture', streamPublisher.stopCapture).catch((error: unknown) =>
        logger.error('Stopping the capture failed', error),
      );
    };
  };
}
