import type { ConnectionEvent, ConnectionFailure } from '../../src/core/broadcast/ports';
import { setRepeatingTimer, type Clock } from '../../src/core/runtime/clock';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import type { Unsubscribe } from '../../src/core/runtime/subscription';
import type { StreamConditions } from './streamConditions';

const HANDSHAKE_MS = 400;
const REPORT_INTERVAL_MS = 1000;
/** Like Android's queue, which drops the frames that follow. */
const QUEUE_CAPACITY_S = 5;

interface SimulatedLink {
  clock: Clock;
  conditions: ReadonlyStore<StreamConditions>;
  /** Video and audio. */
  getEncodedBitrateBps: () => number;
}

/** One RTMP connection, as a queue that the encoder fills and the uplink drains. */
export function openSimulatedConnection(
  { clock, conditions, getEncodedBitrateBps }: SimulatedLink,
  url: string,
  listener: (event: ConnectionEvent) => void,
): Unsubscribe {
  const queue: { durationS: number; bitrateBps: number }[] = [];
  const getBufferSeconds = (): number => queue.reduce((sum, { durationS }) => sum + durationS, 0);
  const disposers = [clock.setTimer(finishHandshake, HANDSHAKE_MS)];
  const closeConnection = (): void => disposers.forEach((dispose) => dispose());

  function failConnection(failure: ConnectionFailure, reason: string): void {
    closeConnection();
    // Like the real libraries, it quotes the URL, key included.
    listener({ kind: 'failed', failure, detail: `${reason}: ${url}` });
  }

  function sendOneSecond(): void {
    const { uplinkBps } = conditions.getState();
    queue.push({ durationS: Math.min(1, QUEUE_CAPACITY_S - getBufferSeconds()), bitrateBps: getEncodedBitrateBps() });
    let remainingBits = uplinkBps;
    while (queue.length > 0 && remainingBits > 0) {
      const queuedBits = queue[0].durationS * queue[0].bitrateBps;
      if (queuedBits <= remainingBits) queue.shift();
      else queue[0].durationS -= remainingBits / queue[0].bitrateBps;
      remainingBits = Math.max(0, remainingBits - queuedBits);
    }
    listener({ kind: 'statistics', bufferSeconds: getBufferSeconds(), sentBitrateBps: uplinkBps - remainingBits });
  }

  function finishHandshake(): void {
    if (conditions.getState().isNetworkLost) return failConnection('unreachable', 'Unable to resolve host');
    if (conditions.getState().isKeyRefused) return failConnection('refused', 'NetStream.Publish.BadName');
    disposers.push(
      setRepeatingTimer(clock, sendOneSecond, REPORT_INTERVAL_MS),
      conditions.subscribe(({ isNetworkLost }) => isNetworkLost && failConnection('dropped', 'Broken pipe')),
    );
    listener({ kind: 'published' });
  }

  return closeConnection;
}
