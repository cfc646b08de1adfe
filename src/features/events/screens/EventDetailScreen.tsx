import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventDetail } from '../components/EventDetail';
import { EventLoader } from '../components/EventLoader';

export function EventDetailScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return <EventLoader eventId={eventId}>{(event) => <EventDetail event={event} />}</EventLoader>;
}
