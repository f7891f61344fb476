import { createEmptyRide, type Ride } from '../../src/core/formats/ride';
import { clampValue } from '../../src/core/runtime/clampValue';
import { computeHeadingDeg, createLocalProjection, type GeoPoint } from '../../src/core/telemetry/geodesy';
import type { Gate } from '../../src/core/telemetry/lap';
import { findFloorIndex } from '../../src/core/telemetry/telemetryLog';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../src/core/telemetry/units';
import { buildCenterline, BUILT_IN_CORNERS, HILL_CLIMB, type Corner } from './track';
import { createRandom } from './random';
import { buildTrajectory, START_WAIT_S, type GetCornerPace, type SessionPlan, type Trajectory } from './trajectory';

const ROW_INTERVAL_MS = 10;
const FIX_INTERVAL_MS = 40;
const ENGINE_INTERVAL_MS = 50;
const STANDSTILL_S = 2;

/** The chassis rolls further than the balance angle, because the contact patch moves inward on a wide tire. */
const CHASSIS_ROLL_FACTOR = 1.1;
const RPM_PER_MPS_BY_GEAR = [470, 345, 280, 240, 212, 192];
const SHIFT_RPM = 12_800;
export const IDLE_RPM = 1400;

const NOISE = { accelMps2: 0.3, gyroRadPerSec: 0.012, speedMps: 0.08, headingDeg: 0.3, positionDriftM: 0.6 } as const;
const POSITION_DRIFT_TIME_MS = 60_000;
const GYRO_BIAS_RAD_PER_SEC = [0.002, -0.001, 0.003];

export interface RideOptions extends Omit<SessionPlan, 'finishM'> {
  seed?: number;
  /** Runs, or laps without the out lap and the in lap. */
  lapCount?: number;
  corners?: readonly Corner[];
  origin?: GeoPoint;
  /** Replaces the random variation between laps. */
  getCornerPace?: GetCornerPace;
}

export interface GeneratedRide {
  /** Motion at 100 Hz from a phone that lies flat with its top forward, GPS at 25 Hz, and the engine at 20 Hz. */
  ride: Ride;
  gate: Gate;
  finishGate: Gate | null;
  /** The true times of the laps' boundaries, or alternately of each run's launch and finish. */
  crossingTimesMs: number[];
  apexes: GeoPoint[];
}

interface BikeState {
  eastM: number;
  northM: number;
  headingDeg: number;
  speedMps: number;
  accelerationMps2: number;
  headingRateRadPerSec: number;
}

/** Adds the waits up to and at a time of the trajectory. */
function getRideTimeS({ timeS, launchIndexes }: Trajectory, trajectoryTimeS: number): number {
  return (
    STANDSTILL_S +
    trajectoryTimeS +
    START_WAIT_S * launchIndexes.filter((index) => timeS[index] <= trajectoryTimeS).length
  );
}

/** Acceleration is constant between the trajectory's points. */
function interpolateState(trajectory: Trajectory, rideTimeS: number): BikeState {
  const { timeS, speedMps, eastM, northM, curvaturePerM, launchIndexes } = trajectory;
  let requestedTimeS = rideTimeS - STANDSTILL_S;
  let isWaiting = false;
  for (const launchIndex of launchIndexes) {
    if (requestedTimeS < timeS[launchIndex]) break;
    isWaiting = requestedTimeS < timeS[launchIndex] + START_WAIT_S;
    requestedTimeS = isWaiting ? timeS[launchIndex] : requestedTimeS - START_WAIT_S;
  }
  const index = clampValue(findFloorIndex(timeS, requestedTimeS), 0, timeS.length - 2);
  const stepS = timeS[index + 1] - timeS[index];
  const elapsedS = clampValue(requestedTimeS - timeS[index], 0, stepS);
  const accelerationMps2 = (speedMps[index + 1] - speedMps[index]) / stepS;
  const currentMps = Math.max(0, speedMps[index] + accelerationMps2 * elapsedS);
  const fraction = ((speedMps[index] + currentMps) * elapsedS) / ((speedMps[index] + speedMps[index + 1]) * stepS);
  const interpolateColumn = (column: Float64Array): number =>
    column[index] + fraction * (column[index + 1] - column[index]);
  const isMoving = !isWaiting && requestedTimeS >= 0 && requestedTimeS <= timeS[timeS.length - 1];
  return {
    eastM: interpolateColumn(eastM),
    northM: interpolateColumn(northM),
    headingDeg: computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]),
    speedMps: currentMps,
    accelerationMps2: isMoving ? accelerationMps2 : 0,
    headingRateRadPerSec: currentMps * interpolateColumn(curvaturePerM),
  };
}

function computeRpm(speedMps: number): number {
  const gearRpms = RPM_PER_MPS_BY_GEAR.map((rpmPerMps) => rpmPerMps * speedMps);
  return Math.max(IDLE_RPM, gearRpms.find((rpm) => rpm <= SHIFT_RPM) ?? Math.min(...gearRpms));
}

function computeThrottlePct({ speedMps, accelerationMps2 }: BikeState): number {
  return clampValue(0.9 * speedMps + (8 + 0.25 * speedMps) * accelerationMps2, 0, 100);
}

export function generateRide(options: RideOptions = {}): GeneratedRide {
  const {
    seed = 1,
    format = 'practice',
    lapCount = 8,
    origin = { latitudeDeg: 47.21, longitudeDeg: 2.43 },
    getCornerPace,
  } = options;
  const isRuns = format === 'runs';
  const random = createRandom(seed);
  const { drawNormal } = random;
  const centerline = buildCenterline(options.corners ?? (isRuns ? HILL_CLIMB.corners : BUILT_IN_CORNERS));
  const trajectory = buildTrajectory(centerline, lapCount, random, getCornerPace, {
    ...options,
    finishM: HILL_CLIMB.finishM,
  });
  const { getGeoPoint } = createLocalProjection(origin);
  const durationS = Math.ceil(getRideTimeS(trajectory, trajectory.timeS[trajectory.timeS.length - 1])) + STANDSTILL_S;
  const ride = createEmptyRide((durationS * 1000) / ROW_INTERVAL_MS + 1);

  const driftDecay = Math.exp(-FIX_INTERVAL_MS / POSITION_DRIFT_TIME_MS);
  const advanceDrift = (driftM: number): number =>
    driftM * driftDecay + drawNormal(NOISE.positionDriftM * Math.sqrt(1 - driftDecay ** 2));
  let [eastDriftM, northDriftM, previousRollRad] = [0, 0, 0];

  for (let row = 0; row < ride.t_ms.length; row++) {
    const timeMs = row * ROW_INTERVAL_MS;
    const state = interpolateState(trajectory, timeMs / 1000);
    const lateralMps2 = state.speedMps * state.headingRateRadPerSec;
    const balanceRad = Math.atan2(lateralMps2, GRAVITY_MPS2);
    const rollRad = CHASSIS_ROLL_FACTOR * balanceRad;
    const [sinRoll, cosRoll] = [Math.sin(rollRad), Math.cos(rollRad)];
    const rollRateRadPerSec = ((rollRad - previousRollRad) * 1000) / ROW_INTERVAL_MS;
    previousRollRad = rollRad;

    ride.t_ms[row] = timeMs;
    ride.reference_lean_deg[row] = balanceRad / RAD_PER_DEG;
    ride.accel_x_mps2[row] = lateralMps2 * cosRoll - GRAVITY_MPS2 * sinRoll + drawNormal(NOISE.accelMps2);
    ride.accel_y_mps2[row] = state.accelerationMps2 + drawNormal(NOISE.accelMps2);
    ride.accel_z_mps2[row] = lateralMps2 * sinRoll + GRAVITY_MPS2 * cosRoll + drawNormal(NOISE.accelMps2);
    ride.gyro_x_rad_s[row] =
      state.headingRateRadPerSec * sinRoll + GYRO_BIAS_RAD_PER_SEC[0] + drawNormal(NOISE.gyroRadPerSec);
    ride.gyro_y_rad_s[row] = rollRateRadPerSec + GYRO_BIAS_RAD_PER_SEC[1] + drawNormal(NOISE.gyroRadPerSec);
    ride.gyro_z_rad_s[row] =
      -state.headingRateRadPerSec * cosRoll + GYRO_BIAS_RAD_PER_SEC[2] + drawNormal(NOISE.gyroRadPerSec);

    if (timeMs % FIX_INTERVAL_MS === 0) {
      eastDriftM = advanceDrift(eastDriftM);
      northDriftM = advanceDrift(northDriftM);
      const position = getGeoPoint(state.eastM + eastDriftM, state.northM + northDriftM);
      ride.latitude_deg[row] = position.latitudeDeg;
      ride.longitude_deg[row] = position.longitudeDeg;
      ride.speed_mps[row] = Math.abs(state.speedMps + drawNormal(NOISE.speedMps));
      ride.heading_deg[row] = (state.headingDeg + drawNormal(NOISE.headingDeg) + 360) % 360;
      ride.altitude_m[row] = 180 + 0.01 * state.eastM - 0.02 * state.northM;
    }
    if (timeMs % ENGINE_INTERVAL_MS === 0) {
      ride.rpm[row] = Math.round(computeRpm(state.speedMps));
      ride.throttle_pct[row] = computeThrottlePct(state);
    }
  }

  const { eastM, northM } = centerline;
  const buildGate = (index: number): Gate => ({
    ...getGeoPoint(eastM[index], northM[index]),
    headingDeg: computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]),
    halfWidthM: 12,
  });
  return {
    ride,
    gate: buildGate(0),
    finishGate: isRuns ? buildGate(HILL_CLIMB.finishM) : null,
    crossingTimesMs: trajectory.crossingTimesS.map((timeS) => 1000 * getRideTimeS(trajectory, timeS)),
    apexes: centerline.apexIndexes.map((index) => getGeoPoint(eastM[index], northM[index])),
  };
}
