import { clampValue } from '../../runtime/clampValue';
import { findMedian, findQuantile } from '../../runtime/statistics';
import type { LapPath } from './lapPath';
import {
  buildLapProfile,
  computeStationCount,
  getSectionMs,
  listSections,
  SECTION_DURATION_MS,
  sumUnmeasuredMs,
  type LapProfile,
  type Section,
} from './lapSections';
import { MAX_ERROR_PER_SCATTER, TRACK_HALF_WIDTH_M, type RoutePath } from './routeComparison';

/** Riding explains a gain of this multiple of two laps' variation, within these fractions of the section's time. */
const PLAUSIBLE_GAIN = { variationFactor: 4, minFraction: 0.07, maxFraction: 0.25 } as const;
const VARIATION_QUANTILE = 0.7;
/**
 * Another lap's vote at a station. An implausible gain in a measured section needs a second lap's vote, because one lap
 * can have lost the time by a mistake.
 */
const VOTES = { unmeasuredGain: 2, measuredGain: 1, plausibleGain: 0, noGain: -2 } as const;
const MIN_IMPLAUSIBLE_VOTE_SUM = 2;
/** The corrections of a scattered receiver's positions are unmeasured for up to this long, and hide no shortcut. */
const MAX_CORRECTION_MS = 2000;
/** Bounds the work per lap and the memory. */
const MAX_COMPARED_LAP_COUNT = 8;

/** Later laps update it. */
export interface GainRating {
  /** True when the lap gains more time than riding explains, in a section where the positions do not confirm its route. */
  isImplausible: boolean;
}

/** `isScattered` is true for a receiver whose positions can agree although one lap cut a chicane. */
export type RateGains = (path: RoutePath, isScattered: boolean) => GainRating;

interface RatedLap extends LapProfile {
  isScattered: boolean;
  /** One per station. */
  voteSums: Int8Array;
  rating: GainRating;
}

interface PairComparison {
  /** Those in which the positions do not confirm one route. */
  unconfirmedSections: Section[];
  isScattered: boolean;
  toleranceM: number;
  variationMs: number;
}

/** A quantile of how much the two laps' time difference varies between the matched sections. 0 without any. */
function measureVariationMs(first: LapProfile, second: LapProfile, sections: readonly Section[]): number {
  const differencesMs = sections
    .filter(({ isMatched }) => isMatched)
    .map((section) => getSectionMs(first, section) - getSectionMs(second, section));
  const medianMs = findMedian(differencesMs);
  const deviationsMs = differencesMs.map((differenceMs) => Math.abs(differenceMs - medianMs));
  return findQuantile(deviationsMs, VARIATION_QUANTILE) || 0;
}

function computeVote(
  lap: LapProfile,
  voter: LapProfile,
  section: Section,
  { isScattered, toleranceM, variationMs }: PairComparison,
): number {
  const sectionMs = getSectionMs(lap, section);
  const voterMs = getSectionMs(voter, section);
  const positionErrorMs = (toleranceM * lap.durationMs) / lap.lengthM;
  const gainFraction = 1 - (sectionMs + positionErrorMs) / voterMs;
  const { variationFactor, minFraction, maxFraction } = PLAUSIBLE_GAIN;
  if (!(gainFraction > minFraction)) return VOTES.noGain;
  const paceFraction = Math.max(0, 1 - (lap.durationMs - sectionMs) / (voter.durationMs - voterMs) || 0);
  const variationFraction = (variationFactor * variationMs) / Math.sqrt(SECTION_DURATION_MS * voterMs);
  if (gainFraction <= paceFraction + clampValue(variationFraction, minFraction, maxFraction))
    return VOTES.plausibleGain;
  const unmeasuredMs = Math.max(sumUnmeasuredMs(lap, section), sumUnmeasuredMs(voter, section));
  return unmeasuredMs > (isScattered ? MAX_CORRECTION_MS : 0) ? VOTES.unmeasuredGain : VOTES.measuredGain;
}

/** Each station gets the highest vote of the sections that contain it. */
function addVotes(lap: RatedLap, voter: RatedLap, comparison: PairComparison): void {
  const { voteSums, rating } = lap;
  const votes = new Int8Array(voteSums.length).fill(VOTES.noGain);
  for (const section of comparison.unconfirmedSections) {
    const vote = computeVote(lap, voter, section, comparison);
    if (vote === VOTES.noGain) continue;
    for (let station = section.startStation; station <= section.endStation; station++)
      votes[station] = Math.max(votes[station], vote);
  }
  rating.isImplausible = false;
  for (let station = 0; station < votes.length; station++) {
    voteSums[station] += votes[station];
    if (voteSums[station] >= MIN_IMPLAUSIBLE_VOTE_SUM) rating.isImplausible = true;
  }
}

function compareLaps(first: RatedLap, second: RatedLap): PairComparison {
  const toleranceM = Math.max(TRACK_HALF_WIDTH_M, MAX_ERROR_PER_SCATTER * Math.max(first.scatterM, second.scatterM));
  const sections = listSections(first, second, toleranceM);
  const isScattered = first.isScattered || second.isScattered;
  const unconfirmedSections = isScattered ? sections : sections.filter(({ isMatched }) => !isMatched);
  const variationMs = unconfirmedSections.length === 0 ? 0 : measureVariationMs(first, second, sections);
  return { unconfirmedSections, isScattered, toleranceM, variationMs };
}

/** Detects a shortcut that the positions do not show, by comparing each lap of `route` with those before and after it. */
export function createGainRater(route: LapPath): RateGains {
  const recentLaps: RatedLap[] = [];
  let stationCount: number | undefined;
  return (path, isScattered) => {
    stationCount ??= computeStationCount(path);
    const lap: RatedLap = {
      ...buildLapProfile(path, route, stationCount),
      isScattered,
      voteSums: new Int8Array(stationCount),
      rating: { isImplausible: false },
    };
    for (const earlierLap of recentLaps) {
      const comparison = compareLaps(lap, earlierLap);
      addVotes(lap, earlierLap, comparison);
      addVotes(earlierLap, lap, comparison);
    }
    if (recentLaps.push(lap) > MAX_COMPARED_LAP_COUNT) recentLaps.shift();
    return lap.rating;
  };
}
