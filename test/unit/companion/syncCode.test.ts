import fc from 'fast-check';
import { encode } from 'uqr';
import { expect, test } from 'vitest';

import { formatSyncCode, parseSyncCode } from '../../../src/core/recording/syncCode';
import { getSyncCodeText } from '../../../src/core/recording/syncFlasher';

test('any code round-trips and fits the smallest QR code', () => {
  const codes = fc.record({ startEpochMs: fc.integer({ min: 0, max: 9e12 }), elapsedMs: fc.nat(86_400_000) });
  fc.assert(
    fc.property(codes, (code) => {
      expect(parseSyncCode(formatSyncCode(code))).toEqual(code);
      expect(encode(formatSyncCode(code), { ecc: 'Q' }).version).toBe(1);
    }),
  );
});

test('other QR codes are not sync codes', () => {
  fc.assert(fc.property(fc.oneof(fc.string(), fc.constant('1'.repeat(26))), (text) => parseSyncCode(text) === null));
});

test('the code is hidden for the 1.5 s around a flash, and for at most a tick more on each side', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 30_000, max: 30_099 }),
      fc.integer({ min: -1000, max: 1000 }),
      (flashMs, sinceFlashMs) => {
        const flasherState =
          sinceFlashMs < 0
            ? { lastFlashMs: null, nextFlashMs: flashMs }
            : { lastFlashMs: flashMs, nextFlashMs: flashMs + 30_000 };
        const tickMs = Math.floor((flashMs + sinceFlashMs) / 100) * 100;
        const text = getSyncCodeText({ originMs: 0, startEpochMs: 1 }, flasherState, tickMs);
        return text === null ? Math.abs(sinceFlashMs) < 850 : Math.abs(sinceFlashMs) >= 750;
      },
    ),
  );
});
