import type { MeetingPlace } from '@inkgrove/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Linking, Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { runSystemAction } from '@/components/runSystemAction';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { hasCityMap, VenueMap } from '@/features/venues/components/VenueMap';
import { describeVenue } from '@/features/venues/venueTypes';

import { createDirectionsUrl } from '../createDirectionsUrl';

const PIN_ID = 'venue';

interface EventVenueSectionProps {
  place: MeetingPlace;
  hasDirections: boolean;
  /** Shown between the venue row and the map. */
  children?: ReactNode;
}

/** The venue row, and a map that reaches the edges of the card where it would help to find it. */
export function EventVenueSection({
  place,
  hasDirections,
  children,
}: EventVenueSectionProps): ReactElement {
  const { name, lat, lng } = place;
  const isCompact = useIsCompactLayout();
  const pins = useMemo(() => [{ id: PIN_ID, label: name, lat, lng }], [name, lat, lng]);

  function openDirections(): void {
    runSystemAction(
      Linking.openURL(createDirectionsUrl(place, Platform.OS)),
      'No maps app was found on this phone.',
    );
  }

  const directionsButton = isCompact ? (
    <IconButton icon={Navigation} label="Directions" size="small" onPress={openDirections} />
  ) : (
    <Button label="Directions" variant="outline" size="small" onPress={openDirections} />
  );

  return (
    <>
      <ListRow
        icon={MapPin}
        title={name}
        subtitle={describeVenue(place)}
        trailing={hasDirections && directionsButton}
      />
      {children}
      {!place.isApproximate && hasCityMap(place) && (
        <View className="-mx-4 -mb-1 mt-1.5 h-[140px]">
          <VenueMap pins={pins} selectedPinId={PIN_ID} isInteractive={false} />
        </View>
      )}
    </>
  );
}
