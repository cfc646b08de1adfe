import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';

import { phoneCalendarService } from './calendar/phoneCalendarService';
import { phoneConnectivityService } from './connectivity/phoneConnectivityService';
import { phoneCoverService } from './covers/phoneCoverService';
import { PhoneDateTimePicker } from './date-time-picker/PhoneDateTimePicker';
import { phoneFileService } from './files/phoneFileService';
import { phoneLocationService } from './location/phoneLocationService';
import { isPhoneMapAvailable } from './map/isPhoneMapAvailable';
import { PhoneMap } from './map/PhoneMap';
import { createFirestorePushService } from './push/createFirestorePushService';
import type { AppConfig } from './readSettings';
import { createPhoneReminderService } from './reminders/createPhoneReminderService';
import type { Services } from './Services';

export function createPhoneServices(firebase: FirebaseClient, config: AppConfig): Services {
  return {
    firebase,
    config,
    deviceStorage: AsyncStorage,
    connectivity: phoneConnectivityService,
    files: phoneFileService,
    covers: phoneCoverService,
    location: phoneLocationService,
    push: createFirestorePushService(firebase),
    calendar: phoneCalendarService,
    reminders: createPhoneReminderService(),
    Map: isPhoneMapAvailable() ? PhoneMap : null,
    DateTimePicker: PhoneDateTimePicker,
  };
}
