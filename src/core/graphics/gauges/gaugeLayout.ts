import { scaleDisplayList, type Size } from '../displayList';
import { DELTA_GAUGE } from './deltaGauge';
import { ACCELERATION_GAUGE, GEAR_GAUGE, THROTTLE_GAUGE } from './driveGauges';
import type { Gauge, GaugeDesign, GaugeId, GaugeOptions } from './gauge';
import { LAP_TIMER_GAUGE } from './lapTimerGauge';
import { LEAN_GAUGE } from './leanGauge';
import { MAP_GAUGE } from './mapGauge';
import { RPM_GAUGE } from './rpmGauge';
import { SPEED_GAUGE } from './speedGauge';

const DESIGN_SHORT_SIDE = 1080;
const FRAME_MARGIN = 48;
const GAUGE_SPACING = 4;

const DESIGNS: Record<GaugeId, GaugeDesign> = {
  speed: SPEED_GAUGE,
  rpm: RPM_GAUGE,
  lapTimer: LAP_TIMER_GAUGE,
  delta: DELTA_GAUGE,
  lean: LEAN_GAUGE,
  map: MAP_GAUGE,
  throttle: THROTTLE_GAUGE,
  gear: GEAR_GAUGE,
  acceleration: ACCELERATION_GAUGE,
};

/** Each corner stacks its gauges from the frame's edge inward. */
const CORNERS: { isRight: boolean; isBottom: boolean; stack: GaugeId[] }[] = [
  { isRight: false, isBottom: false, stack: ['lapTimer', 'delta'] },
  { isRight: true, isBottom: false, stack: ['map'] },
  { isRight: false, isBottom: true, stack: ['acceleration', 'lean'] },
  { isRight: true, isBottom: true, stack: ['throttle', 'rpm', 'speed', 'gear'] },
];

/** Lays out `gaugeIds` in a frame of any size and orientation. Call it again when `options` change. */
export function createGauges(frame: Size, gaugeIds: readonly GaugeId[], options: GaugeOptions): Gauge[] {
  const scale = Math.min(frame.width, frame.height) / DESIGN_SHORT_SIDE;
  const scaleToEven = (length: number): number => 2 * Math.ceil((length * scale) / 2);
  const margin = scaleToEven(FRAME_MARGIN);
  const rightX = frame.width - (frame.width % 2);
  const bottomY = frame.height - (frame.height % 2);

  return CORNERS.flatMap(({ isRight, isBottom, stack }) => {
    let offsetY = margin;
    return stack
      .filter((id) => gaugeIds.includes(id))
      .map((id): Gauge => {
        const width = scaleToEven(DESIGNS[id].width);
        const height = scaleToEven(DESIGNS[id].height);
        const x = isRight ? rightX - margin - width : margin;
        const y = isBottom ? bottomY - offsetY - height : offsetY;
        offsetY += height + scaleToEven(GAUGE_SPACING);
        const { staticLayer, buildDynamicLayer } = DESIGNS[id].createLayers(options);
        return {
          id,
          bounds: { x, y, width, height },
          staticLayer: scaleDisplayList(staticLayer, scale),
          buildDynamicLayer: (values) => scaleDisplayList(buildDynamicLayer(values), scale),
        };
      });
  });
}
