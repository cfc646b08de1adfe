import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RowSkeletons } from '@/components/RowSkeletons';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { fetchClubEvents } from '../api/eventLists';
import { formatEventArea } from '../formatEventArea';
import { useEventPages } from '../hooks/useEventPages';
import { useEventRoles, usePlannedEvents } from '../hooks/usePlannedEvents';
import { useVisibleEvents } from '../hooks/useVisibleEvents';
import { openNewEvent } from '../navigation';
import { EventCard } from './EventCard';
import { MoreEventsButton, RetryEventsRow } from './eventSectionControls';

interface ClubMeetupsProps {
  clubId: string;
  /** The club's current book, which a new event starts with. */
  bookId?: string;
}

/** A club's upcoming events, and the offer to plan one. Offline, it shows those the user joined. */
export function ClubMeetups({ clubId, bookId }: ClubMeetupsProps): ReactElement {
  const session = useSession();
  const now = useNow();
  const isOnline = useIsOnline();
  const getRole = useEventRoles();
  const query = useEventPages({
    listKey: ['club', clubId],
    fetchPage: (cursor) => fetchClubEvents(session, clubId, cursor),
  });
  const plannedEvents = Object.values(usePlannedEvents())
    .map(({ event }) => event)
    .filter((event) => event.clubId === clubId);
  const events = useVisibleEvents([...query.items, ...plannedEvents], 'all', null);

  return (
    <View className="gap-3">
      {events.map((event) => (
        <EventCard
          key={event.id}
          event={event}
          userRole={getRole(event)}
          now={now}
          location={formatEventArea(event, null)}
        />
      ))}
      {query.hasNextPage && <MoreEventsButton query={query} />}
      <ListGroup>
        {isOnline && query.isLoading && <RowSkeletons count={1} leading="icon" />}
        {isOnline && Boolean(query.error) && <RetryEventsRow query={query} />}
        <ListRow
          icon={CalendarPlus}
          title="Plan a meetup"
          subtitle="Only members can see it"
          onPress={() => openNewEvent({ clubId, bookId })}
        />
      </ListGroup>
    </View>
  );
}
