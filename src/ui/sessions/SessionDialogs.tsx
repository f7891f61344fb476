import type { ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { sessionNameSchema } from '../../core/recording/sessionFiles';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { NameDialog } from '../components/NameDialog';
import { useRunAction } from '../hooks/useRunAction';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';
import { LapDialog } from '../timing/LapDialog';
import { NoteDialog } from './NoteDialog';
import type { SessionDialog } from './sessionView';
import { useSessionTitle } from './useRouteSession';

interface SessionDialogsProps {
  session: Session;
  openDialog: SessionDialog;
  onClose: () => void;
}

/** Render it outside the lap list: on a phone, a scroll view consumes a dialog's first tap to close the keyboard. */
export function SessionDialogs({ session, openDialog, onClose }: SessionDialogsProps): ReactNode {
  const { sessionLibrary } = useServices();
  const title = useSessionTitle(session);
  const runAction = useRunAction();

  async function deleteSession(): Promise<void> {
    if (await runAction(() => sessionLibrary.deleteSession(session.id), 'Could not delete the session.'))
      navigateBack();
  }

  switch (openDialog) {
    case 'rename':
      return (
        <NameDialog
          title="Rename session"
          initialName={title}
          nameSchema={sessionNameSchema}
          onSave={(name) => sessionLibrary.editSession(session.id, { name })}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title="Delete this session?"
          text={`“${title}” will be removed from this phone, with its file and any video. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={deleteSession}
          onClose={onClose}
        />
      );
    case 'note':
      return <NoteDialog session={session} onClose={onClose} />;
    default:
      return <LapDialog sessionId={session.id} lap={openDialog.lap} onClose={onClose} />;
  }
}
