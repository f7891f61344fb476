import type { LocationPermission } from '../../gnss/ports';
import { MIN_FREE_BYTES_TO_START } from '../../recording/freeSpace';
import type { PowerStatus } from '../../runtime/devicePorts';

const LOW_BATTERY_LEVEL = 0.2;
/** A day of sessions with raw logs still fits. */
const LOW_FREE_BYTES = 10 * MIN_FREE_BYTES_TO_START;

/** With `noStorage`, REC is refused. */
export type StorageProblem = 'lowStorage' | 'noStorage' | null;
export type ReadinessProblem =
  'noPermission' | 'noFix' | 'noZero' | 'noMotion' | 'lowBattery' | NonNullable<StorageProblem>;
export type IdleHint = 'timingStarts' | 'recordingStarts' | 'pressRecord' | 'noGps' | 'noStorage';

interface ReadinessInputs extends Pick<PowerStatus, 'batteryLevel' | 'isCharging'> {
  hasFix: boolean;
  permission: LocationPermission;
  isZeroMissing: boolean;
  isLeanMissing: boolean;
  storageProblem: StorageProblem;
}

export function classifyFreeSpace(freeBytes: number | null): StorageProblem {
  if (freeBytes === null || freeBytes >= LOW_FREE_BYTES) return null;
  return freeBytes < MIN_FREE_BYTES_TO_START ? 'noStorage' : 'lowStorage';
}

/** What the rider should resolve before riding, most important first. */
export function listReadinessProblems(inputs: ReadinessInputs): ReadinessProblem[] {
  const problems: ReadinessProblem[] = [];
  // An external receiver delivers fixes without the permission.
  if (!inputs.hasFix) problems.push(inputs.permission === 'granted' ? 'noFix' : 'noPermission');
  if (inputs.isZeroMissing) problems.push('noZero');
  else if (inputs.isLeanMissing) problems.push('noMotion');
  if ((inputs.batteryLevel ?? 1) <= LOW_BATTERY_LEVEL && !inputs.isCharging) problems.push('lowBattery');
  if (inputs.storageProblem !== null) problems.push(inputs.storageProblem);
  return problems;
}

/** What happens next while no lap runs. `isArmed` is the state of automatic recording. */
export function selectIdleHint(inputs: {
  problems: ReadinessProblem[];
  isTiming: boolean;
  isArmed: boolean;
}): IdleHint {
  const { problems, isTiming, isArmed } = inputs;
  if (!isTiming && problems.includes('noStorage')) return 'noStorage';
  if (problems.includes('noFix') || problems.includes('noPermission')) return 'noGps';
  if (isTiming) return 'timingStarts';
  return isArmed ? 'recordingStarts' : 'pressRecord';
}
