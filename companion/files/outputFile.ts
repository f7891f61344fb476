import { randomUUID } from 'node:crypto';
import { accessSync, constants, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { assertDistinctFiles, nameFileInErrors } from '../commandLine';

/** Refuses an output that is an input, a directory or a device, or whose directory cannot be written. */
export async function checkOutputPath(outputPath: string, inputPaths: readonly string[]): Promise<void> {
  await nameFileInErrors(outputPath, () => {
    if (statSync(outputPath, { throwIfNoEntry: false })?.isFile() === false) throw new Error('not a regular file');
    accessSync(path.dirname(outputPath), constants.W_OK);
  });
  assertDistinctFiles(inputPaths, outputPath);
}

/** `writeFile` gets a temporary path with the same extension. A failure leaves `outputPath` as it was. */
export async function writeAtomically<Result>(
  outputPath: string,
  writeFile: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = path.join(path.dirname(outputPath), `.trackside-${randomUUID()}${path.extname(outputPath)}`);
  try {
    const result = await writeFile(temporaryPath);
    await rename(temporaryPath, outputPath);
    return result;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
