import type { Clock } from '../runtime/clock';
import { createEmitter, type Subscribe } from '../runtime/subscription';
import { isValidPosition } from '../telemetry/geodesy';
import type { GnssFix, GnssSource } from '../telemetry/sample';
import type { Sampler } from '../telemetry/sampler';
import { createFixTimeMapper, type EstimateReason, type FixTimeMapper } from './fixTimeMapper';
import type { RawFix } from './ports';

/** Turns the sources' raw fixes into one stream with strictly increasing monotonic times. */
export interface FixFeed {
  pushRawFix: (source: GnssSource, rawFix: RawFix) => void;
  /** Fires after the sampler has the fix. */
  onFix: Subscribe<GnssFix>;
  requestClockEstimate: (reason: EstimateReason) => void;
}

export function createFixFeed({ clock, sampler }: { clock: Clock; sampler: Sampler }): FixFeed {
  const fixes = createEmitter<GnssFix>();
  const timeMappers: Record<GnssSource, FixTimeMapper> = {
    phone: createFixTimeMapper(),
    external: createFixTimeMapper(),
  };
  let lastFixTimeMs = -Infinity;

  return {
    pushRawFix(source, { epochMs, latitudeDeg, longitudeDeg, altitudeM, speedKmh, headingDeg, accuracyM }) {
      if (!isValidPosition(latitudeDeg, longitudeDeg) || !Number.isFinite(epochMs)) return;
      const arrival = { monotonicMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() };
      const timeMs = timeMappers[source].mapFixTime(epochMs, arrival);
      if (timeMs <= lastFixTimeMs) return;
      lastFixTimeMs = timeMs;
      const fix: GnssFix = { timeMs, source, latitudeDeg, longitudeDeg, altitudeM, speedKmh, headingDeg, accuracyM };
      sampler.setFix(fix);
      fixes.emit(fix);
    },
    onFix: fixes.subscribe,
    requestClockEstimate: (reason) => Object.values(timeMappers).forEach((mapper) => mapper.requestEstimate(reason)),
  };
}
