import { formatDistance } from '../telemetry/formatting';
import type { LapInterval } from '../telemetry/lap';
import {
  convertDistance,
  convertSpeed,
  DISTANCE_UNIT_LABELS,
  SPEED_UNIT_LABELS,
  type SpeedUnit,
} from '../telemetry/units';
import { computeDisplayedGapMs } from '../timing/lapText';
import { formatCount } from './analysisText';
import type { Difference, Measure } from './differences';
import { sumLossesMs, type Finding } from './findings';
import type { Habit, HabitChange, Strength } from './habits';
import type { Turn } from './trackGrid';

const MAX_DIFFERENCE_COUNT = 3;
/** More than the rounding of a lap's losses adds up to. */
const MIN_REMAINDER_MS = 400;
/** The deficit at the apex replaces that at the slowest point when it is this many times as large. */
const MIN_APEX_DEFICIT_FACTOR = 1.5;

/** "a", "a and b", or "a, b and c". */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases.length < 2 ? phrases.join('') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

export function formatTurnName({ number, name }: Turn): string {
  return name === '' ? `Turn ${number}` : `Turn ${number}, ${name}`;
}

export function formatLoss(lossMs: number): string {
  return `${(Math.round(Math.abs(lossMs) / 100) / 10).toFixed(1)} s`;
}

function describeSpeed(amountKmh: number, speedUnit: SpeedUnit): string {
  const amount = Math.round(convertSpeed(Math.abs(amountKmh), speedUnit));
  return `${amount} ${SPEED_UNIT_LABELS[speedUnit]} ${amountKmh < 0 ? 'slower' : 'faster'}`;
}

/** In the order in which they happen in a turn. The amount goes between the two parts. */
const PHRASES: Record<Measure, [before: string, after?: string]> = {
  startSpeedKmh: ['started the lap'],
  approachSpeedKmh: ['arrived'],
  brakingPointM: ['braked'],
  peakBrakingG: ['slowed at', 'less'],
  entrySpeedKmh: ['turned in'],
  minSpeedKmh: ['were', 'at your slowest point'],
  apexSpeedKmh: ['were', 'at the apex'],
  driveStartM: ['started the drive'],
  throttlePickupM: ['opened the throttle'],
  exitSpeedKmh: ['came out'],
  straightSpeedKmh: ['ended the next straight'],
  finishSpeedKmh: ['crossed the line'],
  lineLengthM: ['took a line', 'longer'],
};

/** A mean over several laps is approximate, and is rounded accordingly. */
function describeAmount({ measure, amount }: Difference, speedUnit: SpeedUnit, isMean: boolean): string {
  if (measure === 'peakBrakingG') return `${Math.abs(amount).toFixed(2)} g`;
  if (measure.endsWith('Kmh')) return `${isMean ? 'about ' : ''}${describeSpeed(amount, speedUnit)}`;
  const distanceText = isMean
    ? `about ${5 * Math.round(convertDistance(Math.abs(amount), speedUnit) / 5)} ${DISTANCE_UNIT_LABELS[speedUnit]}`
    : formatDistance(Math.abs(amount), speedUnit);
  if (measure === 'lineLengthM') return distanceText;
  const [earlyText, lateText] = isMean ? ['early', 'late'] : ['earlier', 'later'];
  return `${distanceText} ${amount < 0 ? earlyText : lateText}`;
}

function describeDifference(difference: Difference, speedUnit: SpeedUnit, isMean = false): string {
  const [before, after] = PHRASES[difference.measure];
  return [before, describeAmount(difference, speedUnit, isMean), after].filter(Boolean).join(' ');
}

export function describeLapLosses(findings: readonly Pick<Finding, 'lossMs'>[], hasReference = true): string {
  if (findings.length === 0) return hasReference ? 'No measurable loss' : 'No other timed lap';
  return `${formatLoss(sumLossesMs(findings))} to find in ${formatCount(findings.length, 'turn')}`;
}

/** Also accounts for the part of the gap that `findings` do not. */
export function describeLapGap(
  lap: LapInterval,
  referenceLap: LapInterval,
  findings: readonly Pick<Finding, 'lossMs'>[],
): string {
  const gapMs = computeDisplayedGapMs(lap.durationMs, referenceLap.durationMs);
  const gapText = `Over the whole lap, you were ${(Math.abs(gapMs) / 1000).toFixed(2)} s ${gapMs < 0 ? 'faster' : 'slower'}.`;
  const remainderMs = gapMs - sumLossesMs(findings);
  return remainderMs < MIN_REMAINDER_MS
    ? gapText
    : `${gapText} Of that, ${formatLoss(remainderMs)} can’t be traced to a turn.`;
}

/** The slowest point is usually near the apex, so a sentence has only one of the two speeds. */
function omitSecondMidTurnSpeed(differences: readonly Difference[]): Difference[] {
  const [slowest, apex] = ['minSpeedKmh', 'apexSpeedKmh'].map((name) =>
    differences.find(({ measure }) => measure === name),
  );
  const omitted = slowest && apex && (apex.amount < MIN_APEX_DEFICIT_FACTOR * slowest.amount ? slowest : apex);
  return differences.filter((difference) => difference !== omitted);
}

export function describeFinding(finding: Pick<Finding, 'differences'>, speedUnit: SpeedUnit): string {
  const differences = omitSecondMidTurnSpeed(finding.differences);
  if (differences.length === 0) return 'No single difference is large enough to measure.';
  const measures = Object.keys(PHRASES);
  const largestSpeedLosses = differences
    .filter(({ measure }) => measure.endsWith('Kmh'))
    .sort((first, second) => first.amount - second.amount)
    .slice(0, 1);
  const phrases = [...new Set([...largestSpeedLosses, ...differences])]
    .slice(0, MAX_DIFFERENCE_COUNT)
    .sort((first, second) => measures.indexOf(first.measure) - measures.indexOf(second.measure))
    .map((difference) => describeDifference(difference, speedUnit));
  return `You ${joinPhrases(phrases)}.`;
}

function describeLapCount(lapCount: number, measuredLapCount: number): string {
  if (measuredLapCount === 1) return lapCount === 0 ? 'no lap' : 'your only lap';
  if (lapCount === measuredLapCount) return lapCount === 2 ? 'both laps' : `all ${lapCount} laps`;
  return `${lapCount === 0 ? 'none' : lapCount} of ${measuredLapCount} laps`;
}

function describeOccurrence({ cause, findings, measuredLapCount }: Habit, speedUnit: SpeedUnit): string {
  const action = cause === null ? 'lost time' : describeDifference(cause, speedUnit, true);
  return `${action} on ${describeLapCount(findings.length, measuredLapCount)}`;
}

export function describeHabit(habit: Habit, speedUnit: SpeedUnit): string {
  return `You ${describeOccurrence(habit, speedUnit)}, ${formatLoss(habit.meanLossMs)} each.`;
}

export function describeStrength(strength: Strength): string {
  switch (strength.kind) {
    case 'gain':
      return `You were ${formatLoss(strength.meanGainMs)} faster on ${describeLapCount(strength.lapCount, strength.measuredLapCount)}.`;
    case 'progress':
      return `Your last ${strength.lapCount} fast laps averaged ${formatLoss(strength.meanGainMs)} faster here than your first ${strength.lapCount}.`;
    case 'consistency':
      return `Your steadiest braking turn: all ${strength.measuredLapCount} laps were within ${formatLoss(100 * Math.ceil(strength.rangeMs / 100))}.`;
  }
}

export function describeHabitChange(
  { habit, lapCount, measuredLapCount, changeMs }: HabitChange,
  speedUnit: SpeedUnit,
): string {
  const timeText = changeMs === 0 ? 'about as long' : `${formatLoss(changeMs)} ${changeMs < 0 ? 'less' : 'more'}`;
  return `You ${describeOccurrence(habit, speedUnit)} last time, and on ${describeLapCount(lapCount, measuredLapCount)} now. On average, the turn takes ${timeText}.`;
}
