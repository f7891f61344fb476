import { createByteJoiner } from '../runtime/concatenateBytes';
import { FormatError } from './formatError';

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const MAX_PENDING_BYTES = 1_000_000;

interface TextChunker {
  /** Returns the text up to the last boundary so far, and keeps the remainder. */
  decodeChunk: (chunk: Uint8Array) => string;
  decodeRemainder: () => string;
}

/**
 * `findLastBoundary` returns the offset of an ASCII byte after which the text can be split, or -1. That offset
 * splits no character, so the decoder needs no `stream` option, which is Expo's slow path.
 */
export function createTextChunker(findLastBoundary: (bytes: Uint8Array) => number): TextChunker {
  const decoder = new TextDecoder();
  const joinBytes = createByteJoiner();
  let pendingBytes: Uint8Array = new Uint8Array(0);
  return {
    decodeChunk(chunk) {
      const bytes = joinBytes(pendingBytes, chunk);
      const endOffset = findLastBoundary(bytes) + 1;
      pendingBytes = bytes.subarray(endOffset);
      if (pendingBytes.length > MAX_PENDING_BYTES) {
        throw new FormatError('unknownFormat', `unknown format: a line is longer than ${MAX_PENDING_BYTES} bytes`);
      }
      return decoder.decode(bytes.subarray(0, endOffset));
    },
    decodeRemainder: () => decoder.decode(pendingBytes),
  };
}

/** Never splits a CRLF. */
function findLastLineEnd(bytes: Uint8Array): number {
  const lineFeedOffset = bytes.lastIndexOf(LINE_FEED);
  return lineFeedOffset >= 0 ? lineFeedOffset : bytes.subarray(0, -1).lastIndexOf(CARRIAGE_RETURN);
}

/** Replaces a line with a zero byte, whose parts before and after that byte belong to different rows. */
export const DAMAGED_LINE = '\0';

/** A pattern would take several times as long. */
function hasBareCarriageReturn(text: string): boolean {
  let offset = text.indexOf('\r');
  while (offset >= 0 && text[offset + 1] === '\n') offset = text.indexOf('\r', offset + 2);
  return offset >= 0;
}

function normalizeLines(text: string): string {
  const lines = hasBareCarriageReturn(text) ? text.replace(/\r\n?/g, '\n') : text;
  if (!lines.includes('\0')) return lines;
  return lines
    .split('\n')
    .map((line) => (line.includes('\0') ? DAMAGED_LINE : line))
    .join('\n');
}

/** Returns whole lines, each ended by LF or CRLF. */
export function createLineChunker(): TextChunker {
  const { decodeChunk, decodeRemainder } = createTextChunker(findLastLineEnd);
  return {
    decodeChunk: (chunk) => normalizeLines(decodeChunk(chunk)),
    decodeRemainder: () => normalizeLines(decodeRemainder()),
  };
}
