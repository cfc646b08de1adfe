import { createPhoneServices } from '@/services/createPhoneServices';
import type { Services } from '@/services/Services';

import { createEmulatorFirebaseClient } from './createEmulatorFirebaseClient';
import { DEV_CONFIG } from './devConfig';
import { FakePushService } from './fakes/FakePushService';

export function createDevPhoneServices(): Services {
  const services = createPhoneServices(createEmulatorFirebaseClient(), DEV_CONFIG);
  return { ...services, push: new FakePushService(services.push) };
}
