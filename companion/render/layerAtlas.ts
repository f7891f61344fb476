import { areDisplayListsEqual, type DisplayList, type Rect, type Size } from '../../src/core/graphics/displayList';
import { paintLayers, type Layer } from '../canvas/layers';
import { createNodeCanvas } from '../canvas/nodeCanvas';
import type { AtlasImage } from './atlasImages';

interface LayerGroup {
  layers: Layer[];
  frameBounds: Rect;
}

type AtlasTile = LayerGroup & { atlasBounds: Rect };

/** The layers packed into one small image, so that the empty part of the frame is never drawn or copied. */
export interface LayerAtlas {
  size: Size;
  /** They never overlap in the frame. */
  tiles: AtlasTile[];
  image: AtlasImage;
  paintFrame: (telemetryMs: number) => void;
}

function mergeOverlappingLayers(layers: readonly Layer[]): LayerGroup[] {
  const groups: LayerGroup[] = [];
  function addGroup(group: LayerGroup): void {
    const a = group.frameBounds;
    const index = groups.findIndex(
      ({ frameBounds: b }) =>
        a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height,
    );
    if (index < 0) return void groups.push(group);
    const [{ frameBounds: b, layers: otherLayers }] = groups.splice(index, 1);
    const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
    const [width, height] = [Math.max(a.x + a.width, b.x + b.width) - x, Math.max(a.y + a.height, b.y + b.height) - y];
    const members = layers.filter((layer) => group.layers.includes(layer) || otherLayers.includes(layer));
    addGroup({ layers: members, frameBounds: { x, y, width, height } });
  }
  for (const layer of layers) addGroup({ layers: [layer], frameBounds: layer.bounds });
  return groups;
}

/** Fills rows from the tallest group down. The atlas is as wide as the first two groups, or as the widest. */
function packGroups(groups: readonly LayerGroup[]): Pick<LayerAtlas, 'size' | 'tiles'> {
  const sortedGroups = groups.toSorted((a, b) => b.frameBounds.height - a.frameBounds.height);
  const widths = sortedGroups.map(({ frameBounds }) => frameBounds.width);
  const size = { width: Math.max(widths[0] + (widths[1] ?? 0), ...widths), height: 0 };
  let [x, y] = [0, 0];
  const tiles = sortedGroups.map((group) => {
    const { width, height } = group.frameBounds;
    if (x + width > size.width) [x, y] = [0, size.height];
    const atlasBounds = { x, y, width, height };
    size.height = Math.max(size.height, y + height);
    x += width;
    return { ...group, atlasBounds };
  });
  return { size, tiles };
}

function createTilePainter(
  { layers, frameBounds, atlasBounds }: AtlasTile,
  image: AtlasImage,
): LayerAtlas['paintFrame'] {
  const staticCanvas = createNodeCanvas(atlasBounds);
  paintLayers(
    staticCanvas.getContext('2d'),
    layers,
    layers.map((layer) => layer.staticLayer),
    frameBounds,
  );
  const canvas = createNodeCanvas(atlasBounds);
  const context = canvas.getContext('2d');
  const copyToImage = image.attachCanvas(canvas, atlasBounds);
  let paintedLists: DisplayList[] | null = null;
  return (telemetryMs) => {
    const lists = layers.map((layer) => layer.buildDynamicLayer(telemetryMs));
    if (paintedLists?.every((list, index) => areDisplayListsEqual(list, lists[index]))) return;
    paintedLists = lists;
    context.clearRect(0, 0, atlasBounds.width, atlasBounds.height);
    context.drawImage(staticCanvas, 0, 0);
    paintLayers(context, layers, lists, frameBounds);
    copyToImage();
  };
}

/** `layers` must not be empty. */
export function createLayerAtlas(layers: readonly Layer[], createImage: (size: Size) => AtlasImage): LayerAtlas {
  const { size, tiles } = packGroups(mergeOverlappingLayers(layers));
  const image = createImage(size);
  const tilePainters = tiles.map((tile) => createTilePainter(tile, image));
  return { size, tiles, image, paintFrame: (timeMs) => tilePainters.forEach((paintTile) => paintTile(timeMs)) };
}
