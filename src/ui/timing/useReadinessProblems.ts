import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { setRepeatingTimer } from '../../core/runtime/clock';
import { listReadinessProblems, type ReadinessProblem } from '../../core/timing/live/readiness';
import { useLiveSample } from '../hooks/useLiveStore';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

const STORAGE_CHECK_INTERVAL_MS = 2000;

function useFreeBytes(): number | null {
  const { clock, getFreeBytes } = useServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useWhileVisible(
    useCallback(() => {
      const updateFreeBytes = (): void => setFreeBytes(getFreeBytes());
      updateFreeBytes();
      return setRepeatingTimer(clock, updateFreeBytes, STORAGE_CHECK_INTERVAL_MS);
    }, [clock, getFreeBytes]),
  );
  return freeBytes;
}

export function useReadinessProblems(): ReadinessProblem[] {
  const { phoneGps, leanMonitor, powerStore } = useServices();
  return listReadinessProblems({
    ...useStore(powerStore),
    hasFix: useLiveSample(({ values }) => values.fix !== null),
    permission: useStore(phoneGps.permissionStore),
    isZeroMissing: useStore(leanMonitor.store, (state) => state.isZeroMissing),
    freeBytes: useFreeBytes(),
  });
}
