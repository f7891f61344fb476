import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { parseRegularRows } from '../../../src/core/formats/regularRows';

const lineEndArbitrary = fc.constantFrom('\n', '\r\n');

test('splits every line of a table with one cell count', () => {
  const rowArbitrary = fc.array(fc.constantFrom('', '1', '-2.5', 'a b'), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1 }), lineEndArbitrary, fc.boolean(), (rows, newline, quotes) => {
      expect(parseRegularRows(Papa.unparse(rows, { newline, quotes }) + newline, ',')).toEqual({ rows, remainder: '' });
    }),
  );
});

test('returns only rows that equal those of Papa Parse, and leaves every other line in the remainder', () => {
  const cellArbitrary = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom('', '1', '23', '4.5') },
    fc.constantFrom('"6"', '""', '"7,8"', '"9\n0"', '"a""b"', '"1" ', '"12"34', '"', 'c"'),
  );
  const lineArbitrary = fc.tuple(fc.array(cellArbitrary, { maxLength: 3 }), lineEndArbitrary);
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 5 }), fc.constantFrom('', '', '1,2'), (lines, truncatedLine) => {
      const text = lines.map(([cells, lineEnd]) => cells.join() + lineEnd).join('') + truncatedLine;
      const { rows, remainder } = parseRegularRows(text, ',');
      const expectedRows = Papa.parse(text.replaceAll('\r', ''), { delimiter: ',', newline: '\n' }).data;
      expect(rows).toEqual(expectedRows.slice(0, rows.length));
      expect(remainder).toBe(text.split('\n').slice(rows.length).join('\n'));
    }),
    { numRuns: 2000 },
  );
});
