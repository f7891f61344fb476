import path from 'node:path';

import type { Command } from 'commander';

import { checkOutputPath } from '../files/outputFile';
import { readClassifiedFile } from '../files/readTelemetryFile';

async function convertFile(inputPath: string, outputPath: string, { json }: { json?: boolean }): Promise<void> {
  const { getOutputFormat, writeTelemetryFile } = await import('../files/writeTelemetryFile');
  const format = getOutputFormat(outputPath);
  await checkOutputPath(outputPath, [inputPath]);
  const { log, name } = await readClassifiedFile(inputPath, Infinity);
  await writeTelemetryFile(outputPath, log, name ?? path.parse(inputPath.replace(/\.gz$/i, '')).name);
  if (json) console.log(JSON.stringify({ outputPath, format }));
  else console.error(`Wrote ${outputPath}`);
}

export function addConvertCommand(program: Command): void {
  program
    .command('convert')
    .description('convert a telemetry file to SRT, CSV, GPX or VBO')
    .argument('<IN>', 'an SRT, CSV, GPX, VBO, NMEA or RCZ file, or a gzipped one')
    .argument('<OUT>', 'the file to write; its extension selects the format')
    .option('--json', 'print one JSON object')
    .action(convertFile);
}
