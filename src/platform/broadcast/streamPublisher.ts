import { shallow } from 'zustand/shallow';

import type { StreamPublisherModule } from '../../../modules/stream-publisher';
import type { StreamPublisher } from '../../core/broadcast/ports';
import type { UsbDevices } from '../../core/capture/ports';
import { getErrorMessage } from '../../core/runtime/errors';
import { combineSubscriptions } from '../../core/runtime/subscription';
import { combineNativeSubscriptions } from '../nativeCalls';

function createPublishFunction(nativeModule: StreamPublisherModule): StreamPublisher['publish'] {
  let latestAttemptId = 0;
  return ({ ingestUrl, streamKey }, listener) => {
    const ownAttemptId = ++latestAttemptId;
    // A closed attempt's events can still be queued, and both libraries can report one failure twice.
    const subscription = nativeModule.addListener('onConnectionEvent', ({ attemptId, ...event }) => {
      if (attemptId !== ownAttemptId) return;
      if (event.kind === 'failed') subscription.remove();
      listener(event);
    });
    nativeModule.openConnection(ownAttemptId, ingestUrl, streamKey);
    return () => {
      subscription.remove();
      if (ownAttemptId === latestAttemptId) nativeModule.closeConnection();
    };
  };
}

interface FileDependencies {
  resolveAbsolutePath: (filePath: string) => string;
  /** The clock of the native module's timestamps. */
  getSystemMonotonicMs: () => number;
}

function createRecordFunction(
  nativeModule: StreamPublisherModule,
  { resolveAbsolutePath, getSystemMonotonicMs }: FileDependencies,
): StreamPublisher['recordFile'] {
  return (filePath, listener) => {
    const absolutePath = resolveAbsolutePath(filePath);
    let isClosed = false;
    const subscription = nativeModule.addListener('onFileEvent', (event) => {
      if (event.filePath !== absolutePath) return;
      if (event.kind === 'failed') listener({ kind: 'failed', detail: event.detail });
      else listener({ kind: 'started', firstFrameAgeMs: getSystemMonotonicMs() - event.firstFrameMs });
    });
    nativeModule.openFile(absolutePath).catch((error: unknown) => {
      if (!isClosed) listener({ kind: 'failed', detail: getErrorMessage(error) });
    });
    return () => {
      isClosed = true;
      subscription.remove();
      return nativeModule.closeFile();
    };
  };
}

export function createStreamPublisher(
  nativeModule: StreamPublisherModule,
  fileDependencies: FileDependencies,
): StreamPublisher {
  let captureSubscription: { remove: () => void } | undefined;
  return {
    watchUsbDevices(listener) {
      let reportedDevices: UsbDevices | undefined;
      // The native event also fires for unrelated devices, such as a Bluetooth headset.
      const subscription = nativeModule.addListener('onUsbDevicesChange', (devices) => {
        if (shallow(devices, reportedDevices)) return;
        reportedDevices = devices;
        listener(devices);
      });
      nativeModule.reportUsbDevices();
      return () => subscription.remove();
    },
    startCapture(settings, listener) {
      captureSubscription = nativeModule.addListener('onCaptureEvent', ({ kind }) => listener(kind));
      return nativeModule.startCapture(settings);
    },
    stopCapture() {
      captureSubscription?.remove();
      return nativeModule.stopCapture();
    },
    selectVideoSource: (source) => nativeModule.selectVideoSource(source),
    selectAudioSource: (source) => nativeModule.selectAudioSource(source),
    setMuted: (isMuted) => nativeModule.setMuted(isMuted),
    setVideoBitrate: (bitrateBps) => nativeModule.setVideoBitrate(Math.round(bitrateBps)),
    setOverlayBitmap: (layerId, { x, y, width, height, pixels }) =>
      nativeModule.setOverlayBitmap(layerId, x, y, width, height, pixels),
    removeOverlayBitmap: (layerId) => nativeModule.removeOverlayBitmap(layerId),
    publish: createPublishFunction(nativeModule),
    recordFile: createRecordFunction(nativeModule, fileDependencies),
    enableBackgroundCapture(onTick, onError) {
      const removeListeners = combineNativeSubscriptions(
        nativeModule.addListener('onBackgroundTick', () => onTick()),
        nativeModule.addListener('onBackgroundError', ({ message }) => onError(new Error(message))),
      );
      nativeModule.startBackgroundService();
      return combineSubscriptions(removeListeners, () => nativeModule.stopBackgroundService());
    },
  };
}
