import type { Unsubscribe } from '../runtime/subscription';

/** Both texts are for the rider, and go into the shared report: they must contain no position and no key. */
export type CheckResult =
  { status: 'passed' | 'skipped'; measurement: string } | { status: 'failed'; measurement: string; advice: string };

/** When the rider skips the check or leaves the screen, every wait rejects. */
export interface CheckContext {
  showInstruction: (text: string) => void;
  /** Shows one button per answer, and resolves to the pressed one. */
  promptRider: <Answer extends string>(text: string, answers: readonly Answer[]) => Promise<Answer>;
  /** Polls `isMet`. Resolves to false after `timeoutMs`. */
  waitUntil: (isMet: () => boolean, timeoutMs: number) => Promise<boolean>;
  waitFor: (durationMs: number) => Promise<unknown>;
  /** Ends the check as failed, as a thrown error does. For a port's `onError`. */
  reportError: (error: unknown) => void;
  /** The disposers run when the check ends, whatever its outcome. */
  addDisposers: (...disposers: Unsubscribe[]) => void;
}

/** One line of the self-test. */
export interface Check {
  id: string;
  title: string;
  /** The prerequisite of an optional check. Such a check runs only when the rider chooses it. */
  optionalHint?: string;
  /** The advice when `run` throws. */
  errorAdvice?: string;
  run: (context: CheckContext) => Promise<CheckResult>;
}

/** Fails with the advice of the first requirement that is not met. */
export function evaluateRequirements(
  measurement: string,
  ...requirements: [isMet: boolean, advice: string][]
): CheckResult {
  const advice = requirements.find(([isMet]) => !isMet)?.[1];
  return advice === undefined ? { status: 'passed', measurement } : { status: 'failed', measurement, advice };
}

/** The longest interval from `startMs` to `endMs` without one of the ascending `timesMs`. */
export function measureMaxGapMs(timesMs: readonly number[], startMs: number, endMs: number): number {
  const boundsMs = [startMs, ...timesMs.filter((timeMs) => timeMs > startMs && timeMs < endMs), endMs];
  return boundsMs.slice(1).reduce((maxGapMs, timeMs, index) => Math.max(maxGapMs, timeMs - boundsMs[index]), 0);
}
