import { InvalidArgumentError, type Command } from 'commander';

import { getErrorMessage } from '../src/core/runtime/errors';

function printError(message: string): void {
  console.error(message.trim().replace(/[\r\n]\s*/g, ' '));
}

/** Runs the command. An error becomes one line on stderr and exit code 1. */
export function runCommand(command: Command): void {
  // npm runs scripts in the project's root, but the user's paths are relative to where they typed the command.
  process.chdir(process.env.INIT_CWD ?? '.');
  for (const subcommand of [command, ...command.commands]) subcommand.configureOutput({ outputError: printError });
  command.parseAsync().catch((error: unknown) => {
    printError(`error: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  });
}

/** Prefixes the message of any error with `filePath`. */
export async function nameFileInErrors<Result>(
  filePath: string,
  accessFile: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await accessFile();
  } catch (error) {
    // Node's form is "ENOENT: no such file or directory, open '<path>'".
    const cause = getErrorMessage(error).replace(/^E[A-Z]+: (.*?), \w+(?: '.*)?$/s, '$1');
    throw new Error(`${filePath}: ${cause}`, { cause: error });
  }
}

export function createNumberParser(minValue: number, maxValue: number): (text: string) => number {
  return (text) => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (value >= minValue && value <= maxValue) return value;
    throw new InvalidArgumentError(`Expected a number from ${minValue} to ${maxValue}.`);
  };
}
