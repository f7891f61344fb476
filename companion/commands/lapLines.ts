import { findBestLap, type Lap } from '../../src/core/telemetry/lap';
import { formatLapDuration } from '../../src/core/timing/lapText';

export function formatLapLines(laps: readonly Lap[]): string[] {
  const bestLap = findBestLap(laps);
  return laps.map(
    (lap) =>
      `${String(lap.index).padStart(4)}  ${formatLapDuration(lap).padStart(9)}  ${lap === bestLap ? 'best' : lap.kind}`,
  );
}
