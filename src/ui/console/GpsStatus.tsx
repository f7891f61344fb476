import type { ReactNode } from 'react';

import type { GnssSource } from '../../core/telemetry/sample';
import { KMH_PER_MPS } from '../../core/telemetry/units';
import { isGpsPoor } from '../../core/timing/gates/lapClassifier';
import { StatusLine } from '../components/StatusLine';
import { formatAccuracy, formatRate } from '../devices/readingText';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';

const SOURCE_LABELS: Record<GnssSource, string> = { phone: 'Phone GPS', external: 'External GPS' };

export function GpsStatus(): ReactNode {
  const { fixFeed } = useServices();
  const { speedUnit } = useUnits();
  const isPoor = useLiveSample(({ values: { fix } }) =>
    isGpsPoor(fix?.accuracyM ?? NaN, (fix?.speedKmh ?? 0) / KMH_PER_MPS),
  );
  const fixText = useLiveSample(({ values: { fix } }) => {
    if (fix === null) return null;
    const labels = isPoor ? ['Poor GPS'] : [SOURCE_LABELS[fix.source], formatRate(fixFeed.getRateHz(fix.source))];
    return [...labels, formatAccuracy(fix.accuracyM, speedUnit)].filter((text) => text !== null).join(' ');
  });
  if (fixText === null) return <StatusLine icon="gps-off" text="No GPS fix" color="warning" />;
  if (isPoor) return <StatusLine icon="gps-not-fixed" text={fixText} color="warning" />;
  return <StatusLine icon="gps-fixed" text={fixText} color="text" />;
}
