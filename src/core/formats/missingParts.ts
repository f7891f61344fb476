import { formatDuration } from '../telemetry/formatting';

/** What a log lacks of its file, or the file of its recording. Times are in recording time. */
export type MissingPart =
  /** The file is truncated. `endMs` is null when it does not state its duration. */
  | { kind: 'end'; startMs: number; endMs: number | null; lapCount: number }
  | { kind: 'gap'; startMs: number; endMs: number }
  | { kind: 'values'; count: number }
  /** The log was downsampled from `sampleCount` samples to fit in memory. */
  | { kind: 'rate'; sampleCount: number; rateHz: number }
  /** The session has the time of its import. */
  | { kind: 'date' };

/** Bounds the size of a session's document and of a message. */
export const MAX_LISTED_GAP_COUNT = 5;

export function isIncomplete(missingParts: readonly MissingPart[]): boolean {
  return missingParts.some(({ kind }) => kind === 'end' || kind === 'gap');
}

/** Empty unless `keptCount` is below `sampleCount`. */
export function listRateParts(sampleCount: number, keptCount: number, durationMs: number): MissingPart[] {
  const rateHz = Number(((keptCount / Math.max(1, durationMs)) * 1000).toPrecision(2));
  return keptCount < sampleCount ? [{ kind: 'rate', sampleCount, rateHz }] : [];
}

/** In the rider's words. */
export function describeMissingPart(part: MissingPart): string {
  switch (part.kind) {
    case 'end': {
      const length = formatDuration(part.startMs) + (part.endMs === null ? '' : ` of ${formatDuration(part.endMs)}`);
      if (part.lapCount === 0) return `The file is cut off after ${length}. Any later laps are missing.`;
      const laps = part.lapCount === 1 ? '1 lap is' : `${part.lapCount} laps are`;
      return `The file is cut off after ${length}. ${laps} missing.`;
    }
    case 'gap':
      return `The file is damaged from ${formatDuration(part.startMs)} to ${formatDuration(part.endMs)}. That part is missing.`;
    case 'date':
      return 'The file has no date that Trackside can read, so it is listed under the day of its import. Choose “Set date” in the session.';
    case 'values':
      return part.count === 1 ? '1 unreadable value was left out.' : `${part.count} unreadable values were left out.`;
    case 'rate':
      return `The file is very long, so it is shown with ${part.rateHz} readings a second.`;
  }
}
