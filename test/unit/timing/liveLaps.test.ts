import { expect, test } from 'vitest';

import { compareLiveSessions } from '../../../bench/harness/liveSession';
import { generateRide } from '../../../dev/ride/generateRide';
import { applyPhoneModel, PHONE_MODELS } from '../../../dev/ride/phoneModel';

test.each([
  ['practice', 'good', 1, 150],
  ['race', 'poor', 101, 500],
  ['runs', 'poor', 2, 500],
])(
  '%s with a %s phone: the Console and the video show the laps that are stored',
  async (format, modelName, seed, maxErrorMs) => {
    const { ride } = generateRide({ format, lapCount: 2 });
    const [comparison] = await compareLiveSessions([applyPhoneModel(ride, PHONE_MODELS[modelName], seed)]);
    expect(comparison.storedLaps).toHaveLength(2);
    expect(comparison).toMatchObject({
      unmatchedLaps: [],
      misclassifiedLaps: [],
      falseBestLaps: [],
      isLapRunningWhenParked: false,
    });
    const errorsMs = comparison.frameErrorsMs.filter((errorMs) => !Number.isNaN(errorMs));
    expect(errorsMs.length).toBeGreaterThan(1000);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(maxErrorMs);
  },
);
