import type { Event } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { useNow } from '@/lib/useNow';

import { createEditValues, createNextValues } from '../eventFormValues';
import { useOnlineUrl } from '../hooks/useOnlineUrl';
import { EventForm } from './EventForm';
import { EventLoadingScreen } from './EventLoadingScreen';

interface PrefilledEventFormProps {
  event: Event;
  purpose: 'edit' | 'scheduleNext';
}

/** Loads the link of the host's own event, and then opens the form with the event's values. */
export function PrefilledEventForm({ event, purpose }: PrefilledEventFormProps): ReactElement {
  const now = useNow();
  // A change of mode on another device must not unmount a form that holds typed text.
  const [initialEvent] = useState(event);
  const { data: onlineUrl, error, retry } = useOnlineUrl(initialEvent, true);

  if (initialEvent.mode === 'online' && onlineUrl === undefined) {
    return <EventLoadingScreen error={error} onRetry={retry} />;
  }
  return purpose === 'edit' ? (
    <EventForm
      initialValues={createEditValues(event, onlineUrl ?? null)}
      initialBook={event.book}
      storedEvent={event}
    />
  ) : (
    <EventForm
      initialValues={createNextValues(event, onlineUrl ?? null, now)}
      initialBook={event.book}
      storedEvent={null}
      previousEvent={event}
    />
  );
}
