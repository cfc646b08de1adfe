import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import { createFirestorePushService } from '@/services/push/createFirestorePushService';
import type { Services } from '@/services/Services';

import { DEV_CONFIG } from '../../dev/devConfig';
import { FakeCalendarService } from '../../dev/fakes/FakeCalendarService';
import { FakeConnectivityService } from '../../dev/fakes/FakeConnectivityService';
import { FakeCoverService } from '../../dev/fakes/FakeCoverService';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { FakeFileService } from '../../dev/fakes/FakeFileService';
import { FakeLocationService } from '../../dev/fakes/FakeLocationService';
import { FakeMap } from '../../dev/fakes/FakeMap';
import { FakePushService } from '../../dev/fakes/FakePushService';
import { FakeReminderService } from '../../dev/fakes/FakeReminderService';

export function createTestServices(firebase: FirebaseClient) {
  return {
    firebase,
    config: DEV_CONFIG,
    deviceStorage: new FakeDeviceStorage(),
    connectivity: new FakeConnectivityService(),
    files: new FakeFileService(),
    covers: new FakeCoverService(),
    location: new FakeLocationService(),
    push: new FakePushService(createFirestorePushService(firebase)),
    calendar: new FakeCalendarService(),
    reminders: new FakeReminderService(),
    Map: FakeMap,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
