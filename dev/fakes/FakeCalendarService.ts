import type { CalendarEntry } from '@inkgrove/domain';

import type { CalendarService } from '@/services/calendar/CalendarService';

export class FakeCalendarService implements CalendarService {
  readonly openedEntries: CalendarEntry[] = [];
  isAccessDenied = false;

  openEventEditor(entry: CalendarEntry): Promise<'opened' | 'denied'> {
    if (this.isAccessDenied) {
      return Promise.resolve('denied');
    }
    this.openedEntries.push(entry);
    return Promise.resolve('opened');
  }
}
