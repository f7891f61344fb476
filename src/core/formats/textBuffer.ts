import { formatFixed } from './numberText';

const INITIAL_CAPACITY_BYTES = 256 * 1024;
const MAX_NUMBER_BYTES = 24;
const MAX_INT32 = 2 ** 31 - 1;
const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];
const MINUS = 45;
const DOT = 46;
const DIGIT_ZERO = 48;

/** Builds ASCII text as bytes, which is several times as fast as concatenating and encoding strings. */
export class TextBuffer {
  length = 0;
  private bytes = new Uint8Array(INITIAL_CAPACITY_BYTES);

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
    this.appendDigits(integerPart | 0, digitCount);
    if (decimalCount === 0) return;
    bytes[this.length++] = DOT;
    this.appendDigits((scaledValue - integerPart * scale) | 0, decimalCount);
  }

  /** Returns a copy of the content, and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.bytes.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  private appendDigits(integer: number, digitCount: number): void {
    const { bytes, length } = this;
    for (let offset = length + digitCount - 1, remainder = integer; offset >= length; offset--) {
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
    }
    return this.bytes;
  }
}
