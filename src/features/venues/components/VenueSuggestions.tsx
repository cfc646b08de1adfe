import { getLocationKey, type Venue } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

import { VENUE_TYPE_ICONS } from '../venueTypes';

interface VenueSuggestionsProps<Item extends Venue> {
  title: string;
  venues: readonly Item[];
  getSubtitle: (venue: Item) => string;
  onSelect: (venue: Item) => void;
}

export function VenueSuggestions<Item extends Venue>({
  title,
  venues,
  getSubtitle,
  onSelect,
}: VenueSuggestionsProps<Item>): ReactElement | null {
  if (venues.length === 0) return null;

  return (
    <View className="pt-2">
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {venues.map((venue) => (
        <ListRow
          key={getLocationKey(venue)}
          icon={VENUE_TYPE_ICONS[venue.type]}
          title={venue.name}
          subtitle={getSubtitle(venue)}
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
