import { FormatError } from '../formatError';
import { createLineChunker } from '../textChunker';
import { findHeader, parseRows, type CsvColumn, type SelectColumns } from './csvHeader';
import { createRowCollector, type CsvTable, type RowCollector } from './rowCollector';

/** The header must be within this many characters of the start. */
const HEAD_LENGTH = 128 * 1024;
/** Text after an open quote is parsed again with each chunk, up to this length. */
const MAX_PENDING_LENGTH = 1_000_000;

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
export function createCsvTableReader<Column extends CsvColumn>(layout: CsvLayout<Column>): CsvTableReader<Column> {
  const chunker = createLineChunker();
  let pendingText = '';
  let collector: RowCollector<Column> | undefined;

  function readHeader(): RowCollector<Column> {
    const headLength = pendingText.length <= HEAD_LENGTH ? HEAD_LENGTH : pendingText.lastIndexOf('\n', HEAD_LENGTH) + 1;
    const header = findHeader(pendingText.slice(0, headLength), layout.selectColumns);
    if (header === null) throw new FormatError('unknownFormat', layout.noHeaderMessage);
    return createRowCollector(header);
  }

  /** Collects the pending rows up to the last line end, and returns the cells after it. */
  function collectRows({ delimiter, pushRows, getRowCount }: RowCollector<Column>, isFinal: boolean): string[] {
    const { rows, isQuoteOpen } = parseRows(pendingText, delimiter);
    // A quoted cell can hold line ends, so later lines can still close it.
    if (isQuoteOpen && !isFinal && pendingText.length <= MAX_PENDING_LENGTH) return [];
    pendingText = '';
    const lastRow = rows.pop() ?? [];
    pushRows(rows);
    if (isQuoteOpen && lastRow.some((cell) => cell.includes('\n'))) {
      throw new FormatError('invalidContent', `row ${getRowCount() + 1} has a quotation mark that is never closed`);
    }
    return isQuoteOpen ? [] : lastRow;
  }

  return {
    pushChunk(chunk) {
      pendingText += chunker.decodeChunk(chunk);
      if (pendingText.length > HEAD_LENGTH) collectRows((collector ??= readHeader()), false);
    },
    finishTable() {
      pendingText += chunker.decodeRemainder();
      collector ??= readHeader();
      return collector.finishTable(collectRows(collector, true));
    },
  };
}
