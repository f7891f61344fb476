import type { ReactNode } from 'react';

import type { GnssSource } from '../../core/telemetry/sample';
import { selectGpsQuality } from '../../core/timing/live/gpsQuality';
import { StatusLine } from '../components/StatusLine';
import { formatAccuracy, formatFixRate } from '../devices/readingText';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';

const SOURCE_LABELS: Record<GnssSource, string> = { phone: 'Phone GPS', external: 'External GPS' };

export function GpsStatus(): ReactNode {
  const { fixFeed } = useServices();
  const { speedUnit } = useUnits();
  const isPoor = useLiveSample(selectGpsQuality) === 'poor';
  const fixText = useLiveSample(({ values: { fix } }) => {
    if (fix === null) return null;
    const labels = isPoor ? ['Poor GPS'] : [SOURCE_LABELS[fix.source], formatFixRate(fixFeed.getRateHz(fix.source))];
    return [...labels, formatAccuracy(fix.accuracyM, speedUnit)].filter((text) => text !== null).join(' ');
  });
  if (fixText === null) return <StatusLine icon="gps-off" text="No GPS fix" color="warning" />;
  if (isPoor) return <StatusLine icon="gps-not-fixed" text={fixText} color="warning" />;
  return <StatusLine icon="gps-fixed" text={fixText} color="text" />;
}
