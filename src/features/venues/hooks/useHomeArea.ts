import {
  type Coordinates,
  findDefaultTown,
  type GeoData,
  listTownsAround,
  type SearchOrigin,
} from '@inkgrove/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useLocationSharing } from '@/features/location/hooks/useLocationSharing';
import { getDeviceTimeZone } from '@/lib/getDeviceTimeZone';
import { useSession } from '@/lib/session/useSession';

import { getChosenTownStore } from '../store';

export interface HomeArea extends Coordinates {
  /** True when only the time zone is known, so the user may be anywhere in the country. */
  isGuess: boolean;
}

/** Where a map starts in a time zone without towns, such as UTC. */
export const PRIME_MERIDIAN: Coordinates = { lat: 51.478, lng: 0 };

/**
 * Returns the shared position, else the chosen town, else the largest town in the device's time
 * zone, which needs no permission. Null if there is none.
 */
export function useHomeArea(geoData: GeoData | undefined): HomeArea | null {
  const { position } = useLocationSharing();
  const chosenTown = useStore(getChosenTownStore(useSession()), ({ value }) => value);
  return useMemo(() => {
    const knownPoint = position ?? chosenTown;
    const point = knownPoint ?? (geoData && findDefaultTown(geoData.towns, getDeviceTimeZone()));
    return point ? { lat: point.lat, lng: point.lng, isGuess: knownPoint === null } : null;
  }, [position, chosenTown, geoData]);
}

/** Adds the country of `position`, whose towns a search lists first. */
export function useSearchOrigin({ towns }: GeoData, { lat, lng }: Coordinates): SearchOrigin {
  return useMemo(
    () => ({ lat, lng, countryCode: listTownsAround(towns, { lat, lng })[0]?.countryCode ?? '' }),
    [towns, lat, lng],
  );
}
