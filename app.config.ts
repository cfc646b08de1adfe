import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.inkgrove';
// The theme's `background` token. Expo evaluates this file without the app's modules.
const BACKGROUND_COLOR = '#09090b';
// `LINK_SCREENS` of domain/.
const LINK_PATH_PREFIXES = ['/book/', '/invitation/', '/meetup/', '/reader/', '/room/'];

/** The development build runs without maps. The other EAS profiles are release builds. */
function readAndroidMapKey(): string | undefined {
  const mapKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  if (mapKey) {
    return mapKey;
  }
  if (
    process.env.EAS_BUILD_PLATFORM === 'android' &&
    process.env.EAS_BUILD_PROFILE !== 'development'
  ) {
    throw new Error('GOOGLE_MAPS_ANDROID_API_KEY must be set for an Android release build');
  }
  return undefined;
}

export default function createExpoConfig(): ExpoConfig {
  const androidMapKey = readAndroidMapKey();
  // The host of shared links. A development build has none, and opens only inkgrove:// links.
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  const linkHost = webUrl ? new URL(webUrl).host : undefined;

  return {
    name: 'Inkgrove',
    slug: 'inkgrove',
    scheme: 'inkgrove',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSLocationDefaultAccuracyReduced: true },
    },
    android: {
      package: APPLICATION_ID,
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
                scheme: 'https',
                host: linkHost,
                pathPrefix,
              })),
            },
          ]
        : undefined,
      // A backup would keep the refresh token and the cached data after a sign-out or deletion.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.SYSTEM_ALERT_WINDOW',
        // The calendar app's own editor adds a meetup.
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        // The system's photo and document pickers grant access to the chosen file.
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { root: './src/app' }],
      // An app that is built with the iOS 27 SDK crashes at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Inkgrove uses the photo you choose as the cover of a book you add.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Inkgrove uses your approximate area, about 1 km across, to show meetups near you. Your exact location never leaves your phone.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown. expo-location links Core Motion, so App Store Connect requires the key.
          motionUsagePermission: 'Inkgrove does not read your motion or fitness activity.',
        },
      ],
      [
        'expo-calendar',
        {
          // Asked for on iOS 16 only; later versions run the event editor without access.
          calendarPermission: 'Inkgrove opens your calendar so that you can add a meetup to it.',
          // Never shown. The module links EventKit's reminders, so App Store Connect requires the key.
          remindersPermission: 'Inkgrove does not read or change your reminders.',
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/images/adaptive-icon-monochrome.png', color: '#10b981' },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
      './plugins/withReleaseMapKeyCheck',
      ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    ],
    extra: { hasAndroidMapKey: androidMapKey !== undefined },
  };
}
