import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { combineSubscriptions } from '../../core/runtime/subscription';
import { useServices } from '../servicesContext';

/** After STOP or an automatic stop, opens the session once it is indexed, if the calling screen is focused at rest. */
export function useResultNavigation(): void {
  const { recorder, sessions, atSpeedStore } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    let stoppedSessionId: string | undefined;
    return combineSubscriptions(
      recorder.store.subscribe(({ recording }, previous) => {
        if (recording !== previous.recording) stoppedSessionId = previous.recording?.session.id;
      }),
      sessions.onChange((sessionId) => {
        const session = sessionId === stoppedSessionId ? sessions.findSession(sessionId) : null;
        if (session === null || session.endedAt === null) return;
        stoppedSessionId = undefined;
        const hasResult = session.state === 'finished' && session.bestLapMs !== null && session.trackId !== null;
        if (hasResult && navigation.isFocused() && !atSpeedStore.getState()) router.navigate(`/sessions/${sessionId}`);
      }),
    );
  }, [recorder, sessions, atSpeedStore, navigation]);
}
