import type { Rect, Size } from '../../src/core/graphics/displayList';

/** The bounds of a set of connected grid cells. */
export interface Region extends Rect {
  cellCount: number;
}

/** Removes `startIndex` and every cell connected to it from `remainingCells`, and returns them. */
function takeConnectedCells(remainingCells: Set<number>, startIndex: number, gridWidth: number): number[] {
  const cellIndexes = [startIndex];
  remainingCells.delete(startIndex);
  for (const index of cellIndexes) {
    const neighborIndexes = [index - gridWidth, index + gridWidth];
    if (index % gridWidth > 0) neighborIndexes.push(index - 1);
    if (index % gridWidth < gridWidth - 1) neighborIndexes.push(index + 1);
    cellIndexes.push(...neighborIndexes.filter((neighborIndex) => remainingCells.delete(neighborIndex)));
  }
  return cellIndexes;
}

/** Cells are indexed row by row. */
export function findLargestRegion(
  markedCells: readonly number[],
  { width: gridWidth }: Size,
): { region: Region; cellIndexes: number[] } | null {
  const remainingCells = new Set(markedCells);
  let cellIndexes: number[] = [];
  for (const startIndex of remainingCells) {
    const connectedCells = takeConnectedCells(remainingCells, startIndex, gridWidth);
    if (connectedCells.length > cellIndexes.length) cellIndexes = connectedCells;
  }
  if (cellIndexes.length === 0) return null;
  const columns = cellIndexes.map((index) => index % gridWidth);
  const rows = cellIndexes.map((index) => Math.floor(index / gridWidth));
  const [x, y] = [Math.min(...columns), Math.min(...rows)];
  const [width, height] = [Math.max(...columns) - x + 1, Math.max(...rows) - y + 1];
  return { region: { x, y, width, height, cellCount: cellIndexes.length }, cellIndexes };
}

export function isAtBorder({ x, y, width, height }: Rect, gridSize: Size): boolean {
  return Math.min(x, y, gridSize.width - x - width, gridSize.height - y - height) === 0;
}

export function isNearRegion(a: Rect, b: Rect, maxGapCellCount = 6): boolean {
  return (
    Math.max(a.x - b.x - b.width, b.x - a.x - a.width) <= maxGapCellCount &&
    Math.max(a.y - b.y - b.height, b.y - a.y - a.height) <= maxGapCellCount
  );
}
