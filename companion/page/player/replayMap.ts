import type { Size } from '../../../src/core/graphics/displayList';
import type { Gauge } from '../../../src/core/graphics/gauges/gauge';
import { GAUGE_COLORS } from '../../../src/core/graphics/gauges/gaugeStyle';
import { PALETTE } from '../../../src/core/graphics/palette';
import { buildTrackOutline, fitMapProjection } from '../../../src/core/graphics/trackMap';
import type { TelemetryLog } from '../../../src/core/telemetry/telemetryLog';
import { selectTrack } from '../../gauges/logGauges';

/** The picture of a replay without footage: the whole ride, between the corners that the gauges use. Needs a fix. */
export function createReplayMap(log: TelemetryLog, { width, height }: Size): Gauge {
  const unitPx = height / 100;
  const projection = fitMapProjection(log.fixes, {
    x: 0.1 * width,
    y: 0.22 * height,
    width: 0.8 * width,
    height: 0.52 * height,
  });
  return {
    id: 'map',
    bounds: { x: 0, y: 0, width, height },
    staticLayer: [
      ...buildTrackOutline(log.fixes, projection, { color: PALETTE.rule, strokeWidth: 2.4 * unitPx }),
      ...buildTrackOutline(selectTrack(log), projection, { color: PALETTE.text, strokeWidth: 0.6 * unitPx }),
    ],
    buildDynamicLayer({ position }) {
      if (position === null) return [];
      const center = { x: projection.getX(position.longitudeDeg), y: projection.getY(position.latitudeDeg) };
      return [
        { kind: 'circle', ...center, radius: 2 * unitPx, color: PALETTE.text },
        { kind: 'circle', ...center, radius: 1.5 * unitPx, color: GAUGE_COLORS.accent },
      ];
    },
  };
}
