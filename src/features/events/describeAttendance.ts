import { countFreeSeats, type Event, getEventPhase, isEventOpen } from '@inkgrove/domain';

import type { BadgeTone } from '@/components/Badge';
import { formatCount } from '@/lib/formatNumbers';

import type { EventRole } from './eventRole';

interface EventBadge {
  label: string;
  tone: BadgeTone;
}

const ROLE_BADGES: Record<EventRole, EventBadge | null> = {
  host: { label: 'Hosting', tone: 'info' },
  attendee: { label: 'Going', tone: 'primary' },
  waitlisted: { label: 'Waitlisted', tone: 'warning' },
  visitor: null,
};

export function getEventBadge(event: Event, role: EventRole, now: number): EventBadge | null {
  const phase = getEventPhase(event, now);
  if (phase === 'cancelled') {
    return { label: 'Cancelled', tone: 'danger' };
  }
  if (phase === 'ended') {
    return { label: role === 'host' ? 'Hosted' : 'Ended', tone: 'neutral' };
  }
  return (
    ROLE_BADGES[role] ?? (countFreeSeats(event) === 0 ? { label: 'Full', tone: 'warning' } : null)
  );
}

/** "9 of 12 going". */
export function formatAttendance(event: Event, now: number): string {
  return `${event.attendeeCount} of ${event.capacity} ${isEventOpen(event, now) ? 'going' : 'joined'}`;
}

/** "8 of 12 going · 4 seats left" or "12 of 12 going · 2 waiting". */
export function formatAvailability(event: Event, now: number): string {
  const attendance = formatAttendance(event, now);
  if (!isEventOpen(event, now)) {
    return attendance;
  }
  if (countFreeSeats(event) > 0) {
    return `${attendance} · ${formatCount(countFreeSeats(event), 'seat')} left`;
  }
  return event.waitlistCount > 0 ? `${attendance} · ${event.waitlistCount} waiting` : attendance;
}
