import { listTilesInRectangle, projectCoordinates, type TileAddress } from '@inkgrove/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapCamera, MapProps, MapSize } from './MapProps';
import { prepareTileDirectory } from './prepareTileDirectory';
import { usePreparedTiles } from './usePreparedTiles';

export interface ExtractedTiles {
  directoryUri: string;
  /** Rises when files are added, which the native map may already have found missing. */
  revision: number;
}

/** Lists the tiles in view and half a screen around it, at each level that the map may ask for. */
function listTilesInView({ center, zoom }: MapCamera, { width, height }: MapSize): TileAddress[] {
  // Apple Maps asks for one level lower, because the tiles are 512 pixels wide.
  const tileZooms = new Set([Math.floor(zoom) - 1, Math.floor(zoom), Math.round(zoom)]);
  return [...tileZooms].flatMap((tileZoom) => {
    const { x, y } = projectCoordinates(center, tileZoom);
    const rectangle = { left: x - width, top: y - height, right: x + width, bottom: y + height };
    return listTilesInRectangle(rectangle, tileZoom);
  });
}

/** Extracts the tiles around `camera` whenever it moves. Null until the first view has its tiles. */
export function useExtractedTiles({ camera, size, onError }: MapProps): ExtractedTiles | null {
  const directory = usePreparedTiles(prepareTileDirectory, onError);
  const [revision, setRevision] = useState(0);
  const reportFailure = useEffectEvent(onError);
  const {
    center: { lat, lng },
    zoom,
  } = camera;
  const { width, height } = size;

  useEffect(() => {
    directory
      ?.extractTiles(listTilesInView({ center: { lat, lng }, zoom }, { width, height }))
      .then((fileCount) =>
        setRevision((previous) => (fileCount > 0 ? previous + 1 : previous || 1)),
      )
      .catch((error: unknown) => reportFailure(error));
  }, [directory, lat, lng, zoom, width, height]);

  return directory && revision > 0 ? { directoryUri: directory.uri, revision } : null;
}
