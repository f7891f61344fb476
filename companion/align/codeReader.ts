import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

import type { Size } from '../../src/core/graphics/displayList';
import { parseSyncCode, type SyncCode } from '../../src/core/recording/syncCode';

// A QR code is found at any angle without `tryRotate`. Downscaling finds one that is close and out of focus.
const READER_OPTIONS: ReaderOptions = { formats: ['QRCode'], tryRotate: false, tryInvert: false };

// Without this, the library downloads its WebAssembly from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** `luma` has one byte per pixel. QR codes of other kinds are ignored. */
export async function readSyncCodes(luma: Uint8Array, { width, height }: Size): Promise<SyncCode[]> {
  const pgmImage = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), luma]);
  return (await readBarcodes(pgmImage, READER_OPTIONS)).flatMap(({ text }) => parseSyncCode(text) ?? []);
}
