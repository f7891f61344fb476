import type { DisplayList, Size } from '../../../src/core/graphics/displayList';
import { GAUGE_COLORS } from '../../../src/core/graphics/gauges/gaugeStyle';
import { PALETTE } from '../../../src/core/graphics/palette';
import { buildTrackOutline, fitMapProjection, type MapProjection } from '../../../src/core/graphics/trackMap';
import type { GeoPoint } from '../../../src/core/telemetry/geodesy';
import { interpolatePosition } from '../../../src/core/telemetry/logInterpolation';
import type { EstimatedLog } from '../../../src/core/telemetry/trajectory';
import type { Layer } from '../../canvas/layers';
import { selectTrack } from '../../gauges/logGauges';

export function buildPositionDot(position: GeoPoint | null, projection: MapProjection, radius: number): DisplayList {
  if (position === null) return [];
  const center = { x: projection.getX(position.longitudeDeg), y: projection.getY(position.latitudeDeg) };
  return [
    { kind: 'circle', ...center, radius, color: PALETTE.text },
    { kind: 'circle', ...center, radius: 0.75 * radius, color: GAUGE_COLORS.accent },
  ];
}

/** The picture of a replay without footage: the whole ride, between the corners that the gauges use. Needs a fix. */
export function createReplayMap(log: EstimatedLog, { width, height }: Size): Layer {
  const unitPx = height / 100;
  const projection = fitMapProjection(log.trajectory, {
    x: 0.1 * width,
    y: 0.22 * height,
    width: 0.8 * width,
    height: 0.52 * height,
  });
  return {
    bounds: { x: 0, y: 0, width, height },
    staticLayer: [
      ...buildTrackOutline(log.trajectory, projection, { color: PALETTE.rule, strokeWidth: 2.4 * unitPx }),
      ...buildTrackOutline(selectTrack(log), projection, { color: PALETTE.text, strokeWidth: 0.6 * unitPx }),
    ],
    buildDynamicLayer: (timeMs) =>
      buildPositionDot(interpolatePosition(log.trajectory, timeMs), projection, 2 * unitPx),
  };
}
