import { LINK_SCREENS } from '@inkgrove/domain';

import createExpoConfig from './app.config';

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

test.each(['preview', 'production'])('an Android %s build needs a map key', (profile) => {
  setEnvironment({ EAS_BUILD_PROFILE: profile, EAS_BUILD_PLATFORM: 'android' });

  expect(createExpoConfig).toThrow('GOOGLE_MAPS_ANDROID_API_KEY must be set');
});

test('an Android development build needs no map key', () => {
  setEnvironment({ EAS_BUILD_PROFILE: 'development', EAS_BUILD_PLATFORM: 'android' });

  expect(createExpoConfig().extra).toEqual({ hasAndroidMapKey: false });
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

test('both platforms claim every kind of shared link on the web host', () => {
  setEnvironment({ EXPO_PUBLIC_WEB_URL: 'https://inkgrove.example' });

  const { ios, android } = createExpoConfig();

  expect(ios?.associatedDomains).toEqual(['applinks:inkgrove.example']);
  expect(android?.intentFilters?.[0]?.data).toEqual(
    LINK_SCREENS.map((screen) => ({
      scheme: 'https',
      host: 'inkgrove.example',
      pathPrefix: `/${screen}/`,
    })),
  );
});
