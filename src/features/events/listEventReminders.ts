import { DAY_MS, HOUR_MS, isEventOpen } from '@inkgrove/domain';

import { getDetailPath } from '@/lib/detailPaths';
import type { Reminder } from '@/services/reminders/ReminderService';

import type { PlannedEvent } from './stores/plannedEventStore';

// A closed app cannot follow a move or a cancellation. So a reminder names no venue, does not state
// that the event takes place, and sends the reader to its live screen.
const REMINDER_LEADS = [
  { leadMs: DAY_MS, question: 'Still on for tomorrow?' },
  { leadMs: HOUR_MS, question: 'Still on in an hour?' },
];
const REMINDER_ADVICE = 'Tap for the latest details before you go.';

/** Lists the future reminders of the open events that the user hosts or has a seat at. */
export function listEventReminders(plannedEvents: PlannedEvent[], now: number): Reminder[] {
  return plannedEvents
    .filter(({ event, role }) => role !== 'waitlisted' && isEventOpen(event, now))
    .flatMap(({ event }) =>
      REMINDER_LEADS.map(({ leadMs, question }) => ({
        id: `${event.id}-${leadMs}`,
        title: event.title,
        body: `${question} ${REMINDER_ADVICE}`,
        firesAt: event.startsAt - leadMs,
        path: getDetailPath('meetup', event.id),
      })),
    )
    .filter(({ firesAt }) => firesAt > now);
}
