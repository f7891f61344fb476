import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Track } from '../../core/timing/tracks/track';
import { trackNameSchema } from '../../core/timing/tracks/trackEditor';
import { isSameTrack } from '../../core/timing/tracks/trackRecognition';
import { ActionRow } from '../components/ActionRow';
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

interface TrackMenuProps extends TrackDialogProps {
  /** Called when the rider confirms deleting the track or merging it into another. */
  onRemove?: () => void;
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

function MergeDialog({ track, target, onRemove, onClose }: TrackMenuProps & { target: Track }): ReactNode {
  const { trackEditor } = useServices();
  const runAction = useRunAction();
  const warningText = isSameTrack(track, target)
    ? ''
    : ' They look like different layouts, and would share one personal best.';

  async function mergeTrack(): Promise<void> {
    onRemove?.();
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

function TrackMenu({ track, onRemove, onClose }: TrackMenuProps): ReactNode {
  const { tracks, trackExchange } = useServices();
  const runAction = useRunAction();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | { target: Track }>('menu');
  const closeAndRun = (action: () => unknown) => (): unknown => {
    onClose();
    return action();
  };

  async function deleteTrack(): Promise<void> {
    onRemove?.();
    await runAction(() => tracks.deleteTrack(track.id), 'Could not delete the track.');
  }

  if (step === 'rename') return <TrackNameDialog track={track} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title="Delete this track?"
        text={`“${track.name}” will lose its line, sectors, turn names and personal bests. Its sessions stay.`}
        confirmLabel="Delete"
        onConfirm={deleteTrack}
        onClose={onClose}
      />
    );
  }
  if (step !== 'menu') return <MergeDialog track={track} target={step.target} onRemove={onRemove} onClose={onClose} />;
  return (
    <Dialog title={track.name} onDismiss={onClose} buttons={<Button label="Close" onPress={onClose} />}>
      <View>
        <ActionRow
          icon="sports-score"
          label="Edit track"
          caption="Line, sectors and turns"
          onPress={closeAndRun(() => router.navigate(`/tracks/${track.id}/edit`))}
        />
        <ActionRow icon="edit" label="Rename" onPress={() => setStep('rename')} />
        <ActionRow
          icon="share"
          label="Share track"
          caption="Friends then time at your line"
          onPress={closeAndRun(() => runAction(() => trackExchange.shareTrack(track), 'Could not share the track.'))}
        />
        {tracks
          .listNearbyTracks(track.gate, track.lengthM)
          .filter(({ id }) => id !== track.id)
          .map((target) => (
            <ActionRow
              key={target.id}
              icon="merge-type"
              label={`Merge into ${target.name}`}
              onPress={() => setStep({ target })}
            />
          ))}
        <ActionRow icon="delete-outline" label="Delete track" onPress={() => setStep('delete')} />
      </View>
    </Dialog>
  );
}

export function TrackMenuButton({ track, onRemove }: Omit<TrackMenuProps, 'onClose'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="icon" icon="more-vert" label={`Options for ${track.name}`} onPress={() => setIsOpen(true)} />
      {isOpen && <TrackMenu track={track} onRemove={onRemove} onClose={() => setIsOpen(false)} />}
    </>
  );
}
