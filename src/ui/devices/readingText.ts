import type { ObdChannel } from '../../core/obd/pids';
import { ABSENT_TEXT, formatDistance } from '../../core/telemetry/formatting';
import {
  convertSpeed,
  convertTemperature,
  SPEED_UNIT_LABELS,
  TEMP_UNIT_LABELS,
  type SpeedUnit,
  type UnitSettings,
} from '../../core/telemetry/units';

export const OBD_CHANNEL_LABELS: Record<ObdChannel, string> = {
  rpm: 'RPM',
  throttlePct: 'Throttle',
  speedObdKmh: 'Speed',
  coolantC: 'Coolant',
  intakeC: 'Intake air',
};

export function getChannelUnitLabel(channel: ObdChannel, { speedUnit, tempUnit }: UnitSettings): string {
  if (channel === 'rpm') return 'rpm';
  if (channel === 'throttlePct') return '%';
  return channel === 'speedObdKmh' ? SPEED_UNIT_LABELS[speedUnit] : TEMP_UNIT_LABELS[tempUnit];
}

function convertChannelValue(channel: ObdChannel, value: number, { speedUnit, tempUnit }: UnitSettings): number {
  if (channel === 'coolantC' || channel === 'intakeC') return convertTemperature(value, tempUnit);
  return channel === 'speedObdKmh' ? convertSpeed(value, speedUnit) : value;
}

/** A whole number in the rider's units, without the unit. */
export function formatChannelValue(channel: ObdChannel, value: number | null, units: UnitSettings): string {
  return value === null ? ABSENT_TEXT : String(Math.round(convertChannelValue(channel, value, units)));
}

/** Only a slow rate gets decimals, so that the text does not flicker. */
export function formatRate(rateHz: number | null): string | null {
  if (rateHz === null) return null;
  return `${rateHz < 0.9 ? Number(rateHz.toFixed(2)) : Math.round(rateHz)} Hz`;
}

/** A 1 Hz receiver that has missed a fix still reads 1 Hz. */
export function formatFixRate(rateHz: number | null): string | null {
  return formatRate(rateHz && (Math.round(rateHz) || rateHz));
}

export function formatAccuracy(accuracyM: number | null, speedUnit: SpeedUnit): string | null {
  if (accuracyM === null) return null;
  const needsDecimal = speedUnit === 'kmh' && accuracyM < 0.95;
  return `±${needsDecimal ? `${accuracyM.toFixed(1)} m` : formatDistance(accuracyM, speedUnit)}`;
}
