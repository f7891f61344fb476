import type { Canvas } from '@napi-rs/canvas';

import type { Rect, Size } from '../../src/core/graphics/displayList';
import type { OutputColor } from './videoColor';

const COLOR_CACHE_BIT_COUNT = 14;
/** No premultiplied pixel has this value, whose red exceeds its alpha. */
const INVALID_PIXEL = 1;

/** One raw video frame with straight alpha, assembled from canvases. */
export interface AtlasImage {
  /** ffmpeg's name. */
  pixelFormat: string;
  /** Updated in place. */
  bytes: Uint8Array;
  /** Returns a function that copies the canvas's current pixels to `bounds`, whose numbers must be even. */
  attachCanvas: (canvas: Canvas, bounds: Rect) => () => void;
}

interface ColorCache {
  entries: Uint16Array;
  /** Takes a premultiplied RGBA pixel, and returns the index in `entries` of its Y, Cb, Cr and alpha. */
  findEntry: (pixel: number) => number;
}

export function createRgbaImage(size: Size): AtlasImage {
  const bytes = new Uint8Array(size.width * size.height * 4);

  function copyCanvas(canvas: Canvas, { x, y, width, height }: Rect): void {
    const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
    for (let row = 0; row < height; row++) {
      bytes.set(data.subarray(row * width * 4, (row + 1) * width * 4), ((y + row) * size.width + x) * 4);
    }
  }

  return { pixelFormat: 'rgba', bytes, attachCanvas: (canvas, bounds) => () => copyCanvas(canvas, bounds) };
}

function createColorCache({ bitDepth, convertColor }: OutputColor): ColorCache {
  const keys = new Int32Array(2 ** COLOR_CACHE_BIT_COUNT).fill(INVALID_PIXEL);
  const entries = new Uint16Array(4 * keys.length);

  function storeEntry(pixel: number, slot: number): void {
    const alpha = pixel >>> 24;
    const getComponent = (shift: number): number => ((pixel >>> shift) & 255) / (alpha || 1);
    const yuv = convertColor([getComponent(0), getComponent(8), getComponent(16)]);
    entries.set([...yuv, (alpha / 255) * (2 ** bitDepth - 1)].map(Math.round), 4 * slot);
    keys[slot] = pixel;
  }

  function findEntry(pixel: number): number {
    const slot = Math.imul(pixel, 0x9e3779b1) >>> (32 - COLOR_CACHE_BIT_COUNT);
    if (keys[slot] !== pixel) storeEntry(pixel, slot);
    return 4 * slot;
  }

  return { entries, findEntry };
}

/**
 * Planar 4:2:0 with alpha, in the footage's own colors. Only the 2 × 2 blocks that changed are converted: ffmpeg would
 * convert every pixel of every frame, which costs more than drawing them.
 */
export function createYuvaImage(size: Size, color: OutputColor): AtlasImage {
  const pixelCount = size.width * size.height;
  const planes = new (color.bitDepth === 8 ? Uint8Array : Uint16Array)(pixelCount * 2.5);
  const [cbOffset, crOffset, alphaOffset] = [4, 5, 6].map((quarterCount) => quarterCount * (pixelCount >> 2));
  const { entries, findEntry } = createColorCache(color);

  function convertBlock(pixels: Int32Array, bounds: Rect, column: number, row: number): void {
    let cbSum = 0;
    let crSum = 0;
    let weightSum = 0;
    for (let y = row; y < row + 2; y++) {
      for (let x = column; x < column + 2; x++) {
        const entry = findEntry(pixels[y * bounds.width + x]);
        const index = (bounds.y + y) * size.width + bounds.x + x;
        planes[index] = entries[entry];
        planes[alphaOffset + index] = entries[entry + 3];
        // Weighted by alpha, so that transparent pixels do not desaturate an edge.
        const weight = entries[entry + 3] + 1;
        cbSum += entries[entry + 1] * weight;
        crSum += entries[entry + 2] * weight;
        weightSum += weight;
      }
    }
    const chromaIndex = ((bounds.y + row) >> 1) * (size.width >> 1) + ((bounds.x + column) >> 1);
    planes[cbOffset + chromaIndex] = Math.round(cbSum / weightSum);
    planes[crOffset + chromaIndex] = Math.round(crSum / weightSum);
  }

  function convertChangedBlocks(pixels: Int32Array, previousPixels: Int32Array, bounds: Rect): void {
    const { width, height } = bounds;
    for (let row = 0; row < height; row += 2) {
      for (let column = 0; column < width; column += 2) {
        const upperIndex = row * width + column;
        const lowerIndex = upperIndex + width;
        const difference =
          (pixels[upperIndex] ^ previousPixels[upperIndex]) |
          (pixels[upperIndex + 1] ^ previousPixels[upperIndex + 1]) |
          (pixels[lowerIndex] ^ previousPixels[lowerIndex]) |
          (pixels[lowerIndex + 1] ^ previousPixels[lowerIndex + 1]);
        if (difference !== 0) convertBlock(pixels, bounds, column, row);
      }
    }
    previousPixels.set(pixels);
  }

  return {
    pixelFormat: color.bitDepth === 8 ? 'yuva420p' : 'yuva420p10le',
    bytes: new Uint8Array(planes.buffer),
    attachCanvas(canvas, bounds) {
      const previousPixels = new Int32Array(bounds.width * bounds.height).fill(INVALID_PIXEL);
      return () => {
        const { buffer, byteOffset } = canvas.data();
        convertChangedBlocks(new Int32Array(buffer, byteOffset, previousPixels.length), previousPixels, bounds);
      };
    },
  };
}
