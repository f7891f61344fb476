import { createStore } from 'zustand/vanilla';

import { setRepeatingTimer, type Clock } from '../runtime/clock';
import type { ShareSheet } from '../runtime/devicePorts';
import { getErrorMessage } from '../runtime/errors';
import { runIsolated, type Logger } from '../runtime/logger';
import type { ReadonlyStore } from '../runtime/store';
import type { Unsubscribe } from '../runtime/subscription';
import type { Check, CheckContext, CheckResult } from './check';

const POLL_INTERVAL_MS = 100;
const DEFAULT_ERROR_ADVICE =
  'Restart the phone and check again. If it still fails, share this report with the developers.';
const STATUS_LABELS = { passed: 'Passed', failed: 'Failed', skipped: 'Skipped' } as const;

interface RunningCheck {
  check: Check;
  instruction: string;
  answers: readonly { label: string; selectAnswer: () => void }[];
  skipCheck: () => void;
}

interface SelfTestState {
  running: RunningCheck | null;
  /** By check id. */
  results: Partial<Record<string, CheckResult>>;
}

export interface SelfTest {
  checks: readonly Check[];
  store: ReadonlyStore<SelfTestState>;
  /** Runs the checks in order; by default all but the optional ones. Does nothing during a run, and never rejects. */
  runChecks: (checks?: readonly Check[]) => Promise<void>;
  cancelRun: () => void;
  shareReport: () => Promise<void>;
}

interface SelfTestDependencies {
  checks: readonly Check[];
  clock: Clock;
  logger: Logger;
  shareSheet: Pick<ShareSheet, 'shareText'>;
  deviceDescription: string;
  /** Held for a whole run. */
  acquireResources: () => Unsubscribe;
}

export function formatResult(result: CheckResult | undefined): string {
  if (result === undefined) return 'Not checked';
  return STATUS_LABELS[result.status] + (result.measurement && `: ${result.measurement}`);
}

export function createSelfTest(dependencies: SelfTestDependencies): SelfTest {
  const { checks, clock, logger, shareSheet, deviceDescription, acquireResources } = dependencies;
  const store = createStore<SelfTestState>(() => ({ running: null, results: {} }));
  let queue: Check[] | null = null;

  function runCheck(check: Check, onResult: (result: CheckResult) => void): void {
    const disposers: Unsubscribe[] = [];
    let hasEnded = false;

    function addDisposers(...newDisposers: Unsubscribe[]): void {
      disposers.push(...newDisposers);
      if (hasEnded) disposers.splice(0).forEach((dispose) => runIsolated(logger, `Ending check ${check.id}`, dispose));
    }

    function endCheck(result: CheckResult): void {
      hasEnded = true;
      addDisposers();
      onResult(result);
    }

    function reportError(error: unknown): void {
      if (hasEnded) return;
      logger.error(`Check ${check.id} failed`, error);
      endCheck({
        status: 'failed',
        measurement: getErrorMessage(error),
        advice: check.errorAdvice ?? DEFAULT_ERROR_ADVICE,
      });
    }

    function showPrompt(instruction: string, answers: RunningCheck['answers'] = []): void {
      const skipCheck = (): void => endCheck({ status: 'skipped', measurement: '' });
      if (!hasEnded) store.setState({ running: { check, instruction, answers, skipCheck } });
    }

    function createWait<Value>(start: (resolve: (value: Value) => void) => void): Promise<Value> {
      return new Promise((resolve, reject) => {
        addDisposers(() => reject(new Error(`Check ${check.id} has ended`)));
        start(resolve);
      });
    }

    const waitUntil: CheckContext['waitUntil'] = (isMet, timeoutMs) =>
      createWait((resolve) => {
        const deadlineMs = clock.getMonotonicMs() + timeoutMs;
        const stopPolling = setRepeatingTimer(clock, pollCondition, POLL_INTERVAL_MS);
        function pollCondition(): void {
          if (!isMet() && clock.getMonotonicMs() < deadlineMs) return;
          stopPolling();
          resolve(isMet());
        }
        addDisposers(stopPolling);
      });
    const promptRider: CheckContext['promptRider'] = (text, labels) =>
      createWait((resolve) =>
        showPrompt(
          text,
          labels.map((label) => ({ label, selectAnswer: () => resolve(label) })),
        ),
      );
    const waitFor: CheckContext['waitFor'] = (durationMs) => waitUntil(() => false, durationMs);
    const context = { showInstruction: showPrompt, promptRider, waitUntil, waitFor, reportError, addDisposers };

    showPrompt('Checking…');
    Promise.resolve(context).then(check.run).then(endCheck, reportError);
  }

  return {
    checks,
    store,
    async runChecks(selectedChecks = checks.filter(({ optionalHint }) => optionalHint === undefined)) {
      if (queue !== null) return;
      queue = [...selectedChecks];
      store.setState(({ results }) => ({
        results: { ...results, ...Object.fromEntries(selectedChecks.map(({ id }) => [id, undefined])) },
      }));
      const releaseResources = acquireResources();
      for (const check of queue) {
        const result = await new Promise<CheckResult>((resolve) => runCheck(check, resolve));
        store.setState(({ results }) => ({ results: { ...results, [check.id]: result } }));
      }
      queue = null;
      store.setState({ running: null });
      releaseResources();
    },
    cancelRun() {
      queue?.splice(0);
      store.getState().running?.skipCheck();
    },
    shareReport() {
      const lines = checks.map(({ id, title }) => {
        const result = store.getState().results[id];
        return `${title} – ${formatResult(result)}${result?.status === 'failed' ? `\n  ${result.advice}` : ''}`;
      });
      return shareSheet.shareText(['Trackside phone check', deviceDescription, '', ...lines].join('\n'));
    },
  };
}
