import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OutputFormat } from '../../core/formats/logWriters';
import { ActionRow } from '../components/ActionRow';
import type { IconName } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { Section } from '../components/Section';
import { RawLogRow } from '../lean/RawLogRow';
import type { SessionViewProps } from '../sessions/sessionView';
import { useSessionShare } from './useSessionShare';

const EXPORTS: readonly { format: OutputFormat; icon: IconName; purpose: string; needsPosition: boolean }[] = [
  { format: 'csv', icon: 'grid-on', purpose: 'For spreadsheets and video editors', needsPosition: false },
  { format: 'gpx', icon: 'map', purpose: 'For maps and action camera apps', needsPosition: true },
  { format: 'vbo', icon: 'show-chart', purpose: 'For lap analysis software', needsPosition: true },
];

export function ExportSection({ session, log }: SessionViewProps): ReactNode {
  const { shareSession, progressFraction, trimDialog } = useSessionShare(
    'Could not export. Free some storage and try again.',
  );
  if (log === null || session.damage === 'unreadable') return <RawLogRow session={session} />;
  return (
    <View>
      <Section title="Export" />
      {EXPORTS.filter(({ needsPosition }) => !needsPosition || log.fixes.timeMs.length > 0).map(
        ({ format, icon, purpose }) => (
          <ActionRow
            key={format}
            icon={icon}
            label={`Export ${format.toUpperCase()}`}
            caption={purpose}
            onPress={() => progressFraction === null && shareSession(session, format)}
          />
        ),
      )}
      <RawLogRow session={session} />
      {progressFraction !== null && <ProgressBar label="Preparing the file" fraction={progressFraction} />}
      {trimDialog}
    </View>
  );
}
