import type { Command } from 'commander';

import type { MissingPart } from '../../src/core/formats/missingParts';
import { formatDuration } from '../../src/core/telemetry/formatting';
import type { Lap } from '../../src/core/telemetry/lap';
import {
  findMaxValue,
  listChannelNames,
  type ChannelName,
  type TelemetryLog,
} from '../../src/core/telemetry/telemetryLog';
import { readClassifiedFile } from '../files/readTelemetryFile';
import { formatLapLines } from './lapLines';

interface Inspection {
  format: string;
  startedAt: string | null;
  sampleCount: number;
  fixCount: number;
  durationMs: number;
  channels: ChannelName[];
  firstFix: { lat: number; lon: number } | null;
  maxSpeedKmh: number | null;
  flashTimesMs: number[];
  laps: Lap[];
  missingParts: MissingPart[];
}

export function inspectLog(log: TelemetryLog, missingParts: MissingPart[] = []): Inspection {
  const { fixes } = log;
  return {
    format: log.format,
    startedAt: log.startEpochMs === null ? null : new Date(log.startEpochMs).toISOString(),
    sampleCount: missingParts.find((part) => part.kind === 'rate')?.sampleCount ?? log.timeMs.length,
    fixCount: fixes.timeMs.length,
    durationMs: log.durationMs,
    channels: listChannelNames(log),
    firstFix: fixes.timeMs.length === 0 ? null : { lat: fixes.latitudeDeg[0], lon: fixes.longitudeDeg[0] },
    maxSpeedKmh: findMaxValue(log.channels.speedKmh),
    flashTimesMs: log.flashTimesMs,
    laps: log.laps,
    missingParts,
  };
}

function formatInspection({ firstFix, maxSpeedKmh, flashTimesMs, laps, ...inspection }: Inspection): string {
  return [
    `Format     ${inspection.format}`,
    `Started    ${inspection.startedAt ?? 'unknown'}`,
    `Duration   ${formatDuration(inspection.durationMs)}`,
    `Samples    ${inspection.sampleCount}, with ${inspection.fixCount} GPS fixes`,
    `Channels   ${inspection.channels.join(', ') || 'none'}`,
    `First fix  ${firstFix === null ? 'none' : `${firstFix.lat.toFixed(6)}, ${firstFix.lon.toFixed(6)}`}`,
    `Top speed  ${maxSpeedKmh === null ? 'unknown' : `${maxSpeedKmh.toFixed(1)} km/h`}`,
    `Flashes    ${flashTimesMs.map((timeMs) => `${(timeMs / 1000).toFixed(3)} s`).join(', ') || 'none'}`,
    `Laps       ${laps.length}`,
    ...formatLapLines(laps),
  ].join('\n');
}

export function addInspectCommand(program: Command): void {
  program
    .command('inspect')
    .description('print what a telemetry file holds')
    .argument('<FILE>', 'an SRT, CSV, GPX, VBO, NMEA or RCZ file, or a gzipped one')
    .option('--json', 'print one JSON object')
    .action(async (filePath: string, { json }: { json?: boolean }) => {
      const { log, missingParts } = await readClassifiedFile(filePath);
      const inspection = inspectLog(log, missingParts);
      console.log(json ? JSON.stringify(inspection) : formatInspection(inspection));
    });
}
