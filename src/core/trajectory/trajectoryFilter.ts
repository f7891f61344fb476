import type { KalmanFilter } from '../lean/kalmanFilter';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { MIN_MOVING_SPEED_MPS, type Calibration } from './calibrator';
import { DopplerAiding } from './dopplerAiding';
import { applyObdSpeed, EngineAiding } from './engineAiding';
import type { Observation } from './observations';
import { PositionAiding } from './positionAiding';
import { ROW_DURATION_S, type IntegralHistory, type SensorHistory } from './sensorHistory';
import { EAST, HEADING, NORTH, SPEED, TrajectoryModel } from './trajectoryModel';

/** Wide enough that the first fix determines each state. */
const INITIAL_SIGMA = { positionM: 100, headingRad: 2, speedMps: 30 } as const;

/** When an observation's speed or heading was true. That of a chord is at its middle. */
function getMeasurementTimeMs({ timeMs, intervalS }: Observation, reportedValue: number, lagMs: number): number {
  return timeMs - (Number.isNaN(reportedValue) ? 500 * intervalS || 0 : lagMs);
}

/** Advances TrajectoryModel step by step, and applies each measurement at the time at which it was true. */
export class TrajectoryFilter {
  readonly model: TrajectoryModel;
  readonly doppler = new DopplerAiding();
  calibration: Calibration;
  /** The latest row of the history that is applied. */
  row: number;
  private readonly history: SensorHistory;
  private readonly rowsPerStep: number;
  private readonly position = new PositionAiding();
  private readonly engine = new EngineAiding();
  /** The latest observation of which each part is applied. */
  private readonly cursors: Record<'speed' | 'heading' | 'position', Observation>;
  private readonly integrals = [0, 0, 0, 0];

  constructor(
    kalman: KalmanFilter,
    history: SensorHistory,
    calibration: Calibration,
    first: Observation,
    rowsPerStep = 1,
  ) {
    const head = { ...first, next: first };
    this.model = new TrajectoryModel(kalman, rowsPerStep * ROW_DURATION_S);
    this.rowsPerStep = rowsPerStep;
    this.history = history;
    this.calibration = calibration;
    this.row = (Math.floor(history.getRow(first.timeMs) / rowsPerStep) - 1) * rowsPerStep;
    this.cursors = { speed: head, heading: head, position: head };
    kalman.resetState(EAST, first.eastM, INITIAL_SIGMA.positionM);
    kalman.resetState(NORTH, first.northM, INITIAL_SIGMA.positionM);
    kalman.resetState(
      HEADING,
      first.headingRad >= 0 ? first.headingRad : first.next?.chordHeadingRad || 0,
      INITIAL_SIGMA.headingRad,
    );
    kalman.resetState(SPEED, first.speedMps || 0, INITIAL_SIGMA.speedMps);
  }

  copyFrom(source: TrajectoryFilter): void {
    this.model.copyFrom(source.model);
    this.calibration = source.calibration;
    this.row = source.row;
    for (const name of ['doppler', 'position', 'engine', 'cursors'] as const) Object.assign(this[name], source[name]);
  }

  getEastScale(): number {
    return this.cursors.position.eastScale;
  }

  /** See `TrajectoryModel.predictMotion` for the parameters. */
  advanceStep(nominalHeadingRad = NaN, nominalSpeedMps = NaN): void {
    const { model, history, calibration, cursors } = this;
    const row = (this.row += this.rowsPerStep);
    model.rates.acceleration.addedSigmaMps2 = cursors.speed.next?.addedNoise.accelerationMps2 ?? 0;
    model.rates.turn.addedSigmaMps2 = cursors.heading.next?.addedNoise.turnMps2 ?? 0;
    const sensedMps2 = this.readSensor(history.acceleration, calibration.accelerationGains);
    model.predictRates(row, sensedMps2, this.readSensor(history.rotation, calibration.rotationGains));
    model.predictMotion(this.getEastScale(), nominalHeadingRad, nominalSpeedMps);
    this.applyObservations(history.getTimeMs(row));
    this.engine.applyRpm(model, row, history.getRpm(row));
    applyObdSpeed(model, row, history.getObdSpeedMps(row), calibration.obdSpeedScale);
  }

  private applyObservations(rowTimeMs: number): void {
    const { model, calibration, cursors } = this;
    for (let next = cursors.speed.next; next !== null; next = next.next) {
      const offsetS = (getMeasurementTimeMs(next, next.speedMps, calibration.speedLagMs) - rowTimeMs) / 1000;
      if (offsetS > model.stepS / 2) break;
      this.doppler.applySpeed(model, (cursors.speed = next), offsetS, calibration);
    }
    for (let next = cursors.heading.next; next !== null; next = next.next) {
      const offsetS = (getMeasurementTimeMs(next, next.headingRad, calibration.headingLagMs) - rowTimeMs) / 1000;
      if (offsetS > model.stepS / 2) break;
      this.doppler.applyHeading(model, (cursors.heading = next), offsetS, calibration);
    }
    for (let next = cursors.position.next; next !== null; next = next.next) {
      const offsetS = (next.timeMs - rowTimeMs) / 1000;
      if (offsetS > model.stepS / 2) break;
      this.position.applyPosition(model, (cursors.position = next), offsetS, calibration);
    }
  }

  /** True from two fixes before the first moving one, so that the accelerometer measures a launch. */
  private isRiding(): boolean {
    if (this.doppler.measuredSpeedMps >= MIN_MOVING_SPEED_MPS) return true;
    const { next } = this.cursors.speed;
    return (next?.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS || (next?.next?.speedMps ?? 0) >= 2 * MIN_MOVING_SPEED_MPS;
  }

  /** The step's mean rate, or NaN. */
  private readSensor(sensor: IntegralHistory, gains: number[] | null): number {
    const { integrals } = this;
    if (gains === null || !this.isRiding()) return NaN;
    const endRow = Math.min(this.row - this.calibration.motionLeadMs / SAMPLE_INTERVAL_MS, this.history.rowCount - 1);
    if (!sensor.integrateRows(endRow - this.rowsPerStep, endRow, integrals)) return NaN;
    return (gains[0] * integrals[0] + gains[1] * integrals[1] + gains[2] * integrals[2]) / this.model.stepS + gains[3];
  }
}
