import { runToCompletion } from '../../src/core/runtime/computation';
import { createView, locateBox, readBox, readUint64 } from '../../src/core/video/mp4Boxes';
import { parseMovieBox } from '../../src/core/video/mp4Index';

/** The monotonic time in each frame of an indexed part or a clip from the headless encoder. */
export function readFrameTimesMs({ fileStore }, filePath) {
  const file = fileStore.openRandomAccess(filePath);
  let box = { type: '', endOffset: 0 };
  while (box.type !== 'moov') box = locateBox(file, box.endOffset, fileStore.getFileSize(filePath));
  const [{ offsets }] = runToCompletion(parseMovieBox(readBox(file, box)));
  const timesMs = offsets
    .slice(0, offsets.length)
    .map((offset) => readUint64(createView(file.readBytesAt(offset, 8)), 0));
  file.close();
  return timesMs;
}
