import { FormatError } from '../formatError';
import { assertLineCount } from '../limits';
import { parseRegularRows } from '../regularRows';
import { createLineChunker, DAMAGED_LINE } from '../textChunker';
import { findHeader, type CsvColumn, type SelectColumns } from './csvHeader';
import { createRowCollector, finishRows, pushRows, type CsvTable, type RowCollector } from './rowCollector';

/** The header must be within this many bytes of the start. */
const HEAD_LENGTH = 128 * 1024;
/** Text after an open quote is parsed again with each chunk, up to this length. */
const MAX_PENDING_LENGTH = 1_000_000;
const MAX_OPEN_QUOTE_COUNT = 3;

interface CsvLayout<Column extends CsvColumn> {
  selectColumns: SelectColumns<Column>;
  /** The error for a file in which no row is a header. */
  noHeaderMessage: string;
}

interface CsvTableReader<Column extends CsvColumn> {
  /** A chunk can end at any byte. */
  pushChunk: (chunk: Uint8Array) => void;
  finishTable: () => CsvTable<Column>;
}

/** The one CSV reader: it finds the header, the delimiter and the decimal mark, and keeps only the selected columns. */
export function createCsvTableReader<Column extends CsvColumn>(
  layout: CsvLayout<Column>,
  maxValueCount: number,
): CsvTableReader<Column> {
  const chunker = createLineChunker();
  /** Whole lines that are not parsed yet. They accumulate until the header is read. */
  let queuedTexts: string[] = [];
  let pendingText = '';
  let headByteCount = 0;
  let openQuoteCount = 0;
  let collector: RowCollector<Column> | undefined;

  function readHeader(): RowCollector<Column> {
    // RaceCapture's header cells, such as `"RPM"|"rpm"|0|9000|10`, are not valid CSV.
    queuedTexts = queuedTexts.map((text) => (text.includes('"|') ? text.replace(/"(\w[\w ]{0,50})"\|/g, '$1|') : text));
    const text = queuedTexts.join('');
    const headLength = text.length <= HEAD_LENGTH ? HEAD_LENGTH : text.lastIndexOf('\n', HEAD_LENGTH) + 1;
    const header = findHeader(text.slice(0, headLength), layout.selectColumns);
    if (header === null) throw new FormatError('unknownFormat', layout.noHeaderMessage);
    return createRowCollector(header, maxValueCount);
  }

  /** Collects the pending rows up to the last line end, and returns the cells after it. */
  function collectRows(rowCollector: RowCollector<Column>, isFinal: boolean): string[] {
    const { delimiter, parseRows } = rowCollector.header;
    const regular = parseRegularRows(pendingText, delimiter);
    pushRows(rowCollector, regular.rows);
    pendingText = regular.remainder;
    const { rows, isQuoteOpen } = parseRows(pendingText);
    // A quoted cell can hold line ends, so later lines can still close it.
    if (isQuoteOpen && !isFinal && pendingText.length <= MAX_PENDING_LENGTH) return [];
    pendingText = '';
    const lastRow = rows.pop() ?? [];
    pushRows(rowCollector, rows);
    assertLineCount(rowCollector.rowCount);
    if (!isQuoteOpen) return lastRow;
    // The open cell holds the rest of the text. Its lines after the first are whole rows.
    const openCell = lastRow[lastRow.length - 1];
    if (!openCell.includes('\n')) return [DAMAGED_LINE];
    if (++openQuoteCount > MAX_OPEN_QUOTE_COUNT) {
      throw new FormatError(
        'invalidContent',
        `row ${rowCollector.rowCount + 1} has a quotation mark that is never closed`,
      );
    }
    pendingText = DAMAGED_LINE + openCell.slice(openCell.indexOf('\n'));
    return collectRows(rowCollector, isFinal);
  }

  return {
    pushChunk(chunk) {
      queuedTexts.push(chunker.decodeChunk(chunk));
      if (collector !== undefined) {
        // Two texts per chunk empty the queue without one long step.
        pendingText += queuedTexts.splice(0, 2).join('');
        collectRows(collector, false);
      } else if ((headByteCount += chunk.length) > HEAD_LENGTH) collector = readHeader();
    },
    finishTable() {
      queuedTexts.push(chunker.decodeRemainder());
      collector ??= readHeader();
      pendingText += queuedTexts.join('');
      return finishRows(collector, collectRows(collector, true));
    },
  };
}
