import { InvalidArgumentError, Option } from 'commander';

import { createNumberParser } from '../../companion/commandLine';
import { buildLeanZero, ZERO_HOLD_MS } from '../../src/core/lean/leanZero';
import { computeNorm } from '../../src/core/lean/vector';
import type { Vector3 } from '../../src/core/telemetry/motion';
import { ZERO_OUTCOME_TEXTS } from '../../src/ui/lean/leanText';
import type { SimulateExtension } from '../simulate/extension';

const MAX_ZERO_TIME_MS = 24 * 3_600_000;

export interface LeanOptions {
  upVector?: Vector3;
  zeroAtMs?: number;
}

function parseUpVector(text: string): Vector3 {
  const [x, y, z, ...extraValues] = text.split(',').map((cell) => (cell.trim() === '' ? NaN : Number(cell)));
  const length = computeNorm([x, y, z]);
  if (extraValues.length === 0 && length > 0 && Number.isFinite(length)) return [x, y, z];
  throw new InvalidArgumentError('Expected three numbers X,Y,Z that are not all 0.');
}

export const leanExtension: SimulateExtension<LeanOptions> = {
  commandOptions: [
    new Option('--up-vector <X,Y,Z>', "a stored lean zero: the upright bike's up axis in the device frame").argParser(
      parseUpVector,
    ),
    new Option('--zero-at-ms <N>', 'set the lean zero with a long-press that ends at this t_ms').argParser(
      createNumberParser(ZERO_HOLD_MS, MAX_ZERO_TIME_MS),
    ),
  ],
  prepareRun({ upVector, zeroAtMs }, { services: { vehicles, zeroHold, clock, recorder } }) {
    if (upVector !== undefined) {
      vehicles.updateVehicle(vehicles.getActiveVehicle().id, { leanZero: buildLeanZero(upVector, 0) });
    }
    if (zeroAtMs === undefined) return;
    // A refused zero is the app's own behavior, so the recording continues as it would on the phone.
    recorder.addHook(() => {
      let outcomeText = 'the recording ended before the long-press';
      const startHold = (): void => zeroHold.startHold((outcome) => (outcomeText = ZERO_OUTCOME_TEXTS[outcome]));
      const cancelTimer = clock.setTimer(startHold, zeroAtMs - ZERO_HOLD_MS);
      return () => {
        cancelTimer();
        console.error(`--zero-at-ms ${zeroAtMs}: ${outcomeText}`);
      };
    });
  },
};
