import { generateRideWithLosses } from '../../../dev/ride/knownLosses';
import { sampleRideLog } from '../../../dev/ride/sampleRideLog';
import { analyzeLaps, analyzeSession } from '../../../src/core/analysis/sessionAnalysis';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { NO_LAP_EDITS } from '../../../src/core/telemetry/lapEdits';
import { deriveLaps } from '../../../src/core/timing/deriveLaps';
import { findOrDetectTrack } from '../../../src/core/timing/tracks/findOrDetectTrack';

const SLOW_TURNS = new Map([
  [1, 0.86],
  [4, 0.93],
  [6, 0.9],
]);

/** Three laps. The second is slow in turns 2, 5 and 7. */
export const RIDE = generateRideWithLosses([new Map(), SLOW_TURNS, new Map()], 101);

export function timeLog(log, gate, finishGate = null) {
  return runToCompletion(deriveLaps({ ...log, laps: [] }, { gate, finishGate }, NO_LAP_EDITS)).laps;
}

function detectTrack(log, gate, finishGate = null) {
  return runToCompletion(findOrDetectTrack({ ...log, laps: [] }, [], { gate, finishGate })).draft;
}

/** The log has its laps and its `track`. */
export function buildLog({ ride, gate } = RIDE, intervalMs = 200) {
  const log = sampleRideLog(ride, intervalMs);
  return { ...log, laps: timeLog(log, gate), track: detectTrack(log, gate) };
}

export function mapTrajectory(log, mapColumn) {
  const entries = Object.entries(log.trajectory).map(([name, column]) => [name, mapColumn(column, name)]);
  return { ...log, trajectory: Object.fromEntries(entries) };
}

/** Adds `getChange(timeMs)` to one column of the trajectory. */
export function offsetColumn(log, columnName, getChange) {
  return mapTrajectory(log, (column, name) =>
    name === columnName ? column.map((value, index) => value + getChange(log.trajectory.timeMs[index])) : column,
  );
}

export function buildManualLaps(pressTimesMs) {
  return pressTimesMs.slice(1).map((endMs, index) => ({
    index: index + 1,
    startMs: Math.round(pressTimesMs[index]),
    durationMs: Math.round(endMs) - Math.round(pressTimesMs[index]),
    kind: 'timed',
    source: 'manual',
  }));
}

export function analyzeLog(log, laps = log.laps) {
  return runToCompletion(analyzeSession(log, log.track, laps));
}

export function analyzeLap(grid, log, lap) {
  return runToCompletion(analyzeLaps(grid, log, [lap]))[0] ?? null;
}
