import { getErrorMessage } from '../../src/core/runtime/errors';
import { createProgressEstimator, type TaskControls } from '../progress';
import type { JobState } from './protocol';

interface JobRunner<Result> {
  /** Cancels the running job first. */
  startJob: (runTask: (controls: TaskControls) => Promise<Result>) => void;
  /** Also clears the state of a job that has ended. */
  cancelJob: () => void;
}

/** Runs one job at a time. Nothing that a cancelled job reports reaches `setState`. */
export function createJobRunner<Result>(setState: (state: JobState<Result>) => void): JobRunner<Result> {
  let controller = new AbortController();
  return {
    startJob(runTask) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const setJobState = (state: JobState<Result>): void => {
        if (!signal.aborted) setState(state);
      };
      const onProgress = createProgressEstimator((progress) => setJobState({ status: 'running', ...progress }));
      onProgress(0);
      runTask({ signal, onProgress }).then(
        (result) => setJobState({ status: 'done', result }),
        (error: unknown) => setJobState({ status: 'failed', message: getErrorMessage(error) }),
      );
    },
    cancelJob() {
      controller.abort();
      setState(null);
    },
  };
}
