import type { Coordinates } from '@inkgrove/domain';
import { useState } from 'react';

import type { MapCamera } from '@/services/map/MapProps';

import {
  centerCamera,
  frameCamera,
  limitCamera,
  type MapFocus,
  type MapViewport,
} from '../mapCamera';

interface MovedCamera {
  camera: MapCamera;
  frameKey: string;
  focus: MapFocus | undefined;
}

/**
 * Frames `focus`, or else `positions`, until the camera is moved. A new `focus` object, other
 * positions or another size frame the map again.
 */
export function useMapCamera(
  focus: MapFocus | undefined,
  positions: readonly Coordinates[],
  viewport: MapViewport,
): [camera: MapCamera, moveCamera: (camera: MapCamera) => void] {
  const [moved, setMoved] = useState<MovedCamera | null>(null);
  const framedPositions = focus ? [focus] : positions;
  const frameKey = JSON.stringify([
    viewport.size,
    framedPositions.map(({ lat, lng }) => [lat, lng]),
  ]);
  if (moved && (moved.frameKey !== frameKey || moved.focus !== focus)) setMoved(null);

  const framedCamera =
    focus?.zoom === undefined
      ? frameCamera(framedPositions, viewport)
      : centerCamera(focus, focus.zoom, viewport);

  return [
    moved?.camera ?? framedCamera,
    (camera) => setMoved({ camera: limitCamera(camera, viewport), frameKey, focus }),
  ];
}
