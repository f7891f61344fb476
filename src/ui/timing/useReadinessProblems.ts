import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { setRepeatingTimer } from '../../core/runtime/clock';
import {
  classifyFreeSpace,
  listReadinessProblems,
  type ReadinessProblem,
  type StorageProblem,
} from '../../core/timing/live/readiness';
import { selectHasLean } from '../../core/vehicles/vehicles';
import { useLiveSample } from '../hooks/useLiveStore';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

const STORAGE_CHECK_INTERVAL_MS = 2000;

function useStorageProblem(): StorageProblem {
  const { clock, getFreeBytes } = useServices();
  const [problem, setProblem] = useState<StorageProblem>(null);
  useWhileVisible(
    useCallback(() => {
      const updateProblem = (): void => setProblem(classifyFreeSpace(getFreeBytes()));
      updateProblem();
      return setRepeatingTimer(clock, updateProblem, STORAGE_CHECK_INTERVAL_MS);
    }, [clock, getFreeBytes]),
  );
  return problem;
}

export function useReadinessProblems(): ReadinessProblem[] {
  const { phoneGps, leanMonitor, powerStore, vehicles } = useServices();
  const hasLean = useStore(vehicles.store, selectHasLean);
  return listReadinessProblems({
    ...useStore(powerStore),
    hasFix: useLiveSample(({ values }) => values.fix !== null),
    permission: useStore(phoneGps.permissionStore),
    isZeroMissing: useStore(leanMonitor.store, (state) => state.isZeroMissing),
    isLeanMissing: useLiveSample(({ values }) => values.leanDeg === null) && hasLean,
    storageProblem: useStorageProblem(),
  });
}
