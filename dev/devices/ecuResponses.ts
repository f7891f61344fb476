import { clampValue } from '../../src/core/runtime/clampValue';
import type { EngineState } from '../simulator/ridePlayer';
import type { AdapterModel } from './adapterModels';

const TEMPERATURE_OFFSET_C = 40;

function formatBytes(value: number, byteCount: number): string {
  const clampedValue = clampValue(Math.round(value), 0, 256 ** byteCount - 1);
  return clampedValue
    .toString(16)
    .toUpperCase()
    .padStart(2 * byteCount, '0');
}

function encodeData(pid: string, ecuPids: string[], { rpm, throttlePct, speedKmh }: EngineState): string {
  switch (pid) {
    case '05':
      return formatBytes(84 + rpm / 5000 + TEMPERATURE_OFFSET_C, 1);
    case '0C':
      return formatBytes(rpm * 4, 2);
    case '0D':
      return formatBytes(speedKmh, 1);
    case '0F':
      return formatBytes(36 - speedKmh / 40 + TEMPERATURE_OFFSET_C, 1);
    case '11':
      return formatBytes((throttlePct * 255) / 100, 1);
    default: {
      const bitValues = ecuPids.filter((other) => other !== '00').map((other) => 2 ** (32 - parseInt(other, 16)));
      const supportMask = bitValues.reduce((mask, bitValue) => mask + bitValue, 0);
      return formatBytes(supportMask, 4);
    }
  }
}

/** The mode 01 response, in hexadecimal, of each ECU that has one of `requestedPids`. */
export function listEcuResponses(model: AdapterModel, requestedPids: string[], engineState: EngineState): string[] {
  const responses: string[] = [];
  for (const ecuPids of model.ecuPids) {
    let payload = '';
    for (const pid of requestedPids) {
      if (ecuPids.includes(pid)) payload += pid + (model.fixedData?.[pid] ?? encodeData(pid, ecuPids, engineState));
    }
    if (payload !== '') responses.push(`41${payload}`);
  }
  return responses;
}
