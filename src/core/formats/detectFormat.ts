import { FormatError, NativeFormatError } from './formatError';
import type { InputFormat } from './logReader';

/** Any other text is tried as CSV. A "#" comment, such as a session's name, matches no signature. */
const SIGNATURES: readonly [InputFormat, RegExp][] = [
  ['rcz', /^PK\x03\x04/],
  ['gpx', /^\s*(?=<)[^]*<(\w+:)?gpx[\s>]/],
  ['vbo', /^[ \t]*\[(header|column names)\]/im],
  ['srt', /^[ \t]*\d\d:\d\d:\d\d[,.]\d{3} --> /m],
  ['nmea', /^[^#\r\n\u2028\u2029]*\$[A-Z]{2}(RMC|GGA),/m],
];

const NATIVE_SIGNATURES: readonly [advice: string, RegExp][] = [
  ['This is Harry’s LapTimer’s own file. Export the laps from LapTimer as CSV or VBO.', /^\s*<[^]{0,200}LapTimerDB/],
  ['This is an AiM logger’s own file. Export the session from Race Studio as CSV.', /^<hCNF/],
  ['This is a MoTeC logger’s own file. Export the session from i2 as CSV.', /^@\0{7}/],
  ['This is a FIT file. Export the activity as GPX.', /^[^]{4,8}\.FIT/],
  ['This is a map file. Export the session as CSV, VBO or GPX.', /^\s*<[^]{0,200}\bkml[\s>]/],
  ['This is a video. The companion’s convert command saves a GoPro’s GPS as CSV.', /^[^]{4}ftyp/],
  ['This text is in UTF-16. Save it as “CSV UTF-8”, and import that file.', /^\ufffd\ufffd\0?[^\0]\0/],
];

export function rejectEmptyFile(): never {
  throw new FormatError('noSamples', 'the file is empty');
}

export function detectFormat(headBytes: Uint8Array): InputFormat {
  const head = new TextDecoder().decode(headBytes);
  const advice = NATIVE_SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0];
  if (advice !== undefined) throw new NativeFormatError(advice);
  const format = SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0];
  if (format !== undefined) return format;
  if (head.trim() === '') rejectEmptyFile();
  // A zero byte after the first lines is damage in a text file.
  if (head.slice(0, 256).includes('\0')) {
    throw new FormatError('unknownFormat', 'unknown format: the file is binary or UTF-16, expected UTF-8 text');
  }
  return 'csv';
}
