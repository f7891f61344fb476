export function concatenateBytes(...parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns a function like `concatenateBytes` that reuses its memory. `head` can be part of the previous result. */
export function createByteJoiner(): (head: Uint8Array, tail: Uint8Array) => Uint8Array {
  let buffer = new Uint8Array(0);
  return (head, tail) => {
    const byteCount = head.length + tail.length;
    if (byteCount > buffer.length) buffer = new Uint8Array(2 * byteCount);
    buffer.set(head);
    buffer.set(tail, head.length);
    return buffer.subarray(0, byteCount);
  };
}
