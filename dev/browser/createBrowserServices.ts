import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { createFirestorePushService } from '@/services/push/createFirestorePushService';
import type { Services } from '@/services/Services';

import { createEmulatorFirebaseClient } from '../createEmulatorFirebaseClient';
import { DEV_CONFIG } from '../devConfig';
import { FakePushService } from '../fakes/FakePushService';
import { FakeReminderService } from '../fakes/FakeReminderService';
import { browserCalendarService } from './browserCalendarService';
import { browserConnectivityService } from './browserConnectivityService';
import { browserCoverService } from './browserCoverService';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileService } from './browserFileService';
import { browserLocationService } from './browserLocationService';
import { BrowserMap } from './BrowserMap';

export function createBrowserServices(): Services {
  const firebase = createEmulatorFirebaseClient(browserLocalPersistence);
  return {
    firebase,
    config: DEV_CONFIG,
    deviceStorage: AsyncStorage,
    connectivity: browserConnectivityService,
    files: browserFileService,
    covers: browserCoverService,
    location: browserLocationService,
    push: new FakePushService(createFirestorePushService(firebase)),
    calendar: browserCalendarService,
    reminders: new FakeReminderService(),
    Map: BrowserMap,
    DateTimePicker: BrowserDateTimePicker,
  };
}
