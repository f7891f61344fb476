import { buildLineMap, type Stroke } from '../graphics/lineMap';
import { findBestRotationDeg, projectLine } from '../graphics/lineProjection';
import { scaleDisplayList, type Color, type DisplayList, type DrawCommand, type Size } from '../graphics/displayList';
import { PALETTE } from '../graphics/palette';
import { findExtent } from '../graphics/pointRange';
import { estimateTextWidth } from '../graphics/textWidth';
import type { Lap } from '../telemetry/lap';
import { SPEED_UNIT_LABELS, type SpeedUnit } from '../telemetry/units';
import { formatLapDuration } from '../timing/lapText';
import { formatDecimal, formatSpeed } from './analysisText';
import { START_LINE } from './comparisonMap';
import { interpolateAtIndexes } from './lapSamples';
import { createColoring } from './mapColoring';
import { sortByRank, type SessionAnalysis } from './sessionAnalysis';

export const RESULT_IMAGE_SIZES = {
  square: { width: 1080, height: 1080 },
  portrait: { width: 1080, height: 1920 },
} satisfies Record<string, Size>;

/** The layout's units are those of an image this wide. */
const WIDTH = 360;
const MARGIN = 22;
const HEADER_HEIGHT = 46;
const TRACK_WIDTH = 5.5;
/** A portrait image is shown as a story, whose controls cover its top and its bottom. */
const LAYOUTS = {
  square: { marginY: 18, lapFontSize: 48, footerHeight: 56 },
  portrait: { marginY: 78, lapFontSize: 92, footerHeight: 156 },
} as const;
/** Letters are wider than the digits that `estimateTextWidth` assumes. */
const LETTER_WIDTH_FACTOR = 1.15;
const MAX_TITLE_LENGTH = 48;

export interface SessionResult {
  analysis: SessionAnalysis;
  bestLap: Lap;
  trackName: string;
  dateText: string;
  speedUnit: SpeedUnit;
}

function buildText(text: string, x: number, y: number, fontSize: number, color: Color = PALETTE.text): DrawCommand {
  return { kind: 'text', text, x, y, fontSize, align: 'left', color };
}

/** `y` is the value's baseline. */
function buildStatistic(
  label: string,
  value: string,
  x: number,
  y: number,
  fontSize: number,
  color?: Color,
): DrawCommand[] {
  return [
    buildText(label, x, y - 0.72 * fontSize - 7, 11, PALETTE.secondaryText),
    buildText(value, x, y, fontSize, color),
  ];
}

function fitFontSize(text: string, maxFontSize: number, maxWidth: number): number {
  return Math.min(maxFontSize, maxWidth / estimateTextWidth(text, 1));
}

function buildSpeedMap({ grid, laps }: SessionAnalysis, top: number, height: number): DisplayList {
  const [{ samples, sampleIndexes }] = sortByRank(laps);
  const range = { startIndex: 0, endIndex: grid.stepCount };
  const track = projectLine(grid, range, { width: WIDTH, height }, findBestRotationDeg(grid));
  const coloring = createColoring('speed', interpolateAtIndexes(samples.speedKmh, sampleIndexes), range);
  const getStroke = (index: number): Stroke => ({
    color: coloring.getStroke(index)?.color ?? PALETTE.rule,
    strokeWidth: TRACK_WIDTH,
  });
  return buildLineMap(
    { ...track, y: track.y.map((y) => y + top) },
    { getStroke, labels: [], crossLines: [START_LINE] },
  );
}

/** It draws the track's centerline, and the peaks of whole laps, so it has nothing from away from the track. */
export function buildResultImage(
  { analysis, bestLap, trackName, dateText, speedUnit }: SessionResult,
  size: Size,
): DisplayList {
  const height = (WIDTH * size.height) / size.width;
  const isPortrait = height > 1.2 * WIDTH;
  const { marginY, lapFontSize, footerHeight } = LAYOUTS[isPortrait ? 'portrait' : 'square'];
  const bottom = height - marginY - 4;
  const wholeRows = analysis.rows.filter(({ sectorTimesMs }) => sectorTimesMs !== null);
  const [topSpeedKmh, peakLeanDeg] = (['topSpeedKmh', 'peakLeanDeg'] as const).map(
    (field) => findExtent([wholeRows.map((row) => row[field] ?? NaN)]).maxValue,
  );
  const title = trackName.length > MAX_TITLE_LENGTH ? `${trackName.slice(0, MAX_TITLE_LENGTH)}…` : trackName;
  const lapText = formatLapDuration(bestLap);
  const [speedX, leanX, peakFontSize, lapWidth] = isPortrait
    ? [MARGIN, 200, 36, WIDTH - 2 * MARGIN]
    : [190, 288, 22, 170];
  const commands: DrawCommand[] = [
    { kind: 'rect', x: 0, y: 0, width: WIDTH, height, color: PALETTE.background },
    buildText(title, MARGIN, marginY + 24, fitFontSize(title, 28, (WIDTH - 2 * MARGIN) / LETTER_WIDTH_FACTOR)),
    buildText(dateText, MARGIN, marginY + 42, 14, PALETTE.secondaryText),
    ...buildSpeedMap(analysis, marginY + HEADER_HEIGHT, bottom - footerHeight - marginY - HEADER_HEIGHT),
    ...buildStatistic(
      analysis.grid.isLoop ? 'BEST LAP' : 'BEST RUN',
      lapText,
      MARGIN,
      isPortrait ? bottom - 68 : bottom,
      fitFontSize(lapText, lapFontSize, lapWidth),
      PALETTE.best,
    ),
    ...(topSpeedKmh > 0
      ? buildStatistic(
          'TOP SPEED',
          `${formatSpeed(topSpeedKmh, speedUnit)} ${SPEED_UNIT_LABELS[speedUnit]}`,
          speedX,
          bottom,
          peakFontSize,
        )
      : []),
    ...(peakLeanDeg > 0
      ? buildStatistic('PEAK LEAN', `${formatDecimal(peakLeanDeg)}°`, leanX, bottom, peakFontSize)
      : []),
  ];
  return scaleDisplayList(commands, size.width / WIDTH);
}
