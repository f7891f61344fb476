import { useCallback } from 'react';

import { showErrorToast } from '../components/toasts';
import { useServices } from '../servicesContext';

/** Resolves to whether the action succeeded. Never rejects. */
type RunAction = (action: () => unknown, failureText?: string) => Promise<boolean>;

/** Runs an action that the rider requested. A failure is logged, and `failureText` is shown. */
export function useRunAction(): RunAction {
  const { logger } = useServices();
  return useCallback(
    async (action, failureText = 'Could not save. Free some storage and try again.') => {
      try {
        await action();
        return true;
      } catch (error) {
        logger.error(failureText, error);
        showErrorToast(failureText);
        return false;
      }
    },
    [logger],
  );
}
