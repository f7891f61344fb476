import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatCount } from '../../core/analysis/analysisText';
import type { Session } from '../../core/recording/session';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { ProgressBar } from '../components/ProgressBar';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

/** Neither action applies to a session that is still being recorded. */
export function SelectionActions({
  sessions,
  onDeleted,
}: {
  sessions: readonly Session[];
  onDeleted: () => void;
}): ReactNode {
  const { sessionExporter, sessionLibrary } = useServices();
  const runAction = useRunAction();
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const closedSessions = sessions.filter(({ state }) => state !== 'recording');
  const readableSessions = closedSessions.filter(({ damage }) => damage !== 'unreadable');
  const isBusy = progressFraction !== null;

  async function shareSessions(): Promise<void> {
    setProgressFraction(0);
    await runAction(
      () => sessionExporter.shareSessions(readableSessions, setProgressFraction),
      'Could not share. Free some storage and try again.',
    );
    setProgressFraction(null);
  }

  async function deleteSessions(): Promise<void> {
    for (const { id } of closedSessions) await sessionLibrary.deleteSession(id);
    onDeleted();
  }

  return (
    <View style={styles.actions}>
      {isBusy ? (
        <ProgressBar label="Preparing the files" fraction={progressFraction} />
      ) : (
        <AppText variant="caption">Shared files leave out the trip to and from a track.</AppText>
      )}
      <View style={styles.buttons}>
        <Button
          icon="delete-outline"
          label="Delete"
          isDisabled={isBusy || closedSessions.length === 0}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          variant="filled"
          icon="share"
          label="Share files"
          isDisabled={isBusy || readableSessions.length === 0}
          onPress={shareSessions}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${formatCount(closedSessions.length, 'session')}?`}
          text="The laps, files and videos will be removed from this phone. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => runAction(deleteSessions, 'Could not delete every session.')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  buttons: { flexGrow: 1, flexBasis: 300, flexDirection: 'row', justifyContent: 'space-between' },
}));
