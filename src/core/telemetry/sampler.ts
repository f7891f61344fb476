import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import type { ReferenceCounter, ReadonlyStore } from '../runtime/store';
import { createEmitter, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { SensorChannel } from './channels';
import { createLatestValues, type AgePolicy } from './latestValues';
import { SAMPLE_INTERVAL_MS, type ChannelValues, type GnssFix } from './sample';

export interface Sample {
  /** The tick's time, as an integer on the monotonic clock. */
  timeMs: number;
  values: ChannelValues;
}

/**
 * Holds the latest value of each channel and samples them every 100 ms while `sensorReferences` is acquired.
 * Timers drift and stop in the background, so every input first emits the ticks that are due.
 */
export interface Sampler {
  /** The latest tick for displays, with short gaps bridged. */
  displayStore: ReadonlyStore<Sample>;
  /** Every tick, with the file's age limit applied. */
  onSample: Subscribe<Sample>;
  /** Fires before a sample of either kind is published. The listener replaces measured values by estimates. */
  onRawSample: Subscribe<Sample>;
  setFix: (fix: GnssFix) => void;
  /** Null makes the channel absent immediately. */
  setChannel: (channel: SensorChannel, value: number | null) => void;
  /** Call before applying any other event that blocks reflect. Returns the monotonic time as an integer. */
  emitDueTicks: () => number;
  /** Moves the tick grid so that the next tick is at `timeMs`, which must not be in the future. */
  alignTicks: (timeMs: number) => void;
}

export function createSampler({
  clock,
  sensorReferences,
}: {
  clock: Clock;
  sensorReferences: ReferenceCounter;
}): Sampler {
  const latestValues = createLatestValues();
  const samples = createEmitter<Sample>();
  const rawSamples = createEmitter<Sample>();
  const displayStore = createStore<Sample>(() => readSample(Math.floor(clock.getMonotonicMs()), 'displayed'));
  let nextTickMs = Infinity;
  let cancelTimer: Unsubscribe | undefined;

  function readSample(timeMs: number, policy: AgePolicy): Sample {
    const sample = { timeMs, values: latestValues.readValues(timeMs, policy) };
    rawSamples.emit(sample);
    return sample;
  }

  function emitDueTicks(): number {
    const nowMs = Math.floor(clock.getMonotonicMs());
    while (nextTickMs <= nowMs) {
      const timeMs = nextTickMs;
      nextTickMs += SAMPLE_INTERVAL_MS;
      if (samples.getListenerCount() > 0) samples.emit(readSample(timeMs, 'recorded'));
      if (nextTickMs > nowMs) displayStore.setState(readSample(timeMs, 'displayed'), true);
    }
    return nowMs;
  }

  function scheduleNextTick(): void {
    cancelTimer?.();
    if (nextTickMs !== Infinity) cancelTimer = clock.setTimer(handleTimer, nextTickMs - clock.getMonotonicMs());
  }

  function handleTimer(): void {
    try {
      emitDueTicks();
    } finally {
      scheduleNextTick();
    }
  }

  function alignTicks(timeMs: number): void {
    nextTickMs = timeMs;
    scheduleNextTick();
  }

  sensorReferences.subscribeWhileAcquired(() => {
    alignTicks(emitDueTicks());
    return () => alignTicks(Infinity);
  });

  return {
    displayStore,
    onSample: samples.subscribe,
    onRawSample: rawSamples.subscribe,
    setFix: (fix) => latestValues.setFix(fix, emitDueTicks()),
    setChannel: (channel, value) => latestValues.setChannel(channel, value, emitDueTicks()),
    emitDueTicks,
    alignTicks,
  };
}
