import { buildReference, listFindings, type AnalyzedLap, type Finding } from './findings';
import { listHabitChanges, listHabits, listStrengths, type Habit, type HabitChange, type Strength } from './habits';
import { listPaceLaps } from './lapTable';
import type { SessionAnalysis } from './sessionAnalysis';
import type { Turn } from './trackGrid';

/** As many as a rider can work on in one session. */
export const MAIN_TURN_COUNT = 3;

export interface Debrief {
  /** The one that costs the most per lap first. */
  habits: Habit[];
  strengths: Strength[];
  /** Has each of the analysis's laps, in order. */
  findingsByLap: Map<AnalyzedLap, Finding[]>;
  /** The laps that the session was measured against. */
  referenceLaps: readonly AnalyzedLap[];
}

/** Measures the session against the fastest pass through each turn among `referenceLaps`, by default its own. */
export function buildDebrief(analysis: SessionAnalysis, referenceLaps?: readonly AnalyzedLap[]): Debrief {
  const reference = referenceLaps ? buildReference(analysis.grid.turns, referenceLaps) : analysis.bestPasses;
  return {
    habits: listHabits(analysis.paceLaps, reference),
    strengths: listStrengths(analysis.paceLaps, reference),
    findingsByLap: new Map(analysis.laps.map((lap) => [lap, listFindings(lap, reference)])),
    referenceLaps: referenceLaps ?? analysis.laps.filter(({ lap }) => lap.kind === 'timed'),
  };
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
export function listChangesSince(analysis: SessionAnalysis, earlierLaps: readonly AnalyzedLap[]): HabitChange[] {
  const paceLaps = listPaceLaps(earlierLaps);
  const habits = listHabits(paceLaps, buildReference(analysis.grid.turns, earlierLaps));
  return listHabitChanges(habits.slice(0, MAIN_TURN_COUNT), paceLaps, analysis.paceLaps);
}
