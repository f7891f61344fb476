import type { ReactNode } from 'react';

import type { Lap } from '../../core/telemetry/lap';
import type { TelemetryLog } from '../../core/telemetry/telemetryLog';

export function LapPeakLean(_props: { lap: Lap; log: TelemetryLog }): ReactNode {
  return null;
}
