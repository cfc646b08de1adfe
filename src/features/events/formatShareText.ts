import { type Event, formatEventLocation, formatZonedEventStart } from '@inkgrove/domain';

/** The text never holds the online link or the directions. */
export function formatShareText(event: Event, appUrl: string): string {
  return [
    `${event.title}, a meetup on Inkgrove`,
    formatZonedEventStart(event),
    formatEventLocation(event),
    appUrl,
  ].join('\n');
}
