/** `message` is for the log. The UI maps `code` to the rider's words. */
export class CodedError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.code = code;
  }
}

/** A later version of the app wrote the storage or the backup. */
export class NewerFormatError extends CodedError<'newerFormat'> {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
