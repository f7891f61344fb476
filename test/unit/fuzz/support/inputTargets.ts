import assert from 'node:assert';

import { Command, InvalidArgumentError } from 'commander';

import { addLapsCommand } from '../../../../companion/commands/laps';
import { addVideoCommands } from '../../../../companion/commands/video';
import { encodeRaceBoxFrame, formatNmeaFix, formatNmeaSentence } from '../../../../dev/devices/fixEncoders';
import { obdExtension } from '../../../../dev/devices/obdExtension';
import { leanExtension } from '../../../../dev/lean/leanExtension';
import { resolveDestination, streamFieldsSchema } from '../../../../src/core/broadcast/streamFields';
import { createFixFeed } from '../../../../src/core/gnss/fixFeed';
import { createNmeaDecoder } from '../../../../src/core/gnss/nmeaDecoder';
import {
  computeRaceBoxChecksum,
  createRaceBoxDecoder,
  RACEBOX_FRAME_BYTES,
} from '../../../../src/core/gnss/raceBoxDecoder';
import { createCommandChannel } from '../../../../src/core/obd/commandChannel';
import { formatSyncCode, parseSyncCode } from '../../../../src/core/recording/syncCode';
import { checkTelemetryFile } from './fileTargets';
import { assertClearError, assertIncreasing, assertPlausible } from './invariants';

const EPOCH_MS = Date.UTC(2026, 5, 14, 12);
const CLOCK = { getMonotonicMs: () => 0, getEpochMs: () => EPOCH_MS + 200, setTimer: () => () => {} };
const MEASUREMENT = {
  latitudeDeg: 47.2,
  longitudeDeg: 2.4,
  altitudeM: 180,
  speedKmh: 140,
  headingDeg: 9,
  accuracyM: 1,
};
const FIXES = [0, 40, 80].map((offsetMs) => ({ ...MEASUREMENT, epochMs: EPOCH_MS + offsetMs }));

function checkReceiverBytes(createDecoder, bytes) {
  const fixes = [];
  const sampler = { setFix: (fix) => fixes.push(fix), displayStore: { subscribe: () => {} } };
  const { pushRawFix } = createFixFeed({ clock: CLOCK, sampler });
  createDecoder((fix) => pushRawFix('external', fix)).pushBytes(bytes);
  fixes.forEach(assertPlausible);
  assert(!fixes.flatMap(Object.values).includes(NaN));
  const timesMs = fixes.map(({ timeMs }) => timeMs);
  assertIncreasing('timesMs', timesMs, [-Infinity, 1000]);
}

/** Checksums are recomputed, so that the damage reaches the fields. */
function checkRaceBoxStream(text) {
  const bytes = Buffer.from(text, 'latin1');
  for (let offset = 0; offset + RACEBOX_FRAME_BYTES <= bytes.length; offset += RACEBOX_FRAME_BYTES) {
    bytes.writeUInt16LE(computeRaceBoxChecksum(bytes.subarray(offset)), offset + RACEBOX_FRAME_BYTES - 2);
  }
  checkReceiverBytes(createRaceBoxDecoder, bytes);
}

function checkNmeaStream(text) {
  const sentences = text.replace(/\$([^$*]*)\*../g, (_, body) => formatNmeaSentence(body));
  checkReceiverBytes(createNmeaDecoder, Buffer.from(sentences, 'latin1'));
  return checkTelemetryFile(Buffer.from(sentences, 'latin1'));
}

function checkAdapterReply(text) {
  for (const command of ['ATZ', 'ATE0', '0100', '010C', '010C11', '01051']) {
    const { sendCommand, pushBytes } = createCommandChannel({ clock: CLOCK, writeBytes: () => {} });
    sendCommand(command, ({ values = {} }) => {
      assert(Object.values(values).every(Number.isFinite));
      assertPlausible(values);
    });
    pushBytes(Buffer.from(`${text}\r\r>`, 'latin1'));
  }
}

function checkStreamFields(text) {
  const [ingestUrl, streamKey = '', watchLink = ''] = text.split('|');
  const { data, error } = streamFieldsSchema.safeParse({ ingestUrl, streamKey, watchLink });
  if (data === undefined) return error.issues.forEach((issue) => assertClearError(issue, Object));
  const destination = resolveDestination(data);
  assert.match(`${destination.ingestUrl} ${destination.streamKey}`, /^rtmps?:\/\/[^/\s]+\/\S+ \S+$/);
}

function checkSyncCode(text) {
  const code = parseSyncCode(text);
  if (code !== null) assert.equal(formatSyncCode(code), text);
}

function listOptionParsers() {
  const program = new Command();
  for (const addCommand of [addLapsCommand, addVideoCommands]) addCommand(program);
  const companionOptions = program.commands.flatMap(({ options }) => options);
  const options = [...companionOptions, ...leanExtension.commandOptions, ...obdExtension.commandOptions];
  return options.flatMap(({ parseArg }) => parseArg ?? []);
}

function checkOptionValue(text) {
  for (const parseOption of listOptionParsers()) {
    try {
      // JSON has null in place of a number that is not finite.
      assert.doesNotMatch(JSON.stringify(parseOption(text)), /null/);
    } catch (error) {
      assertClearError(error, InvalidArgumentError);
    }
  }
}

export const INPUT_TARGETS = {
  'RaceBox stream': {
    samples: [Buffer.concat(FIXES.map(encodeRaceBoxFrame)).toString('latin1')],
    checkInput: checkRaceBoxStream,
  },
  'NMEA stream': { samples: [FIXES.flatMap(formatNmeaFix).join('')], checkInput: checkNmeaStream },
  'ELM327 reply': {
    samples: [
      'ATZ\r\rELM327 v1.5',
      'ATE0\rOK',
      'SEARCHING...\r41 00 BE 3E B8 11\r41 00 80 10 80 00',
      'BUS INIT: ...OK\r48 6B 10 41 0C 1A F8 22',
      '7F0178\r7E806410C1AF81180',
      '41055A0000',
    ],
    checkInput: checkAdapterReply,
  },
  'stream destination': {
    samples: ['rtmps://ingest.example:443/live2|ab12-cd34|video.example/ride', ' RTMP://[::1]:1935//app/a/key?b=1/2 '],
    checkInput: checkStreamFields,
  },
  'sync code': { samples: [formatSyncCode({ startEpochMs: EPOCH_MS, elapsedMs: 61_200 })], checkInput: checkSyncCode },
  'option value': {
    samples: ['47.2,-2.4,90,12', '-0.1,0,1', '25', '1500.5', 'best', 'speed,lean', 'mph', 'tcp://127.0.0.1:35000'],
    checkInput: checkOptionValue,
  },
};
