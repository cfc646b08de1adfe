import {
  ADDRESS_WARNING,
  type Coordinates,
  isPublicVenue,
  type UnlistedVenueInput,
  type Venue,
} from '@inkgrove/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';

import type { PlaceSelection } from '../hooks/usePlaceSelection';
import { VENUE_TYPE_ICONS, VENUE_TYPE_LABELS } from '../venueTypes';
import { NearbyVenues } from './NearbyVenues';
import { UnlistedVenueFields } from './UnlistedVenueFields';

interface PlaceSelectionDetailsProps {
  selection: PlaceSelection | null;
  mapCenter: Coordinates;
  venues: readonly Venue[];
  control: Control<UnlistedVenueInput>;
  onSelect: (venue: Venue) => void;
}

export function PlaceSelectionDetails({
  selection,
  mapCenter,
  venues,
  control,
  onSelect,
}: PlaceSelectionDetailsProps): ReactElement {
  if (!selection) {
    return (
      <>
        <ListRow title="Meet somewhere public" subtitle="Search, or tap the map to drop a pin." />
        <NearbyVenues
          title="Near the middle of the map"
          venues={venues}
          origin={mapCenter}
          maxCount={2}
          onSelect={onSelect}
        />
      </>
    );
  }

  const { venue, isUnlisted } = selection;
  if (isUnlisted) return <UnlistedVenueFields control={control} venue={venue} />;

  return (
    <>
      <ListRow
        icon={VENUE_TYPE_ICONS[venue.type]}
        title={venue.name}
        subtitle={`${VENUE_TYPE_LABELS[venue.type]} · ${venue.area}`}
      />
      {!isPublicVenue(venue) && (
        <>
          <Notice tone="warning" message={ADDRESS_WARNING} className="mb-2" />
          <NearbyVenues
            title="Public places close by"
            venues={venues}
            origin={venue}
            maxCount={1}
            onSelect={onSelect}
          />
        </>
      )}
    </>
  );
}
