import { useEffect, useState } from 'react';

import type { ReportProgress } from '../../core/runtime/computation';
import { useServices } from '../servicesContext';

export type LoadState<Value> =
  | { status: 'loading'; fraction: number; value?: undefined }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; value?: undefined };

const INITIAL_STATE = { status: 'loading', fraction: 0 } as const;

/**
 * Calls `loadValue`, which must be memoized, and again when it changes. Stays `loading` while it is null. The previous
 * value is returned meanwhile, as long as `key` is the same.
 */
export function useLoadedValue<Value>(
  loadValue: ((onProgress: ReportProgress) => Promise<Value>) | null,
  key: unknown = loadValue,
): LoadState<Value> {
  const { logger } = useServices();
  const [result, setResult] = useState<{ key: unknown; state: LoadState<Value> }>({ key, state: INITIAL_STATE });
  useEffect(() => {
    let isCancelled = false;
    function setState(state: LoadState<Value>): void {
      if (isCancelled) return;
      setResult((previous) =>
        state.status === 'loading' && previous.key === key && previous.state.status === 'loaded'
          ? previous
          : { key, state },
      );
    }
    loadValue?.((fraction) => setState({ status: 'loading', fraction })).then(
      (value) => setState({ status: 'loaded', value }),
      (error: unknown) => {
        if (!isCancelled) logger.error('Loading a session failed', error);
        setState({ status: 'failed' });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [loadValue, key, logger]);
  return result.key === key ? result.state : INITIAL_STATE;
}
