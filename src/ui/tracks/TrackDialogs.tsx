import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Track } from '../../core/timing/tracks/track';
import { trackNameSchema } from '../../core/timing/tracks/trackEditor';
import { isSameTrack } from '../../core/timing/tracks/trackRecognition';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Dialog } from '../components/Dialog';
import { NameDialog } from '../components/NameDialog';
import { showToast } from '../components/toasts';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

interface TrackDialogProps {
  track: Track;
  onClose: () => void;
}

export function TrackNameDialog({ track, onClose }: TrackDialogProps): ReactNode {
  const { trackEditor } = useServices();
  return (
    <NameDialog
      title="Name this track"
      initialName={track.name}
      nameSchema={trackNameSchema}
      onSave={(name) => trackEditor.renameTrack(track.id, name)}
      onClose={onClose}
    />
  );
}

function MergeDialog({ track, target, onClose }: TrackDialogProps & { target: Track }): ReactNode {
  const { trackEditor } = useServices();
  const runAction = useRunAction();
  const warningText = isSameTrack(track, target)
    ? ''
    : ' They look like different layouts, and would share one personal best.';

  async function mergeTrack(): Promise<void> {
    if (await runAction(() => trackEditor.mergeTrack(track.id, target.id))) showToast('Tracks merged');
  }

  return (
    <ConfirmDialog
      title="Merge these tracks?"
      text={`The sessions of “${track.name}” move to “${target.name}” and are timed at its line.${warningText}`}
      confirmLabel="Merge"
      onConfirm={mergeTrack}
      onClose={onClose}
    />
  );
}

export function TrackMenu({ track, onClose }: TrackDialogProps): ReactNode {
  const { tracks, trackExchange } = useServices();
  const runAction = useRunAction();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | { target: Track }>('menu');
  const closeAndRun = (action: () => unknown) => (): unknown => {
    onClose();
    return action();
  };

  if (step === 'rename') return <TrackNameDialog track={track} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title="Delete this track?"
        text={`“${track.name}” will lose its line, sectors, turn names and personal bests. Its sessions stay.`}
        confirmLabel="Delete"
        onConfirm={() => runAction(() => tracks.deleteTrack(track.id), 'Could not delete the track.')}
        onClose={onClose}
      />
    );
  }
  if (step !== 'menu') return <MergeDialog track={track} target={step.target} onClose={onClose} />;
  return (
    <Dialog title={track.name} onDismiss={onClose} buttons={<Button label="Close" onPress={onClose} />}>
      <Button
        label="Edit line, sectors and turns"
        onPress={closeAndRun(() => router.navigate(`/tracks/${track.id}/edit`))}
      />
      <Button label="Rename" onPress={() => setStep('rename')} />
      <Button
        label="Share track"
        onPress={closeAndRun(() => runAction(() => trackExchange.shareTrack(track), 'Could not share the track.'))}
      />
      {tracks
        .listNearbyTracks(track.gate, track.lengthM)
        .filter(({ id }) => id !== track.id)
        .map((target) => (
          <Button key={target.id} label={`Merge into ${target.name}`} onPress={() => setStep({ target })} />
        ))}
      <Button label="Delete track" onPress={() => setStep('delete')} />
    </Dialog>
  );
}
