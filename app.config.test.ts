import createExpoConfig from './app.config';

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

test('an Android production build without a map key fails to configure', () => {
  setEnvironment({ EAS_BUILD_PROFILE: 'production', EAS_BUILD_PLATFORM: 'android' });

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
