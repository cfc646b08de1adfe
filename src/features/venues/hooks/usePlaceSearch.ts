import {
  type Coordinates,
  createVenueIndex,
  findTownsInQuery,
  type ListedTown,
  searchTowns,
  searchVenues,
  type Venue,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { GeoData } from './useGeoData';

export interface PlaceSearch {
  /** Venues nearest to the origin first, then towns. */
  results: (Venue | ListedTown)[];
  isIndexing: boolean;
}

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

  const results = useMemo(() => {
    if (!venueIndex || query.trim() === '') return [];
    const matches = [...searchVenues(venueIndex, query, origin), ...searchTowns(towns, query)];
    return matches.length > 0 ? matches : findTownsInQuery(towns, query);
  }, [venueIndex, towns, query, origin]);
  return { results, isIndexing: venueIndex === undefined };
}
