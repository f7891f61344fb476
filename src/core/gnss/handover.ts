import { createLocalProjection } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS, type GnssFix } from '../telemetry/sample';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';

/** Below this speed, the position error of a phone outweighs the distance between two fixes. */
const MIN_SPEED_MPS = 5;

/** A fix with its source's own timestamp. */
export interface StampedFix {
  fix: GnssFix;
  epochMs: number;
}

/** The signed time from `first` to `second` that their positions and velocities imply, or NaN. */
function estimateTravelTimeMs(first: GnssFix, second: GnssFix): number {
  let eastMps = 0;
  let northMps = 0;
  for (const { speedKmh, headingDeg } of [first, second]) {
    const halfSpeedMps = (speedKmh ?? NaN) / KMH_PER_MPS / 2;
    eastMps += halfSpeedMps * Math.sin((headingDeg ?? NaN) * RAD_PER_DEG);
    northMps += halfSpeedMps * Math.cos((headingDeg ?? NaN) * RAD_PER_DEG);
  }
  const speedMps = Math.hypot(eastMps, northMps);
  const { getEastM, getNorthM } = createLocalProjection(first);
  const alongTrackM = (getEastM(second.longitudeDeg) * eastMps + getNorthM(second.latitudeDeg) * northMps) / speedMps;
  return speedMps >= MIN_SPEED_MPS ? (1000 * alongTrackM) / speedMps : NaN;
}

/**
 * The correction to the times of a source that becomes active, so that a running lap neither gains nor loses time.
 *
 * Each source's offset is estimated separately, and the estimates differ when the phone's clock is wrong. If both
 * sources stamp satellite time, the interval between their stamps is exact. If the phone stamps its own clock, the
 * interval between the mapped times is the better one. The distance traveled determines which applies.
 */
export function computeHandoverShiftMs(previous: StampedFix, next: StampedFix): number {
  const mappedIntervalMs = next.fix.timeMs - previous.fix.timeMs;
  const stampedIntervalMs = Math.round(next.epochMs - previous.epochMs);
  if (Math.abs(stampedIntervalMs) > MAX_FIX_GAP_MS) return 0;
  const travelTimeMs = estimateTravelTimeMs(previous.fix, next.fix);
  const isTimeBaseShared = Math.abs(stampedIntervalMs - travelTimeMs) < Math.abs(mappedIntervalMs - travelTimeMs);
  return isTimeBaseShared ? stampedIntervalMs - mappedIntervalMs : 0;
}
