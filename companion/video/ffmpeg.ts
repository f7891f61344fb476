import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { CodedError } from '../../src/core/runtime/errors';

const MAX_LOG_LENGTH = 8192;
const DISK_FULL_PATTERN = /No space left on device|Disk quota exceeded/;
/** ffmpeg 5 exits with code 0 after these. */
const WRITE_FAILURE_PATTERN = /Error (writing trailer|closing file)/;

/** From version 7, ffmpeg follows the cause of a failure with these. */
const CONSEQUENCE_PATTERN =
  /^(Last message|Task finished|Terminating thread|Nothing was written|Could not open encoder before|Error (sending frames|opening (in|out)put file|while (opening encoder|filtering)))/;

export class FfmpegError extends CodedError<'notInstalled' | 'diskFull' | 'failed'> {}

export interface FfmpegPipes {
  stdin: Writable;
  stdout: Readable;
  /** `pipe:3` and up. */
  extraOutputs: Readable[];
}

interface FfmpegOptions {
  program?: 'ffmpeg' | 'ffprobe';
  extraOutputCount?: number;
  signal?: AbortSignal;
}

/** With an explicit protocol, a colon or a leading dash in the name has no special meaning in ffmpeg. */
export function formatFileUrl(filePath: string): string {
  return `file:${path.resolve(filePath)}`;
}

export function formatFfmpegTime(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

/** The last few distinct lines, without the component and file names that ffmpeg puts before them. */
function summarizeErrorLog(log: string): string {
  const lines = log.split('\n').map((line) => line.replace(/^(\[.*? @ \w+\] )+|file:.*: | -- *$/g, '').trim());
  return [...new Set(lines.filter((line) => line !== '' && !CONSEQUENCE_PATTERN.test(line)))].slice(-3).join('; ');
}

/**
 * Runs ffmpeg while `transferData` serves its pipes. The process has ended by the time that the promise settles.
 * Rejects with the signal's reason, the error of `transferData`, or an FfmpegError of one line.
 */
export async function runFfmpeg<Result>(
  args: readonly string[],
  { program = 'ffmpeg', extraOutputCount = 0, signal }: FfmpegOptions,
  transferData: (pipes: FfmpegPipes) => Promise<Result>,
): Promise<Result> {
  signal?.throwIfAborted();
  const child = spawn(program, ['-loglevel', 'error', ...args], {
    stdio: Array<'pipe'>(3 + extraOutputCount).fill('pipe'),
    windowsHide: true,
  });
  await once(child, 'spawn').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    throw new FfmpegError('notInstalled', `${program} was not found on the PATH; install ffmpeg 5.1 or later`);
  });
  const closed = once(child, 'close');
  const killChild = (): boolean => child.kill('SIGKILL');
  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (log = (log + text).slice(-MAX_LOG_LENGTH)));
  // EPIPE only indicates that ffmpeg has exited. Its exit code and its log have the cause.
  child.stdin.on('error', () => undefined);
  signal?.addEventListener('abort', killChild);
  if (signal?.aborted) killChild();

  const extraOutputs = child.stdio.slice(3) as Readable[];
  const transfer = transferData({ stdin: child.stdin, stdout: child.stdout, extraOutputs });
  await transfer.catch(() => {
    killChild();
    for (const output of [child.stdout, ...extraOutputs]) output.destroy();
  });
  await closed;
  signal?.removeEventListener('abort', killChild);
  signal?.throwIfAborted();
  if (child.killed && child.signalCode === 'SIGKILL') return transfer;
  if (DISK_FULL_PATTERN.test(log)) throw new FfmpegError('diskFull', 'no space left on the disk');
  if (child.exitCode === 0 && !WRITE_FAILURE_PATTERN.test(log)) return transfer;
  throw new FfmpegError(
    'failed',
    summarizeErrorLog(log) || `${program} ended with ${child.signalCode ?? child.exitCode}`,
  );
}

export function readFfmpegOutput(args: readonly string[], options: FfmpegOptions = {}): Promise<Buffer> {
  return runFfmpeg(args, options, ({ stdout }) => buffer(stdout));
}
