import { concatenateBytes, createByteJoiner } from '../../runtime/concatenateBytes';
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
const MAX_FIRST_BLOCK_BYTES = 16_384;
const TIMECODE_LENGTH = 'HH:MM:SS,mmm'.length;
const END_TIMECODE_OFFSET = TIMECODE_LENGTH + ' --> '.length;
const TIME_RANGE_LENGTH = END_TIMECODE_OFFSET + TIMECODE_LENGTH;
/** Follows the keys' values, and is 1 once the block is whole. */
const IS_WHOLE_INDEX = SRT_VALUE_COUNT;

interface SrtScannerHandlers {
  /** `values` is indexed by SRT_KEY_INDEXES, has NaN for an absent key, and is reused for the next block. */
  handleBlock: (startMs: number, endMs: number, values: Float64Array) => void;
  /** Receives whole lines of the first block, which hold the wall clock and identify the dialect. */
  handleFirstBlockText: (text: string) => void;
}

interface SrtScanner {
  pushChunk: (chunk: Uint8Array) => void;
  /** Returns false when the input ends inside a block. */
  finishInput: () => boolean;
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

function isTimeRange(bytes: Uint8Array, offset: number): boolean {
  return (
    offset + TIME_RANGE_LENGTH < bytes.length &&
    bytes[offset + 2] === COLON &&
    bytes[offset + END_TIMECODE_OFFSET - 2] === GREATER_THAN &&
    !Number.isNaN(parseTimecode(bytes, offset) + parseTimecode(bytes, offset + END_TIMECODE_OFFSET))
  );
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
 * Reads lines into `values`, and returns the offset of the next time range or of the end. `bytes` ends with a line end,
 * which bounds every inner loop. It uses no closure or object, so V8 keeps its optimized code between files.
 */
function scanBlockText(bytes: Uint8Array, startOffset: number, values: Float64Array): number {
  let offset = startOffset;
  for (; offset < bytes.length; offset++) {
    if (bytes[offset] <= SPACE) continue;
    if (isTimeRange(bytes, offset)) break;
    offset = skipText(bytes, offset);
    while (!isLineEnd(bytes[offset])) {
      values[IS_WHOLE_INDEX] = 1;
      offset = bytes[offset] === OPEN_BRACKET ? scanPairs(bytes, offset + 1, values) : skipText(bytes, offset + 1);
    }
  }
  return offset;
}

/**
 * Splits bracketed-dialect SRT bytes into blocks of numbers. A chunk can end at any byte. A block starts at its
 * time range and is whole once a line of pairs or its closing tag has ended; a truncated block is dropped.
 */
export function createSrtScanner({ handleBlock, handleFirstBlockText }: SrtScannerHandlers): SrtScanner {
  const values = new Float64Array(SRT_VALUE_COUNT + 1);
  const joinBytes = createByteJoiner();
  let partialLine: Uint8Array = new Uint8Array(0);
  let blockCount = 0;
  let isBlockOpen = false;
  let [startMs, endMs] = [0, 0];
  let remainingFirstBlockBytes = MAX_FIRST_BLOCK_BYTES;

  function closeBlock(): void {
    if (isBlockOpen && values[IS_WHOLE_INDEX] === 1) handleBlock(startMs, endMs, values);
    values.fill(NaN);
    isBlockOpen = false;
  }

  function scanLines(bytes: Uint8Array): void {
    for (let offset = 0; ;) {
      const endOffset = scanBlockText(bytes, offset, values);
      if (blockCount === 1) {
        const textBytes = bytes.subarray(offset, Math.min(endOffset, offset + remainingFirstBlockBytes));
        remainingFirstBlockBytes -= textBytes.length;
        handleFirstBlockText(new TextDecoder().decode(textBytes));
      }
      if (endOffset >= bytes.length) return;
      closeBlock();
      blockCount++;
      isBlockOpen = true;
      startMs = parseTimecode(bytes, endOffset);
      endMs = parseTimecode(bytes, endOffset + END_TIMECODE_OFFSET);
      offset = endOffset + TIME_RANGE_LENGTH;
    }
  }

  function pushText(chunk: Uint8Array): void {
    let lastLineEnd = chunk.length - 1;
    while (lastLineEnd >= 0 && !isLineEnd(chunk[lastLineEnd])) lastLineEnd--;
    if (lastLineEnd >= 0) {
      // The copy is a plain Uint8Array, which keeps scanLines monomorphic when `chunk` is a Node Buffer.
      scanLines(joinBytes(partialLine, chunk.subarray(0, lastLineEnd + 1)));
      partialLine = new Uint8Array(0);
    }
    const remainder = chunk.subarray(lastLineEnd + 1, lastLineEnd + 1 + MAX_LINE_BYTES - partialLine.length);
    partialLine = concatenateBytes(partialLine, remainder);
  }

  /** Zero bytes replace lost data, so the text after them belongs to another block than the text before them. */
  function pushChunk(chunk: Uint8Array): void {
    let offset = 0;
    for (let zeroOffset; (zeroOffset = chunk.indexOf(0, offset)) >= 0;) {
      pushText(chunk.subarray(offset, zeroOffset));
      partialLine = new Uint8Array(0);
      closeBlock();
      for (offset = zeroOffset; chunk[offset] === 0;) offset++;
    }
    pushText(chunk.subarray(offset));
  }

  return {
    pushChunk,
    finishInput() {
      if (/<\/font>\s*$/i.test(new TextDecoder().decode(partialLine))) pushChunk(Uint8Array.of(LINE_FEED));
      const isWhole = values[IS_WHOLE_INDEX] === 1;
      closeBlock();
      return isWhole;
    },
  };
}
