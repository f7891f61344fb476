import { OBD_CHANNELS, type ObdChannel } from './pids';

/** A channel that has answered on this connection keeps its slots until this many consecutive misses. */
const MAX_MISS_COUNT = 5;
const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 60_000;

interface PollSchedule {
  /** One channel, or with `canPair` the first-priority channel and another. */
  selectChannels: (nowMs: number, canPair: boolean) => ObdChannel[];
  recordResult: (channels: readonly ObdChannel[], hasValues: boolean, nowMs: number) => void;
}

interface ChannelState {
  isUntried: boolean;
  missCount: number;
  /** Null while the channel has regular slots. */
  nextProbeMs: number | null;
}

interface PollScheduleOptions {
  /** The others are only probed periodically, because an ECU can miss the support request. */
  expectedChannels: readonly ObdChannel[];
  hasAnswered: (channel: ObdChannel) => boolean;
  startMs: number;
}

function countTrailingZeroBits(value: number): number {
  return 31 - Math.clz32(value & -value);
}

/**
 * A weighted round-robin in which each channel gets half the slots of the one before it:
 * rpm, throttle, rpm, speed, rpm, throttle, rpm, a temperature. At 4 requests a second, that keeps every channel
 * within the age for which displays hold it.
 */
export function createPollSchedule({ expectedChannels, hasAnswered, startMs }: PollScheduleOptions): PollSchedule {
  const states = Object.fromEntries(
    OBD_CHANNELS.map((channel): [ObdChannel, ChannelState] => {
      const isExpected = expectedChannels.includes(channel);
      const nextProbeMs = isExpected ? null : startMs + MAX_PROBE_DELAY_MS;
      return [channel, { isUntried: isExpected, missCount: isExpected ? 0 : Infinity, nextProbeMs }];
    }),
  ) as Record<ObdChannel, ChannelState>;
  let activeChannels = listActiveChannels();
  /** Odd slots belong to the first of `activeChannels`. */
  let turn = 0;

  function listActiveChannels(): readonly ObdChannel[] {
    const channels = OBD_CHANNELS.filter((channel) => states[channel].nextProbeMs === null);
    return channels.length > 0 ? channels : expectedChannels;
  }

  function isUntried(channel: ObdChannel): boolean {
    return states[channel].isUntried;
  }

  function isAnswering(channel: ObdChannel): boolean {
    return !isUntried(channel) && states[channel].missCount === 0;
  }

  function findDueProbe(nowMs: number): ObdChannel | undefined {
    return OBD_CHANNELS.find((channel) => nowMs >= (states[channel].nextProbeMs ?? Infinity));
  }

  function selectSecondaryChannel(nowMs: number): ObdChannel {
    return (
      activeChannels.find(isUntried) ??
      (turn % 4 === 0 ? findDueProbe(nowMs) : undefined) ??
      activeChannels[Math.min(countTrailingZeroBits(turn), activeChannels.length - 1)]
    );
  }

  function updateChannel(channel: ObdChannel, hasValue: boolean, nowMs: number): void {
    const state = states[channel];
    const wasActive = state.nextProbeMs === null;
    state.isUntried = false;
    state.missCount = hasValue ? 0 : state.missCount + 1;
    const excessMissCount = state.missCount - (hasValue || hasAnswered(channel) ? MAX_MISS_COUNT : 1);
    const isActive = excessMissCount < 0;
    state.nextProbeMs = isActive
      ? null
      : nowMs + Math.min(MAX_PROBE_DELAY_MS, MIN_PROBE_DELAY_MS * 2 ** excessMissCount);
    if (isActive !== wasActive) activeChannels = listActiveChannels();
  }

  return {
    selectChannels(nowMs, canPair) {
      const primaryChannel = activeChannels[0];
      if (++turn % 2 === 1) return [primaryChannel];
      const channel = selectSecondaryChannel(nowMs);
      const isPaired = canPair && channel !== primaryChannel && isAnswering(primaryChannel) && isAnswering(channel);
      return isPaired ? [primaryChannel, channel] : [channel];
    },
    recordResult(channels, hasValues, nowMs) {
      const primaryChannel = activeChannels[0];
      for (const channel of channels) updateChannel(channel, hasValues, nowMs);
      // A pair replaces the primary channel's next slot, and its first miss repeats its slot.
      if (channels.length > 1 && hasValues) turn++;
      else if (turn % 2 === 1 && states[primaryChannel].missCount === 1) turn--;
    },
  };
}
