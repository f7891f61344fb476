import type { GaugeValues } from '../../src/core/graphics/gauges/gauge';
import { buildCompleteLapValues, type CompleteLapValues } from '../../src/core/graphics/gauges/lapTimerGauge';
import { findBestLap, type Lap } from '../../src/core/telemetry/lap';
import {
  createChannelInterpolator,
  interpolatePosition,
  type Interpolator,
} from '../../src/core/telemetry/logInterpolation';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { createDeltaInterpolator } from './lapDeltas';

type DisplayedLap = Pick<Lap, 'index' | 'startMs' | 'durationMs'>;
type LapValues = Pick<GaugeValues, 'lapIndex' | 'lapElapsedMs' | 'deltaMs'> & CompleteLapValues;

/** Complete laps come first, because their times are exact. The samples add a lap that was running at STOP. */
export function listDisplayedLaps({ laps, runningLaps = [] }: TelemetryLog): DisplayedLap[] {
  return [
    ...laps,
    ...runningLaps.map(({ index, startMs, endMs }) => ({ index, startMs, durationMs: endMs - startMs })),
  ];
}

/** As on the stream, the last lap, the best lap and the delta refer only to laps that are complete at `timeMs`. */
function createLapValueReader(log: TelemetryLog): (timeMs: number) => LapValues {
  const displayedLaps = listDisplayedLaps(log);
  const deltaInterpolators = new Map<DisplayedLap, Interpolator<number>>();

  function getDeltaMs(lap: DisplayedLap, bestLap: Lap, timeMs: number): number | null {
    const interpolateDelta = deltaInterpolators.get(lap) ?? createDeltaInterpolator(log.fixes, lap, bestLap);
    deltaInterpolators.set(lap, interpolateDelta);
    return interpolateDelta(timeMs);
  }

  return (timeMs) => {
    const lap = displayedLaps.find(({ startMs, durationMs }) => timeMs >= startMs && timeMs < startMs + durationMs);
    const completeLaps = log.laps.filter(({ startMs, durationMs }) => startMs + durationMs <= timeMs);
    const bestLap = findBestLap(completeLaps);
    return {
      lapIndex: lap?.index ?? null,
      lapElapsedMs: lap === undefined ? null : timeMs - lap.startMs,
      ...buildCompleteLapValues(completeLaps, timeMs),
      deltaMs: lap === undefined || bestLap === null ? null : getDeltaMs(lap, bestLap, timeMs),
    };
  };
}

/** Returns a function that gives what the gauges show at any telemetry time. */
export function createGaugeValueReader(log: TelemetryLog): (timeMs: number) => GaugeValues {
  const interpolateSpeed = createChannelInterpolator(log, 'speedKmh');
  const interpolateRpm = createChannelInterpolator(log, 'rpm');
  const interpolateLean = createChannelInterpolator(log, 'leanDeg');
  const interpolateThrottle = createChannelInterpolator(log, 'throttlePct');
  const interpolateGear = createChannelInterpolator(log, 'gear');
  const interpolateAcceleration = createChannelInterpolator(log, 'longitudinalG');
  const readLapValues = createLapValueReader(log);
  return (timeMs) => {
    const position = interpolatePosition(log.fixes, timeMs);
    return {
      speedKmh: interpolateSpeed(timeMs),
      rpm: interpolateRpm(timeMs),
      leanDeg: interpolateLean(timeMs),
      throttlePct: interpolateThrottle(timeMs),
      gear: interpolateGear(timeMs),
      longitudinalG: interpolateAcceleration(timeMs),
      position,
      ...readLapValues(timeMs),
      ...(position === null && { deltaMs: null }),
    };
  };
}
