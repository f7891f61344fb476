import type { Clock } from '../runtime/clock';

/** Like `Array.prototype.map`, but each item is one step of a long computation. */
export type MapInSteps = <Item, Result>(items: readonly Item[], mapItem: (item: Item) => Result) => Promise<Result[]>;

/** After each step, reports the completed fraction of `stepCount` and yields to the event loop. */
export function createStepMapper(
  clock: Pick<Clock, 'yieldToEventLoop'>,
  stepCount: number,
  onProgress?: (fraction: number) => void,
): MapInSteps {
  let completedCount = 0;
  return async (items, mapItem) => {
    const results = [];
    for (const item of items) {
      results.push(mapItem(item));
      onProgress?.(++completedCount / stepCount);
      await clock.yieldToEventLoop();
    }
    return results;
  };
}
