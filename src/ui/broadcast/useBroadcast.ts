import { isBroadcasting, type BroadcastState } from '../../core/broadcast/broadcastState';
import { formatDuration } from '../../core/telemetry/formatting';
import { useLiveSample, useLiveStore } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';

export function useBroadcast<Value>(select: (state: BroadcastState) => Value): Value {
  return useLiveStore(useServices().broadcaster.store, select);
}

/** The time since the running broadcast first went live, or null. */
export function useElapsedText(): string | null {
  const liveSinceMs = useBroadcast((state) => (isBroadcasting(state) ? state.liveSinceMs : null));
  return useLiveSample(({ timeMs }) =>
    liveSinceMs === null ? null : formatDuration(Math.max(0, timeMs - liveSinceMs)),
  );
}
