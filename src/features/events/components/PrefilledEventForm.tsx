import type { Event } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { useNow } from '@/lib/useNow';

import { createEditValues, createNextValues } from '../eventFormValues';
import { useAttendeeDetails } from '../hooks/useAttendeeDetails';
import { EventForm } from './EventForm';
import { EventLoadingScreen } from './EventLoadingScreen';

interface PrefilledEventFormProps {
  event: Event;
  purpose: 'edit' | 'scheduleNext';
}

/** Loads the attendee details of the host's own event, and then opens the form with the event's values. */
export function PrefilledEventForm({ event, purpose }: PrefilledEventFormProps): ReactElement {
  const now = useNow();
  // A saved change of `mode` would otherwise reload the details, and unmount the form.
  const [initialEvent] = useState(event);
  const { data: details, error, retry } = useAttendeeDetails(initialEvent, true);

  if (details === undefined) {
    return <EventLoadingScreen error={error} onRetry={retry} />;
  }
  return purpose === 'edit' ? (
    <EventForm
      initialValues={createEditValues(event, details)}
      initialBook={event.book}
      storedEvent={event}
      clubId={event.clubId}
    />
  ) : (
    <EventForm
      initialValues={createNextValues(event, details, now)}
      initialBook={event.book}
      storedEvent={null}
      clubId={event.clubId}
      previousEvent={event}
    />
  );
}
