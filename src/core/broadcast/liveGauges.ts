import { shallow } from 'zustand/vanilla/shallow';

import type { Size } from '../graphics/displayList';
import type { GaugeValues } from '../graphics/gauges/gauge';
import { createGauges } from '../graphics/gauges/gaugeLayout';
import type { GeoPath } from '../graphics/trackMap';
import type { PowerStatus } from '../runtime/devicePorts';
import type { Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import { findBestLap } from '../telemetry/lap';
import type { Sample, Sampler } from '../telemetry/sampler';
import type { UnitSettings } from '../telemetry/units';
import type { LapTimer } from '../timing/lapTimer';
import type { Vehicles } from '../vehicles/vehicles';
import { createLiveTrack } from './liveTrack';
import type { Overlay } from './overlay';
import type { StreamSettings } from './streamSettings';
import { getVideoBudget } from './videoBudget';

/** Keeps a persistent failure from filling the log. */
const RETRY_DELAY_MS = 5000;

export interface GaugeDependencies {
  streamSettings: SettingsGroup<StreamSettings>;
  unitSettings: SettingsGroup<UnitSettings>;
  vehicles: Vehicles;
  lapTimer: LapTimer;
  getDeltaMs: () => number | null;
  powerStore: ReadonlyStore<PowerStatus>;
  sampler: Sampler;
  logger: Logger;
}

function readGaugeValues({ timeMs, values }: Sample, { lapTimer, getDeltaMs }: GaugeDependencies): GaugeValues {
  const { runningLap, laps } = lapTimer.store.getState();
  return {
    speedKmh: values.speedKmh,
    rpm: values.rpm,
    // Rounded, so that sensor noise does not send a new bitmap on every tick.
    leanDeg: values.leanDeg === null ? null : Math.round(values.leanDeg),
    position: values.fix,
    lapIndex: runningLap?.index ?? null,
    lapElapsedMs: runningLap === null ? null : timeMs - runningLap.startMs,
    lastLapMs: laps.at(-1)?.durationMs ?? null,
    bestLapMs: findBestLap(laps)?.durationMs ?? null,
    deltaMs: getDeltaMs(),
  };
}

/** Shows the sampler's ticks on `overlay`, with the rider's current gauges, units and vehicle. Disposes of `overlay`. */
export function showLiveGauges(dependencies: GaugeDependencies, overlay: Overlay, frame: Size): Unsubscribe {
  const { streamSettings, unitSettings, vehicles, lapTimer, powerStore, sampler, logger } = dependencies;
  const updateTrack = createLiveTrack();
  let layoutInputs: object = {};
  let nextUpdateMs = -Infinity;

  function updateLayout(track: GeoPath): void {
    const { overlayGauges } = streamSettings.store.getState();
    const { speedUnit } = unitSettings.store.getState();
    const { kind, maxRpm, redlineRpm } = vehicles.getActiveVehicle();
    const inputs = { overlayGauges, kind, speedUnit, maxRpm, redlineRpm, track };
    if (shallow(inputs, layoutInputs)) return;
    const gaugeIds = overlayGauges.filter((id) => id !== 'lean' || kind === 'motorcycle');
    overlay.setGauges(createGauges(frame, gaugeIds, inputs));
    layoutInputs = inputs;
  }

  function showSample(sample: Sample): void {
    if (sample.timeMs < nextUpdateMs) return;
    nextUpdateMs = sample.timeMs + getVideoBudget(powerStore.getState()).gaugeIntervalMs;
    try {
      updateLayout(updateTrack(sample.values.fix, lapTimer.store.getState().laps.at(-1)));
      overlay.showValues(readGaugeValues(sample, dependencies));
    } catch (error) {
      logger.error('Updating the gauges failed', error);
      nextUpdateMs = sample.timeMs + RETRY_DELAY_MS;
    }
  }

  return combineSubscriptions(sampler.displayStore.subscribe(showSample), overlay.dispose);
}
