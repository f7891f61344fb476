import assert from 'node:assert';

import { createRandom } from '../../../../dev/ride/random';
import { checkGzipExpansion, checkTelemetryFile, FILE_TARGETS } from './fileTargets';
import { INPUT_TARGETS } from './inputTargets';
import { mutateSample } from './mutations';
import { WORST_CASES } from './worstCases';

/** Typed arrays are outside the heap that `--max-old-space-size` caps. */
const MAX_RESIDENT_MB = 1000;

async function runCase(caseName, checkCase) {
  await new Promise((resolve) => process.stdout.write(`${caseName}\n`, resolve));
  await checkCase();
  const residentMb = process.resourceUsage().maxRSS / 1000;
  assert(residentMb <= MAX_RESIDENT_MB, `residentMb is ${residentMb}, expected at most ${MAX_RESIDENT_MB}`);
}

const SUITES = {
  async mutations(seedRange) {
    const [firstSeed, lastSeed = firstSeed] = seedRange.split('-').map(Number);
    for (let seed = firstSeed; seed <= lastSeed; seed++) {
      const random = createRandom(seed);
      for (const [name, { samples, checkInput }] of Object.entries({ ...FILE_TARGETS, ...INPUT_TARGETS })) {
        await runCase(`${name}, seed ${seed}`, () => checkInput(mutateSample(samples, random)));
      }
    }
  },
  async worstCases(sizeMb) {
    for (const [name, [head, repeatedText, tail = '']] of Object.entries(WORST_CASES)) {
      const body = Buffer.alloc(Math.ceil((sizeMb * 1e6) / repeatedText.length) * repeatedText.length, repeatedText);
      await runCase(name, () => checkTelemetryFile(Buffer.concat([Buffer.from(head), body, Buffer.from(tail)])));
    }
    await runCase('gzip that expands to 4 GB', checkGzipExpansion);
  },
};

const [suiteName, parameter] = process.argv.slice(2);
await SUITES[suiteName](parameter);
