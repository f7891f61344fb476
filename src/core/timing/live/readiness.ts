import type { LocationPermission } from '../../gnss/ports';
import { MIN_FREE_BYTES_TO_START } from '../../recording/freeSpace';
import type { PowerStatus } from '../../runtime/devicePorts';

const LOW_BATTERY_LEVEL = 0.2;
/** A day of sessions with raw logs still fits. */
const LOW_FREE_BYTES = 10 * MIN_FREE_BYTES_TO_START;

export type ReadinessProblem = 'noPermission' | 'noFix' | 'noZero' | 'lowBattery' | 'lowStorage';

interface ReadinessInputs extends Pick<PowerStatus, 'batteryLevel' | 'isCharging'> {
  hasFix: boolean;
  permission: LocationPermission;
  isZeroMissing: boolean;
  freeBytes: number | null;
}

/** What the rider should resolve before riding, most important first. */
export function listReadinessProblems(inputs: ReadinessInputs): ReadinessProblem[] {
  const problems: ReadinessProblem[] = [];
  // An external receiver delivers fixes without the permission.
  if (!inputs.hasFix) problems.push(inputs.permission === 'granted' ? 'noFix' : 'noPermission');
  if (inputs.isZeroMissing) problems.push('noZero');
  if ((inputs.batteryLevel ?? 1) <= LOW_BATTERY_LEVEL && !inputs.isCharging) problems.push('lowBattery');
  if ((inputs.freeBytes ?? Infinity) < LOW_FREE_BYTES) problems.push('lowStorage');
  return problems;
}
