import type { ActiveRecording, Recorder } from '../../recording/recorder';
import type { SessionRepository } from '../../recording/session';
import { runIsolated, type Logger } from '../../runtime/logger';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../../runtime/subscription';
import type { LapTimer } from '../lapTimer';
import type { AutomaticTiming } from './automaticTiming';

interface StoredLapsDependencies {
  recorder: Recorder;
  sessions: SessionRepository;
  lapTimer: LapTimer;
  automaticTiming: AutomaticTiming;
  onVehicleChange: Subscribe<void>;
  logger: Logger;
}

/** From STOP until the next lap, the lap timer shows the session's stored laps, with the rider's later edits. */
export function followStoredLaps(dependencies: StoredLapsDependencies): Unsubscribe {
  const { recorder, sessions, lapTimer, automaticTiming, onVehicleChange, logger } = dependencies;
  let shownRecording: ActiveRecording | null = null;
  const stopFollowing = (): void => void (shownRecording = null);

  function showLaps({ session, originMs }: ActiveRecording): void {
    const { mode, runningLap } = lapTimer.store.getState();
    const isGpsLapRunning = mode === 'automatic' && runningLap !== null;
    if (isGpsLapRunning || sessions.findSession(session.id)?.endedAt === null) return;
    lapTimer.setStoredLaps(sessions.listLaps(session.id).map((lap) => ({ ...lap, startMs: originMs + lap.startMs })));
  }

  return combineSubscriptions(
    recorder.store.subscribe(
      ({ recording }, previous) => (shownRecording = recording === null ? previous.recording : null),
    ),
    sessions.onChange((sessionId) => {
      const recording = shownRecording;
      if (recording?.session.id === sessionId)
        runIsolated(logger, `Reading the laps of ${sessionId}`, () => showLaps(recording));
    }),
    lapTimer.onPress(stopFollowing),
    lapTimer.onLapClosed(stopFollowing),
    automaticTiming.isActiveStore.subscribe(stopFollowing),
    onVehicleChange(() => {
      stopFollowing();
      lapTimer.clearLaps();
      automaticTiming.clearLaps();
    }),
  );
}
