import type { Event } from '@inkgrove/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { toDisplayDate } from '@/lib/formatEventTimes';

const THIS_WEEK_DAY_COUNT = 7;

interface EventListItem {
  event: Event;
  /** Set on the first event of each section. */
  sectionTitle: string | null;
}

function getSectionTitle(event: Event, now: number): string {
  if (event.endsAt <= now) {
    return format(toDisplayDate(event, event.startsAt), 'MMMM yyyy');
  }
  if (event.startsAt <= now) {
    return 'Happening now';
  }
  const dayCount = differenceInCalendarDays(event.startsAt, now);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount < THIS_WEEK_DAY_COUNT ? 'This week' : 'Later';
}

/** `events` must be in display order. */
export function groupEvents(events: Event[], now: number): EventListItem[] {
  let previousTitle: string | null = null;
  return events.map((event) => {
    const title = getSectionTitle(event, now);
    const sectionTitle = title === previousTitle ? null : title;
    previousTitle = title;
    return { event, sectionTitle };
  });
}
