import { CodedError } from '../runtime/errors';

/** A file that cannot be read. `message` names the cause in one line, without the file name. */
export class FormatError extends CodedError<'unknownFormat' | 'unsupportedDialect' | 'invalidContent'> {}
