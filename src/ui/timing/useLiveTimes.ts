import { useStore } from 'zustand';

import type { PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT, formatRunningTime } from '../../core/telemetry/formatting';
import { findBestLap, type Lap, type RunningLap } from '../../core/telemetry/lap';
import { computeDisplayedGapMs } from '../../core/timing/lapText';
import { selectGpsQuality } from '../../core/timing/live/gpsQuality';
import { getValidPredictionMs } from '../../core/timing/live/liveDelta';
import type { CompletedSector } from '../../core/timing/live/sectorTimer';
import { useLiveSample, useLiveStore } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';

/** Counts from the sector's end. A phone's fix reports the end of a lap about a second late. */
const SECTOR_DISPLAY_MS = 4000;
const GPS_PROBLEM_TEXTS = { noFix: 'No GPS', poor: 'Poor GPS', good: null };
const REFERENCE_NAMES = { session: 'session best', today: 'today’s best', allTime: 'personal best' };

export function useRunningTimeText(runningLap: RunningLap | null): string {
  return useLiveSample(({ timeMs }) => formatRunningTime(Math.max(0, timeMs - (runningLap?.startMs ?? timeMs))));
}

interface DeltaView {
  deltaMs: number | null;
  /** Null while there is no lap to compare with. */
  referenceName: string | null;
  /** The predicted lap time, or what is wrong with GPS. */
  noteText: string;
  noteColor: PaletteColor;
}

export function useLiveDelta(runningLap: RunningLap | null): DeltaView {
  const { liveDeltaStore, timingSettings } = useServices();
  const deltaMs = useLiveStore(liveDeltaStore, (state) => state.deltaMs && 10 * Math.round(state.deltaMs / 10));
  const reference = useLiveStore(liveDeltaStore, (state) => state.reference);
  const predictedMs = useLiveSample(({ timeMs }) =>
    getValidPredictionMs(liveDeltaStore.getState(), timeMs - (runningLap?.startMs ?? timeMs)),
  );
  const selectedName = useStore(timingSettings.store, ({ selectedLap }) => selectedLap?.name ?? null);
  const gpsProblem = GPS_PROBLEM_TEXTS[useLiveSample(selectGpsQuality)];
  return {
    deltaMs,
    referenceName: reference && { ...REFERENCE_NAMES, selected: selectedName }[reference],
    noteText: gpsProblem ?? (predictedMs === null ? ABSENT_TEXT : formatRunningTime(predictedMs)),
    noteColor: gpsProblem === null ? 'text' : 'warning',
  };
}

/** The sector that has just been completed. */
export function useRecentSector(): CompletedSector | null {
  const { liveDeltaStore } = useServices();
  return useLiveSample(({ timeMs }) => {
    const { lastSector } = liveDeltaStore.getState();
    return lastSector !== null && timeMs - lastSector.endMs < SECTOR_DISPLAY_MS ? lastSector : null;
  });
}

/** Seconds and tenths, which cannot be mistaken for a lap time. */
export function formatSectorTime({ durationMs }: CompletedSector): string {
  return (durationMs / 1000).toFixed(1);
}

/** The last of `laps` against the best before it. Null when either does not count. */
export function computeLastLapGapMs(laps: readonly Lap[]): number | null {
  const [lap, previousBestLap] = [laps.at(-1), findBestLap(laps.slice(0, -1))];
  if (lap?.kind !== 'timed' || previousBestLap === null) return null;
  return computeDisplayedGapMs(lap.durationMs, previousBestLap.durationMs);
}
