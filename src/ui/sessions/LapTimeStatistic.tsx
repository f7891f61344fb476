import type { ReactNode } from 'react';

import { ABSENT_TEXT, formatLapTime } from '../../core/telemetry/formatting';
import { Statistic, type StatisticProps } from '../components/Statistic';

export function LapTimeStatistic({
  durationMs,
  ...statisticProps
}: Omit<StatisticProps, 'value'> & { durationMs: number | null }): ReactNode {
  return <Statistic {...statisticProps} value={durationMs === null ? ABSENT_TEXT : formatLapTime(durationMs)} />;
}
