import {
  type Event,
  type EventMode,
  getEventPlace,
  HOUR_MS,
  isEventOpen,
  maskSlurs,
} from '@inkgrove/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { formatEventDate, formatEventTimeRange, formatReaderTime } from '@/lib/formatEventTimes';

import { NO_ATTENDEE_DETAILS } from '../api/eventDocuments';
import { DIRECTIONS_LABELS } from '../eventModeLabels';
import type { EventRole } from '../eventRole';
import { useAttendeeDetails } from '../hooks/useAttendeeDetails';
import { useAreRemindersOn } from '../hooks/useEventReminders';
import { useEventSharing } from '../hooks/useEventSharing';
import { usePlannedEvents } from '../hooks/usePlannedEvents';
import { EventLinkRow } from './EventLinkRow';
import { EventVenueSection } from './EventVenueSection';

interface EventLogisticsCardProps {
  event: Event;
  userRole: EventRole;
  now: number;
}

function DirectionsPanel({ mode, text }: { mode: EventMode; text: string }): ReactElement {
  return (
    <View className="mb-3 mt-1 gap-1.5 rounded-field bg-background p-3.5">
      <Text variant="overline" color="muted">
        {DIRECTIONS_LABELS[mode]}
      </Text>
      <Text selectable>{maskSlurs(text)}</Text>
    </View>
  );
}

/** The time, the venue or the link, and the host's directions. */
export function EventLogisticsCard({
  event,
  userRole,
  now,
}: EventLogisticsCardProps): ReactElement {
  const isCancelled = event.status === 'cancelled';
  const isGoing = (userRole === 'host' || userRole === 'attendee') && !isCancelled;
  const liveDetails = useAttendeeDetails(event, isGoing);
  const cachedDetails = usePlannedEvents()[event.id]?.details;
  const details = isGoing ? (liveDetails.data ?? cachedDetails) : undefined;
  const hasReminder = useAreRemindersOn() === true && isGoing && now < event.startsAt - HOUR_MS;
  const { addToCalendar } = useEventSharing(event);
  const isCompact = useIsCompactLayout();
  const isOpen = isEventOpen(event, now);
  const place = getEventPlace(event);

  const handleAdd = (): void => addToCalendar(details ?? NO_ATTENDEE_DETAILS);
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
  const timeLines = [
    formatEventTimeRange(event),
    formatReaderTime(event),
    hasReminder && 'Reminder an hour before',
  ];
  const directionsPanel = details?.directions ? (
    <DirectionsPanel mode={event.mode} text={details.directions} />
  ) : null;

  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={formatEventDate(event, now)}
        subtitle={timeLines.filter(Boolean).join('\n')}
        trailing={isOpen && calendarButton}
      />
      {place ? (
        <EventVenueSection place={place} hasDirections={isOpen}>
          {directionsPanel}
        </EventVenueSection>
      ) : (
        <>
          <EventLinkRow
            onlineUrl={{ ...liveDetails, data: details?.onlineUrl ?? liveDetails.data?.onlineUrl }}
            isCancelled={isCancelled}
          />
          {directionsPanel}
        </>
      )}
    </ListGroup>
  );
}
