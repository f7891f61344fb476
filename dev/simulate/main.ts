import { Command } from 'commander';

import { assertDistinctFiles, createNumberParser, runCommand } from '../../companion/commandLine';
import { readRideFile } from './readRideFile';
import { SIMULATE_EXTENSIONS, simulateRide, type SimulateOptions } from './simulateRide';

const MAX_DURATION_S = 24 * 3600;

async function runSimulation({
  ride: ridePath,
  ...options
}: Omit<SimulateOptions, 'ride'> & { ride?: string }): Promise<void> {
  if (ridePath !== undefined) assertDistinctFiles([ridePath], options.output);
  const ride = ridePath === undefined ? undefined : await readRideFile(ridePath);
  const lastTimeMs = ride?.t_ms.at(-1) ?? 0;
  if (lastTimeMs > MAX_DURATION_S * 1000) {
    throw new Error(
      `${ridePath}: the last t_ms is ${lastTimeMs}, expected at most ${MAX_DURATION_S * 1000} (24 hours from 0)`,
    );
  }
  await simulateRide({ ...options, ride });
  console.error(`Wrote ${options.output}`);
}

const command = new Command('simulate')
  .description("Records a ride through the app's own services, in virtual time.")
  .option('--ride <RIDE.csv>', 'a ride CSV, or a gzipped one (default: the built-in ride)')
  .requiredOption('--output <OUT.SRT>', 'the file to write')
  .option(
    '--duration-s <N>',
    'length of the recording (default: the whole ride)',
    createNumberParser(0.1, MAX_DURATION_S),
  )
  .option(
    '--gps-rate-hz <N>',
    'fixes per second (default: every fix of a ride CSV; 1 for the built-in ride)',
    createNumberParser(0.01, 1000),
  )
  .option(
    '--gps-latency-ms <N>',
    'delay of each fix (default: 0; about 300 for the built-in ride)',
    createNumberParser(0, 10_000),
  )
  .action(runSimulation);
for (const option of SIMULATE_EXTENSIONS.flatMap(({ commandOptions }) => commandOptions)) command.addOption(option);
runCommand(command);
