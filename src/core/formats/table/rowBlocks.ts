import type { YieldToEventLoop } from '../logReader';

/** On a phone, the slowest pass takes about a frame for this many rows. */
const ROWS_PER_BLOCK = 16_384;

/** Calls `visitBlock` for consecutive ranges of rows, and yields after each. */
export async function visitRowBlocks(
  rowCount: number,
  yieldToEventLoop: YieldToEventLoop,
  visitBlock: (startIndex: number, endIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < rowCount; startIndex += ROWS_PER_BLOCK) {
    visitBlock(startIndex, Math.min(rowCount, startIndex + ROWS_PER_BLOCK));
    await yieldToEventLoop();
  }
}
