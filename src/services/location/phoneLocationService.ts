import { MINUTE_MS } from '@inkgrove/domain';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationService } from './LocationService';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

/** The app configuration declares coarse location only, so the prompt offers nothing finer. */
export const phoneLocationService: LocationService = {
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSystemSettings: () => Linking.openSettings(),
};
