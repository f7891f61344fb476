import type { Clock } from './clock';

/** A long pure computation. It yields its progress, from 0 to 1, after each step of at most three frames on a phone. */
export type Computation<Result> = Generator<number, Result, void>;

/** Receives a fraction from 0 to 1. It can throw to cancel the work. */
export type ReportProgress = (fraction: number) => void;

export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (step.done !== true) step = computation.next();
  return step.value;
}

/** Yields to the event loop between the steps. */
export async function runInSteps<Result>(
  computation: Computation<Result>,
  clock: Pick<Clock, 'yieldToEventLoop'>,
  onProgress?: ReportProgress,
): Promise<Result> {
  let step = computation.next();
  for (; step.done !== true; step = computation.next()) {
    onProgress?.(step.value);
    await clock.yieldToEventLoop();
  }
  return step.value;
}

/** Maps a nested computation's progress to the range from `startFraction` to `endFraction`. Use with `yield*`. */
export function* scaleComputation<Result>(
  computation: Computation<Result>,
  startFraction: number,
  endFraction: number,
): Computation<Result> {
  let step = computation.next();
  for (; step.done !== true; step = computation.next())
    yield startFraction + step.value * (endFraction - startFraction);
  return step.value;
}

/** Maps one stage's progress to the range from `startFraction` to `endFraction`. */
export function scaleProgress(
  onProgress: ReportProgress | undefined,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
