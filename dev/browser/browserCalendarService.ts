import { showToast } from '@/components/toasts';
import type { CalendarService } from '@/services/calendar/CalendarService';

export const browserCalendarService: CalendarService = {
  openEventEditor: ({ title }) => {
    showToast({ message: 'A phone opens its event editor here', detail: title });
    return Promise.resolve('opened');
  },
};
