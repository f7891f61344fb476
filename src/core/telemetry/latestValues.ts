import { CHANNELS, LOG_CHANNELS, type SensorChannel } from './channels';
import { MAX_FIX_GAP_MS, MAX_RECORDED_AGE_MS, type ChannelValues, type GnssFix } from './sample';

export const ABSENT_VALUES = {
  fix: null,
  ...Object.fromEntries(LOG_CHANNELS.map((channel) => [channel, null])),
} as Readonly<ChannelValues>;

/** OBD speed is one byte, so this value means "255 km/h or more". */
export const SATURATED_OBD_SPEED_KMH = 255;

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
  /** Only the channels that have a producer, so that the others add no work per tick. */
  const readings = new Map<SensorChannel, Reading<number>>();

  return {
    setFix(newFix, nowMs) {
      updateReading(fix, newFix, nowMs);
      if (newFix.speedKmh !== null) updateReading(gpsSpeedKmh, newFix.speedKmh, nowMs);
    },
    setChannel(channel, value, nowMs) {
      let reading = readings.get(channel);
      if (reading === undefined) readings.set(channel, (reading = createReading()));
      updateReading(reading, Number.isFinite(value) ? value : null, nowMs);
    },
    readValues(nowMs, policy) {
      const isRecorded = policy === 'recorded';
      const values = { ...ABSENT_VALUES };
      readings.forEach((reading, channel) => {
        const maxAgeMs = Math.min(CHANNELS[channel].maxGapMs, isRecorded ? MAX_RECORDED_AGE_MS : Infinity);
        values[channel] = getUnexpiredValue(reading, nowMs, maxAgeMs);
      });
      const maxFixAgeMs = isRecorded ? MAX_RECORDED_AGE_MS : MAX_FIX_GAP_MS;
      const isObdSpeedUsed =
        nowMs - gpsSpeedKmh.receivedAtMs > MAX_FIX_GAP_MS && values.speedObdKmh !== SATURATED_OBD_SPEED_KMH;
      values.fix = getUnexpiredValue(fix, nowMs, maxFixAgeMs);
      values.speedKmh = isObdSpeedUsed ? values.speedObdKmh : getUnexpiredValue(gpsSpeedKmh, nowMs, maxFixAgeMs);
      return values;
    },
  };
}
