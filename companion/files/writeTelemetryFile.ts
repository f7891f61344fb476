import { appendFileSync, closeSync, openSync } from 'node:fs';
import path from 'node:path';

import { LOG_WRITERS, type OutputFormat } from '../../src/core/formats/logWriters';
import { writeDocument } from '../../src/core/formats/textDocument';
import type { FileWriter } from '../../src/core/runtime/fileStore';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { nameFileInErrors } from '../commandLine';
import { writeAtomically } from './outputFile';
import { NODE_CLOCK } from './readTelemetryFile';

export function getOutputFormat(filePath: string): OutputFormat {
  const extension = path.extname(filePath).slice(1).toLowerCase();
  if (Object.hasOwn(LOG_WRITERS, extension)) return extension as OutputFormat;
  const extensions = Object.keys(LOG_WRITERS).map((format) => `.${format}`);
  throw new Error(`${filePath}: unknown output format, expected a name that ends in ${extensions.join(', ')}`);
}

function createFileWriter(filePath: string): FileWriter {
  const descriptor = openSync(filePath, 'wx');
  return { writeBytes: (bytes) => appendFileSync(descriptor, bytes), close: () => closeSync(descriptor) };
}

/** Writes the format of the extension. A failure leaves an existing file as it was. */
export async function writeTelemetryFile(filePath: string, log: TelemetryLog, sessionName: string): Promise<void> {
  const { buildDocument } = LOG_WRITERS[getOutputFormat(filePath)];
  await nameFileInErrors(filePath, () =>
    writeAtomically(filePath, (temporaryPath) => {
      const document = buildDocument(log, sessionName);
      const writer = createFileWriter(temporaryPath);
      return writeDocument(writer, document, { clock: NODE_CLOCK }).finally(writer.close);
    }),
  );
}
