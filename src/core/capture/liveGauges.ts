import { shallow } from 'zustand/vanilla/shallow';

import type { Size } from '../graphics/displayList';
import type { GaugeId, GaugeValues } from '../graphics/gauges/gauge';
import { createGauges } from '../graphics/gauges/gaugeLayout';
import { buildCompleteLapValues, type CompleteLapValues } from '../graphics/gauges/lapTimerGauge';
import type { GeoPath } from '../graphics/trackMap';
import type { PowerStatus } from '../runtime/devicePorts';
import type { Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { Sample, Sampler } from '../telemetry/sampler';
import type { UnitSettings } from '../telemetry/units';
import type { LapTimer } from '../timing/lapTimer';
import type { PredictedLap } from '../timing/live/passPredictor';
import type { Vehicles } from '../vehicles/vehicles';
import type { CaptureSettings } from './captureSettings';
import type { UpdateLiveMap } from './liveMap';
import type { Overlay } from './overlay';
import { getVideoBudget } from './videoBudget';

/** Keeps a persistent failure from filling the log. */
const RETRY_DELAY_MS = 5000;

/** These gauges are omitted until their value has been present once. */
const SOURCE_VALUES: Partial<Record<GaugeId, keyof GaugeValues>> = {
  speed: 'speedKmh',
  rpm: 'rpm',
  throttle: 'throttlePct',
  gear: 'gear',
  acceleration: 'longitudinalG',
  delta: 'deltaMs',
  map: 'position',
};

export interface GaugeDependencies {
  settingsStore: ReadonlyStore<CaptureSettings>;
  unitSettings: SettingsGroup<UnitSettings>;
  vehicles: Vehicles;
  lapTimer: LapTimer;
  getDeltaMs: () => number | null;
  getPredictedLap: () => PredictedLap | null;
  powerStore: ReadonlyStore<PowerStatus>;
  sampler: Sampler;
  logger: Logger;
}

/** Keeps sensor noise from sending a new bitmap on every tick. */
function roundToStep(value: number | null, step: number): number | null {
  return value === null ? null : Math.round(value / step) * step;
}

/** The lap timer gauge's values from the tick at `timeMs` until the next. */
export function readLapValues(
  { lapTimer, getPredictedLap }: Pick<GaugeDependencies, 'lapTimer' | 'getPredictedLap'>,
  timeMs: number,
): Pick<GaugeValues, 'lapIndex' | 'lapElapsedMs'> & CompleteLapValues {
  const { mode, runningLap, laps } = lapTimer.store.getState();
  const lap: PredictedLap | null = (mode === 'automatic' ? getPredictedLap() : null) ?? runningLap;
  return {
    lapIndex: lap?.index ?? null,
    // The text is truncated to tenths and stays for one interval. The interval's end keeps its error under 100 ms.
    lapElapsedMs: lap && Math.min(lap.endMs ?? Infinity, timeMs + SAMPLE_INTERVAL_MS - 1) - lap.startMs,
    ...buildCompleteLapValues(laps, timeMs),
  };
}

/** Shows the sampler's ticks on `overlay`, with the rider's current gauges, units and vehicle. Disposes of `overlay`. */
export function showLiveGauges(
  dependencies: GaugeDependencies,
  { overlay, frame, updateMap }: { overlay: Overlay; frame: Size; updateMap: UpdateLiveMap },
): Unsubscribe {
  const { settingsStore, unitSettings, vehicles, lapTimer, getDeltaMs, powerStore, sampler, logger } = dependencies;
  const idsWithSource = new Set<GaugeId>();
  let layoutInputs: object = {};
  let nextUpdateMs = -Infinity;

  function readGaugeValues({ timeMs, values }: Sample): GaugeValues {
    return {
      speedKmh: values.speedKmh,
      rpm: values.rpm,
      throttlePct: values.throttlePct,
      gear: values.gear,
      longitudinalG: roundToStep(values.longitudinalG, 0.05),
      leanDeg: roundToStep(values.leanDeg, 1),
      position: values.fix,
      ...readLapValues(dependencies, timeMs),
      deltaMs: getDeltaMs(),
    };
  }

  function updateLayout(track: GeoPath, values: GaugeValues): void {
    const { overlayGauges } = settingsStore.getState();
    const { speedUnit } = unitSettings.store.getState();
    const { kind, maxRpm, redlineRpm } = vehicles.getActiveVehicle();
    for (const id of overlayGauges) {
      const valueName = SOURCE_VALUES[id];
      if (valueName === undefined || values[valueName] !== null) idsWithSource.add(id);
    }
    const inputs = { overlayGauges, sourceCount: idsWithSource.size, kind, speedUnit, maxRpm, redlineRpm, track };
    if (shallow(inputs, layoutInputs)) return;
    const gaugeIds = overlayGauges.filter((id) => idsWithSource.has(id) && (id !== 'lean' || kind === 'motorcycle'));
    overlay.setGauges(createGauges(frame, gaugeIds, inputs));
    layoutInputs = inputs;
  }

  function showSample(sample: Sample): void {
    if (sample.timeMs < nextUpdateMs) return;
    // REC shifts the ticks by a fraction of an interval, which must not skip one.
    nextUpdateMs = sample.timeMs + getVideoBudget(powerStore.getState()).gaugeIntervalMs - SAMPLE_INTERVAL_MS + 1;
    try {
      const values = readGaugeValues(sample);
      updateLayout(updateMap(sample.values.fix, lapTimer.store.getState().laps.at(-1)), values);
      overlay.showValues(values);
    } catch (error) {
      logger.error('Updating the gauges failed', error);
      nextUpdateMs = sample.timeMs + RETRY_DELAY_MS;
    }
  }

  return combineSubscriptions(sampler.displayStore.subscribe(showSample), overlay.dispose);
}
