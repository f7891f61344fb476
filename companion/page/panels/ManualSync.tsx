import { useCallback, useState, type ReactNode } from 'react';

import { getInsetRect, type DisplayList, type Size } from '../../../src/core/graphics/displayList';
import { buildGateMarker } from '../../../src/core/graphics/gateMarker';
import { PALETTE } from '../../../src/core/graphics/palette';
import { buildTrackOutline, fitMapProjection, type MapProjection } from '../../../src/core/graphics/trackMap';
import { formatLapTime } from '../../../src/core/telemetry/formatting';
import { measureDistanceM, type GeoPoint } from '../../../src/core/telemetry/geodesy';
import type { LapInterval } from '../../../src/core/telemetry/lap';
import { interpolatePosition } from '../../../src/core/telemetry/logInterpolation';
import type { EstimatedLog } from '../../../src/core/telemetry/trajectory';
import type { TimeMapping } from '../../align/timeMapping';
import { Drawing } from '../Drawing';
import type { PlaybackProps } from '../player/player';
import { buildPositionDot } from '../player/replayMap';

const MARKER_RADIUS = 18;
const SEARCH_STEP_MS = 20;

function fitProjection({ trajectory }: EstimatedLog, size: Size): MapProjection {
  return fitMapProjection(trajectory, getInsetRect(size, MARKER_RADIUS));
}

/** The time from the start of `interval` at which the ride was nearest to `point`. */
function findNearestElapsedMs({ trajectory }: EstimatedLog, interval: LapInterval, point: GeoPoint): number {
  let nearest = { elapsedMs: 0, distanceM: Infinity };
  for (let elapsedMs = 0; elapsedMs < interval.durationMs; elapsedMs += SEARCH_STEP_MS) {
    const position = interpolatePosition(trajectory, interval.startMs + elapsedMs);
    const distanceM = position === null ? Infinity : measureDistanceM(point, position);
    if (distanceM < nearest.distanceM) nearest = { elapsedMs, distanceM };
  }
  return nearest.elapsedMs;
}

/** Sets the offset from the frame on screen and a point on the map. */
export function ManualSync({
  log,
  player,
  onChange,
}: PlaybackProps & { onChange: (mapping: TimeMapping) => void }): ReactNode {
  const intervals = [...log.laps, { startMs: 0, durationMs: log.laps.at(0)?.startMs ?? log.durationMs }];
  const [{ intervalIndex, point, elapsedMs }, setMoment] = useState({
    intervalIndex: 0,
    point: null as GeoPoint | null,
    elapsedMs: 0,
  });
  const telemetryMs = intervals[intervalIndex].startMs + elapsedMs;
  function selectSyncPosition(index: number, newPoint: GeoPoint | null): void {
    setMoment({
      intervalIndex: index,
      point: newPoint,
      elapsedMs: newPoint === null ? 0 : findNearestElapsedMs(log, intervals[index], newPoint),
    });
  }
  const buildMap = useCallback(
    (size: Size): DisplayList => {
      const projection = fitProjection(log, size);
      return [
        ...buildTrackOutline(log.trajectory, projection, { color: PALETTE.secondaryText, strokeWidth: 2 }),
        ...(log.gate === null ? [] : buildGateMarker(log.gate, projection, MARKER_RADIUS)),
        ...buildPositionDot(interpolatePosition(log.trajectory, telemetryMs), projection, 5),
      ];
    },
    [log, telemetryMs],
  );
  return (
    <>
      {log.trajectory.timeMs.length > 0 && (
        <Drawing
          className="map"
          label="Map for the sync"
          buildDisplayList={buildMap}
          onPoint={(x, y, size) => selectSyncPosition(intervalIndex, fitProjection(log, size).getGeoPoint(x, y))}
        />
      )}
      {point === null ? (
        <p className="secondary">
          Pause the video at the red dot. The session’s line may not be the painted one, so click any place on the map
          that you recognize.
        </p>
      ) : (
        <p className="secondary">
          Pause the video at the red dot, {formatLapTime(elapsedMs)} after this moment.{' '}
          <button className="link" onClick={() => selectSyncPosition(intervalIndex, null)}>
            Clear
          </button>
        </p>
      )}
      <div className="row">
        <select
          className="fill"
          aria-label="Moment"
          value={intervalIndex}
          onChange={(event) => selectSyncPosition(Number(event.target.value), point)}
        >
          {log.laps.map((lap, index) => (
            <option key={lap.index} value={index}>
              Start of lap {lap.index}
            </option>
          ))}
          <option value={log.laps.length}>REC is pressed</option>
        </select>
        <button onClick={() => onChange({ offsetMs: telemetryMs - player.store.getState().timeMs, driftPpm: 0 })}>
          Sync to this frame
        </button>
      </div>
    </>
  );
}
