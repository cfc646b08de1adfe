import { format } from 'date-fns/format';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowSkeletons } from '@/components/RowSkeletons';
import { toDisplayDate } from '@/lib/formatEventTimes';
import { useIsOnline } from '@/lib/useIsOnline';

import { formatEventArea } from '../formatEventArea';
import { useBookEvents } from '../hooks/useBookEvents';
import { useOpenEventForm } from '../hooks/useOpenEventForm';
import { openEvent } from '../navigation';
import { MoreEventsButton, RetryEventsRow } from './eventSectionControls';

/** Rows for a ListGroup: the upcoming events of a book, and an offer to host one. */
export function BookMeetupRows({ bookId }: { bookId: string }): ReactElement | null {
  const query = useBookEvents(bookId);
  const openEventForm = useOpenEventForm();
  const isOnline = useIsOnline();

  if (!isOnline && query.items.length === 0) {
    return null;
  }
  if (query.isLoading) {
    return <RowSkeletons count={1} leading="icon" />;
  }
  if (query.items.length === 0 && query.error) {
    return <RetryEventsRow query={query} />;
  }
  const hasEvents = query.items.length > 0 || query.hasNextPage;
  return (
    <>
      {query.items.map((event) => (
        <ListRow
          key={event.id}
          icon={event.mode === 'online' ? Video : MapPin}
          title={event.title}
          subtitle={`${format(toDisplayDate(event, event.startsAt), 'EEE d MMM')} · ${formatEventArea(event, null)}`}
          onPress={() => openEvent(event.id)}
        />
      ))}
      {query.hasNextPage && <MoreEventsButton query={query} />}
      <ListRow
        icon={CalendarPlus}
        title="Host a meetup"
        subtitle={hasEvents ? null : 'No meetup for this book yet'}
        onPress={() => openEventForm({ bookId })}
      />
    </>
  );
}
