import type { Venue, VenueType } from '@inkgrove/domain';
import Coffee from 'lucide-react-native/icons/coffee';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Trees from 'lucide-react-native/icons/trees';

import type { IconComponent } from '@/components/IconComponent';

export const VENUE_TYPE_LABELS: Record<VenueType, string> = {
  library: 'Library',
  bookshop: 'Bookshop',
  cafe: 'Café',
  museum: 'Museum',
  park: 'Park',
  university: 'University',
  cultural_centre: 'Cultural centre',
  other: 'Public place',
  address: 'Address',
  home: 'Home',
};

export const VENUE_TYPE_ICONS: Record<VenueType, IconComponent> = {
  library: LibraryBig,
  bookshop: Store,
  cafe: Coffee,
  museum: Landmark,
  park: Trees,
  university: GraduationCap,
  cultural_centre: Ticket,
  other: MapPin,
  address: House,
  home: House,
};

/** "Library · Fatih, Istanbul", or "Ludlow · the pin is approximate". */
export function describeVenue(venue: Venue & { isApproximate?: boolean }): string {
  const parts = venue.isApproximate
    ? [venue.area, 'the pin is approximate']
    : [VENUE_TYPE_LABELS[venue.type], venue.area];
  return parts.filter(Boolean).join(' · ');
}
