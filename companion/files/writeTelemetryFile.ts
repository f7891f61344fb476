import { appendFileSync, closeSync, openSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { LOG_WRITERS, type OutputFormat } from '../../src/core/formats/logWriters';
import { writeDocument } from '../../src/core/formats/textDocument';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { nameFileInErrors } from '../commandLine';
import { NODE_CLOCK } from './readTelemetryFile';

export function getOutputFormat(filePath: string): OutputFormat {
  const extension = path.extname(filePath).slice(1).toLowerCase();
  if (Object.hasOwn(LOG_WRITERS, extension)) return extension as OutputFormat;
  const extensions = Object.keys(LOG_WRITERS).map((format) => `.${format}`);
  throw new Error(`${filePath}: unknown output format, expected a name that ends in ${extensions.join(', ')}`);
}

/** Writes the format of the extension through a temporary file, so that a failure leaves an existing file as it was. */
export async function writeTelemetryFile(filePath: string, log: TelemetryLog, sessionName: string): Promise<void> {
  const { buildDocument } = LOG_WRITERS[getOutputFormat(filePath)];
  await nameFileInErrors(filePath, async () => {
    const document = buildDocument(log, sessionName);
    const temporaryPath = `${filePath}.${process.pid}.tmp`;
    const descriptor = openSync(temporaryPath, 'wx');
    const writer = {
      writeBytes: (bytes: Uint8Array) => appendFileSync(descriptor, bytes),
      close: () => closeSync(descriptor),
    };
    try {
      await writeDocument(writer, document, { clock: NODE_CLOCK }).finally(writer.close);
      renameSync(temporaryPath, filePath);
    } finally {
      rmSync(temporaryPath, { force: true });
    }
  });
}
