import type { CaptureState } from '../capture/captureState';
import { getVideoBudget } from '../capture/videoBudget';
import type { Clock } from '../runtime/clock';
import type { PowerStatus } from '../runtime/devicePorts';
import { runIsolated, type Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { Sampler } from '../telemetry/sampler';
import { adaptBitrate, createBitrateState, type BitrateState } from './bitrateControl';
import type { BroadcastStore } from './broadcastState';
import {
  applyConnectionInput,
  createConnectionState,
  type ConnectionError,
  type ConnectionInput,
} from './connectionState';
import type { SendStatistics, StreamDestination, StreamPublisher } from './ports';
import { createRedactingLogger } from './redactingLogger';
import { getSecretPath, resolveDestination } from './streamFields';
import type { StreamSettings } from './streamSettings';

const WEAK_BUFFER_SECONDS = 3;
const TICK_INPUT = { kind: 'tick' } as const;

export interface ConnectionDependencies {
  capture: { store: ReadonlyStore<CaptureState> };
  streamPublisher: StreamPublisher;
  streamSettings: SettingsGroup<StreamSettings>;
  powerStore: ReadonlyStore<PowerStatus>;
  sampler: Sampler;
  clock: Clock;
  logger: Logger;
}

interface ConnectionRequest {
  store: BroadcastStore;
  destination: StreamDestination;
  presetBitrateBps: number;
  onError: (error: ConnectionError) => void;
}

/** Publishes the running capture, reconnects and adapts the bitrate. Deadlines are checked on the sampler's ticks. */
export function openConnection(dependencies: ConnectionDependencies, request: ConnectionRequest): Unsubscribe {
  const { store } = request;
  const { capture, streamPublisher, streamSettings, powerStore, sampler, clock } = dependencies;
  const logger = createRedactingLogger(dependencies.logger, getSecretPath(request.destination));
  let state = createConnectionState(clock.getMonotonicMs(), store.getState().liveSinceMs !== null);
  /** Starts at 0, because the encoder can still have an earlier broadcast's bitrate. */
  let bitrate = createBitrateState(0);
  let retryBitrateBps = Infinity;
  let closeSocket: Unsubscribe | undefined;

  function getMaxBitrateBps(): number {
    return request.presetBitrateBps * getVideoBudget(powerStore.getState()).bitrateRatio;
  }

  function setBitrate(newBitrate: BitrateState): void {
    if (newBitrate.bitrateBps !== bitrate.bitrateBps) streamPublisher.setVideoBitrate(newBitrate.bitrateBps);
    bitrate = newBitrate;
  }

  function startAttempt(): void {
    setBitrate(createBitrateState(Math.min(retryBitrateBps, getMaxBitrateBps())));
    retryBitrateBps = Infinity;
    closeSocket = streamPublisher.publish(resolveDestination(request.destination), handleInput);
  }

  function closeAttempt(): void {
    if (closeSocket !== undefined) runIsolated(logger, 'Closing the stream connection', closeSocket);
    closeSocket = undefined;
  }

  function applyStatistics(statistics: SendStatistics): void {
    const { sentBitrateBps, bufferSeconds } = statistics;
    store.setState({ sentBitrateBps, isConnectionWeak: bufferSeconds > WEAK_BUFFER_SECONDS });
    setBitrate(adaptBitrate(bitrate, statistics, getMaxBitrateBps()));
  }

  function enterPhase(cause: ConnectionInput): void {
    if (state.phase === 'attempting') return startAttempt();
    if (state.phase === 'publishing') {
      logger.info('Stream is live');
      return store.setState({ status: 'live', liveSinceMs: store.getState().liveSinceMs ?? clock.getMonotonicMs() });
    }
    closeAttempt();
    if (cause.kind === 'failed') logger.warn(`Stream connection ${cause.failure}`, cause.detail);
    else logger.warn(cause.kind === 'tick' ? 'Stream connection timed out' : 'Stream send queue overflowed');
    if (state.phase === 'failed') return request.onError(state.error);
    // After an overflow the link is known to be slow, and the preset would overflow again.
    if (cause.kind === 'statistics') retryBitrateBps = bitrate.bitrateBps;
    store.setState({ status: 'reconnecting', sentBitrateBps: null, isConnectionWeak: false });
  }

  function handleInput(input: ConnectionInput): void {
    runIsolated(logger, 'Stream connection', () => {
      const previousPhase = state.phase;
      state = applyConnectionInput(state, input, {
        nowMs: clock.getMonotonicMs(),
        isRetryUnlimited: streamSettings.store.getState().isRetryUnlimited,
        isInterrupted: capture.store.getState().isInterrupted,
      });
      if (state.phase !== previousPhase) enterPhase(input);
      else if (state.phase === 'publishing' && input.kind === 'statistics') applyStatistics(input);
    });
  }

  runIsolated(logger, 'Stream connection', startAttempt);
  return combineSubscriptions(
    sampler.displayStore.subscribe(() => handleInput(TICK_INPUT)),
    closeAttempt,
  );
}
