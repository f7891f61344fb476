import prettyBytes from 'pretty-bytes';
import { useCallback, type ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { ActionRow } from '../components/ActionRow';
import { useRunAction } from '../hooks/useRunAction';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';

export function RawLogRow({ session }: { session: Session }): ReactNode {
  const { shareRawLog } = useServices().rawLogLibrary;
  const rawLog = useSessionQuery(
    useCallback(({ rawLogLibrary }) => rawLogLibrary.findRawLog(session.id), [session.id]),
  );
  const runAction = useRunAction();
  if (rawLog === null) return null;
  return (
    <ActionRow
      icon="sensors"
      label="Share raw sensor log"
      caption={`${prettyBytes(rawLog.fileSizeBytes)}, for replay on a computer`}
      onPress={() =>
        runAction(() => shareRawLog(session, rawLog), 'Could not share the log. Free some storage and try again.')
      }
    />
  );
}
