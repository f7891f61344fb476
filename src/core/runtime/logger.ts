/** The local diagnostic log. A message must contain no coordinates and no stream key. */
export interface Logger {
  info: (message: string) => void;
  warn: (message: string, cause?: unknown) => void;
  error: (message: string, cause?: unknown) => void;
}

/** Runs a secondary step whose failure must not interrupt its caller. Logs a failure, and returns false. */
export function runIsolated(logger: Logger, stepName: string, runStep: () => void): boolean {
  try {
    runStep();
    return true;
  } catch (error) {
    logger.error(`${stepName} failed`, error);
    return false;
  }
}
