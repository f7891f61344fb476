import { expect, test } from 'vitest';

import { runToCompletion } from '../../../src/core/runtime/computation';
import { concatenateBytes } from '../../../src/core/runtime/concatenateBytes';
import { createByteReader } from '../../../src/core/runtime/fileStore';
import { encodeColumnFile, readColumnFile } from '../../../src/core/sessions/columnFile';

const VALUE = {
  key: 'odd length',
  rows: Int32Array.of(1, 2, 3),
  log: { timeMs: Float64Array.of(0, 100, NaN, 300).subarray(1), empty: new Float64Array(0) },
};
const encodeFile = (value) => concatenateBytes(...encodeColumnFile(value));
const readFile = (bytes) => readColumnFile(createByteReader(bytes), bytes.length);

test('columns are read back from unaligned offsets', () => {
  expect(runToCompletion(readFile(encodeFile(VALUE)))).toEqual(VALUE);
});

test('a truncated or extended file is rejected', () => {
  const bytes = encodeFile(VALUE);
  expect(() => runToCompletion(readFile(bytes.subarray(0, -1)))).toThrow('A part has 23 of 24 bytes');
  expect(() => runToCompletion(readFile(concatenateBytes(bytes, new Uint8Array(2))))).toThrow('2 bytes follow');
});

test('each long column is read in a step of its own', () => {
  const columns = Array.from({ length: 3 }, () => new Float64Array(300_000));
  expect([...readFile(encodeFile(columns))]).toHaveLength(3);
});
