import { createSrtAppender, type RecordingStart, type SrtBlock } from '../../src/core/formats/srt/srtWriter';
import { TextBuffer } from '../../src/core/formats/textBuffer';

/** Like `createSrtAppender`, for one block's text at a time. */
export function createSrtFormatter(start: RecordingStart): (block: SrtBlock) => string {
  const appendBlock = createSrtAppender(start);
  const buffer = new TextBuffer();
  return (block) => {
    appendBlock(buffer, block);
    return buffer.takeText();
  };
}
