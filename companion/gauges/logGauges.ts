import type { Size } from '../../src/core/graphics/displayList';
import { GAUGE_IDS, type Gauge, type GaugeId, type GaugeOptions } from '../../src/core/graphics/gauges/gauge';
import { createGauges } from '../../src/core/graphics/gauges/gaugeLayout';
import type { GeoPath } from '../../src/core/graphics/trackMap';
import { findBestLap } from '../../src/core/telemetry/lap';
import { interpolatePosition } from '../../src/core/telemetry/logInterpolation';
import { findMaxValue, type TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { SpeedUnit } from '../../src/core/telemetry/units';
import { listDisplayedLaps } from './gaugeValues';

const TRACK_POINT_INTERVAL_MS = 200;

interface GaugeChoice {
  gaugeIds: readonly GaugeId[];
  speedUnit: SpeedUnit;
}

/** The gauges for which the log has any value. */
export function listAvailableGaugeIds(log: TelemetryLog): GaugeId[] {
  const hasFixes = log.fixes.timeMs.length > 0;
  const isAvailable: Record<GaugeId, boolean> = {
    speed: log.channels.speedKmh !== undefined,
    rpm: log.channels.rpm !== undefined,
    lean: log.channels.leanDeg !== undefined,
    lapTimer: listDisplayedLaps(log).length > 0,
    delta: hasFixes && findBestLap(log.laps) !== null,
    map: hasFixes,
    throttle: log.channels.throttlePct !== undefined,
    gear: log.channels.gear !== undefined,
    acceleration: log.channels.longitudinalG !== undefined,
  };
  return GAUGE_IDS.filter((id) => isAvailable[id]);
}

/** The best lap when a gate timed it, since that is the whole track without the paddock. Otherwise every fix. */
export function selectTrack({ fixes, laps }: TelemetryLog): GeoPath {
  const bestLap = findBestLap(laps);
  if (bestLap?.source !== 'automatic') return fixes;
  const pointCount = Math.ceil(bestLap.durationMs / TRACK_POINT_INTERVAL_MS) + 1;
  const points = Array.from({ length: pointCount }, (_, index) =>
    interpolatePosition(fixes, bestLap.startMs + index * TRACK_POINT_INTERVAL_MS),
  );
  if (!points.every((point) => point !== null)) return fixes;
  return {
    latitudeDeg: points.map((point) => point.latitudeDeg),
    longitudeDeg: points.map((point) => point.longitudeDeg),
  };
}

/** A file does not name its vehicle, so the scale has no redline, and ends just above the highest reading. */
function estimateRpmRange(log: TelemetryLog): Pick<GaugeOptions, 'maxRpm' | 'redlineRpm'> {
  const maxRpm = 1000 * (Math.floor((findMaxValue(log.channels.rpm) ?? 0) / 1000) + 1);
  return { maxRpm, redlineRpm: maxRpm };
}

/** The chosen gauges, without those that would only ever show a dash. */
export function createLogGauges(log: TelemetryLog, frameSize: Size, { gaugeIds, speedUnit }: GaugeChoice): Gauge[] {
  const shownIds = listAvailableGaugeIds(log).filter((id) => gaugeIds.includes(id));
  return createGauges(frameSize, shownIds, { speedUnit, track: selectTrack(log), ...estimateRpmRange(log) });
}
