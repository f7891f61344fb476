import { generateRideWithLosses } from '../../../dev/ride/knownLosses';
import { analyzeSession } from '../../../src/core/analysis/sessionAnalysis';
import { timeLaps } from '../../../src/core/timing/gates/timeLaps';

const IMMEDIATE_CLOCK = { yieldToEventLoop: async () => {} };

/** Three laps. The second is slow in turns 2, 5 and 7. */
export const RIDE = generateRideWithLosses(
  new Map([
    [1, 0.86],
    [4, 0.93],
    [6, 0.9],
  ]),
  101,
);

function selectRows(ride, intervalMs) {
  return (column, factor = 1) =>
    Float64Array.from(
      { length: ride.t_ms.at(-1) / intervalMs },
      (_, index) => factor * ride[column][(index * intervalMs) / ride.t_ms[1]],
    );
}

/** The log of a generated ride, without running the recorder. */
export function buildLog({ ride, gate } = RIDE, fixIntervalMs = 1000) {
  const [getFixColumn, getSampleColumn] = [selectRows(ride, fixIntervalMs), selectRows(ride, 100)];
  const fixes = {
    timeMs: getFixColumn('t_ms'),
    latitudeDeg: getFixColumn('latitude_deg'),
    longitudeDeg: getFixColumn('longitude_deg'),
    speedKmh: getFixColumn('speed_mps', 3.6),
    headingDeg: getFixColumn('heading_deg'),
    altitudeM: getFixColumn('altitude_m'),
    accuracyM: getFixColumn('t_ms', NaN),
  };
  const channels = {
    leanDeg: getSampleColumn('reference_lean_deg'),
    rpm: getSampleColumn('rpm'),
    throttlePct: getSampleColumn('throttle_pct'),
  };
  return { timeMs: getSampleColumn('t_ms'), channels, fixes, laps: timeLaps(fixes, { gate }).laps };
}

export function mapFixColumns(log, mapColumn) {
  const entries = Object.entries(log.fixes).map(([name, column]) => [name, mapColumn(column, name)]);
  return { ...log, fixes: Object.fromEntries(entries) };
}

export function buildManualLaps(pressTimesMs) {
  return pressTimesMs.slice(1).map((endMs, index) => ({
    index: index + 1,
    startMs: Math.round(pressTimesMs[index]),
    durationMs: Math.round(endMs) - Math.round(pressTimesMs[index]),
    kind: 'timed',
    source: 'manual',
  }));
}

export function analyzeLog(log, laps = log.laps) {
  return analyzeSession(log, laps, { clock: IMMEDIATE_CLOCK });
}
