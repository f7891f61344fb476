import { createLocalProjection, type GeoPoint } from '../telemetry/geodesy';
import { findMedianLap, getLapEndMs, type Lap } from '../telemetry/lap';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { findFloorIndex, hasAnyValue, type FixColumns } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';
import type { Track } from '../timing/tracks/track';

/** The pits and the paddock are within this distance of a track's bounding box. */
const PADDOCK_MARGIN_M = 500;
/** Less time away is a GPS error, not a trip. */
const MIN_TIME_AWAY_MS = 5000;

interface TrimmedLog {
  log: EstimatedLog;
  removedMs: number;
}

/** Sets `mask` to 1 for each fix near the bounding box of `outline`. */
function markFixesInArea(
  { latitudeDeg, longitudeDeg }: FixColumns,
  outline: readonly GeoPoint[],
  mask: Uint8Array,
): void {
  const { getEastM, getNorthM, getGeoPoint } = createLocalProjection(outline[0]);
  const [[westM, eastM], [southM, northM]] = [
    outline.map((point) => getEastM(point.longitudeDeg)),
    outline.map((point) => getNorthM(point.latitudeDeg)),
  ].map((offsetsM) => [
    offsetsM.reduce((a, b) => Math.min(a, b)) - PADDOCK_MARGIN_M,
    offsetsM.reduce((a, b) => Math.max(a, b)) + PADDOCK_MARGIN_M,
  ]);
  const { latitudeDeg: southDeg, longitudeDeg: westDeg } = getGeoPoint(westM, southM);
  const { latitudeDeg: northDeg, longitudeDeg: eastDeg } = getGeoPoint(eastM, northM);
  const spansAntimeridian = westDeg > eastDeg;
  for (let index = 0, { length } = mask; index < length; index++) {
    const latitude = latitudeDeg[index];
    const longitude = longitudeDeg[index];
    if (latitude < southDeg || latitude > northDeg) continue;
    if (spansAntimeridian ? longitude >= westDeg || longitude <= eastDeg : longitude >= westDeg && longitude <= eastDeg)
      mask[index] = 1;
  }
}

/** The median lap's positions: neither a double press nor a lap that continued into the trip home is the median. */
function listLapPositions({ fixes, laps }: EstimatedLog): GeoPoint[] {
  const lap = findMedianLap(laps);
  if (lap === undefined) return [];
  const [startIndex, endIndex] = [lap.startMs, getLapEndMs(lap)].map(
    (timeMs) => findFloorIndex(fixes.timeMs, timeMs) + 1,
  );
  return Array.from(fixes.latitudeDeg.subarray(startIndex, endIndex), (latitudeDeg, index) => ({
    latitudeDeg,
    longitudeDeg: fixes.longitudeDeg[startIndex + index],
  }));
}

/** Each row takes the mask value of the fix before it. */
function buildRowMask(timesMs: Float64Array, fixes: FixColumns, fixMask: Uint8Array): Uint8Array {
  let fixIndex = 0;
  return new Uint8Array(timesMs.length).map((_, rowIndex) => {
    while (fixes.timeMs[fixIndex + 1] <= timesMs[rowIndex]) fixIndex++;
    return fixMask[fixIndex];
  });
}

/** Filters each column that is parallel to `mask`. */
function selectRows<Columns extends object>(columns: Columns, mask: Uint8Array): Columns {
  const entries = Object.entries(columns).map(([name, values]: [string, unknown]) => {
    const column = values as Float64Array;
    return [
      name,
      ArrayBuffer.isView(values) && column.length === mask.length
        ? column.filter((_, index) => mask[index] === 1)
        : values,
    ];
  });
  return Object.fromEntries(entries) as Columns;
}

/** The selected rows, with times that count from the first selected sample. */
function extractLog(log: EstimatedLog, sampleMask: Uint8Array, fixMask: Uint8Array): EstimatedLog {
  const { timeMs, ...channels } = selectRows({ timeMs: log.timeMs, ...log.channels }, sampleMask);
  const fixes = selectRows(log.fixes, fixMask);
  const trajectory = selectRows(log.trajectory, buildRowMask(log.trajectory.timeMs, log.fixes, fixMask));
  const originMs = timeMs[0];
  const endMs = Math.min(log.durationMs, timeMs[timeMs.length - 1] + SAMPLE_INTERVAL_MS);
  const shiftTime = (eventMs: number): number => eventMs - originMs;
  const isKept = (eventMs: number): boolean => eventMs >= originMs && eventMs <= endMs;
  return {
    format: log.format,
    startEpochMs: log.startEpochMs === null ? null : log.startEpochMs + originMs,
    utcOffsetMin: log.utcOffsetMin,
    durationMs: endMs - originMs,
    timeMs: timeMs.map(shiftTime),
    channels: Object.fromEntries(Object.entries(channels).filter(([, values]) => hasAnyValue(values))),
    fixes: { ...fixes, timeMs: fixes.timeMs.map(shiftTime) },
    trajectory: { ...trajectory, timeMs: trajectory.timeMs.map(shiftTime) },
    laps: log.laps
      .filter((lap) => isKept(getLapEndMs(lap)))
      .map((lap): Lap => ({ ...lap, startMs: shiftTime(lap.startMs) })),
    flashTimesMs: log.flashTimesMs.filter(isKept).map(shiftTime),
    gate: log.gate,
  };
}

/**
 * Removes what was recorded away from the log's laps and from each of `tracks`. Returns null when there is nothing to
 * remove, and when the log never reaches a track.
 */
export function trimToTrack(log: EstimatedLog, tracks: readonly Pick<Track, 'centerline'>[]): TrimmedLog | null {
  function buildFixMask(outlines: readonly (readonly GeoPoint[])[]): Uint8Array {
    const mask = new Uint8Array(log.fixes.timeMs.length);
    for (const outline of outlines) if (outline.length > 0) markFixesInArea(log.fixes, outline, mask);
    return mask;
  }
  const trackMask = buildFixMask(tracks.map(({ centerline }) => centerline));
  const fixMask = trackMask.includes(1) ? trackMask : buildFixMask([listLapPositions(log)]);
  if (!fixMask.includes(0)) return null;
  const sampleMask = buildRowMask(log.timeMs, log.fixes, fixMask);
  const removedMs = sampleMask.reduce(
    (totalMs, isKept, index) =>
      totalMs + (1 - isKept) * ((log.timeMs[index + 1] ?? log.durationMs) - log.timeMs[index]),
    0,
  );
  if (removedMs < MIN_TIME_AWAY_MS || !sampleMask.includes(1)) return null;
  return { log: extractLog(log, sampleMask, fixMask), removedMs };
}
