import { formatFixed } from '../formats/numberText';
import { createLineChunker } from '../formats/textChunker';
import { ColumnBuilder } from '../telemetry/columnBuilder';
import { MAX_FIX_GAP_MS, type GnssFix } from '../telemetry/sample';
import { findFloorIndex, type FixColumns } from '../telemetry/telemetryLog';

export const FIX_LOG_HEADER =
  't_ms,latitude_deg,longitude_deg,speed_kmh,heading_deg,altitude_m,accuracy_m,source,is_used\n';

const LINE_FEED = 10;
/** The numeric columns, in order. */
const DECIMAL_COUNTS = {
  timeMs: 0,
  latitudeDeg: 7,
  longitudeDeg: 7,
  speedKmh: 3,
  headingDeg: 2,
  altitudeM: 2,
  accuracyM: 2,
};
const FIELDS = Object.keys(DECIMAL_COUNTS) as (keyof typeof DECIMAL_COUNTS)[];
/** A row that a kill or a power loss truncated or overwrote does not match. */
const USED_ROW_PATTERN = new RegExp(`^${'([-\\d.]+),'.repeat(3)}${'([-\\d.]*),'.repeat(4)}[a-z]+,1$`);

/** A block's position expires well within this time after its last fix, even a late one. */
const MAX_BLOCK_FIX_AGE_MS = 4 * MAX_FIX_GAP_MS;

function buildFixColumns(buildColumn: (field: keyof FixColumns, index: number) => Float64Array): FixColumns {
  const entries = FIELDS.map((field, index) => [field, buildColumn(field, index)]);
  return Object.fromEntries(entries) as FixColumns;
}

/** `isUsed` is false for a phone's fix that an external receiver's replaced. */
export function formatFixRow(fix: GnssFix, originMs: number, isUsed: boolean): string {
  let row = `${fix.timeMs - originMs},`;
  for (let index = 1; index < FIELDS.length; index++) {
    const value = fix[FIELDS[index]];
    row += value === null ? ',' : formatFixed(value, DECIMAL_COUNTS[FIELDS[index]]) + ',';
  }
  return `${row}${fix.source},${Number(isUsed)}\n`;
}

/** Splits a run of zero bytes into empty lines. Its last byte stays, so that the line after it is invalid. */
function splitZeroRuns(chunk: Uint8Array): Uint8Array {
  return chunk.map((byte, index) => (byte === 0 && chunk[index + 1] === 0 ? LINE_FEED : byte));
}

/** Reads the used fixes. A chunk can end at any byte. */
export function createFixLogReader(): { pushChunk: (chunk: Uint8Array) => void; finishFixes: () => FixColumns } {
  const chunker = createLineChunker();
  const columns = FIELDS.map(() => new ColumnBuilder());
  return {
    pushChunk(chunk) {
      for (const line of chunker.decodeChunk(chunk.includes(0) ? splitZeroRuns(chunk) : chunk).split('\n')) {
        const cells = USED_ROW_PATTERN.exec(line);
        if (cells === null || Number(cells[1]) <= columns[0].getLastValue()) continue;
        for (let index = 0; index < columns.length; index++) columns[index].pushValue(parseFloat(cells[index + 1]));
      }
    },
    finishFixes: () => buildFixColumns((_field, index) => columns[index].getValues()),
  };
}

/** Adds the blocks' positions wherever the fix log has none: it is damaged there, or the recording is of format 1. */
export function fillFixGaps(loggedFixes: FixColumns, blockFixes: FixColumns): FixColumns {
  if (loggedFixes.timeMs.length === 0) return blockFixes;
  const addedIndexes: number[] = [];
  for (let index = 0; index < blockFixes.timeMs.length; index++) {
    const loggedMs = loggedFixes.timeMs[findFloorIndex(loggedFixes.timeMs, blockFixes.timeMs[index])] ?? 0;
    const lastCoveredIndex = findFloorIndex(blockFixes.timeMs, loggedMs + MAX_BLOCK_FIX_AGE_MS);
    if (lastCoveredIndex < index) addedIndexes.push(index);
    else index = lastCoveredIndex;
  }
  if (addedIndexes.length === 0) return loggedFixes;
  const rows = [
    ...Array.from(loggedFixes.timeMs, (_, index) => ({ fixes: loggedFixes, index })),
    ...addedIndexes.map((index) => ({ fixes: blockFixes, index })),
  ].sort((first, second) => first.fixes.timeMs[first.index] - second.fixes.timeMs[second.index]);
  return buildFixColumns((field) => Float64Array.from(rows, ({ fixes, index }) => fixes[field][index]));
}
