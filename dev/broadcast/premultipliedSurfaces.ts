import type { CanvasKit, Surface } from 'canvaskit-wasm';

/**
 * Makes `Skia.Surface.Make` return what it returns on a phone: a premultiplied raster surface. CanvasKit's default is
 * unpremultiplied, which turns each copy of a gauge's static layer into a conversion of every pixel.
 */
export function installPremultipliedSurfaces(canvasKit: CanvasKit): void {
  const format = {
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };

  function createSurface(width: number, height: number): Surface | null {
    const pixels = canvasKit.Malloc(Uint8Array, width * height * 4);
    const surface = canvasKit.MakeRasterDirectSurface({ width, height, ...format }, pixels, width * 4);
    if (surface === null) return null;
    surface.dispose = () => {
      surface.delete();
      canvasKit.Free(pixels);
    };
    return surface;
  }

  canvasKit.MakeSurface = createSurface;
}
