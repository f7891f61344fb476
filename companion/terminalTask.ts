import { SingleBar } from 'cli-progress';

import { formatDuration } from '../src/core/telemetry/formatting';
import { createProgressEstimator, type TaskControls } from './progress';

export const INTERRUPT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface ProgressOptions {
  label: string;
  /** Also prints progress when stderr is not a terminal. */
  isLogged: boolean;
}

export function printWarning(message: string): void {
  console.error(`warning: ${message}`);
}

/** Runs a task with a progress bar on stderr. Ctrl-C aborts its signal, so that it can clean up. */
export async function runTerminalTask<Result>(
  { label, isLogged }: ProgressOptions,
  runTask: (controls: TaskControls) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const interruptTask = (): void => controller.abort(new Error('interrupted'));
  const bar = new SingleBar({
    format: `${label} [{bar}] {percentage}%, {remainingTime} remaining`,
    noTTYOutput: isLogged,
    clearOnComplete: true,
    linewrap: true,
  });
  // The bar waits for the first estimate, so an early error is the only line.
  const onProgress = createProgressEstimator(({ fraction, remainingMs }) => {
    if (remainingMs === null) return;
    const payload = { remainingTime: formatDuration(remainingMs) };
    if (bar.isActive) bar.update(fraction, payload);
    else bar.start(1, fraction, payload);
  });

  for (const name of INTERRUPT_SIGNALS) process.on(name, interruptTask);
  try {
    return await runTask({ signal: controller.signal, onProgress });
  } finally {
    bar.stop();
    for (const name of INTERRUPT_SIGNALS) process.off(name, interruptTask);
  }
}
