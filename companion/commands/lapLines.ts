import { formatLapTime } from '../../src/core/telemetry/formatting';
import { findBestLap, type Lap } from '../../src/core/telemetry/lap';

export function formatLapLines(laps: readonly Lap[]): string[] {
  const bestLap = findBestLap(laps);
  return laps.map(
    (lap) =>
      `${String(lap.index).padStart(4)}  ${formatLapTime(lap.durationMs).padStart(9)}  ${lap === bestLap ? 'best' : lap.kind}`,
  );
}
