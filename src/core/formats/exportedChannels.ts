import { CHANNELS, PUBLIC_CHANNELS, type PublicChannel } from '../telemetry/channels';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import { FormatError } from './formatError';

type ExportedChannel = (typeof CHANNELS)[PublicChannel] & { channel: PublicChannel; values: Float64Array };

/** The log's public channels, except the speed, which each format writes with the fix. */
export function listExportedChannels(log: TelemetryLog): ExportedChannel[] {
  return PUBLIC_CHANNELS.flatMap((channel) => {
    const values = log.channels[channel];
    return values === undefined || channel === 'speedKmh' ? [] : { ...CHANNELS[channel], channel, values };
  });
}

export function assertHasFixes(log: TelemetryLog, formatName: string): void {
  if (log.fixes.timeMs.length > 0) return;
  throw new FormatError('noPosition', `${formatName} needs GPS positions, and the log has none; use CSV or SRT`);
}
