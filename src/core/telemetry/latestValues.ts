import {
  MAX_DISPLAYED_AGE_MS,
  MAX_FIX_GAP_MS,
  MAX_RECORDED_AGE_MS,
  type ChannelValues,
  type GnssFix,
  type SensorChannel,
} from './sample';

/** OBD speed is one byte, so this value means "255 km/h or more". */
const SATURATED_OBD_SPEED_KMH = 255;

interface Reading<Value> {
  value: Value | null;
  receivedAtMs: number;
}

/** `recorded` applies the file's 1 s age limit; `displayed` bridges short gaps so that nothing flickers. */
export type AgePolicy = 'recorded' | 'displayed';

export interface LatestValues {
  setFix: (fix: GnssFix, nowMs: number) => void;
  setChannel: (channel: SensorChannel, value: number | null, nowMs: number) => void;
  readValues: (nowMs: number, policy: AgePolicy) => ChannelValues;
}

function createReading<Value>(): Reading<Value> {
  return { value: null, receivedAtMs: -Infinity };
}

function updateReading<Value>(reading: Reading<Value>, value: Value | null, nowMs: number): void {
  reading.value = value;
  reading.receivedAtMs = nowMs;
}

function getUnexpiredValue<Value>(reading: Reading<Value>, nowMs: number, maxAgeMs: number): Value | null {
  return nowMs - reading.receivedAtMs > maxAgeMs ? null : reading.value;
}

export function createLatestValues(): LatestValues {
  const fix = createReading<GnssFix>();
  const gpsSpeedKmh = createReading<number>();
  const readings: Record<SensorChannel, Reading<number>> = {
    leanDeg: createReading(),
    rpm: createReading(),
    speedObdKmh: createReading(),
    throttlePct: createReading(),
    coolantC: createReading(),
    intakeC: createReading(),
  };

  function readChannel(channel: SensorChannel, nowMs: number, policy: AgePolicy): number | null {
    const maxAgeMs = policy === 'recorded' ? MAX_RECORDED_AGE_MS : MAX_DISPLAYED_AGE_MS[channel];
    return getUnexpiredValue(readings[channel], nowMs, maxAgeMs);
  }

  return {
    setFix(newFix, nowMs) {
      updateReading(fix, newFix, nowMs);
      if (newFix.speedKmh !== null) updateReading(gpsSpeedKmh, newFix.speedKmh, nowMs);
    },
    setChannel(channel, value, nowMs) {
      updateReading(readings[channel], Number.isFinite(value) ? value : null, nowMs);
    },
    readValues(nowMs, policy) {
      const maxFixAgeMs = policy === 'recorded' ? MAX_RECORDED_AGE_MS : MAX_FIX_GAP_MS;
      const speedObdKmh = readChannel('speedObdKmh', nowMs, policy);
      const isObdSpeedUsed =
        nowMs - gpsSpeedKmh.receivedAtMs > MAX_FIX_GAP_MS && speedObdKmh !== SATURATED_OBD_SPEED_KMH;
      return {
        fix: getUnexpiredValue(fix, nowMs, maxFixAgeMs),
        speedKmh: isObdSpeedUsed ? speedObdKmh : getUnexpiredValue(gpsSpeedKmh, nowMs, maxFixAgeMs),
        leanDeg: readChannel('leanDeg', nowMs, policy),
        rpm: readChannel('rpm', nowMs, policy),
        speedObdKmh,
        throttlePct: readChannel('throttlePct', nowMs, policy),
        coolantC: readChannel('coolantC', nowMs, policy),
        intakeC: readChannel('intakeC', nowMs, policy),
      };
    },
  };
}
