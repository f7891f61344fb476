import { RobotoCondensed_700Bold } from '@expo-google-fonts/roboto-condensed/700Bold';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import type { OverlayRasterizer } from '../core/capture/ports';
import { createSkiaPainter, type PaintDisplayList } from './skiaPainter';
import { createSkiaRasterizer } from './skiaRasterizer';

let painter: Promise<PaintDisplayList> | undefined;

async function createAppPainter(): Promise<PaintDisplayList> {
  const asset = await Asset.fromModule(RobotoCondensed_700Bold).downloadAsync();
  const fontUri = asset.localUri ?? asset.uri;
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(fontUri));
  if (typeface === null) throw new Error(`Skia could not decode the bundled font at ${fontUri}`);
  return createSkiaPainter(Skia, typeface);
}

/** The painter that screens and the stream share. The bundled font is read once. */
export function loadAppPainter(): Promise<PaintDisplayList> {
  painter ??= createAppPainter();
  return painter;
}

export async function loadOverlayRasterizer(): Promise<OverlayRasterizer> {
  return createSkiaRasterizer(Skia, await loadAppPainter());
}
