import { getLapEndMs, type Gate, type Lap, type RunningLap } from '../../telemetry/lap';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import { formatGatePairs, formatLapPairs } from './srtWriter';

const CLOSING_TAG = '</font>';
/** The pairs that precede the lap keys, the running lap's pairs, and a complete lap's record. */
const LAP_PAIRS_PATTERN =
  /((?:\[(?:latitude|longitude|rel_alt|speed|rpm|lean): [^\]]*\] )*)((?:\[lap\w*: [^\]]*\] )*)(?:\[last_lap_\w+: [^\]]*\] )*/y;
const GATE_PAIRS_PATTERN = /\[gate_\w+: [^\]]*\] /g;

/** Everything that a file says about laps. */
export interface FileLaps {
  gate: Gate | null;
  /** In order, without overlap. */
  laps: readonly Lap[];
  replacedLaps: readonly Lap[];
  /** The lap that follows the last complete one. */
  runningLap: RunningLap | null;
  /** Blocks from this time on keep their running lap, which is the only record of a manual lap that never closed. */
  keepRunningLapFromMs: number;
}

export interface SrtLapRewriter {
  /** A chunk can end at any byte. */
  pushChunk: (chunk: Uint8Array) => void;
  /** Throws a FormatError unless every block of `blockTimesMs` was written. */
  finishRewrite: () => void;
}

/** A record goes in the first free block after its lap's end, or in an earlier one where the file ends too soon. */
export function assignRecordBlocks(blockTimesMs: ArrayLike<number>, laps: readonly Lap[]): Map<number, Lap> {
  let blockIndex = -1;
  return new Map(
    [...laps]
      .sort((first, second) => getLapEndMs(first) - getLapEndMs(second) || first.index - second.index)
      .map((lap, lapIndex) => {
        const dueIndex = Math.max(blockIndex, findFloorIndex(blockTimesMs, getLapEndMs(lap))) + 1;
        blockIndex = Math.min(dueIndex, blockTimesMs.length - laps.length + lapIndex);
        return [blockIndex, lap];
      }),
  );
}

/** Copies one of our SRT files with other lap and gate keys, and without a cut last block. No other byte changes. */
export function createSrtLapRewriter(
  blockTimesMs: ArrayLike<number>,
  { gate, laps, replacedLaps, runningLap, keepRunningLapFromMs }: FileLaps,
  writeText: (text: string) => void,
): SrtLapRewriter {
  const recordsByBlock = assignRecordBlocks(blockTimesMs, [...laps, ...replacedLaps]);
  let remainder = '';
  let blockIndex = 0;
  let lapIndex = 0;

  function findRunningLap(timeMs: number): RunningLap | null {
    while (lapIndex < laps.length && getLapEndMs(laps[lapIndex]) < timeMs) lapIndex++;
    const lap = lapIndex < laps.length ? laps[lapIndex] : runningLap;
    return lap !== null && lap.startMs < timeMs ? lap : null;
  }

  function rewriteBlock(block: string): string {
    const timeMs = blockTimesMs[blockIndex];
    const lineOffset = block.lastIndexOf('\n') + 1;
    LAP_PAIRS_PATTERN.lastIndex = lineOffset;
    const match = LAP_PAIRS_PATTERN.exec(block) as RegExpExecArray;
    const isKept = timeMs >= keepRunningLapFromMs;
    const blockLaps = {
      runningLap: isKept ? null : findRunningLap(timeMs),
      closedLap: recordsByBlock.get(blockIndex) ?? null,
    };
    const head = block.slice(0, lineOffset + match[1].length + (isKept ? match[2].length : 0));
    let tail = block.slice(lineOffset + match[0].length);
    if (blockIndex++ === 0) tail = tail.replace(GATE_PAIRS_PATTERN, '') + (gate === null ? '' : formatGatePairs(gate));
    return head + formatLapPairs(timeMs, blockLaps) + tail + CLOSING_TAG;
  }

  return {
    pushChunk(chunk) {
      // The files are ASCII, so no character spans two chunks.
      const blocks = (remainder + new TextDecoder().decode(chunk)).split(CLOSING_TAG);
      remainder = blocks.pop() ?? '';
      writeText(blocks.map(rewriteBlock).join(''));
    },
    finishRewrite() {
      if (blockIndex !== blockTimesMs.length) {
        throw new FormatError('invalidContent', `blockCount is ${blockIndex}, expected ${blockTimesMs.length}`);
      }
      writeText('\n\n');
    },
  };
}
