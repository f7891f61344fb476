import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createHeadlessClock } from '../../../dev/node/headlessSimulator';
import { encodeLatin1 } from '../../../src/core/bluetooth/latin1';
import { createCommandChannel } from '../../../src/core/obd/commandChannel';
import { parseReply } from '../../../src/core/obd/replyParser';
import { getCompleteValues } from '../../../src/core/obd/requestForms';
import { chunkSizesArbitrary, splitBytes } from '../../support/splitBytes';

const ALL_CHANNELS = ['rpm', 'throttlePct', 'speedObdKmh', 'coolantC', 'intakeC'];

function exchangeCommand(command, chunks) {
  const clock = createHeadlessClock();
  const channel = createCommandChannel({ clock, writeBytes() {} });
  const replies = [];
  channel.sendCommand(command, (reply) => replies.push(reply));
  chunks.forEach(channel.pushBytes);
  clock.advanceBy(60_000);
  return { channel, replies };
}

const CASES = [
  ['ATZ', 'ATZ\r\xfc\0\r\rELM327 v1.5\r\r>', { identity: 'ELM327 v1.5' }],
  ['ATE0', 'NO DATA\r\r>ATE0\r\nOK\r\n\r\n>', { kind: 'acknowledgement' }],
  ['ATE0', '410C2EE0\r\r>', { error: 'unexpectedReply' }],
  ['0100', 'BUS INIT: OK\r86 F1 11 41 00 BE 3E B8 11 8E \r\r>', { supportedChannels: ALL_CHANNELS }],
  ['0100', 'SEARCHING...\r410000080000\r410000100000\r\r>', { supportedChannels: ['rpm', 'speedObdKmh'] }],
  ['010C', '41 0c 2e e0\r\n41 0C 2E 00\r\n\r\n>', { values: { rpm: 3000 }, responseCount: 2 }],
  ['010C1', '010C1\r41 0C 2E E1 00 00 00 \r>', { values: { rpm: 3000.25 } }],
  ['010C', '7F 01 12\r7F 01 78\r41 0C 2E E0\r>', { values: { rpm: 3000 }, responseCount: 2 }],
  ['010C0D', '410D20\r410C2EE00D21\r\r>', { values: { rpm: 3000, speedObdKmh: 32 } }],
  ['010C11', '41110C0C1111\r\r>', { values: { rpm: 1092.25, throttlePct: 1200 / 255 } }],
  ['010D', '410C1AF8\r>7E803410D40\r>', { values: { speedObdKmh: 64 } }],
  ['0105', '41 05 00\r>', { values: { coolantC: -40 } }],
  ['010C', '41 0C 2E\r>', { error: 'malformedReply' }],
  ['010C', '41 0C 2E E\xb0\r>', { error: 'malformedReply' }],
  ['010C', '410C2E2E10\r>', { error: 'malformedReply' }],
  ['010C11', '00A\r1:0C17B8000000\r>', { error: 'malformedReply' }],
  ['010C', '41 0C 2E E0 <RX ERROR\r>', { error: 'dataError' }],
  ['010C', '010C\rCAN ERROR\r\r>', { error: 'busError' }],
  ['010C', '41 0C 2E E0\r\rELM327 v1.5\r\r>', { error: 'adapterReset' }],
  ['010C', 'SEARCHING...\r', { error: 'timeout' }],
] as const;

test.each(CASES)('%s answered by %j decodes alike for any split', (command, text, expectedReply) => {
  fc.assert(
    fc.property(chunkSizesArbitrary, (chunkSizes) => {
      expect(exchangeCommand(command, splitBytes(encodeLatin1(text), chunkSizes)).replies).toMatchObject([
        expectedReply,
      ]);
    }),
    { numRuns: 25 },
  );
});

test('a reply that loses any run of bytes gives the right value or none', () => {
  for (const text of ['010C11\r41 0C 2E E1 11 33 \r\r', '410C2EE11133\r\r']) {
    for (let start = 0; start < text.length; start++) {
      for (let end = start + 1; end <= text.length; end++) {
        const [reply] = exchangeCommand('010C11', [encodeLatin1(`${text.slice(0, start)}${text.slice(end)}>`)]).replies;
        const { rpm = 3000.25, throttlePct = 20 } =
          getCompleteValues({ channels: ['rpm', 'throttlePct'] }, reply) ?? {};
        expect({ start, end, rpm, throttlePct }).toEqual({ start, end, rpm: 3000.25, throttlePct: 20 });
      }
    }
  }
});

test('random bytes complete a command exactly once, and the next command works', () => {
  const protocolBytes = fc.string({ unit: fc.constantFrom(...'0147CF8 >\r?'), maxLength: 60 }).map(encodeLatin1);
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.uint8Array({ maxLength: 200, size: 'max' }), protocolBytes)), (chunks) => {
      const { channel, replies } = exchangeCommand('010C', [...chunks, encodeLatin1('>')]);
      channel.sendCommand('010D', (reply) => replies.push(reply));
      channel.pushBytes(encodeLatin1('410D40\r>'));
      expect(replies).toMatchObject([{}, { values: { speedObdKmh: 64 } }]);
    }),
  );
});

test('text beyond the buffer limit is dropped, and gives no value', () => {
  const { replies } = exchangeCommand('010C', [encodeLatin1(`${'410C1AF8\r'.repeat(100_000)}>`)]);
  expect(replies).toEqual([{ kind: 'error', error: 'malformedReply' }]);
});

test('a second command is refused while one is outstanding', () => {
  const { channel } = exchangeCommand('010C', []);
  channel.sendCommand('010C', () => {});
  expect(() => channel.sendCommand('010D', () => {})).toThrow('while 010C is outstanding');
});

test('the fast path and the general parser agree on a compact reply', () => {
  const commandArbitrary = fc.constantFrom('010C', '010C1', '010C11', '010C112', '0105', '0100', 'ATZ');
  const textArbitrary = fc.stringMatching(/^41(0C[0-9A-F]{4}(11[0-9A-F]{1,3})?|05[0-9A-F]{1,3}|00[0-9A-F]{8})?\r\r$/);
  fc.assert(
    fc.property(commandArbitrary, textArbitrary, (command, text) => {
      expect(parseReply(command, text)).toEqual(parseReply(command, ` ${text}`));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['010C', 1500, '410C2EE0\r\r>'],
  ['0100', 2500, '410000180000\r\r>'],
])('after %s is answered in %i ms, the next command times out at its own deadline', (command, delayMs, text) => {
  const clock = createHeadlessClock();
  const channel = createCommandChannel({ clock, writeBytes() {} });
  const replies = [];
  channel.sendCommand(command, () => channel.sendCommand('010C', (reply) => replies.push(reply)));
  clock.advanceBy(delayMs);
  channel.pushBytes(encodeLatin1(text));
  clock.advanceBy(1999);
  expect(replies).toEqual([]);
  clock.advanceBy(1);
  expect(replies).toEqual([{ kind: 'error', error: 'timeout' }]);
});
