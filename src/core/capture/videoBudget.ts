import type { PowerStatus } from '../runtime/devicePorts';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';

const LOW_BATTERY_LEVEL = 0.15;
const EMPTY_BATTERY_LEVEL = 0.05;

export type PowerError = 'overheated' | 'batteryEmpty';

/** Limits on video, which apply before heat or an empty battery can end a recording. */
export interface VideoBudget {
  reducedBy: 'heat' | 'battery' | null;
  /** Of the stream's preset bitrate. */
  bitrateRatio: number;
  gaugeIntervalMs: number;
}

const FULL_BUDGET: VideoBudget = { reducedBy: null, bitrateRatio: 1, gaugeIntervalMs: SAMPLE_INTERVAL_MS };
const HEAT_BUDGET: VideoBudget = { reducedBy: 'heat', bitrateRatio: 0.5, gaugeIntervalMs: 500 };
const BATTERY_BUDGET: VideoBudget = { ...HEAT_BUDGET, reducedBy: 'battery' };

function isDischargedTo(level: number, { batteryLevel, isCharging }: PowerStatus): boolean {
  return !isCharging && batteryLevel !== null && batteryLevel <= level;
}

export function getVideoBudget(power: PowerStatus): VideoBudget {
  if (power.thermalState !== 'nominal') return HEAT_BUDGET;
  return isDischargedTo(LOW_BATTERY_LEVEL, power) ? BATTERY_BUDGET : FULL_BUDGET;
}

/** Returns why the camera must be off, or null. */
export function findPowerError(power: PowerStatus): PowerError | null {
  if (power.thermalState === 'critical') return 'overheated';
  return isDischargedTo(EMPTY_BATTERY_LEVEL, power) ? 'batteryEmpty' : null;
}
