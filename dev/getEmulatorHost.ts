import Constants from 'expo-constants';
import { LOOPBACK_HOST } from './emulators/settings';

// The address at which Android's emulator reaches the loopback interface of its host.
const ANDROID_HOST_ALIAS = '10.0.2.2';

/** Returns the address of the computer that serves this bundle, which also runs the emulators. */
export function getEmulatorHost(): string {
  const bundleHost =
    process.env.EXPO_OS === 'web'
      ? window.location.hostname
      : Constants.expoConfig?.hostUri?.split(':')[0];

  if (bundleHost !== undefined && bundleHost !== 'localhost' && bundleHost !== LOOPBACK_HOST) {
    return bundleHost;
  }
  return process.env.EXPO_OS === 'android' ? ANDROID_HOST_ALIAS : LOOPBACK_HOST;
}
