import {
  calculateDistanceKm,
  containsLink,
  type GeoData,
  parseMapLocation,
  searchPlaces,
} from '@inkgrove/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import { formatDistance } from '../formatDistance';
import { useSearchOrigin } from '../hooks/useHomeArea';
import type { PlaceSelectionState } from '../hooks/usePlaceSelection';
import { getPositionTextError } from '../resolveUnlistedPin';
import { PlaceList } from './PlaceList';

interface PlaceSearchResultsProps {
  geoData: GeoData;
  picker: PlaceSelectionState;
}

export function PlaceSearchResults({ geoData, picker }: PlaceSearchResultsProps): ReactElement {
  const { query, addPlace } = picker;
  const origin = useSearchOrigin(geoData, picker.mapCenter);
  const places = useMemo(() => searchPlaces(geoData, query, origin), [geoData, query, origin]);

  if (parseMapLocation(query, origin) !== null) {
    return (
      <ListRow
        icon={LocateFixed}
        title="Use this position"
        subtitle="Then confirm the town and name the place"
        className="mx-5"
        onPress={() => picker.setPositionText(query)}
      />
    );
  }
  if (containsLink(query)) {
    return <Notice tone="warning" message={getPositionTextError(query)} className="mx-5 mt-2" />;
  }

  const listHeader = (
    <Text variant="caption" color="muted" className="py-1">
      Distances are from the middle of the map.
    </Text>
  );
  const addRow = (
    <ListRow
      icon={Plus}
      title="Not listed? Add this place"
      subtitle="Any library, café or park, in any town"
      onPress={addPlace}
    />
  );
  return (
    <PlaceList
      places={places}
      getTrailingText={(place) => formatDistance(calculateDistanceKm(origin, place))}
      onSelect={(place) => ('type' in place ? picker.selectVenue(place) : picker.selectTown(place))}
      ListHeaderComponent={
        places.length > 0 ? (
          <>
            {addRow}
            {listHeader}
          </>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={MapPin}
          title="No places found"
          message="You can add it yourself. We’ll keep the name and ask for its town."
          action={{ label: 'Add this place', onPress: addPlace }}
        />
      }
    />
  );
}
