import { useEffect, useState } from 'react';

import type { TelemetryLog } from '../../core/telemetry/telemetryLog';
import { useServices } from '../servicesContext';

export type SessionLogState =
  { status: 'loading'; fraction: number } | { status: 'loaded'; log: TelemetryLog } | { status: 'failed' };

const INITIAL_STATE: SessionLogState = { status: 'loading', fraction: 0 };

/** Reads a session's file in chunks. Stays `loading` while `filePath` is null. */
export function useSessionLog(filePath: string | null): SessionLogState {
  const { readSessionLog, logger } = useServices();
  const [result, setResult] = useState({ filePath, state: INITIAL_STATE });
  useEffect(() => {
    if (filePath === null) return undefined;
    let isCancelled = false;
    const setState = (state: SessionLogState): void => {
      if (!isCancelled) setResult({ filePath, state });
    };
    readSessionLog(filePath, (fraction) => setState({ status: 'loading', fraction })).then(
      (log) => setState({ status: 'loaded', log }),
      (error: unknown) => {
        logger.error(`Reading ${filePath} failed`, error);
        setState({ status: 'failed' });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [filePath, readSessionLog, logger]);
  return result.filePath === filePath ? result.state : INITIAL_STATE;
}
