import type { ActiveRecording } from '../recording/recorder';
import type { Unsubscribe } from '../runtime/subscription';
import { NO_LAP_EDITS, type LapPress } from '../telemetry/lapEdits';
import type { LapTimer } from './lapTimer';

/** Stores each accepted press in the session's document. */
export function recordPresses(
  lapTimer: LapTimer,
  minLapMs: number,
  { originMs, updateDocument }: ActiveRecording,
): Unsubscribe {
  const presses: LapPress[] = [];
  function storePress({ button, timeMs }: LapPress): void {
    presses.push({ button, timeMs: timeMs - originMs });
    updateDocument({ lapEdits: { ...NO_LAP_EDITS, presses, minLapMs } });
  }
  const startMs = lapTimer.getPressedLapStartMs();
  if (startMs !== null) storePress({ button: 'start', timeMs: startMs });
  return lapTimer.onPress(storePress);
}
