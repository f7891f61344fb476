import fc from 'fast-check';

export const chunkSizesArbitrary = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 244 })),
  {
    minLength: 1,
  },
);

/** Splits `bytes` into chunks whose sizes repeat `chunkSizes`. */
export function splitBytes(bytes, chunkSizes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
    chunks.push(bytes.subarray(offset, offset + chunkSizes[chunks.length % chunkSizes.length]));
  }
  return chunks;
}
