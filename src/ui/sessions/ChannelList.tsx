import { useMemo, type ReactNode } from 'react';

import { getChannelLabel, listChannelNames, type TelemetryLog } from '../../core/telemetry/telemetryLog';
import { AppText } from '../components/AppText';
import { Section } from '../components/Section';

export function ChannelList({ log }: { log: TelemetryLog }): ReactNode {
  const labels = useMemo(() => listChannelNames(log).map(getChannelLabel), [log]);
  return (
    <Section title="Channels">
      <AppText variant="caption">{labels.length === 0 ? 'No sensor data was recorded.' : labels.join(' · ')}</AppText>
      {log.flashTimesMs.length > 0 && <AppText variant="caption">Sync flashes: {log.flashTimesMs.length}</AppText>}
    </Section>
  );
}
