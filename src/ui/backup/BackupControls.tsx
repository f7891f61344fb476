import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { formatCount } from '../../core/analysis/analysisText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Section } from '../components/Section';
import { useRunAction } from '../hooks/useRunAction';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';
import { useBackupTasks } from './useBackupTasks';

/** Null when the last backup holds every closed session. */
function useBackupWarning(): string | null {
  const status = useStore(useServices().backupWriter.statusStore);
  const missingCount = useSessionQuery(
    useCallback(
      ({ sessions, sessionStore }) => {
        const excludedIds = new Set([...(status?.sessionIds ?? []), ...sessionStore.openSessionIds]);
        return sessions.listInputVersions().filter(({ id }) => !excludedIds.has(id)).length;
      },
      [status],
    ),
  );
  return missingCount === 0 ? null : `${formatCount(missingCount, 'session')} not backed up yet`;
}

export function BackupSection(): ReactNode {
  const { documentPicker } = useServices();
  const { shareBackup, restoreBackup, taskDialog } = useBackupTasks();
  const runAction = useRunAction();
  const warningText = useBackupWarning();

  async function pickBackup(): Promise<void> {
    const archive = await documentPicker.pickDocument();
    if (archive !== null) await restoreBackup(archive).finally(archive.release);
  }

  return (
    <Section title="Backup">
      {warningText !== null && <AppText color="warning">{warningText}</AppText>}
      <ButtonRow>
        <Button icon="save-alt" label="Back up" onPress={shareBackup} />
        <Button icon="restore" label="Restore" onPress={() => runAction(pickBackup, 'Could not open the file.')} />
      </ButtonRow>
      <AppText variant="caption">
        Everything but videos and the stream key. Keep it off this phone. Restoring deletes nothing.
      </AppText>
      {taskDialog}
    </Section>
  );
}

/** For the top of Sessions. */
export function BackupNotice(): ReactNode {
  const { shareBackup, taskDialog } = useBackupTasks();
  const warningText = useBackupWarning();
  return (
    <>
      {warningText !== null && (
        <View style={styles.notice}>
          <AppText variant="caption" color="warning" style={styles.text}>
            {warningText}
          </AppText>
          <Button label="Back up" onPress={shareBackup} />
        </View>
      )}
      {taskDialog}
    </>
  );
}

const styles = StyleSheet.create(({ space, maxContentWidth }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: maxContentWidth,
    marginHorizontal: 'auto',
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingBottom: space.sm,
  },
  text: { flex: 1 },
}));
