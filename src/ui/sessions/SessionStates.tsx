import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import { ScreenContent } from '../components/Screen';
import type { SessionLoadState } from './useLoadedSession';

export function MissingSession(): ReactNode {
  return (
    <EmptyState icon="search-off" text="This session is no longer on this phone.">
      <Button label="Show sessions" onPress={() => router.dismissTo('/sessions')} />
    </EmptyState>
  );
}

/** The placeholder for content that needs the session's file. */
export function UnloadedSession({ state }: { state: Exclude<SessionLoadState, { status: 'loaded' }> }): ReactNode {
  if (state.status === 'failed')
    return <EmptyState icon="error-outline" text="This session’s file could not be read. Go back and open it again." />;
  return (
    <ScreenContent>
      <ProgressBar label="Reading the session" fraction={state.fraction} />
    </ScreenContent>
  );
}

export function MissingTrack(): ReactNode {
  return <EmptyState icon="sports-score" text="This track is no longer on this phone." />;
}
