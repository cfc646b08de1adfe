import { MINUTE_MS } from '@inkgrove/domain';
import * as Location from 'expo-location';

import { readApproximatePosition } from '@/features/location/readApproximatePosition';

import { phoneLocationService } from './phoneLocationService';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

interface PhoneState {
  isGranted: boolean;
  allowsAtPrompt: boolean;
  /** The age of the system's last fix, which is at latitude 1. */
  lastFixAgeMs: number | null;
  /** Resolves to the latitude of a new fix. */
  requestFix: () => Promise<number>;
}

/** Follows LocationModule.kt: both position calls throw without the permission. */
function installFakeLocationModule(overrides: Partial<PhoneState>) {
  const phone: PhoneState = {
    isGranted: true,
    allowsAtPrompt: true,
    lastFixAgeMs: null,
    requestFix: () => Promise.resolve(2),
    ...overrides,
  };
  const module = jest.mocked(Location);
  const getPermission = async () =>
    ({ granted: phone.isGranted }) as Location.LocationPermissionResponse;
  const createFix = (latitude: number) =>
    ({ coords: { latitude, longitude: 9 } }) as Location.LocationObject;
  function requirePermission() {
    if (!phone.isGranted) throw new Error('Not authorized to use location services');
  }

  module.getForegroundPermissionsAsync.mockImplementation(getPermission);
  module.requestForegroundPermissionsAsync.mockImplementation(() => {
    phone.isGranted ||= phone.allowsAtPrompt;
    return getPermission();
  });
  module.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) => {
    requirePermission();
    return phone.lastFixAgeMs !== null && phone.lastFixAgeMs <= maxAge ? createFix(1) : null;
  });
  module.getCurrentPositionAsync.mockImplementation(async () => {
    requirePermission();
    return createFix(await phone.requestFix());
  });
}

afterEach(() => {
  jest.useRealTimers();
  jest.resetAllMocks();
});

test('hasPermission shows no prompt', async () => {
  installFakeLocationModule({ isGranted: false });

  expect(await phoneLocationService.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('requestPermission resolves to the answer %s', async (allowsAtPrompt) => {
  installFakeLocationModule({ isGranted: false, allowsAtPrompt });

  expect(await phoneLocationService.requestPermission()).toBe(allowsAtPrompt);
});

test.each([
  ['a recent fix', 14 * MINUTE_MS, 1],
  ['a new fix in place of an old one', 16 * MINUTE_MS, 2],
  ['a new fix when there is none', null, 2],
])('getPosition returns %s', async (_, lastFixAgeMs, expectedLat) => {
  installFakeLocationModule({ lastFixAgeMs });

  expect(await phoneLocationService.getPosition()).toEqual({ lat: expectedLat, lng: 9 });
});

test("a new fix is coarse, and does not open Android's settings dialog", async () => {
  installFakeLocationModule({});

  await phoneLocationService.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test('getPosition rejects once the permission is revoked', async () => {
  installFakeLocationModule({ isGranted: false, lastFixAgeMs: 0 });

  await expect(phoneLocationService.getPosition()).rejects.toThrow('Not authorized');
});

test('getPosition rejects while location is switched off on the phone', async () => {
  installFakeLocationModule({
    requestFix: () => Promise.reject(new Error('Current location is unavailable')),
  });

  await expect(phoneLocationService.getPosition()).rejects.toThrow('unavailable');
});

test('the app stops waiting after 15 s when no fix arrives', async () => {
  jest.useFakeTimers();
  installFakeLocationModule({ requestFix: () => new Promise(() => undefined) });

  const positionPromise = readApproximatePosition(phoneLocationService);
  jest.advanceTimersByTime(15_000);

  await expect(positionPromise).rejects.toThrow('no response');
});
