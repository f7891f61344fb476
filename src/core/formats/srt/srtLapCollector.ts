import { LAP_KINDS, LAP_SOURCES } from '../../telemetry/lap';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { numberLaps, type LapRecord } from '../lapRecord';
import { SRT_KEY_INDEXES } from './srtKeys';

const KEY = SRT_KEY_INDEXES;

type LogLaps = Required<Pick<TelemetryLog, 'laps' | 'replacedLaps' | 'runningLaps'>>;

interface SrtLapCollector {
  readBlock: (startMs: number, endMs: number, values: Float64Array) => void;
  finishLaps: (logDurationMs: number) => LogLaps;
}

function readLapRecord(values: Float64Array): LapRecord {
  return {
    startMs: values[KEY.last_lap_start_ms],
    durationMs: values[KEY.last_lap_ms],
    // A kind from a later release must not become a best lap.
    kind: LAP_KINDS[values[KEY.last_lap_kind] || 0] ?? 'excluded',
    source: LAP_SOURCES[values[KEY.last_lap_source]] ?? 'manual',
  };
}

/** A running lap is complete when the next one starts, or when the timer stops before the file ends. */
function deriveLapRecords(runningLaps: LogLaps['runningLaps'], logDurationMs: number): LapRecord[] {
  return runningLaps.flatMap(({ startMs, endMs }, index): LapRecord[] => {
    const durationMs = Math.min(endMs, runningLaps[index + 1]?.startMs ?? Infinity) - startMs;
    return endMs < logDurationMs && durationMs > 0 ? [{ startMs, durationMs, kind: 'timed', source: 'manual' }] : [];
  });
}

export function createSrtLapCollector(): SrtLapCollector {
  const records: LapRecord[] = [];
  const runningLaps: LogLaps['runningLaps'] = [];
  let previousLapIndex = NaN;
  let hasMillisecondKey = false;

  return {
    readBlock(startMs, endMs, values) {
      if (values[KEY.last_lap_ms] >= 0 && !Number.isNaN(values[KEY.last_lap_start_ms])) {
        records.push(readLapRecord(values));
      }
      const index = values[KEY.lap];
      if (index >= 1 && index === previousLapIndex) {
        runningLaps[runningLaps.length - 1].endMs = endMs;
      } else if (index >= 1) {
        hasMillisecondKey ||= values[KEY.laptime_ms] >= 0;
        runningLaps.push({ index, startMs: startMs - (values[KEY.laptime_ms] || values[KEY.laptime] || 0), endMs });
      }
      previousLapIndex = index;
    },
    finishLaps(logDurationMs) {
      // Our own files have `laptime_ms`, and a record for every complete lap.
      const laps = records.length > 0 || hasMillisecondKey ? records : deriveLapRecords(runningLaps, logDurationMs);
      return {
        laps: numberLaps(laps.filter(({ source }) => source !== 'replaced')),
        replacedLaps: numberLaps(laps.filter(({ source }) => source === 'replaced')),
        runningLaps,
      };
    },
  };
}
