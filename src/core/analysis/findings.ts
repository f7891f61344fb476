import { listDifferences, type Difference } from './differences';
import type { LapTrace } from './lapTrace';
import type { Turn } from './trackGrid';
import type { TurnPass } from './turnPasses';

/** In standard deviations. A lap has a dozen turns, and the fastest of many passes is also the one with the lowest error. */
const MIN_LOSS_Z_SCORE = 3;
/** The resolution at which losses are shown. */
const MIN_LOSS_MS = 100;
/** One step of a Computation finds the losses of this many laps. */
export const LAPS_PER_STEP = 25;

export interface AnalyzedLap extends LapTrace {
  /** Parallel to the grid's turns. */
  passes: TurnPass[];
}

export interface Finding {
  turn: Turn;
  lap: AnalyzedLap;
  /** The lap with the fastest pass through the turn. */
  referenceLap: AnalyzedLap;
  lossMs: number;
  differences: Difference[];
}

/** The lap with the fastest measured pass through `turn`. */
function findFastestLap(laps: readonly AnalyzedLap[], { order }: Turn): AnalyzedLap | null {
  let fastestLap: AnalyzedLap | null = null;
  for (const lap of laps) {
    const { measures, durationMs } = lap.passes[order];
    if (measures !== null && durationMs < (fastestLap?.passes[order].durationMs ?? Infinity)) fastestLap = lap;
  }
  return fastestLap;
}

export function isSignificant(lossMs: number, sigmaMs: number): boolean {
  return lossMs >= Math.max(MIN_LOSS_MS, MIN_LOSS_Z_SCORE * sigmaMs);
}

/** Null unless `lap` is slower through `turn` than `referenceLap` by more than the two passes' uncertainty. */
export function findLoss(turn: Turn, lap: AnalyzedLap, referenceLap: AnalyzedLap | null): Finding | null {
  if (referenceLap === null) return null;
  const [pass, reference] = [lap.passes[turn.order], referenceLap.passes[turn.order]];
  if (pass.measures === null || reference.measures === null) return null;
  const lossMs = Math.round(pass.durationMs - reference.durationMs);
  const sigmaMs = Math.hypot(pass.measures.sigma.durationMs, reference.measures.sigma.durationMs);
  if (!isSignificant(lossMs, sigmaMs)) return null;
  return { turn, lap, referenceLap, lossMs, differences: listDifferences(pass.measures, reference.measures) };
}

/** What laps are measured against: the fastest pass through each turn. Parallel to the turns. */
export type Reference = readonly { turn: Turn; lap: AnalyzedLap | null }[];

export function buildReference(turns: readonly Turn[], laps: readonly AnalyzedLap[]): Reference {
  return turns.map((turn) => ({ turn, lap: findFastestLap(laps, turn) }));
}

/** The largest loss first. */
export function listFindings(lap: AnalyzedLap, reference: Reference): Finding[] {
  return reference
    .flatMap((entry) => findLoss(entry.turn, lap, entry.lap) ?? [])
    .sort((first, second) => second.lossMs - first.lossMs);
}

/** The sum of the losses as they are shown, so that a total agrees with its parts. */
export function sumLossesMs(findings: readonly Pick<Finding, 'lossMs'>[]): number {
  return findings.reduce((sumMs, { lossMs }) => sumMs + MIN_LOSS_MS * Math.round(lossMs / MIN_LOSS_MS), 0);
}
