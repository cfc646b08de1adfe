import { calculateBounds, type Coordinates, type VenueType } from '@inkgrove/domain';
import type { Geometry, Position } from 'geojson';

import { type ExtractFeature, listTags } from '../tiles/readStreetExtract';

export interface ExtractVenue extends Coordinates {
  name: string;
  type: VenueType;
}

const VENUE_TYPES_BY_TAG: Record<string, VenueType> = {
  'amenity=library': 'library',
  'shop=books': 'bookshop',
  'amenity=cafe': 'cafe',
  'tourism=museum': 'museum',
  'leisure=park': 'park',
  'amenity=university': 'university',
  'amenity=arts_centre': 'cultural_centre',
  'amenity=community_centre': 'cultural_centre',
  // Protomaps layers
  'pois=library': 'library',
  'pois=books': 'bookshop',
  'pois=cafe': 'cafe',
  'pois=museum': 'museum',
  'pois=park': 'park',
  'pois=university': 'university',
};
const CLOSED_TAGS = ['access=private', 'access=no'];

function listPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    default:
      // osmium exports a building's outline as a line too, beside its polygon.
      return [];
  }
}

/** Returns the named public venues among `features`. An area is placed at its middle. */
export function listExtractVenues(features: ExtractFeature[]): ExtractVenue[] {
  return features.flatMap(({ geometry, properties }) => {
    const { name } = properties;
    const tags = listTags(properties);
    const type = tags.map((tag) => VENUE_TYPES_BY_TAG[tag]).find(Boolean);
    if (!type || typeof name !== 'string' || tags.some((tag) => CLOSED_TAGS.includes(tag)))
      return [];
    const points = listPositions(geometry).map(([lng = NaN, lat = NaN]) => ({ lat, lng }));
    if (points.length === 0) return [];
    const { west, south, east, north } = calculateBounds(points);
    return [{ name, type, lat: (south + north) / 2, lng: (west + east) / 2 }];
  });
}
