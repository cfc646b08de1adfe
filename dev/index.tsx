import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import type * as BrowserModule from './browser/createBrowserServices';
import type * as PhoneModule from './createDevPhoneServices';

// Each module uses APIs that the other platform lacks, so only one of them is loaded.
const services =
  process.env.EXPO_OS === 'web'
    ? (require('./browser/createBrowserServices') as typeof BrowserModule).createBrowserServices()
    : (require('./createDevPhoneServices') as typeof PhoneModule).createDevPhoneServices();

registerRootComponent(() => <AppRoot services={services} />);
