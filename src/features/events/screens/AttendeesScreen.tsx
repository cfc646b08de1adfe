import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttendeeList } from '../components/AttendeeList';
import { EventLoader } from '../components/EventLoader';

export function AttendeesScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return (
    <EventLoader eventId={eventId} isHostOnly>
      {(event) => <AttendeeList event={event} />}
    </EventLoader>
  );
}
