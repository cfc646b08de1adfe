import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createPhoneServices } from '@/services/createPhoneServices';

import { createEmulatorFirebaseClient } from './createEmulatorFirebaseClient';
import { DEV_CONFIG } from './devConfig';
import { FakePushService } from './fakes/FakePushService';

const phoneServices = createPhoneServices(createEmulatorFirebaseClient(), DEV_CONFIG);
const services = { ...phoneServices, push: new FakePushService(phoneServices.push) };

export function PhoneRoot(): ReactElement {
  return <AppRoot services={services} />;
}
