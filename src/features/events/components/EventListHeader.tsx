import { NEARBY_RADIUS_KM } from '@inkgrove/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { LocationNotice } from '@/features/location/components/LocationNotice';

import type { FilteredEvents } from '../hooks/useFilteredEvents';

interface EventListHeaderProps {
  events: FilteredEvents;
  onChooseTown: () => void;
}

/** Says which area the list covers, or how to narrow it from the whole world. */
export function EventListHeader({ events, onChooseTown }: EventListHeaderProps): ReactElement {
  const { filter, town, searchText, query } = events;
  // `LocationNotice` explains a failure, and one notice is enough.
  const isWorldwide = filter === 'all' && town === null && events.locationStatus === 'off';

  return (
    <View className="gap-2">
      <LocationNotice />
      {filter === 'town' && town && (
        <View className="-mb-2 flex-row items-center justify-between gap-2">
          <Text variant="caption" color="muted" className="shrink">
            {`Within ${NEARBY_RADIUS_KM} km of ${town.name}`}
          </Text>
          <Button
            label="Change town"
            variant="text"
            size="small"
            className="-mr-3"
            onPress={onChooseTown}
          />
        </View>
      )}
      {isWorldwide && searchText === '' && query.items.length > 0 && (
        <Notice
          icon={MapPin}
          message="These meetups are all over the world. Choose your town, or turn on location sharing in Settings to see what’s nearby."
          action={{ label: 'Choose your town', onPress: onChooseTown }}
          className="mt-2"
        />
      )}
    </View>
  );
}
