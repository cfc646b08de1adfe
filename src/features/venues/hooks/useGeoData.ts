import { parseTowns, parseVenues, type SearchableTown, type Venue } from '@inkgrove/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

import townsAsset from '../../../../assets/generated/towns.inkdata';
import venuesAsset from '../../../../assets/generated/venues.inkdata';

export interface GeoData {
  venues: Venue[];
  /** Most populous first. */
  towns: SearchableTown[];
}

/** Loads the bundled venue and town lists, once. */
export function useGeoData(): UseQueryResult<GeoData> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['geoData'],
    queryFn: async () => ({
      venues: parseVenues(await files.readAssetText(venuesAsset)),
      towns: parseTowns(await files.readAssetText(townsAsset)),
    }),
    staleTime: 'static',
    gcTime: Infinity,
  });
}
