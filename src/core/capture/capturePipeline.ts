import { runIsolated } from '../runtime/logger';
import type { ReferenceCounter } from '../runtime/store';
import type { Unsubscribe } from '../runtime/subscription';
import { createTaskQueue } from '../runtime/taskQueue';
import { showLiveGauges, type GaugeDependencies } from './liveGauges';
import type { UpdateLiveMap } from './liveMap';
import { createOverlay } from './overlay';
import type { EncoderSettings, OverlayRasterizer } from './ports';
import { createSourceSelector, type SourceDependencies, type SourceSelector } from './sourceSelector';

/** Long enough for the rider to answer Android's USB permission dialog. */
const START_TIMEOUT_MS = 30_000;

export interface PipelineDependencies extends SourceDependencies, GaugeDependencies {
  loadOverlayRasterizer: () => Promise<OverlayRasterizer>;
  sensorReferences: ReferenceCounter;
}

interface PipelineRequest {
  settings: EncoderSettings;
  updateMap: UpdateLiveMap;
  /** At most one of the two is called, and neither after the pipeline is closed. */
  onReady: () => void;
  onFailure: () => void;
}

/** Runs the camera, the microphone and the gauges. Close one pipeline before opening the next. */
type OpenPipeline = (request: PipelineRequest) => Unsubscribe;

export function createPipelineOpener(dependencies: PipelineDependencies): OpenPipeline {
  const { captureDevice, loadOverlayRasterizer, sensorReferences, clock, logger } = dependencies;
  const enqueueTask = createTaskQueue();

  return ({ settings, updateMap, onReady, onFailure }) => {
    const cancelTimeout = clock.setTimer(
      () => handleFailure(`Timed out after ${START_TIMEOUT_MS} ms`),
      START_TIMEOUT_MS,
    );
    const disposers = [cancelTimeout, sensorReferences.acquire()];
    let sources: SourceSelector | undefined;
    let isClosed = false;

    async function startCapture(): Promise<void> {
      await enqueueTask('capture', () => captureDevice.startCapture(settings, (event) => sources?.handleEvent(event)));
      const rasterizer = await loadOverlayRasterizer();
      if (isClosed) return;
      sources = createSourceSelector(dependencies);
      disposers.push(sources.dispose);
      const overlay = createOverlay(captureDevice, rasterizer);
      disposers.push(showLiveGauges(dependencies, { overlay, frame: settings, updateMap }));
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
      enqueueTask('capture', captureDevice.stopCapture).catch((error: unknown) =>
        logger.error('Stopping the capture failed', error),
      );
    };
  };
}
