import {
  calculateDistanceKm,
  type Coordinates,
  isPublicVenue,
  listWithinRadius,
  type Venue,
} from '@inkgrove/domain';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

import { formatDistance } from '../formatDistance';
import { getLocationKey } from '../getLocationKey';
import { VENUE_TYPE_ICONS, VENUE_TYPE_LABELS } from '../venueTypes';

interface NearbyVenuesProps {
  title: string;
  venues: readonly Venue[];
  origin: Coordinates;
  maxCount: number;
  onSelect: (venue: Venue) => void;
}

const MAX_DISTANCE_KM = 15;

export function NearbyVenues({
  title,
  venues,
  origin,
  maxCount,
  onSelect,
}: NearbyVenuesProps): ReactElement | null {
  const nearbyVenues = useMemo(
    () =>
      listWithinRadius(venues, origin, MAX_DISTANCE_KM).filter(isPublicVenue).slice(0, maxCount),
    [venues, origin, maxCount],
  );
  if (nearbyVenues.length === 0) return null;

  return (
    <View className="pt-2">
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {nearbyVenues.map((venue) => (
        <ListRow
          key={getLocationKey(venue)}
          icon={VENUE_TYPE_ICONS[venue.type]}
          title={venue.name}
          subtitle={`${VENUE_TYPE_LABELS[venue.type]} · ${formatDistance(calculateDistanceKm(origin, venue))}`}
          trailing={
            <Button
              label="Choose"
              aria-label={`Choose ${venue.name}`}
              variant="outline"
              size="small"
              onPress={() => onSelect(venue)}
            />
          }
        />
      ))}
    </View>
  );
}
