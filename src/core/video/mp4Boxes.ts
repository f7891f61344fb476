import { concatenateBytes } from '../runtime/concatenateBytes';
import type { RandomAccessFile } from '../runtime/fileStore';

/** ISO/IEC 14496-12. A box is its size, its four-letter type and its content. Here a `Box` includes that header. */
export type Box = Uint8Array;

export const BOX_HEADER_BYTES = 8;
/** With a 64-bit size. */
export const LARGE_BOX_HEADER_BYTES = 16;
export const UINT32_RANGE = 2 ** 32;

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * UINT32_RANGE + view.getUint32(offset + 4);
}

export function splitUint64(value: number): [high: number, low: number] {
  return [Math.floor(value / UINT32_RANGE), value % UINT32_RANGE];
}

export function getBoxType(box: Box): string {
  return String.fromCharCode(box[4], box[5], box[6], box[7]);
}

export function listChildBoxes(parent: Box): Box[] {
  const view = createView(parent);
  const children: Box[] = [];
  for (let offset = BOX_HEADER_BYTES; offset < parent.length;) {
    const size = view.getUint32(offset);
    if (size < BOX_HEADER_BYTES || offset + size > parent.length) {
      throw new RangeError(`A child of ${getBoxType(parent)} has size ${size} at offset ${offset} of ${parent.length}`);
    }
    children.push(parent.subarray(offset, (offset += size)));
  }
  return children;
}

export function filterChildBoxes(parent: Box, type: string): Box[] {
  return listChildBoxes(parent).filter((box) => getBoxType(box) === type);
}

/** Follows `typePath` from `root`. Throws when a box is missing. */
export function getDescendantBox(root: Box, ...typePath: string[]): Box {
  return typePath.reduce((parent, type) => {
    const box = filterChildBoxes(parent, type).at(0);
    if (box === undefined) throw new RangeError(`${getBoxType(parent)} has no ${type} box`);
    return box;
  }, root);
}

/** A string is ASCII, and an array holds big-endian 32-bit words. */
type BytesLike = Uint8Array | string | number[];

function encodeBytes(part: BytesLike): Uint8Array {
  if (typeof part === 'string') return new TextEncoder().encode(part);
  if (!Array.isArray(part)) return part;
  const bytes = new Uint8Array(part.length * 4);
  const view = createView(bytes);
  part.forEach((word, index) => view.setUint32(index * 4, word));
  return bytes;
}

export function joinBytes(...parts: BytesLike[]): Uint8Array {
  return concatenateBytes(...parts.map(encodeBytes));
}

export function buildBox(type: string, ...content: BytesLike[]): Box {
  const box = joinBytes([0], type, ...content);
  createView(box).setUint32(0, box.length);
  return box;
}

export interface BoxLocation {
  type: string;
  startOffset: number;
  endOffset: number;
}

/** The top-level box at `startOffset`, or null unless the file holds all of it. */
export function locateBox(file: RandomAccessFile, startOffset: number, fileSizeBytes: number): BoxLocation | null {
  const header = file.readBytesAt(startOffset, LARGE_BOX_HEADER_BYTES);
  if (header.length < LARGE_BOX_HEADER_BYTES) return null;
  const view = createView(header);
  const size = view.getUint32(0) === 1 ? readUint64(view, BOX_HEADER_BYTES) : view.getUint32(0);
  const endOffset = startOffset + size;
  return size < BOX_HEADER_BYTES || endOffset > fileSizeBytes
    ? null
    : { type: getBoxType(header), startOffset, endOffset };
}

export function readBox(file: RandomAccessFile, { startOffset, endOffset }: BoxLocation): Box {
  return file.readBytesAt(startOffset, endOffset - startOffset);
}
