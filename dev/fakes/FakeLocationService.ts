import type { Coordinates } from '@inkgrove/domain';

import type { LocationService } from '@/services/location/LocationService';

export class FakeLocationService implements LocationService {
  /** Null simulates a device whose location services are switched off. */
  position: Coordinates | null = { lat: 41.01234, lng: 28.97891 };
  /** The user's answer to the next permission prompt. */
  grantsPermission = true;
  isPermissionGranted = false;
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    this.isPermissionGranted = this.grantsPermission;
    return this.isPermissionGranted;
  }

  async getPosition(): Promise<Coordinates> {
    if (!this.isPermissionGranted) throw new Error('Location permission is not granted');
    if (!this.position) throw new Error('Location services are disabled');
    return this.position;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
