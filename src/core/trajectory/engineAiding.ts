import { SATURATED_OBD_SPEED_KMH } from '../telemetry/latestValues';
import { KMH_PER_MPS } from '../telemetry/units';
import { ROW_DURATION_S } from './sensorHistory';
import { SPEED, SPEED_PER_RPM, type TrajectoryModel } from './trajectoryModel';

/** Below either, the clutch can be open. */
const MIN_DRIVEN_RPM = 2000;
const MIN_DRIVEN_SPEED_MPS = 5;
const MAX_RPM_INTERVAL_S = 0.6;
/** An rpm that implies more is a gear change, a blip or wheelspin. */
const MAX_IMPLIED_ACCELERATION_MPS2 = 12;
/**
 * The relative change of speed per rpm, per √s: tire slip and lean; clutch slip under braking; and a multiple of the
 * recent change in the relative rate of rpm, which is large around a gear change.
 */
const RATIO_NOISE = { rising: 0.01, falling: 0.03, perRoughnessS: 0.2 } as const;
const ROUGHNESS_DECAY = 0.7;
const RPM_RELATIVE_SIGMA = 0.01;
/** Wheel speed depends on lean and slip, and an ECU reports it late. Those errors last, so few readings are used. */
const OBD_SPEED = { intervalRows: 5, sigmaMps: 0.3, relativeSigma: 0.02, lagS: 0.2, lagSigmaS: 0.4 } as const;

/** Applies rpm, which is proportional to speed within one gear. It needs no gear ratios: GPS finds the current one. */
export class EngineAiding {
  private row = -Infinity;
  private rpm = NaN;
  private relativeRatePerS = 0;
  private roughnessPerS = 0;

  applyRpm({ kalman }: TrajectoryModel, row: number, rpm: number): void {
    const { state, jacobian } = kalman;
    if (!(rpm > MIN_DRIVEN_RPM && state[SPEED] > MIN_DRIVEN_SPEED_MPS) || rpm === this.rpm) return;
    const intervalS = (row - this.row) * ROW_DURATION_S;
    const relativeRatePerS = intervalS <= MAX_RPM_INTERVAL_S ? Math.log(rpm / this.rpm) / intervalS : NaN;
    const changePerS = Math.min(1, Math.abs(relativeRatePerS - this.relativeRatePerS) || 0);
    this.roughnessPerS = Math.max(changePerS, this.roughnessPerS * ROUGHNESS_DECAY);
    this.relativeRatePerS = relativeRatePerS;
    this.row = row;
    this.rpm = rpm;
    if (Math.abs(relativeRatePerS * state[SPEED]) < MAX_IMPLIED_ACCELERATION_MPS2) {
      const { rising, falling, perRoughnessS } = RATIO_NOISE;
      const relativeNoise = (relativeRatePerS > 0 ? rising : falling) + perRoughnessS * this.roughnessPerS;
      kalman.addProcessNoise(SPEED_PER_RPM, state[SPEED_PER_RPM] * relativeNoise, intervalS);
    } else {
      kalman.resetState(SPEED_PER_RPM, (1000 * state[SPEED]) / rpm, state[SPEED]);
    }
    const sigmaMps = RPM_RELATIVE_SIGMA * state[SPEED];
    jacobian[SPEED] = 1;
    jacobian[SPEED_PER_RPM] = -rpm / 1000;
    kalman.applyMeasurement((state[SPEED_PER_RPM] * rpm) / 1000 - state[SPEED], sigmaMps * sigmaMps);
  }
}

/** `scale` is the true speed per OBD speed. NaN in it or in `obdSpeedMps` applies nothing. */
export function applyObdSpeed(
  { kalman, rates }: TrajectoryModel,
  row: number,
  obdSpeedMps: number,
  scale: number,
): void {
  const speedMps = obdSpeedMps * scale;
  if (row % OBD_SPEED.intervalRows !== 0 || !(speedMps > 0) || obdSpeedMps * KMH_PER_MPS > SATURATED_OBD_SPEED_KMH - 1)
    return;
  const { sigmaMps, relativeSigma, lagS, lagSigmaS } = OBD_SPEED;
  const variance = sigmaMps ** 2 + (relativeSigma * speedMps) ** 2 + (lagSigmaS * rates.acceleration.value) ** 2;
  kalman.jacobian[SPEED] = 1;
  kalman.applyMeasurement(speedMps + lagS * rates.acceleration.value - kalman.state[SPEED], variance);
}
