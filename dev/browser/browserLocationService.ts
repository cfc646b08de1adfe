import type { LocationService } from '@/services/location/LocationService';
import { phoneLocationService } from '@/services/location/phoneLocationService';

/** expo-location supports browsers, but a page cannot open the browser's settings. */
export const browserLocationService: LocationService = {
  ...phoneLocationService,
  async openSystemSettings() {
    window.alert('Allow location for this page in the site settings beside the address bar.');
  },
};
