import { router } from 'expo-router';

import { getDetailPath } from '@/lib/detailPaths';

/** The parameters that prefill the form for a new event. */
export type NewEventParams = {
  bookId?: string;
  /** The club whose members alone will see the event. */
  clubId?: string;
  /** The event that "Schedule next" repeats. */
  previousEventId?: string;
};

export function openEvent(eventId: string): void {
  router.navigate(getDetailPath('meetup', eventId));
}

export function openEventEditor(eventId: string): void {
  router.navigate(`${getDetailPath('meetup', eventId)}/edit`);
}

export function openAttendees(eventId: string): void {
  router.navigate(`${getDetailPath('meetup', eventId)}/attendees`);
}

export function openNewEvent(params: NewEventParams): void {
  router.navigate({ pathname: '/meetup/new', params });
}
