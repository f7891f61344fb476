import { useMemo, type ReactNode } from 'react';

import { listChannelNames, type ChannelName, type TelemetryLog } from '../../core/telemetry/telemetryLog';
import { AppText } from '../components/AppText';
import { Section } from '../components/Section';

const CHANNEL_LABELS: Record<ChannelName, string> = {
  position: 'GPS position',
  altitudeM: 'Altitude',
  speedKmh: 'Speed',
  leanDeg: 'Lean',
  rpm: 'RPM',
  throttlePct: 'Throttle',
  speedObdKmh: 'OBD speed',
  coolantC: 'Coolant',
  intakeC: 'Intake air',
};

export function ChannelList({ log }: { log: TelemetryLog }): ReactNode {
  const labels = useMemo(() => listChannelNames(log).map((name) => CHANNEL_LABELS[name]), [log]);
  return (
    <Section title="Channels">
      <AppText>{labels.length === 0 ? 'No sensor data was recorded.' : labels.join(' · ')}</AppText>
      <AppText variant="caption">Sync flashes: {log.flashTimesMs.length}</AppText>
    </Section>
  );
}
