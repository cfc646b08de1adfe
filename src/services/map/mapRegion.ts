import { projectCoordinates, TILE_SIZE, unprojectPoint } from '@inkgrove/domain';
import type { Camera, Region } from 'react-native-maps';

import type { MapCamera, MapSize } from './MapProps';

/** Google Maps throws on a region while its view has no layout yet; a camera needs none. */
export function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, heading: 0, pitch: 0 };
}

/** Apple Maps has no zoom level, so it is given the region to show. */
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

/** Android centres its region between the edge latitudes, which is not the middle of the view. */
export function convertBoundsToCamera(region: Region, size: MapSize): MapCamera {
  const { latitude, longitude: lng, latitudeDelta } = region;
  const top = projectCoordinates({ lat: latitude + latitudeDelta / 2, lng }, 0);
  const bottom = projectCoordinates({ lat: latitude - latitudeDelta / 2, lng }, 0);
  const { lat } = unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 }, 0);
  return convertRegionToCamera({ ...region, latitude: lat }, size);
}
