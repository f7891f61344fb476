import { shallow } from 'zustand/shallow';

import type { StreamPublisherModule } from '../../../modules/stream-publisher';
import type { StreamPublisher, UsbDevices } from '../../core/broadcast/ports';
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

export function createStreamPublisher(nativeModule: StreamPublisherModule): StreamPublisher {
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
    enableBackgroundStreaming(onTick, onError) {
      const removeListeners = combineNativeSubscriptions(
        nativeModule.addListener('onBackgroundTick', () => onTick()),
        nativeModule.addListener('onBackgroundError', ({ message }) => onError(new Error(message))),
      );
      nativeModule.startBackgroundService();
      return combineSubscriptions(removeListeners, () => nativeModule.stopBackgroundService());
    },
  };
}
