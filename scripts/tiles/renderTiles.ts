import { createHash } from 'node:crypto';

import { forEachInSlices, getTileId, type TileAddress } from '@inkgrove/domain';

import { drawTile } from './drawTile';
import { rasterizeTile } from './rasterizeTile';
import type { TileSource } from './tileSources';

const PROGRESS_INTERVAL = 2000;

function getOrCreate<Value>(
  cache: Map<string, Value>,
  content: string | Uint8Array,
  create: () => Value,
): Value {
  const key = createHash('sha256').update(content).digest('base64');
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

/** Returns PNG images by tile id. Tiles that look the same share one image object. */
export async function renderTiles(
  tiles: TileAddress[],
  getFeatures: TileSource,
): Promise<Map<number, Uint8Array>> {
  const imagesByTileId = new Map<number, Uint8Array>();
  const imagesBySvg = new Map<string, Uint8Array>();
  const imagesByContent = new Map<string, Uint8Array>();

  function renderImage(svg: string): Uint8Array {
    const image = rasterizeTile(svg);
    return getOrCreate(imagesByContent, image, () => image);
  }

  // resvg frees an image's native memory only when the event loop runs.
  await forEachInSlices(tiles, (tile, index) => {
    if (index % PROGRESS_INTERVAL === 0)
      console.log(`Rendering tile ${index + 1} of ${tiles.length}`);
    const svg = drawTile(tile, getFeatures(tile));
    imagesByTileId.set(
      getTileId(tile),
      getOrCreate(imagesBySvg, svg, () => renderImage(svg)),
    );
  });
  return imagesByTileId;
}
