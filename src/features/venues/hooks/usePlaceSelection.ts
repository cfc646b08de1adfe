import {
  type Coordinates,
  findLocality,
  type MeetingPlace,
  type Town,
  type Venue,
} from '@inkgrove/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocationSharing } from '@/features/location/hooks/useLocationSharing';
import { getDeviceTimeZone } from '@/lib/getDeviceTimeZone';

import type { GeoData } from './useGeoData';

export interface PlaceSelection {
  venue: Venue;
  /** True for a dropped pin, which the host has yet to name. */
  isUnlisted: boolean;
}

interface PlaceSelectionState {
  query: string;
  selection: PlaceSelection | null;
  /** The position that the map was last asked to show. */
  focus: Coordinates;
  mapCenter: Coordinates;
  setQuery: (query: string) => void;
  setMapCenter: (center: Coordinates) => void;
  /** Selects a venue, or only moves the map to a town. */
  selectResult: (result: Venue | Town) => void;
  dropPin: (position: Coordinates) => void;
}

/** Needs no permission: defaults to the largest town in the device's time zone. */
function findDefaultCenter({ towns, venues }: GeoData): Coordinates {
  const timeZone = getDeviceTimeZone();
  return towns.find((town) => town.timeZone === timeZone) ?? venues[0] ?? { lat: 0, lng: 0 };
}

export function usePlaceSelection(
  geoData: GeoData,
  initialPlace: MeetingPlace | null,
): PlaceSelectionState {
  const { position: userPosition } = useLocationSharing();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<PlaceSelection | null>(
    initialPlace && { venue: initialPlace, isUnlisted: initialPlace.type === 'other' },
  );
  const [focus, setFocus] = useState<Coordinates>(
    () => initialPlace ?? userPosition ?? findDefaultCenter(geoData),
  );
  const [mapCenter, setMapCenter] = useState(focus);

  function applySelection(nextSelection: PlaceSelection | null): void {
    Keyboard.dismiss();
    setQuery('');
    setSelection(nextSelection);
  }

  function selectResult(result: Venue | Town): void {
    applySelection('type' in result ? { venue: result, isUnlisted: false } : null);
    setFocus({ lat: result.lat, lng: result.lng });
    setMapCenter(result);
  }

  function dropPin({ lat, lng }: Coordinates): void {
    // The form that opens could cover the pin, so the first drop centres the map on it.
    if (!selection?.isUnlisted) setFocus({ lat, lng });
    const locality = findLocality(geoData.towns, { lat, lng });
    applySelection({
      venue: { name: 'Dropped pin', type: 'other', lat, lng, ...locality },
      isUnlisted: true,
    });
  }

  return { query, selection, focus, mapCenter, setQuery, setMapCenter, selectResult, dropPin };
}
