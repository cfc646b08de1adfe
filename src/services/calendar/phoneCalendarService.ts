import { MINUTE_MS } from '@inkgrove/domain';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from './CalendarService';

/** Android and later versions of iOS run the editor outside the app, which then needs no access. */
function needsCalendarPermission(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const phoneCalendarService: CalendarService = {
  openEventEditor: async ({ title, notes, location, startsAt, endsAt, alarmLeadMs }) => {
    if (needsCalendarPermission() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    await createEventInCalendarAsync({
      title,
      notes,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      alarms: [{ relativeOffset: -alarmLeadMs / MINUTE_MS }],
    });
    return 'opened';
  },
};
