import type { ActiveRecording } from '../recording/recorder';
import type { Unsubscribe } from '../runtime/subscription';
import { selectActiveLeanZero, type Vehicles } from '../vehicles/vehicles';

/** Keeps a session's `leanZeroOffsetDeg` equal to that of the latest zero that it was recorded with. */
export function recordSessionZero(vehicles: Vehicles, { updateDocument }: ActiveRecording): Unsubscribe {
  function storeOffset(): void {
    const zero = selectActiveLeanZero(vehicles.store.getState());
    if (zero !== null) updateDocument({ leanZeroOffsetDeg: zero.leanZeroOffsetDeg });
  }
  storeOffset();
  return vehicles.store.subscribe(storeOffset);
}
