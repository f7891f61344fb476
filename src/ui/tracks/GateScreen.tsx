import { useNavigation } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { getPlacementAtDistance, type LapPath } from '../../core/timing/paths/lapPath';
import type { TrackGates } from '../../core/timing/tracks/track';
import { buildRidePath } from '../../core/timing/tracks/trackEdits';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { showToast } from '../components/toasts';
import { useRunAction } from '../hooks/useRunAction';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';
import { MissingSession, UnloadedSession } from '../sessions/SessionStates';
import { useLoadedSession } from '../sessions/useLoadedSession';
import { useRouteSession } from '../sessions/useRouteSession';
import { EditorLayout } from './EditorLayout';
import { EditorMap } from './EditorMap';
import { useLineEditing } from './useLineEditing';

function GateEditor({ sessionId, path }: { sessionId: string; path: LapPath }): ReactNode {
  const { trackEditor } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [gates, setGates] = useState<TrackGates>({
    gate: getPlacementAtDistance(path, path.lengthM / 2),
    finishGate: null,
  });
  const [problemText, setProblemText] = useState<string | null>(null);
  const { markers, handleTouch, controls } = useLineEditing(path, gates, true, (patch) => {
    setGates({ ...gates, ...patch });
    setProblemText(null);
  });

  async function saveGates(): Promise<void> {
    const outcome = await trackEditor.placeGate(sessionId, gates.gate, gates.finishGate ?? undefined);
    if (outcome === 'noLap') {
      return setProblemText(
        gates.finishGate === null
          ? 'This ride does not pass that line twice, so it has no lap there.'
          : 'This ride does not pass the start and then the finish.',
      );
    }
    showToast(outcome === 'lapsChanged' ? 'Laps timed' : 'Line saved');
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <EditorLayout
      map={<EditorMap path={path} markers={markers} onTouch={handleTouch} />}
      problemText={problemText}
      saveButton={<Button variant="filled" label="Save track" onPress={() => runAction(saveGates)} />}
    >
      {controls}
    </EditorLayout>
  );
}

function SessionGate({ sessionId }: { sessionId: string }): ReactNode {
  const logState = useLoadedSession(sessionId);
  const trajectory = logState.status === 'loaded' ? logState.log.trajectory : null;
  const path = useMemo(() => trajectory && buildRidePath(trajectory), [trajectory]);
  if (logState.status !== 'loaded') return <UnloadedSession state={logState} />;
  if (path === null)
    return (
      <EmptyState
        icon="gps-off"
        text="This session has no track to put a line on. Open one in which you rode with GPS."
      />
    );
  return <GateEditor sessionId={sessionId} path={path} />;
}

/** Makes a track from a session in which none was found. */
export function GateScreen(): ReactNode {
  const session = useRouteSession();
  return (
    <Screen title="Start/finish line" isScrollable={false}>
      {session === null ? <MissingSession /> : <SessionGate sessionId={session.id} />}
    </Screen>
  );
}
