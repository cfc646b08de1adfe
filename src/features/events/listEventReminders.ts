import { DAY_MS, formatEventLocation, HOUR_MS, isEventOpen } from '@inkgrove/domain';

import { getDetailPath } from '@/lib/detailPaths';
import type { Reminder } from '@/services/reminders/ReminderService';

import { formatEventTimeRange } from '@/lib/formatEventTimes';
import type { PlannedEvent } from './stores/plannedEventStore';

const REMINDER_LEADS = [
  { leadMs: DAY_MS, label: 'Tomorrow' },
  { leadMs: HOUR_MS, label: 'In an hour' },
];

/** Lists the future reminders of the open events that the user hosts or has a seat at. */
export function listEventReminders(plannedEvents: PlannedEvent[], now: number): Reminder[] {
  return plannedEvents
    .filter(({ event, role }) => role !== 'waitlisted' && isEventOpen(event, now))
    .flatMap(({ event }) =>
      REMINDER_LEADS.map(({ leadMs, label }) => ({
        id: `${event.id}-${leadMs}`,
        title: `${label}: ${event.title}`,
        // The app may have been closed since a change, so the text sends the reader to check.
        body: `${formatEventTimeRange(event)} · ${formatEventLocation(event)}. Tap to check for changes.`,
        firesAt: event.startsAt - leadMs,
        path: getDetailPath('meetup', event.id),
      })),
    )
    .filter(({ firesAt }) => firesAt > now);
}
