import { readSettings } from './readSettings';

test('readSettings names every missing variable', () => {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'test',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'inkgrove.example',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'help@inkgrove.example',
  });

  expect(readSettings).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
