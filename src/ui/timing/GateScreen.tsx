import { Stack, useNavigation } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '../../core/recording/session';
import { formatDistance } from '../../core/telemetry/formatting';
import { buildPlacementPath, snapFixToPath } from '../../core/timing/tracks/gatePlacement';
import { getPlacementAtDistance, type LapPath } from '../../core/timing/paths/lapPath';
import { locatePlacement } from '../../core/timing/paths/pathMatcher';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { showToast } from '../components/toasts';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useRunAction } from '../hooks/useRunAction';
import { useUnits } from '../hooks/useUnits';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';
import { MissingSession, UnloadedSession } from '../sessions/SessionStates';
import { useRouteSession } from '../sessions/useRouteSession';
import { useLoadedSession } from '../sessions/useLoadedSession';
import { GateMap } from './GateMap';
import { useTrack } from './useTrack';

const STEP_M = 10;
/** A drag across the map must not swipe the screen away. */
const SCREEN_OPTIONS = { gestureEnabled: false };

function GateEditor({ session, path }: { session: Session; path: LapPath }): ReactNode {
  const { trackEditor, sampler, sensorReferences } = useServices();
  const navigation = useNavigation();
  const track = useTrack(session.trackId);
  const isLandscape = useIsLandscape();
  const runAction = useRunAction();
  const stepText = formatDistance(STEP_M, useUnits().speedUnit);
  const [savedDistanceM] = useState(() =>
    track === null ? path.lengthM / 2 : locatePlacement(path, track.gate).distanceM,
  );
  const [distanceM, setDistanceM] = useState(savedDistanceM);
  const [problemText, setProblemText] = useState<string | null>(null);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  useWhileVisible(sensorReferences.acquire);

  function moveGate(newDistanceM: number): void {
    if (savedFraction === null) setDistanceM((newDistanceM + path.lengthM) % path.lengthM);
    setProblemText(null);
  }

  function moveGateToRider(): void {
    const { fix } = sampler.displayStore.getState().values;
    if (fix === null) return setProblemText('No GPS fix yet. Stand in the open and try again.');
    const riderDistanceM = snapFixToPath(path, fix);
    if (riderDistanceM === null)
      setProblemText('You are too far from the track. Stand in the pit lane, level with the line.');
    else moveGate(riderDistanceM);
  }

  async function saveGate(): Promise<void> {
    if (track !== null && Math.abs(distanceM - savedDistanceM) < 0.01) return navigateBack();
    const gate = getPlacementAtDistance(path, distanceM);
    setSavedFraction(0);
    await runAction(async () => {
      const outcome = await trackEditor.placeGate(session.id, gate);
      if (outcome === 'noLap')
        return setProblemText('This ride does not pass that line twice, so it has no lap there.');
      showToast(outcome === 'lapsChanged' ? 'Laps retimed' : 'Line saved');
      if (navigation.isFocused()) navigateBack();
    });
    setSavedFraction(null);
  }

  return (
    <View style={styles.editor(isLandscape)}>
      <GateMap path={path} distanceM={distanceM} onChange={moveGate} />
      <View style={styles.controls(isLandscape)}>
        <ScrollView>
          <View style={styles.controlColumn}>
            <AppText variant="caption" aria-live="polite" color={problemText === null ? undefined : 'warning'}>
              {problemText ??
                `Tap or drag on the track to place the line. Saving retimes ${track === null ? 'this session' : `every session at ${track.name}`}.`}
            </AppText>
            <ButtonRow>
              <Button label={`${stepText} earlier`} onPress={() => moveGate(distanceM - STEP_M)} />
              <Button label={`${stepText} later`} onPress={() => moveGate(distanceM + STEP_M)} />
            </ButtonRow>
            <Button icon="my-location" label="Use my position" onPress={moveGateToRider} />
            {savedFraction === null ? (
              <Button variant="filled" label="Save and retime" onPress={saveGate} />
            ) : (
              <ProgressBar label="Retiming laps" fraction={savedFraction} />
            )}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

function SessionGate({ session }: { session: Session }): ReactNode {
  const logState = useLoadedSession(session.id);
  const path = useMemo(() => (logState.status === 'loaded' ? buildPlacementPath(logState.log) : null), [logState]);
  if (logState.status !== 'loaded') return <UnloadedSession state={logState} />;
  if (path === null)
    return (
      <EmptyState
        icon="gps-off"
        text="This session has no track to put a line on. Open one in which you rode with GPS."
      />
    );
  return <GateEditor session={session} path={path} />;
}

export function GateScreen(): ReactNode {
  const session = useRouteSession();
  return (
    <Screen title="Start/finish line" isScrollable={false}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {session === null ? <MissingSession /> : <SessionGate session={session} />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  editor: (isLandscape: boolean) => ({ flex: 1, flexDirection: isLandscape ? 'row' : 'column', userSelect: 'none' }),
  controls: (isLandscape: boolean) => ({ flexShrink: 1, width: isLandscape ? 290 : '100%' }),
  controlColumn: { gap: space.sm, padding: space.lg },
}));
