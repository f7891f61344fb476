import { clampValue } from '../runtime/clampValue';
import { computeLowPassWeight } from './vector';

/** No corner gives more. A larger residual is from an impact, and is clipped. */
const MAX_RESIDUAL_G = 2;
/** Bumps and steering corrections cancel within this long. */
const RESIDUAL_TIME_CONSTANT_S = 1;
/** About one corner, so that a single crest or slide is not a slip. */
const MISFIT_TIME_CONSTANT_S = 5;
/** The largest misfit measured on real rides with a firm mount. */
const MAX_FIRM_MISFIT_G = 0.14;
/** Above this, lean is too wrong to report. */
const MAX_USABLE_MISFIT_G = 0.26;
/** Mount noise per g of excess misfit, and its limit, in rad/√s. More makes the linearized filter diverge. */
const MOUNT_NOISE = { perMisfitG: 0.3, max: 0.015 } as const;

/** Below this mean force along the up axis, the phone is inverted, which fits the equations with the sign reversed. */
const MIN_UP_LOAD_G = -0.2;

function clipResidualG(residualG: number): number {
  return clampValue(residualG, -MAX_RESIDUAL_G, MAX_RESIDUAL_G);
}

/** Detects a phone that has moved in its mount: no lean angle then satisfies both balance equations. */
export class SlipDetector {
  /** True from a misfit that makes lean unusable until the misfit is that of a firm mount again. */
  isLeanUnusable = false;
  private yawResidualG = 0;
  private pitchResidualG = 0;
  private misfitG = 0;
  private upLoadG = 1;

  addStep(yawResidualG: number, pitchResidualG: number, upLoadG: number, durationS: number): void {
    const weight = computeLowPassWeight(durationS, RESIDUAL_TIME_CONSTANT_S);
    this.yawResidualG += weight * (clipResidualG(yawResidualG) - this.yawResidualG);
    this.pitchResidualG += weight * (clipResidualG(pitchResidualG) - this.pitchResidualG);
    const residualG = Math.sqrt(this.yawResidualG ** 2 + this.pitchResidualG ** 2);
    const misfitWeight = computeLowPassWeight(durationS, MISFIT_TIME_CONSTANT_S);
    this.misfitG += misfitWeight * (residualG - this.misfitG);
    this.upLoadG += misfitWeight * (upLoadG - this.upLoadG);
    const maxMisfitG = this.isLeanUnusable ? MAX_FIRM_MISFIT_G : MAX_USABLE_MISFIT_G;
    this.isLeanUnusable = this.misfitG > maxMisfitG || this.upLoadG < MIN_UP_LOAD_G;
  }

  /** The process noise that lets the filter find the new up axis. It is 0 for a firm mount. */
  getMountNoiseRadPerSqrtS(): number {
    return Math.min(MOUNT_NOISE.max, MOUNT_NOISE.perMisfitG * Math.max(0, this.misfitG - MAX_FIRM_MISFIT_G));
  }
}
