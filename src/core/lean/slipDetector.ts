import { clampMagnitude } from '../runtime/clampValue';
import { computeLowPassWeight } from './vector';

/** No corner gives more. A larger residual is from an impact, and is clipped. */
const MAX_RESIDUAL_G = 2;
/** Bumps and steering corrections cancel within this long. */
const RESIDUAL_TIME_CONSTANT_S = 1;
/** About one corner, so that a single crest or slide is not a slip. */
const MODEL_ERROR_TIME_CONSTANT_S = 5;
/** The largest model error measured on real rides with a rigid mount. */
const MAX_RIGID_MOUNT_ERROR_G = 0.14;
/** Above this, lean is too wrong to report. */
const MAX_USABLE_MODEL_ERROR_G = 0.26;
/** Mount noise per g of excess model error, and its limit, in rad/√s. More makes the linearized filter diverge. */
const MOUNT_NOISE = { perModelErrorG: 0.3, max: 0.015 } as const;

/** Below this mean force along the up axis, the phone is inverted, which fits the equations with the sign reversed. */
const MIN_UP_LOAD_G = -0.2;

function clipResidualG(residualG: number): number {
  return clampMagnitude(residualG, MAX_RESIDUAL_G);
}

/** Detects a phone that has moved in its mount: no lean angle then satisfies both balance equations. */
export class SlipDetector {
  /** True from a model error that makes lean unusable until the model error is that of a rigid mount again. */
  isLeanUnusable = false;
  private yawResidualG = 0;
  private pitchResidualG = 0;
  private modelErrorG = 0;
  private upLoadG = 1;

  addStep(yawResidualG: number, pitchResidualG: number, upLoadG: number, durationS: number): void {
    const weight = computeLowPassWeight(durationS, RESIDUAL_TIME_CONSTANT_S);
    this.yawResidualG += weight * (clipResidualG(yawResidualG) - this.yawResidualG);
    this.pitchResidualG += weight * (clipResidualG(pitchResidualG) - this.pitchResidualG);
    const residualG = Math.sqrt(this.yawResidualG ** 2 + this.pitchResidualG ** 2);
    const modelErrorWeight = computeLowPassWeight(durationS, MODEL_ERROR_TIME_CONSTANT_S);
    this.modelErrorG += modelErrorWeight * (residualG - this.modelErrorG);
    this.upLoadG += modelErrorWeight * (upLoadG - this.upLoadG);
    const maxModelErrorG = this.isLeanUnusable ? MAX_RIGID_MOUNT_ERROR_G : MAX_USABLE_MODEL_ERROR_G;
    this.isLeanUnusable = this.modelErrorG > maxModelErrorG || this.upLoadG < MIN_UP_LOAD_G;
  }

  /** The process noise that lets the filter find the new up axis. It is 0 for a rigid mount. */
  getMountNoiseRadPerSqrtS(): number {
    return Math.min(
      MOUNT_NOISE.max,
      MOUNT_NOISE.perModelErrorG * Math.max(0, this.modelErrorG - MAX_RIGID_MOUNT_ERROR_G),
    );
  }
}
