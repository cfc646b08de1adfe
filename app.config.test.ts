import createExpoConfig from './app.config';

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

test.each(['preview', 'production'])('an Android %s build needs a map key', (profile) => {
  setEnvironment({ EAS_BUILD_PROFILE: profile, EAS_BUILD_PLATFORM: 'android' });

  expect(createExpoConfig).toThrow('GOOGLE_MAPS_ANDROID_API_KEY must be set');
});

test('an iOS production build needs no map key', () => {
  setEnvironment({ EAS_BUILD_PROFILE: 'production', EAS_BUILD_PLATFORM: 'ios' });

  expect(createExpoConfig().extra).toEqual({ hasAndroidMapKey: false });
});

test('the map key reaches the maps plugin and is reported to the app', () => {
  setEnvironment({ GOOGLE_MAPS_ANDROID_API_KEY: 'map-key' });

  const { extra, plugins } = createExpoConfig();

  expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'map-key' }]);
  expect(extra).toEqual({ hasAndroidMapKey: true });
});

test('a local build without a map key leaves the check to Gradle', () => {
  setEnvironment({});

  expect(createExpoConfig().plugins).toContain('./plugins/withReleaseMapKeyCheck');
});

test('only an approximate foreground location is requested', () => {
  const { android, ios, plugins } = createExpoConfig();

  expect(android?.blockedPermissions).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(android?.blockedPermissions).toContain('android.permission.ACCESS_BACKGROUND_LOCATION');
  expect(ios?.infoPlist).toMatchObject({ NSLocationDefaultAccuracyReduced: true });
  expect(plugins).toContainEqual([
    'expo-location',
    expect.objectContaining({
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
    }),
  ]);
});

test('neither the camera nor the microphone is requested', () => {
  expect(createExpoConfig().plugins).toContainEqual([
    'expo-image-picker',
    expect.objectContaining({ cameraPermission: false, microphonePermission: false }),
  ]);
});

test('the motion text that App Store Connect requires is present', () => {
  expect(createExpoConfig().plugins).toContainEqual([
    'expo-location',
    expect.objectContaining({ motionUsagePermission: expect.any(String) }),
  ]);
});
