import { useMemo, useSyncExternalStore } from 'react';

import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import type { Services } from '../../services/createServices';
import { useServices } from '../servicesContext';

function createQueryCache<Result>(
  services: Services,
  runQuery: (services: Services) => Result,
): { subscribe: (onChange: () => void) => Unsubscribe; getResult: () => Result } {
  let cached: { result: Result } | null = null;
  return {
    subscribe(onChange) {
      // A write may have happened between the render and this subscription.
      cached = null;
      const invalidateResult = (): void => {
        cached = null;
        onChange();
      };
      return combineSubscriptions(
        services.sessions.onChange(invalidateResult),
        services.tracks.onChange(invalidateResult),
      );
    },
    getResult: () => (cached ??= { result: runQuery(services) }).result,
  };
}

/** Runs a database query, and again after each change to a session or a track. `runQuery` must be memoized. */
export function useSessionQuery<Result>(runQuery: (services: Services) => Result): Result {
  const services = useServices();
  const { subscribe, getResult } = useMemo(() => createQueryCache(services, runQuery), [services, runQuery]);
  return useSyncExternalStore(subscribe, getResult);
}
