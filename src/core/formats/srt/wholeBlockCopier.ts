const CLOSING_TAG = new TextEncoder().encode('</font>');
const BLOCK_SEPARATOR = new TextEncoder().encode('\n\n');

interface WholeBlockCopier {
  pushChunk: (chunk: Uint8Array) => void;
  finishCopy: () => void;
}

/**
 * Copies one of our SRT files without the cut block that a kill or a full disk can leave at its end.
 * Other readers would accept that block's partial coordinate as a position.
 */
export function createWholeBlockCopier(writeBytes: (bytes: Uint8Array) => void): WholeBlockCopier {
  let heldChunks: Uint8Array[] = [];
  let precedingBytes: number[] = [];
  let hasWrittenBlock = false;

  /** Returns the offset after the last closing tag that ends in `chunk`, or 0. */
  function findLastBlockEnd(chunk: Uint8Array): number {
    const getByte = (offset: number): number =>
      offset >= 0 ? chunk[offset] : precedingBytes[precedingBytes.length + offset];
    const isTagEnd = (endOffset: number): boolean =>
      CLOSING_TAG.every((byte, index) => getByte(endOffset - CLOSING_TAG.length + index) === byte);
    let endOffset = chunk.length;
    while (endOffset > 0 && !isTagEnd(endOffset)) endOffset--;
    return endOffset;
  }

  return {
    pushChunk(chunk) {
      const endOffset = findLastBlockEnd(chunk);
      if (endOffset > 0) {
        for (const bytes of [...heldChunks, chunk.slice(0, endOffset)]) writeBytes(bytes);
        heldChunks = [];
        hasWrittenBlock = true;
      }
      if (endOffset < chunk.length) heldChunks.push(chunk.slice(endOffset));
      precedingBytes = [...precedingBytes, ...chunk.subarray(-CLOSING_TAG.length)].slice(-CLOSING_TAG.length);
    },
    finishCopy() {
      if (hasWrittenBlock) writeBytes(BLOCK_SEPARATOR);
    },
  };
}
