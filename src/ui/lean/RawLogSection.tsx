import prettyBytes from 'pretty-bytes';

import { useCallback, type ReactNode } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Section } from '../components/Section';
import { useRunAction } from '../hooks/useRunAction';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';
import type { SessionViewProps } from '../sessions/sessionView';

export function RawLogSection({ session }: SessionViewProps): ReactNode {
  const { shareRawLog } = useServices().rawLogLibrary;
  const rawLog = useSessionQuery(
    useCallback(({ rawLogLibrary }) => rawLogLibrary.findRawLog(session.id), [session.id]),
  );
  const runAction = useRunAction();
  if (rawLog === null) return null;
  return (
    <Section title="Raw sensor log">
      <Button
        icon="share"
        label="Share raw sensor log"
        onPress={() =>
          runAction(() => shareRawLog(session, rawLog), 'Could not share the log. Free some storage and try again.')
        }
      />
      <AppText variant="caption" selectable>
        {prettyBytes(rawLog.fileSizeBytes)} of motion, GPS and engine readings, for the simulate command.
        {rawLog.upVectorText !== null && ` For lean, add:\n--up-vector=${rawLog.upVectorText}`}
      </AppText>
    </Section>
  );
}
