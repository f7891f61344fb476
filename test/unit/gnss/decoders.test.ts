import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { encodeRaceBoxFrame, formatNmeaFix, formatNmeaSentence } from '../../../dev/devices/fixEncoders';
import { encodeLatin1 } from '../../../src/core/bluetooth/latin1';
import { createNmeaDecoder } from '../../../src/core/gnss/nmeaDecoder';
import { computeRaceBoxChecksum, createRaceBoxDecoder } from '../../../src/core/gnss/raceBoxDecoder';
import { chunkSizesArbitrary, splitBytes } from '../../support/splitBytes';

/** They cross midnight at the end of a year, south of the equator and west of Greenwich. */
const FIXES = Array.from({ length: 6 }, (_, index) => ({
  epochMs: Date.UTC(2026, 11, 31, 23, 59, 59, 700) + index * 100,
  latitudeDeg: -34.69 + index * 1e-4,
  longitudeDeg: -58.46,
  altitudeM: index - 2,
  speedKmh: 180,
  headingDeg: 359.5,
  accuracyM: 2,
}));

const matchFix = (fix) =>
  Object.fromEntries(
    Object.entries(fix).map(([key, value]) => [
      key,
      value === null ? null : expect.closeTo(value, key === 'speedKmh' ? 2 : 6),
    ]),
  );

function decodeChunks(createDecoder, chunks) {
  const fixes = [];
  const decoder = createDecoder((fix) => fixes.push(fix));
  chunks.forEach(decoder.pushBytes);
  decoder.flush?.();
  return fixes;
}

describe.each([
  ['RaceBox', createRaceBoxDecoder, encodeRaceBoxFrame],
  ['NMEA', createNmeaDecoder, (fix) => encodeLatin1(formatNmeaFix(fix).join(''))],
])('%s', (_, createDecoder, encodeFix) => {
  const stream = Buffer.concat(FIXES.map(encodeFix));

  test('any split of a stream gives the same fixes', () => {
    fc.assert(
      fc.property(chunkSizesArbitrary, (chunkSizes) => {
        expect(decodeChunks(createDecoder, splitBytes(stream, chunkSizes))).toEqual(FIXES.map(matchFix));
      }),
    );
  });

  test('random bytes and truncated messages give no fix, and corrupt no later one', () => {
    const truncatedArbitrary = fc.integer({ min: 1, max: 60 }).map((length) => stream.subarray(0, length));
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.uint8Array({ maxLength: 300, size: 'max' }), truncatedArbitrary)), (chunks) => {
        expect(decodeChunks(createDecoder, [...chunks, stream])).toEqual(FIXES.map(matchFix));
      }),
    );
  });

  test('a message that never ends retains no memory', () => {
    const decoder = createDecoder(() => {});
    const filler = new Uint8Array(8_000_000).fill(0x31);
    const initialHeapBytes = process.memoryUsage().heapUsed;
    [stream.subarray(0, 10), filler].forEach(decoder.pushBytes);
    expect(process.memoryUsage().heapUsed - initialHeapBytes).toBeLessThan(filler.length / 2);
  });
});

test.each([
  ['a 2D fix', 20, 2],
  ['a fix outside the accuracy mask', 21, 0],
  ['invalid coordinates', 66, 1],
  ['an unknown time', 11, 1],
])('a RaceBox frame with %s confirms the device but gives no fix', (_, payloadOffset, value) => {
  const frame = Buffer.from(encodeRaceBoxFrame(FIXES[0]));
  frame[6 + payloadOffset] = value;
  frame.writeUInt16LE(computeRaceBoxChecksum(frame), 86);
  const decoder = createRaceBoxDecoder(() => expect.unreachable());
  decoder.pushBytes(frame);
  expect(decoder.getFrameCount()).toBe(1);
});

test.each([88, 40])(
  'RaceBox notifications of one frame length decode alike after a first one of %i bytes',
  (byteCount) => {
    const stream = Buffer.concat(FIXES.map(encodeRaceBoxFrame));
    const chunks = [stream.subarray(0, byteCount), ...splitBytes(stream.subarray(byteCount), [88])];
    expect(decodeChunks(createRaceBoxDecoder, chunks)).toEqual(FIXES.map(matchFix));
  },
);

describe('NMEA sentences', () => {
  const sentencePairs = FIXES.map(formatNmeaFix);
  const decodeSentences = (sentences) => decodeChunks(createNmeaDecoder, sentences.map(encodeLatin1));

  test('GGA may precede RMC, between other sentences and without line ends', () => {
    const other = formatNmeaSentence('GNVTG,,T,,M,0.120,N,0.222,K,A');
    const sentences = sentencePairs.flatMap(([rmc, gga]) => [gga.trim(), other, rmc.trim()]);
    expect(decodeSentences(sentences)).toEqual(FIXES.map(matchFix));
  });

  test('GGA alone continues the last date across midnight', () => {
    const fixes = decodeSentences([sentencePairs[0][0], ...sentencePairs.map(([, gga]) => gga)]);
    expect(fixes.slice(1)).toEqual(FIXES.slice(1).map((fix) => matchFix({ ...fix, speedKmh: null, headingDeg: null })));
  });

  test('RMC alone is delivered without waiting for the next sentence', () => {
    const fixes = [];
    createNmeaDecoder((fix) => fixes.push(fix)).pushBytes(encodeLatin1(sentencePairs.map(([rmc]) => rmc).join('')));
    expect(fixes).toEqual(FIXES.map((fix) => matchFix({ ...fix, altitudeM: null, accuracyM: null })));
  });

  test('no fix, a void fix, a wrong checksum and a missing checksum give no position', () => {
    const [rmc] = sentencePairs[0];
    const sentences = [
      '$GPRMC,,V,,,,,,,,,,N*53\r\n',
      formatNmeaSentence('GPRMC,120000.00,V,4807.038,N,01131.000,E,0.0,0.0,140626,,,N'),
      formatNmeaSentence('GPRMC,120001.00,A'),
      rmc.replace('3441', '3442'),
      rmc.slice(0, rmc.indexOf('*') + 1),
    ];
    expect(decodeSentences([...sentences, ...sentencePairs[1].toReversed()])).toEqual([matchFix(FIXES[1])]);
  });
});
