import assert from 'node:assert';

const DAY_MS = 86_400_000;
/** A fix can be measured this long before or after the row that carries it. */
const MARGIN_MS = 60_000;

const RANGES = {
  latitudeDeg: [-90, 90],
  longitudeDeg: [-180, 180],
  altitudeM: [-1000, 20_000],
  headingDeg: [0, 360],
  accuracyM: [0, 100_000],
  halfWidthM: [0, 500],
  speedKmh: [0, 540],
  speedObdKmh: [0, 540],
  leanDeg: [-90, 90],
  rpm: [0, 30_000],
  throttlePct: [-10, 110],
  coolantC: [-60, 300],
  intakeC: [-60, 300],
};

function assertInRange(name, value, [minValue, maxValue]) {
  if (!(value >= minValue && value <= maxValue))
    assert.fail(`${name} is ${value}, expected ${minValue} to ${maxValue}`);
}

function assertInteger(name, value, range) {
  assertInRange(name, value, range);
  if (!Number.isInteger(value)) assert.fail(`${name} is ${value}, expected an integer`);
}

export function assertIncreasing(name, timesMs, [minMs, maxMs]) {
  timesMs.forEach((timeMs, index) => assertInteger(name, timeMs, [index > 0 ? timesMs[index - 1] + 1 : minMs, maxMs]));
}

/** Each field with a known range is a number or a column. Null and NaN are absent values. */
export function assertPlausible(fields) {
  for (const [name, field] of Object.entries(fields).filter(([name]) => name in RANGES)) {
    for (const value of typeof field === 'number' ? [field] : (field ?? [])) {
      if (!Number.isNaN(value)) assertInRange(name, value, RANGES[name]);
    }
  }
}

export function assertValidLog({ durationMs, timeMs, channels, fixes, laps, ...log }) {
  assertInteger('durationMs', durationMs, [0, DAY_MS]);
  assertInteger('startEpochMs', log.startEpochMs ?? 0, [0, Date.UTC(2300)]);
  assertInteger('utcOffsetMin', log.utcOffsetMin ?? 0, [-1439, 1439]);
  assertInRange('timeMs.length', timeMs.length, [1, Infinity]);
  assertIncreasing('timeMs', timeMs, [-MARGIN_MS, durationMs]);
  assertIncreasing('fixes.timeMs', fixes.timeMs, [-MARGIN_MS, durationMs + MARGIN_MS]);
  assertIncreasing('flashTimesMs', log.flashTimesMs, [-MARGIN_MS, durationMs + MARGIN_MS]);
  const lapEndsMs = laps.map((lap) => lap.startMs + lap.durationMs);
  assertIncreasing('lapEndsMs', lapEndsMs, [-MARGIN_MS, durationMs + MARGIN_MS]);
  for (const lap of laps) assertInteger('lap.durationMs', lap.durationMs, [1, DAY_MS]);
  for (const column of Object.values(channels)) assert.equal(column.length, timeMs.length);
  for (const column of Object.values(fixes)) assert.equal(column.length, fixes.timeMs.length);
  for (const column of [fixes.latitudeDeg, fixes.longitudeDeg]) assert(!column.includes(NaN));
  [channels, fixes, log.gate ?? {}].forEach(assertPlausible);
}

/** Rethrows anything but an `ErrorClass` whose message is one short line. */
export function assertClearError(error, ErrorClass) {
  if (!(error instanceof ErrorClass)) throw error;
  assert.match(error.message, /^[^\0-\x1f]{10,300}$/);
}
