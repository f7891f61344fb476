import { CodedError } from '../runtime/errors';

export type FormatErrorCode =
  | 'unknownFormat'
  | 'nativeFormat'
  | 'unsupportedDialect'
  | 'invalidContent'
  | 'noSamples'
  | 'invalidTimes'
  | 'ambiguousNumber'
  | 'ambiguousUnit'
  | 'invalidCoordinates'
  | 'tooLarge'
  | 'noPosition';

/** A file that cannot be read or written. `message` names the cause in one line, without the file name. */
export class FormatError extends CodedError<FormatErrorCode> {}

/** Another program's own format. `advice` is in the user's words, and names the export to use instead. */
export class NativeFormatError extends FormatError {
  readonly advice: string;

  constructor(advice: string) {
    super('nativeFormat', `unsupported format. ${advice}`);
    this.advice = advice;
  }
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes a file's text for a message, on one line and shortened. */
export function quoteText(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}
