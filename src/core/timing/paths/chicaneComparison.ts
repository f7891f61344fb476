import { clampValue } from '../../runtime/clampValue';
import { findQuantile } from '../../runtime/statistics';
import { computeHeadingDeg, wrapAngleDeg } from '../../telemetry/geodesy';
import { findSegmentIndex, type LapPath } from './lapPath';

/** A chicane fits in a window whose length grows with the track's. */
const WINDOW = { lengthFraction: 1 / 14, minM: 60, maxM: 180 } as const;
/** Of a window. It is also the margin that allows for an error of the match. */
const WINDOW_STEP_FRACTION = 1 / 6;
/** A chicane turns out and back by more than this angle, and this multiple of a quantile of the heading differences. */
const MIN_EXCURSION = { angleDeg: 30, noiseFactor: 4 } as const;
const NOISE_QUANTILE = 0.8;
/** A cut keeps less than this fraction of the excursion. */
const MAX_CUT_FRACTION = 0.3;

function getHeadingDeg({ eastM, northM }: LapPath, index: number): number {
  return computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]);
}

function unwrapHeadings(headingsDeg: Float64Array): Float64Array {
  for (let index = 1; index < headingsDeg.length; index++)
    headingsDeg[index] = headingsDeg[index - 1] + wrapAngleDeg(headingsDeg[index] - headingsDeg[index - 1]);
  return headingsDeg;
}

/** The largest angle by which the heading turns one way and then back. */
function measureExcursionDeg(headingsDeg: Float64Array, startIndex: number, endIndex: number): number {
  let [minDeg, maxDeg, rightDeg, leftDeg] = [Infinity, -Infinity, 0, 0];
  for (let index = startIndex; index <= endIndex; index++) {
    const headingDeg = headingsDeg[index];
    if (headingDeg < minDeg) minDeg = headingDeg;
    if (headingDeg > maxDeg) maxDeg = headingDeg;
    if (headingDeg - minDeg > rightDeg) rightDeg = headingDeg - minDeg;
    if (maxDeg - headingDeg > leftDeg) leftDeg = maxDeg - headingDeg;
  }
  return Math.min(rightDeg, leftDeg);
}

/**
 * A cut chicane saves too little distance to measure, but lacks a change of heading. Returns `shorter` when `path`
 * lacks one of the reference's, and `longer` for the reverse. The last two parameters are parallel to `path`.
 */
export function findCutChicane(
  path: LapPath,
  reference: LapPath,
  referenceIndexes: Float64Array,
  isMeasured: Uint8Array,
): 'same' | 'shorter' | 'longer' {
  const segmentIndexes = referenceIndexes.subarray(0, -1);
  const pathDeg = unwrapHeadings(segmentIndexes.map((_, index) => getHeadingDeg(path, index)));
  const referenceDeg = unwrapHeadings(segmentIndexes.map((index) => getHeadingDeg(reference, index)));
  const differencesDeg = pathDeg.map((headingDeg, index) => Math.abs(wrapAngleDeg(headingDeg - referenceDeg[index])));
  const noiseDeg = findQuantile(differencesDeg, NOISE_QUANTILE);
  const minExcursionDeg = Math.max(MIN_EXCURSION.angleDeg, MIN_EXCURSION.noiseFactor * noiseDeg);
  const windowM = clampValue(WINDOW.lengthFraction * path.lengthM, WINDOW.minM, WINDOW.maxM);
  const stepM = Math.max(WINDOW_STEP_FRACTION * windowM, path.lengthM / pathDeg.length);
  function isCut(cutDeg: Float64Array, fullDeg: Float64Array, startM: number): boolean {
    const endM = startM + windowM;
    const excursionDeg = measureExcursionDeg(fullDeg, findSegmentIndex(path, startM), findSegmentIndex(path, endM));
    if (!(excursionDeg >= minExcursionDeg)) return false;
    const [outerStart, outerEnd] = [findSegmentIndex(path, startM - stepM), findSegmentIndex(path, endM + stepM)];
    return (
      !isMeasured.subarray(outerStart, outerEnd + 2).includes(0) &&
      measureExcursionDeg(cutDeg, outerStart, outerEnd) < MAX_CUT_FRACTION * excursionDeg
    );
  }
  let isLonger = false;
  for (let startM = 0; startM + windowM < path.lengthM + stepM; startM += stepM) {
    if (isCut(pathDeg, referenceDeg, startM)) return 'shorter';
    isLonger ||= isCut(referenceDeg, pathDeg, startM);
  }
  return isLonger ? 'longer' : 'same';
}
