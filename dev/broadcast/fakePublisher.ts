import { createStore } from 'zustand/vanilla';

import type { StreamPublisher } from '../../src/core/broadcast/ports';
import type {
  AudioSource,
  CaptureEvent,
  EncoderSettings,
  OverlayBitmap,
  VideoSource,
} from '../../src/core/capture/ports';
import { setRepeatingTimer } from '../../src/core/runtime/clock';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../../src/core/runtime/subscription';
import { openSimulatedConnection } from './simulatedConnection';
import { createFileRecorder, createTimestampEncoder, type FileEnvironment } from './simulatedFile';
import type { StreamConditions } from './streamConditions';

const USB_FRAME_EVENT_INTERVAL_MS = 1000;
const BACKGROUND_TICK_INTERVAL_MS = 100;

/** The encoder's configuration and inputs. */
export interface EncoderState {
  /** Null while the capture is stopped. `videoBitrateBps` follows `setVideoBitrate`. */
  settings: EncoderSettings | null;
  videoSource: VideoSource | null;
  audioSource: AudioSource | null;
  isMuted: boolean;
  overlays: Map<string, OverlayBitmap>;
}

export interface FakePublisher {
  port: StreamPublisher;
  environment: FileEnvironment;
  encoder: ReadonlyStore<EncoderState>;
  /** Throws while the capture is stopped. */
  getEncoderSettings: () => EncoderSettings;
}

function createEncoderState(settings: EncoderSettings | null): EncoderState {
  return { settings, videoSource: null, audioSource: null, isMuted: false, overlays: new Map() };
}

export function createFakePublisher(environment: FileEnvironment): FakePublisher {
  const { clock, conditions } = environment;
  const encoder = createStore<EncoderState>(() => createEncoderState(null));
  let stopCaptureEvents: Unsubscribe | undefined;

  function getEncoderSettings(): EncoderSettings {
    const { settings } = encoder.getState();
    if (settings === null) throw new Error('The capture is stopped');
    return settings;
  }

  function emitCaptureEvents(listener: (event: CaptureEvent) => void): Unsubscribe {
    const emitUsbFrame = (): void => {
      const { isUsbAttached, isUsbFrozen } = conditions.getState();
      if (encoder.getState().videoSource === 'usb' && isUsbAttached && !isUsbFrozen) listener('usbFrame');
    };
    return combineSubscriptions(
      setRepeatingTimer(clock, emitUsbFrame, USB_FRAME_EVENT_INTERVAL_MS),
      conditions.subscribe(({ isCameraInUse }, previous) => {
        if (isCameraInUse === previous.isCameraInUse) return;
        if (isCameraInUse) encoder.setState({ videoSource: null, audioSource: null });
        listener(isCameraInUse ? 'interruptionBegan' : 'interruptionEnded');
      }),
    );
  }

  function selectSource(patch: Partial<EncoderState>, isUsbSource: boolean): Promise<void> {
    const { isUsbAttached, isCameraInUse } = conditions.getState();
    if (isCameraInUse) return Promise.reject(new Error('The camera is in use'));
    if (isUsbSource && !isUsbAttached) return Promise.reject(new Error('No USB device is attached'));
    return Promise.resolve(encoder.setState(patch));
  }

  const getEncodedBitrateBps = (): number =>
    getEncoderSettings().videoBitrateBps + getEncoderSettings().audioBitrateBps;

  const port: StreamPublisher = {
    watchUsbDevices(listener) {
      const reportDevices = ({ isUsbAttached }: StreamConditions): void =>
        listener({ hasCamera: isUsbAttached, hasMicrophone: isUsbAttached });
      reportDevices(conditions.getState());
      return conditions.subscribe(reportDevices);
    },
    startCapture(settings, listener) {
      if (encoder.getState().settings !== null) return Promise.reject(new Error('The capture is already running'));
      stopCaptureEvents = emitCaptureEvents(listener);
      return Promise.resolve(encoder.setState(createEncoderState(settings)));
    },
    stopCapture() {
      stopCaptureEvents?.();
      return Promise.resolve(encoder.setState(createEncoderState(null)));
    },
    selectVideoSource: (videoSource) => selectSource({ videoSource }, videoSource === 'usb'),
    selectAudioSource: (audioSource) => selectSource({ audioSource }, audioSource === 'camera'),
    setMuted: (isMuted) => encoder.setState({ isMuted }),
    setVideoBitrate: (videoBitrateBps) => encoder.setState({ settings: { ...getEncoderSettings(), videoBitrateBps } }),
    setOverlayBitmap(layerId, bitmap) {
      encoder.getState().overlays.set(layerId, { ...bitmap, pixels: new Uint8Array(bitmap.pixels) });
    },
    removeOverlayBitmap: (layerId) => encoder.getState().overlays.delete(layerId),
    publish: ({ ingestUrl, streamKey }, listener) =>
      openSimulatedConnection({ clock, conditions, getEncodedBitrateBps }, `${ingestUrl}/${streamKey}`, listener),
    recordFile: createFileRecorder(environment, createTimestampEncoder(clock)),
    enableBackgroundCapture: (onTick) => setRepeatingTimer(clock, onTick, BACKGROUND_TICK_INTERVAL_MS),
  };
  return { port, environment, encoder, getEncoderSettings };
}
