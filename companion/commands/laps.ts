import { InvalidArgumentError, Option, type Command } from 'commander';

import { formatLapTime } from '../../src/core/telemetry/formatting';
import type { GatePlacement } from '../../src/core/telemetry/lap';
import type { TrackGates } from '../../src/core/timing/tracks/track';
import type { LapReport } from '../files/timeFileLaps';
import { formatLapLines } from './lapLines';

const MAX_HALF_WIDTH_M = 500;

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

export interface GateOptions {
  gate?: GatePlacement;
  finishGate?: GatePlacement;
}

export function createGateOptions(defaultText: string): Option[] {
  return [
    new Option(
      '--gate <LAT,LON,HEADING[,HALF_WIDTH_M]>',
      `the start/finish line and the direction of travel; without a width, it is centered on the line ridden (default: ${defaultText})`,
    ).argParser(parseGate),
    new Option('--finish-gate <LAT,LON,HEADING[,HALF_WIDTH_M]>', 'time runs from --gate to this line').argParser(
      parseGate,
    ),
  ];
}

export function getTrackGates({ gate, finishGate }: GateOptions): TrackGates | undefined {
  if (gate === undefined && finishGate !== undefined) throw new Error('--finish-gate needs --gate, the start line');
  return gate && { gate, finishGate: finishGate ?? null };
}

function formatGate({ latitudeDeg, longitudeDeg, headingDeg, halfWidthM }: GatePlacement): string {
  const fields = [latitudeDeg.toFixed(7), longitudeDeg.toFixed(7), headingDeg.toFixed(1)].map(Number);
  return (halfWidthM === undefined ? fields : [...fields, halfWidthM]).join(',');
}

function formatReport({ gate, finishGate, laps, race }: LapReport): string {
  if (gate === null)
    return 'No laps: the positions in this file do not go around a track. If they should, pass --gate.';
  return [
    `Gate  ${formatGate(gate)}`,
    ...(finishGate === null ? [`Laps  ${laps.length}`] : [`Finish  ${formatGate(finishGate)}`, `Runs  ${laps.length}`]),
    ...formatLapLines(laps),
    ...(race === null ? [] : [`Race  ${formatLapTime(race.durationMs)}`]),
  ].join('\n');
}

export function addLapsCommand(program: Command): void {
  const command = program
    .command('laps')
    .description('time the laps of a telemetry file from its positions')
    .argument('<FILE>', 'a telemetry file');
  for (const option of createGateOptions("the file's own gate, else a detected one")) command.addOption(option);
  command
    .option('--json', 'print one JSON object')
    .action(async (filePath: string, options: GateOptions & { json?: boolean }) => {
      const { timeFileLaps } = await import('../files/timeFileLaps');
      const report = await timeFileLaps(filePath, getTrackGates(options));
      console.log(options.json ? JSON.stringify(report) : formatReport(report));
    });
}
