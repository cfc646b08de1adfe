import type { CalendarEntry } from '@inkgrove/domain';

export interface CalendarService {
  /** Opens the system's event editor. Resolves to `denied` when it needs access that was refused. */
  openEventEditor: (entry: CalendarEntry) => Promise<'opened' | 'denied'>;
}
