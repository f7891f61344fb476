import { concatenateBytes } from '../bytes';
import {
  KEY_HASH_MASK,
  KEY_HASH_MULTIPLIER,
  LOWERCASE_BIT,
  SRT_KEY_INDEXES,
  SRT_VALUE_COUNT,
  VALUE_INDEX_BY_KEY_HASH,
} from './srtKeys';

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const MINUS = 45;
const DOT = 46;
const SLASH = 47;
const DIGIT_ZERO = 48;
const DIGIT_NINE = 57;
const COLON = 58;
const LESS_THAN = 60;
const GREATER_THAN = 62;
const UPPERCASE_A = 65;
const OPEN_BRACKET = 91;
const CLOSE_BRACKET = 93;

/** A longer line is not telemetry, and is discarded so that the buffer stays bounded. */
const MAX_LINE_BYTES = 16_384;
const MAX_FIRST_BLOCK_LINE_COUNT = 20;
const TIMECODE_LENGTH = 'HH:MM:SS,mmm'.length;
const ARROW_LENGTH = ' --> '.length;

interface SrtScannerHandlers {
  /** `values` is indexed by SRT_KEY_INDEXES, has NaN for an absent key, and is reused for the next block. */
  handleBlock: (startMs: number, endMs: number, values: Float64Array) => void;
  /** Receives the text lines of the first block, which hold the wall clock and identify the dialect. */
  handleFirstBlockLine: (line: string) => void;
}

interface SrtScanner {
  pushChunk: (chunk: Uint8Array) => void;
  finishInput: () => void;
}

function isLineEnd(byte: number): boolean {
  return byte === LINE_FEED || byte === CARRIAGE_RETURN;
}

/** Returns NaN unless all `digitCount` bytes are digits. */
function parseDigits(bytes: Uint8Array, offset: number, digitCount: number): number {
  let value = 0;
  for (let index = offset; index < offset + digitCount; index++) {
    const byte = bytes[index];
    if (!(byte >= DIGIT_ZERO && byte <= DIGIT_NINE)) return NaN;
    value = value * 10 + byte - DIGIT_ZERO;
  }
  return value;
}

function parseTimecode(bytes: Uint8Array, offset: number): number {
  const minutes = parseDigits(bytes, offset, 2) * 60 + parseDigits(bytes, offset + 3, 2);
  return (minutes * 60 + parseDigits(bytes, offset + 6, 2)) * 1000 + parseDigits(bytes, offset + 9, 3);
}

/** Returns the offset of the next "[", "</" or line end. */
function skipText(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  for (let byte = bytes[offset]; byte !== LINE_FEED && byte !== CARRIAGE_RETURN; byte = bytes[++offset]) {
    if (byte === OPEN_BRACKET || (byte === LESS_THAN && bytes[offset + 1] === SLASH)) break;
  }
  return offset;
}

/** Reads each `key: number` up to the line end, whose offset it returns. One bracket can hold several pairs. */
function scanPairs(bytes: Uint8Array, startOffset: number, values: Float64Array): number {
  // Module bindings are property reads after bundling, which would cost more than the loop itself.
  const [multiplier, lowercaseBit, hashMask] = [KEY_HASH_MULTIPLIER, LOWERCASE_BIT, KEY_HASH_MASK];
  const valueIndexByKeyHash = VALUE_INDEX_BY_KEY_HASH;
  const lapTimeIndex = SRT_KEY_INDEXES.laptime;
  let offset = startOffset;
  let byte = bytes[offset];
  while (byte !== LINE_FEED && byte !== CARRIAGE_RETURN) {
    if (byte < UPPERCASE_A || byte === OPEN_BRACKET || byte === CLOSE_BRACKET) {
      byte = bytes[++offset];
      continue;
    }
    let keyHash = 0;
    for (; byte > SPACE && byte !== COLON && byte !== CLOSE_BRACKET; byte = bytes[++offset]) {
      keyHash = (keyHash * multiplier + (byte | lowercaseBit)) & hashMask;
    }
    while (byte === SPACE || byte === COLON) byte = bytes[++offset];
    const valueIndex = valueIndexByKeyHash.get(keyHash);
    if (valueIndex === undefined) continue;

    const sign = byte === MINUS ? -1 : 1;
    if (byte === MINUS) byte = bytes[++offset];
    const digitsOffset = offset;
    let mantissa = 0;
    let divisor = 1;
    for (; byte >= DIGIT_ZERO && byte <= DIGIT_NINE; byte = bytes[++offset])
      mantissa = mantissa * 10 + byte - DIGIT_ZERO;
    if (offset === digitsOffset) continue;
    if (valueIndex === lapTimeIndex) {
      values[valueIndex] = parseTimecode(bytes, digitsOffset);
      continue;
    }
    if (byte === DOT) {
      for (byte = bytes[++offset]; byte >= DIGIT_ZERO && byte <= DIGIT_NINE; byte = bytes[++offset]) {
        mantissa = mantissa * 10 + byte - DIGIT_ZERO;
        divisor *= 10;
      }
    }
    const isPlainDecimal = (byte === CLOSE_BRACKET || byte === SPACE) && mantissa !== Infinity;
    if (isPlainDecimal) values[valueIndex] = (sign * mantissa) / divisor;
  }
  return offset;
}

/**
 * Splits bracketed-dialect SRT bytes into blocks of numbers. A chunk can end at any byte. A block starts at its
 * time range and is whole once a line of pairs or its closing tag has ended; a cut block is dropped.
 */
export function createSrtScanner({ handleBlock, handleFirstBlockLine }: SrtScannerHandlers): SrtScanner {
  const values = new Float64Array(SRT_VALUE_COUNT);
  let partialLine: Uint8Array = new Uint8Array(0);
  let blockCount = 0;
  let firstBlockLineCount = 0;
  let blockStartMs = 0;
  let blockEndMs = 0;
  let isBlockWhole = false;

  function closeBlock(): void {
    if (blockCount > 0 && isBlockWhole) handleBlock(blockStartMs, blockEndMs, values);
    isBlockWhole = false;
    values.fill(NaN);
  }

  function scanTimeRange(bytes: Uint8Array, offset: number): boolean {
    const endOffset = offset + TIMECODE_LENGTH + ARROW_LENGTH;
    if (endOffset + TIMECODE_LENGTH >= bytes.length) return false;
    if (bytes[offset + 2] !== COLON || bytes[endOffset - 2] !== GREATER_THAN) return false;
    const startMs = parseTimecode(bytes, offset);
    const endMs = parseTimecode(bytes, endOffset);
    if (Number.isNaN(startMs + endMs)) return false;
    closeBlock();
    blockCount++;
    blockStartMs = startMs;
    blockEndMs = endMs;
    return true;
  }

  /** Returns the offset of the line end. */
  function scanText(bytes: Uint8Array, startOffset: number): number {
    let offset = skipText(bytes, startOffset);
    while (!isLineEnd(bytes[offset])) {
      isBlockWhole = true;
      offset = bytes[offset] === OPEN_BRACKET ? scanPairs(bytes, offset + 1, values) : skipText(bytes, offset + 1);
    }
    return offset;
  }

  /** `bytes` ends with a line end, which bounds every inner loop. */
  function scanLines(bytes: Uint8Array): void {
    let offset = 0;
    while (offset < bytes.length) {
      if (bytes[offset] <= SPACE) {
        offset++;
      } else if (scanTimeRange(bytes, offset)) {
        offset += 2 * TIMECODE_LENGTH + ARROW_LENGTH;
      } else {
        const lineEnd = scanText(bytes, offset);
        if (blockCount === 1 && firstBlockLineCount++ < MAX_FIRST_BLOCK_LINE_COUNT) {
          const line = bytes.subarray(offset, Math.min(lineEnd, offset + MAX_LINE_BYTES));
          handleFirstBlockLine(new TextDecoder().decode(line));
        }
        offset = lineEnd + 1;
      }
    }
  }

  function pushChunk(chunk: Uint8Array): void {
    let lastLineEnd = chunk.length - 1;
    while (lastLineEnd >= 0 && !isLineEnd(chunk[lastLineEnd])) lastLineEnd--;
    if (lastLineEnd >= 0) {
      // The copy is a plain Uint8Array, which keeps scanLines monomorphic when `chunk` is a Node Buffer.
      scanLines(concatenateBytes(partialLine, chunk.subarray(0, lastLineEnd + 1)));
      partialLine = new Uint8Array(0);
    }
    const remainder = chunk.subarray(lastLineEnd + 1, lastLineEnd + 1 + MAX_LINE_BYTES - partialLine.length);
    partialLine = concatenateBytes(partialLine, remainder);
  }

  return {
    pushChunk,
    finishInput() {
      if (/<\/font>\s*$/i.test(new TextDecoder().decode(partialLine))) pushChunk(Uint8Array.of(LINE_FEED));
      closeBlock();
    },
  };
}
