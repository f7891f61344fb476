import { InvalidArgumentError, Option, type Command } from 'commander';

import type { Gate, GatePlacement, Lap } from '../../src/core/telemetry/lap';
import { readTelemetryFile } from '../files/readTelemetryFile';
import { formatLapLines } from './lapLines';

const MAX_HALF_WIDTH_M = 500;

interface LapReport {
  gate: Gate | null;
  laps: readonly Lap[];
}

function parseGate(text: string): GatePlacement {
  const values = text.split(',').map((field) => (field.trim() === '' ? NaN : Number(field)));
  if (values.length < 3 || values.length > 4 || !values.every(Number.isFinite)) {
    throw new InvalidArgumentError('Expected three or four numbers, separated by commas.');
  }
  const [latitudeDeg, longitudeDeg, headingDeg] = values;
  const halfWidthM = values.at(3);
  if (Math.abs(latitudeDeg) > 90 || Math.abs(longitudeDeg) > 180 || Math.abs(headingDeg) > 360) {
    throw new InvalidArgumentError('Expected LAT within ±90, LON within ±180 and HEADING within ±360 degrees.');
  }
  if (halfWidthM !== undefined && !(halfWidthM >= 0.1 && halfWidthM <= MAX_HALF_WIDTH_M)) {
    throw new InvalidArgumentError(`Expected HALF_WIDTH_M from 0.1 to ${MAX_HALF_WIDTH_M}.`);
  }
  return { latitudeDeg, longitudeDeg, headingDeg, halfWidthM };
}

export function createGateOption(defaultText: string): Option {
  return new Option(
    '--gate <LAT,LON,HEADING[,HALF_WIDTH_M]>',
    `the start/finish line and the direction of travel; without a width, it is centered on the line ridden (default: ${defaultText})`,
  ).argParser(parseGate);
}

export async function timeFileLaps(filePath: string, gate?: GatePlacement): Promise<LapReport> {
  const { timeLogLaps } = await import('../../src/core/timing/gates/timeLaps');
  const timing = timeLogLaps(await readTelemetryFile(filePath), { gate });
  return { gate: timing?.gate ?? null, laps: timing?.laps ?? [] };
}

function formatReport({ gate, laps }: LapReport): string {
  if (gate === null)
    return 'No laps: the positions in this file do not go around a track. If they should, pass --gate.';
  const gateText = [gate.latitudeDeg, gate.longitudeDeg, gate.headingDeg, gate.halfWidthM].join(',');
  return [`Gate  ${gateText}`, `Laps  ${laps.length}`, ...formatLapLines(laps)].join('\n');
}

export function addLapsCommand(program: Command): void {
  program
    .command('laps')
    .description('time the laps of a telemetry file from its positions')
    .argument('<FILE>', 'a telemetry file')
    .addOption(createGateOption("the file's own gate, else a detected one"))
    .option('--json', 'print one JSON object')
    .action(async (filePath: string, { gate, json }: { gate?: GatePlacement; json?: boolean }) => {
      const report = await timeFileLaps(filePath, gate);
      console.log(json ? JSON.stringify(report) : formatReport(report));
    });
}
