import type { ReactNode } from 'react';

import { formatDistance } from '../../core/telemetry/formatting';
import { StatusLine } from '../components/StatusLine';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';

export function GpsStatus(): ReactNode {
  const { speedUnit } = useUnits();
  const fixText = useLiveSample(({ values: { fix } }) => {
    if (fix === null) return null;
    return fix.accuracyM === null ? 'GPS' : `GPS ±${formatDistance(fix.accuracyM, speedUnit)}`;
  });
  if (fixText === null) return <StatusLine icon="gps-off" text="No GPS fix" color="warning" />;
  return <StatusLine icon="gps-fixed" text={fixText} color="text" />;
}
