import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import { Screen, ScreenContent } from '../components/Screen';
import { useRouteSession } from '../sessions/useRouteSession';
import { AnalysisView } from './AnalysisView';
import { useSessionAnalysis } from './useSessionAnalysis';

/** From iOS 26, a swipe anywhere goes back by default, which would take every drag of the cursor to the right. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function SessionAnalysisLoader({ session }: { session: Session }): ReactNode {
  const state = useSessionAnalysis(session);
  if (state.status === 'loaded' && state.analysis !== null)
    return <AnalysisView session={session} analysis={state.analysis} />;
  return (
    <Screen title="Analysis" isScrollable={false}>
      {state.status === 'loading' && (
        <ScreenContent>
          <ProgressBar label="Analyzing the session" fraction={state.fraction} />
        </ScreenContent>
      )}
      {state.status === 'failed' && <EmptyState icon="error-outline" text="This session’s file could not be read." />}
      {state.status === 'loaded' && (
        <EmptyState
          icon="route"
          text="Analysis needs one whole lap of a circuit with GPS, and this session has none. Press REC before you ride out: the laps are then timed for you."
        />
      )}
    </Screen>
  );
}

export function AnalysisScreen(): ReactNode {
  const session = useRouteSession();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {session === null ? (
        <Screen title="Analysis" isScrollable={false}>
          <EmptyState icon="search-off" text="This session is no longer on the phone." />
        </Screen>
      ) : (
        <SessionAnalysisLoader key={session.id} session={session} />
      )}
    </>
  );
}
