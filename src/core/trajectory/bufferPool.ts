/** Memory that the passes and parts of one log reuse, because an engine frees unused buffers late. */
export interface BufferPool {
  freeTapes: Float64Array[];
  /** The content is arbitrary, and valid until the next call with the same `key`. */
  acquireColumn: (key: string, length: number) => Float64Array;
}

export function createBufferPool(): BufferPool {
  const columnByKey = new Map<string, Float64Array>();
  return {
    freeTapes: [],
    acquireColumn(key, length) {
      const pooledColumn = columnByKey.get(key);
      const column = pooledColumn && pooledColumn.length >= length ? pooledColumn : new Float64Array(length);
      columnByKey.set(key, column);
      return column.subarray(0, length);
    },
  };
}
