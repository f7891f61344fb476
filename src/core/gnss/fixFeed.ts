import { clampValue } from '../runtime/clampValue';
import type { Clock } from '../runtime/clock';
import { createRateMeter, type RateMeter } from '../runtime/rateMeter';
import { createEmitter, type Subscribe } from '../runtime/subscription';
import { isValidPosition } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS, type GnssFix, type GnssSource } from '../telemetry/sample';
import type { Sampler } from '../telemetry/sampler';
import { FIX_RANGES, isInRange, type Range } from '../telemetry/fixRanges';
import { createFixTimeMapper, type EstimateReason, type FixTimeMapper } from './fixTimeMapper';
import { computeHandoverShiftMs, type StampedFix } from './handover';
import type { PhoneFix, RawFix } from './ports';

/** The external receiver has stopped once it misses this many fixes, within the two limits below. */
const MAX_MISSED_FIX_COUNT = 3;
const MIN_EXTERNAL_TIMEOUT_MS = 700;
const MAX_EXTERNAL_TIMEOUT_MS = 1500;

/**
 * Turns the sources' raw fixes into one stream with strictly increasing monotonic times.
 * The external receiver's fixes replace the phone's for as long as they arrive.
 */
export interface FixFeed {
  pushRawFix: (source: GnssSource, rawFix: PhoneFix) => void;
  /** Fires after the sampler has the fix. */
  onFix: Subscribe<GnssFix>;
  /** The phone's fixes while the external receiver's replace them. */
  onReplacedFix: Subscribe<GnssFix>;
  /** Measured from the source's latest timestamps. */
  getRateHz: (source: GnssSource) => number | null;
  requestClockEstimate: (reason: EstimateReason) => void;
}

interface SourceState {
  timeMapper: FixTimeMapper;
  rateMeter: RateMeter;
  /** Added to each mapped time, to continue the other source's timeline. */
  shiftMs: number;
  lastArrivalMs: number;
}

function createSourceState(source: GnssSource): SourceState {
  return {
    timeMapper: createFixTimeMapper(source),
    rateMeter: createRateMeter(MAX_FIX_GAP_MS),
    shiftMs: 0,
    lastArrivalMs: -Infinity,
  };
}

function keepInRange(value: number | null, range: Range): number | null {
  return value !== null && isInRange(value, range) ? value : null;
}

function buildFix(rawFix: RawFix, source: GnssSource, timeMs: number): GnssFix {
  return {
    timeMs,
    source,
    latitudeDeg: rawFix.latitudeDeg,
    longitudeDeg: rawFix.longitudeDeg,
    altitudeM: keepInRange(rawFix.altitudeM, FIX_RANGES.altitudeM),
    speedKmh: keepInRange(rawFix.speedKmh, FIX_RANGES.speedKmh),
    headingDeg: keepInRange(rawFix.headingDeg, FIX_RANGES.headingDeg),
    accuracyM: keepInRange(rawFix.accuracyM, FIX_RANGES.accuracyM),
  };
}

export function createFixFeed({ clock, sampler }: { clock: Clock; sampler: Sampler }): FixFeed {
  const fixes = createEmitter<GnssFix>();
  const replacedFixes = createEmitter<GnssFix>();
  const sources = { phone: createSourceState('phone'), external: createSourceState('external') };
  let lastPublished: StampedFix | null = null;
  /** The phone's latest replaced fix. With it, a handover need not wait for the phone's next one. */
  let standby: StampedFix | null = null;

  function isExternalActive(nowMs: number): boolean {
    const { rateMeter, lastArrivalMs } = sources.external;
    const timeoutMs = (MAX_MISSED_FIX_COUNT * 1000) / (rateMeter.getRateHz() ?? 1);
    return nowMs - lastArrivalMs <= clampValue(timeoutMs, MIN_EXTERNAL_TIMEOUT_MS, MAX_EXTERNAL_TIMEOUT_MS);
  }

  function publishFix(stampedFix: StampedFix): void {
    const { fix } = stampedFix;
    if (lastPublished !== null) {
      const shiftMs = fix.source === lastPublished.fix.source ? 0 : computeHandoverShiftMs(lastPublished, stampedFix);
      fix.timeMs += shiftMs;
      if (fix.timeMs <= lastPublished.fix.timeMs) return;
      sources[fix.source].shiftMs += shiftMs;
    }
    lastPublished = stampedFix;
    sampler.setFix(fix);
    fixes.emit(fix);
  }

  sampler.displayStore.subscribe(({ timeMs }) => {
    const standbyFix = standby;
    if (standbyFix === null || isExternalActive(timeMs)) return;
    standby = null;
    if (timeMs - sources.phone.lastArrivalMs <= MAX_EXTERNAL_TIMEOUT_MS) publishFix(standbyFix);
  });

  return {
    pushRawFix(source, rawFix) {
      const { epochMs, monotonicMs } = rawFix;
      if (!isValidPosition(rawFix.latitudeDeg, rawFix.longitudeDeg) || !Number.isFinite(epochMs)) return;
      const state = sources[source];
      const arrival = { monotonicMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() };
      // A pair of timestamps from the OS has neither the delivery latency nor the wall clock's error.
      const clockPair = monotonicMs === undefined ? arrival : { monotonicMs, epochMs };
      const timeMs = state.timeMapper.mapFixTime(epochMs, clockPair) + state.shiftMs;
      state.lastArrivalMs = arrival.monotonicMs;
      state.rateMeter.pushEvent(epochMs);
      const fix = buildFix(rawFix, source, timeMs);
      const isReplaced = source === 'phone' && isExternalActive(arrival.monotonicMs);
      if (source === 'phone') standby = isReplaced ? { fix, epochMs } : null;
      if (isReplaced) replacedFixes.emit(fix);
      else publishFix({ fix, epochMs });
    },
    onFix: fixes.subscribe,
    onReplacedFix: replacedFixes.subscribe,
    getRateHz: (source) => sources[source].rateMeter.getRateHz(),
    requestClockEstimate(reason) {
      for (const state of Object.values(sources)) {
        state.timeMapper.requestEstimate(reason);
        if (reason !== 'resume') state.shiftMs = 0;
      }
    },
  };
}
