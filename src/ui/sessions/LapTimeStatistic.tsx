import type { ReactNode } from 'react';

import type { PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT, formatLapTime } from '../../core/telemetry/formatting';
import { Statistic } from '../components/Statistic';

interface LapTimeStatisticProps {
  label: string;
  durationMs: number | null;
  color?: PaletteColor;
}

export function LapTimeStatistic({ label, durationMs, color }: LapTimeStatisticProps): ReactNode {
  if (durationMs === null) return <Statistic label={label} value={ABSENT_TEXT} />;
  return <Statistic label={label} value={formatLapTime(durationMs)} color={color} />;
}
