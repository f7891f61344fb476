import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { runInTemporaryDirectory } from '../../../bench/harness/temporaryDirectory';
import { leanExtension } from '../../../dev/lean/leanExtension';
import { simulateRide } from '../../../dev/simulate/simulateRide';
import { parseSrt } from '../../support/testApp';
import { buildManeuver, computeRamp } from './maneuvers';

const ride = buildManeuver({ durationS: 8, speedMps: 0, getRollDeg: (timeS) => 3 - 30 * computeRamp(timeS, 3, 5) });

test.each([
  [{ zeroAtMs: 2000 }, -30, 'Zero set'],
  [{ zeroAtMs: 4500 }, undefined, 'Hold still'],
  [{ zeroAtMs: 4500, upVector: [0, 0, 9.81] }, -27, 'Hold still'],
  [{ zeroAtMs: 60_000 }, undefined, 'the recording ended before the long-press'],
])('simulate with %j ends at a lean of %s', async (options, expectedLeanDeg, expectedMessage) => {
  const printError = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => printError.mockRestore());
  const log = await runInTemporaryDirectory(async (directory) => {
    const output = path.join(directory, 'ride.SRT');
    await simulateRide({ ride, output, ...options });
    return parseSrt(readFileSync(output));
  });
  expect(log.channels.leanDeg?.at(-1)).toBe(expectedLeanDeg);
  expect(printError).toHaveBeenCalledWith(`--zero-at-ms ${options.zeroAtMs}: ${expectedMessage}`);
});

test('--up-vector takes exactly three numbers with a direction', () => {
  const { parseArg } = leanExtension.commandOptions.find(({ long }) => long === '--up-vector');
  expect(parseArg('-0.1, 0,1')).toEqual([-0.1, 0, 1]);
  for (const text of ['0,0,0', '0,1', '0,,1', '0,0,1,0', 'a,b,c', '1e999,0,0']) {
    expect(() => parseArg(text)).toThrow('Expected three numbers');
  }
});
