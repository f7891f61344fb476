import path from 'node:path';

import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';

import { runInTemporaryDirectory } from '../../../bench/harness/temporaryDirectory';
import { listCrossingTimesMs } from '../../../bench/harness/trueCrossings';
import { addLapsCommand } from '../../../companion/commands/laps';
import { readTelemetryFile } from '../../../companion/files/readTelemetryFile';
import { generateRide } from '../../../dev/ride/generateRide';
import { simulateRide } from '../../../dev/simulate/simulateRide';

function runLapsCommand(...args) {
  const program = new Command().exitOverride();
  addLapsCommand(program);
  return program.parseAsync(['laps', ...args], { from: 'user' });
}

test('with --finish-gate, simulate and the laps command time each run between the two gates', async () => {
  const { ride } = generateRide({ lapCount: 0 });
  const [gate, finishGate] = [3000, 6000].map((row) => ({
    latitudeDeg: ride.latitude_deg[row],
    longitudeDeg: ride.longitude_deg[row],
    headingDeg: ride.heading_deg[row],
  }));
  const [startsMs, finishesMs] = [gate, finishGate].map((line) => listCrossingTimesMs(ride, line));
  const printLine = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printLine.mockRestore());
  const recordedLaps = await runInTemporaryDirectory(async (directory) => {
    const output = path.join(directory, 'ride.SRT');
    await simulateRide({ ride, output, gate, finishGate, gpsRateHz: 1 });
    await runLapsCommand(
      output,
      `--gate=${Object.values(gate)}`,
      `--finish-gate=${Object.values(finishGate)}`,
      '--json',
    );
    return (await readTelemetryFile(output)).laps;
  });
  for (const laps of [recordedLaps, JSON.parse(printLine.mock.lastCall[0]).laps]) {
    expect(laps.map(({ kind }) => kind)).toEqual(['timed', 'timed']);
    laps.forEach(({ durationMs }, index) =>
      expect(Math.abs(durationMs - finishesMs[index] + startsMs[index])).toBeLessThan(60),
    );
  }
});

test('--finish-gate needs --gate', async () => {
  await expect(runLapsCommand('ride.SRT', '--finish-gate=47,2,90')).rejects.toThrow('needs --gate');
});
