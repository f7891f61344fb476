import { scaleComputation, type Computation } from '../runtime/computation';
import { buildReference, LAPS_PER_STEP, listFindings, type AnalyzedLap, type Finding } from './findings';
import { listHabitChanges, listHabits, listStrengths, type Habit, type HabitChange, type Strength } from './habits';
import { listPaceLaps } from './lapTable';
import type { SegmentedGrid, Turn } from './trackGrid';

/** As many as a rider can work on in one session. */
export const MAIN_TURN_COUNT = 3;

export interface AnalyzedSession {
  grid: SegmentedGrid;
  /** The laps that cover the track, in order. There is at least one. */
  laps: AnalyzedLap[];
  /** Those that habits and consistency are measured on. */
  paceLaps: AnalyzedLap[];
}

export interface Debrief {
  /** The one that costs the most per lap first. */
  habits: Habit[];
  strengths: Strength[];
  /** Has each of the analysis's laps, in order. */
  findingsByLap: Map<AnalyzedLap, Finding[]>;
  /** The laps that the session was measured against. */
  referenceLaps: readonly AnalyzedLap[];
}

/** Measures the session against the fastest pass through each turn among `referenceLaps`. */
export function* buildDebrief(
  { grid, laps, paceLaps }: AnalyzedSession,
  referenceLaps: readonly AnalyzedLap[],
): Computation<Debrief> {
  const reference = buildReference(grid.turns, referenceLaps);
  const habits = yield* scaleComputation(listHabits(paceLaps, reference), 0, 0.5);
  const findingsByLap: Debrief['findingsByLap'] = new Map();
  for (const [index, lap] of laps.entries()) {
    if (index % LAPS_PER_STEP === 0) yield (1 + index / laps.length) / 2;
    findingsByLap.set(lap, listFindings(lap, reference));
  }
  yield 1;
  return { habits, strengths: listStrengths(paceLaps, reference), findingsByLap, referenceLaps };
}

export function hasReference({ referenceLaps }: Debrief, lap: AnalyzedLap): boolean {
  return referenceLaps.some((referenceLap) => referenceLap !== lap);
}

/** The turns of the largest habits or, without habits, of the largest findings of `lap`. */
export function listMainTurns({ habits, findingsByLap }: Debrief, lap: AnalyzedLap, areHabitsShown: boolean): Turn[] {
  const entries = areHabitsShown && habits.length > 0 ? habits : (findingsByLap.get(lap) ?? []);
  return entries.slice(0, MAIN_TURN_COUNT).map(({ turn }) => turn);
}

/** How the main habits of an earlier session changed. `earlierLaps` are its `timed` laps, on the grid of `analysis`. */
export function* listChangesSince(
  analysis: AnalyzedSession,
  earlierLaps: readonly AnalyzedLap[],
): Computation<HabitChange[]> {
  const paceLaps = listPaceLaps(earlierLaps);
  const habits = yield* listHabits(paceLaps, buildReference(analysis.grid.turns, earlierLaps));
  return listHabitChanges(habits.slice(0, MAIN_TURN_COUNT), paceLaps, analysis.paceLaps);
}
