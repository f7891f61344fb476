import type { GeoPoint } from '../../telemetry/geodesy';
import type { SpeedUnit } from '../../telemetry/units';
import type { DisplayList, Rect, Size } from '../displayList';
import type { GeoPath } from '../trackMap';

export const GAUGE_IDS = [
  'speed',
  'rpm',
  'lapTimer',
  'delta',
  'lean',
  'map',
  'throttle',
  'gear',
  'acceleration',
] as const;
export type GaugeId = (typeof GAUGE_IDS)[number];

export const GAUGE_LABELS: Record<GaugeId, string> = {
  speed: 'Speed',
  rpm: 'RPM',
  lapTimer: 'Lap timer',
  delta: 'Delta',
  lean: 'Lean angle',
  map: 'Track map',
  throttle: 'Throttle',
  gear: 'Gear',
  acceleration: 'Braking and acceleration',
};

/** One instant. Null is absent, and is drawn as a dash. Shapes follow fractional values; only text is rounded. */
export interface GaugeValues {
  speedKmh: number | null;
  rpm: number | null;
  throttlePct: number | null;
  /** 0 is neutral. */
  gear: number | null;
  /** Negative is braking. */
  longitudinalG: number | null;
  /** Left is negative. */
  leanDeg: number | null;
  position: GeoPoint | null;
  /** The running lap's number. */
  lapIndex: number | null;
  lapElapsedMs: number | null;
  lastLapMs: number | null;
  bestLapMs: number | null;
  /** An uncertain time is shown as `~m:ss.t`. The finished lap is the last one. */
  isLastLapUncertain?: boolean;
  isBestLapUncertain?: boolean;
  /** A lap that has just ended. It replaces the last and best times, and the running time if there is none. */
  finishedLap: { index: number; durationMs: number; isBest: boolean } | null;
  /** Negative is faster than the reference lap. */
  deltaMs: number | null;
}

/** What the static layers depend on. */
export interface GaugeOptions {
  speedUnit: SpeedUnit;
  maxRpm: number;
  redlineRpm: number;
  /** A whole track, or the path ridden so far. It can be empty. */
  track: GeoPath;
}

/** Coordinates are relative to the gauge's top left corner. */
interface GaugeLayers {
  staticLayer: DisplayList;
  /** Painted over `staticLayer`. */
  buildDynamicLayer: (values: GaugeValues) => DisplayList;
}

/** A gauge in the pixels of a 1080p frame. */
export interface GaugeDesign extends Size {
  createLayers: (options: GaugeOptions) => GaugeLayers;
}

/** A gauge in the pixels of the actual frame. */
export interface Gauge extends GaugeLayers {
  id: GaugeId;
  /** Even integers, as 4:2:0 video requires. The bounds of a frame's gauges never overlap. */
  bounds: Rect;
}
