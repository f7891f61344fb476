import type { DisplayList, Rect, Size } from '../graphics/displayList';
import type { Unsubscribe } from '../runtime/subscription';

export const VIDEO_SOURCES = ['back', 'front', 'usb'] as const;
export type VideoSource = (typeof VIDEO_SOURCES)[number];

/** `phone` is the built-in microphone, selected explicitly. `camera` is the USB audio input. */
export const AUDIO_SOURCES = ['phone', 'camera'] as const;
export type AudioSource = (typeof AUDIO_SOURCES)[number];

/** H.264 and AAC. The size is landscape, with even dimensions. A file has its own video encoder. */
export interface EncoderSettings extends Size {
  framesPerSecond: number;
  keyframeIntervalS: number;
  videoBitrateBps: number;
  audioBitrateBps: number;
  fileBitrateBps: number;
  fileKeyframeIntervalS: number;
}

export interface UsbDevices {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

export type CaptureEvent =
  /** At least once a second while the selected USB camera delivers new frames. The core applies the timeout. */
  | 'usbFrame'
  /** A call, another app or the iOS background took the camera or the microphone. */
  | 'interruptionBegan'
  /** The core responds by selecting both sources again. */
  | 'interruptionEnded';

export type FileEvent =
  /** `firstFrameAgeMs` is the time from the file's first frame to this call. */
  | { kind: 'started'; firstFrameAgeMs: number }
  /** The encoder or a write failed. `detail` is for the log. */
  | { kind: 'failed'; detail: string };

/** A rectangle of the encoded frame, in pixels, and its content. */
export interface OverlayBitmap extends Rect {
  /** Premultiplied RGBA, 8 bits each, top row first, without padding. Valid only during the call that receives it. */
  pixels: Uint8Array;
}

/**
 * Camera, compositor and encoders. It holds no policy: it never retries, applies a timeout or falls back to another
 * source automatically.
 *
 * The core awaits each promise of this interface before it requests the next, except `stopCapture`, which can
 * interrupt a pending source selection. Except for `watchUsbDevices`, every call is between `startCapture`
 * and `stopCapture`. Synchronous calls must take effect in call order.
 */
export interface CaptureDevice {
  /** Reports the attached devices, possibly asynchronously, and then each change. Needs no permission. */
  watchUsbDevices: (listener: (devices: UsbDevices) => void) => Unsubscribe;
  /**
   * Prepares the encoders, unmuted and without overlays. The core then selects both sources. Whatever the interface
   * orientation, the picture is upright and is cropped to fill the frame.
   */
  startCapture: (settings: EncoderSettings, listener: (event: CaptureEvent) => void) => Promise<void>;
  /** Releases the camera, the microphone, the encoders and the overlays. Also called after `startCapture` rejects. */
  stopCapture: () => Promise<void>;
  /** Opens `source`, even if it is already selected. Rejects when it is absent or its USB permission is denied. */
  selectVideoSource: (source: VideoSource) => Promise<void>;
  /** Opens `source`, even if it is already selected. Rejects when it is absent. */
  selectAudioSource: (source: AudioSource) => Promise<void>;
  /** A muted stream keeps a silent audio track, and stays muted when the audio source changes. */
  setMuted: (isMuted: boolean) => void;
  /** Adds or replaces a layer that is blended before encoding. Called at most ten times a second per layer. */
  setOverlayBitmap: (layerId: string, bitmap: OverlayBitmap) => void;
  removeOverlayBitmap: (layerId: string) => void;
  /**
   * Writes the capture to a new fragmented MP4 file: one fragment per keyframe, without frame reordering. `filePath` is
   * a FileStore path in an existing directory. The returned function closes the file, and settles after the last write.
   * `listener` is never called after it, or synchronously. The core closes every file before it starts the next.
   */
  recordFile: (filePath: string, listener: (event: FileEvent) => void) => () => Promise<void>;
  /**
   * Holds Android's foreground service while a stream or a video uses the capture.
   * `onTick` is called every 100 ms from a native timer, because JavaScript timers stop in the background.
   * Does nothing on iOS.
   */
  enableBackgroundCapture: (onTick: () => void, onError: (error: unknown) => void) => Unsubscribe;
}

export interface CapturePermissionStatus {
  isCameraGranted: boolean;
  isMicrophoneGranted: boolean;
}

export interface CapturePermissions {
  /** Prompts for what is missing. On Android it also requests notifications, whose denial changes nothing. */
  requestPermissions: () => Promise<CapturePermissionStatus>;
  /** Never prompts. */
  readPermissions: () => Promise<CapturePermissionStatus>;
  openSystemSettings: () => void;
}

/** An offscreen surface for one gauge. Display lists are relative to its top left corner. */
export interface OverlaySurface {
  /** Paints `displayList` once and keeps the result as the background of every later `renderPixels`. */
  setStaticLayer: (displayList: DisplayList) => void;
  /** Returns the static layer with `dynamicLayer` over it, as `OverlayBitmap.pixels`. Valid until the next call. */
  renderPixels: (dynamicLayer: DisplayList) => Uint8Array;
  dispose: () => void;
}

export interface OverlayRasterizer {
  createSurface: (size: Size) => OverlaySurface;
}
