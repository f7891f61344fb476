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

type ContainsPosition = (latitudeDeg: number, longitudeDeg: number) => boolean;

function createAreaTest(outline: readonly GeoPoint[]): ContainsPosition {
  const { getEastM, getNorthM } = createLocalProjection(outline[0]);
  const [containsEast, containsNorth] = [
    outline.map(({ longitudeDeg }) => getEastM(longitudeDeg)),
    outline.map(({ latitudeDeg }) => getNorthM(latitudeDeg)),
  ].map((offsetsM) => {
    const minM = offsetsM.reduce((a, b) => Math.min(a, b)) - PADDOCK_MARGIN_M;
    const maxM = offsetsM.reduce((a, b) => Math.max(a, b)) + PADDOCK_MARGIN_M;
    return (offsetM: number) => offsetM >= minM && offsetM <= maxM;
  });
  return (latitudeDeg, longitudeDeg) => containsNorth(getNorthM(latitudeDeg)) && containsEast(getEastM(longitudeDeg));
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
  const { latitudeDeg, longitudeDeg } = log.fixes;
  function buildFixMask(outlines: readonly (readonly GeoPoint[])[]): Uint8Array {
    const areaTests = outlines.filter(({ length }) => length > 0).map(createAreaTest);
    return new Uint8Array(latitudeDeg.length).map((_, index) =>
      Number(areaTests.some((containsPosition) => containsPosition(latitudeDeg[index], longitudeDeg[index]))),
    );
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
