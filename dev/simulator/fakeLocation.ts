import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermission, LocationSource, RawFix } from '../../src/core/gnss/ports';
import type { Clock } from '../../src/core/runtime/clock';
import type { AppLifecycle } from '../../src/core/runtime/devicePorts';
import { createEmitter } from '../../src/core/runtime/subscription';
import { createPhoneReceiver, PHONE_MODELS } from '../ride/phoneModel';
import { createRandom } from '../ride/random';
import type { RidePlayer } from './ridePlayer';

/** How the phone's receiver delivers a ride's fixes. */
export interface GpsDelivery {
  /** Null delivers every fix of the ride. */
  rateHz: number | null;
  latencyMs: number;
  /** A delivery is up to this much earlier or later. Above 0, a few fixes are also much later, or repeated. */
  jitterMs: number;
  /** Replaces the accuracy that the ride or the phone model states. */
  accuracyM: number | null;
  /** The errors that are added to the ride's fixes. */
  phoneModel: keyof typeof PHONE_MODELS | 'none';
}

export const PHONE_GPS_DELIVERY: GpsDelivery = {
  rateHz: 1,
  latencyMs: 300,
  jitterMs: 80,
  accuracyM: 3,
  phoneModel: 'none',
};
export const GOOD_PHONE_DELIVERY: GpsDelivery = { ...PHONE_GPS_DELIVERY, accuracyM: null, phoneModel: 'good' };
export const NATIVE_GPS_DELIVERY: GpsDelivery = {
  rateHz: null,
  latencyMs: 0,
  jitterMs: 0,
  accuracyM: null,
  phoneModel: 'none',
};

/** Every LATE_FIX_PERIOD-th fix is late, and every REPEATED_FIX_PERIOD-th is delivered again, by EXTRA_DELAY_MS. */
const LATE_FIX_PERIOD = 97;
const REPEATED_FIX_PERIOD = 41;
const EXTRA_DELAY_MS = 400;

interface LocationState extends GpsDelivery {
  permission: LocationPermission;
  hasFix: boolean;
  isBackgroundEnabled: boolean;
  /** A battery saver suspends the app in the background despite its foreground service. */
  isBackgroundRestricted: boolean;
}

export interface FakeLocation {
  port: LocationSource;
  store: StoreApi<LocationState>;
  getWatcherCount: () => number;
  /** True while the OS delivers no sensor data to the app. */
  isAppSuspended: () => boolean;
}

export function createFakeLocation(
  clock: Clock,
  player: RidePlayer,
  lifecycle: AppLifecycle,
  delivery: GpsDelivery,
): FakeLocation {
  const store = createStore<LocationState>(() => ({
    ...delivery,
    permission: 'granted',
    hasFix: true,
    isBackgroundEnabled: false,
    isBackgroundRestricted: false,
  }));
  const fixes = createEmitter<RawFix>();
  const random = createRandom(1);
  const receivers = {
    good: createPhoneReceiver(PHONE_MODELS.good, 1),
    poor: createPhoneReceiver(PHONE_MODELS.poor, 1),
  };
  let nextFixMs = -Infinity;
  let previousSourceFixMs = 0;
  let fixCount = 0;

  /** Keeps the fix nearest to each due time, so that a ride that is already at `rateHz` loses none to its own jitter. */
  function selectFix(rateHz: number, nowMs: number): boolean {
    const intervalMs = 1000 / rateHz;
    const toleranceMs = Math.min(intervalMs, nowMs - previousSourceFixMs) / 2;
    previousSourceFixMs = nowMs;
    if (nowMs <= nextFixMs - toleranceMs) return false;
    const isOnSchedule = Math.abs(nowMs - nextFixMs) <= toleranceMs && toleranceMs < intervalMs / 4;
    nextFixMs = (isOnSchedule ? nextFixMs : nowMs) + intervalMs;
    return true;
  }

  function isAppSuspended(): boolean {
    const { isBackgroundEnabled, isBackgroundRestricted } = store.getState();
    return !lifecycle.getState().isForeground && (!isBackgroundEnabled || isBackgroundRestricted);
  }

  function deliverFix(fix: RawFix): void {
    const { permission, accuracyM } = store.getState();
    if (permission === 'granted' && !isAppSuspended()) fixes.emit({ ...fix, accuracyM: accuracyM ?? fix.accuracyM });
  }

  player.store.subscribe(() => {
    nextFixMs = -Infinity;
  });
  player.onFix((rideFix) => {
    const { rateHz, latencyMs, jitterMs, hasFix, phoneModel } = store.getState();
    const fix = phoneModel === 'none' ? rideFix : receivers[phoneModel](rideFix, clock.getMonotonicMs());
    if (!hasFix || (rateHz !== null && !selectFix(rateHz, clock.getMonotonicMs())) || fix === null) return;
    const delayMs = latencyMs + Math.round(jitterMs * (2 * random.drawUniform() - 1));
    const isLate = ++fixCount % LATE_FIX_PERIOD === 0;
    if (jitterMs > 0 && (isLate || fixCount % REPEATED_FIX_PERIOD === 0)) {
      clock.setTimer(() => deliverFix(fix), delayMs + EXTRA_DELAY_MS);
      if (isLate) return;
    }
    if (delayMs > 0) clock.setTimer(() => deliverFix(fix), delayMs);
    else deliverFix(fix);
  });

  const getPermission = (): Promise<LocationPermission> => Promise.resolve(store.getState().permission);
  return {
    store,
    getWatcherCount: fixes.getListenerCount,
    isAppSuspended,
    port: {
      getPermission,
      requestPermission() {
        if (store.getState().permission === 'undetermined') store.setState({ permission: 'granted' });
        return getPermission();
      },
      openSystemSettings: () => store.setState({ permission: 'granted' }),
      watchFixes: fixes.subscribe,
      enableBackgroundUpdates() {
        store.setState({ isBackgroundEnabled: true });
        return () => store.setState({ isBackgroundEnabled: false });
      },
    },
  };
}
