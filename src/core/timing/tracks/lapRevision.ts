import { numberLaps } from '../../formats/lapRecord';
import type { FileLaps } from '../../formats/srt/srtLapRewriter';
import { getLapEndMs, type Lap } from '../../telemetry/lap';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import type { GateTiming } from '../gates/gateTimer';

export const isManualLap = ({ source }: Lap): boolean => source === 'manual';

/** An exclusion passes to the new lap that contains the middle of the old one, and so most of it. */
function inheritExclusion(lap: Lap, previousLaps: readonly Lap[]): Lap {
  const isExcluded = previousLaps.some(({ kind, startMs, durationMs }) => {
    const middleMs = startMs + durationMs / 2;
    return kind === 'excluded' && middleMs >= lap.startMs && middleMs < getLapEndMs(lap);
  });
  return isExcluded && lap.kind === 'timed' ? { ...lap, kind: 'excluded' } : lap;
}

export function getFileLaps({ gate, laps, replacedLaps = [] }: TelemetryLog): FileLaps {
  return { gate, laps, replacedLaps, runningLap: null, keepRunningLapFromMs: -Infinity };
}

/** Replaces the automatic laps, which end before the first START: `manualStartMs`, or the first manual lap's start. */
export function applyGateTiming(fileLaps: FileLaps, timing: GateTiming, manualStartMs = Infinity): FileLaps {
  const manualLaps = fileLaps.laps.filter(isManualLap);
  const endMs = Math.min(manualStartMs, manualLaps[0]?.startMs ?? Infinity);
  const automaticLaps = timing.laps
    .filter((lap) => getLapEndMs(lap) <= endMs)
    .map((lap) => inheritExclusion(lap, fileLaps.laps));
  return {
    gate: timing.gate,
    laps: numberLaps([...automaticLaps, ...manualLaps]),
    replacedLaps: fileLaps.replacedLaps,
    runningLap: timing.laps[automaticLaps.length] ?? timing.runningLap,
    keepRunningLapFromMs: endMs,
  };
}

/** Times the whole session at the gate, and sets the manual laps aside. */
export function replaceManualLaps({ laps, replacedLaps }: FileLaps, timing: GateTiming): FileLaps {
  return {
    ...timing,
    laps: timing.laps.map((lap) => inheritExclusion(lap, laps)),
    replacedLaps: [...replacedLaps, ...laps.filter(isManualLap).map((lap): Lap => ({ ...lap, source: 'replaced' }))],
    keepRunningLapFromMs: Infinity,
  };
}

/** Reverses `replaceManualLaps`. */
export function restoreManualLaps(fileLaps: FileLaps): FileLaps {
  const { gate, laps, replacedLaps } = fileLaps;
  if (replacedLaps.length === 0) return fileLaps;
  return {
    gate,
    laps: numberLaps([
      ...laps.filter((lap) => getLapEndMs(lap) <= replacedLaps[0].startMs),
      ...replacedLaps.map((lap): Lap => ({ ...lap, source: 'manual' })),
    ]),
    replacedLaps: [],
    runningLap: null,
    keepRunningLapFromMs: Infinity,
  };
}

/** Every other kind of lap already does not count, and keeps its reason. */
export function setLapExclusion(fileLaps: FileLaps, lapIndex: number, isExcluded: boolean): FileLaps {
  const [previousKind, kind] = isExcluded ? (['timed', 'excluded'] as const) : (['excluded', 'timed'] as const);
  return {
    ...fileLaps,
    laps: fileLaps.laps.map((lap) => (lap.index === lapIndex && lap.kind === previousKind ? { ...lap, kind } : lap)),
  };
}
