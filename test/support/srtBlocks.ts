import {
  appendSrtBlock,
  createSrtLayout,
  type RecordingStart,
  type SrtBlock,
} from '../../src/core/formats/srt/srtWriter';
import { TextBuffer } from '../../src/core/formats/textBuffer';

/** Like `appendSrtBlock`, for one block's text at a time. */
export function createSrtFormatter(start: RecordingStart): (block: SrtBlock) => string {
  const layout = createSrtLayout(start);
  const buffer = new TextBuffer();
  return (block) => {
    appendSrtBlock(buffer, layout, block);
    return buffer.takeText();
  };
}
