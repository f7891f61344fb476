import type { GatePlacement } from '../telemetry/lap';
import { getPlacementAtDistance } from '../timing/paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../timing/paths/pathMatcher';
import { wrapCornerShape, type CornerShape } from './corners';
import type { Course } from './course';

/** A corner by its position, which holds for any session and any gate. */
export interface SavedCorner {
  direction: CornerShape['direction'];
  apex: GatePlacement;
  /** The lengths of the arc before and after the apex. */
  entryM: number;
  exitM: number;
}

export function buildSavedCorner({ path, stepM }: Course, { direction, apexIndex, arc }: CornerShape): SavedCorner {
  return {
    direction,
    apex: getPlacementAtDistance(path, apexIndex * stepM),
    entryM: (apexIndex - arc.startIndex) * stepM,
    exitM: (arc.endIndex - apexIndex) * stepM,
  };
}

/** Returns null when one of the corners is not on the course. */
export function locateSavedCorners(
  { path, stepM, stepCount }: Course,
  corners: readonly SavedCorner[],
): CornerShape[] | null {
  const shapes: CornerShape[] = [];
  for (const { direction, apex, entryM, exitM } of corners) {
    const { distanceM, offsetM } = locatePlacement(path, apex);
    if (offsetM > MAX_LINE_OFFSET_M) return null;
    const [startIndex, apexIndex, endIndex] = [-entryM, 0, exitM].map((fromApexM) =>
      Math.round((distanceM + fromApexM) / stepM),
    );
    shapes.push(wrapCornerShape({ direction, apexIndex, arc: { startIndex, endIndex } }, stepCount));
  }
  return shapes;
}
