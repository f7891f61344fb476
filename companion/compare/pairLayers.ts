import { formatSpeed } from '../../src/core/analysis/analysisText';
import { describeFinding, formatLoss, formatTurnName } from '../../src/core/analysis/debriefText';
import { findLoss, type AnalyzedLap } from '../../src/core/analysis/findings';
import type { Turn } from '../../src/core/analysis/trackGrid';
import { scaleDisplayList, type DisplayList, type Rect, type Size } from '../../src/core/graphics/displayList';
import { buildText } from '../../src/core/graphics/gauges/gaugeStyle';
import { getDeltaColor, PALETTE } from '../../src/core/graphics/palette';
import { interpolateAtIndex } from '../../src/core/graphics/pointRange';
import { estimateTextWidth } from '../../src/core/graphics/textWidth';
import { clampValue } from '../../src/core/runtime/clampValue';
import { formatDelta, formatLapTime } from '../../src/core/telemetry/formatting';
import { getLapEndMs } from '../../src/core/telemetry/lap';
import { createChannelInterpolator } from '../../src/core/telemetry/logInterpolation';
import { SPEED_UNIT_LABELS, type SpeedUnit } from '../../src/core/telemetry/units';
import { computeDisplayedGapMs } from '../../src/core/timing/lapText';
import type { Layer } from '../canvas/layers';
import { roundToEven } from '../video/frameSize';
import { findIndexAtTime, findSegmentIndex, getReferenceMs, type LapPair } from './lapPair';

// Lengths are in pixels of a frame whose short side is 1080.
const DESIGN_SHORT_SIDE = 1080;
const TITLE_HEIGHT = 130;
const MARGIN = 32;
const CAPTION_FONT_SIZE = 42;
const CAPTION_TOP = 100;
const CAPTION_LINE_SPACING = 1.24;
const LAYOUTS = {
  landscape: {
    panes: [0, 964].map((x) => ({ x, y: 220, width: 956, height: 538 })),
    caption: { x: 200, y: 776, width: 1520, height: 284 },
  },
  portrait: {
    panes: [200, 1230].map((y) => ({ x: 0, y, width: 1080, height: 608 })),
    caption: { x: 0, y: 812, width: 1080, height: 284 },
  },
};

export interface PairLabels {
  speedUnit: SpeedUnit;
  /** Of the selected lap and of the reference. Shown when they differ. */
  sessionNames: string[];
}

/** Wraps `text`, but not between a number and its unit. The font shrinks until the lines fit below the gap. */
export function buildCaption(text: string, { width, height }: Size, fontSize = CAPTION_FONT_SIZE): DisplayList {
  const maxLength = Math.floor(width / estimateTextWidth(' ', fontSize));
  const lines = text.match(new RegExp(`\\S.{0,${maxLength - 1}}(?<!\\d)(?= |$)`, 'g')) ?? [];
  const getBaselineY = (index: number): number => CAPTION_TOP + CAPTION_LINE_SPACING * fontSize * (index + 1);
  if (getBaselineY(lines.length - 1) + fontSize / 3 > height)
    return buildCaption(text, { width, height }, fontSize - 2);
  return lines.map((line, index) =>
    buildText(line, { x: width / 2, y: getBaselineY(index), fontSize, align: 'center' }),
  );
}

/** The debrief's finding in `turn`, for whichever lap lost time there. */
function describeTurn({ selected, reference }: LapPair, turn: Turn, speedUnit: SpeedUnit): string {
  const [loss, gain] = [findLoss(turn, selected, reference), findLoss(turn, reference, selected)];
  if (loss !== null) return `${formatLoss(loss.lossMs)} lost. ${describeFinding(loss, speedUnit)}`;
  if (gain !== null)
    return `${formatLoss(gain.lossMs)} gained. On the blue lap, ${describeFinding(gain, speedUnit).replace(/^./, (letter) => letter.toLowerCase())}`;
  return 'no measurable difference.';
}

function createTitleLayer(
  pane: Rect,
  { lap, log }: AnalyzedLap,
  style: { title: string; color: string; speedUnit: SpeedUnit },
  getLapTimeMs: (timeMs: number) => number,
): Layer {
  const { title, color, speedUnit } = style;
  const interpolateSpeed = createChannelInterpolator({ ...log, fixes: log.trajectory }, 'speedKmh');
  const left = { x: MARGIN, align: 'left' } as const;
  const right = { x: pane.width - MARGIN, align: 'right' } as const;
  return {
    bounds: { ...pane, y: pane.y - TITLE_HEIGHT, height: TITLE_HEIGHT },
    staticLayer: [
      buildText(title.slice(0, 44), { ...left, y: 36, fontSize: 34 }, color),
      buildText(SPEED_UNIT_LABELS[speedUnit], { ...right, y: 36, fontSize: 34 }, PALETTE.secondaryText),
    ],
    buildDynamicLayer(selectedMs) {
      const timeMs = getLapTimeMs(selectedMs);
      return [
        buildText(
          formatLapTime(clampValue(timeMs - lap.startMs, 0, lap.durationMs)),
          { ...left, y: 112, fontSize: 80 },
          color,
        ),
        buildText(formatSpeed(interpolateSpeed(timeMs), speedUnit), { ...right, y: 112, fontSize: 80 }, color),
      ];
    },
  };
}

function createCaptionLayer(bounds: Rect, pair: LapPair, speedUnit: SpeedUnit): Layer {
  const { selected, reference } = pair;
  const centerX = bounds.width / 2;
  const captions = pair.segments.map(({ turn }) =>
    turn === null ? [] : buildCaption(`${formatTurnName(turn)}: ${describeTurn(pair, turn, speedUnit)}`, bounds),
  );
  function getGapMs(timeMs: number): number {
    if (timeMs >= getLapEndMs(selected.lap))
      return computeDisplayedGapMs(selected.lap.durationMs, reference.lap.durationMs);
    const index = findIndexAtTime(selected, timeMs);
    return interpolateAtIndex(selected.elapsedMs, index) - interpolateAtIndex(reference.elapsedMs, index);
  }
  return {
    bounds,
    staticLayer: [buildText('Gap', { x: centerX - 60, y: 88, fontSize: 48, align: 'right' }, PALETTE.secondaryText)],
    buildDynamicLayer(timeMs) {
      const gapMs = getGapMs(timeMs);
      const gapText = buildText(
        formatDelta(gapMs),
        { x: centerX - 36, y: 88, fontSize: 80, align: 'left' },
        PALETTE[getDeltaColor(gapMs)],
      );
      return [gapText, ...captions[findSegmentIndex(pair, timeMs)]];
    },
  };
}

/** Where the two videos go in a frame of 16:9 or 9:16, and the text around them, in the selected lap's time. */
export function layOutPair(
  pair: LapPair,
  frame: Size,
  { speedUnit, sessionNames }: PairLabels,
): { panes: Rect[]; layers: Layer[] } {
  const { panes, caption } = LAYOUTS[frame.width > frame.height ? 'landscape' : 'portrait'];
  const scale = Math.min(frame.width, frame.height) / DESIGN_SHORT_SIDE;
  function scaleRect({ x, y, width, height }: Rect): Rect {
    const [left, top, right, bottom] = [x, y, x + width, y + height].map((length) => roundToEven(length * scale));
    return { x: left, y: top, width: right - left, height: bottom - top };
  }
  const formatTitle = ({ lap }: AnalyzedLap, index: number): string =>
    `Lap ${lap.index}${sessionNames[0] === sessionNames[1] ? '' : ` · ${sessionNames[index]}`}`;
  const layers = [
    createTitleLayer(
      panes[0],
      pair.selected,
      { title: formatTitle(pair.selected, 0), color: PALETTE.text, speedUnit },
      (timeMs) => timeMs,
    ),
    createTitleLayer(
      panes[1],
      pair.reference,
      { title: formatTitle(pair.reference, 1), color: PALETTE.reference, speedUnit },
      (timeMs) => getReferenceMs(pair, timeMs),
    ),
    createCaptionLayer(caption, pair, speedUnit),
  ];
  return {
    panes: panes.map(scaleRect),
    layers: layers.map((layer) => ({
      bounds: scaleRect(layer.bounds),
      staticLayer: scaleDisplayList(layer.staticLayer, scale),
      buildDynamicLayer: (timeMs) => scaleDisplayList(layer.buildDynamicLayer(timeMs), scale),
    })),
  };
}
