import { Asset } from 'expo-asset';
import type { Tile } from 'pigeon-maps';
import {
  createContext,
  type CSSProperties,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';

import { parseTileArchive, type TileImages } from '@/services/map/tileArchive';

import tileArchiveAsset from '../../assets/map/world.inktiles';

/** react-native-maps looks this many levels up for a tile to enlarge. */
const MAX_PARENT_DEPTH = 3;

export const TileImagesContext = createContext<TileImages>(new Map());

export async function loadTileImages(): Promise<TileImages> {
  const response = await fetch(Asset.fromModule(tileArchiveAsset).uri);
  return parseTileArchive(new Uint8Array(await response.arrayBuffer()));
}

function getTileBackground(images: TileImages, tilePath: string): CSSProperties {
  const [zoom = 0, x = 0, y = 0] = tilePath.split('/').map(Number);
  for (let depth = 0; depth <= MAX_PARENT_DEPTH; depth++) {
    const image = images.get(`${zoom - depth}/${x >> depth}/${y >> depth}`);
    if (!image) continue;
    const scale = 2 ** depth;
    const getOffset = (index: number): number => ((index % scale) * 100) / Math.max(1, scale - 1);
    return {
      backgroundImage: `url(data:image/png;base64,${btoa(Array.from(image, (byte) => String.fromCharCode(byte)).join(''))})`,
      backgroundSize: `${scale * 100}%`,
      backgroundPosition: `${getOffset(x)}% ${getOffset(y)}%`,
    };
  }
  return {};
}

interface BrowserTileProps {
  /** Its `url` is the path in the archive. */
  tile: Tile;
  tileLoaded: () => void;
}

export function BrowserTile({ tile, tileLoaded }: BrowserTileProps): ReactElement {
  const { url, left, top, width, height } = tile;
  const images = use(TileImagesContext);
  const background = useMemo(() => getTileBackground(images, url), [images, url]);
  // pigeon-maps passes a new `tileLoaded` on each render, and re-renders when it is called.
  const reportLoaded = useEffectEvent(tileLoaded);
  useEffect(() => reportLoaded(), [url]);
  return <div style={{ position: 'absolute', left, top, width, height, ...background }} />;
}
