import { projectCoordinates, TILE_SIZE, unprojectPoint } from '@inkgrove/domain';
import type { Region } from 'react-native-maps';

import type { MapCamera, MapSize } from './MapProps';

// Apple Maps has no zoom level, so the zoom is converted to and from the visible region.

export function convertCameraToRegion({ center, zoom }: MapCamera, size: MapSize): Region {
  const { x, y } = projectCoordinates(center, zoom);
  const north = unprojectPoint({ x, y: y - size.height / 2 }, zoom).lat;
  const south = unprojectPoint({ x, y: y + size.height / 2 }, zoom).lat;
  return {
    latitude: center.lat,
    longitude: center.lng,
    // The smaller half-span keeps the region inside the view, so the width decides the zoom.
    latitudeDelta: 2 * Math.min(north - center.lat, center.lat - south),
    longitudeDelta: (360 * size.width) / (TILE_SIZE * 2 ** zoom),
  };
}

export function convertRegionToCamera(region: Region, size: MapSize): MapCamera {
  // Android reports a negative span for a view that crosses the antimeridian.
  const longitudeDelta =
    region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center: { lat: region.latitude, lng: region.longitude },
    zoom: Math.log2((360 * size.width) / (TILE_SIZE * longitudeDelta)),
  };
}
