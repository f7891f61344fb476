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

const headingCache = new WeakMap<LapPath, Float64Array>();

/** One for each segment. A reference is compared with every lap, so the result is cached. */
function listHeadingsDeg(path: LapPath): Float64Array {
  const cachedDeg = headingCache.get(path);
  if (cachedDeg !== undefined) return cachedDeg;
  const { eastM, northM } = path;
  const headingsDeg = new Float64Array(eastM.length - 1);
  for (let index = headingsDeg.length - 1; index >= 0; index--)
    headingsDeg[index] = computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]);
  headingCache.set(path, headingsDeg);
  return headingsDeg;
}

/** The unwrapped headings of the path's segments, and those of the reference where they match. */
function listMatchedHeadingsDeg(path: LapPath, reference: LapPath, referenceIndexes: Int32Array): Float64Array[] {
  const pathDeg = listHeadingsDeg(path).slice();
  const [segmentsDeg, referenceDeg] = [listHeadingsDeg(reference), new Float64Array(pathDeg.length)];
  referenceDeg[0] = segmentsDeg[referenceIndexes[0]];
  for (let index = 1, { length } = pathDeg; index < length; index++) {
    pathDeg[index] = unwrapHeadingDeg(pathDeg[index], pathDeg[index - 1]);
    referenceDeg[index] = unwrapHeadingDeg(segmentsDeg[referenceIndexes[index]], referenceDeg[index - 1]);
  }
  return [pathDeg, referenceDeg];
}

function unwrapHeadingDeg(headingDeg: number, previousDeg: number): number {
  return previousDeg + wrapAngleDeg(headingDeg - previousDeg);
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
  referenceIndexes: Int32Array,
  isMeasured: Uint8Array,
): 'same' | 'shorter' | 'longer' {
  const [pathDeg, referenceDeg] = listMatchedHeadingsDeg(path, reference, referenceIndexes);
  let [outerStart, start, end, outerEnd] = [0, 0, 0, 0];
  let noiseDeg: number | undefined;
  function isCut(cutDeg: Float64Array, fullDeg: Float64Array): boolean {
    const excursionDeg = measureExcursionDeg(fullDeg, start, end);
    if (!(excursionDeg >= MIN_EXCURSION.angleDeg)) return false;
    if (!(measureExcursionDeg(cutDeg, outerStart, outerEnd) < MAX_CUT_FRACTION * excursionDeg)) return false;
    if (isMeasured.subarray(outerStart, outerEnd + 2).includes(0)) return false;
    noiseDeg ??= findQuantile(
      pathDeg.map((headingDeg, index) => Math.abs(wrapAngleDeg(headingDeg - referenceDeg[index]))),
      NOISE_QUANTILE,
    );
    return excursionDeg >= MIN_EXCURSION.noiseFactor * noiseDeg;
  }
  const windowM = clampValue(WINDOW.lengthFraction * path.lengthM, WINDOW.minM, WINDOW.maxM);
  const stepM = Math.max(WINDOW_STEP_FRACTION * windowM, path.lengthM / pathDeg.length);
  let isLonger = false;
  for (let startM = 0; startM + windowM < path.lengthM + stepM; startM += stepM) {
    outerStart = findSegmentIndex(path, startM - stepM);
    start = findSegmentIndex(path, startM);
    end = findSegmentIndex(path, startM + windowM);
    outerEnd = findSegmentIndex(path, startM + (windowM + stepM));
    if (isCut(pathDeg, referenceDeg)) return 'shorter';
    isLonger ||= isCut(referenceDeg, pathDeg);
  }
  return isLonger ? 'longer' : 'same';
}
