import { clampValue } from '../runtime/clampValue';
import type { Computation } from '../runtime/computation';
import { CHANNELS, type LogChannel } from '../telemetry/channels';
import type { LocalProjection } from '../telemetry/geodesy';
import { resampleColumn } from '../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS, MAX_RECORDED_AGE_MS, SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { findFloorIndex, type FixColumns, type TelemetryLog } from '../telemetry/telemetryLog';
import { Calibrator, type Calibration } from './calibrator';
import { MAX_HIGH_RATE_INTERVAL_MS, ObservationList, type Observation, type ObservedFix } from './observations';
import { SensorHistory } from './sensorHistory';

const ROWS_PER_STEP = 500;
/** A calibration describes the past, so each row uses the one from this much later. */
const CALIBRATION_LOOKAHEAD_MS = 200_000;

/** Observations without a gap of more than MAX_BRIDGED_GAP_MS, linked from `first` to `last`. */
interface Segment {
  first: Observation;
  last: Observation;
}

/** The smoother's inputs, in 100 ms rows from the first fix until the last expires. */
export interface CalibratedLog {
  history: SensorHistory;
  projection: LocalProjection;
  segments: Segment[];
  /** 1 for each row between two observations that are more than MAX_FIX_GAP_MS apart. */
  isInDropout: Uint8Array;
  getCalibration: (timeMs: number) => Calibration;
}

function readFix(fixes: FixColumns, index: number): ObservedFix {
  return {
    timeMs: fixes.timeMs[index],
    latitudeDeg: fixes.latitudeDeg[index],
    longitudeDeg: fixes.longitudeDeg[index],
    speedKmh: fixes.speedKmh[index],
    headingDeg: fixes.headingDeg[index],
    accuracyM: fixes.accuracyM[index],
  };
}

/** `log` must have a fix. */
export function* calibrateLog({ timeMs, channels, fixes }: TelemetryLog): Computation<CalibratedLog> {
  const originMs = Math.floor(fixes.timeMs[0] / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
  const lastFixMs = fixes.timeMs[fixes.timeMs.length - 1];
  const endMs = clampValue(timeMs[timeMs.length - 1] || 0, lastFixMs, lastFixMs + MAX_RECORDED_AGE_MS);
  const rowCount = Math.ceil((endMs - originMs) / SAMPLE_INTERVAL_MS) + 1;
  const history = new SensorHistory(originMs, rowCount);
  const observations = new ObservationList(readFix(fixes, 0));
  const segments: Segment[] = [];
  const isInDropout = new Uint8Array(rowCount);
  /** One entry per run of fixes from one kind of receiver. */
  const receivers: { timesMs: number[]; calibrations: Calibration[] }[] = [];
  let calibrator = new Calibrator(history, false);
  let fixIndex = 0;

  function addObservation(observation: Observation | null): void {
    if (observation === null) return;
    const segment = segments.at(-1);
    if (segment !== undefined && observation.intervalS > 0) {
      if (1000 * observation.intervalS > MAX_FIX_GAP_MS)
        isInDropout.fill(1, history.getRow(segment.last.timeMs), history.getRow(observation.timeMs));
      segment.last = observation;
    } else {
      segments.push({ first: observation, last: observation });
    }
    if (receivers.length === 0 || observation.isHighRate !== calibrator.isHighRate) {
      calibrator = new Calibrator(history, observation.isHighRate);
      receivers.push({ timesMs: [], calibrations: [] });
    }
    if (!calibrator.addObservation(observation)) return;
    receivers[receivers.length - 1].timesMs.push(observation.timeMs);
    receivers[receivers.length - 1].calibrations.push(calibrator.computeCalibration());
  }

  for (let startRow = 0; startRow < rowCount; startRow += ROWS_PER_STEP) {
    const length = Math.min(ROWS_PER_STEP, rowCount - startRow);
    const rowTimesMs = new Float64Array(length);
    for (let index = 0; index < length; index++) rowTimesMs[index] = history.getTimeMs(startRow + index);
    const readRows = (channel: LogChannel): Float64Array =>
      resampleColumn(timeMs, channels[channel], rowTimesMs, CHANNELS[channel].maxGapMs);
    const [accelX, accelY, accelZ] = [readRows('accelXMps2'), readRows('accelYMps2'), readRows('accelZMps2')];
    const [gyroX, gyroY, gyroZ] = [readRows('gyroXRadPerSec'), readRows('gyroYRadPerSec'), readRows('gyroZRadPerSec')];
    const [leanDeg, rpm, speedObdKmh] = [readRows('leanDeg'), readRows('rpm'), readRows('speedObdKmh')];
    for (let index = 0; index < length; index++) {
      calibrator.addRow({
        accelMps2: [accelX[index], accelY[index], accelZ[index]],
        gyroRadPerSec: [gyroX[index], gyroY[index], gyroZ[index]],
        leanDeg: leanDeg[index],
        rpm: rpm[index],
        speedObdKmh: speedObdKmh[index],
      });
      for (; fixes.timeMs[fixIndex] <= rowTimesMs[index]; fixIndex++) {
        if (
          observations.selectFix(
            fixes.timeMs[fixIndex],
            fixes.timeMs[fixIndex + 2] - fixes.timeMs[fixIndex] <= 2 * MAX_HIGH_RATE_INTERVAL_MS,
          )
        )
          addObservation(observations.appendFix(readFix(fixes, fixIndex)));
      }
    }
    yield startRow / rowCount;
  }

  const receiverStartsMs = receivers.map(({ timesMs }) => timesMs[0]);
  return {
    history,
    projection: observations.projection,
    segments,
    isInDropout,
    getCalibration(rowTimeMs) {
      const { timesMs, calibrations } = receivers[Math.max(0, findFloorIndex(receiverStartsMs, rowTimeMs))];
      return calibrations[findFloorIndex(timesMs, rowTimeMs + CALIBRATION_LOOKAHEAD_MS)];
    },
  };
}
