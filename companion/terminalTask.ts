import { SingleBar } from 'cli-progress';

const INTERRUPT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface ProgressOptions {
  label: string;
  /** Also prints progress when stderr is not a terminal. */
  isLogged: boolean;
}

interface TaskControls {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** A shorter task shows no bar, so that an early error is the only line. */
const PROGRESS_DELAY_MS = process.stderr.isTTY ? 300 : 2000;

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
    format: `${label} [{bar}] {percentage}%, {eta_formatted} remaining`,
    etaBuffer: 200,
    noTTYOutput: isLogged,
    clearOnComplete: true,
    linewrap: true,
  });
  const startMs = performance.now();
  let isBarStarted = false;

  function onProgress(fraction: number): void {
    if (performance.now() - startMs < PROGRESS_DELAY_MS) return;
    if (isBarStarted) bar.update(fraction);
    else bar.start(1, fraction);
    isBarStarted = true;
  }

  for (const name of INTERRUPT_SIGNALS) process.on(name, interruptTask);
  try {
    return await runTask({ signal: controller.signal, onProgress });
  } finally {
    bar.stop();
    for (const name of INTERRUPT_SIGNALS) process.off(name, interruptTask);
  }
}
