import {
  ADDRESS_WARNING,
  calculateDistanceKm,
  type Coordinates,
  isPublicVenue,
  listNearestPlaces,
  type MeetingPlace,
  type Venue,
  type VenueIndex,
} from '@inkgrove/domain';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';

import { formatDistance } from '../formatDistance';
import type { PlaceSelectionState } from '../hooks/usePlaceSelection';
import { describeVenue, VENUE_TYPE_ICONS, VENUE_TYPE_LABELS } from '../venueTypes';
import { VenueSuggestions } from './VenueSuggestions';

interface NearbyVenuesProps {
  title: string;
  venues: VenueIndex;
  origin: Coordinates;
  maxCount: number;
  onSelect: (venue: Venue) => void;
}

interface PlaceSelectionDetailsProps {
  picker: PlaceSelectionState;
  venues: VenueIndex;
  earlierPlaces: readonly MeetingPlace[];
}

/** The limit leaves room for the addresses among the nearest entries. */
const NEARBY_OPTIONS = { radiusKm: 15, limit: 10 };

function NearbyVenues({ venues, origin, maxCount, ...props }: NearbyVenuesProps): ReactElement {
  const nearbyVenues = useMemo(
    () =>
      listNearestPlaces(venues, origin, NEARBY_OPTIONS).filter(isPublicVenue).slice(0, maxCount),
    [venues, origin, maxCount],
  );
  return (
    <VenueSuggestions
      venues={nearbyVenues}
      getSubtitle={(venue) =>
        `${VENUE_TYPE_LABELS[venue.type]} · ${formatDistance(calculateDistanceKm(origin, venue))}`
      }
      {...props}
    />
  );
}

/** The panel's content for every selection but an unlisted venue. */
export function PlaceSelectionDetails({
  picker,
  venues,
  earlierPlaces,
}: PlaceSelectionDetailsProps): ReactElement {
  const { selection, mapCenter, selectVenue } = picker;
  const nearbyProps = { venues, onSelect: selectVenue };
  const nearMapCenter = (
    <NearbyVenues
      title="Near the middle of the map"
      origin={mapCenter}
      maxCount={2}
      {...nearbyProps}
    />
  );

  if (selection.kind === 'town') {
    return (
      <>
        <ListRow icon={MapIcon} title={selection.town.name} subtitle={selection.town.region} />
        {nearMapCenter}
      </>
    );
  }
  if (selection.kind !== 'venue') {
    return (
      <>
        <ListRow title="Meet somewhere public" subtitle="Search for a place, or for your town." />
        {earlierPlaces.length === 0 ? (
          nearMapCenter
        ) : (
          <VenueSuggestions
            title="Your earlier places"
            venues={earlierPlaces}
            getSubtitle={describeVenue}
            onSelect={selectVenue}
          />
        )}
      </>
    );
  }

  const { venue } = selection;
  const isEditable = isPublicVenue(venue) && venue.type === 'other';
  return (
    <>
      <ListRow
        icon={VENUE_TYPE_ICONS[venue.type]}
        title={venue.name}
        subtitle={describeVenue(venue)}
        trailing={
          isEditable && (
            <Button
              label="Edit"
              aria-label="Edit this place"
              variant="outline"
              size="small"
              onPress={() => picker.editPlace(venue)}
            />
          )
        }
      />
      {!isPublicVenue(venue) && (
        <>
          <Notice tone="warning" message={ADDRESS_WARNING} className="mb-2" />
          <NearbyVenues
            title="Public places close by"
            origin={venue}
            maxCount={1}
            {...nearbyProps}
          />
        </>
      )}
    </>
  );
}
