import { NEARBY_RADIUS_KM } from '@inkgrove/domain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';

import { type EventFilter, isOwnEventFilter } from '../eventFilters';
import type { FilteredEvents } from '../hooks/useFilteredEvents';
import { useOpenEventForm } from '../hooks/useOpenEventForm';

const NO_EVENTS_TITLE = 'Create the first meetup.';

const TEXTS_BY_FILTER: Record<EventFilter, { title: string; message: string }> = {
  all: {
    title: NO_EVENTS_TITLE,
    message: 'Pick a library, a café or a video call, and let other readers find you.',
  },
  nearby: {
    title: NO_EVENTS_TITLE,
    message: `Nothing is planned within ${NEARBY_RADIUS_KM} km yet.`,
  },
  town: {
    title: NO_EVENTS_TITLE,
    message: 'Nothing is planned around this town yet.',
  },
  online: { title: NO_EVENTS_TITLE, message: 'Nothing is planned online yet.' },
  going: { title: 'No plans yet', message: 'Meetups you join or host appear here.' },
  hosting: { title: 'Host a meetup', message: 'Meetups you create appear here.' },
  past: {
    title: 'No past meetups',
    message: 'Meetups you joined or hosted stay here after they end.',
  },
};

interface EventListEmptyStateProps {
  events: Pick<FilteredEvents, 'filter' | 'setFilter' | 'searchText' | 'setSearchText'>;
}

export function EventListEmptyState({ events }: EventListEmptyStateProps): ReactElement {
  const { filter, searchText } = events;
  const openEventForm = useOpenEventForm();
  const showAllEvents = (): void => events.setFilter('all');

  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title="No meetups found"
        message="Try a word from the title, the book or its author."
        action={
          filter === 'all'
            ? { label: 'Show all meetups', onPress: () => events.setSearchText('') }
            : { label: 'Search everywhere', onPress: showAllEvents }
        }
      />
    );
  }

  const action =
    filter === 'going' || filter === 'past'
      ? { label: 'Browse meetups', onPress: showAllEvents }
      : { label: 'Create a meetup', onPress: openEventForm };

  return (
    <EmptyState
      icon={isOwnEventFilter(filter) ? CalendarHeart : MapPin}
      action={action}
      {...TEXTS_BY_FILTER[filter]}
    />
  );
}
