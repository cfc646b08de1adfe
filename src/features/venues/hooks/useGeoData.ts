import { type GeoData, loadTowns, loadVenues, MINUTE_MS } from '@inkgrove/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

import townsAsset from '../../../../assets/generated/towns.inkdata';
import venuesAsset from '../../../../assets/generated/venues.inkdata';

/** Opens the bundled venue and town lists. Their memory is freed some minutes after the last use. */
export function useGeoData(): UseQueryResult<GeoData> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['geoData'],
    queryFn: async () => ({
      venues: loadVenues(await files.readAssetBytes(venuesAsset)),
      towns: loadTowns(await files.readAssetBytes(townsAsset)),
    }),
    staleTime: 'static',
    gcTime: 5 * MINUTE_MS,
  });
}
