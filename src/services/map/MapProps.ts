import type { Coordinates } from '@inkgrove/domain';
import type { ReactElement } from 'react';

export interface MapCamera {
  center: Coordinates;
  /** The Web Mercator zoom level; it can be fractional. */
  zoom: number;
}

/** In screen points. */
export interface MapSize {
  width: number;
  height: number;
}

export interface MapMarker {
  /** Must change with `content`, because Android draws a marker from a snapshot of its view. */
  key: string;
  position: Coordinates;
  /** Drawn in a box of `size` whose centre lies `offsetY` points below `position`. */
  content: ReactElement;
  size: MapSize;
  offsetY: number;
  zIndex: number;
  /** The accessible name. */
  label: string;
  onPress?: () => void;
}

export interface MapProps {
  size: MapSize;
  /** The map moves here whenever this differs from the last camera it reported. */
  camera: MapCamera;
  minZoom: number;
  /** A map may let a gesture exceed this; the caller then passes a `camera` within it. */
  maxZoom: number;
  markers: MapMarker[];
  isInteractive: boolean;
  /** Shown until the tile archive is ready. */
  loadingPlaceholder: ReactElement;
  /** Called when a gesture or an animation ends. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (position: Coordinates) => void;
  /** Called when the tile archive cannot be read. */
  onError: (error: unknown) => void;
}
