import { z } from 'zod';

import { scaleDisplayList, type Size } from '../../src/core/graphics/displayList';
import { GAUGE_IDS, type Gauge, type GaugeId, type GaugeValues } from '../../src/core/graphics/gauges/gauge';
import { clampValue } from '../../src/core/runtime/clampValue';
import { getLapEndMs, type Lap } from '../../src/core/telemetry/lap';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import type { Layer } from '../canvas/layers';
import { roundToEven } from '../video/frameSize';
import { createGaugeValueReader } from './gaugeValues';
import { createLogGauges } from './logGauges';

export const GAUGE_SCALE_RANGE = [0.5, 2] as const;

/** The gauge's center as fractions of the frame, and its size relative to the default. */
const placementSchema = z.object({
  x: z.number(),
  y: z.number(),
  scale: z.number().min(GAUGE_SCALE_RANGE[0]).max(GAUGE_SCALE_RANGE[1]),
});
const placementsSchema = z.partialRecord(z.enum(GAUGE_IDS), placementSchema).default({});
export type Placement = z.infer<typeof placementSchema>;

export const gaugeSettingsSchema = z.object({
  gaugeIds: z.array(z.enum(GAUGE_IDS)).default([...GAUGE_IDS]),
  speedUnit: z.enum(['kmh', 'mph']).default('kmh'),
  placements: z.object({ landscape: placementsSchema, portrait: placementsSchema }).prefault({}),
});
export type GaugeSettings = z.infer<typeof gaugeSettingsSchema>;

export type GaugeLayer = Layer & { id: GaugeId };

export function getOrientation({ width, height }: Size): keyof GaugeSettings['placements'] {
  return width >= height ? 'landscape' : 'portrait';
}

function applyPlacement(gauge: Gauge, frame: Size, { x, y, scale }: Placement): Gauge {
  const [width, height] = [gauge.bounds.width, gauge.bounds.height].map((length) => roundToEven(length * scale + 1));
  const getStart = (fraction: number, length: number, frameLength: number): number =>
    clampValue(roundToEven(fraction * frameLength - length / 2), 0, frameLength - length);
  return {
    id: gauge.id,
    bounds: { x: getStart(x, width, frame.width), y: getStart(y, height, frame.height), width, height },
    staticLayer: scaleDisplayList(gauge.staticLayer, scale),
    buildDynamicLayer: (values) => scaleDisplayList(gauge.buildDynamicLayer(values), scale),
  };
}

/** In a lap's own video, the timer stays at 0 before the lap, and holds the finished time after it. */
function readClipValues(readValues: (timeMs: number) => GaugeValues, lap: Lap, timeMs: number): GaugeValues {
  const values = { ...readValues(timeMs), lapIndex: lap.index, finishedLap: null };
  if (timeMs < lap.startMs) return { ...values, lapElapsedMs: 0, deltaMs: null };
  if (timeMs < getLapEndMs(lap)) return values;
  return { ...values, lapElapsedMs: null, deltaMs: null, finishedLap: readValues(getLapEndMs(lap)).finishedLap };
}

export function createGaugeLayers(log: EstimatedLog, frame: Size, settings: GaugeSettings, lap?: Lap): GaugeLayer[] {
  const estimatedLog = { ...log, fixes: log.trajectory };
  const readGaugeValues = createGaugeValueReader(estimatedLog);
  let cached: { timeMs: number; values: GaugeValues } | undefined;
  function getValues(timeMs: number): GaugeValues {
    if (cached?.timeMs !== timeMs) {
      cached = { timeMs, values: lap ? readClipValues(readGaugeValues, lap, timeMs) : readGaugeValues(timeMs) };
    }
    return cached.values;
  }
  return createLogGauges(estimatedLog, frame, settings).map((defaultGauge) => {
    const placement = settings.placements[getOrientation(frame)][defaultGauge.id];
    const gauge = placement === undefined ? defaultGauge : applyPlacement(defaultGauge, frame, placement);
    return { ...gauge, buildDynamicLayer: (timeMs) => gauge.buildDynamicLayer(getValues(timeMs)) };
  });
}
