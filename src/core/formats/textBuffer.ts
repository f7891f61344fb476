import { formatFixed } from './numberText';

const INITIAL_CAPACITY_BYTES = 1024;
const MAX_NUMBER_BYTES = 24;
const MAX_INT32 = 2 ** 31 - 1;
const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];
const MINUS = 45;
const DOT = 46;
const DIGIT_ZERO = 48;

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
}

export function defineField(prefix: string, decimalCount: number, suffix: string): NumberField {
  return { prefix: encodeLiteral(prefix), decimalCount, suffix: encodeLiteral(suffix) };
}

/** Builds ASCII text as bytes, which is several times as fast as concatenating and encoding strings. */
export class TextBuffer {
  length = 0;
  private bytes = new Uint8Array(INITIAL_CAPACITY_BYTES);
  private view = new DataView(this.bytes.buffer);

  /** Faster than `appendText` for more than a few characters. Assumes a little-endian CPU. */
  appendLiteral({ words, length }: Literal): void {
    this.reserveBytes(8 * words.length);
    for (let index = 0; index < words.length; index++)
      this.view.setFloat64(this.length + 8 * index, words[index], true);
    this.length += length;
  }

  /** Appends nothing for an absent value. */
  appendField(field: NumberField, value: number | null | undefined): void {
    if (typeof value !== 'number' || Number.isNaN(value)) return;
    this.appendLiteral(field.prefix);
    this.appendFixed(value, field.decimalCount);
    this.appendLiteral(field.suffix);
  }

  appendText(asciiText: string): void {
    const bytes = this.reserveBytes(asciiText.length);
    const offset = this.length;
    for (let index = 0; index < asciiText.length; index++) bytes[offset + index] = asciiText.charCodeAt(index);
    this.length += asciiText.length;
  }

  /** Appends the text of `formatFixed`, with its integer part padded with zeros to `minDigitCount`. */
  appendFixed(value: number, decimalCount: number, minDigitCount = 1): void {
    const scale = POWERS_OF_TEN[decimalCount];
    const scaledValue = Math.round(Math.abs(value) * scale);
    const integerPart = Math.floor(scaledValue / scale);
    if (!(integerPart <= MAX_INT32)) return this.appendText(formatFixed(value, decimalCount));
    const bytes = this.reserveBytes(MAX_NUMBER_BYTES);
    if (value < 0 && scaledValue > 0) bytes[this.length++] = MINUS;
    let digitCount = minDigitCount;
    for (let limit = POWERS_OF_TEN[minDigitCount]; integerPart >= limit; limit *= 10) digitCount++;
    this.appendDigits(integerPart, digitCount);
    if (decimalCount === 0) return;
    bytes[this.length++] = DOT;
    this.appendDigits(scaledValue - integerPart * scale, decimalCount);
  }

  /** Returns a copy of the content, and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.bytes.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  /** Like `takeBytes`, for a few kilobytes at most. Expo's TextDecoder is JavaScript, and much slower. */
  takeText(): string {
    return String.fromCharCode.apply(null, this.takeBytes() as unknown as number[]);
  }

  /** Appends the last `digitCount` digits of a 32-bit integer of 0 or more. */
  appendDigits(integer: number, digitCount: number): void {
    const bytes = this.reserveBytes(digitCount);
    const { length } = this;
    for (let offset = length + digitCount - 1, remainder = integer | 0; offset >= length; offset--) {
      const quotient = (remainder / 10) | 0;
      bytes[offset] = DIGIT_ZERO + remainder - quotient * 10;
      remainder = quotient;
    }
    this.length += digitCount;
  }

  private reserveBytes(byteCount: number): Uint8Array {
    if (this.length + byteCount > this.bytes.length) {
      const grownBytes = new Uint8Array(2 * (this.length + byteCount));
      grownBytes.set(this.bytes);
      this.bytes = grownBytes;
      this.view = new DataView(grownBytes.buffer);
    }
    return this.bytes;
  }
}
