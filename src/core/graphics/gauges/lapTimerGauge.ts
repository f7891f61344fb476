import { ABSENT_TEXT, formatDuration, formatLapTime, formatRunningTime } from '../../telemetry/formatting';
import { PALETTE } from '../palette';
import type { GaugeDesign } from './gauge';
import { buildLabel, buildPanel, buildStripe, buildText, GAUGE_COLORS } from './gaugeStyle';

const SIZE = { width: 430, height: 122 };
const MAIN_ROW = { x: 19, y: 0, width: 411, height: 76 };
/** Indented, so that the delta gauge below continues its slanted edges. */
const HISTORY_ROW = { x: 10, y: 80, width: 404, height: 42 };
const HISTORY_BASELINE_Y = 112;
/** From an hour, the fraction of a second no longer fits. */
const MAX_FRACTIONAL_TIME_MS = 3_600_000;

function formatTime(timeMs: number | null, formatWithFraction: (timeMs: number) => string): string {
  if (timeMs === null) return ABSENT_TEXT;
  return timeMs < MAX_FRACTIONAL_TIME_MS ? formatWithFraction(Math.max(0, timeMs)) : formatDuration(timeMs);
}

export const LAP_TIMER_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers: () => ({
    staticLayer: [
      buildPanel(MAIN_ROW),
      buildStripe({ ...MAIN_ROW, width: 132 }, GAUGE_COLORS.accent),
      buildText('LAP', { x: 38, y: 56, fontSize: 28, align: 'left' }),
      buildPanel(HISTORY_ROW),
      buildLabel('LAST', { x: 28, y: HISTORY_BASELINE_Y, align: 'left' }),
      buildLabel('BEST', { x: 222, y: HISTORY_BASELINE_Y, align: 'left' }),
    ],
    buildDynamicLayer({ lapIndex, lapElapsedMs, lastLapMs, bestLapMs }) {
      const lapText = String(lapIndex ?? ABSENT_TEXT);
      const historyStyle = { y: HISTORY_BASELINE_Y, fontSize: 31, align: 'left' } as const;
      return [
        buildText(lapText, { x: 118, y: 56, fontSize: lapText.length > 2 ? 40 : 52, align: 'center' }),
        buildText(formatTime(lapElapsedMs, formatRunningTime), { x: 396, y: 63, fontSize: 70, align: 'right' }),
        buildText(formatTime(lastLapMs, formatLapTime), { ...historyStyle, x: 95 }),
        buildText(formatTime(bestLapMs, formatLapTime), { ...historyStyle, x: 289 }, PALETTE.best),
      ];
    },
  }),
};
