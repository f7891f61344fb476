import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseGpmfPackets } from '../../../companion/video/gpmf';
import { createChannelInterpolator } from '../../../src/core/telemetry/logInterpolation';
import { encodeGpmfPackets } from '../../support/gpmfPackets';

const START_EPOCH_MS = Date.UTC(2026, 5, 14, 12);
const getFix = (videoMs) =>
  videoMs < 1000 ? null : { latitudeDeg: 47 + videoMs / 4e6, longitudeDeg: 2, speedKmh: 100 + videoMs / 1000 };
const parsePackets = (packets) =>
  parseGpmfPackets(packets.map((data, index) => ({ data, startMs: 1000 * index, durationMs: 1000 })));

describe.each(['GPS5', 'GPS9'])('%s', (streamKey) => {
  const packets = encodeGpmfPackets({ durationS: 6, startEpochMs: START_EPOCH_MS, getFix, streamKey });

  test('the log starts with the footage, and has no position before the first fix', async () => {
    const { log } = await parsePackets(packets);
    expect([log.startEpochMs, log.fixes.timeMs[0], log.fixes.timeMs.length]).toEqual([START_EPOCH_MS, 1000, 50]);
    expect(await parsePackets(packets.slice(0, 1))).toBeNull();
  });

  test('a packet that is overwritten from any byte moves no other packet in time', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(packets[2].length), fc.nat(255), async (byteOffset, value) => {
        const { log } = await parsePackets(packets.with(2, Buffer.from(packets[2]).fill(value, byteOffset)));
        expect(log.startEpochMs).toBe(START_EPOCH_MS);
        expect(createChannelInterpolator(log, 'speedKmh')(4500)).toBeCloseTo(104.5, 1);
      }),
      { numRuns: 20, examples: [[0, 0]] },
    );
  });
});
