import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { MessageDialog } from '../components/MessageDialog';
import { useServices } from '../servicesContext';

const NOTICES = {
  recovered: {
    title: 'Recording recovered',
    text: 'Trackside closed while it was recording. The session is saved up to that moment, and you can share it.',
  },
  storageFull: {
    title: 'Recording stopped',
    text: 'The phone ran out of storage. The session is saved up to that moment. Free some space before you record again.',
  },
} as const;

/** Outside React, because Android remounts the tree when it recreates the activity. */
const dismissedSessionIds = new Set<string>();

/** Notifies the rider, on any screen, about a recording that they did not end themselves. */
export function RecordingNotices(): ReactNode {
  const { recorder, recoveredSessionIds } = useServices();
  const [notice, setNotice] = useState<{ kind: keyof typeof NOTICES; sessionId: string } | null>(null);

  useEffect(() => {
    void recoveredSessionIds.then(([sessionId]) => {
      if (sessionId !== undefined && !dismissedSessionIds.has(sessionId)) setNotice({ kind: 'recovered', sessionId });
    });
    return recorder.onFailure(({ id }) => setNotice({ kind: 'storageFull', sessionId: id }));
  }, [recorder, recoveredSessionIds]);

  if (notice === null) return null;
  const closeNotice = (): void => {
    dismissedSessionIds.add(notice.sessionId);
    setNotice(null);
  };
  const openSession = (): void => {
    closeNotice();
    router.push(`/sessions/${notice.sessionId}`);
  };
  return (
    <MessageDialog isNotice {...NOTICES[notice.kind]} onClose={closeNotice}>
      <Button label="Open session" onPress={openSession} />
    </MessageDialog>
  );
}
