import type { SimulatedPeripheral } from './fakeBle';

const ENGINE_PIDS = ['00', '05', '0C', '0D', '0F', '11'];
const GEARBOX_PIDS = ['00', '0D'];

/** An adapter together with the vehicle bus behind it. */
export interface AdapterModel extends Pick<SimulatedPeripheral, 'id' | 'name' | 'rssiDbm' | 'profile'> {
  banner: string;
  /** The PIDs of each ECU, in the order in which the ECUs answer. */
  ecuPids: string[][];
  /** Data bytes, in hexadecimal, that replace the ride's values. */
  fixedData?: Record<string, string>;
  /** ATS0, ATAT, the response-count suffix and several PIDs per request. Without them, each gets `?`. */
  hasOptionalForms: boolean;
  resetMs: number;
  /** From a write to the reply of an AT command. */
  commandMs: number;
  /** From a write to the last ECU's response. */
  responseMs: number;
  /** How long the adapter then waits for more responses, unless the request gave their count. ATAT2 halves it. */
  trailingWaitMs: number;
  search: { durationMs: number; progressText: string; successText: string; failureText: string };
}

const CAN_SEARCH_TEXTS = { progressText: 'SEARCHING...\r', successText: '', failureText: 'UNABLE TO CONNECT' };

export const FIXED_ADAPTER: AdapterModel = {
  id: 'fixed-adapter',
  name: 'OBDII fixed reply',
  rssiDbm: -48,
  profile: { serviceUuid: '18f0', notifyCharUuid: '2af0', writeCharUuid: '2af1' },
  banner: 'ELM327 v2.1',
  ecuPids: [ENGINE_PIDS],
  fixedData: { '0C': '1AF8', '0D': '00', '05': '7B', '0F': '4B', '11': '2D' },
  hasOptionalForms: false,
  resetMs: 50,
  commandMs: 20,
  responseMs: 30,
  trailingWaitMs: 20,
  search: { durationMs: 50, ...CAN_SEARCH_TEXTS },
};

/** 17 plain requests a second, and 29 with the response count. */
export const FAST_ADAPTER: AdapterModel = {
  id: 'fast-adapter',
  name: 'OBDII fast CAN',
  rssiDbm: -57,
  profile: { serviceUuid: 'fff0', notifyCharUuid: 'fff1', writeCharUuid: 'fff2' },
  banner: 'ELM327 v1.4b',
  ecuPids: [GEARBOX_PIDS, ENGINE_PIDS],
  hasOptionalForms: true,
  resetMs: 500,
  commandMs: 30,
  responseMs: 35,
  trailingWaitMs: 25,
  search: { durationMs: 400, ...CAN_SEARCH_TEXTS },
};

/** 4 commands a second, whatever they are. */
export const CLONE_ADAPTER: AdapterModel = {
  id: 'clone-adapter',
  name: 'OBDII K-line clone',
  rssiDbm: -74,
  profile: { serviceUuid: 'ffe0', notifyCharUuid: 'ffe1', writeCharUuid: 'ffe1' },
  banner: 'ELM327 v1.5',
  ecuPids: [ENGINE_PIDS],
  hasOptionalForms: false,
  resetMs: 1000,
  commandMs: 250,
  responseMs: 50,
  trailingWaitMs: 200,
  search: { durationMs: 3000, progressText: 'BUS INIT: ...', successText: 'OK\r', failureText: 'ERROR' },
};
