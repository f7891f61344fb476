import type { SessionRepository } from '../recording/session';
import { runIsolated, type Logger } from '../runtime/logger';
import type { Unsubscribe } from '../runtime/subscription';
import { selectActiveLeanZero, type Vehicles } from '../vehicles/vehicles';

/** Keeps a session's `leanZeroOffsetDeg` equal to that of the latest zero that it was recorded with. */
export function recordSessionZero(
  { sessions, vehicles, logger }: { sessions: SessionRepository; vehicles: Vehicles; logger: Logger },
  sessionId: string,
): Unsubscribe {
  let storedOffsetDeg: number | undefined;
  function storeOffset(): void {
    const leanZeroOffsetDeg = selectActiveLeanZero(vehicles.store.getState())?.leanZeroOffsetDeg;
    if (leanZeroOffsetDeg === undefined || leanZeroOffsetDeg === storedOffsetDeg) return;
    runIsolated(logger, `Storing leanZeroOffsetDeg of session ${sessionId}`, () => {
      sessions.updateSession(sessionId, { leanZeroOffsetDeg });
      storedOffsetDeg = leanZeroOffsetDeg;
    });
  }
  storeOffset();
  return vehicles.store.subscribe(storeOffset);
}
