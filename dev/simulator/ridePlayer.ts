import { createStore } from 'zustand/vanilla';

import type { Ride } from '../../src/core/formats/ride';
import type { RawFix } from '../../src/core/gnss/ports';
import { setRepeatingTimer, type Clock } from '../../src/core/runtime/clock';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import {
  combineSubscriptions,
  createEmitter,
  type Subscribe,
  type Unsubscribe,
} from '../../src/core/runtime/subscription';
import type { MotionSample, Vector3 } from '../../src/core/telemetry/motion';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../src/core/telemetry/units';
import { IDLE_RPM } from '../ride/generateRide';
import { readMotionSample } from '../ride/readMotionSample';

const PARKED_MOTION_INTERVAL_MS = 10;
const PARKED_FIX_INTERVAL_MS = 40;
const MAX_RESTING_SPEED_MPS = 0.5;
const MIN_RESTING_SAMPLE_COUNT = 50;
const MAX_UPRIGHT_RATE_RAD_PER_SEC = 0.05;
const MAX_UPRIGHT_ACCEL_ERROR_MPS2 = 0.2;

export interface EngineState {
  rpm: number;
  throttlePct: number;
  speedKmh: number;
}

/** The simulated bike: it replays a ride's rows at their own times, or stands upright with the engine idling. */
export interface RidePlayer {
  store: ReadonlyStore<{ isRiding: boolean; ride: Ride }>;
  /** Parks the bike at the ride's first position. */
  loadRide: (ride: Ride) => void;
  /** Continues from where the bike was parked, or from the first row after the ride's end. */
  startRide: () => void;
  parkBike: () => void;
  getEngineState: () => EngineState;
  onMotion: Subscribe<MotionSample>;
  /** At the ride's own rate, without latency. */
  onFix: Subscribe<RawFix>;
  /** The ride's own engine cells. */
  onEngineValue: Subscribe<{ channel: 'rpm' | 'throttlePct'; value: number }>;
  dispose: Unsubscribe;
}

function readCell(column: Float64Array, row: number): number | null {
  return Number.isNaN(column[row]) ? null : column[row];
}

/** The mean of the samples at about 1 g without rotation, in which the bike is upright. */
function estimateRestingAccelMps2(ride: Ride): Vector3 {
  const uprightAccels: Vector3[] = [];
  let restingCount = 0;
  for (let row = 0; row < ride.t_ms.length; row++) {
    // A standstill at the start is the most reliable, because gentle acceleration also passes the limits below.
    if (ride.speed_mps[row] < MAX_RESTING_SPEED_MPS) restingCount = uprightAccels.length;
    else if (ride.speed_mps[row] >= MAX_RESTING_SPEED_MPS && restingCount >= MIN_RESTING_SAMPLE_COUNT) break;
    const sample = readMotionSample(ride, row);
    if (sample === null || Math.hypot(...sample.gyroRadPerSec) > MAX_UPRIGHT_RATE_RAD_PER_SEC) continue;
    if (Math.abs(Math.hypot(...sample.accelMps2) - GRAVITY_MPS2) <= MAX_UPRIGHT_ACCEL_ERROR_MPS2)
      uprightAccels.push(sample.accelMps2);
  }
  const [x, y, z] = [0, 1, 2].map((axis) => uprightAccels.reduce((sum, accelMps2) => sum + accelMps2[axis], 0));
  const scale = GRAVITY_MPS2 / Math.hypot(x, y, z);
  return Number.isFinite(scale) ? [x * scale, y * scale, z * scale] : [0, 0, GRAVITY_MPS2];
}

export function createRidePlayer(clock: Clock, initialRide: Ride): RidePlayer {
  const store = createStore<{ isRiding: boolean; ride: Ride }>(() => ({ isRiding: false, ride: initialRide }));
  const motionSamples = createEmitter<MotionSample>();
  const fixes = createEmitter<RawFix>();
  const engineValues = createEmitter<{ channel: 'rpm' | 'throttlePct'; value: number }>();
  let ride = initialRide;
  let engineState: EngineState;
  let restingAccelMps2: Vector3;
  let nextRow = 0;
  let lastFixRow = -1;
  let cancelTimers: Unsubscribe | undefined;

  function emitFix(row: number, speedMps: number | null): void {
    const speedKmh = speedMps === null ? null : speedMps * KMH_PER_MPS;
    engineState.speedKmh = speedKmh ?? engineState.speedKmh;
    fixes.emit({
      epochMs: clock.getEpochMs(),
      latitudeDeg: ride.latitude_deg[row],
      longitudeDeg: ride.longitude_deg[row],
      altitudeM: readCell(ride.altitude_m, row),
      speedKmh,
      headingDeg: readCell(ride.heading_deg, row),
      accuracyM: readCell(ride.accuracy_m, row),
    });
  }

  function emitEngineValue(channel: 'rpm' | 'throttlePct', value: number): void {
    if (Number.isNaN(value)) return;
    engineState[channel] = value;
    engineValues.emit({ channel, value });
  }

  function playRow(row: number): void {
    const motionSample = readMotionSample(ride, row, clock.getMonotonicMs());
    if (motionSample !== null) motionSamples.emit(motionSample);
    if (!Number.isNaN(ride.latitude_deg[row] + ride.longitude_deg[row])) {
      lastFixRow = row;
      emitFix(row, readCell(ride.speed_mps, row));
    }
    emitEngineValue('rpm', ride.rpm[row]);
    emitEngineValue('throttlePct', ride.throttle_pct[row]);
  }

  function playDueRows(): void {
    const rideTimeMs = ride.t_ms[nextRow];
    while (ride.t_ms[nextRow] === rideTimeMs) playRow(nextRow++);
    if (nextRow < ride.t_ms.length) {
      cancelTimers = clock.setTimer(playDueRows, ride.t_ms[nextRow] - rideTimeMs);
    } else {
      nextRow = 0;
      parkBike();
    }
  }

  function parkBike(): void {
    cancelTimers?.();
    engineState = { rpm: IDLE_RPM, throttlePct: 0, speedKmh: 0 };
    const emitParkedMotion = (): void =>
      motionSamples.emit({
        sensorTimeMs: clock.getMonotonicMs(),
        accelMps2: restingAccelMps2,
        gyroRadPerSec: [0, 0, 0],
      });
    cancelTimers = combineSubscriptions(
      setRepeatingTimer(clock, emitParkedMotion, PARKED_MOTION_INTERVAL_MS),
      setRepeatingTimer(clock, () => lastFixRow >= 0 && emitFix(lastFixRow, 0), PARKED_FIX_INTERVAL_MS),
    );
    store.setState({ isRiding: false, ride });
  }

  function loadRide(newRide: Ride): void {
    ride = newRide;
    nextRow = 0;
    lastFixRow = ride.latitude_deg.findIndex((latitudeDeg) => !Number.isNaN(latitudeDeg));
    restingAccelMps2 = estimateRestingAccelMps2(ride);
    parkBike();
  }

  loadRide(initialRide);

  return {
    store,
    loadRide,
    startRide() {
      if (store.getState().isRiding) return;
      cancelTimers?.();
      store.setState({ isRiding: true });
      const delayMs = nextRow === 0 ? ride.t_ms[0] : 0;
      if (delayMs > 0) cancelTimers = clock.setTimer(playDueRows, delayMs);
      else playDueRows();
    },
    parkBike,
    getEngineState: () => engineState,
    onMotion: motionSamples.subscribe,
    onFix: fixes.subscribe,
    onEngineValue: engineValues.subscribe,
    dispose: () => cancelTimers?.(),
  };
}
