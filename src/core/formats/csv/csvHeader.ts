import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];
/** AiM's Race Studio 2 has the most: the names again, units, channel numbers and a blank row. */
const MAX_ANNOTATION_ROW_COUNT = 5;
const SAMPLE_ROW_COUNT = 300;

export interface CsvColumn {
  cellIndex: number;
  quantity?: string;
  /** Set for a column of times: the milliseconds in its unit. */
  msPerUnit?: number;
}

/** Returns the columns to read, with the one that every data row has first. Null when `labels` is not a header. */
export type SelectColumns<Column extends CsvColumn> = (labels: string[]) => Column[] | null;

export interface CsvHeader<Column extends CsvColumn> {
  delimiter: string;
  parseRows: ParseRows;
  names: string[];
  columns: Column[];
  /** The rows before this index are metadata. */
  rowIndex: number;
  firstDataRowIndex: number;
  /** The first cells of each of `columns`. */
  sampleColumns: string[][];
}

export type ParseRows = (text: string) => { rows: string[][]; isQuoteOpen: boolean };

/** `Papa.parse` builds a parser per call, whose closures retain each chunk's rows until a major collection. */
function createRowParser(delimiter: string): ParseRows {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  return (text) => {
    const { data, errors } = parser.parse(text, 0, false) as Papa.ParseResult<string[]>;
    return { rows: data, isQuoteOpen: errors.some(({ code }) => code === 'MissingQuotes') };
  };
}

const ROW_PARSERS = DELIMITERS.map((delimiter) => ({ delimiter, parseRows: createRowParser(delimiter) }));

/** A spreadsheet's error value, such as "#DIV/0!", is not a comment. */
export function isComment(row: readonly string[]): boolean {
  return row[0][0] === '#' && !/^#([A-Z/0]+[!?]|N\/A)$/.test(row[0]);
}

/** The rows between the names and the data, which give units and sources. */
function listAnnotationRows(rows: string[][], timeCellIndex: number): string[][] {
  const isData = (row: string[]): boolean =>
    /\d/.test(row[timeCellIndex] ?? '') || row.some((cell) => /\d[.,]\d/.test(cell));
  const endIndex = rows.findIndex((row) => isComment(row) || isData(row));
  return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

/** Appends each annotation in parentheses: "speed (m/s) (100: gps)". */
function annotateNames(names: string[], annotationRows: string[][]): string[] {
  return names.map((name, cellIndex) => {
    const annotations = annotationRows.map((row) => row[cellIndex] ?? '').filter((cell) => cell !== name);
    return name + annotations.map((cell) => ` (${cell.trim()})`).join('');
  });
}

function startsWithLetter(cell: string): boolean {
  return /^\W{0,4}[a-z]/i.test(cell);
}

/** A line that starts with a digit is no header, so only the samples after the last other line are needed. */
function trimDataLines(headText: string): string {
  const lines = headText.split('\n');
  const lastCandidateIndex = lines.findLastIndex((line) => /^(?!"?\d)./.test(line));
  return lines.slice(0, lastCandidateIndex + 1 + MAX_ANNOTATION_ROW_COUNT + SAMPLE_ROW_COUNT).join('\n');
}

/**
 * Finds the delimiter with which a row of `headText`, the file's first lines, is a header. A summary table can precede
 * the samples, so the row with the most columns is chosen.
 */
export function findHeader<Column extends CsvColumn>(
  headText: string,
  selectColumns: SelectColumns<Column>,
): CsvHeader<Column> | null {
  const text = trimDataLines(headText);
  for (const { delimiter, parseRows } of ROW_PARSERS) {
    const { rows } = parseRows(text);
    let header: CsvHeader<Column> | null = null;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const names = rows[rowIndex];
      const namedColumns = !/^\d/.test(names[0]) && names.some(startsWithLetter) ? selectColumns(names) : null;
      if (namedColumns === null || namedColumns.length <= (header?.columns.length ?? 0)) continue;
      const annotationRows = listAnnotationRows(
        rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ANNOTATION_ROW_COUNT),
        namedColumns[0].cellIndex,
      );
      const columns = selectColumns(annotateNames(names, annotationRows)) ?? namedColumns;
      const firstDataRowIndex = rowIndex + 1 + annotationRows.length;
      const dataRows = rows
        .slice(firstDataRowIndex, firstDataRowIndex + SAMPLE_ROW_COUNT)
        .filter((row) => !isComment(row));
      const sampleColumns = columns.map(({ cellIndex }) => dataRows.map((row) => row[cellIndex] ?? ''));
      if (columns.length > (header?.columns.length ?? 0))
        header = { delimiter, parseRows, names, columns, rowIndex, firstDataRowIndex, sampleColumns };
    }
    if (header !== null) return header;
  }
  return null;
}
