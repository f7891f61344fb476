import { test } from 'vitest';

import { assertScenarioInvariants } from './support/scenario';

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.FAULT_SEEDS ?? '1-40').split('-').map(Number);
const SEEDS = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);

/** Rare orders of events: interrupted deletes, rebuilds and rewrites, a reused id, and REC during an automatic start. */
const REGRESSION_SEEDS = [210, 354, 429, 725, 4461, 7546];

test.each([...SEEDS, ...REGRESSION_SEEDS])('the sessions survive the faults of seed %i', async (seed) => {
  await assertScenarioInvariants(seed);
});
