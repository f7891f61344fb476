import { RIDE_COLUMNS, type RideColumn } from '../formats/ride';
import type { MotionSample } from '../telemetry/motion';
import type { GnssFix } from '../telemetry/sample';
import type { Sample } from '../telemetry/sampler';
import { KMH_PER_MPS } from '../telemetry/units';
import { isValidMotionSample } from './motionAverager';

export const RIDE_CSV_HEADER = `${RIDE_COLUMNS.join(',')}\n`;

/** A row is buffered for this long, so that a late fix can be written before it. */
export const MAX_ROW_DELAY_MS = 2000;

/** Turns events into ride CSV rows, ordered by the time at which they were measured. Times are monotonic. */
interface RideCsvEncoder {
  pushMotion: (sample: MotionSample, nowMs: number) => void;
  pushFix: (fix: GnssFix) => void;
  pushEngineValues: (sample: Sample) => void;
  /** Removes and returns the rows up to `untilMs`. */
  takeText: (untilMs: number) => string;
}

function formatCell(value: number | null, decimalCount: number): string {
  return value !== null && Number.isFinite(value) ? value.toFixed(decimalCount) : '';
}

/** Everything after `t_ms` in a row whose only values are `cells`, from `firstColumn` on. */
function formatCells(firstColumn: RideColumn, cells: string[]): string {
  const firstIndex = RIDE_COLUMNS.indexOf(firstColumn);
  return `${','.repeat(firstIndex)}${cells.join(',')}${','.repeat(RIDE_COLUMNS.length - firstIndex - cells.length)}\n`;
}

/** `originMs` becomes `t_ms` 0. */
export function createRideCsvEncoder(originMs: number): RideCsvEncoder {
  const rows: { timeMs: number; cellText: string }[] = [];
  let flushedUntilMs = originMs;
  /** Monotonic time minus sensor time, from the sample that arrived soonest. */
  let sensorOffsetMs = Infinity;

  function insertRow(timeMs: number, cellText: string): void {
    if (timeMs < flushedUntilMs) return;
    let index = rows.length;
    for (; index > 0 && rows[index - 1].timeMs > timeMs; index--) rows[index] = rows[index - 1];
    rows[index] = { timeMs, cellText };
  }

  return {
    pushMotion(sample, nowMs) {
      if (!isValidMotionSample(sample)) return;
      const offsetMs = nowMs - sample.sensorTimeMs;
      // The two clocks can diverge while the phone sleeps.
      if (offsetMs < sensorOffsetMs || offsetMs > sensorOffsetMs + MAX_ROW_DELAY_MS) sensorOffsetMs = offsetMs;
      const accelCells = sample.accelMps2.map((value) => formatCell(value, 3));
      const gyroCells = sample.gyroRadPerSec.map((value) => formatCell(value, 4));
      insertRow(sample.sensorTimeMs + sensorOffsetMs, formatCells('accel_x_mps2', accelCells.concat(gyroCells)));
    },
    pushFix({ timeMs, latitudeDeg, longitudeDeg, speedKmh, headingDeg, altitudeM, accuracyM }) {
      const cells = [
        formatCell(latitudeDeg, 8),
        formatCell(longitudeDeg, 8),
        formatCell(speedKmh === null ? null : speedKmh / KMH_PER_MPS, 3),
        formatCell(headingDeg, 2),
        formatCell(altitudeM, 2),
        formatCell(accuracyM, 1),
      ];
      insertRow(timeMs, formatCells('latitude_deg', cells));
    },
    pushEngineValues({ timeMs, values: { rpm, throttlePct } }) {
      if (rpm === null && throttlePct === null) return;
      insertRow(timeMs, formatCells('rpm', [formatCell(rpm, 0), formatCell(throttlePct, 1)]));
    },
    takeText(untilMs) {
      flushedUntilMs = Math.max(flushedUntilMs, untilMs);
      const keptIndex = rows.findIndex(({ timeMs }) => timeMs > untilMs);
      return rows
        .splice(0, keptIndex < 0 ? rows.length : keptIndex)
        .map(({ timeMs, cellText }) => `${Math.round(timeMs - originMs)}${cellText}`)
        .join('');
    },
  };
}
