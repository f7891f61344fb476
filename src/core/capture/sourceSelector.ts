import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import { createTaskQueue } from '../runtime/taskQueue';
import type { Sampler } from '../telemetry/sampler';
import type { CaptureSettings } from './captureSettings';
import type { CaptureStore, UsbFallback } from './captureState';
import type { AudioSource, CaptureDevice, CaptureEvent, VideoSource } from './ports';

const USB_FRAME_TIMEOUT_MS = 5000;
const REOPEN_DELAY_MS = 2000;

export interface SourceDependencies {
  store: CaptureStore;
  captureDevice: CaptureDevice;
  settingsStore: ReadonlyStore<CaptureSettings>;
  sampler: Sampler;
  clock: Clock;
  logger: Logger;
}

/** Keeps the rider's sources open, and the phone's own while a USB one is unplugged or does not work. */
export interface SourceSelector {
  /** Rejects when one of the phone's own sources cannot be opened. */
  openSources: () => Promise<void>;
  handleEvent: (event: CaptureEvent) => void;
  dispose: Unsubscribe;
}

/** The video or the audio input. */
interface Input<Source> {
  usbSource: Source;
  fallbackSource: Source;
  openSource: (source: Source) => Promise<void>;
  /** Null when the input must be opened again. */
  activeSource: Source | null;
  hasUsbFailed: boolean;
}

function createInput<Source>(
  usbSource: Source,
  fallbackSource: Source,
  openSource: Input<Source>['openSource'],
): Input<Source> {
  return { usbSource, fallbackSource, openSource, activeSource: null, hasUsbFailed: false };
}

export function createSourceSelector(dependencies: SourceDependencies): SourceSelector {
  const { store, captureDevice, settingsStore, sampler, clock, logger } = dependencies;
  const enqueueTask = createTaskQueue();
  const video = createInput<VideoSource>('usb', 'back', captureDevice.selectVideoSource);
  const audio = createInput<AudioSource>('camera', 'phone', captureDevice.selectAudioSource);
  let usbFrameDeadlineMs = Infinity;
  let reopenAtMs = Infinity;
  let isSystemInterrupting = false;
  let isDisposed = false;

  function restartFrameTimeout(): void {
    usbFrameDeadlineMs = clock.getMonotonicMs() + USB_FRAME_TIMEOUT_MS;
  }

  async function openInput<Source>(input: Input<Source>, selected: Source, isAttached: boolean): Promise<UsbFallback> {
    const usbFault = input.hasUsbFailed ? 'failed' : null;
    const usbFallback = isAttached ? usbFault : 'unplugged';
    const fallback = selected === input.usbSource ? usbFallback : null;
    const source = fallback === null ? selected : input.fallbackSource;
    if (isDisposed || source === input.activeSource) return fallback;
    input.activeSource = null;
    try {
      await input.openSource(source);
    } catch (error) {
      if (source !== input.usbSource) throw error;
      logger.warn('Opening a USB source failed', error);
      input.hasUsbFailed = true;
      return openInput(input, selected, isAttached);
    }
    input.activeSource = source;
    restartFrameTimeout();
    return fallback;
  }

  function openSources(): Promise<void> {
    return enqueueTask('sources', async () => {
      const { videoSource, audioSource } = settingsStore.getState();
      const videoFallback = await openInput(video, videoSource, store.getState().usbDevices.hasCamera);
      const audioFallback = await openInput(audio, audioSource, store.getState().usbDevices.hasMicrophone);
      if (!isDisposed) store.setState({ videoFallback, audioFallback, isInterrupted: isSystemInterrupting });
    });
  }

  function updateSources(): void {
    reopenAtMs = Infinity;
    openSources().catch((error: unknown) => {
      if (isDisposed) return;
      if (!store.getState().isInterrupted) logger.error('Opening the camera or the microphone failed', error);
      reopenAtMs = clock.getMonotonicMs() + REOPEN_DELAY_MS;
      store.setState({ isInterrupted: true });
    });
  }

  function retryUsbSources(): void {
    video.hasUsbFailed = audio.hasUsbFailed = false;
    updateSources();
  }

  function checkDeadlines(): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs >= reopenAtMs) return updateSources();
    if (video.activeSource !== 'usb' || isSystemInterrupting || nowMs < usbFrameDeadlineMs) return;
    logger.warn(`The USB camera delivered no frame for ${USB_FRAME_TIMEOUT_MS} ms`);
    // On some phones, USB audio is what freezes the picture.
    (audio.activeSource === 'camera' ? audio : video).hasUsbFailed = true;
    restartFrameTimeout();
    updateSources();
  }

  return {
    openSources,
    handleEvent(event) {
      if (isDisposed) return;
      if (event === 'usbFrame') return restartFrameTimeout();
      isSystemInterrupting = event === 'interruptionBegan';
      if (isSystemInterrupting) return store.setState({ isInterrupted: true });
      video.activeSource = audio.activeSource = null;
      updateSources();
    },
    dispose: combineSubscriptions(
      () => (isDisposed = true),
      sampler.displayStore.subscribe(checkDeadlines),
      store.subscribe(({ usbDevices }, previous) => {
        if (usbDevices !== previous.usbDevices) retryUsbSources();
      }),
      settingsStore.subscribe(({ videoSource, audioSource }, previous) => {
        if (videoSource !== previous.videoSource || audioSource !== previous.audioSource) retryUsbSources();
      }),
    ),
  };
}
