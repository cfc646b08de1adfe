import { getLocationKey, type Place } from '@inkgrove/domain';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useBottomInset } from '@/components/useBottomInset';
import { SCREEN_PADDING } from '@/theme/layout';

import { describeVenue, VENUE_TYPE_ICONS } from '../venueTypes';

interface PlaceListProps<Item extends Place> extends Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  places: Item[];
  /** Returns the text at the end of a row, such as a distance. */
  getTrailingText?: (place: Item) => string;
  onSelect: (place: Item) => void;
}

/** A list of venues and towns under a search field. */
export function PlaceList<Item extends Place>({
  places,
  getTrailingText,
  onSelect,
  ...listProps
}: PlaceListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();

  function renderPlace({ item }: { item: Item }): ReactElement {
    const place: Place = item;
    const isVenue = 'type' in place;
    return (
      <ListRow
        title={place.name}
        subtitle={isVenue ? describeVenue(place) : `Town · ${place.region}`}
        icon={isVenue ? VENUE_TYPE_ICONS[place.type] : MapIcon}
        trailing={
          getTrailingText && (
            <Text variant="caption" color="muted">
              {getTrailingText(item)}
            </Text>
          )
        }
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <FlatList
      data={places}
      keyExtractor={getLocationKey}
      renderItem={renderPlace}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset + SCREEN_PADDING,
      }}
      {...listProps}
    />
  );
}
