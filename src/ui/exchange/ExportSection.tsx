import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { OutputFormat } from '../../core/formats/logWriters';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { Section } from '../components/Section';
import type { SessionViewProps } from '../sessions/sessionView';
import { useSessionShare } from './useSessionShare';

const EXPORTS: readonly { format: OutputFormat; purpose: string; needsPosition: boolean }[] = [
  { format: 'csv', purpose: 'For spreadsheets and video overlay editors', needsPosition: false },
  { format: 'gpx', purpose: 'For maps and action camera apps', needsPosition: true },
  { format: 'vbo', purpose: 'For lap analysis software', needsPosition: true },
];

export function ExportSection({ session, log }: SessionViewProps): ReactNode {
  const { shareSession, progressFraction, trimDialog } = useSessionShare(
    'Could not export. Free some storage and try again.',
  );
  if (log === null || session.damage === 'unreadable') return null;
  return (
    <Section title="Export">
      {EXPORTS.map(({ format, purpose, needsPosition }) => {
        const isAvailable = !needsPosition || log.fixes.timeMs.length > 0;
        return (
          <View key={format} style={styles.row}>
            <Button
              label={`Export ${format.toUpperCase()}`}
              isDisabled={!isAvailable || progressFraction !== null}
              onPress={() => shareSession(session, format)}
              style={styles.button}
            />
            <AppText variant="caption" style={styles.purpose}>
              {isAvailable ? purpose : 'Needs GPS, and this session has none'}
            </AppText>
          </View>
        );
      })}
      {progressFraction !== null && <ProgressBar label="Preparing the file" fraction={progressFraction} />}
      {trimDialog}
    </Section>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  button: { minWidth: 132 },
  purpose: { flex: 1 },
}));
