import { clampMagnitude } from '../../runtime/clampValue';
import { buildTrackOutline, fitMapProjection } from '../trackMap';
import type { GaugeDesign } from './gauge';
import { GAUGE_COLORS } from './gaugeStyle';

const SIZE = { width: 300, height: 240 };
const MARKER_RADIUS = 14;
const PADDING = MARKER_RADIUS + 2;
const TRACK_BOUNDS = { x: PADDING, y: PADDING, width: SIZE.width - 2 * PADDING, height: SIZE.height - 2 * PADDING };

/** Keeps the marker of a rider who has left the track at the map's edge. */
function clampCoordinate(coordinate: number, extent: number): number {
  return extent / 2 + clampMagnitude(coordinate - extent / 2, extent / 2 - PADDING);
}

export const MAP_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers({ track }) {
    if (track.latitudeDeg.length === 0) return { staticLayer: [], buildDynamicLayer: () => [] };
    const projection = fitMapProjection(track, TRACK_BOUNDS);
    const outline = buildTrackOutline(track, projection, { color: GAUGE_COLORS.text, strokeWidth: 6 });
    const border = outline.map((command) => ({ ...command, color: GAUGE_COLORS.panel, strokeWidth: 16 }));
    return {
      staticLayer: [...border, ...outline],
      buildDynamicLayer({ position }) {
        if (position === null) return [];
        const x = clampCoordinate(projection.getX(position.longitudeDeg), SIZE.width);
        const y = clampCoordinate(projection.getY(position.latitudeDeg), SIZE.height);
        return [
          { kind: 'circle', x, y, radius: MARKER_RADIUS, color: GAUGE_COLORS.text },
          { kind: 'circle', x, y, radius: MARKER_RADIUS - 3.5, color: GAUGE_COLORS.accent },
        ];
      },
    };
  },
};
