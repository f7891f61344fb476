import { randomUUID } from 'node:crypto';
import { accessSync, constants, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { nameFileInErrors } from '../commandLine';

/** Throws when `outputPath` is one of the inputs, under any name. */
function assertDistinctFiles(inputPaths: readonly string[], outputPath: string): void {
  const output = statSync(outputPath, { throwIfNoEntry: false, bigint: true });
  for (const inputPath of output === undefined ? [] : inputPaths) {
    const input = statSync(inputPath, { throwIfNoEntry: false, bigint: true });
    if (input?.ino === output?.ino && input?.dev === output?.dev) {
      throw new Error(`${outputPath}: the output would overwrite the input ${inputPath}`);
    }
  }
}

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
