import { ABSENT_TEXT, formatDuration, formatLapTime, formatRunningTime } from '../../telemetry/formatting';
import { findBestLap, getLapEndMs, type Lap } from '../../telemetry/lap';
import { FINISHED_LAP_HOLD_MS } from '../../timing/lapClip';
import { formatUncertainTime, isLapUncertain } from '../../timing/lapText';
import type { DisplayList } from '../displayList';
import { PALETTE } from '../palette';
import type { GaugeDesign, GaugeValues } from './gauge';
import { buildLabel, buildPanel, buildStripe, buildText, GAUGE_COLORS } from './gaugeStyle';

const SIZE = { width: 430, height: 122 };
const MAIN_ROW = { x: 19, y: 0, width: 411, height: 76 };
/** Indented, so that the delta gauge below continues its slanted edges. */
const HISTORY_ROW = { x: 10, y: 80, width: 404, height: 42 };
const HISTORY_STYLE = { y: 112, fontSize: 31, align: 'left' } as const;
/** A clip's last frame must have the time, also when its lap ends slightly later than the live timer's did. */
const HOLD_MS = FINISHED_LAP_HOLD_MS + 500;
/** From an hour, the fraction of a second no longer fits. */
const MAX_FRACTIONAL_TIME_MS = 3_600_000;

function formatTime(timeMs: number | null, formatWithFraction: (timeMs: number) => string): string {
  if (timeMs === null) return ABSENT_TEXT;
  return timeMs < MAX_FRACTIONAL_TIME_MS ? formatWithFraction(Math.max(0, timeMs)) : formatDuration(timeMs);
}

function formatCompleteLap(durationMs: number | null, isUncertain = false): string {
  return formatTime(durationMs, isUncertain ? formatUncertainTime : formatLapTime);
}

export type CompleteLapValues = Pick<
  GaugeValues,
  'lastLapMs' | 'bestLapMs' | 'isLastLapUncertain' | 'isBestLapUncertain' | 'finishedLap'
>;

/** `completeLaps` are those that have ended by `timeMs`. */
export function buildCompleteLapValues(completeLaps: readonly Lap[], timeMs: number): CompleteLapValues {
  const [lap, bestLap] = [completeLaps.at(-1), findBestLap(completeLaps)];
  if (lap === undefined) return { lastLapMs: null, bestLapMs: null, finishedLap: null };
  const { index, durationMs, kind } = lap;
  return {
    lastLapMs: durationMs,
    bestLapMs: bestLap?.durationMs ?? null,
    isLastLapUncertain: isLapUncertain(lap) || kind === 'poorGps' || kind === 'gpsGap',
    isBestLapUncertain: bestLap !== null && isLapUncertain(bestLap),
    finishedLap: timeMs - getLapEndMs(lap) < HOLD_MS ? { index, durationMs, isBest: lap === bestLap } : null,
  };
}

function buildMainRow({ lapIndex, lapElapsedMs, finishedLap, isLastLapUncertain }: GaugeValues): DisplayList {
  const heldLap = lapElapsedMs === null ? finishedLap : null;
  const lapText = String(heldLap?.index ?? lapIndex ?? ABSENT_TEXT);
  return [
    buildText(lapText, { x: 118, y: 56, fontSize: lapText.length > 2 ? 40 : 52, align: 'center' }),
    heldLap === null
      ? buildText(formatTime(lapElapsedMs, formatRunningTime), { x: 396, y: 63, fontSize: 70, align: 'right' })
      : buildText(formatCompleteLap(heldLap.durationMs, isLastLapUncertain), {
          x: 404,
          y: 60,
          fontSize: 62,
          align: 'right',
        }),
  ];
}

function buildHistoryRow(values: GaugeValues): DisplayList {
  const { lastLapMs, bestLapMs, finishedLap, isLastLapUncertain, isBestLapUncertain } = values;
  if (finishedLap === null) {
    return [
      buildText(formatCompleteLap(lastLapMs, isLastLapUncertain), { ...HISTORY_STYLE, x: 95 }),
      buildText(formatCompleteLap(bestLapMs, isBestLapUncertain), { ...HISTORY_STYLE, x: 289 }, PALETTE.best),
    ];
  }
  const { index, durationMs, isBest } = finishedLap;
  const timeStyle = { x: 392, y: 116, fontSize: 42, align: 'right' } as const;
  return [
    buildPanel(HISTORY_ROW, isBest ? PALETTE.best : GAUGE_COLORS.text),
    buildText(`LAP ${index}${isBest ? '  BEST' : ''}`, { ...HISTORY_STYLE, x: 28 }, PALETTE.background),
    buildText(formatCompleteLap(durationMs, isLastLapUncertain), timeStyle, PALETTE.background),
  ];
}

export const LAP_TIMER_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers: () => ({
    staticLayer: [
      buildPanel(MAIN_ROW),
      buildStripe({ ...MAIN_ROW, width: 132 }, GAUGE_COLORS.accent),
      buildText('LAP', { x: 38, y: 56, fontSize: 28, align: 'left' }),
      buildPanel(HISTORY_ROW),
      buildLabel('LAST', { ...HISTORY_STYLE, x: 28 }),
      buildLabel('BEST', { ...HISTORY_STYLE, x: 222 }),
    ],
    buildDynamicLayer: (values) => [...buildMainRow(values), ...buildHistoryRow(values)],
  }),
};
