import { useState, type ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { sessionNameSchema } from '../../core/recording/sessionFiles';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { NameDialog } from '../components/NameDialog';
import { navigateBack } from '../components/Screen';
import { ShareFileButton } from '../exchange/ShareFileButton';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import type { SessionViewProps } from './useSessionLog';

function DeleteDialog({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const { sessionLibrary } = useServices();
  const runAction = useRunAction();
  async function deleteSession(): Promise<void> {
    onClose();
    if (await runAction(() => sessionLibrary.deleteSession(session.id), 'Could not delete the session.'))
      navigateBack();
  }
  return (
    <Dialog title="Delete this session?" onDismiss={onClose}>
      <AppText>“{session.name}” and its file will be removed from this phone. This cannot be undone.</AppText>
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button variant="filled" color="warning" icon="delete" label="Delete" onPress={deleteSession} />
      </ButtonRow>
    </Dialog>
  );
}

export function SessionActions(props: SessionViewProps): ReactNode {
  const { session } = props;
  const { sessionLibrary } = useServices();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <ButtonRow>
        <ShareFileButton {...props} />
        <Button label="Rename" onPress={() => setOpenDialog('rename')} />
        <Button label="Delete" onPress={() => setOpenDialog('delete')} />
      </ButtonRow>
      {openDialog === 'rename' && (
        <NameDialog
          title="Rename session"
          initialName={session.name}
          nameSchema={sessionNameSchema}
          onSave={(name) => sessionLibrary.renameSession(session.id, name)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && <DeleteDialog session={session} onClose={closeDialog} />}
    </>
  );
}
