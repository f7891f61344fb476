import { useCallback } from 'react';

import type { Circuit } from '../../core/timing/circuits/circuit';
import { useSessionQuery } from '../hooks/useSessionQuery';

export function useCircuit(circuitId: string | null): Circuit | null {
  return useSessionQuery(
    useCallback(({ circuits }) => (circuitId === null ? null : circuits.findCircuit(circuitId)), [circuitId]),
  );
}
