import type { DisplayList, Rect, Size } from '../graphics/displayList';
import type { Unsubscribe } from '../runtime/subscription';

export const VIDEO_SOURCES = ['back', 'front', 'usb'] as const;
export type VideoSource = (typeof VIDEO_SOURCES)[number];

/** `phone` is the built-in microphone, selected explicitly. `camera` is the USB audio input. */
export const AUDIO_SOURCES = ['phone', 'camera'] as const;
export type AudioSource = (typeof AUDIO_SOURCES)[number];

/** H.264 at a constant bitrate, and AAC. The size is landscape, with even dimensions. */
export interface EncoderSettings extends Size {
  framesPerSecond: number;
  keyframeIntervalS: number;
  videoBitrateBps: number;
  audioBitrateBps: number;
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

export interface StreamDestination {
  /** `rtmp://` or `rtmps://`, a host and an application, without a trailing slash. */
  ingestUrl: string;
  /** Can contain `?` and `&`. Must not be encoded or logged. */
  streamKey: string;
}

/**
 * `unreachable`: DNS, TCP or TLS failed, so the key was never sent.
 * `refused`: a server accepted the socket, then failed the RTMP handshake, answered with an error or closed.
 * `dropped`: the connection ended after `published`.
 */
export type ConnectionFailure = 'unreachable' | 'refused' | 'dropped';

export interface SendStatistics {
  /** Duration of the encoded media that waits in the send queue. */
  bufferSeconds: number;
  /** Audio and video written to the socket since the previous report, per second. */
  sentBitrateBps: number;
}

export type ConnectionEvent =
  /** The server answered `NetStream.Publish.Start`. */
  | { kind: 'published' }
  /** Once a second after `published`. The core treats missing reports as a stall. */
  | ({ kind: 'statistics' } & SendStatistics)
  /** The attempt's last event. `detail` is the library's text for the log; the core removes the key from it. */
  | { kind: 'failed'; failure: ConnectionFailure; detail: string };

/** A rectangle of the encoded frame, in pixels, and its content. */
export interface OverlayBitmap extends Rect {
  /** Premultiplied RGBA, 8 bits each, top row first, without padding. Valid only during the call that receives it. */
  pixels: Uint8Array;
}

/**
 * Camera, compositor, encoder and RTMP client. It holds no policy: it never retries, applies a timeout, changes the
 * bitrate or falls back to another source by itself.
 *
 * The core awaits each promise before it calls the next asynchronous function, except `stopCapture`, which can
 * interrupt a pending source selection. Except for `watchUsbDevices`, every call is between `startCapture`
 * and `stopCapture`. Synchronous calls must take effect in call order.
 */
export interface StreamPublisher {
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
  /** Applies to the running encoder and to later connections. */
  setVideoBitrate: (bitrateBps: number) => void;
  /** Adds or replaces a layer that is blended before encoding. Called at most ten times a second per layer. */
  setOverlayBitmap: (layerId: string, bitmap: OverlayBitmap) => void;
  removeOverlayBitmap: (layerId: string) => void;
  /**
   * One attempt to connect and publish, with TLS host verification. The returned function closes the connection, and
   * `listener` is never called after it, or synchronously. The core closes every attempt, failed ones included, before
   * it starts the next, which can follow at once.
   */
  publish: (destination: StreamDestination, listener: (event: ConnectionEvent) => void) => Unsubscribe;
  /**
   * Holds Android's foreground service from the Start press until the broadcast ends, across reconnections.
   * `onTick` is called every 100 ms from a native timer, because JavaScript timers stop in the background.
   * Does nothing on iOS.
   */
  enableBackgroundStreaming: (onTick: () => void, onError: (error: unknown) => void) => Unsubscribe;
}

/** The Keychain or the Android Keystore. Names match `[A-Za-z]+`. */
export interface SecureStorage {
  /** Resolves to null for a name that was never written. */
  readSecret: (name: string) => Promise<string | null>;
  writeSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}

export interface CapturePermissionStatus {
  isCameraGranted: boolean;
  isMicrophoneGranted: boolean;
}

export interface CapturePermissions {
  /** Prompts for what is missing. On Android it also asks for notifications, whose denial changes nothing. */
  requestPermissions: () => Promise<CapturePermissionStatus>;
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
