import { convertToFiniteOrNull } from '../runtime/finiteNumber';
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
  const sources: { channel: SensorChannel; reading: Reading<number>; maxAgesMs: Record<AgePolicy, number> }[] = [];
  const readings: Partial<Record<SensorChannel, Reading<number>>> = {};

  function addSource(channel: SensorChannel): Reading<number> {
    const { maxGapMs } = CHANNELS[channel];
    const reading = createReading<number>();
    sources.push({
      channel,
      reading,
      maxAgesMs: { recorded: Math.min(maxGapMs, MAX_RECORDED_AGE_MS), displayed: maxGapMs },
    });
    return reading;
  }

  return {
    setFix(newFix, nowMs) {
      updateReading(fix, newFix, nowMs);
      if (newFix.speedKmh !== null) updateReading(gpsSpeedKmh, newFix.speedKmh, nowMs);
    },
    setChannel(channel, value, nowMs) {
      updateReading((readings[channel] ??= addSource(channel)), convertToFiniteOrNull(value), nowMs);
    },
    readValues(nowMs, policy) {
      const isRecorded = policy === 'recorded';
      const values = { ...ABSENT_VALUES };
      for (const { channel, reading, maxAgesMs } of sources)
        values[channel] = getUnexpiredValue(reading, nowMs, isRecorded ? maxAgesMs.recorded : maxAgesMs.displayed);
      const maxFixAgeMs = isRecorded ? MAX_RECORDED_AGE_MS : MAX_FIX_GAP_MS;
      const isObdSpeedUsed =
        nowMs - gpsSpeedKmh.receivedAtMs > MAX_FIX_GAP_MS && values.speedObdKmh !== SATURATED_OBD_SPEED_KMH;
      values.fix = getUnexpiredValue(fix, nowMs, maxFixAgeMs);
      values.speedKmh = isObdSpeedUsed ? values.speedObdKmh : getUnexpiredValue(gpsSpeedKmh, nowMs, maxFixAgeMs);
      return values;
    },
  };
}
