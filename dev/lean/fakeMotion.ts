import { createStore, type StoreApi } from 'zustand/vanilla';

import { addScaled, scaleVector } from '../../src/core/lean/vector';
import { clampMagnitude } from '../../src/core/runtime/clampValue';
import { createEmitter } from '../../src/core/runtime/subscription';
import type { MotionBatch, MotionSample, MotionSource, ScreenRotationDeg } from '../../src/core/telemetry/motion';
import { RAD_PER_DEG } from '../../src/core/telemetry/units';
import { IDLE_RPM } from '../ride/generateRide';
import type { SimulationContext } from '../simulator/simulationContext';
import { createMotionBatcher } from './motionBatcher';
import { FLAT_AXES, rotateFrame, rotateSample } from './rotation';

const TILT_RATE_DEG_PER_SEC = 90;
const SLIP_DEG = 40;
const LOOSE_MOUNT_GAIN = 15;
const SHAKE = { frequencyHz: 1.5, amplitudeDeg: 8 } as const;
/** Amplitudes about the right, forward and up axes. The rate's is 13°/s, well above the limit for a zero. */
const IDLE_VIBRATION = { accelMps2: [0.2, 1.5, 2.5], gyroRadPerSec: [0.2, 0.06, 0.09] } as const;

/**
 * `pitchDeg` raises the screen toward the rider. Gravity determines the screen's rotation unless the phone lies flat.
 */
const MOUNTS = {
  flat: { pitchDeg: 0, screenRotationDeg: null },
  upright: { pitchDeg: 90, screenRotationDeg: 0 },
  landscape: { pitchDeg: 70, screenRotationDeg: 90 },
} as const;

/** Each returns the event as a faulty sensor reports it, or null when the event is lost. */
const SENSOR_FAULTS = {
  none: (event) => event,
  slow: (event) => (event.sensorTimeMs % 200 < 10 ? event : null),
  gaps: (event) => (event.sensorTimeMs % 2000 < 400 ? null : event),
  invertedAccel: (event) => ({ ...event, accelMps2: scaleVector(event.accelMps2, -1) }),
  invertedGyro: (event) => ({ ...event, gyroRadPerSec: scaleVector(event.gyroRadPerSec, -1) }),
} satisfies Record<string, (event: MotionSample) => MotionSample | null>;

export interface MotionState {
  mount: keyof typeof MOUNTS;
  /** The phone has tipped forward in its mount. */
  hasSlipped: boolean;
  /** The lean toward which the parked bike moves. Left is negative. */
  tiltDeg: number;
  isShaking: boolean;
  isEngineIdling: boolean;
  isMountLoose: boolean;
  hasSensorData: boolean;
  sensorFault: keyof typeof SENSOR_FAULTS;
}

export interface FakeMotion {
  port: MotionSource;
  store: StoreApi<MotionState>;
  getWatcherCount: () => number;
}

/** Returns a function that adds tilt, shake and vibration to consecutive samples of an upright, parked bike. */
function createParkedMotion(): (sample: MotionSample, state: MotionState) => MotionSample {
  let rollDeg = 0;
  let previousTimeMs: number | null = null;
  return ({ sensorTimeMs, accelMps2, gyroRadPerSec }, { tiltDeg, isShaking, isEngineIdling, isMountLoose }) => {
    const computeSine = (frequencyHz: number): number => Math.sin((2 * Math.PI * frequencyHz * sensorTimeMs) / 1000);
    const intervalS = (sensorTimeMs - (previousTimeMs ?? sensorTimeMs)) / 1000;
    const targetDeg = tiltDeg + (isShaking ? SHAKE.amplitudeDeg * computeSine(SHAKE.frequencyHz) : 0);
    const rateDegPerSec = intervalS > 0 ? clampMagnitude((targetDeg - rollDeg) / intervalS, TILT_RATE_DEG_PER_SEC) : 0;
    previousTimeMs = sensorTimeMs;
    rollDeg += rateDegPerSec * intervalS;
    const vibration = isEngineIdling ? computeSine(IDLE_RPM / 60) * (isMountLoose ? LOOSE_MOUNT_GAIN : 1) : 0;
    const rateRadPerSec = addScaled(gyroRadPerSec, FLAT_AXES.forward, rateDegPerSec * RAD_PER_DEG);
    return {
      sensorTimeMs,
      accelMps2: addScaled(rotateFrame(accelMps2, FLAT_AXES.forward, rollDeg), IDLE_VIBRATION.accelMps2, vibration),
      gyroRadPerSec: addScaled(rateRadPerSec, IDLE_VIBRATION.gyroRadPerSec, vibration),
    };
  };
}

export function createFakeMotion({ player, phone, location }: SimulationContext): FakeMotion {
  const store = createStore<MotionState>(() => ({
    mount: 'flat',
    hasSlipped: false,
    tiltDeg: 0,
    isShaking: false,
    isEngineIdling: true,
    isMountLoose: false,
    hasSensorData: true,
    sensorFault: 'none',
  }));
  const batches = createEmitter<MotionBatch>();
  let pushEvent: ((event: MotionSample) => void) | null = null;
  let addParkedMotion = createParkedMotion();
  /**
   * The rider lays a flat phone so that its screen reads correctly whenever the app reads the rotation, which it
   * does to set a zero. At other times the screen rotates without the phone moving, as it does in a corner.
   */
  let flatRotationDeg: ScreenRotationDeg | null = null;

  function convertToDeviceFrame(sample: MotionSample, { mount, hasSlipped }: MotionState): MotionSample {
    const { pitchDeg, screenRotationDeg } = MOUNTS[mount];
    flatRotationDeg ??= phone.store.getState().screenRotationDeg;
    const pitchedSample = rotateSample(sample, FLAT_AXES.right, pitchDeg - (hasSlipped ? SLIP_DEG : 0));
    return rotateSample(pitchedSample, FLAT_AXES.up, screenRotationDeg ?? flatRotationDeg);
  }

  player.store.subscribe(() => {
    addParkedMotion = createParkedMotion();
  });
  player.onMotion((rideSample) => {
    const state = store.getState();
    if (batches.getListenerCount() === 0 || !state.hasSensorData || location.isAppSuspended()) {
      pushEvent = null;
      return;
    }
    pushEvent ??= createMotionBatcher(batches.emit);
    const sample = player.store.getState().isRiding ? rideSample : addParkedMotion(rideSample, state);
    const event = SENSOR_FAULTS[state.sensorFault](convertToDeviceFrame(sample, state));
    if (event !== null) pushEvent(event);
  });
  store.subscribe(({ mount }, previous) => {
    const { screenRotationDeg } = MOUNTS[mount];
    if (mount !== previous.mount && screenRotationDeg !== null) phone.store.setState({ screenRotationDeg });
  });

  return {
    store,
    getWatcherCount: batches.getListenerCount,
    port: {
      watchMotion: batches.subscribe,
      getScreenRotationDeg: () => (flatRotationDeg = phone.store.getState().screenRotationDeg),
    },
  };
}
