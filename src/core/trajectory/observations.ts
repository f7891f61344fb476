import { MAX_SPEED_KMH } from '../telemetry/fixRanges';
import { createLocalProjection, wrapAngleDeg, type LocalProjection } from '../telemetry/geodesy';
import type { GnssFix } from '../telemetry/sample';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';

/** Fixes at most this far apart are from a high-rate receiver. */
export const MAX_HIGH_RATE_INTERVAL_MS = 250;
/** After a longer dropout, the filter restarts. */
export const MAX_BRIDGED_GAP_MS = 20_000;
/** Closer fixes share their errors, so the filter skips them. */
const MIN_OBSERVATION_INTERVAL_MS = 450;
const MIN_HIGH_RATE_OBSERVATION_INTERVAL_MS = 950;
/** The number of consecutive intervals that changes `isHighRate`, so that one dropout does not. */
const RATE_CHANGE_INTERVAL_COUNT = 2;

const MAX_GPS_ACCURACY_M = 50;
/** A vehicle that is at rest for a whole interval had at most this mean speed per second of the previous one. */
const MAX_STOPPING_MPS2 = 6;

/** A fix in the filter's units. An absent value is NaN. */
export interface Observation {
  timeMs: number;
  eastM: number;
  northM: number;
  /** Projected meters per true meter to the east, which departs from 1 on a long road ride. */
  eastScale: number;
  speedMps: number;
  headingRad: number;
  /** The stated error of a position from Wi-Fi or a cell tower, else 0. */
  networkErrorM: number;
  hasStatedAccuracy: boolean;
  /** From the previous observation: the interval, and the mean velocity along the chord. */
  intervalS: number;
  chordSpeedMps: number;
  chordHeadingRad: number;
  isHighRate: boolean;
  /**
   * Process noise for the preceding interval. A filter sets it when it did not predict this observation, so that the
   * next pass spreads over the interval what this one can only apply as a step.
   */
  addedNoise: { accelerationMps2: number; turnMps2: number; driftM: number };
  /** A linked list, so that each reader holds its own cursor and consumed observations are garbage collected. */
  next: Observation | null;
}

export type ObservedFix = Omit<GnssFix, 'source' | 'altitudeM'>;

/** In [0, 360). */
export function convertToHeadingDeg(headingRad: number): number {
  return wrapAngleDeg(headingRad / RAD_PER_DEG - 180) + 180;
}

/** Projects fixes, in time order, and reduces them to the filter's rate. */
export class ObservationList {
  readonly projection: LocalProjection;
  private readonly originCosine: number;
  private last: Observation | null = null;
  private lastFixMs = -Infinity;
  private isHighRate = false;
  private otherRateCount = 0;

  constructor(firstFix: ObservedFix) {
    this.projection = createLocalProjection(firstFix);
    this.originCosine = Math.cos(firstFix.latitudeDeg * RAD_PER_DEG);
  }

  /** Call for every fix. Returns whether to append it. A caller that has the next fixes passes `startsHighRate`. */
  selectFix(timeMs: number, startsHighRate = false): boolean {
    if (startsHighRate) this.isHighRate = true;
    const isShortInterval = startsHighRate || timeMs - this.lastFixMs <= MAX_HIGH_RATE_INTERVAL_MS;
    this.lastFixMs = timeMs;
    this.otherRateCount = isShortInterval === this.isHighRate ? 0 : this.otherRateCount + 1;
    if (this.otherRateCount === RATE_CHANGE_INTERVAL_COUNT)
      [this.isHighRate, this.otherRateCount] = [isShortInterval, 0];
    const minIntervalMs = this.isHighRate ? MIN_HIGH_RATE_OBSERVATION_INTERVAL_MS : MIN_OBSERVATION_INTERVAL_MS;
    return this.last === null || timeMs - this.last.timeMs >= minIntervalMs;
  }

  /** Null for a position that a receiver without a signal repeats. */
  appendFix(fix: ObservedFix): Observation | null {
    const { projection } = this;
    const last = this.last !== null && fix.timeMs - this.last.timeMs <= MAX_BRIDGED_GAP_MS ? this.last : null;
    const eastM = projection.getEastM(fix.longitudeDeg);
    const northM = projection.getNorthM(fix.latitudeDeg);
    const eastScale = this.originCosine / Math.cos(fix.latitudeDeg * RAD_PER_DEG);
    const intervalS = (fix.timeMs - (last?.timeMs ?? NaN)) / 1000;
    const chordEastM = (eastM - (last?.eastM ?? NaN)) / eastScale;
    const chordNorthM = northM - (last?.northM ?? NaN);
    const speedMps = (fix.speedKmh ?? NaN) / KMH_PER_MPS;
    const chordSpeedMps = Math.hypot(chordEastM, chordNorthM) / intervalS;
    if (
      chordSpeedMps === 0 &&
      Number.isNaN(speedMps) &&
      (last?.chordSpeedMps ?? 0) > MAX_STOPPING_MPS2 * (last?.intervalS ?? 0)
    )
      return null;
    const isGps = !((fix.accuracyM ?? 0) > MAX_GPS_ACCURACY_M);
    this.last = {
      timeMs: fix.timeMs,
      eastM,
      northM,
      eastScale,
      speedMps,
      headingRad: (fix.headingDeg ?? NaN) * RAD_PER_DEG,
      hasStatedAccuracy: (fix.accuracyM ?? 0) > 0,
      networkErrorM: isGps ? 0 : (fix.accuracyM ?? 0),
      intervalS,
      chordSpeedMps: isGps && chordSpeedMps * KMH_PER_MPS <= MAX_SPEED_KMH ? chordSpeedMps : NaN,
      chordHeadingRad: Math.atan2(chordEastM, chordNorthM),
      isHighRate: this.isHighRate,
      addedNoise: { accelerationMps2: 0, turnMps2: 0, driftM: 0 },
      next: null,
    };
    if (last !== null) last.next = this.last;
    return this.last;
  }
}
