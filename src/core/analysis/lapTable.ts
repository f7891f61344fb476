import { findPeakLean } from '../lean/peakLean';
import { findBestLap, getLapEndMs, type Lap } from '../telemetry/lap';
import { findMaxValue, type TelemetryLog } from '../telemetry/telemetryLog';
import { createLapSplitter, findBestSectors, type SectorTimesMs } from '../timing/paths/sectors';
import { sliceLap } from './lapSamples';
import type { MapInSteps } from './stepMapper';

/** A lap slower than this multiple of the best is a warm-up, a cool-down or traffic. */
const MAX_CONSISTENT_LAP_FACTOR = 1.07;
const MIN_CONSISTENT_LAP_COUNT = 3;

export interface LapRow {
  lap: Lap;
  /** False for a lap that does not go once around the course, and so cannot be compared. */
  isWhole: boolean;
  sectorTimesMs: SectorTimesMs | null;
  topSpeedKmh: number | null;
  peakLeanDeg: number | null;
}

export interface LapTable {
  rows: LapRow[];
  bestLap: Lap | null;
  bestSectorTimesMs: SectorTimesMs | null;
  optimalLapMs: number | null;
  /** The sample standard deviation of the `timed` laps within 107 % of the best. */
  consistencyMs: number | null;
}

function computeConsistencyMs(laps: readonly Lap[], bestLap: Lap): number | null {
  const durationsMs = laps
    .filter(({ kind, durationMs }) => kind === 'timed' && durationMs <= MAX_CONSISTENT_LAP_FACTOR * bestLap.durationMs)
    .map(({ durationMs }) => durationMs);
  const lapCount = durationsMs.length;
  if (lapCount < MIN_CONSISTENT_LAP_COUNT) return null;
  const meanMs = durationsMs.reduce((sum, durationMs) => sum + durationMs) / lapCount;
  const sumOfSquares = durationsMs.reduce((sum, durationMs) => sum + (durationMs - meanMs) ** 2, 0);
  return Math.sqrt(sumOfSquares / (lapCount - 1));
}

function measurePeaks(log: TelemetryLog, lap: Lap): Pick<LapRow, 'topSpeedKmh' | 'peakLeanDeg'> {
  const { fixes, channels } = log;
  const { leftDeg, rightDeg } = findPeakLean(log, lap.startMs, getLapEndMs(lap));
  return {
    // Samples repeat a late fix, which can belong to the lap before.
    topSpeedKmh:
      findMaxValue(sliceLap(fixes.timeMs, fixes.speedKmh, lap)) ??
      findMaxValue(channels.speedKmh && sliceLap(log.timeMs, channels.speedKmh, lap)),
    peakLeanDeg: leftDeg === null ? rightDeg : Math.max(leftDeg, rightDeg ?? 0),
  };
}

export async function buildLapTable(
  log: TelemetryLog,
  laps: readonly Lap[],
  wholeLaps: ReadonlySet<Lap>,
  mapInSteps: MapInSteps,
): Promise<LapTable> {
  // START and FINISH can be pressed anywhere, so the shortest manual lap is often a part of one.
  const isCounted = (lap: Lap): boolean => lap.source === 'automatic' || wholeLaps.has(lap);
  const countedLaps = laps.filter(isCounted);
  const splitLap = createLapSplitter(log.fixes, countedLaps);
  const rows = await mapInSteps(laps, (lap) => ({
    lap,
    isWhole: wholeLaps.has(lap),
    sectorTimesMs: isCounted(lap) ? splitLap(lap) : null,
    ...measurePeaks(log, lap),
  }));
  const countedSectorTimesMs = rows.filter(({ lap }) => isCounted(lap)).map(({ sectorTimesMs }) => sectorTimesMs);
  const bestLap = findBestLap(countedLaps);
  return {
    rows,
    bestLap,
    ...findBestSectors(countedLaps, countedSectorTimesMs),
    consistencyMs: bestLap && computeConsistencyMs(countedLaps, bestLap),
  };
}
