import type { CaptureDevice } from '../capture/ports';
import type { Unsubscribe } from '../runtime/subscription';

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

/** A capture device with an RTMP client. It never retries, applies a timeout or changes the bitrate automatically. */
export interface StreamPublisher extends CaptureDevice {
  /** Applies to the stream's running encoder and to later connections, and never to a file. */
  setVideoBitrate: (bitrateBps: number) => void;
  /**
   * One attempt to connect and publish, with TLS host verification. The returned function closes the connection, and
   * `listener` is never called after it, or synchronously. The core closes every attempt, failed ones included, before
   * it starts the next, which can follow immediately.
   */
  publish: (destination: StreamDestination, listener: (event: ConnectionEvent) => void) => Unsubscribe;
}

/** The Keychain or the Android Keystore. Names match `[A-Za-z]+`. */
export interface SecureStorage {
  /** Resolves to null for a name that was never written. */
  readSecret: (name: string) => Promise<string | null>;
  writeSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}
