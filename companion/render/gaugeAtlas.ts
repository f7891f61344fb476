import { areDisplayListsEqual, type DisplayList, type Rect, type Size } from '../../src/core/graphics/displayList';
import type { Gauge, GaugeValues } from '../../src/core/graphics/gauges/gauge';
import { paintDisplayList } from '../canvas/canvasPainter';
import { createNodeCanvas } from '../canvas/nodeCanvas';
import type { AtlasImage } from './atlasImages';

interface AtlasTile {
  gauge: Gauge;
  /** In the atlas. `gauge.bounds` is its position in the video. */
  bounds: Rect;
}

/** The gauges packed into one small image, so that the empty part of the frame is never drawn or copied. */
export interface GaugeAtlas {
  size: Size;
  tiles: AtlasTile[];
  image: AtlasImage;
  paintValues: (values: GaugeValues) => void;
}

/** Fills rows from the tallest gauge down. The atlas is as wide as the first two gauges, or as the widest. */
function packGauges(gauges: readonly Gauge[]): Pick<GaugeAtlas, 'size' | 'tiles'> {
  const sortedGauges = gauges.toSorted((a, b) => b.bounds.height - a.bounds.height);
  const widths = sortedGauges.map(({ bounds }) => bounds.width);
  const size = { width: Math.max(widths[0] + (widths[1] ?? 0), ...widths), height: 0 };
  let [x, y] = [0, 0];
  const tiles = sortedGauges.map((gauge) => {
    const { width, height } = gauge.bounds;
    if (x + width > size.width) [x, y] = [0, size.height];
    const bounds = { x, y, width, height };
    size.height = Math.max(size.height, y + height);
    x += width;
    return { gauge, bounds };
  });
  return { size, tiles };
}

function createTilePainter({ gauge, bounds }: AtlasTile, image: AtlasImage): GaugeAtlas['paintValues'] {
  const staticCanvas = createNodeCanvas(bounds);
  paintDisplayList(staticCanvas.getContext('2d'), gauge.staticLayer);
  const canvas = createNodeCanvas(bounds);
  const context = canvas.getContext('2d');
  const copyToImage = image.attachCanvas(canvas, bounds);
  let paintedLayer: DisplayList | null = null;
  return (values) => {
    const dynamicLayer = gauge.buildDynamicLayer(values);
    if (paintedLayer !== null && areDisplayListsEqual(dynamicLayer, paintedLayer)) return;
    paintedLayer = dynamicLayer;
    context.clearRect(0, 0, bounds.width, bounds.height);
    context.drawImage(staticCanvas, 0, 0);
    paintDisplayList(context, dynamicLayer);
    copyToImage();
  };
}

/** `gauges` must not be empty. */
export function createGaugeAtlas(gauges: readonly Gauge[], createImage: (size: Size) => AtlasImage): GaugeAtlas {
  const { size, tiles } = packGauges(gauges);
  const image = createImage(size);
  const tilePainters = tiles.map((tile) => createTilePainter(tile, image));
  return { size, tiles, image, paintValues: (values) => tilePainters.forEach((paintTile) => paintTile(values)) };
}
