import { getErrorMessage } from '../runtime/errors';
import type { Logger } from '../runtime/logger';

const RTMP_URL_PATTERN = /rtmps?:\/\/\S+/gi;
const REDACTED_TEXT = '[redacted]';

/** Removes `streamKey` from causes. Libraries and servers quote it whole, in part, percent-encoded or in a URL. */
export function createRedactingLogger(logger: Logger, streamKey: string): Logger {
  const secrets = [streamKey, ...streamKey.split(/[/?&]/)]
    .filter((secret) => secret !== '')
    .flatMap((secret) => [secret, encodeURIComponent(secret)]);

  function redactCause(cause: unknown): string | undefined {
    if (cause === undefined) return undefined;
    const message = getErrorMessage(cause).replace(RTMP_URL_PATTERN, REDACTED_TEXT);
    return secrets.reduce((text, secret) => text.split(secret).join(REDACTED_TEXT), message);
  }

  return {
    info: logger.info,
    warn: (message, cause) => logger.warn(message, redactCause(cause)),
    error: (message, cause) => logger.error(message, redactCause(cause)),
  };
}
