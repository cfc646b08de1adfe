import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android's map view crashes without a Google Maps key, although it shows only bundled tiles. */
export function isPhoneMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}
