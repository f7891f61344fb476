import type { PointRange } from '../graphics/pointRange';

/** Indexes are course points. */
export interface CornerShape {
  direction: 'left' | 'right';
  /** Where half of the corner's angle is turned. */
  apexIndex: number;
  /** The curved part. */
  arc: PointRange;
}

export interface Corner extends CornerShape {
  /** Starts at 1 after the line. */
  number: number;
  /** From the fastest point before the corner to the fastest point before the next. The segments cover the lap. */
  segment: PointRange;
}

/** Brings the indexes within the lap. A corner that the line cuts keeps the side that has its apex. */
export function wrapCornerShape({ direction, apexIndex, arc }: CornerShape, stepCount: number): CornerShape {
  const lapOffset = apexIndex >= stepCount ? stepCount : 0;
  return {
    direction,
    apexIndex: apexIndex - lapOffset,
    arc: {
      startIndex: Math.max(0, arc.startIndex - lapOffset),
      endIndex: Math.min(stepCount, arc.endIndex - lapOffset),
    },
  };
}

function findFastestIndex(speedKmh: Float64Array, startIndex: number, endIndex: number): number {
  let fastestIndex = startIndex;
  for (let index = startIndex; index <= endIndex; index++)
    if (speedKmh[index] > speedKmh[fastestIndex]) fastestIndex = index;
  return fastestIndex;
}

/** Numbers the corners and divides the lap among them. A slow exit costs time along the straight that follows it. */
export function buildCorners(shapes: readonly CornerShape[], meanSpeedKmh: Float64Array): Corner[] {
  const sortedShapes = [...shapes].sort((first, second) => first.apexIndex - second.apexIndex);
  const boundaries = sortedShapes.map(({ arc }, index) =>
    index === 0 ? 0 : findFastestIndex(meanSpeedKmh, sortedShapes[index - 1].arc.endIndex, arc.startIndex),
  );
  return sortedShapes.map((shape, index) => ({
    ...shape,
    number: index + 1,
    segment: { startIndex: boundaries[index], endIndex: boundaries[index + 1] ?? meanSpeedKmh.length - 1 },
  }));
}
