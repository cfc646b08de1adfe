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

import { parseTileArchive, type TileArchive } from '@/services/map/tileArchive';

import tileArchiveAsset from '../../assets/map/world.inktiles';

export const TileArchiveContext = createContext<TileArchive | null>(null);

export async function loadTileArchive(): Promise<TileArchive> {
  const response = await fetch(Asset.fromModule(tileArchiveAsset).uri);
  return parseTileArchive(new Uint8Array(await response.arrayBuffer()));
}

function getTileBackground(archive: TileArchive | null, tilePath: string): CSSProperties {
  const [zoom = 0, x = 0, y = 0] = tilePath.split('/').map(Number);
  const storedTile = archive?.findStoredTile({ zoom, x, y });
  if (!archive || !storedTile) return {};
  const image = Array.from(archive.readImage(storedTile), (byte) => String.fromCharCode(byte));
  const scale = 2 ** (zoom - storedTile.zoom);
  const getOffset = (index: number): number => ((index % scale) * 100) / Math.max(1, scale - 1);
  return {
    backgroundImage: `url(data:image/png;base64,${btoa(image.join(''))})`,
    backgroundSize: `${scale * 100}%`,
    backgroundPosition: `${getOffset(x)}% ${getOffset(y)}%`,
  };
}

interface BrowserTileProps {
  /** Its `url` is the path in the archive. */
  tile: Tile;
  tileLoaded: () => void;
}

export function BrowserTile({ tile, tileLoaded }: BrowserTileProps): ReactElement {
  const { url, left, top, width, height } = tile;
  const archive = use(TileArchiveContext);
  const background = useMemo(() => getTileBackground(archive, url), [archive, url]);
  // pigeon-maps passes a new `tileLoaded` on each render, and re-renders when it is called.
  const reportLoaded = useEffectEvent(tileLoaded);
  useEffect(() => reportLoaded(), [url]);
  return <div style={{ position: 'absolute', left, top, width, height, ...background }} />;
}
