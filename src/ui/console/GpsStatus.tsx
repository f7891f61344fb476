import type { ReactNode } from 'react';

import type { GnssSource } from '../../core/telemetry/sample';
import { StatusLine } from '../components/StatusLine';
import { formatAccuracy, formatRate } from '../devices/readingText';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';

const SOURCE_LABELS: Record<GnssSource, string> = { phone: 'Phone GPS', external: 'External GPS' };

export function GpsStatus(): ReactNode {
  const { fixFeed } = useServices();
  const { speedUnit } = useUnits();
  const fixText = useLiveSample(({ values: { fix } }) => {
    if (fix === null) return null;
    const details = [formatRate(fixFeed.getRateHz(fix.source)), formatAccuracy(fix.accuracyM, speedUnit)];
    return [SOURCE_LABELS[fix.source], ...details.filter((detail) => detail !== null)].join(' ');
  });
  if (fixText === null) return <StatusLine icon="gps-off" text="No GPS fix" color="warning" />;
  return <StatusLine icon="gps-fixed" text={fixText} color="text" />;
}
