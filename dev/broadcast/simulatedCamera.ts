import type { VideoSource } from '../../src/core/capture/ports';
import type { Color, DisplayList, DrawCommand, Size } from '../../src/core/graphics/displayList';
import type { Unsubscribe } from '../../src/core/runtime/subscription';
import { wrapAngleDeg } from '../../src/core/telemetry/geodesy';
import { KMH_PER_MPS, RAD_PER_DEG } from '../../src/core/telemetry/units';
import type { SimulationContext } from '../simulator/simulationContext';

/** Each camera has its own sky, so that a change of source is visible. */
const SKY_COLORS: Record<VideoSource, Color> = { back: '#9CC8F0', front: '#F2D3A8', usb: '#5B9BE0' };
const HORIZON_RATIO = 0.46;
const FIELD_OF_VIEW_DEG = 100;
const STRIPE_LENGTH_M = 8;
const STRIPE_COUNT = 24;
/** The distance of the road at the bottom edge of the picture. */
const NEAREST_DISTANCE_M = 6;
const HEADING_TIME_CONSTANT_S = 0.5;

/** A view along a track that moves and turns with the simulated ride. */
interface SimulatedCamera {
  /** A null source is black. */
  buildPicture: (size: Size, source: VideoSource | null) => DisplayList;
  dispose: Unsubscribe;
}

function buildHills({ width, height }: Size, headingDeg: number): DrawCommand {
  const horizonY = height * HORIZON_RATIO;
  const ridge = Array.from({ length: 41 }, (_, index) => {
    const bearingRad = (headingDeg + (index / 40) * FIELD_OF_VIEW_DEG) * RAD_PER_DEG;
    const elevation = 0.06 + 0.03 * Math.sin(5 * bearingRad) + 0.015 * Math.sin(13 * bearingRad);
    return [(index / 40) * width, horizonY - elevation * height];
  });
  return { kind: 'polyline', points: [...ridge.flat(), width, horizonY + 1, 0, horizonY + 1], color: '#5F8573' };
}

/** `bend` is the sideways offset of the road's far end, in picture widths. */
function buildRoad({ width, height }: Size, distanceM: number, bend: number): DisplayList {
  function projectPoint(aheadM: number, lateralRatio: number): number[] {
    const scale = NEAREST_DISTANCE_M / (NEAREST_DISTANCE_M + Math.max(0, aheadM));
    const x = 0.5 + bend * (1 - scale) ** 4 + 0.6 * lateralRatio * scale;
    return [x * width, Math.round((HORIZON_RATIO + (1 - HORIZON_RATIO) * scale) * height)];
  }

  return Array.from({ length: STRIPE_COUNT }, (_, offset) => {
    const stripeIndex = Math.floor(distanceM / STRIPE_LENGTH_M) + offset;
    const nearM = stripeIndex * STRIPE_LENGTH_M - distanceM;
    const farM = nearM + STRIPE_LENGTH_M;
    const buildStrip = (left: number, right: number, colors: Color[]): DrawCommand => ({
      kind: 'polyline',
      points: [
        projectPoint(nearM, left),
        projectPoint(farM, left),
        projectPoint(farM, right),
        projectPoint(nearM, right),
      ].flat(),
      color: colors[stripeIndex & 1],
    });
    const curbColors = ['#D8362F', '#F4F4F4'];
    return [
      buildStrip(-1.14, -1, curbColors),
      buildStrip(1, 1.14, curbColors),
      buildStrip(-1, 1, ['#5C5E66', '#62646C']),
    ];
  }).flat();
}

export function createSimulatedCamera({ clock, player }: SimulationContext): SimulatedCamera {
  let pictureTimeMs = clock.getMonotonicMs();
  let distanceM = 0;
  let rideHeadingDeg: number | null = null;
  let cameraHeadingDeg: number | null = null;

  return {
    buildPicture(size, source) {
      const frame = { kind: 'rect', x: 0, y: 0, width: size.width, height: size.height } as const;
      if (source === null) return [{ ...frame, color: '#000000' }];
      const elapsedS = (clock.getMonotonicMs() - pictureTimeMs) / 1000;
      pictureTimeMs = clock.getMonotonicMs();
      distanceM += (player.getEngineState().speedKmh / KMH_PER_MPS) * elapsedS;
      cameraHeadingDeg ??= rideHeadingDeg;
      const turnDeg = wrapAngleDeg((rideHeadingDeg ?? 0) - (cameraHeadingDeg ?? 0));
      if (cameraHeadingDeg !== null) cameraHeadingDeg += turnDeg * Math.min(1, elapsedS / HEADING_TIME_CONSTANT_S);
      return [
        { ...frame, color: SKY_COLORS[source] },
        buildHills(size, cameraHeadingDeg ?? 0),
        { ...frame, y: Math.round(size.height * HORIZON_RATIO), color: '#6FA650' },
        ...buildRoad(size, source === 'front' ? -distanceM : distanceM, 0.6 * Math.tanh(turnDeg / 12)),
      ];
    },
    dispose: player.onFix(({ headingDeg }) => (rideHeadingDeg = headingDeg ?? rideHeadingDeg)),
  };
}
