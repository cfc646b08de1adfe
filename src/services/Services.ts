import type { ComponentType } from 'react';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import type { DeviceStorage } from '@/lib/storage/DeviceStorage';

import type { CalendarService } from './calendar/CalendarService';
import type { ConnectivityService } from './connectivity/ConnectivityService';
import type { CoverService } from './covers/CoverService';
import type { DateTimePickerProps } from './date-time-picker/DateTimePickerProps';
import type { FileService } from './files/FileService';
import type { LocationService } from './location/LocationService';
import type { MapProps } from './map/MapProps';
import type { PushService } from './push/PushService';
import type { AppConfig } from './readSettings';
import type { ReminderService } from './reminders/ReminderService';

/** What an entry point gives the app: its back end, and the modules that need a phone. */
export interface Services {
  firebase: FirebaseClient;
  config: AppConfig;
  deviceStorage: DeviceStorage;
  connectivity: ConnectivityService;
  files: FileService;
  covers: CoverService;
  location: LocationService;
  push: PushService;
  calendar: CalendarService;
  reminders: ReminderService;
  /** Null on an Android build that has no map key. */
  Map: ComponentType<MapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
