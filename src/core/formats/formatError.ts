import { CodedError } from '../runtime/errors';

/** A file that cannot be read or written. `message` names the cause in one line, without the file name. */
export class FormatError extends CodedError<
  'unknownFormat' | 'unsupportedDialect' | 'invalidContent' | 'ambiguousUnit' | 'tooLarge' | 'noPosition'
> {}

const MAX_QUOTED_LENGTH = 40;

/** Quotes a file's text for a message, on one line and shortened. */
export function quoteText(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}
