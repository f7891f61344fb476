/** The growth of each state's standard deviation, per √s. */
export const PROCESS_NOISE = {
  /** Slopes and suspension pitch, which dφ/dt = p ignores. */
  rollRad: 0.008,
  /** Multiplied by p: errors of the gyroscope's scale and timing. */
  rollPerRollRateS: 0.02,
  /** Tire slip: the bike does not travel exactly where it points. */
  headingRad: 0.005,
  /** Gear changes, and the antenna's own movement as the bike rolls. */
  speedMps: 0.5,
  /** Replaces `speedMps` and the acceleration state without GPS or OBD: about 0.3 g for a second. */
  unmeasuredSpeedMps: 3,
  /** A rider goes from full throttle to full braking between two fixes. */
  accelerationMps2: 3,
  /** Thermal drift: 0.2°/s in 20 minutes. */
  biasRadPerSec: 1e-4,
  /** A slowly slipping mount: 1° in 20 minutes. */
  mountRollRad: 5e-4,
  /** Smaller than `mountRollRad`, because brake dive and an error in k both resemble a pitched mount. */
  mountPitchRad: 1e-4,
} as const;

/** Standard deviations of the mean over 1 s, so the result does not depend on how often an equation is applied. */
export const MEASUREMENT_NOISE = {
  /** Steering corrections and the rider's own movement. */
  yawBalanceG: 0.028,
  /** Multiplied by p: a bike that is rolling is not in balance. */
  yawBalancePerRollRateGS: 0.036,
  /** Bumps, crests and brake dive all pitch the bike. */
  pitchBalanceG: 0.04,
  /** A phone's GPS course, about 1°. */
  headingRad: 0.02,
} as const;

/** Standard deviations of one reading. */
export const SPEED_SIGMA_MPS = {
  /** Doppler speed. */
  gps: 0.3,
  /** Wheel speed reads high on the edge of the tire, and a reading is repeated until the next one. */
  obd: 2,
} as const;

/** Standard deviations at the start, and after a state is reset. */
export const INITIAL_SIGMA = {
  /** From the accelerometer at walking pace: 6°. */
  gravityRollRad: 0.1,
  /** From the yaw rate alone, which lags and includes steering. */
  impliedRollRad: 0.15,
  /** After a gap in the samples, the bike may be in any corner. */
  unknownRollRad: 0.4,
  /** One fix, extrapolated over its latency. */
  headingRad: 0.03,
  speedMps: 1,
  accelerationMps2: 3,
  /** From a hairpin to a fast corner. */
  unmeasuredSpeedMps: 10,
  /** An uncalibrated MEMS gyroscope: about 1°/s. */
  biasRadPerSec: 0.02,
  /** A rider holds the bike upright to about 1°. */
  mountRollRad: 0.02,
  /** Small for the reason given at `PROCESS_NOISE.mountPitchRad`. */
  mountPitchRad: 0.004,
} as const;
