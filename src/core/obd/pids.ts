import type { SensorChannel } from '../telemetry/channels';

export type ObdChannel = Extract<SensorChannel, 'rpm' | 'speedObdKmh' | 'throttlePct' | 'coolantC' | 'intakeC'>;

/** In order of polling priority. */
export const OBD_CHANNELS: readonly ObdChannel[] = ['rpm', 'throttlePct', 'speedObdKmh', 'coolantC', 'intakeC'];

/** Mode 01 parameter ids, in hexadecimal. `rawValue` is the data bytes as a big-endian integer. */
export const CHANNEL_PIDS: Record<ObdChannel, { pid: string; decodeValue: (rawValue: number) => number }> = {
  rpm: { pid: '0C', decodeValue: (rawValue) => rawValue / 4 },
  throttlePct: { pid: '11', decodeValue: (rawValue) => (rawValue * 100) / 255 },
  speedObdKmh: { pid: '0D', decodeValue: (rawValue) => rawValue },
  coolantC: { pid: '05', decodeValue: (rawValue) => rawValue - 40 },
  intakeC: { pid: '0F', decodeValue: (rawValue) => rawValue - 40 },
};

/** Its data is a bitmask of PIDs 01 to 20, most significant bit first. */
export const SUPPORT_PID = '00';

export function getDataByteCount(pid: string): number {
  if (pid === SUPPORT_PID) return 4;
  return pid === CHANNEL_PIDS.rpm.pid ? 2 : 1;
}

export function listSupportedChannels(supportMask: number): ObdChannel[] {
  return OBD_CHANNELS.filter((channel) => (supportMask >>> (32 - parseInt(CHANNEL_PIDS[channel].pid, 16))) & 1);
}
