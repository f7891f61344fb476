import { initParser, type Parser, type SchemaColumn } from 'udsv';

const TEXT_COLUMN: SchemaColumn = { name: '', type: 's', repl: { empty: '', null: undefined, NaN: undefined } };
/** uDSV allocates this many cells for a line of any length. */
const MAX_CELL_COUNT = 1000;

/** V8 discards a parser's optimized code with the parser. */
const parserByLayout = new Map<string, Parser>();

function getParser(delimiter: string, lineEnd: string, quote: string, cellCount: number): Parser {
  const layout = delimiter + lineEnd + quote + cellCount;
  const cachedParser = parserByLayout.get(layout);
  if (cachedParser !== undefined) return cachedParser;
  const cols = Array<SchemaColumn>(cellCount).fill(TEXT_COLUMN);
  const parser = initParser({ col: delimiter, row: lineEnd, encl: quote, esc: quote, trim: false, cols });
  parserByLayout.set(layout, parser);
  return parser;
}

/** The offset after the last of `cells`, if they start at `startOffset`. */
function findCellsEnd(cells: readonly string[], startOffset: number): number {
  let offset = startOffset + cells.length - 1;
  for (let index = 0; index < cells.length; index++) offset += cells[index].length;
  return offset;
}

/** Like `findCellsEnd`, for cells that can be quoted. −1 if a quotation mark in `text` is escaped or misplaced. */
function findQuotedCellsEnd(cells: readonly string[], startOffset: number, text: string, delimiter: string): number {
  let offset = startOffset;
  for (let index = 0; index < cells.length; index++) {
    if (index > 0 && text[offset++] !== delimiter) return -1;
    const { length } = cells[index];
    if (text[offset] !== '"') offset += length;
    else if (text.indexOf('"', offset + 1) === offset + length + 1) offset += length + 2;
    else return -1;
  }
  return offset;
}

/**
 * Splits the leading lines of `text` that have as many cells as its last line. uDSV is fast because it assumes one cell
 * count: it joins a shorter line with the next, leaves extra cells in the last one, and does not terminate on a short
 * last line.
 */
export function parseRegularRows(text: string, delimiter: string): { rows: string[][]; remainder: string } {
  const lineEnd = text.includes('\r') ? '\r\n' : '\n';
  const cellCount = text.slice(text.lastIndexOf('\n', text.length - 2) + 1).split(delimiter).length;
  if (!text.endsWith(lineEnd) || cellCount === 1 || cellCount > MAX_CELL_COUNT) return { rows: [], remainder: text };
  const hasQuotes = text.includes('"');
  const rows = getParser(delimiter, lineEnd, hasQuotes ? '"' : '', cellCount).stringArrs<string[]>(text);
  let offset = 0;
  let rowCount = 0;
  for (; rowCount < rows.length; rowCount++) {
    const cells = rows[rowCount];
    const endOffset = hasQuotes ? findQuotedCellsEnd(cells, offset, text, delimiter) : findCellsEnd(cells, offset);
    const nextOffset = text.indexOf('\n', offset) + 1;
    if (text[endOffset] !== lineEnd[0] || endOffset + lineEnd.length !== nextOffset) break;
    if (cells[cellCount - 1].includes(delimiter)) break;
    offset = nextOffset;
  }
  rows.length = rowCount;
  return { rows, remainder: text.slice(offset) };
}
