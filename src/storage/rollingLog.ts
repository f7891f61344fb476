import { logger as loggerFactory } from 'react-native-logs';

import type { Clock } from '../core/runtime/clock';
import type { ShareSheet } from '../core/runtime/devicePorts';
import { getErrorMessage } from '../core/runtime/errors';
import { CACHE_DIRECTORY, readChunks, replaceFile, writeText, type FileStore } from '../core/runtime/fileStore';
import type { Logger } from '../core/runtime/logger';

const CURRENT_LOG_PATH = 'logs/current.log';
const PREVIOUS_LOG_PATH = 'logs/previous.log';
const SHARED_LOG_PATH = `${CACHE_DIRECTORY}/trackside-log.txt`;
export const MAX_LOG_FILE_BYTES = 128 * 1024;
const MAX_MESSAGE_LENGTH = 1000;

/** A library's error text can quote a position. A number with three or more decimals could locate the rider. */
const COORDINATE_PATTERN = /-?\d+\.\d{3,}/g;

export interface RollingLog extends Logger {
  shareLog: () => Promise<void>;
}

interface RollingLogDependencies {
  clock: Clock;
  fileStore: FileStore;
  shareSheet: ShareSheet;
}

/** Keeps the current and the previous log file. */
export function createRollingLog({ clock, fileStore, shareSheet }: RollingLogDependencies): RollingLog {
  function appendLine(line: string): void {
    try {
      if ((fileStore.getFileSize(CURRENT_LOG_PATH) ?? 0) >= MAX_LOG_FILE_BYTES) {
        fileStore.renameFile(CURRENT_LOG_PATH, PREVIOUS_LOG_PATH);
      }
      const writer = fileStore.openWriter(CURRENT_LOG_PATH);
      try {
        writeText(writer, `${line}\n`);
      } finally {
        writer.close();
      }
    } catch {
      // A storage error cannot be logged, and must not reach the caller's own error handling.
    }
  }

  const logger = loggerFactory.createLogger({
    transport: ({ msg }) => appendLine(msg),
    formatFunc(level: string, _extension: string | null, parts: unknown[]) {
      const message = parts
        .filter((part) => part !== undefined)
        .map(getErrorMessage)
        .join(': ');
      const redactedMessage = message.slice(0, MAX_MESSAGE_LENGTH).replace(COORDINATE_PATTERN, '[redacted]');
      return `${new Date(clock.getEpochMs()).toISOString()} ${level.toUpperCase()} ${redactedMessage}`;
    },
  });

  return {
    info: (message) => void logger.info(message),
    warn: (message, cause) => void logger.warn(message, cause),
    error: (message, cause) => void logger.error(message, cause),
    async shareLog() {
      await replaceFile(fileStore, SHARED_LOG_PATH, async (writer) => {
        for (const logPath of [PREVIOUS_LOG_PATH, CURRENT_LOG_PATH]) {
          if (fileStore.getFileSize(logPath) === null) continue;
          await readChunks(fileStore.openReader(logPath), clock, (chunk) => writer.writeBytes(chunk));
        }
      });
      await shareSheet.shareFile(SHARED_LOG_PATH, 'text/plain');
    },
  };
}
