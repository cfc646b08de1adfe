import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventLoader } from '../components/EventLoader';
import { PrefilledEventForm } from '../components/PrefilledEventForm';

export function EditEventScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return (
    <EventLoader eventId={eventId} isHostOnly>
      {(event) => <PrefilledEventForm event={event} purpose="edit" />}
    </EventLoader>
  );
}
