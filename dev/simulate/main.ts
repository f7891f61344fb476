import path from 'node:path';

import { Command } from 'commander';

import { createNumberParser, runCommand } from '../../companion/commandLine';
import { checkOutputPath } from '../../companion/files/outputFile';
import { MAX_DURATION_MS } from '../../src/core/formats/limits';
import { readRideFile } from './readRideFile';
import { SIMULATE_EXTENSIONS, simulateRide, type SimulateOptions } from './simulateRide';

async function runSimulation({
  ride: ridePath,
  ...options
}: Omit<SimulateOptions, 'ride'> & { ride?: string }): Promise<void> {
  const outputPaths = options.liveOutput === undefined ? [options.output] : [options.output, options.liveOutput];
  if (new Set(outputPaths.map((outputPath) => path.resolve(outputPath))).size < outputPaths.length)
    throw new Error(`${options.output}: --output and --live-output name the same file`);
  for (const outputPath of outputPaths) await checkOutputPath(outputPath, ridePath === undefined ? [] : [ridePath]);
  const ride = ridePath === undefined ? undefined : await readRideFile(ridePath);
  await simulateRide({ ...options, ride });
  console.error(`Wrote ${options.output}`);
}

const command = new Command('simulate')
  .description("Records a ride through the app's own services, in virtual time.")
  .option('--ride <RIDE.csv>', 'a ride CSV, or a gzipped one (default: the built-in ride)')
  .requiredOption('--output <OUT.SRT>', 'the file that STOP shares')
  .option('--live-output <LIVE.SRT>', 'the file as it was recorded')
  .option('--storage <DIRECTORY>', "keep the app's storage there, across runs")
  .option(
    '--duration-s <N>',
    'length of the recording (default: the whole ride)',
    createNumberParser(0.1, MAX_DURATION_MS / 1000),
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
