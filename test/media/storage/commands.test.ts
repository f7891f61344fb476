import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { execaNode } from 'execa';
import { expect, test } from 'vitest';

import { runInTemporaryDirectory } from '../../../bench/harness/temporaryDirectory';
import { simulateRide } from '../../../dev/simulate/simulateRide';
import { parseSrt } from '../../support/testApp';

const runScript = (scriptPath, ...commandArguments) =>
  execaNode(scriptPath, commandArguments, { nodeOptions: ['--import', 'tsx'], reject: false });
const runStorage = (...commandArguments) => runScript('dev/node/storageCommand.ts', ...commandArguments);

test('simulate keeps its storage across runs, and storage backs it up, restores and lists it', () =>
  runInTemporaryDirectory(async (directory) => {
    const [storage, restored, output, liveOutput, archive] = ['old', 'new', 'out.SRT', 'live.SRT', 'backup.zip'].map(
      (name) => path.join(directory, name),
    );
    await simulateRide({ storage, output, durationS: 1 });
    const presses = '--press=start@0,lap@15000,lap@27000,finish@40000';
    await runScript(
      'dev/simulate/main.ts',
      presses,
      '--duration-s=41',
      `--storage=${storage}`,
      `--output=${output}`,
      `--live-output=${liveOutput}`,
    );
    const expectedLaps = [15_000, 12_000, 13_000].map((durationMs) => ({ durationMs, kind: 'timed' }));
    expect(parseSrt(readFileSync(output)).laps).toMatchObject(expectedLaps);
    await runStorage(storage, 'backup', archive);
    await runStorage(restored, 'restore', archive);
    const { sessions } = JSON.parse((await runStorage(restored, 'list', '--json')).stdout);
    expect(sessions).toMatchObject([
      {
        state: 'finished',
        vehicleName: 'My motorcycle',
        circuitName: null,
        bestLapMs: 12_000,
        laps: expectedLaps,
        videoPaths: [],
      },
      { laps: [] },
    ]);
    expect(readFileSync(path.join(restored, sessions[0].filePath), 'utf8')).toBe(readFileSync(liveOutput, 'utf8'));
    expect(existsSync(path.join(restored, 'index.sqlite'))).toBe(true);
  }));
