import type { ReactNode } from 'react';

import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import type { GnssFix } from '../../core/telemetry/sample';
import { convertSpeed, SPEED_UNIT_LABELS } from '../../core/telemetry/units';
import { Statistic, StatisticRow } from '../components/Statistic';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
import { DeviceSection } from './DeviceSection';
import { formatAccuracy, formatFixRate } from './readingText';
import { CONNECTED_TEXT, DEVICE_KIND_LABELS, type StatusText } from './statusText';

const NO_FIX_TEXT: StatusText = {
  title: 'Connected, no fix yet',
  color: 'warning',
  advice: 'Give it a clear view of the sky. The phone’s GPS is used until then.',
};

function FixStatistic({ label, formatFix }: { label: string; formatFix: (fix: GnssFix) => string | null }): ReactNode {
  const text = useLiveSample(({ values: { fix } }) => (fix?.source === 'external' ? formatFix(fix) : null));
  return <Statistic label={label} value={text ?? ABSENT_TEXT} />;
}

export function ReceiverSection(): ReactNode {
  const { externalReceiver, fixFeed } = useServices();
  const { speedUnit } = useUnits();
  const hasFix = useLiveSample(({ values }) => values.fix?.source === 'external');
  const formatSpeed = ({ speedKmh }: GnssFix): string | null =>
    speedKmh === null ? null : `${convertSpeed(speedKmh, speedUnit).toFixed(0)} ${SPEED_UNIT_LABELS[speedUnit]}`;
  return (
    <DeviceSection
      title={DEVICE_KIND_LABELS.gnss}
      kind="gnss"
      link={externalReceiver}
      emptyText="Using the phone’s GPS. A RaceBox or an NMEA receiver gives up to 25 positions a second."
      connectedText={hasFix ? CONNECTED_TEXT : NO_FIX_TEXT}
    >
      <StatisticRow>
        <FixStatistic label="Rate" formatFix={({ source }) => formatFixRate(fixFeed.getRateHz(source))} />
        <FixStatistic label="Accuracy" formatFix={({ accuracyM }) => formatAccuracy(accuracyM, speedUnit)} />
        <FixStatistic label="GPS speed" formatFix={formatSpeed} />
      </StatisticRow>
    </DeviceSection>
  );
}
