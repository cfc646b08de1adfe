import { type Event, getEventPlace, isEventOpen } from '@inkgrove/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';

import type { EventRole } from '../eventRole';
import { formatEventDate, formatEventTimeRange } from '../formatEventTimes';
import { useEventSharing } from '../hooks/useEventSharing';
import { useOnlineUrl } from '../hooks/useOnlineUrl';
import { EventLinkRow } from './EventLinkRow';
import { EventVenueSection } from './EventVenueSection';

interface EventLogisticsCardProps {
  event: Event;
  userRole: EventRole;
  now: number;
}

/** The time, and the venue or the link. */
export function EventLogisticsCard({
  event,
  userRole,
  now,
}: EventLogisticsCardProps): ReactElement {
  const onlineUrl = useOnlineUrl(event, userRole === 'host' || userRole === 'attendee');
  const { addToCalendar } = useEventSharing(event);
  const isCompact = useIsCompactLayout();
  const isOpen = isEventOpen(event, now);
  const place = getEventPlace(event);
  const handleAdd = (): void => addToCalendar(onlineUrl.data ?? null);
  const calendarButton = isCompact ? (
    <IconButton icon={CalendarPlus} label="Add to calendar" size="small" onPress={handleAdd} />
  ) : (
    <Button
      label="Add"
      aria-label="Add to calendar"
      variant="outline"
      size="small"
      onPress={handleAdd}
    />
  );

  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={formatEventDate(event, now)}
        subtitle={formatEventTimeRange(event)}
        trailing={isOpen && calendarButton}
      />
      {place ? (
        <EventVenueSection place={place} hasDirections={isOpen} />
      ) : (
        <EventLinkRow onlineUrl={onlineUrl} isCancelled={event.status === 'cancelled'} />
      )}
    </ListGroup>
  );
}
