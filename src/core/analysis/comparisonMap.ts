import type { CourseMap, CourseMark, Stroke } from '../graphics/courseMap';
import type { Color } from '../graphics/displayList';
import { PALETTE } from '../graphics/palette';
import { isIndexInRange } from '../graphics/pointRange';
import type { Corner } from './corners';
import type { Debrief } from './debrief';
import { findReferenceIndex, type LapComparison } from './lapComparison';
import type { MapColoring } from './mapColoring';
import type { AnalyzedLap, CourseLayout } from './sessionAnalysis';

const PLAIN_STROKE: Stroke = { color: PALETTE.secondaryText, strokeWidth: 2.5 };
const LOSS_STROKE: Stroke = { color: PALETTE.slower, strokeWidth: 6 };
const START_LINE: CourseMark = { index: 0, color: PALETTE.text };

function buildTurnLabel({ number, apexIndex }: Corner, color: Color): CourseMap['labels'][number] {
  return { index: apexIndex, text: String(number), color };
}

/** Highlights the corners that the debrief names. */
export function buildDebriefMap({ corners }: CourseLayout, { findings }: Debrief): CourseMap {
  const namedCorners = findings.map(({ corner }) => corner);
  return {
    getStroke: (index) => (namedCorners.some(({ arc }) => isIndexInRange(index, arc)) ? LOSS_STROKE : PLAIN_STROKE),
    labels: corners.map((corner) =>
      buildTurnLabel(corner, namedCorners.includes(corner) ? PALETTE.slower : PALETTE.secondaryText),
    ),
    crossLines: [START_LINE],
  };
}

function listBrakingMarks({ layout, selected, reference }: LapComparison, corner: Corner): CourseMark[] {
  function findMark(analyzedLap: AnalyzedLap | null, color: Color): CourseMark[] {
    const brakingPointM = analyzedLap?.passes[corner.number - 1].measures?.brakingPointM ?? null;
    return brakingPointM === null ? [] : [{ index: corner.apexIndex - brakingPointM / layout.stepM, color }];
  }
  return [...findMark(reference, PALETTE.reference), ...findMark(selected, PALETTE.text)];
}

/** The whole lap with its start line, or one corner with each lap's braking point. */
export function buildComparisonMap(comparison: LapComparison, { getStroke }: MapColoring): CourseMap {
  const { layout, corner } = comparison;
  const labels = layout.corners.map((eachCorner) => buildTurnLabel(eachCorner, PALETTE.text));
  if (corner === null) return { getStroke, labels, crossLines: [START_LINE] };
  const crossLines = listBrakingMarks(comparison, corner);
  const brakingLabels = crossLines.slice(-1).map((mark) => ({ ...mark, text: 'Brake' }));
  return { getStroke, labels: [...labels, ...brakingLabels], crossLines };
}

/** Both laps at the moment when the selected lap is at the cursor. */
export function listPositionMarks(comparison: LapComparison, cursorIndex: number): CourseMark[] {
  const referenceIndex = findReferenceIndex(comparison, cursorIndex);
  const selectedMark = { index: cursorIndex, color: PALETTE.text };
  return referenceIndex === null ? [selectedMark] : [{ index: referenceIndex, color: PALETTE.reference }, selectedMark];
}
