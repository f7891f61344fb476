import { test } from 'vitest';

import { assertScenarioInvariants } from './support/scenario';

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.FAULT_SEEDS ?? '1-40').split('-').map(Number);
const SEEDS = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);

test.each(SEEDS)('the sessions survive the faults of seed %i', async (seed) => {
  await assertScenarioInvariants(seed);
});
