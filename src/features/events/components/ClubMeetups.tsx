import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RowSkeletons } from '@/components/RowSkeletons';
import { usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { fetchClubEvents } from '../api/eventLists';
import { EVENT_LISTS_QUERY_KEY } from '../eventQueryKeys';
import { formatEventArea } from '../formatEventArea';
import { useEventRoles } from '../hooks/useEventRoles';
import { usePlannedEvents } from '../hooks/usePlannedEvents';
import { useVisibleEvents } from '../hooks/useVisibleEvents';
import { openNewEvent } from '../navigation';
import { EventCard } from './EventCard';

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
  const query = usePagedQuery({
    queryKey: [...EVENT_LISTS_QUERY_KEY, 'club', clubId],
    fetchPage: (cursor) => fetchClubEvents(session, clubId, cursor),
  });
  useInvalidateOnFocus(EVENT_LISTS_QUERY_KEY);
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
      {query.hasNextPage && (
        <Button
          label="More meetups"
          variant="text"
          size="medium"
          isLoading={query.isLoadingNextPage}
          onPress={query.loadNextPage}
        />
      )}
      <ListGroup>
        {isOnline && query.isLoading && <RowSkeletons count={1} leading="icon" />}
        {isOnline && Boolean(query.error) && (
          <ListRow
            icon={RotateCw}
            title="Meetups didn’t load"
            subtitle="Try again"
            trailing={null}
            onPress={query.refresh}
          />
        )}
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
