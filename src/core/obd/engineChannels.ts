import { createStore } from 'zustand/vanilla';

import { createRateMeter, type RateMeter } from '../runtime/rateMeter';
import type { ReadonlyStore } from '../runtime/store';
import { CHANNELS } from '../telemetry/channels';
import type { Sampler } from '../telemetry/sampler';
import type { ObdChannel } from './pids';
import type { ObdValues } from './replyParser';

/** `noChannels`: an ECU answers, but has none of the five channels. */
export type EcuStatus = 'searching' | 'live' | 'ignitionOff' | 'noChannels';

interface EngineState {
  ecuStatus: EcuStatus;
  /** Those that the ECU reported as unsupported or left unanswered, and that have never answered on this connection. */
  unsupportedChannels: readonly ObdChannel[];
}

/** The ECU status and channel support of the current connection. Values go to the sampler, so they never change `store`. */
export interface EngineChannels {
  store: ReadonlyStore<EngineState>;
  getRateHz: (channel: ObdChannel) => number | null;
  hasAnswered: (channel: ObdChannel) => boolean;
  publishValues: (channels: readonly ObdChannel[], values: ObdValues) => void;
  /** Ignores a channel that has answered. */
  markUnsupported: (channels: readonly ObdChannel[]) => void;
  setEcuStatus: (ecuStatus: EcuStatus) => void;
  /** Resets the connection's state, and makes its values absent immediately. */
  clearChannels: () => void;
}

export function createEngineChannels(sampler: Pick<Sampler, 'setChannel' | 'emitDueTicks'>): EngineChannels {
  const store = createStore<EngineState>(() => ({ ecuStatus: 'searching', unsupportedChannels: [] }));
  /** Has an entry for each channel that has answered. */
  const rateMeters = new Map<ObdChannel, RateMeter>();

  function setEcuStatus(ecuStatus: EcuStatus): void {
    if (store.getState().ecuStatus !== ecuStatus) store.setState({ ecuStatus });
  }

  function addChannel(channel: ObdChannel): RateMeter {
    const rateMeter = createRateMeter(CHANNELS[channel].maxGapMs);
    rateMeters.set(channel, rateMeter);
    store.setState({ unsupportedChannels: store.getState().unsupportedChannels.filter((other) => other !== channel) });
    return rateMeter;
  }

  return {
    store,
    setEcuStatus,
    getRateHz: (channel) => rateMeters.get(channel)?.getRateHz() ?? null,
    hasAnswered: (channel) => rateMeters.has(channel),
    publishValues(channels, values) {
      const nowMs = sampler.emitDueTicks();
      for (const channel of channels) {
        const value = values[channel];
        if (value === undefined) continue;
        (rateMeters.get(channel) ?? addChannel(channel)).pushEvent(nowMs);
        sampler.setChannel(channel, value);
      }
      setEcuStatus('live');
    },
    markUnsupported(channels) {
      const { unsupportedChannels } = store.getState();
      const addedChannels = channels.filter(
        (channel) => !rateMeters.has(channel) && !unsupportedChannels.includes(channel),
      );
      if (addedChannels.length > 0) store.setState({ unsupportedChannels: [...unsupportedChannels, ...addedChannels] });
    },
    clearChannels() {
      rateMeters.forEach((_, channel) => sampler.setChannel(channel, null));
      rateMeters.clear();
      store.setState(store.getInitialState());
    },
  };
}
