import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { Size } from '../../src/core/graphics/displayList';
import { runFfmpeg } from './ffmpeg';
import { buildFootageInput, type Footage } from './footage';
import type { TimeRange } from './timeRange';

/** One consumer of the decoded frames. */
export interface LumaOutput {
  /** ffmpeg filters that give gray frames of `size`. */
  filters: string;
  size: Size;
  /** May retain `luma`. `timeMs` is the frame's own timestamp, in footage time. */
  handleFrame: (luma: Uint8Array, timeMs: number) => void | Promise<void>;
}

export interface DecodeOptions {
  range?: TimeRange;
  isKeyframesOnly?: boolean;
  signal?: AbortSignal;
}

/** Equal ranges leave the luma as it is, which is the scaler's fast path. */
export function buildLumaFilter({ width, height }: Size, algorithm: string): string {
  return `scale=${width}:${height}:flags=${algorithm}:in_range=pc:out_range=pc,format=gray`;
}

async function* splitFrames(pixels: AsyncIterable<Buffer>, frameByteCount: number): AsyncGenerator<Uint8Array> {
  let frame = Buffer.allocUnsafe(frameByteCount);
  let filledCount = 0;
  for await (const chunk of pixels) {
    for (let offset = 0; offset < chunk.length;) {
      const copiedCount = chunk.copy(frame, filledCount, offset);
      offset += copiedCount;
      filledCount += copiedCount;
      if (filledCount < frameByteCount) break;
      yield frame;
      frame = Buffer.allocUnsafe(frameByteCount);
      filledCount = 0;
    }
  }
}

/** Reads the lines of ffmpeg's `metadata` filter, whose timestamps are in microseconds. */
async function readTimestampMs(lines: AsyncIterator<string>): Promise<number> {
  for (let line = await lines.next(); !line.done; line = await lines.next()) {
    const match = / pts:(-?\d+)/.exec(line.value);
    if (match !== null) return Number(match[1]) / 1000;
  }
  throw new Error('a decoded frame has no timestamp');
}

async function transferFrames(output: LumaOutput, [pixels, timestamps]: Readable[], originMs: number): Promise<void> {
  const lines = createInterface(timestamps)[Symbol.asyncIterator]();
  for await (const luma of splitFrames(pixels, output.size.width * output.size.height)) {
    await output.handleFrame(luma, originMs + (await readTimestampMs(lines)));
  }
}

/** Decodes the footage once for all `outputs`, unrotated and without deblocking, which analysis does not need. */
export async function decodeLumaFrames(
  footage: Footage,
  outputs: readonly LumaOutput[],
  { range, isKeyframesOnly, signal }: DecodeOptions,
): Promise<void> {
  const { args: inputArgs, originMs } = buildFootageInput(footage, range);
  const getPixelPipe = (index: number): number => 3 + 2 * index;
  // Raw video has no timestamps. The metadata filter prints them for each frame that has any metadata.
  const filterChains = [
    `[0:V:0]settb=AVTB,metadata=add:key=k:value=1,split=${outputs.length}${outputs.map((_, index) => `[in${index}]`).join('')}`,
    ...outputs.map(
      ({ filters }, index) =>
        `[in${index}]${filters},metadata=print:key=k:direct=1:file='pipe\\:${getPixelPipe(index) + 1}'[out${index}]`,
    ),
  ];
  const args = [
    ...(isKeyframesOnly ? ['-discard', 'nokey', '-skip_frame', 'nokey'] : []),
    ...['-noautorotate', '-skip_loop_filter', 'all', ...inputArgs],
    ...['-filter_complex_threads', '1', '-filter_complex', filterChains.join(';')],
    ...outputs.flatMap((_, index) => [
      ...['-map', `[out${index}]`, '-fps_mode', 'passthrough', '-enc_time_base', '1/1000000', '-threads', '1'],
      ...['-f', 'rawvideo', `pipe:${getPixelPipe(index)}`],
    ]),
  ];
  await runFfmpeg(args, { extraOutputCount: 2 * outputs.length, signal }, ({ extraOutputs }) =>
    Promise.all(outputs.map((output, index) => transferFrames(output, extraOutputs.slice(2 * index), originMs))),
  );
}
