import type { GnssSource } from '../telemetry/sample';

/** The wall clock is used when it implies that the earliest delivery took at most this long. */
const MAX_PLAUSIBLE_LATENCY_MS: Record<GnssSource, number> = { phone: 1500, external: 400 };
/** Absorbs the rounding of two clocks that are read one after the other. */
const CLOCK_READ_TOLERANCE_MS = 5;
/** A smaller change of an offset cannot be distinguished from delivery jitter. */
const MIN_CLOCK_STEP_MS = 250;
/** Fixes that stay this late for this long indicate a step of the source's clock, not a stalled thread. */
const MAX_SUSTAINED_LATENCY_MS = 3000;
/** Fixes stamped before a wall-clock step can still be in flight; after this many, the source did not follow it. */
const MAX_IN_FLIGHT_FIX_COUNT = 3;
/** A fix whose mapped time is this long after its arrival invalidates the offset. */
const MAX_NEGATIVE_LATENCY_MS = 750;
const ARRIVAL_WINDOW_SIZE = 16;

export type EstimateReason = 'clockStep' | 'recordingStart' | 'resume';

/** Both of the phone's clocks at the arrival of a fix. */
interface ArrivalTime {
  monotonicMs: number;
  epochMs: number;
}

/**
 * Maps one source's timestamps to the monotonic clock with a constant offset, so that delivery jitter never
 * enters an interval between fixes.
 */
export interface FixTimeMapper {
  mapFixTime: (fixEpochMs: number, arrival: ArrivalTime) => number;
  /** Estimates the offset again at the next fix. */
  requestEstimate: (reason: EstimateReason) => void;
}

export function createFixTimeMapper(source: GnssSource): FixTimeMapper {
  /** Every offset here is monotonic time minus epoch time. */
  let offsetMs = NaN;
  let knownWallOffsetMs = NaN;
  /** A ring buffer. */
  let arrivalOffsetsMs: number[] = [];
  let arrivalCount = 0;
  let estimateReason: EstimateReason | null = 'clockStep';
  let lateSinceMs: number | null = null;
  let fixCountSinceWallStep = 0;
  let previousFixEpochMs = -Infinity;

  function estimateOffsetMs(wallOffsetMs: number): number {
    const earliestArrivalOffsetMs = Math.min(...arrivalOffsetsMs);
    const latencyMs = earliestArrivalOffsetMs - wallOffsetMs;
    const isWallClockPlausible = latencyMs >= -CLOCK_READ_TOLERANCE_MS && latencyMs <= MAX_PLAUSIBLE_LATENCY_MS[source];
    return Math.round(isWallClockPlausible ? wallOffsetMs : earliestArrivalOffsetMs);
  }

  function applyStep(stepMs: number): void {
    offsetMs += Math.round(stepMs);
    arrivalOffsetsMs = arrivalOffsetsMs.map((previousOffsetMs) => previousOffsetMs + stepMs);
  }

  /** Minutes after a cold start, a receiver can decode the leap second count and set its UTC back by whole seconds. */
  function followLeapSeconds(fixEpochMs: number, arrivalOffsetMs: number): void {
    if (fixEpochMs <= previousFixEpochMs) {
      applyStep(1000 * Math.round((arrivalOffsetMs - Math.min(...arrivalOffsetsMs)) / 1000));
    }
    previousFixEpochMs = fixEpochMs;
  }

  /** iOS stamps fixes with the wall clock, so they step with it. Satellite time does not. */
  function followWallClockStep(arrivalOffsetMs: number, wallOffsetMs: number): void {
    const stepMs = wallOffsetMs - knownWallOffsetMs;
    if (Math.abs(stepMs) >= MIN_CLOCK_STEP_MS) {
      const sourceStepMs = arrivalOffsetMs - Math.min(...arrivalOffsetsMs);
      if (Math.abs(sourceStepMs - stepMs) < Math.abs(sourceStepMs)) {
        applyStep(stepMs);
      } else if (++fixCountSinceWallStep < MAX_IN_FLIGHT_FIX_COUNT) {
        return;
      }
    }
    knownWallOffsetMs = wallOffsetMs;
    fixCountSinceWallStep = 0;
  }

  function detectSourceClockStep(latencyMs: number, nowMs: number): boolean {
    lateSinceMs = latencyMs > MAX_SUSTAINED_LATENCY_MS ? (lateSinceMs ?? nowMs) : null;
    const isFromFuture = latencyMs < -MAX_NEGATIVE_LATENCY_MS;
    if (lateSinceMs === null || nowMs - lateSinceMs < MAX_SUSTAINED_LATENCY_MS) return isFromFuture;
    lateSinceMs = null;
    return true;
  }

  return {
    mapFixTime(fixEpochMs, arrival) {
      const wallOffsetMs = arrival.monotonicMs - arrival.epochMs;
      const arrivalOffsetMs = arrival.monotonicMs - fixEpochMs;
      // Unlike the phone, a serial link never repeats or reorders fixes.
      if (source === 'external') followLeapSeconds(fixEpochMs, arrivalOffsetMs);
      followWallClockStep(arrivalOffsetMs, wallOffsetMs);
      if (detectSourceClockStep(arrivalOffsetMs - offsetMs, arrival.monotonicMs)) {
        arrivalOffsetsMs = [];
        arrivalCount = 0;
        estimateReason = 'clockStep';
      }
      arrivalOffsetsMs[arrivalCount++ % ARRIVAL_WINDOW_SIZE] = arrivalOffsetMs;
      if (estimateReason !== null) {
        // On resume a lap may be running, so an offset that is still plausible is kept.
        const latencyMs = Math.min(...arrivalOffsetsMs) - offsetMs;
        const isOffsetKept = estimateReason === 'resume' && latencyMs <= MAX_SUSTAINED_LATENCY_MS;
        if (!isOffsetKept) offsetMs = estimateOffsetMs(wallOffsetMs);
        estimateReason = null;
      }
      return Math.round(fixEpochMs) + offsetMs;
    },
    requestEstimate(reason) {
      estimateReason = reason;
    },
  };
}
