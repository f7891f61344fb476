import { isBroadcasting, type BroadcastState } from '../../core/broadcast/broadcastState';
import type { CaptureState } from '../../core/capture/captureState';
import { formatDuration } from '../../core/telemetry/formatting';
import { useLiveSample, useLiveStore } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import type { DisplayedStatus } from './broadcastText';

export function useBroadcast<Value>(select: (state: BroadcastState) => Value): Value {
  return useLiveStore(useServices().broadcaster.store, select);
}

export function useCapture<Value>(select: (state: CaptureState) => Value): Value {
  return useLiveStore(useServices().capture.store, select);
}

export function useDisplayedStatus(): DisplayedStatus {
  const isInterrupted = useCapture((state) => state.isInterrupted);
  return useBroadcast(({ status }) => (status === 'live' && isInterrupted ? 'paused' : status));
}

/** The time since the running broadcast first went live, or null. */
export function useElapsedText(): string | null {
  const liveSinceMs = useBroadcast((state) => (isBroadcasting(state) ? state.liveSinceMs : null));
  return useLiveSample(({ timeMs }) =>
    liveSinceMs === null ? null : formatDuration(Math.max(0, timeMs - liveSinceMs)),
  );
}
