import type { LogChannel, TelemetryLog } from '../telemetry/telemetryLog';
import { FormatError } from './formatError';

interface ExportedChannel {
  channel: Exclude<LogChannel, 'speedKmh'>;
  /** As RaceRender names it. */
  csvLabel: string;
  /** The name of a VBO column and of a GPX element. */
  identifier: string;
  decimalCount: number;
}

const EXPORTED_CHANNELS: readonly ExportedChannel[] = [
  { channel: 'leanDeg', csvLabel: 'Lean Angle (deg)', identifier: 'lean_angle', decimalCount: 1 },
  { channel: 'rpm', csvLabel: 'Engine Speed (RPM)', identifier: 'rpm', decimalCount: 0 },
  { channel: 'throttlePct', csvLabel: 'Throttle Position (%)', identifier: 'throttle_pct', decimalCount: 1 },
  { channel: 'speedObdKmh', csvLabel: 'Vehicle Speed (km/h)', identifier: 'vehicle_speed_kmh', decimalCount: 1 },
  { channel: 'coolantC', csvLabel: 'Engine Coolant Temp (C)', identifier: 'coolant_temp_c', decimalCount: 1 },
  { channel: 'intakeC', csvLabel: 'Intake Air Temp (C)', identifier: 'intake_temp_c', decimalCount: 1 },
];

/** The log's channels beside those of a fix. */
export function listExportedChannels(log: TelemetryLog): (ExportedChannel & { values: Float64Array })[] {
  return EXPORTED_CHANNELS.flatMap((exported) => {
    const values = log.channels[exported.channel];
    return values === undefined ? [] : { ...exported, values };
  });
}

export function assertHasFixes(log: TelemetryLog, formatName: string): void {
  if (log.fixes.timeMs.length > 0) return;
  throw new FormatError('noPosition', `${formatName} needs GPS positions, and the log has none; use CSV or SRT`);
}
