import { execaNode } from 'execa';
import { expect, test } from 'vitest';

/** A case takes under a second, so only a hang or a superlinear algorithm reaches this. */
const CASE_TIMEOUT_MS = 60_000;
const MAX_HEAP_MB = 256;

/** Resolves to the number of cases that passed. An error names the case that failed, hung or exceeded the memory cap. */
async function runCappedCases(...args) {
  const subprocess = execaNode(new URL('support/runCases.ts', import.meta.url), args, {
    nodeOptions: [`--max-old-space-size=${MAX_HEAP_MB}`, '--import', 'tsx'],
    buffer: { stdout: false },
  });
  const timer = setTimeout(() => subprocess.kill(new Error(`No result in ${CASE_TIMEOUT_MS} ms`)), CASE_TIMEOUT_MS);
  let caseName;
  let caseCount = 0;
  try {
    for await (caseName of subprocess) {
      caseCount++;
      timer.refresh();
    }
    return caseCount;
  } catch (error) {
    throw new Error(`${caseName}: ${error.message}`);
  } finally {
    clearTimeout(timer);
  }
}

test.concurrent.each([
  ['mutations', process.env.FUZZ_SEEDS ?? '1-60'],
  ['worstCases', process.env.FUZZ_FILE_MB ?? '0.25'],
])('every parser gives a valid result or one clear message for %s', { timeout: 0 }, async (suiteName, parameter) => {
  expect(await runCappedCases(suiteName, parameter)).toBeGreaterThan(0);
});
