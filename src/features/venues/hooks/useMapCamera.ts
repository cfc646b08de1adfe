import type { Coordinates } from '@inkgrove/domain';
import { useState } from 'react';

import type { MapCamera } from '@/services/map/MapProps';

import { frameCamera, limitCamera, type MapViewport } from '../mapCamera';

interface MovedCamera {
  camera: MapCamera;
  frameKey: string;
  focus: Coordinates | undefined;
}

/**
 * Frames `focus`, or else `positions`, until the camera is moved. A new `focus` object, other
 * positions or another size frame the map again.
 */
export function useMapCamera(
  focus: Coordinates | undefined,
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

  return [
    moved?.camera ?? frameCamera(framedPositions, viewport),
    (camera) => setMoved({ camera: limitCamera(camera, viewport), frameKey, focus }),
  ];
}
