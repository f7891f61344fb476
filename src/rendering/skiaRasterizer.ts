import type { Skia, SkImage } from '@shopify/react-native-skia';

import type { OverlayRasterizer } from '../core/capture/ports';
import type { PaintDisplayList } from './skiaPainter';

// Values of Skia's ColorType, AlphaType and BlendMode. Importing the enums would load the native module.
const PREMULTIPLIED_RGBA = { colorType: 4, alphaType: 2 } as const;
const SOURCE_BLEND_MODE = 1;

/** Paints on CPU surfaces, which need no read-back from the GPU and still work in the background. */
export function createSkiaRasterizer(skia: typeof Skia, paintDisplayList: PaintDisplayList): OverlayRasterizer {
  const transparent = skia.Color('#00000000');
  const copyPaint = skia.Paint();
  copyPaint.setAntiAlias(false);
  copyPaint.setBlendMode(SOURCE_BLEND_MODE);

  return {
    createSurface({ width, height }) {
      const surface = skia.Surface.Make(width, height);
      if (surface === null) throw new Error(`Skia could not allocate a surface of ${width}x${height} pixels`);
      const canvas = surface.getCanvas();
      const imageInfo = { width, height, ...PREMULTIPLIED_RGBA };
      let staticImage: SkImage | undefined;

      return {
        setStaticLayer(displayList) {
          canvas.clear(transparent);
          paintDisplayList(canvas, displayList);
          staticImage?.dispose();
          staticImage = surface.makeImageSnapshot();
        },
        renderPixels(dynamicLayer) {
          if (staticImage === undefined) canvas.clear(transparent);
          else canvas.drawImage(staticImage, 0, 0, copyPaint);
          paintDisplayList(canvas, dynamicLayer);
          const pixels = canvas.readPixels(0, 0, imageInfo);
          if (pixels === null) throw new Error(`Skia could not read a surface of ${width}x${height} pixels`);
          return pixels as Uint8Array;
        },
        dispose() {
          staticImage?.dispose();
          surface.dispose();
        },
      };
    },
  };
}
