import { useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { getTimingVersion, type Track } from '../../core/timing/tracks/track';
import { findTrackProblem } from '../../core/timing/tracks/trackEdits';
import { buildCenterlinePath } from '../../core/timing/tracks/trackPath';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { showToast } from '../components/toasts';
import { useRunAction } from '../hooks/useRunAction';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';
import { MissingTrack } from '../sessions/SessionStates';
import { EditorLayout } from './EditorLayout';
import { EditorMap } from './EditorMap';
import { TrackNameDialog } from './TrackDialogs';
import { useLineEditing } from './useLineEditing';
import { useSectorEditing } from './useSectorEditing';
import { useTrack } from './useTrack';
import { useTurnEditing } from './useTurnEditing';

const TAB_OPTIONS = { line: 'Line', sectors: 'Sectors', turns: 'Turns' };
const PROBLEM_TEXTS = {
  finishBeforeStart: 'The finish must come after the start. Move one of them.',
  emptySector: 'One sector has no length. Move its end, or use fewer sectors.',
  duplicateTurnNumber: 'Two turns have the same number. Change one, or remove it.',
};

function TrackEditor({ savedTrack }: { savedTrack: Track }): ReactNode {
  const { tracks } = useServices();
  const runAction = useRunAction();
  const [tab, setTab] = useState<keyof typeof TAB_OPTIONS>('line');
  const [patch, setPatch] = useState<Partial<Track>>({});
  const [problemText, setProblemText] = useState<string | null>(null);
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  const track = useMemo(() => ({ ...savedTrack, ...patch }), [savedTrack, patch]);
  const path = useMemo(() => buildCenterlinePath(savedTrack), [savedTrack]);
  usePreventRemove(Object.keys(patch).length > 0 && status !== 'closing', () => setStatus('confirmingDiscard'));
  useEffect(() => {
    if (status === 'closing') navigateBack();
  }, [status]);

  function updateTrack(change: Partial<Track>): void {
    setPatch((previous) => ({ ...previous, ...change }));
    setProblemText(null);
  }

  async function saveTrack(): Promise<void> {
    const problem = findTrackProblem(track);
    if (problem !== null) return setProblemText(PROBLEM_TEXTS[problem]);
    if (!(await runAction(() => tracks.updateTrack(track.id, patch)))) return;
    showToast(getTimingVersion(track) === getTimingVersion(savedTrack) ? 'Track saved' : 'Line moved');
    setStatus('closing');
  }

  // While a line is dragged, the other tabs keep the saved track, whose geometry is cached.
  const detailTrack = tab === 'line' ? savedTrack : track;
  const editings = {
    line: useLineEditing(path, track, path.isClosed, updateTrack),
    sectors: useSectorEditing(detailTrack, updateTrack),
    turns: useTurnEditing(detailTrack, updateTrack),
  };
  const { markers, handleTouch, controls } = editings[tab];
  return (
    <EditorLayout
      map={
        <EditorMap
          path={path}
          markers={tab === 'line' ? markers : [...editings.line.markers, ...markers]}
          onTouch={handleTouch}
        />
      }
      problemText={problemText}
      saveButton={<Button variant="filled" label="Save track" onPress={saveTrack} />}
    >
      <SegmentedControl label="Part to edit" isLabelHidden options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {controls}
      {tab === 'line' && track.finishGate !== null && (
        <SwitchRow
          label="Standing start"
          description="Time each run from the launch"
          isOn={track.isStandingStart}
          onChange={(isStandingStart) => updateTrack({ isStandingStart })}
        />
      )}
      {status === 'confirmingDiscard' && (
        <ConfirmDialog
          title="Discard your changes?"
          text="The track stays as it was."
          confirmLabel="Discard"
          onConfirm={() => setStatus('closing')}
          onClose={() => setStatus('editing')}
        />
      )}
    </EditorLayout>
  );
}

export function TrackEditorScreen(): ReactNode {
  const track = useTrack(useLocalSearchParams<{ id: string }>().id);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen
      title={track?.name ?? 'Track'}
      headerAction={
        track && <Button variant="icon" icon="edit" label="Rename track" onPress={() => setIsRenaming(true)} />
      }
      isScrollable={false}
    >
      {track !== null && isRenaming && <TrackNameDialog track={track} onClose={() => setIsRenaming(false)} />}
      {track === null ? <MissingTrack /> : <TrackEditor savedTrack={track} />}
    </Screen>
  );
}
