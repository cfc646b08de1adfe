import { type Event, getEventPlace, isEventOpen } from '@inkgrove/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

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
  const place = getEventPlace(event);

  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={formatEventDate(event, now)}
        subtitle={formatEventTimeRange(event)}
        trailing={
          isEventOpen(event, now) && (
            <Button
              label="Add"
              aria-label="Add to calendar"
              variant="outline"
              size="small"
              onPress={() => addToCalendar(onlineUrl.data ?? null)}
            />
          )
        }
      />
      {place ? <EventVenueSection place={place} /> : <EventLinkRow onlineUrl={onlineUrl} />}
    </ListGroup>
  );
}
