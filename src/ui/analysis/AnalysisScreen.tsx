import type { ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { MissingSession, UnloadedSession } from '../sessions/SessionStates';
import { useLoadedSession } from '../sessions/useLoadedSession';
import { useRouteSession } from '../sessions/useRouteSession';
import { AnalysisView } from './AnalysisView';
import { useSessionAnalysis } from './useSessionAnalysis';

function SessionAnalysisLoader({ session }: { session: Session }): ReactNode {
  const state = useSessionAnalysis(session.id, useLoadedSession(session.id));
  if (state.value && session.trackId !== null)
    return <AnalysisView session={session} trackId={session.trackId} analysis={state.value} />;
  return (
    <Screen title="Analysis" isScrollable={false}>
      {state.status === 'loaded' ? (
        <EmptyState
          icon="route"
          text="Analysis needs one whole lap of a track with GPS, and this session has none. Press REC before you ride out: the laps are then timed for you."
        />
      ) : (
        <UnloadedSession state={state} />
      )}
    </Screen>
  );
}

export function AnalysisScreen(): ReactNode {
  const session = useRouteSession();
  if (session !== null) return <SessionAnalysisLoader key={session.id} session={session} />;
  return (
    <Screen title="Analysis" isScrollable={false}>
      <MissingSession />
    </Screen>
  );
}
