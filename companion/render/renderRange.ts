import { findBestLap, type Lap, type LapInterval } from '../../src/core/telemetry/lap';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { getVideoMs, type TimeMapping } from '../align/timeMapping';
import type { Footage } from '../video/footage';
import { clipRange, type TimeRange } from '../video/timeRange';

export type LapChoice = number | 'best';

type VideoTiming = Pick<Footage, 'durationMs' | 'frameRateHz'>;

export function selectLap({ laps }: TelemetryLog, choice: LapChoice): Lap {
  const lap = choice === 'best' ? findBestLap(laps) : laps.find(({ index }) => index === choice);
  if (lap) return lap;
  if (laps.length === 0) throw new Error('no complete lap was found');
  throw new Error(
    choice === 'best' ? 'no timed lap was found' : `there is no lap ${choice}; the last is lap ${laps.length}`,
  );
}

/** The footage that shows an interval of telemetry time. Null when that is less than a frame. */
export function findFilmedRange(
  { startMs, durationMs }: LapInterval,
  video: VideoTiming,
  mapping: TimeMapping,
): (TimeRange & { isPartial: boolean }) | null {
  const [videoStartMs, videoEndMs] = [startMs, startMs + durationMs].map((timeMs) => getVideoMs(mapping, timeMs));
  const range = clipRange(video, videoStartMs, videoEndMs);
  const frameIntervalMs = 1000 / video.frameRateHz;
  if (range === null || range.durationMs < frameIntervalMs) return null;
  return { ...range, isPartial: range.durationMs < videoEndMs - videoStartMs - frameIntervalMs };
}
