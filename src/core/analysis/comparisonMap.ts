import { buildLineMap, type LineMap, type LineMark, type Stroke } from '../graphics/lineMap';
import type { ProjectedLine } from '../graphics/lineProjection';
import type { Color, DisplayList, DrawCommand } from '../graphics/displayList';
import { PALETTE } from '../graphics/palette';
import { isIndexInRange } from '../graphics/pointRange';
import { areLinesDistinct, findReferenceIndex, type ComparedLap, type LapComparison } from './lapComparison';
import type { MapColoring } from './mapColoring';
import type { SegmentedGrid, Turn } from './trackGrid';

export const PLAIN_STROKE: Stroke = { color: PALETTE.secondaryText, strokeWidth: 2.5 };
const LOSS_STROKE: Stroke = { color: PALETTE.slower, strokeWidth: 6 };
/** The two laps' lines replace the centerline. */
const HIDDEN_STROKE: Stroke = { color: '#00000000', strokeWidth: 1 };
const LINE_WIDTH = 2;
export const START_LINE: LineMark = { index: 0, color: PALETTE.text };

function buildTurnLabel({ number, apexIndex }: Turn, color: Color): LineMap['labels'][number] {
  return { index: apexIndex, text: String(number), color };
}

export function buildDebriefMap(
  track: ProjectedLine,
  { turns }: SegmentedGrid,
  mainTurns: readonly Turn[],
): DisplayList {
  return buildLineMap(track, {
    getStroke: (index) => (mainTurns.some(({ arc }) => isIndexInRange(index, arc)) ? LOSS_STROKE : PLAIN_STROKE),
    labels: turns.map((turn) =>
      buildTurnLabel(turn, mainTurns.includes(turn) ? PALETTE.slower : PALETTE.secondaryText),
    ),
    crossLines: [START_LINE],
  });
}

function buildRiddenLine(
  { transform, range }: ProjectedLine,
  { eastM, northM }: ComparedLap,
  color: Color,
): DrawCommand {
  const points: number[] = [];
  for (let index = range.startIndex; index <= range.endIndex; index++)
    points.push(transform.getX(eastM[index], northM[index]), transform.getY(eastM[index], northM[index]));
  return { kind: 'polyline', points, color, strokeWidth: LINE_WIDTH };
}

/** The whole lap with its start line, or one turn with each lap's braking point and, if they differ, its line. */
export function buildComparisonMap(
  track: ProjectedLine,
  comparison: LapComparison,
  { getStroke }: MapColoring,
): DisplayList {
  const { grid, turn, selected, reference } = comparison;
  const labels = grid.turns.map((eachTurn) => buildTurnLabel(eachTurn, PALETTE.text));
  if (turn === null) return buildLineMap(track, { getStroke, labels, crossLines: [START_LINE] });
  const laps = [
    ...(reference ? [{ lap: reference, color: PALETTE.reference }] : []),
    { lap: selected, color: PALETTE.text },
  ];
  const crossLines = laps.flatMap(({ lap, color }) => {
    const braking = lap.passes[turn.order].measures?.braking;
    return braking ? { index: turn.apexIndex + braking.onset.distanceM / grid.stepM, color } : [];
  });
  const hasLines = areLinesDistinct(comparison);
  return [
    ...(hasLines ? laps.map(({ lap, color }) => buildRiddenLine(track, lap, color)) : []),
    ...buildLineMap(track, {
      getStroke: hasLines ? () => HIDDEN_STROKE : getStroke,
      labels: [...labels, ...crossLines.slice(-1).map((mark) => ({ ...mark, text: 'Brake' }))],
      crossLines,
    }),
  ];
}

/** Both laps at the moment when the selected lap is at the cursor. */
export function listPositionMarks(comparison: LapComparison, cursorIndex: number): LineMark[] {
  const referenceIndex = findReferenceIndex(comparison, cursorIndex);
  const selectedMark = { index: cursorIndex, color: PALETTE.text };
  return referenceIndex === null ? [selectedMark] : [{ index: referenceIndex, color: PALETTE.reference }, selectedMark];
}
