import { formatFixed } from './numberText';

const INITIAL_CAPACITY_BYTES = 1024;
const MAX_NUMBER_BYTES = 24;
const MAX_INT32 = 2 ** 31 - 1;
const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];
const MINUS = 45;
const DOT = 46;
const DIGIT_ZERO = 48;
const WORD_BYTES = 8;
/** The ASCII of "00" to "99", as little-endian 16-bit words. */
const DIGIT_PAIRS = Uint16Array.from(
  { length: 100 },
  (_, pair) => DIGIT_ZERO + Math.floor(pair / 10) + 256 * (DIGIT_ZERO + (pair % 10)),
);

/** ASCII text in words of 8 bytes, none of which is a NaN. */
export interface Literal {
  words: Float64Array;
  length: number;
}

export function encodeLiteral(asciiText: string): Literal {
  const words = new Float64Array(Math.ceil(asciiText.length / 8));
  new Uint8Array(words.buffer).set(Array.from(asciiText, (character) => character.charCodeAt(0)));
  return { words, length: asciiText.length };
}

/** A number between two texts. */
export interface NumberField {
  prefix: Literal;
  decimalCount: number;
  suffix: Literal;
  /** The integer part is padded with zeros to this count. */
  minDigitCount: number;
}

export function defineField(prefix: string, decimalCount: number, suffix = '', minDigitCount = 1): NumberField {
  return { prefix: encodeLiteral(prefix), decimalCount, suffix: encodeLiteral(suffix), minDigitCount };
}

/** Each `write` function returns the offset after its text. This one assumes a little-endian CPU. */
function writeLiteral(view: DataView, offset: number, { words, length }: Literal): number {
  for (let index = 0; index < length; index += WORD_BYTES) view.setFloat64(offset + index, words[index >> 3], true);
  return offset + length;
}

/** Writes the last `digitCount` of the 4 digits of `integer`, and overwrites the bytes after them. */
function writeQuad(view: DataView, offset: number, integer: number, digitCount: number): number {
  const highPair = (integer / 100) | 0;
  const digits = DIGIT_PAIRS[highPair] | (DIGIT_PAIRS[integer - highPair * 100] << 16);
  view.setInt32(offset, digits >> (32 - 8 * digitCount), true);
  return offset + digitCount;
}

/** Writes a 32-bit integer of 0 or more, and of at most `digitCount` digits, padded with zeros. */
function writeDigits(view: DataView, offset: number, integer: number, digitCount: number): number {
  return digitCount <= 4
    ? writeQuad(view, offset, integer | 0, digitCount)
    : writeQuads(view, offset, integer | 0, digitCount);
}

function writeQuads(view: DataView, offset: number, integer: number, digitCount: number): number {
  const quotient = (integer / 10_000) | 0;
  return writeQuad(view, writeDigits(view, offset, quotient, digitCount - 4), integer - quotient * 10_000, 4);
}

/** Builds ASCII text as bytes, which is several times as fast as concatenating and encoding strings. */
export class TextBuffer {
  private length = 0;
  /** On Hermes, reading a typed array's length is a call. */
  private capacity = INITIAL_CAPACITY_BYTES;
  private view = new DataView(new ArrayBuffer(INITIAL_CAPACITY_BYTES));

  /** Faster than `appendText` for more than a few characters. */
  appendLiteral(literal: Literal): void {
    if (this.length + literal.length + WORD_BYTES > this.capacity) this.growBy(literal.length + WORD_BYTES);
    this.length = writeLiteral(this.view, this.length, literal);
  }

  /** Appends nothing for an absent value. The number is that of `formatFixed`. */
  appendField({ prefix, decimalCount, suffix, minDigitCount }: NumberField, value: number | null | undefined): void {
    if (typeof value !== 'number') return;
    const scale = POWERS_OF_TEN[decimalCount];
    const scaledValue = Math.round((value < 0 ? -value : value) * scale);
    if (!(scaledValue / scale <= MAX_INT32)) {
      if (Number.isNaN(value)) return;
      this.appendLiteral(prefix);
      this.appendText(formatFixed(value, decimalCount));
      return this.appendLiteral(suffix);
    }
    const maxByteCount = prefix.length + MAX_NUMBER_BYTES + suffix.length + WORD_BYTES;
    if (this.length + maxByteCount > this.capacity) this.growBy(maxByteCount);
    const { view } = this;
    const integerPart = (scaledValue / scale) | 0;
    let digitCount = minDigitCount;
    for (let limit = POWERS_OF_TEN[minDigitCount]; integerPart >= limit; limit *= 10) digitCount++;
    let offset = writeLiteral(view, this.length, prefix);
    if (value < 0 && scaledValue > 0) view.setUint8(offset++, MINUS);
    offset = writeDigits(view, offset, integerPart, digitCount);
    if (decimalCount > 0) {
      view.setUint8(offset, DOT);
      offset = writeDigits(view, offset + 1, scaledValue - integerPart * scale, decimalCount);
    }
    this.length = writeLiteral(view, offset, suffix);
  }

  appendText(asciiText: string): void {
    const { length } = asciiText;
    if (this.length + length > this.capacity) this.growBy(length);
    for (let index = 0; index < length; index++) this.view.setUint8(this.length++, asciiText.charCodeAt(index));
  }

  /** Appends `prefix` and an integer of 0 or more, padded with zeros to `digitCount`, which must hold it. */
  appendDigits(prefix: Literal, integer: number, digitCount: number): void {
    const maxByteCount = prefix.length + digitCount + WORD_BYTES;
    if (this.length + maxByteCount > this.capacity) this.growBy(maxByteCount);
    this.length = writeDigits(this.view, writeLiteral(this.view, this.length, prefix), integer, digitCount);
  }

  clearContent(): void {
    this.length = 0;
  }

  /** A view of the content, which is valid until the buffer changes. */
  getBytes(): Uint8Array {
    return new Uint8Array(this.view.buffer, 0, this.length);
  }

  /** Returns a copy of the content, and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.getBytes().slice();
    this.clearContent();
    return bytes;
  }

  /** Like `takeBytes`, for a few kilobytes at most. Expo's TextDecoder is JavaScript, and much slower. */
  takeText(): string {
    return String.fromCharCode.apply(null, this.takeBytes() as unknown as number[]);
  }

  private growBy(byteCount: number): void {
    this.capacity = 2 * (this.length + byteCount);
    const bytes = new Uint8Array(this.capacity);
    bytes.set(new Uint8Array(this.view.buffer));
    this.view = new DataView(bytes.buffer);
  }
}
