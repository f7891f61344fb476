import type { ConnectionEvent, SendStatistics } from './ports';

const CONNECT_TIMEOUT_MS = 10_000;
/** The libraries have no write timeout, so a connection that sends nothing for this long is closed. */
const STALL_TIMEOUT_MS = 10_000;
/** The last delay repeats. */
const RETRY_DELAYS_MS = [2000, 4000, 8000];
export const MAX_OUTAGE_MS = 60_000;
/** An outage ends only when a connection has sent for this long, so a server that accepts and closes times out. */
const STABLE_CONNECTION_MS = 5000;
/** The send queue is unbounded on iOS. Reconnecting discards it. */
const MAX_BUFFER_SECONDS = 20;

/** `keyExpired`: the server refuses a key that it accepted earlier in this broadcast. */
export type ConnectionError = 'keyRejected' | 'keyExpired' | 'unreachable' | 'timedOut' | 'connectionLost';

interface Outage {
  startMs: number;
  retryCount: number;
  isLastAttemptRefused: boolean;
}

/** Times are monotonic. An attempt without an outage is the broadcast's first. */
type ConnectionState =
  | { phase: 'attempting'; deadlineMs: number; outage: Outage | null }
  | { phase: 'publishing'; deadlineMs: number; outage: Outage | null; publishedAtMs: number }
  | { phase: 'waiting'; deadlineMs: number; outage: Outage }
  | { phase: 'failed'; error: ConnectionError };

type ActiveState = Exclude<ConnectionState, { phase: 'failed' }>;

export type ConnectionInput = ConnectionEvent | { kind: 'tick' };

interface ConnectionContext {
  nowMs: number;
  isRetryUnlimited: boolean;
  /** The connection sends no data while the camera is interrupted. */
  isInterrupted: boolean;
}

/** `hasBeenLive` is true when the destination has already accepted this broadcast. */
export function createConnectionState(nowMs: number, hasBeenLive: boolean): ConnectionState {
  const outage = hasBeenLive ? { startMs: nowMs, retryCount: 0, isLastAttemptRefused: false } : null;
  return { phase: 'attempting', deadlineMs: nowMs + CONNECT_TIMEOUT_MS, outage };
}

/**
 * A server also refuses a valid key while it holds the previous connection, so only the refusal
 * of a Start or a Retry is final.
 */
function applyFailure(state: ActiveState, firstAttemptError: ConnectionError, nowMs: number): ConnectionState {
  if (state.phase === 'attempting' && state.outage === null) return { phase: 'failed', error: firstAttemptError };
  const { startMs, retryCount } = state.outage ?? { startMs: nowMs, retryCount: 0 };
  const isLastAttemptRefused = state.phase === 'attempting' && firstAttemptError === 'keyRejected';
  if (isLastAttemptRefused && retryCount === 0) return { phase: 'failed', error: 'keyExpired' };
  const delayMs = RETRY_DELAYS_MS[Math.min(retryCount, RETRY_DELAYS_MS.length - 1)];
  return {
    phase: 'waiting',
    deadlineMs: nowMs + delayMs,
    outage: { startMs, retryCount: retryCount + 1, isLastAttemptRefused },
  };
}

function applyTick(state: ActiveState, { nowMs, isRetryUnlimited }: ConnectionContext): ConnectionState {
  const outageMs = state.phase === 'publishing' || state.outage === null ? 0 : nowMs - state.outage.startMs;
  if (outageMs >= MAX_OUTAGE_MS && !isRetryUnlimited) {
    return { phase: 'failed', error: state.outage?.isLastAttemptRefused ? 'keyExpired' : 'connectionLost' };
  }
  if (nowMs < state.deadlineMs) return state;
  if (state.phase !== 'waiting') return applyFailure(state, 'timedOut', nowMs);
  return { phase: 'attempting', deadlineMs: nowMs + CONNECT_TIMEOUT_MS, outage: state.outage };
}

function applyStatistics(state: ActiveState, statistics: SendStatistics, context: ConnectionContext): ConnectionState {
  const { nowMs, isInterrupted } = context;
  if (state.phase !== 'publishing') return state;
  if (statistics.bufferSeconds > MAX_BUFFER_SECONDS) return applyFailure(state, 'timedOut', nowMs);
  if (statistics.sentBitrateBps === 0 && !isInterrupted) return state;
  const isStable = nowMs - state.publishedAtMs >= STABLE_CONNECTION_MS;
  return { ...state, deadlineMs: nowMs + STALL_TIMEOUT_MS, outage: isStable ? null : state.outage };
}

export function applyConnectionInput(
  state: ConnectionState,
  input: ConnectionInput,
  context: ConnectionContext,
): ConnectionState {
  if (state.phase === 'failed') return state;
  const { nowMs } = context;
  switch (input.kind) {
    case 'tick':
      return applyTick(state, context);
    case 'statistics':
      return applyStatistics(state, input, context);
    case 'published':
      if (state.phase !== 'attempting') return state;
      return { phase: 'publishing', deadlineMs: nowMs + STALL_TIMEOUT_MS, outage: state.outage, publishedAtMs: nowMs };
    case 'failed':
      if (state.phase === 'waiting') return state;
      return applyFailure(state, input.failure === 'unreachable' ? 'unreachable' : 'keyRejected', nowMs);
  }
}
