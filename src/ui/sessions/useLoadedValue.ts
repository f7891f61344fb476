import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { ReportProgress } from '../../core/runtime/computation';
import type { Subscribe } from '../../core/runtime/subscription';
import { useServices } from '../servicesContext';

export type LoadState<Value> =
  | { status: 'loading'; fraction: number; value?: undefined }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; value?: undefined };

const INITIAL_STATE = { status: 'loading', fraction: 0 } as const;

/**
 * Calls `loadValue`, and again when it changes or `onInvalidate` fires. Both must be memoized. Stays `loading` while
 * `loadValue` is null. For the same `key`, the previous value is returned until a reload gives a different one.
 */
export function useLoadedValue<Value>(
  loadValue: ((onProgress: ReportProgress) => Promise<Value>) | null,
  key: unknown = loadValue,
  onInvalidate?: Subscribe<void>,
): LoadState<Value> {
  const { logger } = useServices();
  const [result, setResult] = useState<{ key: unknown; state: LoadState<Value> }>({ key, state: INITIAL_STATE });
  useEffect(() => {
    let isCancelled = false;
    function setState(state: LoadState<Value>): void {
      if (isCancelled) return;
      setResult((previous) => {
        const isReload = previous.key === key && previous.state.status === 'loaded';
        const isUnchanged = state.status === 'loaded' && shallow(state.value, previous.state.value);
        return isReload && (state.status === 'loading' || isUnchanged) ? previous : { key, state };
      });
    }
    function startLoading(): void {
      loadValue?.((fraction) => setState({ status: 'loading', fraction })).then(
        (value) => setState({ status: 'loaded', value }),
        (error: unknown) => {
          if (!isCancelled) logger.error('Loading a session failed', error);
          setState({ status: 'failed' });
        },
      );
    }
    startLoading();
    const unsubscribe = onInvalidate?.(startLoading);
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  }, [loadValue, key, onInvalidate, logger]);
  return result.key === key ? result.state : INITIAL_STATE;
}
