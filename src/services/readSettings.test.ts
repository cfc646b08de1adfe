import { readSettings } from './readSettings';

test('readSettings names every missing variable', () => {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'test',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'inkgrove.example',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'help@inkgrove.example',
    EXPO_PUBLIC_WEB_URL: 'https://inkgrove.example',
  });

  expect(readSettings).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});

function setWebUrl(webUrl: string) {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'test',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'inkgrove.example',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'inkgrove',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'help@inkgrove.example',
    EXPO_PUBLIC_WEB_URL: webUrl,
  });
}

test('readSettings removes the trailing slash of the web address', () => {
  setWebUrl('https://inkgrove.example/');

  expect(readSettings().config.webUrl).toBe('https://inkgrove.example');
});

test.each(['http://inkgrove.example', 'https://inkgrove.example/web'])(
  'readSettings rejects the web address %s',
  (webUrl) => {
    setWebUrl(webUrl);

    expect(readSettings).toThrow('must be an https origin without a path');
  },
);
