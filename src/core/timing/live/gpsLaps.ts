import { getLapEndMs, type Lap } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS, type GnssFix } from '../../telemetry/sample';
import { computeLiveUncertaintyMs } from '../../telemetry/trajectory';
import { KMH_PER_MPS } from '../../telemetry/units';
import type { GateTiming } from '../gates/gateTimer';
import { MIN_PIT_STOP_MS } from '../gates/lapClassifier';
import type { LapTracker } from '../gates/lapTracker';
import type { TimingFix, TimingPoint } from '../gates/timingPoint';
import type { LapTimerInputs } from '../lapTimerState';
import type { LapPath } from '../paths/lapPath';
import type { LaunchOnsets } from './launchOnsets';

/** A clutch takes about this long to engage. */
const ONSET_UNCERTAINTY_MS = 300;
/** An onset further from the tracker's launch is another movement, such as the stop at the line. */
const MAX_LAUNCH_ERROR_MS = 3500;

/** The start or the end of a lap, with the uncertainty of a lap between two such. */
interface Boundary {
  timeMs: number;
  uncertaintyMs: number | null;
}

/** A tracker's laps, with their uncertainties and with launches timed by the accelerometer. */
export interface GpsLapFeed {
  /** Returns true when `getLaps` has a new result. */
  pushFix: (fix: GnssFix) => boolean;
  getLaps: () => LapTimerInputs['gps'];
  getTiming: LapTracker['getTiming'];
  getLatestPoint: () => TimingPoint | null;
  /** Of the last point up to `timeMs`. 0 in a gap. */
  getSpeedMps: (timeMs: number) => number;
  /** The distance of the running lap up to the latest point and `advanceM` beyond, per length of the route. NaN while unknown. */
  getLapFraction: (advanceM: number) => number;
  /** True from a pit stop until the next pass of the gate. The lap cannot count, so it is not shown as running. */
  isLapAbandoned: () => boolean;
}

function convertFix(fix: GnssFix): TimingFix {
  const { timeMs, latitudeDeg, longitudeDeg, speedKmh, headingDeg, accuracyM, positionSigmaM, isInterpolated } = fix;
  return {
    timeMs,
    latitudeDeg,
    longitudeDeg,
    speedKmh: speedKmh ?? NaN,
    headingDeg: headingDeg ?? NaN,
    accuracyM: accuracyM ?? NaN,
    calibratedSigmaM: positionSigmaM,
    isInterpolated,
  };
}

export function createGpsLapFeed(tracker: LapTracker, findOnsetMs: LaunchOnsets['findOnsetMs']): GpsLapFeed {
  // The tracker's history is shorter than a session, and a pressed lap must keep its classification.
  const paths = new Map<string, LapPath | null>();
  /** By the tracker's time for it. A boundary is measured once, so that a listed lap does not change. */
  const boundaries = new Map<number, Boundary>();
  let timing = tracker.getTiming();
  let latestPoint: TimingPoint | null = null;
  let pendingPathEndMs = Infinity;
  let stoppedBeforeLapMs = 0;
  let distanceBeforeLapM = NaN;

  const isLapAbandoned = (): boolean => (latestPoint?.totalStoppedMs ?? 0) - stoppedBeforeLapMs >= MIN_PIT_STOP_MS;
  const findPoint = (timeMs: number): TimingPoint | undefined =>
    tracker.history.listPoints(timeMs - MAX_FIX_GAP_MS, timeMs).at(-1);
  const getSpeedMps = (timeMs: number): number => findPoint(timeMs)?.speedMps ?? 0;

  function buildPath(lap: Lap): LapPath | null {
    const key = `${lap.startMs} ${lap.durationMs}`;
    if (latestPoint === null || getLapEndMs(lap) > latestPoint.timeMs) pendingPathEndMs = getLapEndMs(lap);
    else if (!paths.has(key)) paths.set(key, tracker.history.buildPath(lap));
    return paths.get(key) ?? null;
  }

  function measureBoundary(timeMs: number, fix: GnssFix, canBeLaunch: boolean): Boundary {
    const uncertaintyMs = computeLiveUncertaintyMs({ ...fix, speedKmh: getSpeedMps(timeMs) * KMH_PER_MPS });
    const isRefined = canBeLaunch && uncertaintyMs !== null && uncertaintyMs > ONSET_UNCERTAINTY_MS;
    const onsetMs = isRefined ? findOnsetMs(timeMs, Math.min(uncertaintyMs, MAX_LAUNCH_ERROR_MS)) : undefined;
    return onsetMs === undefined ? { timeMs, uncertaintyMs } : { timeMs: onsetMs, uncertaintyMs: ONSET_UNCERTAINTY_MS };
  }

  function refineTiming({ laps, runningLap, ...gates }: GateTiming, fix: GnssFix): GateTiming {
    function getBoundary(timeMs: number, canBeLaunch: boolean): Boundary {
      const boundary = boundaries.get(timeMs) ?? measureBoundary(timeMs, fix, canBeLaunch);
      boundaries.set(timeMs, boundary);
      return boundary;
    }
    return {
      ...gates,
      laps: laps.map((lap) => {
        const [start, end] = [getBoundary(lap.startMs, true), getBoundary(getLapEndMs(lap), false)];
        const uncertaintyMs = end.uncertaintyMs && Math.max(start.uncertaintyMs ?? 0, end.uncertaintyMs);
        return { ...lap, startMs: start.timeMs, durationMs: end.timeMs - start.timeMs, uncertaintyMs };
      }),
      runningLap: runningLap && { ...runningLap, startMs: getBoundary(runningLap.startMs, true).timeMs },
    };
  }

  return {
    pushFix(fix) {
      const [previousTiming, wasLapAbandoned] = [tracker.getTiming(), isLapAbandoned()];
      latestPoint = tracker.pushFix(convertFix(fix)) ?? latestPoint;
      if (latestPoint === null) return false;
      const newTiming = tracker.getTiming();
      if (newTiming !== previousTiming) timing = newTiming && refineTiming(newTiming, fix);
      const startMs = newTiming?.runningLap?.startMs;
      if (startMs !== previousTiming?.runningLap?.startMs) {
        stoppedBeforeLapMs = latestPoint.totalStoppedMs;
        distanceBeforeLapM = findPoint(startMs ?? -Infinity)?.totalDistanceM ?? NaN;
      }
      const hasNewPath = latestPoint.timeMs >= pendingPathEndMs;
      if (hasNewPath) pendingPathEndMs = Infinity;
      return hasNewPath || newTiming !== previousTiming || isLapAbandoned() !== wasLapAbandoned;
    },
    getLaps: () => ({
      laps: timing?.laps ?? [],
      runningLap: isLapAbandoned() ? null : (timing?.runningLap ?? null),
      buildPath,
    }),
    getTiming: () => timing,
    getLatestPoint: () => latestPoint,
    getSpeedMps,
    getLapFraction: (advanceM) =>
      ((latestPoint?.totalDistanceM ?? NaN) + advanceM - distanceBeforeLapM) / (tracker.getRoute()?.lengthM ?? NaN),
    isLapAbandoned,
  };
}
