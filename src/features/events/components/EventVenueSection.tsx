import type { MeetingPlace } from '@inkgrove/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useMemo } from 'react';
import { Linking, Platform, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { runSystemAction } from '@/components/runSystemAction';
import { VenueMap } from '@/features/venues/components/VenueMap';
import { VENUE_TYPE_LABELS } from '@/features/venues/venueTypes';

import { createDirectionsUrl } from '../createDirectionsUrl';

const PIN_ID = 'venue';

interface EventVenueSectionProps {
  place: MeetingPlace;
  hasDirections: boolean;
}

/** The venue row and its map, which reaches the edges of the card around them. */
export function EventVenueSection({ place, hasDirections }: EventVenueSectionProps): ReactElement {
  const { name, type, area, lat, lng } = place;
  const pins = useMemo(() => [{ id: PIN_ID, label: name, lat, lng }], [name, lat, lng]);

  function openDirections(): void {
    runSystemAction(
      Linking.openURL(createDirectionsUrl(place, Platform.OS)),
      'No maps app was found on this phone.',
    );
  }

  return (
    <>
      <ListRow
        icon={MapPin}
        title={name}
        subtitle={[VENUE_TYPE_LABELS[type], area].filter(Boolean).join(' · ')}
        trailing={
          hasDirections && (
            <IconButton
              icon={Navigation}
              label="Directions"
              size="small"
              onPress={openDirections}
            />
          )
        }
      />
      <View className="-mx-4 -mb-1 mt-1.5 h-[140px]">
        <VenueMap pins={pins} selectedPinId={PIN_ID} isInteractive={false} />
      </View>
    </>
  );
}
