import {
  type Coordinates,
  createSearchIndex,
  createVenueIndex,
  searchVenues,
  type Town,
  type Venue,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { GeoData } from './useGeoData';

export interface PlaceSearch {
  /** Venues nearest to the origin first, then towns. */
  results: (Venue | Town)[];
  isIndexing: boolean;
}

const MAX_TOWN_RESULT_COUNT = 3;

export function usePlaceSearch(
  { venues, towns }: GeoData,
  query: string,
  origin: Coordinates,
): PlaceSearch {
  const { data: venueIndex } = useQuery({
    queryKey: ['venueIndex'],
    queryFn: () => createVenueIndex(venues),
    staleTime: 'static',
  });
  const { data: townIndex } = useQuery({
    queryKey: ['townIndex'],
    queryFn: () => createSearchIndex(towns, ({ name }) => [name]),
    staleTime: 'static',
    enabled: venueIndex !== undefined,
  });

  const results = useMemo(
    () => [
      ...(venueIndex ? searchVenues(venueIndex, query, origin) : []),
      ...(townIndex?.search(query, { limit: MAX_TOWN_RESULT_COUNT }) ?? []),
    ],
    [venueIndex, townIndex, query, origin],
  );
  return { results, isIndexing: townIndex === undefined };
}
