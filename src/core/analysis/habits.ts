import type { Computation } from '../runtime/computation';
import { computeMean } from '../runtime/statistics';
import type { Difference, Measure } from './differences';
import { findLoss, isSignificant, LAPS_PER_STEP, type AnalyzedLap, type Finding, type Reference } from './findings';
import { MIN_SPREAD_LAP_COUNT } from './lapTable';
import type { Turn } from './trackGrid';

const MIN_HABIT_LAP_COUNT = 2;
const MIN_HABIT_LAP_FRACTION = 0.2;
/** A loss that is more than this many times any other is traffic or a mistake, and not a part of a habit. */
const MAX_OUTLIER_FACTOR = 3;
/** A smaller cost would be shown as 0.0 s. */
const MIN_COST_MS = 50;
/** A difference is the habit's cause when its laps have this fraction of all the time lost in the turn. */
const MIN_CAUSE_LOSS_FRACTION = 0.5;
/** Causes before their effects. Within a group, the largest total amount comes first. */
const HABIT_CAUSES: readonly { measures: Measure[]; sign: -1 | 1 }[] = [
  { measures: ['brakingPointM'], sign: -1 },
  { measures: ['minSpeedKmh'], sign: -1 },
  { measures: ['apexSpeedKmh'], sign: -1 },
  { measures: ['throttlePickupM', 'driveStartM'], sign: 1 },
  {
    measures: [
      'startSpeedKmh',
      'approachSpeedKmh',
      'entrySpeedKmh',
      'exitSpeedKmh',
      'straightSpeedKmh',
      'finishSpeedKmh',
    ],
    sign: -1,
  },
  { measures: ['lineLengthM'], sign: 1 },
];

/** A loss that recurs in one turn. */
export interface Habit {
  turn: Turn;
  /** The mean difference. Null when the losses have none in common. */
  cause: Difference | null;
  /** One for each lap with the habit, the largest loss first. */
  findings: Finding[];
  /** The number of laps that were measured through the turn. */
  measuredLapCount: number;
  meanLossMs: number;
}

export type Strength =
  /** Faster than the reference on `lapCount` laps. */
  | { kind: 'gain'; turn: Turn; lapCount: number; measuredLapCount: number; meanGainMs: number }
  /** The turn with braking whose time varies the least. `rangeMs` covers its passes, and is at least their uncertainty. */
  | { kind: 'consistency'; turn: Turn; measuredLapCount: number; rangeMs: number }
  /** The later half of the laps against the earlier half. */
  | { kind: 'progress'; turn: Turn; lapCount: number; meanGainMs: number };

/** An earlier session's habit, measured again on later laps against the same reference pass. */
export interface HabitChange {
  habit: Habit;
  lapCount: number;
  measuredLapCount: number;
  /** The change of the mean time through the turn. 0 when it is within the uncertainty. */
  changeMs: number;
}

function listMeasuredLaps(laps: readonly AnalyzedLap[], { order }: Turn): AnalyzedLap[] {
  return laps.filter(({ passes }) => passes[order].measures !== null);
}

export function listDurationsMs(laps: readonly AnalyzedLap[], turn: Turn): number[] {
  return listMeasuredLaps(laps, turn).map(({ passes }) => passes[turn.order].durationMs);
}

function findAmount({ differences }: Finding, { measure, amount }: Difference): number | undefined {
  return differences.find((other) => other.measure === measure && other.amount * amount > 0)?.amount;
}

function filterByCause(findings: readonly Finding[], cause: Difference | null): Finding[] {
  return findings.filter((finding) => cause === null || findAmount(finding, cause) !== undefined);
}

function computeTotalMs(findings: readonly Finding[]): number {
  return findings.reduce((sumMs, { lossMs }) => sumMs + lossMs, 0);
}

function listTurnFindings(laps: readonly AnalyzedLap[], { turn, lap: referenceLap }: Reference[number]): Finding[] {
  return laps.flatMap((lap) => findLoss(turn, lap, referenceLap) ?? []).sort((a, b) => b.lossMs - a.lossMs);
}

/** `findings` are sorted by descending loss. */
function removeOutliers(findings: readonly Finding[]): Finding[] {
  return findings.filter(({ lossMs }, index) => index > 0 || !(lossMs > MAX_OUTLIER_FACTOR * findings[1]?.lossMs));
}

/** In the order of HABIT_CAUSES. Only the sign of each `amount` is meaningful. */
function listCandidateCauses(findings: readonly Finding[]): Difference[] {
  const sumMagnitudes = (cause: Difference): number =>
    findings.reduce((sum, finding) => sum + Math.abs(findAmount(finding, cause) ?? 0), 0);
  return HABIT_CAUSES.flatMap(({ measures, sign }) =>
    measures.map((measure) => ({ measure, amount: sign })).sort((a, b) => sumMagnitudes(b) - sumMagnitudes(a)),
  );
}

function findHabit(laps: readonly AnalyzedLap[], entry: Reference[number]): Habit | null {
  const allFindings = removeOutliers(listTurnFindings(laps, entry));
  const measuredLapCount = listMeasuredLaps(laps, entry.turn).length;
  const minLapCount = Math.max(MIN_HABIT_LAP_COUNT, MIN_HABIT_LAP_FRACTION * measuredLapCount);
  if (allFindings.length < minLapCount) return null;
  const cause =
    listCandidateCauses(allFindings).find((candidate) => {
      const findings = filterByCause(allFindings, candidate);
      return (
        findings.length >= minLapCount &&
        computeTotalMs(findings) >= MIN_CAUSE_LOSS_FRACTION * computeTotalMs(allFindings)
      );
    }) ?? null;
  const findings = filterByCause(allFindings, cause);
  return {
    turn: entry.turn,
    cause: cause && { ...cause, amount: computeMean(findings.map((finding) => findAmount(finding, cause) ?? NaN)) },
    findings,
    measuredLapCount,
    meanLossMs: computeTotalMs(findings) / findings.length,
  };
}

/** The time that the habit costs per lap, over all laps. */
export function computeCostMs({ findings, measuredLapCount }: Habit): number {
  return computeTotalMs(findings) / measuredLapCount;
}

export function getMedianFinding({ findings }: Habit): Finding {
  return findings[(findings.length - 1) >> 1];
}

/** At most one for each turn, ranked by the time that it costs per lap. */
export function* listHabits(laps: readonly AnalyzedLap[], reference: Reference): Computation<Habit[]> {
  const habits: Habit[] = [];
  for (const [index, entry] of reference.entries()) {
    if (laps.length > LAPS_PER_STEP) yield index / reference.length;
    const habit = findHabit(laps, entry);
    if (habit !== null && computeCostMs(habit) >= MIN_COST_MS) habits.push(habit);
  }
  return habits.sort((a, b) => computeCostMs(b) - computeCostMs(a));
}

/** The mean time through `turn` of `laps` minus that of `earlierLaps`, or 0 within its uncertainty. */
function computeChangeMs(turn: Turn, laps: readonly AnalyzedLap[], earlierLaps: readonly AnalyzedLap[]): number {
  const changeMs = computeMean(listDurationsMs(laps, turn)) - computeMean(listDurationsMs(earlierLaps, turn));
  const sigmaMs = computeMean(
    [...laps, ...earlierLaps].map(({ passes }) => passes[turn.order].measures?.sigma.durationMs ?? NaN),
  );
  const meanSigmaMs = sigmaMs * Math.sqrt(1 / laps.length + 1 / earlierLaps.length);
  return isSignificant(Math.abs(changeMs), meanSigmaMs) ? changeMs : 0;
}

function findLargest<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getValue(second) - getValue(first)).slice(0, 1);
}

/** At most one of each kind. */
export function listStrengths(laps: readonly AnalyzedLap[], reference: Reference): Strength[] {
  const entries = reference.map((entry) => ({ ...entry, measuredLaps: listMeasuredLaps(laps, entry.turn) }));
  const gains = entries.flatMap(({ turn, lap: referenceLap, measuredLaps }) => {
    const findings = measuredLaps.flatMap((lap) => (referenceLap && findLoss(turn, referenceLap, lap)) ?? []);
    const [lapCount, measuredLapCount] = [findings.length, measuredLaps.length];
    const meanGainMs = computeTotalMs(findings) / lapCount;
    return lapCount === 0 ? [] : { kind: 'gain' as const, turn, lapCount, measuredLapCount, meanGainMs };
  });
  const progressions = entries.flatMap(({ turn, measuredLaps }) => {
    const lapCount = measuredLaps.length >> 1;
    if (lapCount < MIN_HABIT_LAP_COUNT) return [];
    const [firstLaps, lastLaps] = [measuredLaps.slice(0, lapCount), measuredLaps.slice(-lapCount)];
    const [slowestLap] = findLargest(firstLaps, ({ passes }) => passes[turn.order].durationMs);
    const isGainWithoutSlowest =
      computeChangeMs(
        turn,
        lastLaps,
        firstLaps.filter((lap) => lap !== slowestLap),
      ) < 0;
    const meanGainMs = -computeChangeMs(turn, lastLaps, firstLaps);
    return isGainWithoutSlowest ? { kind: 'progress' as const, turn, lapCount, meanGainMs } : [];
  });
  const ranges = entries.flatMap(({ turn, measuredLaps }) => {
    const isBraked = measuredLaps.every(({ passes }) => passes[turn.order].measures?.braking);
    if (!isBraked || measuredLaps.length < MIN_SPREAD_LAP_COUNT) return [];
    const durationsMs = listDurationsMs(measuredLaps, turn);
    const uncertaintiesMs = measuredLaps.map(({ passes }) => 2 * (passes[turn.order].measures?.sigma.durationMs ?? 0));
    const rangeMs = Math.max(Math.max(...durationsMs) - Math.min(...durationsMs), ...uncertaintiesMs);
    return { kind: 'consistency' as const, turn, measuredLapCount: measuredLaps.length, rangeMs };
  });
  return [
    ...findLargest(gains, ({ lapCount, meanGainMs }) => lapCount * meanGainMs),
    ...findLargest(progressions, ({ meanGainMs }) => meanGainMs),
    ...findLargest(ranges, ({ rangeMs }) => -rangeMs),
  ];
}

/** How each of `habits`, which were found in `earlierLaps`, changed in `laps`. Both are measured on the same grid. */
export function listHabitChanges(
  habits: readonly Habit[],
  earlierLaps: readonly AnalyzedLap[],
  laps: readonly AnalyzedLap[],
): HabitChange[] {
  return habits
    .map((habit) => {
      const { turn, cause, findings } = habit;
      return {
        habit,
        lapCount: filterByCause(listTurnFindings(laps, { turn, lap: findings[0].referenceLap }), cause).length,
        measuredLapCount: listMeasuredLaps(laps, turn).length,
        changeMs: computeChangeMs(turn, laps, earlierLaps),
      };
    })
    .filter(({ measuredLapCount }) => measuredLapCount > 0);
}
