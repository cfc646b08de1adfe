import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import type * as BrowserModule from './browser/BrowserRoot';
import type * as PhoneModule from './PhoneRoot';

// Each module uses APIs that the other platform lacks, so only one of them is loaded.
registerRootComponent(
  process.env.EXPO_OS === 'web'
    ? (require('./browser/BrowserRoot') as typeof BrowserModule).BrowserRoot
    : (require('./PhoneRoot') as typeof PhoneModule).PhoneRoot,
);
