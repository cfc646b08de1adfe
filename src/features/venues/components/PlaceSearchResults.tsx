import {
  calculateDistanceKm,
  type Coordinates,
  type ListedTown,
  type Venue,
} from '@inkgrove/domain';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Text } from '@/components/Text';
import { useBottomInset } from '@/components/useBottomInset';
import { SCREEN_PADDING } from '@/theme/layout';

import { formatDistance } from '../formatDistance';
import { getLocationKey } from '../getLocationKey';
import type { PlaceSearch } from '../hooks/usePlaceSearch';
import { VENUE_TYPE_ICONS, VENUE_TYPE_LABELS } from '../venueTypes';

interface PlaceSearchResultsProps extends PlaceSearch {
  origin: Coordinates;
  onSelect: (result: Venue | ListedTown) => void;
  onDropPin: () => void;
}

export function PlaceSearchResults({
  results,
  isIndexing,
  origin,
  onSelect,
  onDropPin,
}: PlaceSearchResultsProps): ReactElement {
  const bottomInset = useBottomInset();

  function renderResult({ item }: { item: Venue | ListedTown }): ReactElement {
    const isVenue = 'type' in item;
    return (
      <ListRow
        title={item.name}
        subtitle={
          isVenue ? `${VENUE_TYPE_LABELS[item.type]} · ${item.area}` : `Area · ${item.region}`
        }
        icon={isVenue ? VENUE_TYPE_ICONS[item.type] : MapIcon}
        trailing={
          <Text variant="caption" color="muted">
            {formatDistance(calculateDistanceKm(origin, item))}
          </Text>
        }
        onPress={() => onSelect(item)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon={MapPin}
      title="No places found"
      message="Search for the town instead, or drop a pin and name the place yourself."
      action={{ label: 'Drop a pin', onPress: onDropPin }}
    />
  );

  return (
    <FlatList
      data={results}
      keyExtractor={getLocationKey}
      renderItem={renderResult}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset + SCREEN_PADDING,
      }}
      ListHeaderComponent={
        results.length > 0 ? (
          <Text variant="caption" color="muted" className="py-1">
            Distances are from the middle of the map.
          </Text>
        ) : null
      }
      ListEmptyComponent={isIndexing ? <RowSkeletons leading="icon" /> : emptyState}
      ListFooterComponent={
        results.length > 0 ? (
          <Button
            label="Not listed? Drop a pin"
            icon={MapPin}
            variant="text"
            size="medium"
            onPress={onDropPin}
          />
        ) : null
      }
    />
  );
}
